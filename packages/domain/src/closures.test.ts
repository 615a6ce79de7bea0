import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, daysFrom } from './calendar';
import { closureOn, makeUpForClosures } from './closures';
import { isFrozenOn } from './passes/status';
import { validityFrom } from './passes/freeze';

const TODAY = '2027-01-01';

/** Ranges in order that share no day. */
const ranges = fc.array(fc.tuple(fc.nat(15), fc.nat(10)), { maxLength: 3 }).map((steps) => {
  let next = TODAY;
  return steps.map(([gap, more]) => {
    const range = { startsOn: addDays(next, gap), endsOn: addDays(next, gap + more), extendsPasses: true };
    next = addDays(range.endsOn, 1);
    return range;
  });
});

it('a pass keeps all its days open, gains none twice, and is as before once they reopen', () => {
  const property = fc.property(
    fc.nat(30),
    fc.integer({ min: 1, max: 40 }),
    ranges,
    ranges,
    (start, days, frozen, closures) => {
      const pass = validityFrom(addDays(TODAY, start), days, frozen);
      const once = makeUpForClosures(pass, { madeUp: [], freezes: pass.freezes }, closures, TODAY);
      const usable = daysFrom(once.startsOn, once.endsOn).filter(
        (day) => !closureOn(closures, day) && !isFrozenOn(once.freezes, day),
      );
      expect(usable).toHaveLength(days);
      expect(makeUpForClosures(once, once, closures, TODAY)).toEqual(once);
      expect(makeUpForClosures(once, once, closures, addDays(TODAY, 20))).toEqual(once);
      expect(makeUpForClosures(once, once, [], TODAY)).toEqual({ ...pass, madeUp: [] });
    },
  );
  fc.assert(property, { seed: 15, numRuns: 300 });
});
