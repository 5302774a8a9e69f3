import { data } from 'currency-codes';
import type { CurrencyCode } from '../types/records';

interface Currency {
  code: CurrencyCode;
  name: string;
  countries: readonly string[];
  decimals: number;
}

// ISO 4217 also lists metals, funds and test codes, which no shop takes.
const NOT_TENDER =
  /^(X(?!AF|CD|CG|OF|PF)..|BOV|CH[EW]|CLF|COU|MXV|USN|UY[IW])$/;

export const CURRENCIES: readonly Currency[] = data
  .filter(({ code }) => !NOT_TENDER.test(code))
  .map(({ code, currency, countries, digits }) => ({
    code,
    name: currency,
    countries,
    decimals: digits,
  }));

const BY_CODE = new Map(CURRENCIES.map(currency => [currency.code, currency]));

/** Each mark, in lower case, with the currencies that use it, commonest first. */
const USERS_OF_MARK = new Map<string, readonly CurrencyCode[]>(
  Object.entries({
    '฿ บาท บ. บ baht': 'THB',
    $: 'USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP BND FJD JMD TTD UYU XCD',
    '£': 'GBP',
    '€ euro euros': 'EUR',
    '¥ ￥': 'JPY CNY',
    円: 'JPY',
    '元 rmb': 'CNY',
    'kr kr.': 'SEK NOK DKK ISK',
    '₹': 'INR',
    'rs rs.': 'INR PKR LKR NPR',
    '₩': 'KRW',
    '₫': 'VND',
    '₱': 'PHP',
    rm: 'MYR',
    rp: 'IDR',
    zł: 'PLN',
    r$: 'BRL',
    us$: 'USD',
    'c$ ca$': 'CAD',
    'a$ au$': 'AUD',
    nz$: 'NZD',
    s$: 'SGD',
    hk$: 'HKD',
    nt$: 'TWD',
  }).flatMap(([marks, codes]) =>
    marks.split(' ').map(mark => [mark, codes.split(' ')] as const),
  ),
);

// A symbol is shown for its commonest currency only, so that none look alike.
const SYMBOLS = new Map(
  [...'฿$£€¥₹₩₫₱'].map(symbol => [currenciesMarked(symbol)[0], symbol]),
);

/** The signs and words that stand for a currency, in lower case. Not codes. */
export const CURRENCY_MARKS: readonly string[] = [...USERS_OF_MARK.keys()];

export const isCurrency = (code: string): boolean => BY_CODE.has(code);

/** Two until a currency is chosen, as most have. */
export const decimalsOf = (code: CurrencyCode): number =>
  BY_CODE.get(code)?.decimals ?? 2;

/** What stands before an amount: `฿`, or `KWD` and a no-break space. */
export const prefixOf = (code: CurrencyCode): string =>
  SYMBOLS.get(code) ?? `${code}\u00a0`;

/** The currencies that a mark or a code can mean, commonest first. */
export function currenciesMarked(mark: string): readonly CurrencyCode[] {
  const code = mark.toUpperCase();
  return BY_CODE.has(code)
    ? [code]
    : USERS_OF_MARK.get(mark.toLowerCase()) ?? [];
}

/** Settles a mark that several currencies share by the shopper's own ones. */
export function currencyForMark(
  mark: string,
  shoppersOwn: readonly CurrencyCode[],
): { code: CurrencyCode; doubtful: boolean } | null {
  const candidates = currenciesMarked(mark);
  const own = shoppersOwn.find(code => candidates.includes(code));
  return candidates.length === 0
    ? null
    : { code: own ?? candidates[0], doubtful: !own && candidates.length > 1 };
}
