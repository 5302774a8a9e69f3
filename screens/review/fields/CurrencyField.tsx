import type { ReactElement } from 'react';
import { ChipRow } from '../../../components/buttons/ChipRow';
import { CurrencyPicker } from '../../../components/forms/CurrencyPicker';
import { useHistory } from '../../../store/context';
import {
  ownCurrencies,
  usedCurrencies,
} from '../../../store/history/selectors';
import { useDraftField } from './useDraftField';

export function CurrencyField(): ReactElement {
  const history = useHistory();
  const { onChangeText: choose, ...field } = useDraftField('currency');
  const offered = field.value === '' ? ownCurrencies(history.settings) : [];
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
