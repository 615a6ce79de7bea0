import { monthOf } from '@facility/domain/calendar';
import type { Day } from '@facility/domain/calendar';
import { toBasisPoints } from '@facility/domain/money';
import { mileageEarned } from '@facility/domain/passes/mileage';
import type { PaymentMethod } from '@facility/domain/vocabulary';
import type { Tx } from '../../database/database';
import { recordActivity } from '../activity/repository';
import type { Facility } from '../facilities/facility';
import { addMileage, mileageRateOf } from '../loyalty/mileageRepository';
import { aboutPass } from '../passes/passEntry';
import type { Pass } from '../passes/repository';
import { insertSale } from '../payments/saleRepository';
import { getInstructor } from '../staff/instructorRepository';
import { paymentInstant } from './saleDay';

export interface DeskPayment {
  id: string;
  amount: number;
  method: PaymentMethod;
  paidOn: Day;
  instructorId: string | null;
  userId: string;
}

/** Money taken at the desk for a pass that has just been issued, and the mileage that it earns. */
export async function recordSale(
  tx: Tx,
  facility: Facility,
  pass: Pass,
  payment: DeskPayment,
): Promise<void> {
  const { paidOn, userId, ...sale } = payment;
  const { memberId, createdAt: now } = pass;
  if (sale.instructorId) await getInstructor(tx, facility.id, sale.instructorId, 'instructorId');
  const ratePct = await mileageRateOf(tx, memberId);
  const earned = mileageEarned(sale.amount, ratePct);
  await insertSale(tx, {
    ...sale,
    facilityId: facility.id,
    memberId,
    membershipId: pass.id,
    passName: pass.name,
    mileageEarned: earned,
    mileageBasisPoints: toBasisPoints(ratePct),
    createdBy: userId,
    createdAt: now,
    paidAt: paymentInstant(facility, paidOn, now),
  });
  await addMileage(tx, {
    memberId,
    delta: earned,
    cause: 'earned',
    paymentId: sale.id,
    at: now,
  });
  await recordActivity(tx, {
    ...aboutPass(pass),
    subjectId: sale.id,
    what: { code: 'sale.recorded', passName: pass.name, amount: sale.amount, currency: facility.currency },
    statements: { instructorIds: [sale.instructorId], months: [monthOf(paidOn)] },
    by: { userId },
    at: now,
  });
}
