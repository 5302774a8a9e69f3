import { compact } from 'es-toolkit/array';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Figure } from '../../components/prices/Figure';
import {
  showConverted,
  showPack,
  showUnitPrice,
} from '../../components/prices/wording';
import { Words } from '../../components/Words';
import { sizeOf } from '../../domain/sizes';
import { unitPriceOf } from '../../domain/unitPrice';
import { useStack } from '../../hooks/useStack';
import { useStores } from '../../store/context';
import { layout } from '../../styles/layoutStyles';
import type { Observation, UnitSystem } from '../../types/records';
import { SwipeToDelete } from './SwipeToDelete';

interface Props {
  observation: Observation;
  place: string;
  displayUnits: UnitSystem;
}

export const HistoryRow = memo(
  ({ observation, place, displayUnits }: Props) => {
    const { t } = useTranslation();
    const stack = useStack();
    const { capture, history } = useStores();
    const { currency, note } = observation;
    const converted = showConverted(
      t,
      sizeOf(observation),
      displayUnits,
      currency,
    );

    return (
      <SwipeToDelete
        rowId={observation.id}
        onDelete={() => history.deletePrice(observation)}
        onPress={() => {
          capture.edit(observation);
          stack.navigate('Review');
        }}
      >
        <View style={layout.spread}>
          <Words style={layout.spreadStart}>
            {compact([showPack(t, observation), converted]).join(' ')}
          </Words>
          <Figure style={layout.spreadEnd}>
            {showUnitPrice(t, unitPriceOf(observation))}
          </Figure>
        </View>
        <Words kind="small" colour="quiet">
          {place}
        </Words>
        {note !== null && (
          <Words kind="small" colour="quiet" numberOfLines={2}>
            {note}
          </Words>
        )}
      </SwipeToDelete>
    );
  },
);
