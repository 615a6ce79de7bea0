// What a change of time or class does to the people who have booked.
import { whyPassCannotBook } from '@facility/domain/booking';
import type { Instant } from '@facility/domain/calendar';
import { checkInOpensAt } from '@facility/domain/checkIn';
import { conflict, found } from '@facility/domain/refusal';
import type { Refusal } from '@facility/domain/refusal';
import { dayAt, localTimeAt } from '@facility/domain/zones';
import type { Tx } from '../../database/database';
import { personKey, takeLocks } from '../../database/locks';
import type { Author } from '../../records/activity/repository';
import { cancelBookings } from '../../records/bookings/cancelBookings';
import { findClash } from '../../records/bookings/clashRepository';
import type { LiveBooking } from '../../records/bookings/repository';
import type { Facility } from '../../records/facilities/facility';
import { listBookablePasses } from '../../records/passes/balanceRepository';
import { redateTicket } from '../../records/passes/repository';
import { isMoved } from './placement';
import type { Placement } from './placement';
import { listRoster } from './rosterRepository';
import type { RosterEntry } from './rosterRepository';

export const affectsBookings = (placement: Placement): boolean =>
  isMoved(placement) || placement.before?.classTypeId !== placement.after.classTypeId;

async function stillCovers(
  tx: Tx,
  { timeZone }: Facility,
  entry: RosterEntry,
  { after, before = after }: Placement,
): Promise<boolean> {
  const visit = { classTypeId: after.classTypeId, day: dayAt(after.startsAt, timeZone) };
  if (visit.classTypeId === before.classTypeId && visit.day === dayAt(before.startsAt, timeZone)) return true;
  const [pass] = await listBookablePasses(tx, entry.memberId, entry.membershipId);
  // This booking is already paid for, so only the pass's classes and days matter.
  const terms = {
    ...found(pass, 'pass'),
    state: 'active',
    refundPending: false,
    remainingSessions: null,
  } as const;
  if (entry.kind !== 'oneTime') return !whyPassCannotBook(terms, visit);
  // A ticket was bought for this session, and goes where it goes.
  if (!terms.allowedClassTypeIds.includes(visit.classTypeId)) return false;
  await redateTicket(tx, entry.membershipId, visit.day);
  return true;
}

function uncoveredRefusal(entries: RosterEntry[]): Refusal {
  const names = [...new Set(entries.map((entry) => entry.name))];
  return conflict({ code: 'passesDoNotCover', names, bookings: entries.length });
}

/** Runs once the sessions are saved, so that a series is judged as it now stands. Returns what it cancelled. */
export async function carryBookings(
  tx: Tx,
  facility: Facility,
  placements: Placement[],
  { by, now, cancelUncovered }: { by: Author; now: Instant; cancelUncovered: boolean },
): Promise<LiveBooking[]> {
  const bySession = new Map(placements.map((placement) => [placement.after.id, placement]));
  const entries = await listRoster(tx, [...bySession.keys()]);
  await takeLocks(tx, { people: entries.map(({ memberId, userId }) => personKey({ id: memberId, userId })) });

  const uncovered: RosterEntry[] = [];
  for (const entry of entries) {
    const placement = found(bySession.get(entry.sessionId), 'session');
    const { after } = placement;
    if (entry.status !== 'reserved' && now < checkInOpensAt(after.startsAt)) {
      throw conflict({ code: 'attendanceTaken', name: entry.name }, 'day');
    }
    if (!(await stillCovers(tx, facility, entry, placement))) {
      uncovered.push(entry);
      continue;
    }
    if (await findClash(tx, entry.memberId, after, now, after.id)) {
      throw conflict(
        { code: 'memberBusy', name: entry.name, ...localTimeAt(after.startsAt, facility.timeZone) },
        'startTime',
      );
    }
  }
  if (uncovered.length > 0 && !cancelUncovered) throw uncoveredRefusal(uncovered);
  return cancelBookings(tx, { ids: uncovered.map(({ id }) => id) }, { by, now, cause: 'notCovered' });
}
