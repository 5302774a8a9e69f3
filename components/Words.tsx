import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { usePalette } from '../styles/stylesFor';
import {
  textStyles,
  thaiFontFor,
  thaiLineFor,
  type TextKind,
} from '../styles/textStyles';
import type { ColourName } from '../theme';

interface Props extends TextProps {
  kind?: TextKind;
  colour?: ColourName;
}

/** All the app's text, in a font that has its script. */
export function Words({
  kind = 'body',
  colour = 'text',
  style,
  ...text
}: Props): ReactElement {
  const color = usePalette()[colour];
  const thai =
    typeof text.children === 'string' && thaiFontFor(text.children, kind);
  return (
    <Text
      {...text}
      style={[
        textStyles[kind],
        thai && [thai, thaiLineFor(kind)],
        { color },
        style,
      ]}
    />
  );
}
