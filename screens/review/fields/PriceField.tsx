import { compact, uniq } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow, type Chip } from '../../../components/buttons/ChipRow';
import { FieldPair } from '../../../components/forms/FieldPair';
import { TextBox } from '../../../components/forms/TextBox';
import { showPack } from '../../../components/prices/wording';
import { showAmount } from '../../../domain/money';
import { offerFields } from '../../../review/draft';
import { currentTask } from '../../../store/capture/state';
import { useCapture } from '../../../store/context';
import { CurrencyField } from './CurrencyField';
import {
  useDraftField,
  useDraftValue,
  useFill,
  useKnownProduct,
  useNext,
} from './useDraftField';

export function PriceField(): ReactElement {
  return (
    <FieldPair>
      <>
        <AmountBox />
        <AmountChips />
      </>
      <CurrencyField />
    </FieldPair>
  );
}

function AmountBox() {
  return (
    <TextBox
      {...useDraftField('price')}
      {...useNext('size')}
      inputMode="decimal"
    />
  );
}

/** The tag's other amounts, and the last price while none is typed. */
function AmountChips() {
  const { t } = useTranslation();
  const fill = useFill();
  const price = useDraftValue('price');
  const currency = useDraftValue('currency');
  const last = useKnownProduct()?.latest;
  const task = useCapture(({ run }) => run && currentTask(run));
  const onTag = task?.otherAmounts
    ? compact([task.draft.price, ...task.otherAmounts])
    : [];

  const chips: Chip[] = uniq(onTag)
    .filter(amount => amount !== price)
    .map(amount => ({
      title: showAmount(amount, currency),
      onPress: () => fill({ price: amount }),
    }));
  if (last && price === '') {
    chips.push({
      title: t('review.last', { value: showPack(t, last) }),
      onPress: () => fill(offerFields(last)),
    });
  }
  return <ChipRow chips={chips} />;
}
