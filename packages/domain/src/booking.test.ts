import { describe, expect, test } from 'vitest';
import { bestPassFor, bookingStatusAt, whyCannotCancel, whyPassCannotBook } from './booking';
import { HOUR, MINUTE } from './calendar';

const pass = (changes = {}) => ({
  state: 'active' as const,
  allowedClassTypeIds: ['yoga'],
  startsOn: '2026-09-10',
  endsOn: '2026-09-30',
  remainingSessions: 1,
  freezes: [{ startsOn: '2026-09-20', endsOn: '2026-09-22' }],
  refundPending: false,
  ...changes,
});

test.each([
  ['2026-09-09', {}, 'passNotStarted'],
  ['2026-09-10', {}, undefined],
  ['2026-09-19', {}, undefined],
  ['2026-09-20', {}, 'passFrozen'],
  ['2026-09-22', {}, 'passFrozen'],
  ['2026-09-23', {}, undefined],
  ['2026-09-30', {}, undefined],
  ['2026-10-01', {}, 'passExpired'],
  ['2026-09-15', { remainingSessions: 0 }, 'passUsedUp'],
  ['2026-09-15', { remainingSessions: null }, undefined],
  ['2026-09-15', { allowedClassTypeIds: ['pilates'] }, 'classNotAllowed'],
  ['2026-09-15', { refundPending: true }, 'refundPending'],
  ['2026-09-15', { state: 'transferred' }, 'passEnded'],
])('a visit on %s with %j: %s', (day, changes, code) => {
  expect(whyPassCannotBook(pass(changes), { classTypeId: 'yoga', day })?.code).toBe(code);
});

test('the best pass is a period pass, then the first to end, and never a used-up one', () => {
  const usedUp = pass({ remainingSessions: 0, endsOn: '2026-09-16' });
  const soon = pass({ endsOn: '2026-09-18' });
  const period = pass({ remainingSessions: null });
  const best = (...passes) => bestPassFor(passes, { classTypeId: 'yoga', day: '2026-09-15' });
  expect(best(usedUp, pass(), soon, period)).toBe(period);
  expect(best(usedUp, pass(), soon)).toBe(soon);
  expect(best(usedUp)).toBeUndefined();
});

describe('a booking at 10:00 to 11:00', () => {
  const booking = {
    status: 'reserved' as const,
    startsAt: 10 * HOUR,
    endsAt: 11 * HOUR,
    cancelWindowHours: 3,
  };

  test('can be cancelled up to and including its deadline', () => {
    expect(whyCannotCancel(booking, 7 * HOUR)).toBeUndefined();
    expect(whyCannotCancel(booking, 7 * HOUR + 1)?.message).toBe(
      'Cancelling and changing closed 3 hours before the start.',
    );
    expect(whyCannotCancel({ ...booking, cancelWindowHours: 0 }, 10 * HOUR)).toBeUndefined();
    expect(whyCannotCancel({ ...booking, status: 'attended' }, 0)?.code).toBe('alreadyAttended');
  });

  test('is a no-show from 11:15, unless attended', () => {
    const deadline = 11 * HOUR + 15 * MINUTE;
    expect(bookingStatusAt(booking, deadline - 1)).toBe('reserved');
    expect(bookingStatusAt(booking, deadline)).toBe('noShow');
    expect(bookingStatusAt({ ...booking, status: 'attended' }, deadline)).toBe('attended');
  });
});

test('a refusal names its date as people read it', () => {
  const why = (day) => whyPassCannotBook(pass(), { classTypeId: 'yoga', day })?.message;
  expect(why('2026-09-09')).toBe('This pass starts on Sep 10, 2026.');
  expect(why('2026-10-01')).toBe('This pass’s last valid day is Sep 30, 2026.');
});
