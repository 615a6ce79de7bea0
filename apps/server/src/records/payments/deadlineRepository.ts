import type { Instant } from '@facility/domain/calendar';
import type { Db } from '../../database/database';

/** No hold lasts beyond `latest`, or `latestOnPage` if its buyer is on a provider's page. */
export async function endHoldsBy(db: Db, latest: Instant, latestOnPage: Instant): Promise<void> {
  const pullIn = (expiresAt: Instant) =>
    db.updateTable('holds').set({ expiresAt }).where('expiresAt', '>', expiresAt);
  await pullIn(latest).where('payUrl', 'is', null).execute();
  await pullIn(latestOnPage).where('payUrl', 'is not', null).execute();
}
