import type { Month } from '@facility/domain/calendar';
import type { Db } from '../../../database/database';
import { living } from '../../../records/pay/lockedRepository';

/** Looks up members and users by id. Whoever has deleted their account is left out. */
export type NameSource = (ids: readonly string[]) => Promise<{ id: string; name: string | null }[]>;

export const currentNames =
  (db: Db): NameSource =>
  (ids) =>
    living(db, ids).execute();

export const namesAtLock =
  (db: Db, facilityId: string, month: Month): NameSource =>
  (ids) =>
    db
      .selectFrom('lockedNames')
      .select(['personId as id', 'name'])
      .where('facilityId', '=', facilityId)
      .where('month', '=', month)
      .where('personId', 'in', ids)
      .execute();
