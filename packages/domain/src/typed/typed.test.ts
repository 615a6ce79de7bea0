import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CURRENCIES, formatMoney, MAX_AMOUNT } from '../money';
import { parseDay } from './days';
import { amountText, parseAmount, parsePercent, parseWholeNumber } from './numbers';
import { parseClockTime } from './times';

const refusal = (code) => expect.objectContaining({ code });

describe('amounts', () => {
  test.each([
    ['1,240,000', 'KRW', 1_240_000],
    [' ₩ 1 240 000 ', 'KRW', 1_240_000],
    ['1.240.000원', 'KRW', 1_240_000],
    ['20.000', 'KRW', 20_000],
    ['２０，０００', 'KRW', 20_000],
    ['20000.00 krw', 'KRW', 20_000],
    ['−₩5,000', 'KRW', -5000],
    ['$1,250', 'USD', 125_000],
    ['19.99', 'USD', 1999],
    ['.5', 'USD', 50],
    ['12.', 'USD', 1200],
    ['$12', 'CAD', 1200],
    ['1.240,5 €', 'EUR', 124_050],
    ['12,50', 'EUR', 1250],
    ["1'240.05", 'CHF', 124_005],
    ['₹12,34,567', 'INR', 123_456_700],
    ['1.250', 'KWD', 1250],
  ])('%s in %s is %d', (typed, currency, amount) => expect(parseAmount(typed, currency)).toBe(amount));

  test.each([
    ['100.5', 'KRW', 'tooManyDecimals'],
    ['1,00', 'KRW', 'badNumber'],
    ['20,0000', 'KRW', 'badNumber'],
    ['20,00', 'KRW', 'badNumber'],
    ['0.999', 'USD', 'tooManyDecimals'],
    ['1.250', 'USD', 'ambiguousNumber'],
    ['1,250', 'KWD', 'ambiguousNumber'],
    ['$20', 'KRW', 'otherCurrency'],
    ['1,2,3', 'USD', 'badNumber'],
    ['1e3', 'USD', 'badNumber'],
    ['.', 'USD', 'badNumber'],
    ['5-', 'USD', 'badNumber'],
    ['9'.repeat(20), 'KRW', 'numberTooLarge'],
  ])('%s in %s is refused as %s', (typed, currency, code) =>
    expect(() => parseAmount(typed, currency)).toThrow(refusal(code)),
  );

  test('whatever the app prints reads back as the same amount', () => {
    const amounts = fc.oneof(
      fc.integer({ min: -MAX_AMOUNT, max: MAX_AMOUNT }),
      fc.integer({ min: 0, max: 2e6 }),
    );
    fc.assert(
      fc.property(amounts, fc.constantFrom(...CURRENCIES), (amount, currency) => {
        expect(parseAmount(amountText(amount, currency), currency)).toBe(amount);
        expect(parseAmount(formatMoney(amount, currency), currency)).toBe(amount);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

test('whole numbers', () => {
  expect(['12', ' 1,200 ', '-3', '007'].map(parseWholeNumber)).toEqual([12, 1200, -3, 7]);
  expect(() => parseWholeNumber('1.5')).toThrow('Enter a whole number.');
});

test('percentages', () => {
  expect(['3.3', '3,3 %', '100%', '0', '0.07'].map(parsePercent)).toEqual([3.3, 3.3, 100, 0, 0.07]);
  for (const typed of ['3.333', '3,333'])
    expect(() => parsePercent(typed)).toThrow(refusal('tooManyDecimals'));
  for (const typed of ['100.01', '-1']) expect(() => parsePercent(typed)).toThrow(refusal('badPercent'));
});

describe('days', () => {
  test.each([
    '2026-09-25',
    '2026/9/25',
    '2026. 9. 25.',
    '20260925',
    '2026년 9월 25일',
    '25 Sep 2026',
    'Friday, September 25th, 2026',
    '25-SEPT-2026',
    '25.9.2026',
    '9/25/2026',
  ])('%s', (typed) => expect(parseDay(typed)).toBe('2026-09-25'));

  test.each([
    ['3/4/2026', 'ambiguousDate'],
    ['2026-02-29', 'noSuchDate'],
    ['25/9/26', 'shortYear'],
    ['1999-01-01', 'yearOutOfRange'],
    ['Sep 25', 'badDate'],
    ['25 Ju 2026', 'badDate'],
    ['soon', 'badDate'],
  ])('%s is refused as %s', (typed, code) => expect(() => parseDay(typed)).toThrow(refusal(code)));

  test('a day that reads the same both ways is not ambiguous', () =>
    expect(parseDay('4/4/2026')).toBe('2026-04-04'));
});

describe('times', () => {
  test.each([
    ['9', '09:00'],
    ['18', '18:00'],
    ['930', '09:30'],
    ['0930', '09:30'],
    ['9.30', '09:30'],
    ['18h30', '18:30'],
    ['9:30pm', '21:30'],
    [' 9 P.M. ', '21:00'],
    ['12am', '00:00'],
    ['12:15 pm', '12:15'],
    ['Noon', '12:00'],
    ['09:30:00', '09:30'],
  ])('%s is %s', (typed, time) => expect(parseClockTime(typed)).toBe(time));

  test.each(['9:5', '9:60', '25', '24:00', '13pm', '93', 'nine'])('%s is refused', (typed) =>
    expect(() => parseClockTime(typed)).toThrow(/time|hour/),
  );

  test('a span can end at midnight', () => {
    for (const typed of ['24:00', '0', '12am', 'midnight'])
      expect(parseClockTime(typed, 'end')).toBe('24:00');
  });
});
