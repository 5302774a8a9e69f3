import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { usePalette } from '../styles/stylesFor';
import {
  textStyles,
  THAI_RUN,
  thaiFontFor,
  thaiLineFor,
  type TextKind,
} from '../styles/textStyles';
import type { ColourName } from '../theme';

interface Props extends TextProps {
  kind?: TextKind;
  colour?: ColourName;
}

/** All the app's text, each script in a font that has it. */
export function Words({
  kind = 'body',
  colour = 'text',
  style,
  children,
  ...text
}: Props): ReactElement {
  const color = usePalette()[colour];
  const hasThai = typeof children === 'string' && THAI_RUN.test(children);
  return (
    <Text
      {...text}
      style={[textStyles[kind], hasThai && thaiLineFor(kind), { color }, style]}
    >
      {hasThai
        ? children.split(THAI_RUN).map((run, place) => (
            <Text key={place} style={thaiFontFor(run, kind)}>
              {run}
            </Text>
          ))
        : children}
    </Text>
  );
}
