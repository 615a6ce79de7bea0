import { forbidden } from '@facility/domain/refusal';
import { hasLeft } from '@facility/domain/staff';
import { dayAt } from '@facility/domain/zones';
import type { Context } from '../context';
import { isAdministrator } from '../records/accounts/administrators';
import { getUser } from '../records/accounts/repository';
import { findToken } from '../records/accounts/tokenRepository';
import { hashToken, signInRequired } from '../records/accounts/tokens';
import type { UserActor } from '../records/accounts/tokens';
import { toFacility } from '../records/facilities/facility';
import type { Facility } from '../records/facilities/facility';
import { listInvitations } from '../records/staff/invitationRepository';
import { withInvitations } from '../records/staff/invitations';
import { findStanding } from '../records/staff/standingRepository';
import { ID_PATTERN } from './fields';

/**
 * Who may call a route. The last four are about the facility in its path:
 * `payee` is its operators and anyone who ever taught there, `staff` leaves out instructors past their last
 * day, and `operator` is its owner and managers. The front desk is none of these, unless the route says so.
 */
export type Access =
  'public' | 'signedIn' | 'administrator' | 'kiosk' | 'payee' | 'staff' | 'operator' | 'owner';

export interface StaffActor {
  userId: string;
  /** As it was when the request arrived. A write reads it again through `lockFacility`. */
  facility: Facility;
  isOwner: boolean;
  /** They act for the whole facility: its owner, a manager, or the front desk on a route that lets it in. */
  isOperator: boolean;
  /** An operator only for this route, and never to be shown anyone's pay. */
  isFrontDesk: boolean;
  /** Their own records there, if they have any. */
  managerId: string | null;
  instructorId: string | null;
}

export interface KioskActor extends UserActor {
  facility: Facility;
}

export type ActorFor<Rule extends Access> = Rule extends 'public'
  ? null
  : Rule extends 'signedIn' | 'administrator'
    ? UserActor
    : Rule extends 'kiosk'
      ? KioskActor
      : StaffActor & UserActor;

type StaffRule = 'payee' | 'staff' | 'operator' | 'owner';

interface Gate<Rule> {
  access: Rule;
  frontDesk?: boolean;
}

/** The user's place at a facility, if it meets the rule. */
export async function staffActor(
  { database, clock }: Context,
  { access, frontDesk = false }: Gate<StaffRule>,
  userId: string,
  facilityId: string,
): Promise<StaffActor | undefined> {
  const standing = ID_PATTERN.test(facilityId)
    ? await findStanding(database.db, userId, facilityId)
    : undefined;
  if (!standing) return undefined;
  const isOwner = standing.ownerId === userId;
  const invitations =
    isOwner || standing.managerId ? [] : await listInvitations(database.db, userId, facilityId);
  const { managerId, deskOnly, instructorId, lastDay, ...row } = withInvitations(standing, invitations);
  const isFrontDesk = frontDesk && !isOwner && deskOnly === 1;
  const isOperator = isOwner || deskOnly === 0 || isFrontDesk;
  const left = hasLeft(lastDay, dayAt(clock.now(), row.timeZone));
  const payee = isOperator || instructorId !== null;
  const allowed = { owner: isOwner, operator: isOperator, payee, staff: isOperator || (payee && !left) };
  return allowed[access]
    ? { userId, facility: toFacility(row), isOwner, isOperator, isFrontDesk, managerId, instructorId }
    : undefined;
}

/** Tokens and roles are read from the database on every request, so taking either away works at once. */
export async function authorize(
  context: Context,
  { access: rule, frontDesk }: Gate<Access>,
  authorization: string | undefined,
  facilityId = '',
): Promise<ActorFor<Access>> {
  if (rule === 'public') return null;
  const presented = /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1];
  const token =
    presented && (await findToken(context.database.db, hashToken(presented), context.clock.now()));
  if (!token || token.kind === 'refresh') throw signInRequired();
  const { userId, signInId } = token;

  if (token.kind === 'kiosk') {
    if (rule !== 'kiosk') throw forbidden('kioskOnly');
    // A kiosk lasts only as long as whoever set it up works there.
    const issuer = await staffActor(
      context,
      { access: 'operator', frontDesk: true },
      userId,
      token.facilityId ?? '',
    );
    if (!issuer) throw signInRequired();
    return { userId, signInId, facility: issuer.facility };
  }
  if (rule === 'kiosk') throw forbidden('kioskRequired');
  if (rule === 'signedIn') return { userId, signInId };
  if (rule === 'administrator') {
    if (isAdministrator(context, await getUser(context.database.db, userId))) return { userId, signInId };
    throw forbidden('notAllowed');
  }

  const actor = await staffActor(context, { access: rule, frontDesk }, userId, facilityId);
  if (!actor) throw forbidden(`notAllowed.${frontDesk && rule === 'operator' ? 'frontDesk' : rule}`);
  return { ...actor, signInId };
}

/** Operators reach every instructor's data, and an instructor only their own. */
export function assertOwnOrOperator(actor: StaffActor, instructorId: string | null): void {
  if (!actor.isOperator && (instructorId === null || instructorId !== actor.instructorId)) {
    throw forbidden('notYours');
  }
}
