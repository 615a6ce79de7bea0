import type { Context } from '../../context';
import type { Payment } from '../sales/paymentRepository';
import { listPaymentsDue } from './repository';

const AT_ONCE = 20;

/** Takes the longest overdue side by side, so that one that hangs or fails holds up no other. */
export async function settleDue(
  context: Context,
  type: Payment['type'],
  settle: (context: Context, payment: Payment) => Promise<void>,
): Promise<void> {
  const due = await listPaymentsDue(context.database.db, type, context.clock.now(), AT_ONCE);
  const results = await Promise.allSettled(due.map((payment) => settle(context, payment)));
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
