import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextBox } from '../../../components/forms/TextBox';
import { LIMITS } from '../../../constants/limits';
import { useDraftField } from './useDraftField';

export function NoteField(): ReactElement {
  const { t } = useTranslation();
  const field = useDraftField('note');
  const { length } = [...field.value];
  const aside =
    length > LIMITS.note * 0.8 ? `${length} / ${LIMITS.note}` : undefined;
  return (
    <TextBox
      {...field}
      frame={{ ...field.frame, aside }}
      multiline
      autoCorrect
      placeholder={t('review.optional')}
    />
  );
}
