import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Question } from '../../components/overlays/Question';

interface Props {
  enabled: boolean;
  /** There is something to lose even if nothing was typed. */
  hasWorkAhead: boolean;
  onDiscard(): void;
}

/** Asks before going back would throw away what the shopper typed. */
export function LeaveGuard({
  enabled,
  hasWorkAhead,
  onDiscard,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { dirtyFields } = useFormState();
  const [asking, setAsking] = useState(false);
  const hasTyped = Object.keys(dirtyFields).some(name => name !== 'marks');
  usePreventRemove(enabled && (hasTyped || hasWorkAhead), () =>
    setAsking(true),
  );

  return asking && enabled ? (
    <Question
      destructive
      title={t('review.leave.title')}
      body={t('review.leave.body')}
      yes={t('review.leave.discard')}
      no={t('review.leave.stay')}
      onYes={onDiscard}
      onNo={() => setAsking(false)}
    />
  ) : null;
}
