import { MINUTE } from '@facility/domain/calendar';
import type { Instant, Span } from '@facility/domain/calendar';
import { spanOfDays } from '@facility/domain/zones';
import { LRUCache } from 'lru-cache';
import { isDeepStrictEqual } from 'node:util';
import type { Db } from '../../database/database';
import type { Facility } from '../facilities/facility';
import type { SlotFilter } from './listSlots';
import { readPackedTimetable, unpackTimetable } from './repository';
import type { Timetable } from './repository';

interface Remembered {
  inputs: unknown;
  validDuring: Span;
  answer: object;
}

/** Sized by the length of their timetables, which keeps the whole to some 10 MB. */
const answers = new LRUCache<string, Remembered>({ max: 2000, maxSize: 2_000_000 });

/** In every zone, free slots start and days turn on a quarter of an hour. */
const QUARTER = 15 * MINUTE;

/** The first moment at which slots can change with nothing written. */
function nextChange({ occupants }: Timetable, now: Instant): Instant {
  const nextStart = occupants.find(({ startsAt }) => startsAt > now)?.startsAt ?? Infinity;
  return Math.min(nextStart, (Math.floor(now / QUARTER) + 1) * QUARTER);
}

/**
 * An answer made from a facility's timetable. The database is read every time, and the last answer is used again only
 * if what was read is the same, so it is never out of date, whichever process wrote. `name` tells the `present`
 * functions apart, and must cover whatever else they use.
 */
export async function answerFromTimetable<Answer extends object>(
  db: Db,
  { facility, filter, now, name }: { facility: Facility; filter: SlotFilter; now: Instant; name: string },
  present: (timetable: Timetable) => Answer,
): Promise<Answer> {
  const { id, timeZone } = facility;
  const packed = await readPackedTimetable(db, id, spanOfDays(filter.from, filter.to, timeZone), now);
  const inputs = [packed, facility];
  const key = JSON.stringify([name, id, filter]);
  const last = answers.get(key);
  const isCurrent = last && last.validDuring.startsAt <= now && now < last.validDuring.endsAt;
  if (isCurrent && isDeepStrictEqual(last.inputs, inputs)) return last.answer as Answer;

  const timetable = unpackTimetable(packed);
  const answer = Object.freeze(present(timetable));
  const validDuring = { startsAt: now, endsAt: nextChange(timetable, now) };
  const size = Object.values(packed).reduce((length, text) => length + text.length, 0);
  answers.set(key, { inputs, validDuring, answer }, { size });
  return answer;
}
