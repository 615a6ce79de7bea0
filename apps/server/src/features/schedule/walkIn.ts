// Adding a person, selling them a pass and seating them is one transaction, so that a refusal leaves nothing behind.
import { invalid } from '@facility/domain/refusal';
import { rosterWindowsAt } from '@facility/domain/sessions/rules';
import { dayAt } from '@facility/domain/zones';
import { z } from 'zod';
import type { Context } from '../../context';
import { personKey, takeLocks } from '../../database/locks';
import type { StaffActor } from '../../http/access';
import { country, id, line, text } from '../../http/fields';
import { markAttendance } from '../../records/bookings/attendance';
import { placeBooking } from '../../records/bookings/placeBooking';
import { getPassType } from '../../records/catalog/repository';
import { assertNotClosed } from '../../records/facilities/approval';
import { countryOf } from '../../records/facilities/country';
import { changeContacts } from '../../records/members/changeContacts';
import { addDeskRecord, assertNotDeleted } from '../../records/members/memberRecord';
import { getMember } from '../../records/members/repository';
import type { Member } from '../../records/members/repository';
import { deskOrder } from '../../records/sales/deskOrder';
import { sellAtDesk } from '../../records/sales/sellAtDesk';
import { withRoster } from './roster';
import type { OpenRoster } from './roster';

export const walkIn = deskOrder
  .pick({ passTypeId: true, amount: true, method: true, price: true, couponId: true, mileage: true })
  .extend({
    memberId: id.optional().describe('Someone who is a member already. Otherwise give `name`.'),
    name: line().optional(),
    contactPhone: text(40).optional(),
    country,
    refuseShared: z.boolean().optional().describe('Refuse a number that another member has.'),
  });

export const seatedWalkIn = z.object({
  memberId: z.string(),
  saleId: z.string(),
  membershipId: z.string(),
  bookingId: z.string(),
  /** False before check-in opens: they are then only booked. */
  checkedIn: z.boolean(),
});

type WalkIn = z.infer<typeof walkIn>;

async function findOrAdd({ tx, facility, now }: OpenRoster, input: WalkIn): Promise<Member> {
  const { memberId, name = '' } = input;
  if (!memberId === !name) throw invalid('memberOrName', 'name');
  const member = memberId
    ? await getMember(tx, facility.id, memberId, 'memberId')
    : await addDeskRecord(tx, facility.id, name, now);
  assertNotDeleted(member, 'memberId');
  await takeLocks(tx, { people: [personKey(member)] });
  if (!memberId) await changeContacts(tx, member, { country: countryOf(facility), ...input });
  return member;
}

export function seatWalkIn(
  context: Context,
  actor: StaffActor,
  sessionId: string,
  input: WalkIn,
): Promise<z.infer<typeof seatedWalkIn>> {
  const seat = async (roster: OpenRoster): Promise<z.infer<typeof seatedWalkIn>> => {
    const { tx, facility, session, now } = roster;
    assertNotClosed(facility);
    const member = await findOrAdd(roster, input);
    // A ticket is for this session and is credited to its instructor, as in the app.
    const isTicket = (await getPassType(tx, facility.id, input.passTypeId)).kind === 'oneTime';
    const wantedFrom = dayAt(
      isTicket ? session.startsAt : Math.min(now, session.startsAt),
      facility.timeZone,
    );
    const sold = await sellAtDesk(
      tx,
      { facility, memberId: member.id, userId: actor.userId, now, wantedFrom },
      { ...input, instructorId: isTicket ? session.instructorId : null },
    );
    const booking = await placeBooking(tx, {
      facilityId: facility.id,
      member,
      sessionId,
      membershipId: sold.membershipId,
      clock: context.clock,
      by: actor,
    });
    const checkedIn = rosterWindowsAt(session.startsAt, now).checkInOpened;
    if (checkedIn) await markAttendance(tx, booking, 'attended', { by: actor, now });
    return { ...sold, memberId: member.id, bookingId: booking.id, checkedIn };
  };
  return withRoster(context, actor, sessionId, seat, 'exclusive');
}
