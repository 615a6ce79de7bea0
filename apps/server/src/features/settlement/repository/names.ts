import type { Month } from '@facility/domain/calendar';
import type { Db } from '../../../database/database';
import { namesOfLiving } from '../../../records/pay/lockedRepository';
import type { Reading } from '../books';

/** Looks up members and users by id. Whoever has deleted their account is left out. */
export type NameSource = (ids: readonly string[]) => Promise<{ id: string; name: string | null }[]>;

export const currentNames =
  ({ db, facility }: Reading): NameSource =>
  (ids) =>
    namesOfLiving(db, facility.id, ids).execute();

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
