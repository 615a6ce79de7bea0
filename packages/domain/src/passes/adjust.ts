import type { Day } from '../calendar';
import { conflict, invalid } from '../refusal';
import { usableLengthOf, validityFrom } from './freeze';
import type { Validity } from './freeze';
import type { DayRange } from './status';
import { soldSessionsOf } from './value';
import type { PassSize } from './value';

/** At one time, either way. */
export const MAX_ADJUSTED_SESSIONS = 1000;
export const MAX_ADJUSTED_DAYS = 366;

export interface Adjustment {
  startsOn?: Day;
  /** Negative to take off. */
  sessions?: number;
  days?: number;
}

type Balance = Required<PassSize> & { remainingSessions: number | null };

/** Nobody means to make a pass that is over already, so its date was mistyped. */
export function assertNotOver(endsOn: Day, day: Day, field: string): void {
  if (endsOn < day) throw conflict({ code: 'alreadyOver', day: endsOn }, field);
}

function balanceAfter(pass: Balance, sessions: number): Balance {
  const { remainingSessions: left, totalSessions, adjustedSessions } = pass;
  const sold = soldSessionsOf(pass);
  if (sessions === 0) return { remainingSessions: left, totalSessions, adjustedSessions };
  if (left === null || sold === null) throw invalid('sessionsNotCounted', 'sessions');
  if (left + sessions < 0) throw conflict({ code: 'tooFewSessionsLeft', sessions: left }, 'sessions');
  return {
    remainingSessions: left + sessions,
    totalSessions: sold + Math.max(0, adjustedSessions + sessions),
    adjustedSessions: adjustedSessions + sessions,
  };
}

/** A corrected first day moves the last by as much. */
export function afterAdjusting<Freeze extends DayRange>(
  pass: DayRange & Balance,
  { freezes, today }: { freezes: readonly Freeze[]; today: Day },
  { startsOn = pass.startsOn, sessions = 0, days = 0 }: Adjustment,
): { validity: Validity<Freeze>; balance: Balance } {
  const isMoved = startsOn !== pass.startsOn;
  if (!isMoved && sessions === 0 && days === 0) throw invalid('nothingToAdjust', 'days');
  const length = usableLengthOf(pass, freezes);
  if (length + days < 1) throw conflict({ code: 'tooFewDays', days: length }, 'days');
  const validity = validityFrom(startsOn, length + days, freezes);
  assertNotOver(validity.endsOn, today, isMoved ? 'startsOn' : 'days');
  return { validity, balance: balanceAfter(pass, sessions) };
}
