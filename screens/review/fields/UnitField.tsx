import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GlyphButton } from '../../../components/buttons/GlyphButton';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { Segments } from '../../../components/forms/Segments';
import { OptionRow } from '../../../components/overlays/OptionRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { showConverted } from '../../../components/prices/wording';
import { unitsPreferring } from '../../../domain/unitSystems';
import { readTypedSize } from '../../../review/typedSize';
import { useHistory } from '../../../store/context';
import type { Unit } from '../../../types/records';
import { useDraftValue, useFill } from './useDraftField';

/** Imperial units have longer names, so fewer of them fit across. */
const AT_HAND = { metric: 5, imperial: 4 };

export function UnitField(): ReactElement {
  const { t } = useTranslation();
  const { displayUnits } = useHistory().settings;
  const fill = useFill();
  const unit = useDraftValue('unit');
  const currency = useDraftValue('currency');
  const typedSize = useDraftValue('size');
  const size = readTypedSize({ size: typedSize, unit });
  const [listing, setListing] = useState(false);

  const all = unitsPreferring(displayUnits, currency);
  const atHand = all.slice(0, AT_HAND[displayUnits]);
  const shown =
    unit === '' || atHand.includes(unit)
      ? atHand
      : [...atHand.slice(0, -2), unit];
  const label = t('review.field.unit');
  const titleOf = (option: Unit) => t(`prices.unit.${option}`);

  function choose(option: Unit) {
    const clears = option === unit && typedSize.trim() === '';
    // The size's mark covers its unit, so it is settled along with it.
    fill({ unit: clears ? '' : option, size: typedSize });
    setListing(false);
  }

  return (
    <FieldFrame
      label={label}
      aside={showConverted(
        t,
        size.ok ? size.value : null,
        displayUnits,
        currency,
      )}
    >
      <Segments
        label={label}
        options={shown}
        chosen={unit || undefined}
        titleOf={titleOf}
        onChoose={choose}
      >
        <GlyphButton
          icon="dots-horizontal"
          label={t('review.moreUnits')}
          onPress={() => setListing(true)}
        />
      </Segments>
      {listing && (
        <Sheet title={t('review.chooseUnit')} onClose={() => setListing(false)}>
          {all.map(option => (
            <OptionRow
              key={option}
              title={titleOf(option)}
              detail={t(`prices.unitName.${option}`)}
              chosen={option === unit}
              onPress={() => choose(option)}
            />
          ))}
        </Sheet>
      )}
    </FieldFrame>
  );
}
