import { addDays, daysBetween, weekdayOf } from '../calendar';
import type { ClockTime, Day } from '../calendar';

export const MAX_ASSISTANTS = 3;

/** What an operator sets of a session, in the facility's own days and times. */
export interface SessionTerms {
  classTypeId: string;
  instructorId: string | null;
  assistantIds: string[];
  spaceId: string | null;
  day: Day;
  startTime: ClockTime;
  minutes: number;
  capacity: number;
}

/** `following` is a session and the later ones of its series. */
export const SERIES_SCOPES = ['one', 'following'] as const;
export type SeriesScope = (typeof SERIES_SCOPES)[number];

/**
 * One session after an edit that was made on `chosenDay`'s. Only what the edit names changes. Moving Wednesday the
 * 21st to the 22nd moves the series' later Wednesdays, and leaves its Mondays. An assistant who is made the
 * instructor stops assisting.
 */
export function applyEdit(session: SessionTerms, edit: Partial<SessionTerms>, chosenDay: Day): SessionTerms {
  const {
    classTypeId = session.classTypeId,
    instructorId = session.instructorId,
    assistantIds = session.assistantIds.filter((id) => id !== instructorId),
    spaceId = session.spaceId,
    startTime = session.startTime,
    minutes = session.minutes,
    capacity = session.capacity,
  } = edit;
  const shift =
    edit.day && weekdayOf(session.day) === weekdayOf(chosenDay) ? daysBetween(chosenDay, edit.day) : 0;
  const day = addDays(session.day, shift);
  return { classTypeId, instructorId, assistantIds, spaceId, day, startTime, minutes, capacity };
}

const comparable = (value: SessionTerms[keyof SessionTerms]): unknown =>
  Array.isArray(value) ? [...new Set(value)].sort().join() : value;

/** The fields of `after` that differ. */
export const changedTerms = (before: SessionTerms, after: SessionTerms): Partial<SessionTerms> =>
  Object.fromEntries(
    (Object.keys(before) as (keyof SessionTerms)[])
      .filter((name) => comparable(before[name]) !== comparable(after[name]))
      .map((name) => [name, after[name]]),
  );

/**
 * What a form sends. For one session that is what was changed, so a colleague's edit stands. For the following ones
 * it is all that the form shows, since they may differ from the one that it was opened on.
 */
export function editFromForm(
  saved: SessionTerms,
  shown: SessionTerms,
  scope: SeriesScope,
): Partial<SessionTerms> {
  const changes = changedTerms(saved, shown);
  return scope === 'one' ? changes : { ...shown, day: changes.day };
}
