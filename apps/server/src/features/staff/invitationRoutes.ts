import type { Context } from '../../context';
import { takeLocks } from '../../database/locks';
import { done, DONE } from '../../http/fields';
import { route } from '../../http/route';
import { declineInvitations, joinFacility } from '../../records/staff/invitations';

/** With no invitation to answer it does nothing, so a second tap is harmless. */
const answer = (
  { database, clock }: Context,
  userId: string,
  facilityId: string,
  record: typeof declineInvitations,
): Promise<typeof DONE> =>
  database.write(async (tx) => {
    await takeLocks(tx, { facilities: [facilityId], people: [userId] });
    await record(tx, userId, facilityId, clock.now());
    return DONE;
  });

export const invitationRoutes = [
  route({
    method: 'POST',
    path: '/me/workplaces/:facilityId/join',
    access: 'signedIn',
    summary: 'Tie to this account the manager’s or instructor’s record that a facility made for its contact',
    response: done,
    handle: ({ context, actor, params }) => answer(context, actor.userId, params.facilityId, joinFacility),
  }),
  route({
    method: 'POST',
    path: '/me/workplaces/:facilityId/decline',
    access: 'signedIn',
    summary: 'Decline to be a facility’s manager or instructor. The facility is not told',
    response: done,
    handle: ({ context, actor, params }) =>
      answer(context, actor.userId, params.facilityId, declineInvitations),
  }),
];
