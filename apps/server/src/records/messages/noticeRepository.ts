import type { Tx } from '../../database/database';
import type { Row } from '../../database/tables';

type Wording = Pick<Row<'notices'>, 'title' | 'body'>;

export async function insertNotice(tx: Tx, notice: Row<'notices'>): Promise<void> {
  await tx.insertInto('notices').values(notice).execute();
}

export const updateNotice = (
  tx: Tx,
  facilityId: string,
  noticeId: string,
  wording: Wording,
): Promise<{ id: string } | undefined> =>
  tx
    .updateTable('notices')
    .set(wording)
    .where('id', '=', noticeId)
    .where('facilityId', '=', facilityId)
    .returning('id')
    .executeTakeFirst();

export const deleteNotice = (
  tx: Tx,
  facilityId: string,
  noticeId: string,
): Promise<{ id: string } | undefined> =>
  tx
    .deleteFrom('notices')
    .where('id', '=', noticeId)
    .where('facilityId', '=', facilityId)
    .returning('id')
    .executeTakeFirst();

export async function insertRead(tx: Tx, read: Row<'noticeReads'>): Promise<void> {
  await tx
    .insertInto('noticeReads')
    .values(read)
    .onConflict((clash) => clash.doNothing())
    .execute();
}
