import { uniq } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { ChipRow } from '../../../components/buttons/ChipRow';
import { CurrencyPicker } from '../../../components/forms/CurrencyPicker';
import { useHistory } from '../../../store/context';
import { usedCurrencies } from '../../../store/history/selectors';
import { useDraftField } from './useDraftField';

export function CurrencyField(): ReactElement {
  const history = useHistory();
  const { lastCurrency, defaultCurrency } = history.settings;
  const { onChangeText: choose, ...field } = useDraftField('currency');
  const offered =
    field.value === '' ? uniq([lastCurrency, defaultCurrency]) : [];
  return (
    <>
      <CurrencyPicker
        {...field}
        listUsed={() => usedCurrencies(history)}
        onChange={choose}
      />
      <ChipRow
        chips={offered.map(code => ({
          title: code,
          onPress: () => choose(code),
        }))}
      />
    </>
  );
}
