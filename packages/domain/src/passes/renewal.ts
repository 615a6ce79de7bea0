import { addDays } from '../calendar';
import type { Day } from '../calendar';
import type { PassKind } from '../vocabulary';
import { isFrozenOn, lastValidDay, lengthOf, sharedDays } from './status';
import type { DayRange } from './status';

interface Cover {
  kind: PassKind;
  passTypeId: string;
  classTypeIds: readonly string[];
}

/** A pass that has not been ended. */
export type HeldCover = Cover & DayRange;

/** Beside the held pass the next would give nothing, so each day that they shared would be paid for twice. */
const renews = (next: Cover, held: Cover): boolean =>
  next.kind === 'period' &&
  held.kind === 'period' &&
  (next.passTypeId === held.passTypeId || next.classTypeIds.every((id) => held.classTypeIds.includes(id)));

const byStart = (a: DayRange, b: DayRange): number => a.startsOn.localeCompare(b.startsOn);

/** The first day from `day` on at which a new pass shares no day with one that it renews. */
export function firstDayFor(
  sold: Cover & { days: number | null },
  held: readonly HeldCover[],
  day: Day,
): Day {
  let startsOn = day;
  for (const pass of held.filter((one) => renews(sold, one)).sort(byStart)) {
    const shared = sharedDays(pass, { startsOn, endsOn: lastValidDay(sold, startsOn) });
    if (lengthOf(shared) > 0) startsOn = addDays(pass.endsOn, 1);
  }
  return startsOn;
}

/** The renewal that is waiting to start on the day after this pass, then that one's, and so on. */
export function renewalsOf<Pass extends HeldCover>(
  pass: HeldCover,
  held: readonly Pass[],
  today: Day,
): Pass[] {
  const startsOn = addDays(pass.endsOn, 1);
  const next = startsOn > today && held.find((one) => one.startsOn === startsOn && renews(one, pass));
  return next ? [next, ...renewalsOf(next, held, today)] : [];
}

/** A pass that has yet to start is changed from its own first day. Its renewals make way, and other passes do not. */
export function firstDayOfChange<Pass extends HeldCover & { id: string }>(
  sold: Cover & { days: number | null },
  changed: Pass,
  held: readonly Pass[],
  today: Day,
): Day {
  const makingWay = [changed, ...renewalsOf(changed, held, today)].map(({ id }) => id);
  const staying = held.filter(({ id }) => !makingWay.includes(id));
  return firstDayFor(sold, staying, changed.startsOn > today ? changed.startsOn : today);
}

interface Ending {
  pass: DayRange;
  freezes: readonly DayRange[];
  today: Day;
  /** What the pass is changed for, or what comes back when a change is voided. */
  replacement?: HeldCover;
}

/**
 * Where a waiting renewal starts once the pass before it has ended early. It takes over on the next day that the
 * member could have used, since today counts as used. After a change it follows the new pass, if it renews that too.
 */
export function renewalStartAfter({ pass, freezes, today, replacement }: Ending, renewal: HeldCover): Day {
  if (replacement && (!renews(renewal, replacement) || replacement.startsOn > renewal.startsOn))
    return renewal.startsOn;
  const free = replacement ? addDays(replacement.endsOn, 1) : pass.startsOn;
  let day = free > today ? free : addDays(today, 1);
  while (!replacement && isFrozenOn(freezes, day)) day = addDays(day, 1);
  return day;
}
