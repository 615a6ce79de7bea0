import type { Currency } from '@facility/domain/money';
import type { SaleThen } from '@facility/domain/words/activityValues';
import type { Row } from '../../database/tables';
import type { NewEntry } from '../activity/repository';

type Paid = Pick<Row<'payments'>, 'id' | 'facilityId' | 'memberId' | 'membershipId' | 'refundOf'>;

/** The part of an entry of activity that says which sale it is about. A refund belongs to its purchase. */
export const aboutPayment = (
  payment: Paid,
): Pick<NewEntry, 'facilityId' | 'subjectId' | 'memberId' | 'membershipId'> => ({
  facilityId: payment.facilityId,
  subjectId: payment.refundOf ?? payment.id,
  memberId: payment.memberId,
  membershipId: payment.membershipId,
});

export const saleThen = (
  { passName, amount }: Pick<Row<'payments'>, 'passName' | 'amount'>,
  { currency }: { currency: Currency },
): SaleThen => ({ passName, amount, currency });
