import type { Db } from '../../database/database';
import { listLineage } from '../passes/repository';
import type { Pass } from '../passes/repository';
import type { Payment } from '../payments/repository';
import { isPaid, listPaymentsOf } from '../payments/saleRepository';

export interface RefundSource extends Payment {
  /** Whether its money goes back through the payment service, and not over the desk. */
  throughService: boolean;
}

/** The payments behind a pass, latest first. Only the earliest can have been made in the app. */
export async function listRefundSources(db: Db, pass: Pass): Promise<RefundSource[]> {
  const lineage = await listLineage(db, pass);
  // The service could only repay the original buyer, and after a transfer the money is the holder's.
  const transferred = lineage.some(({ origin }) => origin === 'transfer');
  const sources: RefundSource[] = [];
  for (const purchaseId of new Set(lineage.flatMap((link) => link.purchaseId ?? []))) {
    for (const payment of (await listPaymentsOf(db, purchaseId)).filter(isPaid).reverse()) {
      sources.push({ ...payment, throughService: payment.method === 'app' && !transferred });
    }
  }
  return sources;
}
