import { fromBasisPoints } from '@facility/domain/money';
import type { Db, Tx } from '../../database/database';
import { newId } from '../../database/ids';
import type { NewRow, Row } from '../../database/tables';
import { addToMileage } from '../members/repository';

/** The only way that a balance changes. Whoever spends mileage checks the balance under the person's lock. */
export async function addMileage(tx: Tx, entry: Omit<NewRow<'mileageEntries'>, 'id'>): Promise<void> {
  if (entry.delta === 0) return;
  await tx
    .insertInto('mileageEntries')
    .values({ ...entry, id: newId() })
    .execute();
  await addToMileage(tx, entry.memberId, entry.delta);
}

/** The percentage of each payment that the member's level earns. */
export async function mileageRateOf(db: Db, memberId: string): Promise<number> {
  const level = await db
    .selectFrom('members')
    .innerJoin('levels', 'levels.id', 'members.levelId')
    .select('levels.mileageBasisPoints')
    .where('members.id', '=', memberId)
    .where('levels.archivedAt', 'is', null)
    .executeTakeFirst();
  return fromBasisPoints(level?.mileageBasisPoints ?? 0);
}

/** Latest first. */
export const listMileageEntries = (
  db: Db,
  memberId: string,
  beforeId: string | undefined,
  limit: number,
): Promise<Row<'mileageEntries'>[]> =>
  db
    .selectFrom('mileageEntries')
    .selectAll()
    .where('memberId', '=', memberId)
    .$if(beforeId !== undefined, (query) => query.where('id', '<', beforeId ?? ''))
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
