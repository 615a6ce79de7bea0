// Until it is accepted, an offer looks the same to the owner whether or not anyone is behind the manager's contact.
import { conflict, found } from '@facility/domain/refusal';
import type { Context } from '../../context';
import type { Tx } from '../../database/database';
import { newId } from '../../database/ids';
import { takeLocks } from '../../database/locks';
import type { Row } from '../../database/tables';
import type { StaffActor } from '../../http/access';
import { getUser } from '../../records/accounts/repository';
import { assertApproved } from '../../records/facilities/approval';
import { assertStillOwner, lockFacility } from '../../records/facilities/facility';
import { updateFacility } from '../../records/facilities/repository';
import {
  clearOffer,
  deleteManagerRecords,
  findOffer,
  saveOffer,
} from '../../records/staff/handOverRepository';
import { listInvitations } from '../../records/staff/invitationRepository';
import { declineInvitations, joinFacility } from '../../records/staff/invitations';
import { insertManager } from '../../records/staff/managerRepository';
import { assertRoomToOwn } from './ownership';

/** A facility is on offer to one manager at a time. With no `managerId`, the offer is withdrawn. */
export const offerFacility = (
  { database, clock }: Context,
  actor: StaffActor,
  managerId?: string,
): Promise<void> =>
  database.write(async (tx) => {
    const facility = await lockFacility(tx, actor.facility.id, 'exclusive');
    assertStillOwner(facility, actor);
    await clearOffer(tx, facility.id);
    if (!managerId) return;
    const manager = found(await saveOffer(tx, facility.id, managerId, clock.now()), 'manager', 'managerId');
    if (manager.userId === actor.userId) throw conflict('alreadyOwner', 'managerId');
    if (manager.deskOnly) throw conflict({ code: 'notManager', name: manager.name }, 'managerId');
  });

async function getOwnOffer(tx: Tx, { userId, facility }: StaffActor): Promise<Row<'managers'>> {
  const offer = await findOffer(tx, facility.id);
  const invitations = await listInvitations(tx, userId, facility.id);
  if (offer && (offer.userId === userId || invitations.some(({ id }) => id === offer.id))) return offer;
  throw conflict('noOffer');
}

/** The two change places: the owner stays on as a manager until the new owner removes them. */
export const acceptFacility = ({ database, clock }: Context, actor: StaffActor): Promise<void> =>
  database.write(async (tx) => {
    const facility = await lockFacility(tx, actor.facility.id, 'exclusive');
    const { id: facilityId, ownerId } = facility;
    assertApproved(facility);
    // Either of them may be deleting their account.
    await takeLocks(tx, { people: [actor.userId, ownerId] });
    await getOwnOffer(tx, actor);
    await assertRoomToOwn(tx, actor.userId);
    await joinFacility(tx, actor.userId, facilityId);
    for (const userId of [actor.userId, ownerId]) await deleteManagerRecords(tx, facilityId, userId);
    await updateFacility(tx, facilityId, { ownerId: actor.userId });
    const { name, deletedAt } = await getUser(tx, ownerId);
    if (deletedAt !== null) return;
    const former = { id: newId(), facilityId, userId: ownerId, name };
    await insertManager(tx, { ...former, createdAt: clock.now() });
  });

/** From someone who has not joined, it declines the invitation, and the owner is not told that anyone was there. */
export const declineFacility = ({ database, clock }: Context, actor: StaffActor): Promise<void> =>
  database.write(async (tx) => {
    const { id } = await lockFacility(tx, actor.facility.id, 'exclusive');
    const { userId } = await getOwnOffer(tx, actor);
    await (userId ? clearOffer(tx, id) : declineInvitations(tx, actor.userId, id, clock.now()));
  });
