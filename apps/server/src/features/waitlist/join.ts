import { conflict, found } from '@facility/domain/refusal';
import { MAX_WAITING } from '@facility/domain/waitlist';
import type { Context } from '../../context';
import { newId } from '../../database/ids';
import { asMember } from '../../records/activity/repository';
import { assertNoClash } from '../../records/bookings/claimSeat';
import { lockOwnPass } from '../../records/bookings/lockOwnPass';
import { checkPassForSeat } from '../../records/bookings/placeBooking';
import { classThen } from '../../records/sessions/classRepository';
import { findSessionRow } from '../../records/sessions/viewRepository';
import type { SlotChoice } from '../../records/slots/schemas';
import { recordPlaces } from '../../records/waitlist/entries';
import { hasSeatFor, readSeating } from '../../records/waitlist/openSeats';
import { insertWaiter } from '../../records/waitlist/repository';

/** Refuses whatever a booking would be refused for, but that the class is full. */
export function joinWaitlist(
  { database, clock }: Context,
  userId: string,
  { membershipId, slot }: { membershipId: string; slot: SlotChoice },
): Promise<{ id: string; sessionId: string; position: number }> {
  return database.write(async (tx) => {
    const { facilityId, member } = await lockOwnPass(tx, userId, membershipId);
    if (!('sessionId' in slot)) throw conflict('notGroupClass', 'slot');
    const { sessionId } = slot;
    const by = asMember(userId);
    const { session, seat } = await checkPassForSeat(tx, {
      facilityId,
      member,
      membershipId,
      sessionId,
      clock,
      by,
    });
    const { now } = seat;
    const { kind } = found(await findSessionRow(tx, facilityId, sessionId, now), 'session');
    if (kind !== 'group') throw conflict('notGroupClass', 'slot');
    await assertNoClash(tx, session, seat);

    const seating = await readSeating(tx, facilityId, sessionId, now);
    const { queue } = seating;
    if (queue.some(({ memberId }) => memberId === member.id)) throw conflict('alreadyWaiting');
    if (await hasSeatFor(tx, seating, member.id, now)) throw conflict('seatIsFree');
    if (queue.length >= MAX_WAITING) throw conflict({ code: 'waitlistFull', limit: MAX_WAITING });

    const place = { id: newId(), facilityId, sessionId, memberId: member.id, membershipId };
    await insertWaiter(tx, {
      ...place,
      turn: (queue.at(-1)?.turn ?? 0) + 1,
      joinedBy: userId,
      createdAt: now,
    });
    await recordPlaces(tx, [{ place, what: { code: 'waitlist.joined', ...classThen(session) } }], by, now);
    return { id: place.id, sessionId, position: queue.length + 1 };
  });
}
