import { bestPassFor, cancelDeadline, sessionFull, sessionStatusOf } from '@facility/domain/booking';
import type { Instant } from '@facility/domain/calendar';
import { lastValidDay } from '@facility/domain/passes/status';
import { found } from '@facility/domain/refusal';
import { dayAt } from '@facility/domain/zones';
import type { Context } from '../../context';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { fromJson } from '../../database/tables/columns';
import { getUser } from '../../records/accounts/repository';
import { assertNoClash } from '../../records/bookings/claimSeat';
import { getFacility } from '../../records/facilities/facility';
import type { Facility } from '../../records/facilities/facility';
import { listUsableCoupons } from '../../records/loyalty/coupons';
import { mileageRateOf } from '../../records/loyalty/mileageRepository';
import { findBuyersRecord } from '../../records/members/sightRepository';
import { assertSoldTo } from '../../records/passes/assignable';
import { listBookablePasses } from '../../records/passes/balanceRepository';
import { toLocalMoment, toLocalSpan } from '../../records/sessions/sessionView';
import { findSessionRow } from '../../records/sessions/viewRepository';
import { readTimetable } from '../../records/slots/repository';
import { draftSession } from '../../records/slots/resolveSlot';
import type { SlotChoice } from '../../records/slots/schemas';
import { findFirstTimerTicket } from './firstTimerTicket';
import { assertOnSale, offerFor, termsVersionOf } from './offer';
import { getPassTypeById } from './repository';
import type { Goods, Quote } from './schemas';

async function previewSession(
  db: Db,
  facility: Facility,
  slot: SlotChoice,
  now: Instant,
): Promise<Omit<Row<'sessions'>, 'createdAt'>> {
  if (!('sessionId' in slot)) return draftSession(db, facility, slot, now);
  return found(await findSessionRow(db, facility.id, slot.sessionId, now), 'session', 'sessionId');
}

/** Everything that Checkout shows. It holds nothing, and refuses what the checkout would. */
export async function quoteFor(
  { database: { db }, clock, payments }: Context,
  userId: string,
  goods: Goods,
): Promise<Quote> {
  const now = clock.now();
  const passType = await getPassTypeById(db, goods.passTypeId);
  const facility = await getFacility(db, passType.facilityId);
  assertOnSale(facility, passType, goods.slot);
  const user = await getUser(db, userId);
  const member = await findBuyersRecord(db, facility.id, userId);
  const buyer = { memberId: member?.id, now };
  await assertSoldTo(db, passType, 'app', buyer);
  const session = goods.slot && (await previewSession(db, facility, goods.slot, now));
  const offer = await offerFor(db, facility, passType, { session, ...buyer });
  const { classTypes, instructors } = await readTimetable(
    db,
    facility.id,
    { startsAt: now, endsAt: now },
    now,
  );
  const today = dayAt(now, facility.timeZone);

  let slot: Quote['slot'] = null;
  if (session) {
    await assertNoClash(db, session, {
      facilityId: facility.id,
      member: member ?? { id: userId, userId },
      now,
      bookedBy: userId,
    });
    if (sessionStatusOf(session) === 'full') throw sessionFull();
    const deadline = cancelDeadline(session.startsAt, offer.terms.cancelWindowHours);
    const passes = member ? await listBookablePasses(db, member.id) : [];
    slot = {
      ...toLocalSpan(session, facility.timeZone),
      classType: found(
        classTypes.find(({ id }) => id === session.classTypeId),
        'class type',
      ),
      instructor: instructors.find(({ id }) => id === session.instructorId) ?? null,
      cancelDeadline: toLocalMoment(deadline, facility.timeZone),
      canStillCancel: now <= deadline,
      firstTimerTicket: await findFirstTimerTicket(db, passType, {
        classTypeId: session.classTypeId,
        ...buyer,
      }),
      usablePassId:
        bestPassFor(passes, { classTypeId: session.classTypeId, day: offer.startsOn })?.id ?? null,
    };
  }
  const allowed = fromJson(passType.allowedClassTypeIds);
  return {
    facility: { ...facility, today },
    passType,
    classTypes: classTypes.filter(({ id, archivedAt }) => allowed.includes(id) && archivedAt === null),
    startsOn: offer.startsOn,
    endsOn: lastValidDay(passType, offer.startsOn),
    slot,
    coupons: member ? await listUsableCoupons(db, member, today) : [],
    mileageBalance: Math.max(0, member?.mileage ?? 0),
    mileageRatePct: member ? await mileageRateOf(db, member.id) : 0,
    terms: offer.terms,
    termsVersion: termsVersionOf(offer),
    needsName: !user.name && !member?.listed,
    needsPhone: !user.phone && !user.kioskPhone && (!member || (member.userId === userId && !member.phone)),
    canPayInApp: payments !== null,
  };
}
