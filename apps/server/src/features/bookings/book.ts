import type { Context } from '../../context';
import { assertOwnOrOperator } from '../../http/access';
import type { StaffActor } from '../../http/access';
import { asMember } from '../../records/activity/repository';
import { lockOwnPass } from '../../records/bookings/lockOwnPass';
import { placeBooking } from '../../records/bookings/placeBooking';
import type { PlacedBooking } from '../../records/bookings/repository';
import { assertNotDeleted } from '../../records/members/memberRecord';
import { getMember } from '../../records/members/repository';
import { lockFacilityForSlot, makesSession, resolveSlot } from '../../records/slots/resolveSlot';
import type { FreeChoice, SlotChoice } from '../../records/slots/schemas';

export function bookWithPass(
  { database, clock }: Context,
  userId: string,
  { membershipId, slot }: { membershipId: string; slot: SlotChoice },
): Promise<Pick<PlacedBooking, 'id' | 'sessionId'>> {
  return database.write(async (tx) => {
    const { facilityId, member } = await lockOwnPass(tx, userId, membershipId, makesSession(slot));
    const sessionId = await resolveSlot(tx, facilityId, slot, clock);
    const { id } = await placeBooking(tx, {
      facilityId,
      member,
      membershipId,
      sessionId,
      clock,
      by: asMember(userId),
    });
    return { id, sessionId };
  });
}

/** An instructor can book only their own time. */
export function bookSlotForMember(
  { database, clock }: Context,
  actor: StaffActor,
  { memberId, membershipId, slot }: { memberId: string; membershipId?: string; slot: FreeChoice },
): Promise<PlacedBooking> {
  assertOwnOrOperator(actor, slot.instructorId ?? null);
  return database.write(async (tx) => {
    const { id: facilityId } = await lockFacilityForSlot(tx, actor.facility.id, slot);
    const member = await getMember(tx, facilityId, memberId, 'memberId');
    assertNotDeleted(member, 'memberId');
    const sessionId = await resolveSlot(tx, facilityId, slot, clock);
    return placeBooking(tx, { facilityId, member, membershipId, sessionId, clock, by: actor });
  });
}
