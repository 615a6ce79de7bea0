import { addDays } from './calendar';
import type { Day } from './calendar';
import { sum } from './money';
import { usableLengthOf, validityFrom } from './passes/freeze';
import type { Validity } from './passes/freeze';
import { cutTo, lengthOf, sharedDays, usableDaysFrom } from './passes/status';
import type { DayRange, DaysOff } from './passes/status';
import { conflict, invalid } from './refusal';

/** Well under a year, so that a mistyped year is refused. */
const MAX_CLOSURE_DAYS = 180;
const MAX_DAYS_AHEAD = 731;
const MAX_UPCOMING_CLOSURES = 50;

export interface ClosedDays extends DayRange {
  extendsPasses: boolean;
}

export const closureOn = <Closure extends DayRange>(
  closures: readonly Closure[],
  day: Day,
): Closure | undefined => closures.find(({ startsOn, endsOn }) => startsOn <= day && day <= endsOn);

export function assertCanClose(range: DayRange, others: readonly DayRange[], today: Day): void {
  const { startsOn: first, endsOn: last } = range;
  if (first < today) throw invalid({ code: 'closureInPast', day: first }, 'startsOn');
  if (first > addDays(today, MAX_DAYS_AHEAD)) throw invalid('closureTooFarOff', 'startsOn');
  if (last < first) throw invalid({ code: 'datesReversed', first, last }, 'endsOn');
  if (lengthOf(range) > MAX_CLOSURE_DAYS) {
    throw invalid({ code: 'closureTooLong', limit: MAX_CLOSURE_DAYS, days: lengthOf(range) }, 'endsOn');
  }
  const clash = others.find((other) => lengthOf(sharedDays(other, range)) > 0);
  if (clash) {
    const field = closureOn([clash], first) ? 'startsOn' : 'endsOn';
    throw conflict({ code: 'closedThen', first: clash.startsOn, last: clash.endsOn }, field);
  }
  if (others.filter(({ endsOn }) => endsOn >= today).length >= MAX_UPCOMING_CLOSURES) {
    throw conflict({ code: 'tooManyClosures', limit: MAX_UPCOMING_CLOSURES });
  }
}

/** The closed days that open again, if `day` is the first open one. */
export function daysReopened(closure: DayRange, day: Day, today: Day): DayRange {
  if (day < today) throw invalid({ code: 'closureInPast.reopening', day }, 'day');
  const reopened = sharedDays(closure, { startsOn: day, endsOn: closure.endsOn });
  if (lengthOf(reopened) === 0) throw conflict({ code: 'openAnyway', day }, 'day');
  return reopened;
}

/** A frozen day has been added to the pass already. */
const daysMadeUp = (madeUp: readonly DayRange[], freezes: readonly DayRange[]): number =>
  sum(madeUp.map((range) => usableDaysFrom(range.startsOn, range, freezes)));

/**
 * A pass's days once it makes up for the closures that it meets. What it was given for days from `from` on is worked
 * out afresh, so doing this twice adds nothing, and days that have reopened, or lie before its first day, come off again.
 *
 * Closed 10–16 January, a pass until the 12th lasts until the 19th: its three days come after the closure. One that
 * starts on the 14th gains three days.
 */
export function makeUpForClosures<Freeze extends DayRange>(
  { startsOn, endsOn, freezes }: Validity<Freeze>,
  before: DaysOff,
  closures: readonly ClosedDays[],
  from: Day,
): Validity<Freeze> & { madeUp: DayRange[] } {
  const given = daysMadeUp(before.madeUp, before.freezes);
  const ownDays = usableLengthOf({ startsOn, endsOn }, freezes) - given;
  const madeUp = cutTo(before.madeUp, { startsOn, endsOn: addDays(from, -1) });
  const validity = (): Validity<Freeze> =>
    validityFrom(startsOn, Math.max(1, ownDays + daysMadeUp(madeUp, freezes)), freezes);
  for (const closure of closures.filter(({ extendsPasses }) => extendsPasses)) {
    const met = sharedDays(closure, { startsOn: startsOn > from ? startsOn : from, endsOn: closure.endsOn });
    if (lengthOf(met) === 0 || met.startsOn > validity().endsOn) continue;
    const last = madeUp.at(-1);
    if (last && addDays(last.endsOn, 1) === met.startsOn) last.endsOn = met.endsOn;
    else madeUp.push(met);
  }
  return madeUp.length + before.madeUp.length === 0
    ? { startsOn, endsOn, freezes, madeUp }
    : { ...validity(), madeUp };
}
