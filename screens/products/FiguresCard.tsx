import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Figure } from '../../components/prices/Figure';
import { VerdictSummary } from '../../components/prices/VerdictSummary';
import { showPlace, showUnitPrice } from '../../components/prices/wording';
import { Words } from '../../components/Words';
import { figuresOf, type PriceGroup } from '../../domain/figures';
import { judgeSaved } from '../../domain/verdict';
import { useHistory } from '../../store/context';
import { layout } from '../../styles/layoutStyles';
import { useProductStyles } from '../../styles/productStyles';
import { useSurfaceStyles } from '../../styles/surfaceStyles';
import type { ProductHistory } from '../../types/history';
import { PriceChart } from './PriceChart';

const COMPARISONS = ['usual', 'lowest', 'highest'] as const;

interface Props {
  product: ProductHistory;
  group: PriceGroup;
}

export function FiguresCard({ product, group }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useProductStyles();
  const { merchants } = useHistory();
  const figures = figuresOf(group);
  const verdict = judgeSaved(figures.current.observation, product.observations);

  function caption(name: keyof typeof figures) {
    const place = showPlace(t, figures[name].observation, merchants);
    const isNear = name === 'usual' && figures.usual.near;
    return (
      <>
        <Words kind="label" colour="primary">
          {t(`products.detail.${name}`)}
        </Words>
        <Words kind="small" colour="quiet" style={layout.shrink}>
          {isNear ? t('products.detail.near', { place }) : place}
        </Words>
      </>
    );
  }

  return (
    <View style={useSurfaceStyles().card}>
      <View accessible role="group" style={styles.current}>
        <View style={layout.spread}>{caption('current')}</View>
        <VerdictSummary
          kind="headline"
          verdict={verdict}
          preface={verdict.label ? t('products.detail.againstOthers') : ''}
          merchants={merchants}
        />
      </View>
      {group.newestFirst.length > 1 && (
        <PriceChart group={group} figures={figures} />
      )}
      {COMPARISONS.map(name => (
        <View
          accessible
          role="group"
          key={name}
          style={[layout.spread, styles.figure]}
        >
          <View style={layout.spreadStart}>{caption(name)}</View>
          <Figure style={layout.spreadEnd}>
            {showUnitPrice(t, figures[name].price)}
          </Figure>
        </View>
      ))}
    </View>
  );
}
