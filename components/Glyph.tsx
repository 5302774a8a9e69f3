import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps, ReactElement } from 'react';
import { usePalette } from '../styles/stylesFor';
import type { ColourName } from '../theme';

export type GlyphName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface Props {
  name: GlyphName;
  size?: number;
  colour?: ColourName;
}

/** An icon. Screen readers skip it, so its meaning must also stand in words. */
export function Glyph({
  name,
  size = 22,
  colour = 'primary',
}: Props): ReactElement {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={usePalette()[colour]}
    />
  );
}
