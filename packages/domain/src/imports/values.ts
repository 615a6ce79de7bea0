// One cell each. What cannot be read throws a refusal, which becomes its row's problem.
import { parseContact, parsePhone } from '../contact';
import { CURRENCY_DECIMALS, MAX_AMOUNT } from '../money';
import type { Currency } from '../money';
import type { DayRange } from '../passes/status';
import { invalid, Refusal } from '../refusal';
import { parseDay } from '../typed/days';
import { parseAmount, parseWholeNumber } from '../typed/numbers';
import { isPlain, tidy } from '../typed/tidy';
import { textOf, withoutAsides, wordOf } from './cells';
import type { Cell } from './cells';
import { MAX_SESSIONS, UNLIMITED_FROM } from './limits';

/** Control characters, and what a decoder leaves where it could not read the bytes. */
const GARBLED = /(?![\t\n\r])\p{Cc}|\p{Cs}|[\uFFFD-\uFFFF]/u;

export function readText(cell: Cell, limit: number): string {
  const typed = textOf(cell).trim();
  const text = isPlain(typed) ? typed : typed.replace(/\r\n?/g, '\n').normalize();
  if (GARBLED.test(text)) throw invalid('garbledText');
  if (text.length > limit) throw invalid({ code: 'textTooLong', limit });
  return text;
}

export const readLine = (cell: Cell, limit: number): string =>
  readText(textOf(cell).replace(/[\s\u200b]+/g, ' '), limit);

const AFTER_A_NAME = /^(jr|sr|ii|iii|iv|md|phd|esq)\.?$/i;

/** Korean names are written family name first, with no space. */
export const joinName = (first: string, last: string): string =>
  /^\p{sc=Hangul}+$/u.test(first + last) ? last + first : `${first} ${last}`.trim();

/** "Sample, Dana" is Dana Sample, and "Dana Sample, Jr." stays. */
export function inSpokenOrder(name: string): string {
  if (!name.includes(',')) return name;
  const [last = '', first = '', ...more] = name.split(',').map((part) => part.trim());
  // No Korean family name is that long, so these are two people.
  const isList = more.length > 0 || /^\p{sc=Hangul}{3,}$/u.test(last);
  return isList || AFTER_A_NAME.test(first) ? name : joinName(first, last);
}

