import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { dismissNotice, notify } from '../../components/overlays/Toasts';
import { useCapture, useHistory, useStores } from '../../store/context';

/** Offers Undo after a deletion, and withdraws it when it would no longer work. */
export function UndoOffer(): null {
  const { t } = useTranslation();
  const { history } = useStores();
  const { undoable } = useHistory();
  // It would lie over Save, so it waits for the form to close.
  const isReviewing = useCapture(state => state.run !== null);

  useEffect(() => {
    function offer(text: string) {
      const onPress = () =>
        history.undoDelete().catch(() => offer(t('common.saveFailed')));
      notify({ text, action: { title: t('common.undo'), onPress } });
    }
    if (undoable && !isReviewing) {
      offer(t('common.priceDeleted'));
      return dismissNotice;
    }
  }, [undoable, isReviewing, history, t]);

  return null;
}
