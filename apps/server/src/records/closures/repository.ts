import { addDays } from '@facility/domain/calendar';
import type { Day } from '@facility/domain/calendar';
import { found } from '@facility/domain/refusal';
import type { Db, Tx } from '../../database/database';
import type { NewRow, Row, RowChanges } from '../../database/tables';
import { toJson } from '../../database/tables/columns';
import { updateFacility } from '../facilities/repository';

export type Closure = Row<'closures'>;

export async function insertClosure(tx: Tx, closure: NewRow<'closures'>): Promise<void> {
  await tx.insertInto('closures').values(closure).execute();
}

export async function updateClosure(tx: Tx, id: string, changes: RowChanges<'closures'>): Promise<void> {
  await tx.updateTable('closures').set(changes).where('id', '=', id).execute();
}

export async function getClosure(db: Db, facilityId: string, id: string): Promise<Closure> {
  const closure = db
    .selectFrom('closures')
    .selectAll()
    .where('facilityId', '=', facilityId)
    .where('id', '=', id);
  return found(await closure.executeTakeFirst(), 'closure');
}

/** Those that last until `day` or longer, in order. A withdrawn one is left out once that has been carried out. */
export const listClosures = (db: Db, facilityId: string, day: Day): Promise<Closure[]> =>
  db
    .selectFrom('closures')
    .selectAll()
    .where('facilityId', '=', facilityId)
    .where('endsOn', '>=', day)
    .where((eb) => eb('endsOn', '>=', eb.ref('startsOn')).or('finishedAt', 'is', null))
    .orderBy('startsOn')
    .execute();

/** A job that is resumed late still needs the closures of its own day. */
const DAYS_KEPT = 90;

/** After any change to a closure's days. */
export async function copyClosedDays(tx: Tx, facilityId: string, today: Day): Promise<void> {
  const closedDays = (await listClosures(tx, facilityId, addDays(today, -DAYS_KEPT)))
    .filter(({ startsOn, endsOn }) => startsOn <= endsOn)
    .map(({ startsOn, endsOn, extendsPasses }) => ({ startsOn, endsOn, extendsPasses: extendsPasses === 1 }));
  await updateFacility(tx, facilityId, { closedDays: toJson(closedDays) });
}
