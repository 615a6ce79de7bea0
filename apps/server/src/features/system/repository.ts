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
