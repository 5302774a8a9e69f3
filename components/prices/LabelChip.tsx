import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Label } from '../../domain/verdict';
import { Pill } from '../Pill';
import { showLabel } from './wording';

const ICONS = {
  great: 'star',
  good: 'arrow-down',
  normal: 'equal',
  expensive: 'arrow-up',
  none: 'history',
} as const;

export function LabelChip({ label }: { label: Label | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pill tone={label ?? 'field'} icon={ICONS[label ?? 'none']}>
      {showLabel(t, label)}
    </Pill>
  );
}
