import type { Instant } from '@facility/domain/calendar';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';

export async function endCodesBy(db: Db, latest: Instant): Promise<void> {
  await db.updateTable('signInCodes').set({ expiresAt: latest }).where('expiresAt', '>', latest).execute();
}

export async function endTokensBy(db: Db, kind: Row<'tokens'>['kind'], latest: Instant): Promise<void> {
  await db
    .updateTable('tokens')
    .set({ expiresAt: latest })
    .where('kind', '=', kind)
    .where('expiresAt', '>', latest)
    .execute();
}
