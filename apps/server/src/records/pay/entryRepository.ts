import type { Tx } from '../../database/database';
import type { NewRow, Row } from '../../database/tables';

export async function insertAdjustment(tx: Tx, row: NewRow<'adjustments'>): Promise<void> {
  await tx.insertInto('adjustments').values(row).execute();
}

export const deleteAdjustment = (
  tx: Tx,
  key: Pick<Row<'adjustments'>, 'id' | 'facilityId' | 'instructorId' | 'month'>,
): Promise<Pick<Row<'adjustments'>, 'id' | 'backPay'> | undefined> =>
  tx
    .deleteFrom('adjustments')
    .where((eb) => eb.and(key))
    .returning(['id', 'backPay'])
    .executeTakeFirst();

export async function insertAdvance(tx: Tx, row: NewRow<'advances'>): Promise<void> {
  await tx.insertInto('advances').values(row).execute();
}

export const deleteAdvance = (
  tx: Tx,
  key: StatementKey & { id: string },
): Promise<{ id: string } | undefined> =>
  tx
    .deleteFrom('advances')
    .where((eb) => eb.and(key))
    .returning('id')
    .executeTakeFirst();

export async function insertExpenses(tx: Tx, rows: NewRow<'expenses'>[]): Promise<void> {
  if (rows.length > 0) await tx.insertInto('expenses').values(rows).execute();
}

export type ExpenseKey = Pick<Row<'expenses'>, 'id' | 'facilityId' | 'month'>;

export const updateExpense = (
  tx: Tx,
  key: ExpenseKey,
  entry: Pick<Row<'expenses'>, 'label' | 'amount'>,
): Promise<Omit<Row<'expenses'>, 'facilityId'> | undefined> =>
  tx
    .updateTable('expenses')
    .set(entry)
    .where((eb) => eb.and(key))
    .returningAll()
    .executeTakeFirst();

export const deleteExpense = (tx: Tx, key: ExpenseKey): Promise<{ id: string } | undefined> =>
  tx
    .deleteFrom('expenses')
    .where((eb) => eb.and(key))
    .returning('id')
    .executeTakeFirst();

export type StatementKey = Pick<Row<'payouts'>, 'facilityId' | 'month' | 'instructorId'>;

export async function savePayout(tx: Tx, row: NewRow<'payouts'>): Promise<void> {
  const { paidOn, markedBy, markedAt } = row;
  await tx
    .insertInto('payouts')
    .values(row)
    .onConflict((clash) =>
      clash.columns(['facilityId', 'month', 'instructorId']).doUpdateSet({ paidOn, markedBy, markedAt }),
    )
    .execute();
}

export async function deletePayout(tx: Tx, key: StatementKey): Promise<void> {
  await tx
    .deleteFrom('payouts')
    .where((eb) => eb.and(key))
    .execute();
}
