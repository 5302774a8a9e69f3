import type { ReactElement } from 'react';
import { useButtonStyles } from '../../styles/buttonStyles';
import { Glyph, type GlyphName } from '../Glyph';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: GlyphName;
  label: string;
}

export function GlyphButton({
  icon,
  label,
  style,
  ...touchable
}: Props): ReactElement {
  return (
    <Touchable
      {...touchable}
      aria-label={label}
      style={[useButtonStyles().glyph, style]}
    >
      <Glyph name={icon} size={24} />
    </Touchable>
  );
}
