import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clockTimeOf, MINUTE, minutesOf } from './calendar';
import { commonBlocks, freeWindows, mergeBlocks, slotBlocksOn, spansIn } from './slots';

const DAY_MINUTES = 24 * 60;
const block = fc
  .record({ weekday: fc.constantFrom(6, 0, 1), from: fc.nat(95), length: fc.integer({ min: 1, max: 40 }) })
  .map(({ weekday, from, length }) => ({
    weekday,
    start: clockTimeOf(from * 15),
    end: clockTimeOf((((from + length - 1) % 96) + 1) * 15),
  }));
const blocks = fc.array(block, { maxLength: 6 });
/** In minutes from the start of Sunday, so that the week's end is crossed too. */
function stretchOf({ weekday, start, end }) {
  const midnight = (weekday === 6 ? -1 : weekday) * DAY_MINUTES;
  return [midnight + minutesOf(start), midnight + minutesOf(end) + (end < start ? DAY_MINUTES : 0)];
}
const covers = (some, minute) => some.map(stretchOf).some(([from, to]) => from <= minute && minute < to);
const instantAt = (time) => minutesOf(time) * MINUTE;

test('a day’s free spans start every half hour from an opening, with each minute open, available and not busy', () => {
  const property = fc.property(
    blocks,
    blocks,
    blocks,
    fc.constantFrom(20, 50, 60, 90),
    (open, available, taken, minutes) => {
      const windows = freeWindows({
        blocks: slotBlocksOn(commonBlocks(open, available), 0),
        busy: taken.map(stretchOf).map(([from, to]) => ({ startsAt: from * MINUTE, endsAt: to * MINUTE })),
        instantAt,
      });
      const isOffered = (minute) => covers(open, minute) && covers(available, minute);
      const openingOf = (minute) => (isOffered(minute - 15) ? openingOf(minute - 15) : minute);
      const fits = (start) =>
        Array.from({ length: minutes / 5 }, (_, step) => start + step * 5).every(
          (minute) => isOffered(minute) && !covers(taken, minute),
        );
      const expected = Array.from({ length: 96 }, (_, index) => index * 15).filter(
        (start) => fits(start) && (start - openingOf(start)) % 30 === 0,
      );
      expect(spansIn(windows, minutes).map(({ startsAt }) => startsAt / MINUTE)).toEqual(expected);
    },
  );
  fc.assert(property, { seed: 7, numRuns: 400 });
});

test('blocks that touch become one', () => {
  const monday = (start, end) => ({ weekday: 1, start, end });
  expect(mergeBlocks([monday('12:00', '14:00'), monday('09:00', '12:00')])).toEqual([
    monday('09:00', '14:00'),
  ]);
});
