import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../../components/buttons/ChipRow';
import { FieldPair } from '../../../components/forms/FieldPair';
import { TextBox } from '../../../components/forms/TextBox';
import { showSize } from '../../../components/prices/wording';
import { Words } from '../../../components/Words';
import { lastSizeOf } from '../../../domain/figures';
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
  const lastSize = lastSizeOf(useKnownProduct()?.observations ?? []);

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
      {lastSize && size.value === '' && (
        <ChipRow
          chips={[
            {
              title: t('review.last', { value: showSize(t, lastSize) }),
              onPress: () => fill(sizeFields(lastSize)),
            },
          ]}
        />
      )}
    </>
  );
}
