import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChipRow,
  MOST_CHIPS,
  type Chip,
} from '../../../components/buttons/ChipRow';
import { TextBox } from '../../../components/forms/TextBox';
import { showSize } from '../../../components/prices/wording';
import { lastPackOf } from '../../../domain/figures';
import { suggest } from '../../../domain/search';
import { sizeFields } from '../../../review/draft';
import { isThroughReceipt } from '../../../store/capture/state';
import { useCapture, useHistory } from '../../../store/context';
import type { ProductHistory } from '../../../types/history';
import {
  useDraftField,
  useDraftValue,
  useFill,
  useKnownProduct,
  useNext,
} from './useDraftField';

export function ProductField(): ReactElement {
  const { t } = useTranslation();
  const { ordered } = useHistory().products;
  const field = useDraftField('product');
  const known = useKnownProduct();
  const fill = useFill();
  const query = useDeferredValue(field.value);
  const suggestions = useMemo(
    () => suggest(ordered, query, MOST_CHIPS),
    [ordered, query],
  );

  // Receipts seldom print a size, so there a product comes with its last one.
  const isReceiptLine = useCapture(({ run }) => isThroughReceipt(run));
  const offersSize = useDraftValue('size') === '' && isReceiptLine;

  function chipFor({ name, observations }: ProductHistory): Chip {
    const size = offersSize && lastPackOf(observations)?.size;
    return {
      title: size ? `${name} · ${showSize(t, size)}` : name,
      onPress: () => fill({ product: name, ...(size ? sizeFields(size) : {}) }),
    };
  }

  const fate = known
    ? t('review.knownProduct', { count: known.observations.length })
    : t('review.newProduct');
  return (
    <>
      <TextBox
        {...field}
        {...useNext('price')}
        frame={{ ...field.frame, aside: field.value.trim() ? fate : undefined }}
      />
      <ChipRow
        chips={suggestions.filter(product => product !== known).map(chipFor)}
      />
    </>
  );
}
