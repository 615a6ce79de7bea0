// Whether the people who have booked can follow a change of time or class. It only reads.
import { whyPassCannotBook } from '@facility/domain/booking';
import { overlaps } from '@facility/domain/calendar';
import type { Instant } from '@facility/domain/calendar';
import { conflict, found } from '@facility/domain/refusal';
import type { Refusal } from '@facility/domain/refusal';
import { rosterWindowsAt } from '@facility/domain/sessions/rules';
import { groupBy } from '@facility/domain/settlement/inputs';
import { dayAt } from '@facility/domain/zones';
import type { Db } from '../../database/database';
import { listClashes } from '../../records/bookings/clashRepository';
import { listBookablePasses } from '../../records/passes/balanceRepository';
import type { Occupying } from '../../records/sessions/occupancyRepository';
import type { Session } from '../../records/sessions/repository';
import { findSession } from '../../records/sessions/seatRepository';
import { clashWith, isMoved } from './placement';
import type { Edited, Resources } from './placement';
import { listRoster } from './rosterRepository';
import type { RosterEntry } from './rosterRepository';

/** By id, where an edit is taking each session that it has not reached yet. */
export type Plan = ReadonlyMap<string, Occupying>;

export interface Verdict {
  entry: RosterEntry;
  after: Session;
  /** The operator can agree to cancel an `uncovered` booking. */
  problem?: 'uncovered' | Refusal;
}

export const affectsBookings = (placement: Edited): boolean =>
  isMoved(placement) || placement.before.classTypeId !== placement.after.classTypeId;

async function stillCovers(
  db: Db,
  timeZone: string,
  entry: RosterEntry,
  { before, after }: Edited,
): Promise<boolean> {
  const visit = { classTypeId: after.classTypeId, day: dayAt(after.startsAt, timeZone) };
  if (visit.classTypeId === before.classTypeId && visit.day === dayAt(before.startsAt, timeZone)) return true;
  const pass = found((await listBookablePasses(db, entry.memberId, entry.membershipId))[0], 'pass');
  if (entry.kind === 'oneTime') return pass.allowedClassTypeIds.includes(visit.classTypeId);
  // This booking is already paid for, so only the pass's classes and days matter.
  return !whyPassCannotBook(
    { ...pass, state: 'active', refundPending: false, remainingSessions: null },
    visit,
  );
}

/** By member, another session of theirs that would overlap this one, once the whole plan is carried out. */
async function findOtherSessions(
  db: Db,
  entries: RosterEntry[],
  after: Session,
  plan: Plan,
  now: Instant,
): Promise<Map<string, string>> {
  const memberIds = entries.map(({ memberId }) => memberId);
  const staying = (await listClashes(db, memberIds, after, now)).filter(
    ({ sessionId }) => !plan.has(sessionId),
  );
  const arriving = [...plan.values()].filter((other) => overlaps(other, after) && other.id !== after.id);
  const seats = await listRoster(
    db,
    arriving.map(({ id }) => id),
  );
  return new Map([...staying, ...seats].map(({ memberId, sessionId }) => [memberId, sessionId]));
}

/** One verdict for each booking that the placements affect. */
export async function judgeBookings(
  db: Db,
  resources: Resources,
  placements: Edited[],
  plan: Plan,
  now: Instant,
): Promise<Verdict[]> {
  const { id: facilityId, timeZone } = resources.facility;
  const affected = placements.filter(affectsBookings);
  const roster = await listRoster(
    db,
    affected.map(({ after }) => after.id),
  );
  const rosters = groupBy(roster, ({ sessionId }) => sessionId);

  const verdicts: Verdict[] = [];
  for (const placement of affected) {
    const { after } = placement;
    const entries = rosters.get(after.id);
    if (!entries) continue;
    const others = await findOtherSessions(db, entries, after, plan, now);
    const isAhead = !rosterWindowsAt(after.startsAt, now).checkInOpened;

    const problemOf = async (entry: RosterEntry): Promise<Verdict['problem']> => {
      const { name } = entry;
      if (entry.status !== 'reserved' && isAhead) return conflict({ code: 'attendanceTaken', name }, 'day');
      if (!(await stillCovers(db, timeZone, entry, placement))) return 'uncovered';
      const otherId = others.get(entry.memberId);
      if (!otherId) return undefined;
      const other = plan.get(otherId) ?? found(await findSession(db, facilityId, otherId), 'session');
      return conflict({ code: 'memberBusy', name, ...clashWith(resources, other) }, 'startTime');
    };
    for (const entry of entries) verdicts.push({ entry, after, problem: await problemOf(entry) });
  }
  return verdicts;
}
