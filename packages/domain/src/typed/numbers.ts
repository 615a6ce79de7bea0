import { memoized } from '../memoized';
import { CURRENCY_DECIMALS, fromBasisPoints, MAX_AMOUNT, type Currency } from '../money';
import { invalid, type Reason } from '../refusal';
import { tidy } from './tidy';

const GROUPED = /^[1-9]\d{0,2}(?:([,. '’])\d{3})(?:\1\d{3})*$|^[1-9]\d?(?:,\d\d)+,\d{3}$/;

interface Digits {
  whole: string;
  fraction: string;
}

/** Tells the decimal mark from the thousands separators, in either convention. */
function splitDigits(text: string, decimals: number): Digits | undefined {
  if (/^\d+$/.test(text)) return { whole: text, fraction: '' };
  const [, whole = '', mark = '', fraction = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const asDecimal =
    mark && /\d/.test(text) && !whole.includes(mark) && (/^\d*$/.test(whole) || GROUPED.test(whole))
      ? { whole: whole.replace(/\D/g, ''), fraction }
      : undefined;
  // "20,00" in won is a slip in "20,000" far more often than it is twenty.
  const isMisgrouped = mark === ',' && fraction.length > decimals;
  if (!GROUPED.test(text)) return isMisgrouped ? undefined : asDecimal;
  const asGrouped = { whole: text.replace(/\D/g, ''), fraction: '' };
  if (!asDecimal || decimals === 0 || isMisgrouped) return asGrouped;
  if (mark === '.' && decimals >= fraction.length) return asDecimal;
  throw invalid({ code: 'ambiguousNumber', text, whole: asGrouped.whole, decimals });
}

/** The number times 10^decimals, worked out on the digits so that nothing is rounded. */
function parseScaled(typed: string, decimals: number, tooPrecise: Reason): number {
  const [, sign, text = ''] = /^([-+]?) ?(.*)$/.exec(typed.trim()) ?? [];
  const digits = splitDigits(text, decimals);
  if (!digits) throw invalid('badNumber');
  const fraction = digits.fraction.replace(/0+$/, '');
  if (fraction.length > decimals) throw invalid(tooPrecise);
  const size = Number(digits.whole + fraction.padEnd(decimals, '0'));
  if (size > MAX_AMOUNT) throw invalid('numberTooLarge');
  return sign === '-' && size > 0 ? -size : size;
}

export const parseWholeNumber = (typed: string): number =>
  parseScaled(tidy(typed), 0, 'tooManyDecimals.count');

const LOCAL_SYMBOLS: Partial<Record<Currency, string[]>> = {
  KRW: ['원', 'won'],
  JPY: ['円', 'yen'],
  CNY: ['元'],
  INR: ['rs.', 'rs'],
};

/** "₩", "$", or the code itself for a currency with no sign. */
export const currencySymbol = memoized((currency: Currency): string =>
  new Intl.NumberFormat('en', { style: 'currency', currency }).format(0).replace(/[\d.\s]/g, ''),
);

/** "₩1,240,000", "1.240,50 €" or "-12.5", in minor units. */
export function parseAmount(typed: string, currency: Currency): number {
  const symbol = currencySymbol(currency);
  const marks = [currency, symbol, symbol.replace(/[A-Z]/g, ''), ...(LOCAL_SYMBOLS[currency] ?? [])];
  const bare = marks.reduce((text, mark) => text.replace(mark.toLowerCase(), ''), tidy(typed));
  if (/\p{Sc}/u.test(bare)) throw invalid({ code: 'otherCurrency', currency });
  const decimals = CURRENCY_DECIMALS[currency];
  return parseScaled(bare, decimals, { code: 'tooManyDecimals.amount', currency, decimals });
}

/** An amount as a field shows it, which `parseAmount` reads back exactly. */
export function amountText(amount: number, currency: Currency): string {
  const decimals = CURRENCY_DECIMALS[currency];
  const digits = String(Math.abs(amount)).padStart(decimals + 1, '0');
  const whole = digits.slice(0, digits.length - decimals).replace(/\B(?=(\d{3})+$)/g, ',');
  return (amount < 0 ? '-' : '') + whole + (decimals ? `.${digits.slice(-decimals)}` : '');
}

/** "3.3", "3,3 %": from 0 to 100, with at most two decimals. */
export function parsePercent(typed: string): number {
  const text = tidy(typed).replace(/^%|%$/, '');
  const tooPrecise = 'tooManyDecimals.percentage';
  if (/[.,]\d\d0*[1-9]/.test(text)) throw invalid(tooPrecise);
  const pct = fromBasisPoints(parseScaled(text, 2, tooPrecise));
  if (pct < 0 || pct > 100) throw invalid('badPercent');
  return pct;
}
