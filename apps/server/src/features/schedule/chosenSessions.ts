import { found } from '@facility/domain/refusal';
import type { SeriesScope } from '@facility/domain/sessions/edit';
import type { Db } from '../../database/database';
import { assertOwnOrOperator } from '../../http/access';
import type { StaffActor } from '../../http/access';
import { assistantsOf } from '../../records/sessions/assistants';
import type { Session, SessionSelection } from '../../records/sessions/repository';
import { findSession } from '../../records/sessions/seatRepository';

export async function getOwnSession(db: Db, actor: StaffActor, sessionId: string): Promise<Session> {
  const session = found(await findSession(db, actor.facility.id, sessionId), 'session');
  assertOwnOrOperator(actor, session.instructorId);
  return session;
}

export const isOnlyAssisting = (actor: StaffActor, session: Pick<Session, 'assistantIds'>): boolean =>
  !actor.isOperator && assistantsOf(session).some((id) => id === actor.instructorId);

/** For reading, which its assistants may too. */
export async function getVisibleSession(db: Db, actor: StaffActor, sessionId: string): Promise<Session> {
  const session = found(await findSession(db, actor.facility.id, sessionId), 'session');
  if (!isOnlyAssisting(actor, session)) assertOwnOrOperator(actor, session.instructorId);
  return session;
}

export const inScope = (
  { id, seriesId, startsAt }: Pick<Session, 'id' | 'seriesId' | 'startsAt'>,
  scope: SeriesScope = 'one',
): SessionSelection => ({
  of: scope === 'following' && seriesId !== null ? ['seriesId', seriesId] : ['id', id],
  from: startsAt,
});
