import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Message } from '../../components/Message';
import { Question } from '../../components/overlays/Question';
import { RenameQuestion } from '../../components/overlays/RenameQuestion';
import { Page } from '../../components/Page';
import { PageHeader } from '../../components/PageHeader';
import { LIMITS } from '../../constants/limits';
import { useHistory, useStores } from '../../store/context';
import type { MerchantUse } from '../../types/history';
import { MerchantRow } from './MerchantRow';

export function MerchantsScreen(): ReactElement {
  const { t } = useTranslation();
  const { history } = useStores();
  const { merchants } = useHistory();
  const [renaming, setRenaming] = useState<MerchantUse>();
  const [deleting, setDeleting] = useState<MerchantUse>();

  function close() {
    setRenaming(undefined);
    setDeleting(undefined);
  }

  function objectToTaken(name: string) {
    const owner = merchants.named(name);
    return owner && owner.id !== renaming?.id
      ? t('problems.merchant.taken')
      : undefined;
  }

  return (
    <Page>
      <PageHeader
        icon="storefront-outline"
        title={t('merchants.title')}
        subtitle={t('merchants.subtitle')}
      />
      {merchants.ordered.length === 0 ? (
        <Message
          icon="storefront-outline"
          title={t('merchants.empty')}
          detail={t('merchants.emptyDetail')}
        />
      ) : (
        <FlashList
          data={merchants.ordered}
          keyExtractor={merchant => merchant.id}
          renderItem={({ item }) => (
            <MerchantRow
              merchant={item}
              onRename={() => setRenaming(item)}
              onDelete={() => setDeleting(item)}
            />
          )}
        />
      )}
      {renaming && (
        <RenameQuestion
          title={t('merchants.rename')}
          current={renaming.name}
          most={LIMITS.merchantName}
          objectTo={objectToTaken}
          onRename={name =>
            history.renameMerchant(renaming.id, name).then(close)
          }
          onClose={close}
        />
      )}
      {deleting && (
        <Question
          destructive
          title={t('merchants.confirmTitle', { name: deleting.name })}
          body={t('merchants.confirm', { count: deleting.priceCount })}
          yes={t('common.delete')}
          onYes={() => history.deleteMerchant(deleting.id).then(close)}
          onNo={close}
        />
      )}
    </Page>
  );
}
