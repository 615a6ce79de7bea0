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

export type Validity<Freeze> = DayRange & { freezes: Freeze[] };

/** How many days a pass can be used on, from its first to its last. */
export const usableLengthOf = (pass: DayRange, freezes: readonly DayRange[]): number =>
  lengthOf(pass) - sum(freezes.map(lengthOf));

/** A pass of so many usable days. Freezes keep their dates, and what the pass does not reach of them goes. */
export function validityFrom<Freeze extends DayRange>(
  startsOn: Day,
  usableDays: number,
  freezes: readonly Freeze[],
): Validity<Freeze> {
  let endsOn = addDays(startsOn, usableDays - 1);
  const kept = freezes
    .map((freeze) => (freeze.startsOn < startsOn ? { ...freeze, startsOn } : freeze))
    .sort((a, b) => (a.startsOn < b.startsOn ? -1 : 1))
    .filter((freeze) => {
      if (lengthOf(freeze) === 0 || freeze.startsOn > endsOn) return false;
      endsOn = addDays(endsOn, lengthOf(freeze));
      return true;
    });
  return { startsOn, endsOn, freezes: kept };
}

/** Makes the pass usable from today: the freeze keeps only its days before today. */
export function afterThawing<Freeze extends DayRange>(
  pass: DayRange,
  freezes: readonly Freeze[],
  ending: Freeze,
  today: Day,
): Omit<Validity<Freeze>, 'startsOn'> {
  if (ending.endsOn < today) throw conflict('freezeOver');
  const cut = freezes.map((freeze) =>
    freeze === ending ? { ...freeze, endsOn: addDays(today, -1) } : freeze,
  );
  const thawed = validityFrom(pass.startsOn, usableLengthOf(pass, freezes), cut);
  return { endsOn: thawed.endsOn, freezes: thawed.freezes };
}
