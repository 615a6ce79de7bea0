import { conflict, found, invalid } from '@facility/domain/refusal';
import { dayAt } from '@facility/domain/zones';
import type { Context } from '../../context';
import { newId } from '../../database/ids';
import { personKey, takeLocks } from '../../database/locks';
import type { Row } from '../../database/tables';
import { toJson } from '../../database/tables/columns';
import { claimSeat } from '../../records/bookings/claimSeat';
import { readBill, spendBenefits } from '../../records/loyalty/benefits';
import { changeProfile } from '../../records/members/changeProfile';
import { ensureMemberRecord } from '../../records/members/memberRecord';
import { findBuyersRecord } from '../../records/members/sightRepository';
import { assertSoldTo } from '../../records/passes/assignable';
import { assertRoomForPass } from '../../records/passes/repository';
import { planFollowUp } from '../../records/payments/followUp';
import { holdLifetime } from '../../records/payments/holdLifetime';
import { insertCheckout } from '../../records/payments/holdRepository';
import { freeKeyIfItFails } from '../../records/repeats/countOnce';
import { findSession } from '../../records/sessions/seatRepository';
import { lockFacilityForSlot, resolveSlot } from '../../records/slots/resolveSlot';
import { assertOnSale, offerFor, termsVersionOf } from './offer';
import { getPassTypeById } from './repository';
import type { Order } from './schemas';

/** Commits a pending payment that holds the seat, the coupon and the mileage. Returns its id. */
export function openHold(context: Context, userId: string, order: Order): Promise<string> {
  const { passTypeId, slot, couponId, name, kioskPhone, country } = order;
  return context.database.write(async (tx) => {
    const facility = await lockFacilityForSlot(tx, (await getPassTypeById(tx, passTypeId)).facilityId, slot);
    const passType = await getPassTypeById(tx, passTypeId);
    const known = await findBuyersRecord(tx, facility.id, userId);
    await takeLocks(tx, { people: [userId, known ? personKey(known) : userId] });
    const now = context.clock.now();
    assertOnSale(facility, passType, slot);
    await assertSoldTo(tx, passType, 'app', { memberId: known?.id, now });

    if (name || kioskPhone) await changeProfile(tx, userId, { name, kioskPhone, country });
    const member = await ensureMemberRecord(tx, facility.id, userId, now);
    if (!member.name) throw invalid('nameRequired', 'name');
    await assertRoomForPass(tx, member.id);

    let session: Row<'sessions'> | undefined;
    if (slot) {
      const sessionId = await resolveSlot(tx, facility.id, slot, context.clock);
      await takeLocks(tx, { sessions: [sessionId] });
      session = found(await findSession(tx, facility.id, sessionId), 'session', 'sessionId');
    }
    const offer = await offerFor(tx, facility, passType, { session, memberId: member.id, now });
    if (session)
      await claimSeat(tx, session, { facilityId: facility.id, member, now, bookedBy: userId, isHeld: true });

    const { total, couponDiscount, mileageUsed } = await readBill(
      tx,
      member,
      passType.price,
      order,
      dayAt(now, facility.timeZone),
    );
    if ((order.expectedTotal ?? total) !== total) {
      throw conflict({ code: 'priceChanged', amount: total, currency: facility.currency }, 'expectedTotal');
    }
    if (order.termsVersion !== undefined && order.termsVersion !== termsVersionOf(offer)) {
      throw conflict('termsChanged', 'termsVersion');
    }
    if (total > 0 && !context.payments) {
      throw conflict('noPaymentService');
    }

    const paymentId = newId();
    const expiresAt = now + holdLifetime(context);
    await insertCheckout(
      tx,
      {
        id: paymentId,
        facilityId: facility.id,
        memberId: member.id,
        passName: passType.name,
        type: 'purchase',
        status: 'pending',
        amount: total,
        method: 'app',
        couponDiscount,
        mileageUsed,
        createdBy: userId,
        createdAt: now,
      },
      { sessionId: session?.id ?? null, offer: toJson(offer), expiresAt },
    );
    await spendBenefits(
      tx,
      { id: paymentId, memberId: member.id, couponDiscount, mileageUsed },
      couponId,
      now,
    );
    const payment = { id: paymentId, type: 'purchase', facilityId: facility.id } as const;
    await planFollowUp(tx, payment, { now, runAt: expiresAt });
    freeKeyIfItFails(tx, paymentId);
    return paymentId;
  });
}
