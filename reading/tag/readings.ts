import { decimalsOf } from '../../domain/currencies';
import type { Price } from './prices';
import type { Tag } from './tag';

/** What a figure can mean, when its cents may have been raised or left out. */
interface Readings {
  /** In minor units, likeliest first. */
  minors: number[];
  /** Whether the first is too unsure to pass unchecked. */
  ambiguous: boolean;
}

/** These have cents by law, but shops price in whole units. */
const PRICED_WHOLE = /THB|INR|PKR|LKR|NPR|IDR|PHP|TWD|HUF|COP|ARS/;
/** In these, nothing sold by weight or volume costs hundreds. */
const LARGE_UNITS = /USD|CAD|AUD|NZD|SGD|GBP|EUR|CHF/;
/** Satang come in quarters of a baht, and thousands usually have a comma. */
const MAY_HOLD_SATANG = /^\d{2,}(00|25|50|75)$/;

const surely = (...minors: number[]): Readings => ({
  minors,
  ambiguous: false,
});
const perhaps = (...minors: number[]): Readings => ({
  minors,
  ambiguous: true,
});

/** `265` is 2.65 with raised cents in most of the world, and ฿265 in Thailand. */
export function readingsOf(
  { minor, figure, mark, pointed, count }: Price,
  tag: Tag,
): Readings {
  const currency = tag.currency?.code ?? (tag.isThai ? 'THB' : '');
  const [whole, inCents] = [minor, Number(figure)];
  // The `p` of `99p` places the point too, and so does a currency without cents.
  if (pointed || whole === inCents || decimalsOf(currency) !== 2) {
    return surely(minor);
  }
  if (/\D/.test(figure)) {
    // `1.9` and `1.999` are likely to have lost or gained a digit.
    return /,\d{3}$/.test(figure) ? surely(minor) : perhaps(minor);
  }
  if (PRICED_WHOLE.test(currency)) {
    return MAY_HOLD_SATANG.test(figure)
      ? perhaps(whole, inCents)
      : surely(whole);
  }
  if (!currency && PRICED_WHOLE.test(tag.lastCurrency)) {
    return perhaps(whole, inCents);
  }
  const hasLargeUnits = LARGE_UNITS.test(currency);
  if (figure.length <= 2) {
    if (mark) {
      return surely(whole);
    }
    const mayHaveLostItsMark = hasLargeUnits && figure.length === 2 && !count;
    return mayHaveLostItsMark
      ? perhaps(inCents, whole)
      : perhaps(whole, inCents);
  }
  const isTooDearIfWhole =
    hasLargeUnits && tag.lines.some(({ sizes }) => sizes.length > 0);
  return isTooDearIfWhole ? surely(inCents, whole) : perhaps(inCents, whole);
}
