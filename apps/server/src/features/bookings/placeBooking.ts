import { bestPassFor, whyPassCannotBook } from '@facility/domain/booking';
import type { Visit } from '@facility/domain/booking';
import { conflict, found } from '@facility/domain/refusal';
import { dayAt } from '@facility/domain/zones';
import type { Tx } from '../../database/database';
import { personKey, takeLocks } from '../../database/locks';
import type { Row } from '../../database/tables';
import type { Facility } from '../facilities/facility';
import { assertSessionBookable, claimSeat } from './claimSeat';
import type { SeatRequest } from './claimSeat';
import { addToBalance, listBookablePasses } from './passRepository';
import { insertBooking } from './repository';
import type { PlacedBooking } from './repository';
import { findSession } from './seatRepository';

export interface BookingRequest extends SeatRequest {
  sessionId: string;
  /** Left out, the member's best pass for the session is used. */
  membershipId?: string;
}

async function choosePass(tx: Tx, memberId: string, visit: Visit): Promise<string> {
  const pass = bestPassFor(await listBookablePasses(tx, memberId), visit);
  if (!pass) throw conflict('noUsablePass', 'This member has no pass that covers that class on that day.');
  return pass.id;
}

/** Takes the seat and the pass's session, with the person's, the session's and the pass's locks. */
export async function spendPassOnSeat(
  tx: Tx,
  facility: Facility,
  request: BookingRequest,
): Promise<{ session: Row<'sessions'>; membershipId: string }> {
  const { member, sessionId } = request;
  const passes = request.membershipId ? [request.membershipId] : [];
  await takeLocks(tx, { people: [personKey(member)], sessions: [sessionId], passes });
  const session = found(await findSession(tx, facility.id, sessionId), 'session', 'sessionId');
  assertSessionBookable(facility, session, request);

  const visit = { classTypeId: session.classTypeId, day: dayAt(session.startsAt, facility.timeZone) };
  const membershipId = request.membershipId ?? (await choosePass(tx, member.id, visit));
  await takeLocks(tx, { passes: [membershipId] });
  const [pass] = await listBookablePasses(tx, member.id, membershipId);
  const refusal = whyPassCannotBook(found(pass, 'pass', 'membershipId'), visit);
  if (refusal) throw refusal;

  await claimSeat(tx, session, request);
  await addToBalance(tx, membershipId, -1);
  return { session, membershipId };
}

/** `facility` comes from `lockFacility`. */
export async function placeBooking(
  tx: Tx,
  facility: Facility,
  request: BookingRequest,
): Promise<PlacedBooking> {
  const { session, membershipId } = await spendPassOnSeat(tx, facility, request);
  return insertBooking(tx, session, { memberId: request.member.id, membershipId, createdAt: request.now });
}
