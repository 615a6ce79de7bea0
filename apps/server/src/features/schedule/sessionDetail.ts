import { bookingStatusAt } from '@facility/domain/booking';
import { MINUTE } from '@facility/domain/calendar';
import { isLocked } from '@facility/domain/openMonth';
import { found } from '@facility/domain/refusal';
import { rosterWindowsAt } from '@facility/domain/sessions/rules';
import type { Context } from '../../context';
import type { StaffActor } from '../../http/access';
import { listClassTypeRows } from '../../records/catalog/repository';
import { countSelected } from '../../records/sessions/repository';
import { findSessionRow } from '../../records/sessions/viewRepository';
import { getVisibleSession, inScope, isOnlyAssisting } from './chosenSessions';
import { listRoster } from './rosterRepository';
import type { SessionDetail } from './schemas';
import { toStaffViews } from './staffView';

export function readSessionDetail(
  { database, clock }: Context,
  actor: StaffActor,
  sessionId: string,
): Promise<SessionDetail> {
  const { facility } = actor;
  const now = clock.now();
  return database.snapshot(async (db) => {
    const session = await getVisibleSession(db, actor, sessionId);
    const row = found(await findSessionRow(db, facility.id, sessionId, now), 'session');
    const view = found((await toStaffViews(db, facility, [row]))[0], 'session');
    const { sessions } = await countSelected(db, inScope(session, 'following'));
    const classTypes = session.spaceId === null ? [] : await listClassTypeRows(db, facility.id);
    return {
      ...view,
      minutes: (session.endsAt - session.startsAt) / MINUTE,
      spaceName: classTypes.find(({ id }) => id === session.spaceId)?.name ?? null,
      following: session.cancelledAt === null ? sessions - 1 : sessions,
      monthLocked: isLocked(facility, view.day),
      changing: session.changeId !== null,
      onDemand: session.onDemand === 1,
      onlyAssisting: isOnlyAssisting(actor, session),
      ...rosterWindowsAt(session.startsAt, now),
      roster: (await listRoster(db, [sessionId])).map((entry) => ({
        ...entry,
        bookingId: entry.id,
        name: entry.deletedAt === null ? entry.name : null,
        oneTime: entry.kind === 'oneTime',
        unmarked: entry.status === 'reserved',
        status: bookingStatusAt(entry, now),
      })),
    };
  });
}
