import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Segments } from '../../components/forms/Segments';
import { Heading } from '../../components/Heading';
import { Message } from '../../components/Message';
import { Page } from '../../components/Page';
import { PageHeader } from '../../components/PageHeader';
import { showPlace } from '../../components/prices/wording';
import { Words } from '../../components/Words';
import { groupsOf } from '../../domain/figures';
import { basisOf, haveSameBasis } from '../../domain/unitPrice';
import { useStack } from '../../hooks/useStack';
import { useHistory } from '../../store/context';
import { layout } from '../../styles/layoutStyles';
import { useProductStyles } from '../../styles/productStyles';
import type { ProductHistory } from '../../types/history';
import type { ScreenProps } from '../../types/navigation';
import type { Basis } from '../../types/records';
import { FiguresCard } from './FiguresCard';
import { HistoryRow } from './HistoryRow';
import { ProductActions } from './ProductActions';
import { RecordButtons } from './RecordButtons';

export function ProductScreen({ route }: ScreenProps<'Product'>): ReactElement {
  const product = useHistory().products.get(route.params.productId);
  // It is gone for a moment between its deletion or merge and leaving.
  return (
    <Page>
      {product && (
        <ProductDetail
          key={product.id}
          product={product}
          chosen={route.params.basis}
        />
      )}
    </Page>
  );
}

function ProductDetail({
  product,
  chosen,
}: {
  product: ProductHistory;
  chosen?: Basis;
}) {
  const { t } = useTranslation();
  const styles = useProductStyles();
  const { merchants, settings } = useHistory();
  const stack = useStack();
  const groups = groupsOf(product.observations);
  const group =
    groups.find(each => chosen && haveSameBasis(each, chosen)) ?? groups.at(0);
  const titleOf = ({ currency, dimension }: Basis) =>
    `${currency} ${t(`prices.basis.${dimension}`)}`;

  const subtitle = group
    ? t('products.detail.comparable', {
        count: group.newestFirst.length,
        group: titleOf(group),
      })
    : t('prices.count', { count: 0 });
  const header = (
    <>
      <PageHeader icon="tag-outline" title={product.name} subtitle={subtitle}>
        <ProductActions product={product} />
      </PageHeader>
      {group && (
        <View style={layout.content}>
          {groups.length > 1 && (
            <Segments
              label={t('products.detail.groups')}
              options={groups}
              chosen={group}
              titleOf={titleOf}
              onChoose={option => stack.setParams({ basis: basisOf(option) })}
            />
          )}
          <FiguresCard group={group} product={product} />
          <View style={[layout.spread, styles.historyHeading]}>
            <Heading>{t('products.detail.history')}</Heading>
            <Words kind="small" colour="quiet" style={layout.shrink}>
              {t('products.detail.historyHint')}
            </Words>
          </View>
        </View>
      )}
    </>
  );

  return (
    <>
      <FlashList
        data={group?.newestFirst ?? []}
        keyExtractor={({ observation }) => observation.id}
        renderItem={({ item: { observation } }) => (
          <HistoryRow
            observation={observation}
            place={showPlace(t, observation, merchants)}
            displayUnits={settings.displayUnits}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Message
            icon="history"
            title={t('prices.none')}
            detail={t('products.detail.emptyDetail')}
          />
        }
      />
      <RecordButtons
        product={product}
        last={group?.newestFirst[0].observation}
      />
    </>
  );
}
