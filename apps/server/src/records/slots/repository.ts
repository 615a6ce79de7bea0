import { MINUTE } from '@facility/domain/calendar';
import type { Instant, Span } from '@facility/domain/calendar';
import { found } from '@facility/domain/refusal';
import { sql } from 'kysely';
import type { Db } from '../../database/database';
import { packedRows } from '../../database/packedRows';
import { preparedRow } from '../../database/prepared';
import type { Row } from '../../database/tables';
import { MAX_SESSION_MINUTES } from '../catalog/limits';
import { SALE_COLUMNS } from '../catalog/onSale';
import type { ForSale } from '../catalog/onSale';
import { seatsTaken } from '../sessions/viewRepository';
import { INSTRUCTOR_IS_PUBLIC } from '../staff/publicRepository';

const CLASS_TYPE = ['id', 'name', 'sport', 'kind', 'colour', 'capacity', 'minutes', 'archivedAt'] as const;
const TEACHER = ['id', 'name', 'sports', 'availability', 'hiredOn', 'lastDay'] as const;
const OCCUPANT = [
  'id',
  'classTypeId',
  'instructorId',
  'assistantIds',
  'spaceId',
  'startsAt',
  'endsAt',
  'capacity',
  'onDemand',
  'bookedCount',
] as const;

export type ClassType = Pick<Row<'classTypes'>, (typeof CLASS_TYPE)[number]>;
export type Teacher = Pick<Row<'instructors'>, (typeof TEACHER)[number]>;
export type Occupant = Pick<Row<'sessions'>, (typeof OCCUPANT)[number]>;

const classTypes = packedRows<ClassType>(CLASS_TYPE);
const teachers = packedRows<Teacher>(TEACHER);
const tickets = packedRows<ForSale>(SALE_COLUMNS);
const occupants = packedRows<Occupant>(OCCUPANT);

/** All that a facility's slots are worked out from, besides the facility itself and the time. */
export interface Timetable {
  classTypes: ClassType[];
  instructors: Teacher[];
  tickets: ForSale[];
  /** The sessions that take up time within the span that was read, in order. */
  occupants: Occupant[];
  /** When the next checkout's hold lapses, which frees its seat with nothing written. */
  nextLapse: Instant | null;
}

type PackedTimetable = Record<Exclude<keyof Timetable, 'nextLapse'>, string> & Pick<Timetable, 'nextLapse'>;

const packTimetable = preparedRow(
  (db, facilityId: string, earliestStart: Instant, from: Instant, until: Instant, now: Instant) => {
    const here = sql`"facilityId" = ${facilityId}`;
    const oneTime = sql`select * from "passTypes" where ${here} and kind = 'oneTime'`;
    const during = sql`${here} and "startsAt" > ${earliestStart} and "startsAt" < ${until} and "endsAt" > ${from}`;
    // Where an edit is taking a session counts as someone's own slot: taken up, and not offered.
    const sessions = sql`
    select id, "classTypeId", "instructorId", "assistantIds", "spaceId", "startsAt", "endsAt", capacity, "onDemand",
      ${seatsTaken(now)} as "bookedCount"
    from sessions
    where ${during} and "cancelledAt" is null
    union all
    select id, "classTypeId", "instructorId", "assistantIds", "spaceId", "startsAt", "endsAt", capacity, 1, 1
    from "plannedSessions" where ${during}`;
    return sql<PackedTimetable>`
    select ${classTypes.pack(db, sql`select * from "classTypes" where ${here}`)} as "classTypes",
      ${teachers.pack(db, sql`select * from instructors where ${here} and ${INSTRUCTOR_IS_PUBLIC}`)} as instructors,
      ${tickets.pack(db, oneTime)} as tickets,
      ${occupants.pack(db, sessions)} as occupants,
      (select min("expiresAt") from holds where "expiresAt" > ${now}
        and (select ${here} from sessions where id = holds."sessionId")) as "nextLapse"`;
  },
);

/** The time that slots can take up if they start within `span`. */
export const withOverrun = ({ startsAt, endsAt }: Span): Span => ({
  startsAt,
  endsAt: endsAt + MAX_SESSION_MINUTES * MINUTE,
});

/** When the sessions start that a timetable of `span` can hold. */
export const startsAround = (span: Span): Span => ({
  startsAt: span.startsAt - MAX_SESSION_MINUTES * MINUTE,
  endsAt: withOverrun(span).endsAt,
});

const byId = (a: { id: string }, b: { id: string }): number => (a.id < b.id ? -1 : 1);

export async function readTimetable(
  db: Db,
  facilityId: string,
  span: Span,
  now: Instant,
): Promise<Timetable> {
  const { startsAt: earliestStart, endsAt } = startsAround(span);
  const packed = found(
    await packTimetable(db, facilityId, earliestStart, span.startsAt, endsAt, now),
    'facility',
  );
  return {
    classTypes: classTypes.unpack(packed.classTypes).sort(byId),
    instructors: teachers.unpack(packed.instructors).sort(byId),
    tickets: tickets.unpack(packed.tickets),
    occupants: occupants
      .unpack(packed.occupants)
      .filter((session) => !session.onDemand || session.bookedCount > 0)
      .sort((a, b) => a.startsAt - b.startsAt || byId(a, b)),
    nextLapse: packed.nextLapse,
  };
}
