import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readName } from '../../domain/names';
import { Question } from './Question';

interface Props {
  title: string;
  current: string;
  /** The longest name allowed. */
  most: number;
  /** Says why a well-formed name cannot be used, if it cannot. */
  objectTo?(name: string): string | undefined;
  onRename(name: string): unknown;
  onClose(): void;
}

export function RenameQuestion({
  title,
  current,
  most,
  objectTo,
  onRename,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(current);
  const name = readName(typed, most);
  const error = name.ok
    ? objectTo?.(name.value)
    : t(`problems.product.${name.problem}`, { most });
  return (
    <Question
      title={title}
      yes={t('common.save')}
      ready={error === undefined}
      onYes={() => name.ok && onRename(name.value)}
      onNo={onClose}
      field={{
        autoFocus: true,
        frame: { label: t('common.name'), error },
        value: typed,
        onChangeText: setTyped,
      }}
    />
  );
}
