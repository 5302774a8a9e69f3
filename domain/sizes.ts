import { LIMITS } from '../constants/limits';
import { UNITS } from '../constants/units';
import type {
  Dimension,
  Observation,
  PackageSize,
  Unit,
} from '../types/records';
import { readNumber, scaleDecimal, type NumberProblem } from './numbers';
import { accept, refuse, type Result } from './result';

export type SizeProblem = NumberProblem | 'zero' | 'tooManyDecimals';

/** What a price buys. */
export type Contents = Pick<Observation, 'quantity' | 'sizeValue' | 'sizeUnit'>;

const SIZE_SCALE = 10 ** LIMITS.sizeDecimals;
const FACTOR_SCALE = 10_000;
/** `exactBaseAmount` counts in this many parts of a gram, millilitre or item. */
export const BASE_SCALE = BigInt(SIZE_SCALE * FACTOR_SCALE);

const SOLD_BY_THE_THOUSAND: readonly Unit[] = ['g', 'ml', 'item'];

function readPositive(
  number: ReturnType<typeof readNumber>,
  decimals: number,
  most: number,
): Result<number, SizeProblem> {
  if (!number.ok) {
    return number;
  }
  if (scaleDecimal(number.value, decimals) === null) {
    return refuse('tooManyDecimals');
  }
  const value = Number(number.value);
  if (value > most) {
    return refuse('tooLarge');
  }
  return value === 0 ? refuse('zero') : accept(value);
}

/** `1,500` is 1500 of a small unit and 1.5 of a large one. */
export function readSize(
  text: string,
  unit: Unit,
): Result<number, SizeProblem> {
  const isSmall = SOLD_BY_THE_THOUSAND.includes(unit);
  const number = readNumber(text, isSmall ? 'thousands' : 'decimals');
  return readPositive(number, LIMITS.sizeDecimals, LIMITS.size);
}

export const readQuantity = (text: string): Result<number, SizeProblem> =>
  readPositive(readNumber(text, 'thousands'), 0, LIMITS.quantity);

/** A size as it stands in a field, such that `readSize` gives it back. */
export function sizeText({ value, unit }: PackageSize): string {
  const reread = readSize(String(value), unit);
  // 1.125 g would come back as 1125 g without a fourth decimal.
  return reread.ok && reread.value === value
    ? String(value)
    : value.toFixed(LIMITS.sizeDecimals);
}

export const sizeOf = ({ sizeValue, sizeUnit }: Contents): PackageSize | null =>
  sizeValue === null || sizeUnit === null
    ? null
    : { value: sizeValue, unit: sizeUnit };

export const dimensionOf = ({ sizeUnit }: Contents): Dimension =>
  UNITS[sizeUnit ?? 'item'].dimension;

export function exactBaseAmount(contents: Contents): bigint {
  const { factor } = UNITS[contents.sizeUnit ?? 'item'];
  return (
    BigInt(Math.round((contents.sizeValue ?? 1) * SIZE_SCALE)) *
    BigInt(Math.round(factor * FACTOR_SCALE) * contents.quantity)
  );
}

export const baseAmountOf = (contents: Contents): number =>
  Number(exactBaseAmount(contents)) / Number(BASE_SCALE);
