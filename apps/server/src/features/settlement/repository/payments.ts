import { byInstructor, totalOf } from '@facility/domain/settlement/credited';
import type { Refund, Sale } from '@facility/domain/settlement/inputs';
import type { SaleKind } from '@facility/domain/settlement/payRule';
import { dayAt } from '@facility/domain/zones';
import type { NotNull } from 'kysely';
import type { Db } from '../../../database/database';
import { inBatches } from '../../../database/expressions';
import type { Row } from '../../../database/tables';
import type { Flag } from '../../../database/tables/columns';
import { creditsOf } from '../../../records/payments/credits';
import type { CreditColumns } from '../../../records/payments/credits';
import { readInParts } from './keptRows';
import { datedIn, dayFinder, isPaid, namesInstructor } from './scope';
import type { Scope } from './scope';

/** For some instructors, their own sales and every shared one. */
const salesIn = (db: Db, scope: Scope) =>
  db
    .selectFrom('payments')
    .where(datedIn(scope, 'payments', 'paidAt'))
    .where(isPaid('payments', 'purchase'))
    .where((eb) => eb.or([namesInstructor(scope, 'payments'), eb('shares', 'is not', null)]));

const kindOf = (renewal: Flag | null): SaleKind => (renewal === 1 ? 'renewal' : 'new');

/** Thousands of sales have a few credits between them, so each is read and held once. */
function creditsReader(): (row: CreditColumns) => Sale['credits'] {
  const known = new Map<string | null, Sale['credits']>();
  return (row) => {
    const key = row.shares ?? row.instructorId;
    const credits = known.get(key);
    if (credits) return credits;
    const read = creditsOf(row);
    known.set(key, read);
    return read;
  };
}

const selectSales = (query: ReturnType<typeof salesIn>) =>
  query
    .select(['id', 'instructorId', 'shares', 'renewal', 'amount', 'paidAt'])
    .orderBy('paidAt')
    .orderBy('id')
    .$narrowType<{ paidAt: NotNull }>()
    .execute();

function saleReader(scope: Scope): (row: Awaited<ReturnType<typeof selectSales>>[number]) => Sale {
  const dayOf = dayFinder(scope);
  const readCredits = creditsReader();
  return (row) => ({
    id: row.id,
    credits: readCredits(row),
    kind: kindOf(row.renewal),
    amount: row.amount,
    day: dayOf(row.paidAt),
  });
}

export async function listSales(
  db: Db,
  scope: Scope,
  part?: { skip: number; take: number },
): Promise<Sale[]> {
  const saleOf = saleReader(scope);
  if (part) return (await selectSales(salesIn(db, scope).limit(part.take).offset(part.skip))).map(saleOf);
  const read = async (days: Scope): Promise<Sale[]> => (await selectSales(salesIn(db, days))).map(saleOf);
  return readInParts(db, scope, { name: 'sales', read });
}

/** Always the whole facility's: an adjustment can name a sale that is credited to someone else. */
export async function listRefunds(db: Db, scope: Scope): Promise<Refund[]> {
  const rows = await db
    .selectFrom('payments as refund')
    .leftJoin('payments as sale', 'sale.id', 'refund.refundOf')
    .select([
      'refund.id',
      'refund.amount',
      'refund.paidAt',
      'sale.instructorId',
      'sale.shares',
      'sale.renewal',
    ])
    .select(['sale.id as saleId', 'sale.amount as saleAmount', 'sale.paidAt as soldAt'])
    .where(datedIn(scope, 'refund', 'paidAt'))
    .where(isPaid('refund', 'refund'))
    .orderBy('refund.paidAt')
    .orderBy('refund.id')
    .$narrowType<{ paidAt: NotNull }>()
    .execute();
  return rows.map(({ id, amount, paidAt, saleId, saleAmount, soldAt, ...sale }) => ({
    id,
    amount,
    paidAt,
    day: dayAt(paidAt, scope.timeZone),
    sale:
      saleId === null || saleAmount === null || soldAt === null
        ? null
        : {
            id: saleId,
            credits: creditsOf(sale),
            kind: kindOf(sale.renewal),
            amount: saleAmount,
            day: dayAt(soldAt, scope.timeZone),
          },
  }));
}

/** By instructor. The database adds up all but the shared sales, each of which is rounded on its own. */
export async function netSalesIn(db: Db, scope: Scope): Promise<Map<string | null, number>> {
  const sums = await salesIn(db, scope)
    .select(({ fn }) => ['instructorId', fn.sum<number>('amount').as('amount')])
    .where('shares', 'is', null)
    .groupBy('instructorId')
    .execute();
  const net = new Map(sums.map(({ instructorId, amount }) => [instructorId, amount]));
  const add = (instructorId: string, amount: number) =>
    net.set(instructorId, (net.get(instructorId) ?? 0) + amount);
  const shared = (await selectSales(salesIn(db, scope).where('shares', 'is not', null))).map(
    saleReader(scope),
  );
  for (const [instructorId, parts] of byInstructor(shared)) add(instructorId, totalOf(parts));
  for (const [instructorId, parts] of byInstructor(await listRefunds(db, scope)))
    add(instructorId, -totalOf(parts));
  return net;
}

export type PaymentDetail = Pick<Row<'payments'>, 'id' | 'memberId' | 'passName' | 'method'> & {
  isBalance: boolean;
};

export async function findPaymentDetails(
  db: Db,
  ids: readonly string[],
): Promise<Map<string, PaymentDetail>> {
  const details = new Map<string, PaymentDetail>();
  for (const batch of inBatches(ids)) {
    const rows = await db
      .selectFrom('payments as p')
      .leftJoin('payments as sale', 'sale.id', 'p.saleId')
      .select(['p.id', 'p.memberId', 'p.passName', 'p.method', 'p.paidAt', 'sale.paidAt as soldAt'])
      .where('p.id', 'in', batch)
      .execute();
    for (const { paidAt, soldAt, ...row } of rows) {
      details.set(row.id, { ...row, isBalance: soldAt !== null && soldAt !== paidAt });
    }
  }
  return details;
}

/** By the id of any of its payments. */
export const findSale = (db: Db, facilityId: string, id: string): Promise<{ id: string } | undefined> =>
  db
    .selectFrom('payments')
    .select(({ fn }) => fn.coalesce('saleId', 'id').as('id'))
    .where('id', '=', id)
    .where('facilityId', '=', facilityId)
    .where(isPaid('payments', 'purchase'))
    .executeTakeFirst();
