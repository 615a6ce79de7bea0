// Whether sessions can stand where they are put. The caller holds the facility's exclusive lock.
import { DAY, isDay, overlaps } from '@facility/domain/calendar';
import type { Day, Instant } from '@facility/domain/calendar';
import { closureOn } from '@facility/domain/closures';
import { assertMonthOpen } from '@facility/domain/openMonth';
import { conflict, found, invalid } from '@facility/domain/refusal';
import type { Refusal } from '@facility/domain/refusal';
import { groupBy } from '@facility/domain/settlement/inputs';
import { hasLeft } from '@facility/domain/staff';
import type { Clash } from '@facility/domain/words/values';
import { clockTimeAt, dayAt, localTimeAt, spanOfDays } from '@facility/domain/zones';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { listClassTypeRows } from '../../records/catalog/repository';
import { closedDaysOf } from '../../records/facilities/closedDays';
import type { Facility } from '../../records/facilities/facility';
import { assistantsOf, staffOf } from '../../records/sessions/assistants';
import { listOccupying } from '../../records/sessions/occupancyRepository';
import type { Occupying } from '../../records/sessions/occupancyRepository';
import { countBusiestDay, countStarts } from '../../records/sessions/repository';
import type { Session } from '../../records/sessions/repository';
import { listInstructors } from '../../records/staff/instructorRepository';

/** Slots and calendars read whole days of sessions. */
const MAX_SESSIONS_A_DAY = 1000;

export interface Resources {
  facility: Facility;
  classType(id: string, field?: string): Row<'classTypes'>;
  instructor(id: string, field?: string): Pick<Row<'instructors'>, 'name' | 'lastDay'>;
}

/** Looks ids up within the facility, so another facility's are not found. */
export async function loadResources(db: Db, facility: Facility): Promise<Resources> {
  const classTypes = new Map((await listClassTypeRows(db, facility.id)).map((row) => [row.id, row]));
  const instructors = new Map((await listInstructors(db, facility.id)).map((row) => [row.id, row]));
  return {
    facility,
    classType: (id, field = 'classTypeId') => found(classTypes.get(id), 'class type', field),
    instructor: (id, field = 'instructorId') => found(instructors.get(id), 'instructor', field),
  };
}

export interface Placement {
  /** Absent for a new session. */
  before?: Session;
  after: Session;
}

export type Edited = Required<Placement>;

export const isMoved = ({ before, after }: Placement): boolean =>
  before?.startsAt !== after.startsAt || before.endsAt !== after.endsAt;

export const clashWith = ({ facility, classType }: Resources, other: Occupying): Clash => ({
  className: classType(other.classTypeId).name,
  ...localTimeAt(other.startsAt, facility.timeZone),
  endTime: clockTimeAt(other.endsAt, facility.timeZone),
});

const takenUpBy = (session: Occupying): string[] => [
  ...staffOf(session),
  ...(session.spaceId === null ? [] : [session.spaceId]),
];

/** The people and the space that a session takes up at a time when it did not before. */
function newlyTakenUp(placement: Placement): string[] {
  const kept = placement.before && !isMoved(placement) ? takenUpBy(placement.before) : [];
  return takenUpBy(placement.after).filter((id) => !kept.includes(id));
}

type Claim = Placement & { arriving: string[] };

const staffField = (session: Occupying, id: string): string =>
  id === session.instructorId ? 'instructorId' : 'assistantIds';

function assertUsable(resources: Resources, { before, after, arriving }: Claim): void {
  const { facility } = resources;
  const day = dayAt(after.startsAt, facility.timeZone);
  if (!isDay(day)) throw invalid('endsTooLate.series', 'day');
  assertMonthOpen(facility, day, 'day');
  if (isMoved({ before, after }) && closureOn(closedDaysOf(facility), day)) {
    throw conflict({ code: 'closedThen.session', day }, 'day');
  }
  for (const field of ['classTypeId', 'spaceId'] as const) {
    const id = after[field];
    if (id === null || id === before?.[field]) continue;
    const { name, kind, archivedAt } = resources.classType(id, field);
    if (archivedAt !== null) throw conflict({ code: 'archived', name }, field);
    if (field === 'spaceId' && kind !== 'space') throw invalid({ code: 'notASpace', name }, field);
  }
  if (assistantsOf(after).some((id) => id === after.instructorId)) {
    throw invalid('assistantIsInstructor', 'assistantIds');
  }
  for (const id of staffOf(after).filter((one) => arriving.includes(one))) {
    const field = staffField(after, id);
    const { name, lastDay } = resources.instructor(id, field);
    if (hasLeft(lastDay, day)) {
      throw conflict(
        { code: 'instructorLeft', name, ...localTimeAt(after.startsAt, facility.timeZone) },
        field,
      );
    }
  }
}

