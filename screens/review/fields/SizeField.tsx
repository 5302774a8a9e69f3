import { uniq } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../../components/buttons/ChipRow';
import { FieldPair } from '../../../components/forms/FieldPair';
import { TextBox } from '../../../components/forms/TextBox';
import { showContents } from '../../../components/prices/wording';
import { Words } from '../../../components/Words';
import { lastPackOf } from '../../../domain/figures';
import { readQuantity } from '../../../domain/sizes';
import { sizeFields } from '../../../review/draft';
import { unitTypedIn } from '../../../review/typedSize';
import { useFormStyles } from '../../../styles/formStyles';
import {
  useDraftField,
  useFill,
  useKnownProduct,
  useNext,
} from './useDraftField';

export function SizeField(): ReactElement {
  const { t } = useTranslation();
  const { below } = useFormStyles();
  const fill = useFill();
  const size = useDraftField('size');
  const quantity = useDraftField('quantity');
  const packs = readQuantity(quantity.value);

  function typeSize(text: string) {
    const unit = unitTypedIn(text);
    fill(unit ? { size: text, unit } : { size: text });
  }

  return (
    <>
      <FieldPair>
        <TextBox
          {...size}
          {...useNext('quantity')}
          inputMode="decimal"
          placeholder={t('review.optional')}
          onChangeText={typeSize}
        />

        <TextBox
          {...quantity}
          {...useNext('merchant')}
          inputMode="numeric"
          selectTextOnFocus
        />
      </FieldPair>
      {packs.ok && packs.value > 1 && (
        <Words kind="small" colour="quiet" style={below}>
          {t('review.totalForAll', { quantity: packs.value })}
        </Words>
      )}
      {size.value === '' && <LastSizeChips />}
    </>
  );
}

/** The product's last size and, if that was a multipack, the whole of it. */
function LastSizeChips() {
  const { t } = useTranslation();
  const fill = useFill();
  const last = lastPackOf(useKnownProduct()?.observations ?? []);
  if (!last) {
    return null;
  }
  const { size, quantity } = last;
  const chipFor = (packs: number) => ({
    title: t('review.last', { value: showContents(t, packs, size) }),
    onPress: () =>
      fill({
        ...sizeFields(size),
        ...(packs > 1 && { quantity: String(packs) }),
      }),
  });
  return <ChipRow chips={uniq([quantity, 1]).map(chipFor)} />;
}
