import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layoutStyles';
import { useOverlayStyles } from '../../styles/overlayStyles';
import { Glyph, type GlyphName } from '../Glyph';
import { ListRow } from '../ListRow';
import { Words } from '../Words';

interface Props {
  icon: GlyphName;
  title: string;
  detail?: string;
  onPress(): void;
}

export function MenuRow({ icon, title, detail, onPress }: Props): ReactElement {
  return (
    <ListRow aria-label={title} accessibilityHint={detail} onPress={onPress}>
      <View style={layout.row}>
        <View style={useOverlayStyles().menuIcon}>
          <Glyph name={icon} size={24} />
        </View>
        <View style={layout.fill}>
          <Words kind="strong">{title}</Words>
          {detail !== undefined && (
            <Words kind="small" colour="quiet">
              {detail}
            </Words>
          )}
        </View>
      </View>
    </ListRow>
  );
}
