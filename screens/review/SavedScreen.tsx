import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { WideButton } from '../../components/buttons/WideButton';
import { Page } from '../../components/Page';
import { PageHeader } from '../../components/PageHeader';
import { useStack } from '../../hooks/useStack';
import { useHistory } from '../../store/context';
import { findSaved } from '../../store/history/selectors';
import { useSurfaceStyles } from '../../styles/surfaceStyles';
import type { ScreenProps } from '../../types/navigation';
import { useStartCapture } from '../capture/useStartCapture';
import { ProductRow } from '../products/ProductRow';
import { SavedCard } from './SavedCard';

export function SavedScreen({ route }: ScreenProps<'Saved'>): ReactElement {
  const { source, priceIds, outOf } = route.params;
  const { t } = useTranslation();
  const stack = useStack();
  const start = useStartCapture('replace');
  const history = useHistory();
  const saved = findSaved(history, priceIds);
  const merchant =
    history.merchants.get(saved.at(-1)?.price.merchantId ?? null)?.name ?? '';
  const isReceipt = source === 'receipt';
  const Entry = isReceipt ? ProductRow : SavedCard;

  return (
    <Page>
      <ScrollView>
        <PageHeader
          icon="check-circle-outline"
          title={t('review.saved.title')}
          subtitle={
            isReceipt
              ? t('review.saved.some', { saved: priceIds.length, total: outOf })
              : t('review.saved.one')
          }
        />
        {saved.map(({ product, price }) => (
          <Entry key={price.id} product={product} price={price} />
        ))}
      </ScrollView>
      <View style={useSurfaceStyles().footer}>
        <WideButton
          title={t('review.saved.addAnother')}
          onPress={() => start(source, { merchant })}
        />
        <WideButton
          kind="plain"
          title={t('review.saved.done')}
          onPress={stack.goBack}
        />
      </View>
    </Page>
  );
}
