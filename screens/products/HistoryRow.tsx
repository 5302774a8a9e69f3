import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Figure } from '../../components/prices/Figure';
import {
  showConverted,
  showPack,
  showPlace,
  showUnitPrice,
} from '../../components/prices/wording';
import { Words } from '../../components/Words';
import type { Sighting } from '../../domain/figures';
import { sizeOf } from '../../domain/sizes';
import { useStack } from '../../hooks/useStack';
import { useHistory, useStores } from '../../store/context';
import { layout } from '../../styles/layoutStyles';
import { SwipeToDelete } from './SwipeToDelete';

export function HistoryRow({ sighting }: { sighting: Sighting }): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const { capture, history } = useStores();
  const { merchants, settings } = useHistory();
  const { observation, price } = sighting;
  const { currency, note } = observation;
  const converted = showConverted(
    t,
    sizeOf(observation),
    settings.displayUnits,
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
        <Figure style={layout.spreadEnd}>{showUnitPrice(t, price)}</Figure>
      </View>
      <Words kind="small" colour="quiet">
        {showPlace(t, observation, merchants)}
      </Words>
      {note !== null && (
        <Words kind="small" colour="quiet" numberOfLines={2}>
          {note}
        </Words>
      )}
    </SwipeToDelete>
  );
}
