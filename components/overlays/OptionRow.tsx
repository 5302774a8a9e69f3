import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layoutStyles';
import { Glyph } from '../Glyph';
import { ListRow } from '../ListRow';
import { Words } from '../Words';

interface Props {
  title: string;
  detail?: string;
  chosen: boolean;
  onPress(): void;
}

export function OptionRow({
  title,
  detail,
  chosen,
  onPress,
}: Props): ReactElement {
  return (
    <ListRow onPress={onPress}>
      <View style={layout.row}>
        <Words kind="strong" style={layout.shrink}>
          {title}
        </Words>
        <Words colour="quiet" style={layout.spreadStart}>
          {detail}
        </Words>
        {chosen && <Glyph name="check" />}
      </View>
    </ListRow>
  );
}
