import { compact } from 'es-toolkit/array';
import type { TFunction } from 'i18next';
import { showDay } from '../../domain/days';
import type { Sighting } from '../../domain/figures';
import { showAmount, showMoney } from '../../domain/money';
import { groupThousands } from '../../domain/numbers';
import { sizeOf } from '../../domain/sizes';
import { convertSize } from '../../domain/unitSystems';
import {
  roundUnitPrice,
  type Offer,
  type UnitPrice,
} from '../../domain/unitPrice';
import type { Label, Verdict } from '../../domain/verdict';
import type {
  CurrencyCode,
  Id,
  Observation,
  PackageSize,
  UnitSystem,
} from '../../types/records';

export interface MerchantNames {
  get(id: Id | null): { name: string } | undefined;
}

export const showLabel = (t: TFunction, label: Label | null): string =>
  t(`prices.label.${label ?? 'none'}`);

/** `฿89.00/l` */
export const showUnitPrice = (t: TFunction, price: UnitPrice): string =>
  showAmount(roundUnitPrice(price), price.currency) +
  t(`prices.per.${price.dimension}`);

/** `330 ml` */
export const showSize = (t: TFunction, { value, unit }: PackageSize): string =>
  `${groupThousands(value)} ${
    unit === 'item' && value !== 1
      ? t('prices.unitName.item')
      : t(`prices.unit.${unit}`)
  }`;

/** `6 × 330 ml`, or `2 items` when there is no size. */
export function showContents(
  t: TFunction,
  quantity: number,
  size: PackageSize | null,
): string {
  if (size === null) {
    return showSize(t, { value: quantity, unit: 'item' });
  }
  return (quantity > 1 ? `${quantity} × ` : '') + showSize(t, size);
}

/** `฿89.00 for 1 l` */
export const showPack = (t: TFunction, offer: Offer): string =>
  t('prices.pack', {
    price: showMoney(offer.priceMinor, offer.currency),
    contents: showContents(t, offer.quantity, sizeOf(offer)),
  });

/** `≈ 454 g` for a size in the other system, and nothing for one in this. */
export function showConverted(
  t: TFunction,
  size: PackageSize | null,
  system: UnitSystem,
  currency: CurrencyCode,
): string | undefined {
  const converted = size && convertSize(size, system, currency);
  return converted ? `≈ ${showSize(t, converted)}` : undefined;
}

/** `Corner Mart · 3 Nov` */
export const showPlace = (
  t: TFunction,
  observation: Observation,
  merchants: MerchantNames,
): string =>
  `${
    merchants.get(observation.merchantId)?.name ?? t('prices.unknownMerchant')
  } · ${showDay(observation.observedOn)}`;

/** Why a price has its label, or has none. */
export function explain(
  t: TFunction,
  verdict: Verdict,
  merchants: MerchantNames,
): string {
  function cite({ price, observation }: Sighting) {
    const merchant = merchants.get(observation.merchantId)?.name;
    const facts = {
      price: showUnitPrice(t, price),
      day: showDay(observation.observedOn),
    };
    return {
      sighting: merchant
        ? t('prices.seenAt', { ...facts, merchant })
        : t('prices.seen', facts),
    };
  }

  if (verdict.label === null) {
    return compact([
      whyNotComparable(t, verdict),
      t('prices.reason.needed', { count: verdict.needed }),
      verdict.lastSeen && t('prices.reason.lastSeen', cite(verdict.lastSeen)),
    ]).join(' ');
  }

  const percent = verdict.percentOverUsual;
  const side = percent > 0 ? 'over' : 'under';
  const record = verdict.matchesLowest ? 'matchesLowest' : 'beatsLowest';
  return [
    t(`prices.reason.${percent === 0 ? 'usual' : side}`, {
      percent: groupThousands(Math.abs(percent)),
      usual: showUnitPrice(t, verdict.usual),
    }),
    t(
      `prices.reason.${verdict.label === 'great' ? record : 'lowest'}`,
      cite(verdict.lowest),
    ),
  ].join(' ');
}

function whyNotComparable(t: TFunction, { price, notComparable }: Verdict) {
  if (notComparable === null) {
    return null;
  }
  const { currency, dimension } = notComparable;
  if (currency !== price.currency) {
    return t('prices.reason.otherCurrency', { currency });
  }
  const cause = price.dimension === 'count' ? 'noSize' : 'otherDimension';
  return t(`prices.reason.${cause}`, { basis: t(`prices.basis.${dimension}`) });
}