function attempt<T>(read: () => T): T | Refusal {
  try {
    return read();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

function whyNoPhone(text: string, country: string, refusal: Refusal): Refusal {
  if (/^\d[.,]\d+e\+?\d+$/.test(text)) return invalid('badPhone.rounded');
  const isNumber = (digits: string): boolean =>
    typeof attempt(() => parsePhone(digits, country)) === 'string';
  const lacksDigits = /^[\d\s().+-]+$/.test(text) && ['0', '00', '000'].some((more) => isNumber(text + more));
  return lacksDigits ? invalid('badPhone.tooShort') : refusal;
}

/** One phone number or e-mail address, or several in a list. */
export function readContacts(cell: Cell, country: string): string[] {
  // A spreadsheet makes 1040000001.0 of a number, and a link of an address.
  const text = tidy(textOf(cell)).replace(/^(?:'|mailto:|(\d{7,})\.0+$)/, '$1');
  const parts = (/[;,/]/.test(text) ? text.split(/;|, | \/ |,(?=\S+@)/) : [text]).filter(
    (part) => part.trim() !== '',
  );
  return parts.map((part) => {
    // A number with a word beside it is a bad number, not a bad address.
    const isNumber = !part.includes('@') && /\d{3}/.test(part);
    const contact = attempt(() => (isNumber ? parsePhone(part, country) : parseContact(part, country).value));
    if (contact instanceof Refusal) throw whyNoPhone(part, country, contact);
    return contact;
  });
}

export const SAYS_UNLIMITED = /unlimited|no limit|무제한|제한 ?없음|∞/;

export function readCount(cell: Cell): number | 'unlimited' {
  const text = tidy(textOf(cell));
  if (SAYS_UNLIMITED.test(text)) return 'unlimited';
  if (typeof cell === 'number' && !Number.isInteger(cell)) throw invalid('tooManyDecimals.count');
  if (typeof cell === 'object') throw invalid('badNumber');
  const digits = text.replace(/ ?(회|번|x|(session|visit|credit|class|classe)s?)$/, '');
  // "10.000" is ten, or another system's way to say unlimited.
  if (/^\d+\.000$/.test(digits)) throw invalid('badNumber');
  const count = parseWholeNumber(digits);
  if (count >= UNLIMITED_FROM) return 'unlimited';
  if (count < 0 || count > MAX_SESSIONS) throw invalid({ code: 'countOutOfRange', limit: MAX_SESSIONS });
  return count;
}

/** Amounts that a file says are in another currency would come in as so many of ours. */
export function assertCurrency(cell: Cell, currency: Currency): void {
  const mark = tidy(textOf(cell));
  if (/^[a-z]{3}$|\p{Sc}|^원$/u.test(mark) && attempt(() => parseAmount(`0${mark}`, currency)) !== 0) {
    throw invalid({ code: 'otherCurrency', currency });
  }
}

/** In minor units. `unit` is what the column's heading says that they are counted in. */
export function readAmount(cell: Cell, currency: Currency, unit: number): number {
  if (typeof cell === 'object') throw invalid('badNumber');
  const decimals = CURRENCY_DECIMALS[currency];
  const scale = textOf(cell).includes('원') ? 1 : unit;
  const exact = scale * (typeof cell === 'number' ? cell * 10 ** decimals : parseAmount(cell, currency));
  const amount = Math.round(exact);
  // A workbook's 1150.1 is not quite that.
  if (Math.abs(exact - amount) > 0.001) throw invalid({ code: 'tooManyDecimals.amount', currency, decimals });
  if (Math.abs(amount) > MAX_AMOUNT) throw invalid('numberTooLarge');
  return amount;
}

export const STANDINGS = ['running', 'onHold', 'ended'] as const;
export type Standing = (typeof STANDINGS)[number];

const STATUS_WORDS: Record<Standing, RegExp> = {
  running:
    /^(active|current|valid|running|inuse|upcoming|notstarted|expiring|expiringsoon|(사용|이용|수강)(중|예정|전)|미사용|정상|유효|활성|만료(예정|임박))$/,
  onHold: /^((on)?hold|frozen|freeze|paused|suspended|(일시)?(정지|중지)중?|홀딩중?|휴회중?)$/,
  ended:
    /^(expired|ended|completed?|finished|usedup|refunded|transferred|terminated|void(ed)?|(기간|이용|사용)?(만료|종료)됨?|(환불|양도|소진|해지|취소)(됨|완료)?|(사용|이용)완료)$/,
};

/** "사용중 (39일 남음)" is "사용중", but "Active (frozen)" is not "active". */
export const statusWordOf = (cell: Cell): string =>
  wordOf(withoutAsides(textOf(cell), /\d/)) || tidy(textOf(cell));

/** "Cancelled" is not known: many systems say it of a pass that runs on, but will not renew. */
export const standingOf = (word: string): Standing | undefined =>
  STANDINGS.find((standing) => STATUS_WORDS[standing].test(word));

export const writeFreezes = (freezes: DayRange[]): string =>
  freezes.map(({ startsOn, endsOn }) => `${startsOn} ~ ${endsOn}`).join('; ');

export const readFreezes = (cell: Cell): DayRange[] =>
  textOf(cell)
    .split(';')
    .map((range) => {
      const [first = '', last = '', ...more] = range.split('~');
      if (!last || more.length > 0) throw invalid('badFreezes');
      return { startsOn: parseDay(first), endsOn: parseDay(last) };
    });
