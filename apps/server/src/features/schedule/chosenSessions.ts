import { assertMonthOpen } from '@facility/domain/openMonth';
import { conflict, found } from '@facility/domain/refusal';
import { dayAt } from '@facility/domain/zones';
import type { Db } from '../../database/database';
import { assertOwnOrOperator } from '../../http/access';
import type { StaffActor } from '../../http/access';
import type { Facility } from '../../records/facilities/facility';
import { listFollowing } from '../../records/sessions/repository';
import type { Session } from '../../records/sessions/repository';
import { findSession } from '../../records/sessions/seatRepository';
import type { Scope } from './schemas';

export async function getOwnSession(db: Db, actor: StaffActor, sessionId: string): Promise<Session> {
  const session = found(await findSession(db, actor.facility.id, sessionId), 'session');
  assertOwnOrOperator(actor, session.instructorId);
  return session;
}

/** `facility` comes from `lockFacility`. */
export function assertChangeable(facility: Facility, session: Session): void {
  assertMonthOpen(facility, dayAt(session.startsAt, facility.timeZone));
  if (session.cancelledAt !== null) throw conflict('sessionCancelled');
}

export const sessionsInScope = async (db: Db, session: Session, scope: Scope = 'one'): Promise<Session[]> =>
  scope === 'following' ? listFollowing(db, session) : [session];
