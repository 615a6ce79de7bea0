import type { Instant } from '@facility/domain/calendar';
import type { Db } from '../../database/database';

/** No hold lasts, and no payment in doubt waits, beyond `latest`. */
export async function endPaymentWaitsBy(db: Db, latest: Instant): Promise<void> {
  await db.updateTable('holds').set({ expiresAt: latest }).where('expiresAt', '>', latest).execute();
  await db.updateTable('payments').set({ recheckAt: latest }).where('recheckAt', '>', latest).execute();
}
