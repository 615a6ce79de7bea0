import { addDays, daysBetween } from '../calendar';
import type { Day } from '../calendar';
import { sum } from '../money';
import type { MembershipStatus } from '../vocabulary';

/** Both ends included. */
export interface DayRange {
  startsOn: Day;
  endsOn: Day;
}

/** What is stored. The other statuses follow from the date. */
export type PassState = Exclude<MembershipStatus, 'frozen' | 'expired'>;

export const lengthOf = ({ startsOn, endsOn }: DayRange): number =>
  Math.max(0, daysBetween(startsOn, endsOn) + 1);

export const isFrozenOn = (freezes: readonly DayRange[], day: Day): boolean =>
  freezes.some(({ startsOn, endsOn }) => startsOn <= day && day <= endsOn);

export function membershipStatus(
  pass: { state: PassState; endsOn: Day },
  freezes: readonly DayRange[],
  today: Day,
): MembershipStatus {
  if (pass.state !== 'active') return pass.state;
  if (pass.endsOn < today) return 'expired';
  return isFrozenOn(freezes, today) ? 'frozen' : 'active';
}

/** Its last session may be booked and still to come, and until then the pass is in use. */
export const isUsedUp = (pass: { remainingSessions: number | null }, futureBookings: number): boolean =>
  pass.remainingSessions === 0 && futureBookings === 0;

/** Not ended, not expired and not used up. A frozen pass is current, and so is one that has yet to start. */
export const isCurrentPass = (
  pass: { state: PassState; endsOn: Day; remainingSessions: number | null },
  { today, futureBookings }: { today: Day; futureBookings: number },
): boolean => pass.state === 'active' && pass.endsOn >= today && !isUsedUp(pass, futureBookings);

export const lastValidDay = (passType: { days: number | null }, startsOn: Day): Day =>
  addDays(startsOn, (passType.days ?? 1) - 1);

export const sharedDays = (a: DayRange, b: DayRange): DayRange => ({
  startsOn: a.startsOn > b.startsOn ? a.startsOn : b.startsOn,
  endsOn: a.endsOn < b.endsOn ? a.endsOn : b.endsOn,
});

/** The days on which the pass can be used, counting from `day`. */
export function usableDaysFrom(day: Day, pass: DayRange, freezes: readonly DayRange[]): number {
  const rest = sharedDays(pass, { startsOn: day, endsOn: pass.endsOn });
  return lengthOf(rest) - sum(freezes.map((freeze) => lengthOf(sharedDays(rest, freeze))));
}

/** Cuts each range down to these days, and drops those with none left. */
export const cutTo = <Range extends DayRange>(ranges: readonly Range[], days: DayRange): Range[] =>
  ranges.map((range) => ({ ...range, ...sharedDays(range, days) })).filter((range) => lengthOf(range) > 0);

/** The days that were added to a pass's end, since they could not be used. The two may overlap. */
export interface DaysOff {
  freezes: readonly DayRange[];
  /** The closed days that it makes up for. */
  madeUp: readonly DayRange[];
}

/** How many of its own days a pass has left, counting from `day`. A freeze or a closure leaves that as it was. */
export const daysLeftFrom = (day: Day, pass: DayRange, { freezes, madeUp }: DaysOff): number =>
  usableDaysFrom(day, pass, freezes) -
  sum(cutTo(madeUp, pass).map((closed) => usableDaysFrom(day, closed, freezes)));
