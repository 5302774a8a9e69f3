import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GlyphButton } from '../../components/buttons/GlyphButton';
import { MenuRow } from '../../components/overlays/MenuRow';
import { Question } from '../../components/overlays/Question';
import { RenameQuestion } from '../../components/overlays/RenameQuestion';
import { SearchSheet } from '../../components/overlays/SearchSheet';
import { SharedModal } from '../../components/overlays/SharedModal';
import { Sheet } from '../../components/overlays/Sheet';
import { LIMITS } from '../../constants/limits';
import { search } from '../../domain/search';
import { useStack } from '../../hooks/useStack';
import { useHistory, useStores } from '../../store/context';
import type { ProductHistory } from '../../types/history';
import type { Product } from '../../types/records';

type Step =
  | 'menu'
  | 'rename'
  | 'pickTarget'
  | 'delete'
  | { mergeInto: Product };

interface Props {
  product: ProductHistory;
}

export function ProductActions({ product }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <GlyphButton
        icon="dots-vertical"
        label={t('products.actions')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <SharedModal aria-label={t('products.actions')} onRequestClose={close}>
          <ActionSteps product={product} close={close} />
        </SharedModal>
      )}
    </>
  );
}

function ActionSteps({ product, close }: Props & { close(): void }) {
  const { t } = useTranslation();
  const stack = useStack();
  const { history } = useStores();
  const { products } = useHistory();
  const [step, setStep] = useState<Step>('menu');
  const count = product.observations.length;

  async function rename(name: string) {
    const namesake = products.named(name);
    if (namesake && namesake.id !== product.id) {
      setStep({ mergeInto: namesake });
    } else {
      await history.renameProduct(product.id, name).then(close);
    }
  }

  const merge = ({ id }: Product) =>
    history
      .mergeProduct(product.id, id)
      .then(() => stack.setParams({ productId: id }));

  return (
    <>
      {step === 'menu' && (
        <Sheet title={t('products.actions')} onClose={close}>
          <MenuRow
            icon="pencil-outline"
            title={t('common.rename')}
            onPress={() => setStep('rename')}
          />
          <MenuRow
            icon="call-merge"
            title={t('products.merge.title')}
            onPress={() => setStep('pickTarget')}
          />
          <MenuRow
            icon="trash-can-outline"
            title={t('products.delete.action')}
            onPress={() => setStep('delete')}
          />
        </Sheet>
      )}
      {step === 'rename' && (
        <RenameQuestion
          title={t('products.rename')}
          current={product.name}
          most={LIMITS.productName}
          onRename={rename}
          onClose={close}
        />
      )}
      {step === 'pickTarget' && (
        <SearchSheet
          title={t('products.merge.title')}
          searchLabel={t('products.merge.search')}
          noMatch={t('products.merge.none')}
          find={query =>
            search(products.ordered, query).filter(other => other !== product)
          }
          describe={({ name, observations }) => ({
            title: name,
            detail: t('prices.count', { count: observations.length }),
          })}
          onChoose={mergeInto => setStep({ mergeInto })}
          onClose={close}
        />
      )}
      {typeof step === 'object' && (
        <Question
          title={t('products.merge.confirmTitle', {
            target: step.mergeInto.name,
          })}
          body={t('products.merge.confirm', { count, source: product.name })}
          yes={t('products.merge.action')}
          onYes={() => merge(step.mergeInto)}
          onNo={close}
        />
      )}
      {step === 'delete' && (
        <Question
          destructive
          title={t('products.delete.confirmTitle', { name: product.name })}
          body={t('products.delete.confirm', { count })}
          yes={t('common.delete')}
          onYes={() =>
            history.deleteProduct(product.id).then(() => stack.popToTop())
          }
          onNo={close}
        />
      )}
    </>
  );
}
