import type { JobHandler } from '../../records/jobs/handler';
import { describePayment } from '../../records/payments/describeRepository';
import { FOLLOW_UP_PATIENCE } from '../../records/payments/followUp';
import { getPayment } from '../../records/payments/repository';
import { NOT_REFUNDED, recordOutcome, sendRefund } from '../../records/refunds/completeRefund';
import { outcomeWithin } from '../../services/paymentService';

/** Asks what became of a refund, and sends it if the payment service never had it. */
export const refundFollowUp: JobHandler<'refund'> = {
  patience: FOLLOW_UP_PATIENCE,
  describe: describePayment,

  async run({ database, clock, payments, paymentTimeoutMs }, { subjectId }) {
    const refund = await getPayment(database.db, subjectId);
    if (refund.status !== 'pending') return 'done';
    if (!payments) return 'notYet';
    const result = await outcomeWithin(
      paymentTimeoutMs,
      async () => (await payments.lookup(refund.id)) ?? sendRefund(payments, refund),
    );
    if (result.status === 'pending') return 'notYet';
    await database.write((tx) => recordOutcome(tx, clock, refund, result));
    return 'done';
  },

  // Money that did go out is recorded as that, whatever was decided.
  async prepareDrop({ database, clock, payments, paymentTimeoutMs }, { subjectId }) {
    const refund = await getPayment(database.db, subjectId);
    const known = payments && (await outcomeWithin(paymentTimeoutMs, () => payments.lookup(refund.id)));
    return (tx) => recordOutcome(tx, clock, refund, known?.status === 'paid' ? known : NOT_REFUNDED);
  },
};
