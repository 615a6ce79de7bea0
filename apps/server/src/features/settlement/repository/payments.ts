import type { Refund, Sale } from '@facility/domain/settlement/inputs';
import { dayAt } from '@facility/domain/zones';
import type { NotNull } from 'kysely';
import type { Db } from '../../../database/database';
import { inBatches } from '../../../database/expressions';
import type { Row } from '../../../database/tables';
import { datedIn, dayFinder, isPaid, namesInstructor } from './scope';
import type { Scope } from './scope';

const salesIn = (db: Db, scope: Scope) =>
  db
    .selectFrom('payments')
    .where(datedIn(scope, 'payments', 'paidAt'))
    .where(isPaid('payments', 'purchase'))
    .where(namesInstructor(scope, 'payments'));

export async function listSales(
  db: Db,
  scope: Scope,
  part?: { skip: number; take: number },
): Promise<Sale[]> {
  const rows = await salesIn(db, scope)
    .select(['id', 'instructorId', 'amount', 'paidAt'])
    .orderBy('paidAt')
    .orderBy('id')
    .$call((all) => (part ? all.limit(part.take).offset(part.skip) : all))
    .$narrowType<{ paidAt: NotNull }>()
    .execute();
  const dayOf = dayFinder(scope);
  return rows.map(({ id, instructorId, amount, paidAt }) => ({
    id,
    instructorId,
    amount,
    day: dayOf(paidAt),
  }));
}

/** Always the whole facility's: an adjustment can name a sale that is credited to someone else. */
export async function listRefunds(db: Db, scope: Scope): Promise<Refund[]> {
  const rows = await db
    .selectFrom('payments as refund')
    .leftJoin('payments as sale', 'sale.id', 'refund.refundOf')
    .select(['refund.id', 'refund.amount', 'refund.paidAt', 'sale.instructorId'])
    .select(['sale.id as saleId', 'sale.amount as saleAmount', 'sale.paidAt as soldAt'])
    .where(datedIn(scope, 'refund', 'paidAt'))
    .where(isPaid('refund', 'refund'))
    .orderBy('refund.paidAt')
    .orderBy('refund.id')
    .$narrowType<{ paidAt: NotNull }>()
    .execute();
  return rows.map(({ id, amount, paidAt, instructorId, saleId, saleAmount, soldAt }) => ({
    id,
    amount,
    paidAt,
    day: dayAt(paidAt, scope.timeZone),
    sale:
      saleId === null || saleAmount === null || soldAt === null
        ? null
        : { id: saleId, instructorId, amount: saleAmount, day: dayAt(soldAt, scope.timeZone) },
  }));
}

/** By instructor. */
export async function netSalesIn(db: Db, scope: Scope): Promise<Map<string | null, number>> {
  const sums = await salesIn(db, scope)
    .select(({ fn }) => ['instructorId', fn.sum<number>('amount').as('amount')])
    .groupBy('instructorId')
    .execute();
  const net = new Map(sums.map(({ instructorId, amount }) => [instructorId, amount]));
  for (const { sale, amount } of await listRefunds(db, scope)) {
    if (sale) net.set(sale.instructorId, (net.get(sale.instructorId) ?? 0) - amount);
  }
  return net;
}

export type PaymentDetail = Pick<Row<'payments'>, 'id' | 'memberId' | 'passName' | 'method'>;

export async function findPaymentDetails(
  db: Db,
  ids: readonly string[],
): Promise<Map<string, PaymentDetail>> {
  const details = new Map<string, PaymentDetail>();
  for (const batch of inBatches(ids)) {
    const rows = await db
      .selectFrom('payments')
      .select(['id', 'memberId', 'passName', 'method'])
      .where('id', 'in', batch)
      .execute();
    for (const row of rows) details.set(row.id, row);
  }
  return details;
}

export const findSale = (db: Db, facilityId: string, id: string): Promise<{ id: string } | undefined> =>
  db
    .selectFrom('payments')
    .select('id')
    .where('id', '=', id)
    .where('facilityId', '=', facilityId)
    .where(isPaid('payments', 'purchase'))
    .executeTakeFirst();
