import { monthOf } from '@facility/domain/calendar';
import type { Day, Instant } from '@facility/domain/calendar';
import type { Credit } from '@facility/domain/credits';
import { sum, toBasisPoints } from '@facility/domain/money';
import { mileageEarned } from '@facility/domain/passes/mileage';
import type { PaymentMethod } from '@facility/domain/vocabulary';
import type { Activity } from '@facility/domain/words/activity';
import type { Tx } from '../../database/database';
import { newId } from '../../database/ids';
import { toFlag } from '../../database/tables/columns';
import { recordActivity } from '../activity/repository';
import type { Facility } from '../facilities/facility';
import { addMileage, mileageRateOf } from '../loyalty/mileageRepository';
import { sendReceipt } from '../messages/receipt';
import { aboutPass } from '../passes/passEntry';
import type { Pass } from '../passes/repository';
import { creditColumns, creditedIds } from '../payments/credits';
import { insertSale } from '../payments/saleRepository';
import type { Sale } from '../payments/saleRepository';
import { deriveFromPasses } from './renewals';
import { paymentInstant } from './saleDay';

export interface Tender {
  amount: number;
  method: PaymentMethod;
}

/** What every payment of a sale repeats. */
type SaleTerms = Pick<Sale, 'id' | 'facilityId' | 'memberId' | 'membershipId' | 'passName'> &
  Pick<Sale, 'instructorId' | 'shares' | 'renewal' | 'renewalStated'>;

/** What came off the price. The sale's first payment holds them. */
type Discounts = Partial<Pick<Sale, 'couponDiscount' | 'mileageUsed'>>;

interface DeskPayment extends Tender, Discounts {
  /** The sale's own for its first payment. */
  id: string;
  paidAt: Instant;
  createdBy: string;
  createdAt: Instant;
}

/** Money taken at the desk, and the mileage that it earns at the member's present level. */
export async function addDeskPayment(tx: Tx, sale: SaleTerms, payment: DeskPayment): Promise<void> {
  const { facilityId, memberId, membershipId, passName, instructorId, shares, renewal, renewalStated } = sale;
  const ratePct = await mileageRateOf(tx, memberId);
  const earned = mileageEarned(payment.amount, ratePct);
  await insertSale(tx, {
    ...{ facilityId, memberId, membershipId, passName, instructorId, shares, renewal, renewalStated },
    ...payment,
    saleId: payment.id === sale.id ? null : sale.id,
    mileageEarned: earned,
    mileageBasisPoints: toBasisPoints(ratePct),
  });
  await addMileage(tx, {
    memberId,
    delta: earned,
    cause: 'earned',
    paymentId: payment.id,
    at: payment.createdAt,
  });
}

export interface DeskSale {
  id: string;
  tenders: readonly Tender[];
  paidOn: Day;
  credits: readonly Credit[];
  discounts?: Discounts;
  /** From the member's earlier passes unless given. */
  renewal?: boolean | null;
  userId: string;
}

/** The sale of a pass that has just been issued. */
export async function recordSale(tx: Tx, facility: Facility, pass: Pass, sale: DeskSale): Promise<void> {
  const { id, tenders, paidOn, renewal = null, userId } = sale;
  const { memberId, name: passName, createdAt: now } = pass;
  const terms = {
    ...{ id, facilityId: facility.id, memberId, membershipId: pass.id, passName },
    ...creditColumns(sale.credits),
    renewal: toFlag(renewal ?? false),
    renewalStated: toFlag(renewal !== null),
  };
  const taken = { paidAt: paymentInstant(facility, paidOn, now), createdBy: userId, createdAt: now };
  for (const [index, tender] of tenders.entries()) {
    await addDeskPayment(tx, terms, {
      ...tender,
      ...taken,
      ...(index === 0 ? { id, ...sale.discounts } : { id: newId() }),
    });
  }
  await deriveFromPasses(tx, facility, memberId);

  const paid = { passName, currency: facility.currency, amount: sum(tenders.map(({ amount }) => amount)) };
  const what: Activity =
    pass.owed > 0
      ? { code: 'sale.recordedWithDeposit', ...paid, price: paid.amount + pass.owed }
      : { code: 'sale.recorded', ...paid };
  const recorded = await recordActivity(tx, {
    ...aboutPass(pass),
    subjectId: id,
    what,
    statements: { instructorIds: creditedIds(terms), months: [monthOf(paidOn)] },
    by: { userId },
    at: now,
  });
  await sendReceipt(tx, recorded);
}
