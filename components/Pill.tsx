import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../styles/layoutStyles';
import { usePalette } from '../styles/stylesFor';
import { useSurfaceStyles } from '../styles/surfaceStyles';
import { INK_ON, type Tone } from '../styles/tones';
import { Glyph, type GlyphName } from './Glyph';
import { Words } from './Words';

interface Props {
  tone: Tone;
  icon: GlyphName;
  children: string;
}

export function Pill({ tone, icon, children }: Props): ReactElement {
  const backgroundColor = usePalette()[tone];
  return (
    <View style={[useSurfaceStyles().pill, { backgroundColor }]}>
      <Glyph name={icon} size={14} colour={INK_ON[tone]} />
      <Words kind="tag" colour={INK_ON[tone]} style={layout.shrink}>
        {children}
      </Words>
    </View>
  );
}
