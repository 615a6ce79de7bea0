import type { Db, Tx } from '../../database/database';
import { newId } from '../../database/ids';
import type { NewRow, Row } from '../../database/tables';

export type WriteOff = Row<'writeOffs'>;

/** Earliest first. */
export const listWriteOffs = (db: Db, saleId: string): Promise<WriteOff[]> =>
  db.selectFrom('writeOffs').selectAll().where('saleId', '=', saleId).orderBy('id').execute();

export async function insertWriteOff(tx: Tx, writeOff: Omit<NewRow<'writeOffs'>, 'id'>): Promise<void> {
  await tx
    .insertInto('writeOffs')
    .values({ ...writeOff, id: newId() })
    .execute();
}

export async function deleteWriteOff(tx: Tx, id: string): Promise<void> {
  await tx.deleteFrom('writeOffs').where('id', '=', id).execute();
}
