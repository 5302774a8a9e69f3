import { compact, keyBy, uniq } from 'es-toolkit/array';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { CURRENCIES, currenciesMarked } from '../../domain/currencies';
import { search } from '../../domain/search';
import type { CurrencyCode } from '../../types/records';
import { SearchSheet } from '../overlays/SearchSheet';
import type { Framing } from './FieldFrame';
import { PickerBox } from './PickerBox';

const OPTIONS = CURRENCIES.map(({ code, name, countries }) => ({
  id: code,
  detail: name,
  name: [code, name, ...countries].join(' '),
}));
const OPTION_FOR = keyBy(OPTIONS, option => option.id);

interface Props {
  ref?: Ref<View>;
  frame: Framing;
  value: CurrencyCode;
  /** Asked when the sheet opens. These come first in it. */
  listUsed(): readonly CurrencyCode[];
  onChange(code: CurrencyCode): void;
}

export function CurrencyPicker({ ref, frame, ...choice }: Props): ReactElement {
  return (
    <PickerBox
      ref={ref}
      frame={frame}
      shown={choice.value}
      renderSheet={close => <CurrencySheet {...choice} onClose={close} />}
    />
  );
}

function CurrencySheet({
  value,
  listUsed,
  onChange,
  onClose,
}: Omit<Props, 'frame'> & { onClose(): void }) {
  const { t } = useTranslation();
  const [usedFirst] = useState(() =>
    uniq([...optionsFor(listUsed()), ...OPTIONS]),
  );
  return (
    <SearchSheet
      title={t('common.currency.choose')}
      searchLabel={t('common.currency.search')}
      noMatch={t('common.currency.noMatch')}
      chosenId={value}
      find={query =>
        uniq([
          ...optionsFor(currenciesMarked(query.trim())),
          ...search(usedFirst, query),
        ])
      }
      describe={({ id, detail }) => ({ title: id, detail })}
      onChoose={({ id }) => {
        onChange(id);
        onClose();
      }}
      onClose={onClose}
    />
  );
}

const optionsFor = (codes: readonly CurrencyCode[]) =>
  compact(codes.map(code => OPTION_FOR[code]));
