import { addDays } from '@facility/domain/calendar';
import type { Instant, Span } from '@facility/domain/calendar';
import { dayAt, instantOf, spanOfDays } from '@facility/domain/zones';
import { LRUCache } from 'lru-cache';
import { isDeepStrictEqual } from 'node:util';
import type { Db } from '../../database/database';
import type { Facility } from '../facilities/facility';
import { slotsIn } from './listSlots';
import type { SlotFilter } from './listSlots';
import { readPackedTimetable, unpackTimetable } from './repository';
import type { DaySlots } from './schemas';

interface Remembered {
  inputs: unknown;
  validDuring: Span;
  answer: object;
}

/** Sized by the length of their timetables, which keeps the whole to some 20 MB. */
const answers = new LRUCache<string, Remembered>({ max: 2000, maxSize: 4_000_000 });

/** With nothing written, a list changes only when its first slot starts or the day turns. */
function nextChange(days: DaySlots[], timeZone: string, now: Instant): Instant {
  const firsts = days.flatMap(({ sessions, free }) => [sessions[0], ...free.map(({ times }) => times[0])]);
  return firsts.reduce(
    (earliest, slot) => (slot ? Math.min(earliest, Date.parse(slot.startsAt)) : earliest),
    instantOf(addDays(dayAt(now, timeZone), 1), '00:00', timeZone),
  );
}

/**
 * An answer made from a facility's slots. The database is read every time, and the last answer is used again only
 * if what was read is the same, so it is never out of date, whichever process wrote. `name` tells the `present`
 * functions apart, and must cover whatever else they use.
 */
export async function answerFromSlots<Answer extends object>(
  db: Db,
  { facility, filter, now, name }: { facility: Facility; filter: SlotFilter; now: Instant; name: string },
  present: (days: DaySlots[]) => Answer,
): Promise<Answer> {
  const { id, timeZone } = facility;
  const packed = await readPackedTimetable(db, id, spanOfDays(filter.from, filter.to, timeZone), now);
  const inputs = [packed, facility];
  const key = JSON.stringify([name, id, filter]);
  const last = answers.get(key);
  const isCurrent = last && last.validDuring.startsAt <= now && now < last.validDuring.endsAt;
  if (isCurrent && isDeepStrictEqual(last.inputs, inputs)) return last.answer as Answer;

  const days = slotsIn(unpackTimetable(packed), facility, filter, now);
  const answer = Object.freeze(present(days));
  const validDuring = { startsAt: now, endsAt: nextChange(days, timeZone, now) };
  const size = Object.values(packed).reduce((length, text) => length + text.length, 0);
  answers.set(key, { inputs, validDuring, answer }, { size });
  return answer;
}
