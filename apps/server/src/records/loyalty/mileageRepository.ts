import { fromBasisPoints, sum } from '@facility/domain/money';
import type { Db, Tx } from '../../database/database';
import { newId } from '../../database/ids';
import type { Row } from '../../database/tables';
import { addToMileage } from '../members/repository';

type MileageEntry = Pick<Row<'mileageEntries'>, 'memberId' | 'delta' | 'at'> &
  (
    | { reason: string }
    | { cause: 'imported' }
    | { cause: NonNullable<Row<'mileageEntries'>['cause']>; paymentId: string }
  );

/** The only way that a balance changes. Whoever spends mileage checks the balance under the person's lock. */
export async function addMileage(tx: Tx, entry: MileageEntry): Promise<void> {
  if (entry.delta === 0) return;
  await tx
    .insertInto('mileageEntries')
    .values({ reason: '', ...entry, id: newId() })
    .execute();
  await addToMileage(tx, entry.memberId, entry.delta);
}

export async function sumMileageGivenWith(db: Db, memberId: string, paymentIds: string[]): Promise<number> {
  const entries = await db
    .selectFrom('mileageEntries')
    .select('delta')
    .where('memberId', '=', memberId)
    .where('paymentId', 'in', paymentIds)
    .where('delta', '>', 0)
    .execute();
  return sum(entries.map(({ delta }) => delta));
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
): Promise<(Row<'mileageEntries'> & { passName: string | null })[]> =>
  db
    .selectFrom('mileageEntries')
    .leftJoin('payments', 'payments.id', 'mileageEntries.paymentId')
    .selectAll('mileageEntries')
    .select('payments.passName')
    .where('mileageEntries.memberId', '=', memberId)
    .$if(beforeId !== undefined, (query) => query.where('mileageEntries.id', '<', beforeId ?? ''))
    .orderBy('mileageEntries.id', 'desc')
    .limit(limit)
    .execute();
