import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays } from '../calendar';
import { Refusal } from '../refusal';
import { afterThawing, endAfterFreezing } from './freeze';
import { usableDaysFrom } from './status';

const START = '2028-02-15';
const thirtyDays = { kind: 'period', startsOn: START, endsOn: addDays(START, 29) };

it('keeps a pass’s usable days through any freezing and thawing', () => {
  const step = fc.record({ thaw: fc.boolean(), from: fc.nat(70), days: fc.nat(20) });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 12 }), (steps) => {
      let [pass, freezes] = [thirtyDays, []];
      for (const { thaw, from, days } of steps) {
        const day = addDays(START, from);
        try {
          if (thaw && freezes.length > 0) {
            const after = afterThawing(pass, freezes, freezes[days % freezes.length], day);
            [pass, freezes] = [{ ...pass, endsOn: after.endsOn }, after.freezes];
          } else {
            const freeze = { startsOn: day, endsOn: addDays(day, days) };
            pass = { ...pass, endsOn: endAfterFreezing(pass, freezes, freeze) };
            freezes = [...freezes, freeze];
          }
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
        }
        expect(usableDaysFrom(START, pass, freezes)).toBe(30);
        expect(freezes.filter((freeze) => freeze.endsOn >= pass.endsOn)).toEqual([]);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

it.each([
  ['datesReversed', '2028-02-20', '2028-02-19'],
  ['freezeTooLong', '2028-02-20', '2029-02-20'],
  ['freezeOutsidePass', '2028-02-14', '2028-02-16'],
  ['freezeOutsidePass', '2028-03-16', '2028-03-17'],
  ['alreadyFrozen', '2028-02-25', '2028-03-01'],
])('refuses with %s: %s to %s', (code, startsOn, endsOn) => {
  const frozen = [{ startsOn: '2028-03-01', endsOn: '2028-03-02' }];
  expect(() => endAfterFreezing(thirtyDays, frozen, { startsOn, endsOn })).toThrow(
    expect.objectContaining({ code }),
  );
});
