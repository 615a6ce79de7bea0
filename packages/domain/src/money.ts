/** Amounts are integers in a currency's minor unit: won, cents. */
export const MAX_AMOUNT = 1_000_000_000_000;

/** ISO 4217 digits, fixed here because `Intl` answers differently from one engine to the next. */
export const CURRENCY_DECIMALS = {
  KRW: 0,
  USD: 2,
  EUR: 2,
  GBP: 2,
  JPY: 0,
  AED: 2,
  AUD: 2,
  BRL: 2,
  CAD: 2,
  CHF: 2,
  CLP: 0,
  CNY: 2,
  CZK: 2,
  DKK: 2,
  HKD: 2,
  IDR: 2,
  ILS: 2,
  INR: 2,
  KWD: 3,
  MXN: 2,
  MYR: 2,
  NOK: 2,
  NZD: 2,
  PHP: 2,
  PLN: 2,
  SAR: 2,
  SEK: 2,
  SGD: 2,
  THB: 2,
  TRY: 2,
  TWD: 2,
  VND: 0,
  ZAR: 2,
} as const;

export type Currency = keyof typeof CURRENCY_DECIMALS;
export const CURRENCIES = Object.keys(CURRENCY_DECIMALS) as [Currency, ...Currency[]];

export const sum = (amounts: readonly number[]): number =>
  amounts.reduce((total, amount) => total + amount, 0);

/** `amount × numerator ÷ denominator` in big integers, rounded once, half away from zero. */
export function scale(amount: number, numerator: number, denominator: number): number {
  const product = BigInt(amount) * BigInt(numerator);
  const divisor = BigInt(denominator);
  const rounded = (2n * (product < 0n ? -product : product) + divisor) / (2n * divisor);
  return Number(product < 0n ? -rounded : rounded);
}

/** A percentage has at most two decimals, so it is a whole number of hundredths. */
export const toBasisPoints = (pct: number): number => Math.round(pct * 100);
export const fromBasisPoints = (basisPoints: number): number => basisPoints / 100;

export const percentOf = (amount: number, pct: number): number => scale(amount, toBasisPoints(pct), 10_000);

export const percentOfRoundedDown = (amount: number, pct: number): number =>
  Number((BigInt(amount) * BigInt(toBasisPoints(pct))) / 10_000n);

/** Won or dollars, for display and spreadsheets only: never calculate with the result. */
export const toMajorUnits = (amount: number, currency: Currency): number =>
  amount / 10 ** CURRENCY_DECIMALS[currency];

const formatters = new Map<Currency, Intl.NumberFormat>();

/** "₩1,240,000", "−$12.50". */
export function formatMoney(amount: number, currency: Currency): string {
  let formatter = formatters.get(currency);
  if (!formatter) {
    const digits = CURRENCY_DECIMALS[currency];
    formatter = new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
    formatters.set(currency, formatter);
  }
  return (amount < 0 ? '−' : '') + formatter.format(toMajorUnits(Math.abs(amount), currency));
}
