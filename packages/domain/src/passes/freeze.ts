import { addDays } from '../calendar';
import type { Day } from '../calendar';
import { sum } from '../money';
import { conflict, invalid } from '../refusal';
import { lengthOf, sharedDays } from './status';
import type { DayRange } from './status';

const MAX_FREEZE_DAYS = 366;

/** The pass's last day with the freeze added. */
export function endAfterFreezing(pass: DayRange, freezes: readonly DayRange[], freeze: DayRange): Day {
  if (freeze.endsOn < freeze.startsOn) {
    throw invalid({ code: 'datesReversed', first: freeze.startsOn, last: freeze.endsOn }, 'endsOn');
  }
  if (lengthOf(freeze) > MAX_FREEZE_DAYS) {
    throw invalid({ code: 'freezeTooLong', limit: MAX_FREEZE_DAYS }, 'endsOn');
  }
  if (freeze.startsOn < pass.startsOn || freeze.startsOn > pass.endsOn) {
    throw conflict({ code: 'freezeOutsidePass', first: pass.startsOn, last: pass.endsOn }, 'startsOn');
  }
  const clash = freezes.find((other) => lengthOf(sharedDays(other, freeze)) > 0);
  if (clash) {
    throw conflict({ code: 'alreadyFrozen', first: clash.startsOn, last: clash.endsOn }, 'startsOn');
  }
  return addDays(pass.endsOn, lengthOf(freeze));
}

/**
 * Makes the pass usable from today: the freeze keeps only its days before today. A later freeze that the
 * shortened pass no longer reaches goes too.
 */
export function afterThawing<Freeze extends DayRange>(
  pass: DayRange,
  freezes: readonly Freeze[],
  ending: Freeze,
  today: Day,
): { endsOn: Day; freezes: Freeze[] } {
  if (ending.endsOn < today) throw conflict('freezeOver');
  let endsOn = addDays(pass.endsOn, -sum(freezes.map(lengthOf)));
  const kept = freezes
    .map((freeze) => (freeze === ending ? { ...freeze, endsOn: addDays(today, -1) } : freeze))
    .sort((a, b) => (a.startsOn < b.startsOn ? -1 : 1))
    .filter((freeze) => {
      if (lengthOf(freeze) === 0 || freeze.startsOn > endsOn) return false;
      endsOn = addDays(endsOn, lengthOf(freeze));
      return true;
    });
  return { endsOn, freezes: kept };
}
