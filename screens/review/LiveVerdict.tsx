import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { VerdictSummary } from '../../components/prices/VerdictSummary';
import { Words } from '../../components/Words';
import { amountText } from '../../domain/money';
import { assess, type FarFromUsual } from '../../review/assessment';
import type { Draft } from '../../review/draft';
import { useHistory } from '../../store/context';
import { backgroundFor } from '../../store/history/selectors';
import type { CurrencyCode, Id } from '../../types/records';
import { useFill } from './fields/useDraftField';

const NEEDED_FOR_A_VERDICT = ['price', 'currency', 'size', 'quantity'] as const;

/** Judges the draft as it is typed. `priceId` is the id that it is saved under. */
export function LiveVerdict({ priceId }: { priceId: Id }): ReactElement {
  const { t } = useTranslation();
  const history = useHistory();
  const draft = useWatch<Draft>() as Draft;
  const assessment = assess(draft, backgroundFor(history, draft, priceId));

  if (!assessment.ok) {
    const awaited = NEEDED_FOR_A_VERDICT.find(
      name => name in assessment.problem,
    );
    return (
      <Words kind="small" colour="quiet">
        {t(`review.awaiting.${awaited ?? 'price'}`)}
      </Words>
    );
  }
  const { verdict, farFromUsual, alreadySaved } = assessment.value;
  return (
    <VerdictSummary
      kind="price"
      verdict={verdict}
      merchants={history.merchants}
    >
      {farFromUsual && (
        <FarWarning {...farFromUsual} currency={draft.currency} />
      )}
      {alreadySaved && (
        <Callout kind="warning">{t('review.alreadySaved')}</Callout>
      )}
    </VerdictSummary>
  );
}

function FarWarning({
  direction,
  likelyMinor,
  currency,
}: FarFromUsual & { currency: CurrencyCode }) {
  const { t } = useTranslation();
  const fill = useFill();
  const fact = t(`review.far.${direction}`);
  if (likelyMinor === undefined) {
    return (
      <Callout kind="warning">{`${fact} ${t('review.far.check')}`}</Callout>
    );
  }
  const amount = amountText(likelyMinor, currency);
  return (
    <Callout
      kind="warning"
      action={{
        title: t('review.far.use', { amount }),
        onPress: () => fill({ price: amount }),
      }}
    >
      {`${fact} ${t('review.far.meant', { amount })}`}
    </Callout>
  );
}
