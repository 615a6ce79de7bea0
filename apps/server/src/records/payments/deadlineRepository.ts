import type { Instant } from '@facility/domain/calendar';
import type { Db } from '../../database/database';

/** No hold lasts beyond `latest`. */
export async function endHoldsBy(db: Db, latest: Instant): Promise<void> {
  await db.updateTable('holds').set({ expiresAt: latest }).where('expiresAt', '>', latest).execute();
}
