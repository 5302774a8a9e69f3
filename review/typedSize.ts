import { accept, refuse, type Result } from '../domain/result';
import { readSize, type SizeProblem } from '../domain/sizes';
import type { PackageSize, Unit } from '../types/records';
import type { DraftFields } from './draft';

export type TypedSizeProblem = SizeProblem | 'noUnit' | 'otherUnit';

// Longest first, so that `kg` is not taken for `g`. `fl oz` is left to the
// picker, as it does not say whether it is a US or a UK one.
const TYPABLE: readonly Unit[] = ['kg', 'ml', 'oz', 'lb', 'g', 'l'];

/** The unit of a size that was typed with it, as in `500 g`. */
export function unitTypedIn(size: string): Unit | undefined {
  const text = size.trim().toLowerCase();
  return TYPABLE.find(
    unit => text.endsWith(unit) && !/[a-z]/.test(text.slice(0, -unit.length)),
  );
}

export function readTypedSize({
  size,
  unit,
}: Pick<DraftFields, 'size' | 'unit'>): Result<
  PackageSize | null,
  TypedSizeProblem
> {
  const text = size.trim();
  if (text === '') {
    // With `kg` chosen, the shopper does not mean a price per item.
    return unit === '' || unit === 'item' ? accept(null) : refuse('missing');
  }
  const typedUnit = unitTypedIn(text);
  if (typedUnit && typedUnit !== unit) {
    return refuse('otherUnit');
  }
  const value = readSize(
    typedUnit ? text.slice(0, -typedUnit.length) : text,
    unit || 'item',
  );
  if (!value.ok) {
    return value;
  }
  return unit === '' ? refuse('noUnit') : accept({ value: value.value, unit });
}
