import type { Instant } from '@facility/domain/calendar';
import type { Tx } from '../../database/database';
import type { Flag } from '../../database/tables/columns';
import { answerInvitation, listInvitations } from './invitationRepository';
import type { Invitation } from './invitationRepository';

interface Place {
  managerId: string | null;
  deskOnly: Flag | null;
  instructorId: string | null;
  lastDay: string | null;
}

/** Someone's place at a facility, with what its invitations add to the records that they have joined. */
export function withInvitations<Joined extends Place>(place: Joined, invitations: Invitation[]): Joined {
  const [manager, instructor] = (['manager', 'instructor'] as const).map((role) =>
    invitations.find((invitation) => invitation.role === role),
  );
  return {
    ...place,
    ...(manager && !place.managerId && { managerId: manager.id, deskOnly: manager.deskOnly }),
    ...(instructor && { instructorId: instructor.id, lastDay: instructor.lastDay }),
  };
}

/** The caller holds the facility's and the person's locks, here and in `declineInvitations`. */
export async function joinFacility(tx: Tx, userId: string, facilityId: string): Promise<void> {
  const invitations = await listInvitations(tx, userId, facilityId);
  const teaching = invitations.find(({ role }) => role === 'instructor');
  for (const invitation of invitations) {
    if (invitation.role === 'manager' || invitation === teaching)
      await answerInvitation(tx, invitation, { userId });
  }
}

/** The facility sees no difference. */
export async function declineInvitations(
  tx: Tx,
  userId: string,
  facilityId: string,
  declinedAt: Instant,
): Promise<void> {
  for (const invitation of await listInvitations(tx, userId, facilityId))
    await answerInvitation(tx, invitation, { declinedAt });
}

/** So that deleting an account takes its contacts, and its name on public pages, off these records too. */
export async function joinEveryFacility(tx: Tx, userId: string): Promise<void> {
  for (const { facilityId } of await listInvitations(tx, userId)) await joinFacility(tx, userId, facilityId);
}
