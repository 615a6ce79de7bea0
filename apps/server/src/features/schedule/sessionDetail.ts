import { bookingStatusAt } from '@facility/domain/booking';
import { MINUTE } from '@facility/domain/calendar';
import { checkInOpensAt } from '@facility/domain/checkIn';
import { isLocked } from '@facility/domain/openMonth';
import { found } from '@facility/domain/refusal';
import type { Context } from '../../context';
import type { StaffActor } from '../../http/access';
import { listClassTypeRows } from '../../records/catalog/repository';
import { listFollowing } from '../../records/sessions/repository';
import { toSessionView } from '../../records/sessions/sessionView';
import { findSessionRow } from '../../records/sessions/viewRepository';
import { getOwnSession } from './chosenSessions';
import { listRoster } from './rosterRepository';
import type { SessionDetail } from './schemas';

export function readSessionDetail(
  { database, clock }: Context,
  actor: StaffActor,
  sessionId: string,
): Promise<SessionDetail> {
  const { facility } = actor;
  const now = clock.now();
  return database.snapshot(async (db) => {
    const session = await getOwnSession(db, actor, sessionId);
    const view = toSessionView(
      found(await findSessionRow(db, facility.id, sessionId, now), 'session'),
      facility.timeZone,
    );
    const classTypes = session.spaceId === null ? [] : await listClassTypeRows(db, facility.id);
    return {
      ...view,
      minutes: (session.endsAt - session.startsAt) / MINUTE,
      spaceName: classTypes.find(({ id }) => id === session.spaceId)?.name ?? null,
      following: (await listFollowing(db, session)).filter(({ id }) => id !== sessionId).length,
      monthLocked: isLocked(facility, view.day),
      checkInOpened: now >= checkInOpensAt(session.startsAt),
      started: now >= session.startsAt,
      roster: (await listRoster(db, [sessionId])).map((entry) => ({
        ...entry,
        bookingId: entry.id,
        name: entry.deletedAt === null ? entry.name : null,
        oneTime: entry.kind === 'oneTime',
        status: bookingStatusAt(entry, now),
      })),
    };
  });
}
