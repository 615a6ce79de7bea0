import { offsetTableOf } from '@facility/domain/zones';
import type { Db, Tx } from '../../database/database';
import type { Row } from '../../database/tables';
import { toJson } from '../../database/tables/columns';

export interface ZoneInUse {
  facilityId: string;
  timeZone: string;
  offsets: Row<'zoneRules'>['offsets'] | null;
}

/** Every facility's, or one's. */
export const listZonesInUse = (db: Db, facilityId?: string): Promise<ZoneInUse[]> =>
  db
    .selectFrom('facilities')
    .leftJoin('zoneRules', 'zoneRules.facilityId', 'facilities.id')
    .select(['facilities.id as facilityId', 'timeZone', 'offsets'])
    .where((eb) => eb.and(facilityId ? { 'facilities.id': facilityId } : {}))
    .execute();

/** Notes that the facility's sessions are timed by this release's rules for the zone. */
export async function saveZoneRules(tx: Tx, facilityId: string, timeZone: string): Promise<void> {
  const offsets = toJson(offsetTableOf(timeZone));
  await tx
    .insertInto('zoneRules')
    .values({ facilityId, offsets })
    .onConflict((on) => on.column('facilityId').doUpdateSet({ offsets }))
    .execute();
}
