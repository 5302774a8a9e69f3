import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Figure } from '../../components/prices/Figure';
import { LabelChip } from '../../components/prices/LabelChip';
import { showUnitPrice } from '../../components/prices/wording';
import { Words } from '../../components/Words';
import { showMoney } from '../../domain/money';
import { basisOf } from '../../domain/unitPrice';
import { judgeSaved } from '../../domain/verdict';
import { useStack } from '../../hooks/useStack';
import { layout } from '../../styles/layoutStyles';
import type { ProductHistory } from '../../types/history';
import type { Observation } from '../../types/records';

interface Props {
  product: ProductHistory;
  /** The price to show, when it is not the latest. */
  price?: Observation | null;
}

export const ProductRow = memo(({ product, price = product.latest }: Props) => {
  const { t } = useTranslation();
  const stack = useStack();
  const verdict = price && judgeSaved(price, product.observations);
  const basis = price ? basisOf(price) : undefined;
  return (
    <ListRow
      onPress={() =>
        stack.navigate('Product', { productId: product.id, basis })
      }
    >
      <View style={layout.spread}>
        <Words kind="strong" style={layout.spreadStart}>
          {product.name}
        </Words>
        {price && (
          <Figure style={layout.spreadEnd}>
            {showMoney(price.priceMinor, price.currency)}
          </Figure>
        )}
      </View>
      <View style={layout.spread}>
        {verdict && <LabelChip label={verdict.label} />}
        <Words kind="small" colour="quiet" style={verdict && layout.spreadEnd}>
          {verdict ? showUnitPrice(t, verdict.price) : t('prices.none')}
        </Words>
      </View>
    </ListRow>
  );
});
