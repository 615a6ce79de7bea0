// What a quote shows and a checkout enforces, worked out in one place.
import type { Day, Instant } from '@facility/domain/calendar';
import { lastValidDay } from '@facility/domain/passes/status';
import { conflict, invalid } from '@facility/domain/refusal';
import { dayAt } from '@facility/domain/zones';
import { createHash } from 'node:crypto';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { fromJson } from '../../database/tables/columns';
import type { PassTerms } from '../../database/tables/members';
import { assertSessionBookable } from '../../records/bookings/claimSeat';
import { assertWithinLimits } from '../../records/bookings/limits';
import { assertOpenToPublic } from '../../records/facilities/approval';
import type { Facility } from '../../records/facilities/facility';
import { assertEndsInRange } from '../../records/passes/assignable';
import { passTermsOf } from '../../records/passes/issuePass';
import { readFirstDay } from '../../records/passes/renewalDays';
import type { SlotChoice } from '../../records/slots/schemas';

/** Kept with the hold, so that the buyer gets what they accepted whatever is edited while they pay. */
export interface Offer {
  passType: Row<'passTypes'>;
  terms: PassTerms;
  startsOn: Day;
  /** When a ticket's session starts. */
  startsAt: Instant | null;
  /** Who was to teach it. */
  taughtBy?: string | null;
}

const digest = (value: unknown): string =>
  createHash('sha256').update(JSON.stringify(value)).digest('base64url');

export const termsVersionOf = ({ passType, terms }: Offer): string =>
  digest([terms, passType.sessions, passType.days, passType.allowedClassTypeIds]);

export function assertOnSale(
  facility: Facility,
  passType: Row<'passTypes'>,
  slot: SlotChoice | undefined,
): void {
  assertOpenToPublic(facility);
  if (passType.kind === 'oneTime' && !slot) throw invalid('slotRequired', 'slot');
  if (passType.kind !== 'oneTime' && slot) {
    throw invalid('slotNotWanted', 'slot');
  }
}

type OfferedSession = Pick<
  Row<'sessions'>,
  'id' | 'classTypeId' | 'instructorId' | 'startsAt' | 'cancelledAt' | 'changeId' | 'onDemand' | 'bookedCount'
>;

export async function offerFor(
  db: Db,
  facility: Facility,
  passType: Row<'passTypes'>,
  {
    session,
    memberId,
    now,
  }: { session: OfferedSession | undefined; memberId: string | undefined; now: Instant },
): Promise<Offer> {
  const offer = { passType, terms: passTermsOf(facility), startsAt: session?.startsAt ?? null };
  if (session) {
    assertSessionBookable(facility, session, { now });
    if (!fromJson(passType.allowedClassTypeIds).includes(session.classTypeId)) {
      throw conflict('classNotAllowed.ticket', 'passTypeId');
    }
    await assertWithinLimits(db, facility, session, { memberId, now });
    return { ...offer, taughtBy: session.instructorId, startsOn: dayAt(session.startsAt, facility.timeZone) };
  }
  const today = dayAt(now, facility.timeZone);
  const startsOn = memberId ? await readFirstDay(db, memberId, passType, today) : today;
  assertEndsInRange(lastValidDay(passType, startsOn), 'passTypeId');
  return { ...offer, startsOn };
}
