import type { Instant, Span } from '@facility/domain/calendar';
import { amountsOf } from '@facility/domain/payRules/amounts';
import { sql } from 'kysely';
import type { Db } from '../../database/database';
import { listRates } from '../../records/pay/ruleRepository';

/** A failed payment moved no money, so it does not count. */
export async function hasPayments(db: Db, facilityId: string): Promise<boolean> {
  const payment = await db
    .selectFrom('payments')
    .select('id')
    .where('facilityId', '=', facilityId)
    .where('status', '<>', 'failed')
    .limit(1)
    .executeTakeFirst();
  return payment !== undefined;
}

export const findKoreanWithholder = (db: Db, facilityId: string): Promise<{ name: string } | undefined> =>
  db
    .selectFrom('instructors')
    .select('name')
    .where('facilityId', '=', facilityId)
    .where('withholdingKind', '=', 'koreanFreelancer')
    .orderBy('id')
    .executeTakeFirst();

/** With the pay rules', every amount that can exist before a facility's first payment. Each area shifts its own in `currencyRepository`. */
const AMOUNT_COLUMNS = [
  { table: 'passTypes', column: 'price' },
  { table: 'adjustments', column: 'amount' },
  { table: 'advances', column: 'amount' },
  { table: 'expenses', column: 'amount' },
  { table: 'coupons', column: 'discountAmount' },
  { table: 'memberships', column: 'value' },
  { table: 'memberships', column: 'visitValue' },
  { table: 'memberships', column: 'movedValue' },
  { table: 'members', column: 'mileage' },
];

/** The largest of the facility's amounts, whatever its sign. */
export async function findLargestAmount(db: Db, facilityId: string): Promise<number> {
  const amounts = AMOUNT_COLUMNS.map(
    ({ table, column }) =>
      sql`select abs(${sql.ref(column)}) as size from ${sql.table(table)} where "facilityId" = ${facilityId}`,
  );
  const { rows } = await sql<{ largest: number | null }>`
    select max(size) as largest from (${sql.join(amounts, sql` union all `)}) as amounts`.execute(db);
  const inRates = (await listRates(db, facilityId)).flatMap(amountsOf);
  return inRates.reduce((largest, amount) => Math.max(largest, amount), rows[0]?.largest ?? 0);
}

export const listSessionTimes = (db: Db, facilityId: string): Promise<(Span & { id: string })[]> =>
  db
    .selectFrom('sessions')
    .select(['id', 'startsAt', 'endsAt'])
    .where('facilityId', '=', facilityId)
    .execute();

export const listPaymentTimes = (
  db: Db,
  facilityId: string,
  until: Instant,
): Promise<{ id: string; paidAt: Instant }[]> =>
  db
    .selectFrom('payments')
    .select(['id', 'paidAt'])
    .where('facilityId', '=', facilityId)
    .where('paidAt', '<', until)
    .$narrowType<{ paidAt: Instant }>()
    .execute();
