import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../Pill';

/** Flags what a scan could not read, or was not sure of. */
export function CheckMark(): ReactElement {
  const { t } = useTranslation();
  return (
    <Pill tone="check" icon="eye-outline">
      {t('review.mark.word')}
    </Pill>
  );
}
