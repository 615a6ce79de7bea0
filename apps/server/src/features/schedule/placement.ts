// Whether sessions can stand where they are put. The caller holds the facility's exclusive lock.
import { isDay, overlaps } from '@facility/domain/calendar';
import type { Day, Instant } from '@facility/domain/calendar';
import { assertMonthOpen } from '@facility/domain/openMonth';
import { conflict, found, invalid } from '@facility/domain/refusal';
import { hasLeft } from '@facility/domain/staff';
import { clockTimeAt, dayAt, localTimeAt, spanOfDays } from '@facility/domain/zones';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { listClassTypeRows } from '../../records/catalog/repository';
import type { Facility } from '../../records/facilities/facility';
import { countStarts, listOccupying } from '../../records/sessions/repository';
import type { Session } from '../../records/sessions/repository';
import { listInstructors } from '../../records/staff/instructorRepository';

/** Slots and calendars read whole days of sessions. */
const MAX_SESSIONS_A_DAY = 1000;

export interface Resources {
  facility: Facility;
  classType(id: string, field?: string): Row<'classTypes'>;
  instructor(id: string): Pick<Row<'instructors'>, 'name' | 'lastDay'>;
}

/** Looks ids up within the facility, so another facility's are not found. */
export async function loadResources(db: Db, facility: Facility): Promise<Resources> {
  const classTypes = new Map((await listClassTypeRows(db, facility.id)).map((row) => [row.id, row]));
  const instructors = new Map((await listInstructors(db, facility.id)).map((row) => [row.id, row]));
  return {
    facility,
    classType: (id, field = 'classTypeId') => found(classTypes.get(id), 'class type', field),
    instructor: (id) => found(instructors.get(id), 'instructor', 'instructorId'),
  };
}

export interface Placement {
  /** Absent for a new session. */
  before?: Session;
  after: Session;
}

export const isMoved = ({ before, after }: Placement): boolean =>
  before?.startsAt !== after.startsAt || before.endsAt !== after.endsAt;

function assertUsable(resources: Resources, placement: Placement): void {
  const { before, after } = placement;
  const { facility } = resources;
  const day = dayAt(after.startsAt, facility.timeZone);
  if (!isDay(day)) throw invalid('endsTooLate.series', 'day');
  assertMonthOpen(facility, day, 'day');
  for (const field of ['classTypeId', 'spaceId'] as const) {
    const id = after[field];
    if (id === null || id === before?.[field]) continue;
    const { name, kind, archivedAt } = resources.classType(id, field);
    if (archivedAt !== null) throw conflict({ code: 'archived', name }, field);
    if (field === 'spaceId' && kind !== 'space') throw invalid({ code: 'notASpace', name }, field);
  }
  if (after.instructorId !== null && (isMoved(placement) || after.instructorId !== before?.instructorId)) {
    const { name, lastDay } = resources.instructor(after.instructorId);
    if (hasLeft(lastDay, day)) {
      throw conflict(
        { code: 'instructorLeft', name, ...localTimeAt(after.startsAt, facility.timeZone) },
        'instructorId',
      );
    }
  }
}

async function assertFree(
  db: Db,
  resources: Resources,
  column: 'instructorId' | 'spaceId',
  sessions: Session[],
): Promise<void> {
  const { facility } = resources;
  const ids = [...new Set(sessions.flatMap((session) => session[column] ?? []))];
  if (ids.length === 0) return;
  const stored = await listOccupying(db, facility.id, column, ids, {
    startsAt: Math.min(...sessions.map((session) => session.startsAt)),
    endsAt: Math.max(...sessions.map((session) => session.endsAt)),
  });
  const placed = new Set(sessions.map((session) => session.id));
  const everything = [...stored.filter((other) => !placed.has(other.id)), ...sessions];
  for (const session of sessions) {
    const id = session[column];
    const clash = everything.find(
      (other) => overlaps(other, session) && other[column] === id && other.id !== session.id,
    );
    if (id === null || !clash) continue;
    const other = {
      className: resources.classType(clash.classTypeId).name,
      ...localTimeAt(clash.startsAt, facility.timeZone),
      endTime: clockTimeAt(clash.endsAt, facility.timeZone),
    };
    throw column === 'instructorId'
      ? conflict({ code: 'instructorBusy', name: resources.instructor(id).name, ...other }, column)
      : conflict({ code: 'spaceTaken', name: resources.classType(id).name, ...other }, column);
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
  for (const { startsAt, count } of await countStarts(db, facility.id, spanOfDays(first, last, timeZone)))
    add(startsAt, count);
  const full = growing.find((day) => (counts.get(day) ?? 0) > MAX_SESSIONS_A_DAY);
  if (full) {
    throw conflict({ code: 'dayFull', day: full, limit: MAX_SESSIONS_A_DAY }, 'day');
  }
}

export async function assertPlaceable(db: Db, resources: Resources, placements: Placement[]): Promise<void> {
  for (const placement of placements) assertUsable(resources, placement);
  const sessions = placements.map(({ after }) => after);
  await assertFree(db, resources, 'instructorId', sessions);
  await assertFree(db, resources, 'spaceId', sessions);
  await assertRoomInDays(db, resources.facility, placements);
}
