import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { GlyphButton } from '../../components/buttons/GlyphButton';
import { WideButton } from '../../components/buttons/WideButton';
import { Message } from '../../components/Message';
import { Page } from '../../components/Page';
import { PageHeader } from '../../components/PageHeader';
import { useStack } from '../../hooks/useStack';
import { useHistory, useStores } from '../../store/context';
import { layout } from '../../styles/layoutStyles';
import { usePalette } from '../../styles/stylesFor';
import { ProductList } from './ProductList';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const { primary } = usePalette();
  const { history } = useStores();
  const { health, products } = useHistory();
  const { state } = health;
  const count = products.ordered.length;

  if (state === 'opening') {
    return (
      <Page>
        <ActivityIndicator
          aria-label={t('products.loading')}
          color={primary}
          style={layout.fill}
        />
      </Page>
    );
  }
  if (state === 'unopened' || state === 'newer') {
    return (
      <Page>
        <Message
          icon="database-alert-outline"
          title={t(`products.health.${state}.title`)}
          detail={t(`products.health.${state}.body`)}
        >
          {state === 'unopened' && (
            <WideButton title={t('common.retry')} onPress={history.open} />
          )}
        </Message>
      </Page>
    );
  }
  return (
    <Page>
      <PageHeader
        isRoot
        icon="tag-outline"
        title={t('common.appName')}
        subtitle={
          count === 0 ? t('products.tagline') : t('products.count', { count })
        }
      >
        <GlyphButton
          icon="storefront-outline"
          label={t('merchants.title')}
          onPress={() => stack.navigate('Merchants')}
        />
        <GlyphButton
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => stack.navigate('Settings')}
        />
      </PageHeader>
      {/* An emptied list hides its search box, so it must forget the search. */}
      <ProductList key={String(count === 0)} />
    </Page>
  );
}
