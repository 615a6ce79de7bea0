import type { Db, Tx } from '../../database/database';
import type { Row } from '../../database/tables';

export type BankAccount = Row<'bankAccounts'>;

export const findBankAccount = (db: Db, instructorId: string): Promise<BankAccount | undefined> =>
  db.selectFrom('bankAccounts').selectAll().where('instructorId', '=', instructorId).executeTakeFirst();

export const listBankAccounts = (db: Db, facilityId: string): Promise<BankAccount[]> =>
  db.selectFrom('bankAccounts').selectAll().where('facilityId', '=', facilityId).execute();

export async function saveBankAccount(tx: Tx, account: BankAccount): Promise<void> {
  const { instructorId, facilityId, ...details } = account;
  await tx
    .insertInto('bankAccounts')
    .values(account)
    .onConflict((clash) => clash.column('instructorId').doUpdateSet(details))
    .execute();
}

export async function deleteBankAccount(tx: Tx, instructorId: string): Promise<void> {
  await tx.deleteFrom('bankAccounts').where('instructorId', '=', instructorId).execute();
}
