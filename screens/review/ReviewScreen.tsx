import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dismissNotice, notify } from '../../components/overlays/Toasts';
import { Page } from '../../components/Page';
import { showLabel } from '../../components/prices/wording';
import { judgeSaved } from '../../domain/verdict';
import { useStack } from '../../hooks/useStack';
import {
  currentTask,
  isThroughReceipt,
  type ReviewRun,
} from '../../store/capture/state';
import { useCapture, useHistory } from '../../store/context';
import { findSaved } from '../../store/history/selectors';
import { ReviewForm } from './ReviewForm';

export function ReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const history = useHistory();
  const run = useCapture(state => state.run);

  const leave = useEffectEvent((ended: ReviewRun) => {
    const { source, saved, tasks, editing } = ended;
    if (!editing && saved.length > 0) {
      stack.replace('Saved', {
        source,
        priceIds: saved,
        outOf: tasks.length,
      });
      return;
    }
    const [edited] = findSaved(history, saved);
    if (edited) {
      const { label } = judgeSaved(edited.price, edited.product.observations);
      notify({
        text: t('review.saved.edited', {
          label: showLabel(t, label),
        }),
      });
    } else if (isThroughReceipt(ended)) {
      notify({ text: t('review.saved.none') });
    }
    stack.goBack();
  });

  // A notice left from the last screen would lie over Save.
  useEffect(dismissNotice, []);

  useEffect(() => {
    if (run?.over) {
      leave(run);
    }
  }, [run]);

  return (
    <Page>{run && <ReviewForm key={currentTask(run).id} run={run} />}</Page>
  );
}
