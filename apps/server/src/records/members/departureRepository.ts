// A departure is the account's own business: no answer to staff shows it.
import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import type { Db, Tx } from '../../database/database';
import type { Row } from '../../database/tables';
import { getUser } from '../accounts/repository';

/** `column` holds a facility's id, and is named with its table. */
export const notLeftBy = (userId: string, column: `${string}.facilityId`): RawBuilder<SqlBool> =>
  sql`not exists (select 1 from departures d where d."userId" = ${userId} and d."facilityId" = ${sql.ref(column)})`;

export const findDeparture = (
  db: Db,
  userId: string,
  facilityId: string,
): Promise<Row<'departures'> | undefined> =>
  db
    .selectFrom('departures')
    .selectAll()
    .where('userId', '=', userId)
    .where('facilityId', '=', facilityId)
    .executeTakeFirst();

export async function saveDeparture(
  tx: Tx,
  departure: Omit<Row<'departures'>, 'phone' | 'email'>,
): Promise<void> {
  const { phone, email } = await getUser(tx, departure.userId);
  await tx
    .insertInto('departures')
    .values({ ...departure, phone, email })
    .onConflict((clash) => clash.doNothing())
    .execute();
}

/** Whether there was one. */
export async function deleteDeparture(tx: Tx, userId: string, facilityId: string): Promise<boolean> {
  const { numDeletedRows } = await tx
    .deleteFrom('departures')
    .where('userId', '=', userId)
    .where('facilityId', '=', facilityId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
