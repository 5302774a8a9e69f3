import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WideButton } from '../../components/buttons/WideButton';
import { offerFields } from '../../review/draft';
import { useHistory } from '../../store/context';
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
  const start = useStartCapture();
  const merchant =
    useHistory().merchants.get(last?.merchantId ?? null)?.name ?? '';
  const likeLast = { product: product.name, ...(last && offerFields(last)) };
  return (
    <View style={[useSurfaceStyles().footer, layout.row]}>
      {last && (
        <WideButton
          inRow
          kind="plain"
          title={t('products.detail.samePrice')}
          onPress={() => start('manual', { ...likeLast, merchant })}
        />
      )}
      <WideButton
        inRow
        title={t('products.detail.newPrice')}
        onPress={() => start('manual', { ...likeLast, price: '' })}
      />
    </View>
  );
}