function clashRefusal(resources: Resources, session: Session, id: string, other: Occupying): Refusal {
  const clash = clashWith(resources, other);
  if (id === session.spaceId) {
    return conflict({ code: 'spaceTaken', name: resources.classType(id).name, ...clash }, 'spaceId');
  }
  const code = id === other.instructorId ? 'instructorBusy' : 'instructorBusy.assisting';
  return conflict({ code, name: resources.instructor(id).name, ...clash }, staffField(session, id));
}

const utcDayOf = ({ startsAt }: Occupying): number => Math.floor(startsAt / DAY);

async function assertFree(db: Db, resources: Resources, claims: Claim[]): Promise<void> {
  const sessions = claims.map(({ after }) => after);
  const wanted = [...new Set(claims.flatMap(({ arriving }) => arriving))];
  if (wanted.length === 0) return;
  const spaces = new Set(sessions.map(({ spaceId }) => spaceId));
  const stored = await listOccupying(
    db,
    resources.facility.id,
    {
      instructorIds: wanted.filter((id) => !spaces.has(id)),
      spaceIds: wanted.filter((id) => spaces.has(id)),
    },
    sessions,
  );
  const placed = new Set(sessions.map((session) => session.id));
  const byDay = groupBy([...stored.filter((other) => !placed.has(other.id)), ...sessions], utcDayOf);
  for (const { after, arriving } of claims) {
    // No session lasts a day, so only those of the days on either side can reach it.
    const overlapping = [-1, 0, 1]
      .flatMap((step) => byDay.get(utcDayOf(after) + step) ?? [])
      .filter((other) => overlaps(other, after) && other.id !== after.id);
    for (const id of arriving) {
      const other = overlapping.find((one) => takenUpBy(one).includes(id));
      if (other) throw clashRefusal(resources, after, id, other);
    }
  }
}

async function assertRoomInDays(db: Db, facility: Facility, placements: Placement[]): Promise<void> {
  const { timeZone } = facility;
  const counts = new Map<Day, number>();
  const add = (startsAt: Instant, count: number): void => {
    const day = dayAt(startsAt, timeZone);
    counts.set(day, (counts.get(day) ?? 0) + count);
  };
  for (const { before, after } of placements) {
    if (before) add(before.startsAt, -1);
    add(after.startsAt, 1);
  }
  const growing = [...counts].flatMap(([day, count]) => (count > 0 ? day : [])).sort();
  const [first, last] = [growing[0], growing.at(-1)];
  if (!first || !last) return;
  const span = spanOfDays(first, last, timeZone);
  // A local day lies within three of UTC, so most facilities are known to have room without a count for each day.
  const atMost = 3 * (await countBusiestDay(db, facility.id, span)) + Math.max(...counts.values());
  if (atMost <= MAX_SESSIONS_A_DAY) return;
  for (const { startsAt, count } of await countStarts(db, facility.id, span)) add(startsAt, count);
  const full = growing.find((day) => (counts.get(day) ?? 0) > MAX_SESSIONS_A_DAY);
  if (full) {
    throw conflict({ code: 'dayFull', day: full, limit: MAX_SESSIONS_A_DAY }, 'day');
  }
}

export async function assertPlaceable(db: Db, resources: Resources, placements: Placement[]): Promise<void> {
  const claims = placements.map(({ before, after }) => ({
    before,
    after,
    arriving: newlyTakenUp({ before, after }),
  }));
  for (const claim of claims) assertUsable(resources, claim);
  await assertFree(db, resources, claims);
  await assertRoomInDays(db, resources.facility, placements);
}
