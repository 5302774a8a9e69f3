import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WideButton } from '../../components/buttons/WideButton';
import { currentDay } from '../../domain/days';
import { useHistory } from '../../store/context';
import { draftFor } from '../../store/history/selectors';
import { layout } from '../../styles/layoutStyles';
import { useSurfaceStyles } from '../../styles/surfaceStyles';
import type { Observation, Product } from '../../types/records';
import { useStartCapture } from '../capture/useStartCapture';

interface Props {
  product: Product;
  last: Observation | undefined;
}

/** Opens the form with as much of the last price as is likely to hold. */
export function RecordButtons({ product, last }: Props): ReactElement {
  const { t } = useTranslation();
  const history = useHistory();
  const start = useStartCapture();
  const same = last && {
    ...draftFor(history, last),
    date: currentDay(),
    note: '',
  };
  const changed = {
    ...same,
    product: product.name,
    price: '',
    quantity: '1',
    merchant: '',
  };
  return (
    <View style={[useSurfaceStyles().footer, layout.row]}>
      {same && (
        <WideButton
          inRow
          kind="plain"
          title={t('products.detail.samePrice')}
          onPress={() => start('manual', same)}
        />
      )}
      <WideButton
        inRow
        title={t('products.detail.newPrice')}
        onPress={() => start('manual', changed)}
      />
    </View>
  );
}
