import { MINUTE } from '@facility/domain/calendar';
import type { Instant, Span } from '@facility/domain/calendar';
import { spanOfDays } from '@facility/domain/zones';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import { dataVersion } from '../../database/dataVersion';
import { getFacility } from '../facilities/facility';
import type { Facility } from '../facilities/facility';
import type { SlotFilter } from './listSlots';
import { readPackedTimetable, unpackTimetable } from './repository';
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
  /** All that it was made from, and how long the passing of time leaves it as it is. */
  inputs: string[];
  during: Span;
  /** The database's version when the inputs were last read, and when a lapsed hold would next change them. */
  version: string;
  nextLapse: Instant;
}

const memories = new WeakMap<Context, LRUCache<string, Remembered>>();

const MEGABYTE = 1024 * 1024;

/** In bytes, at most: a character takes two, and an answer is held both as objects and as it was sent. */
const sizeOf = ({ inputs, answer }: Remembered, key: string): number =>
  [key, ...inputs].reduce((bytes, text) => bytes + 2 * text.length, 0) +
  3 * Buffer.byteLength(JSON.stringify(answer));

function memoryOf(context: Context): LRUCache<string, Remembered> {
  const memory =
    memories.get(context) ??
    new LRUCache<string, Remembered>({ max: 2000, maxSize: 24 * MEGABYTE, sizeCalculation: sizeOf });
  memories.set(context, memory);
  return memory;
}

/** In every zone, free slots start and days turn on a quarter of an hour. */
const QUARTER = 15 * MINUTE;

/** The first moment at which the same timetable can give other slots. */
function nextChange({ occupants }: Timetable, now: Instant): Instant {
  const nextStart = occupants.find(({ startsAt }) => startsAt > now)?.startsAt ?? Infinity;
  return Math.min(nextStart, (Math.floor(now / QUARTER) + 1) * QUARTER);
}

/**
 * An answer made from a facility's timetable. The last one is used again only if the database says that nothing has
 * been written since, or else gives the same timetable. So it is never out of date, whichever process wrote.
 */
export async function answerFromTimetable<Answer extends object>(
  context: Context,
  question: Question<Answer>,
): Promise<Answer> {
  const { db } = context.database;
  const memory = memoryOf(context);
  const key = `${question.facilityId} ${question.key}`;
  // Read first, so that a write which the timetable misses cannot be counted in it.
  const version = await dataVersion(db);
  const now = context.clock.now();
  const kept = memory.get(key);
  const last = kept && kept.during.startsAt <= now && now < kept.during.endsAt ? kept : undefined;
  if (last?.version === version && now < last.nextLapse) return last.answer as Answer;

  const facility = await getFacility(db, question.facilityId);
  const filter = question.filterOf(facility, now);
  const span = spanOfDays(filter.from, filter.to, facility.timeZone);
  const { nextLapse, ...packed } = await readPackedTimetable(db, facility.id, span, now);
  const inputs = [JSON.stringify(facility), ...Object.values(packed)];
  const checked = { version, nextLapse: nextLapse ?? Infinity };
  if (last?.inputs.every((text, index) => text === inputs[index])) {
    return Object.assign(last, checked).answer as Answer;
  }

  const timetable = unpackTimetable(packed);
  const answer = Object.freeze(question.answer(timetable, facility, filter, now));
  memory.set(key, {
    ...checked,
    answer,
    inputs,
    during: { startsAt: now, endsAt: nextChange(timetable, now) },
  });
  return answer;
}
