import { SESSION_STATUSES, sessionStatusOf } from '@facility/domain/booking';
import type { Instant, Span } from '@facility/domain/calendar';
import { CLASS_COLOURS, CLASS_KINDS, SPORTS } from '@facility/domain/vocabulary';
import { clockTimeAt, dayAt } from '@facility/domain/zones';
import { z } from 'zod';
import { clockTime, day, instant, iso } from '../../http/fields';
import type { SessionRow } from './viewRepository';

/** A span as instants, and as the facility's own day and times. */
export const localSpan = z.object({
  startsAt: instant,
  endsAt: instant,
  day,
  startTime: clockTime,
  endTime: clockTime,
});

export const toLocalSpan = ({ startsAt, endsAt }: Span, timeZone: string): z.infer<typeof localSpan> => ({
  startsAt: iso(startsAt),
  endsAt: iso(endsAt),
  day: dayAt(startsAt, timeZone),
  startTime: clockTimeAt(startsAt, timeZone),
  endTime: clockTimeAt(endsAt, timeZone),
});

export const localMoment = z.object({ at: instant, day, time: clockTime });

export const toLocalMoment = (at: Instant, timeZone: string): z.infer<typeof localMoment> => ({
  at: iso(at),
  day: dayAt(at, timeZone),
  time: clockTimeAt(at, timeZone),
});

export const classTypeLabel = z.object({
  id: z.string(),
  name: z.string(),
  sport: z.enum(SPORTS),
  kind: z.enum(CLASS_KINDS),
  colour: z.enum(CLASS_COLOURS),
});

export const instructorLabel = z.object({ id: z.string(), name: z.string() });

export const sessionView = localSpan.extend({
  id: z.string(),
  classType: classTypeLabel,
  instructor: instructorLabel.nullable(),
  spaceId: z.string().nullable(),
  seriesId: z.string().nullable(),
  onDemand: z.boolean(),
  capacity: z.int(),
  bookedCount: z.int(),
  status: z.enum(SESSION_STATUSES),
});

export type SessionView = z.infer<typeof sessionView>;

export const toSessionView = (row: SessionRow, timeZone: string): SessionView => ({
  id: row.id,
  ...toLocalSpan(row, timeZone),
  classType: {
    id: row.classTypeId,
    name: row.className,
    sport: row.sport,
    kind: row.kind,
    colour: row.colour,
  },
  instructor: row.instructorId === null ? null : { id: row.instructorId, name: row.instructorName ?? '' },
  spaceId: row.spaceId,
  seriesId: row.seriesId,
  onDemand: row.onDemand === 1,
  capacity: row.capacity,
  bookedCount: row.bookedCount,
  status: sessionStatusOf(row),
});
