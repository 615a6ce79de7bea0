import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clockTimeOf, MINUTE, minutesOf } from './calendar';
import { commonBlocks, freeWindows, mergeBlocks, spansIn } from './slots';

const block = fc
  .record({ weekday: fc.constantFrom(1, 2), from: fc.nat(95), length: fc.integer({ min: 1, max: 40 }) })
  .map(({ weekday, from, length }) => ({
    weekday,
    start: clockTimeOf(from * 15),
    end: clockTimeOf(Math.min(96, from + length) * 15),
  }));
const blocks = fc.array(block, { maxLength: 6 });
const covers = (some, minute) =>
  some.some(
    ({ weekday, start, end }) => weekday === 1 && minutesOf(start) <= minute && minute < minutesOf(end),
  );
const instantAt = (time) => minutesOf(time) * MINUTE;

test('free spans are the half hours from which every minute is open, available and not busy', () => {
  const property = fc.property(
    blocks,
    blocks,
    blocks,
    fc.constantFrom(20, 50, 60, 90),
    (open, available, taken, minutes) => {
      const onMonday = (some) => some.filter(({ weekday }) => weekday === 1);
      const windows = freeWindows({
        blocks: onMonday(commonBlocks(open, available)),
        busy: onMonday(taken).map(({ start, end }) => ({
          startsAt: instantAt(start),
          endsAt: instantAt(end),
        })),
        instantAt,
      });
      const spans = spansIn(windows, minutes);
      const isFree = (minute) => covers(open, minute) && covers(available, minute) && !covers(taken, minute);
      const expected = Array.from({ length: 48 }, (_, index) => index * 30).filter((start) =>
        Array.from({ length: minutes }, (_, offset) => start + offset).every(isFree),
      );
      expect(spans.map(({ startsAt }) => startsAt / MINUTE)).toEqual(expected);
    },
  );
  fc.assert(property, { seed: 7, numRuns: 200 });
});

test('blocks that touch become one', () => {
  const monday = (start, end) => ({ weekday: 1, start, end });
  expect(mergeBlocks([monday('12:00', '14:00'), monday('09:00', '12:00')])).toEqual([
    monday('09:00', '14:00'),
  ]);
});
