import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WideButton } from '../../components/buttons/WideButton';
import { SearchBox } from '../../components/forms/SearchBox';
import { Message } from '../../components/Message';
import { tidyName } from '../../domain/names';
import { search } from '../../domain/search';
import { useResultsList } from '../../hooks/useResultsList';
import { useSearchWarmUp } from '../../hooks/useSearchWarmUp';
import { useHistory } from '../../store/context';
import { useProductStyles } from '../../styles/productStyles';
import type { ProductHistory } from '../../types/history';
import { AddPriceButton } from '../capture/AddPriceButton';
import { useStartCapture } from '../capture/useStartCapture';
import { HealthNotice } from './HealthNotice';
import { ProductRow } from './ProductRow';

export function ProductList(): ReactElement {
  const { t } = useTranslation();
  const styles = useProductStyles();
  const { products, health } = useHistory();
  const [query, setQuery] = useState('');
  // The letter shows at once, and the rows follow when there is time.
  const settledQuery = useDeferredValue(tidyName(query));
  const hasProducts = products.ordered.length > 0;
  useSearchWarmUp(products.ordered);

  return (
    <>
      <View style={styles.aboveList}>
        <HealthNotice />
        {hasProducts && (
          <SearchBox
            label={t('common.search')}
            query={query}
            onChange={setQuery}
          />
        )}
      </View>
      {hasProducts && <Matches query={settledQuery} />}
      {!hasProducts && health.state !== 'damaged' && (
        <Message
          icon="tag-plus-outline"
          title={t('products.empty')}
          detail={t('products.emptyDetail')}
        />
      )}
      <AddPriceButton />
    </>
  );
}

const renderRow: ListRenderItem<ProductHistory> = ({ item }) => (
  <ProductRow product={item} />
);

const Matches = memo(({ query }: { query: string }) => {
  const { t } = useTranslation();
  const start = useStartCapture();
  const { products } = useHistory();
  return (
    <FlashList
      {...useResultsList<ProductHistory>(query)}
      data={search(products.ordered, query)}
      renderItem={renderRow}
      contentContainerStyle={useProductStyles().clearOfAddButton}
      ListEmptyComponent={
        <Message icon="magnify" title={t('products.noMatch', { query })}>
          <WideButton
            title={t('products.addNamed', { query })}
            onPress={() => start('manual', { product: query })}
          />
        </Message>
      }
    />
  );
});
