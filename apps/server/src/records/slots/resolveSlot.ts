import { sessionStarted } from '@facility/domain/booking';
import { isDay } from '@facility/domain/calendar';
import type { Instant, Span } from '@facility/domain/calendar';
import { conflict, found } from '@facility/domain/refusal';
import type { Refusal } from '@facility/domain/refusal';
import { spansIn } from '@facility/domain/slots';
import { dayAt, spanOfDays } from '@facility/domain/zones';
import type { Db, Tx } from '../../database/database';
import { newId } from '../../database/ids';
import type { Row } from '../../database/tables';
import type { Clock } from '../../services/clock';
import { lockFacility } from '../facilities/facility';
import type { Facility } from '../facilities/facility';
import { listHeldSeats } from '../payments/holdRepository';
import { insertSessions } from '../sessions/repository';
import { reclaimLapsedSeats } from '../sessions/seatRepository';
import { FreeTime } from './freeTime';
import { readTimetable } from './repository';
import type { Occupant } from './repository';
import type { FreeChoice, SlotChoice } from './schemas';

const slotNotOffered = (): Refusal => conflict('slotNotOffered', 'slot');

/** Booking a free slot creates a session, which nobody else may do at that facility meanwhile. */
export const lockFacilityForSlot = (
  tx: Tx,
  facilityId: string,
  slot: SlotChoice | undefined,
): Promise<Facility> => lockFacility(tx, facilityId, makesSession(slot) ? 'exclusive' : 'shared');

export const makesSession = (slot: SlotChoice | undefined): boolean =>
  slot !== undefined && !('sessionId' in slot);

/** The session that booking a free slot would create. */
export async function draftSession(
  db: Db,
  facility: Facility,
  choice: FreeChoice,
  now: Instant,
): Promise<Row<'sessions'>> {
  const { timeZone } = facility;
  const startsAt = Date.parse(choice.startsAt);
  if (startsAt <= now) throw sessionStarted();
  const day = dayAt(startsAt, timeZone);
  if (!isDay(day)) throw slotNotOffered();
  const timetable = await readTimetable(db, facility.id, spanOfDays(day, day, timeZone), now);
  const classType = found(
    timetable.classTypes.find(({ id }) => id === choice.classTypeId),
    'class type',
    'slot.classTypeId',
  );
  const instructorId = choice.instructorId ?? null;
  const freeTime = new FreeTime(facility, timetable.instructors, now);
  const provider = freeTime
    .providersOf(classType)
    .find(({ instructor }) => (instructor?.id ?? null) === instructorId);
  const spanAmong = (occupants: Occupant[]): Span | undefined =>
    provider &&
    spansIn(freeTime.on(day, occupants)(provider), classType.minutes).find(
      (free) => free.startsAt === startsAt,
    );
  if (!spanAmong([])) throw slotNotOffered();
  const span = spanAmong(timetable.occupants);
  if (!span) throw conflict('slotTaken');
  return {
    id: newId(),
    facilityId: facility.id,
    classTypeId: classType.id,
    instructorId,
    assistantIds: null,
    spaceId: classType.kind === 'space' ? classType.id : null,
    seriesId: null,
    ...span,
    capacity: classType.capacity,
    bookedCount: 0,
    onDemand: 1,
    createdAt: now,
    cancelledAt: null,
    changeId: null,
  };
}

/** The id of the chosen session, made now if the slot was free. Any earlier lock starts with `lockFacilityForSlot`. */
export async function resolveSlot(
  tx: Tx,
  facilityId: string,
  slot: SlotChoice,
  clock: Clock,
): Promise<string> {
  if ('sessionId' in slot) return slot.sessionId;
  const facility = await lockFacilityForSlot(tx, facilityId, slot);
  const now = clock.now();
  for (const { sessionId, expiresAt } of await listHeldSeats(tx, facilityId)) {
    if (expiresAt <= now) await reclaimLapsedSeats(tx, sessionId, now);
  }
  const session = await draftSession(tx, facility, slot, now);
  await insertSessions(tx, [session]);
  return session.id;
}
