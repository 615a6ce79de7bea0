import type { Db } from '../../database/database';
import { LOCAL_REF_PREFIX } from '../../services/localPayments';

export async function hasStandInPayments(db: Db): Promise<boolean> {
  const payment = await db
    .selectFrom('payments')
    .select('id')
    .where((eb) =>
      eb.or([
        eb.and([eb('status', '=', 'paid'), eb('providerRef', 'like', `${LOCAL_REF_PREFIX}%`)]),
        eb('status', '=', 'pending'),
      ]),
    )
    .limit(1)
    .executeTakeFirst();
  return payment !== undefined;
}

/** Anyone could sign in as anyone in local mode, so nothing that it issued may work afterwards. */
export async function revokeLocalCredentials(db: Db, signingKey: string): Promise<void> {
  for (const table of ['tokens', 'signInCodes', 'attempts'] as const) await db.deleteFrom(table).execute();
  await db.updateTable('settings').set({ value: signingKey }).where('key', '=', 'signingKey').execute();
  await db.updateTable('settings').set({ value: 'live' }).where('key', '=', 'mode').execute();
}
