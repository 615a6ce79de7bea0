// A departure is the account's own business: no query for staff reads it.
import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import type { Tx } from '../../database/database';
import type { Row } from '../../database/tables';

/** `column` holds a facility's id. */
export const notLeftBy = (userId: string, column: string): RawBuilder<SqlBool> =>
  sql`${sql.ref(column)} not in (select d."facilityId" from departures d where d."userId" = ${userId})`;

export async function saveDeparture(tx: Tx, departure: Row<'departures'>): Promise<void> {
  await tx
    .insertInto('departures')
    .values(departure)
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
