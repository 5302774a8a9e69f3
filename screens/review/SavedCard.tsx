import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WideButton } from '../../components/buttons/WideButton';
import { VerdictSummary } from '../../components/prices/VerdictSummary';
import { showPack, showPlace } from '../../components/prices/wording';
import { Words } from '../../components/Words';
import { figuresOf, groupsOf } from '../../domain/figures';
import { basisOf, haveSameBasis } from '../../domain/unitPrice';
import { judgeSaved } from '../../domain/verdict';
import { useStack } from '../../hooks/useStack';
import { useHistory } from '../../store/context';
import { layout } from '../../styles/layoutStyles';
import { useSurfaceStyles } from '../../styles/surfaceStyles';
import type { ProductHistory } from '../../types/history';
import type { Observation } from '../../types/records';
import { PriceChart } from '../products/PriceChart';

interface Props {
  product: ProductHistory;
  price: Observation;
}

export function SavedCard({ product, price }: Props): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const { merchants } = useHistory();
  const group = groupsOf(product.observations).find(each =>
    haveSameBasis(each, price),
  );
  return (
    <View style={layout.content}>
      <View style={useSurfaceStyles().card}>
        <View>
          <Words kind="heading">{product.name}</Words>
          <Words kind="small" colour="quiet">
            {`${showPack(t, price)} · ${showPlace(t, price, merchants)}`}
          </Words>
        </View>
        <VerdictSummary
          kind="headline"
          verdict={judgeSaved(price, product.observations)}
          merchants={merchants}
        />
        {group && group.newestFirst.length > 1 && (
          <PriceChart group={group} figures={figuresOf(group)} />
        )}
      </View>
      <WideButton
        kind="plain"
        title={t('review.saved.history')}
        onPress={() =>
          stack.popTo('Product', {
            productId: product.id,
            basis: basisOf(price),
          })
        }
      />
    </View>
  );
}
