import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow, MOST_CHIPS } from '../../../components/buttons/ChipRow';
import { TextBox } from '../../../components/forms/TextBox';
import { useHistory } from '../../../store/context';
import { suggestMerchants } from '../../../store/history/selectors';
import { useDraftField, useKnownProduct, useNext } from './useDraftField';

/** `isLast` where no field follows for the return key to move on to. */
export function MerchantField({
  isLast = false,
}: {
  isLast?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const history = useHistory();
  const field = useDraftField('merchant');
  const next = useNext('note');
  const isNew =
    field.value.trim() !== '' && !history.merchants.named(field.value);
  const suggestions = suggestMerchants(
    history,
    field.value,
    useKnownProduct(),
    MOST_CHIPS,
  );
  return (
    <>
      <TextBox
        {...field}
        {...(isLast ? {} : next)}
        frame={{
          ...field.frame,
          aside: isNew ? t('review.newMerchant') : undefined,
        }}
        autoCapitalize="words"
        placeholder={t('review.optional')}
      />
      <ChipRow
        chips={suggestions.map(({ name }) => ({
          title: name,
          onPress: () => field.onChangeText(name),
        }))}
      />
    </>
  );
}
