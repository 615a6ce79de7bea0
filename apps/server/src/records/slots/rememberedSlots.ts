import { MINUTE } from '@facility/domain/calendar';
import type { Instant, Span } from '@facility/domain/calendar';
import { spanOfDays } from '@facility/domain/zones';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import { changeMarksDuring } from '../../database/changeMarks';
import type { Db } from '../../database/database';
import { keptWith } from '../../keptWith';
import { getFacility } from '../facilities/facility';
import type { Facility } from '../facilities/facility';
import type { SlotFilter } from './listSlots';
import { readTimetable, startsAround } from './repository';
import type { Timetable } from './repository';

export interface Question<Answer> {
  facilityId: string;
  /** Tells it from every other question about that facility. */
  key: string;
  filterOf(facility: Facility, now: Instant): SlotFilter;
  answer(timetable: Timetable, facility: Facility, filter: SlotFilter, now: Instant): Answer;
}

interface Remembered {
  answer: object;
  /** How long the passing of time leaves it as it is. */
  during: Span;
  /** When the sessions start that it was made from, and those days' marks at the time. */
  reach: Span;
  marks: string;
}

const MEGABYTE = 1024 * 1024;

/** In bytes, at most: a character takes two, and an answer is held both as objects and as it was sent. */
const sizeOf = ({ marks, answer }: Remembered, key: string): number =>
  2 * (key.length + marks.length) + 3 * Buffer.byteLength(JSON.stringify(answer));

const memoryOf = keptWith(
  () => new LRUCache<string, Remembered>({ max: 2000, maxSize: 24 * MEGABYTE, sizeCalculation: sizeOf }),
);

/** In every zone, free slots start and days turn on a quarter of an hour. */
const QUARTER = 15 * MINUTE;

/** The first moment at which the same timetable can give other slots. */
function nextChange({ occupants, nextLapse }: Timetable, now: Instant): Instant {
  const nextStart = occupants.find(({ startsAt }) => startsAt > now)?.startsAt ?? Infinity;
  return Math.min(nextStart, nextLapse ?? Infinity, (Math.floor(now / QUARTER) + 1) * QUARTER);
}

/** Reads in one snapshot, so that the marks count just the writes that the answer has seen. */
async function workOut(context: Context, question: Question<object>, now: Instant): Promise<Remembered> {
  const read = async (db: Db) => {
    const facility = await getFacility(db, question.facilityId);
    const filter = question.filterOf(facility, now);
    const span = spanOfDays(filter.from, filter.to, facility.timeZone);
    const reach = startsAround(span);
    const marks = await changeMarksDuring(db, facility.id, reach);
    return { facility, filter, reach, marks, timetable: await readTimetable(db, facility.id, span, now) };
  };
  const { facility, filter, reach, marks, timetable } = await context.database.snapshot(read);
  const answer = Object.freeze(question.answer(timetable, facility, filter, now));
  return { answer, during: { startsAt: now, endsAt: nextChange(timetable, now) }, reach, marks };
}

/**
 * An answer made from a facility's timetable. The last one is used again only if the database says that nothing has
 * been written to those days since. So it is never out of date, whichever process wrote.
 */
export async function answerFromTimetable<Answer extends object>(
  context: Context,
  question: Question<Answer>,
): Promise<Answer> {
  const { facilityId } = question;
  const memory = memoryOf(context);
  const key = `${facilityId} ${question.key}`;
  const now = context.clock.now();
  const last = memory.get(key);
  if (last && last.during.startsAt <= now && now < last.during.endsAt) {
    const marks = await changeMarksDuring(context.database.db, facilityId, last.reach);
    if (marks === last.marks) return last.answer as Answer;
  }
  const fresh = await workOut(context, question, now);
  memory.set(key, fresh);
  return fresh.answer as Answer;
}
