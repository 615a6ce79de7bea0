// What has been done since about a locked month. Its own record stays as it is.
import type { Month } from '@facility/domain/calendar';
import type { PayRule } from '@facility/domain/settlement/payRule';
import { dayAt } from '@facility/domain/zones';
import type { z } from 'zod';
import type { Db, Tx } from '../../database/database';
import { fromJson, toJson } from '../../database/tables/columns';
import type { Facility } from '../facilities/facility';
import type { StatementKey } from './entryRepository';
import { namesOfLiving } from './lockedRepository';
import type { correctionView } from './schemas';

export type Correction = z.infer<typeof correctionView>;

/** The adjustments that name one of these months, back pay among them, oldest first. */
export async function listCorrections(
  db: Db,
  facility: Facility,
  instructorId: string,
  months: readonly Month[],
): Promise<Correction[]> {
  if (months.length === 0) return [];
  const rows = await db
    .selectFrom('adjustments')
    .selectAll()
    .where('facilityId', '=', facility.id)
    .where('instructorId', '=', instructorId)
    .where('correctsMonth', 'in', months)
    .$narrowType<{ correctsMonth: Month }>()
    .orderBy('id')
    .execute();
  if (rows.length === 0) return [];
  const authors = await namesOfLiving(db, facility.id, [
    ...new Set(rows.map((row) => row.createdBy)),
  ]).execute();
  return rows.map(({ id, month, correctsMonth, amount, reason, backPay, createdBy, createdAt }) => ({
    ...{ id, month, correctsMonth, amount, reason },
    backPay: backPay ? fromJson(backPay) : undefined,
    authorName: authors.find((author) => author.id === createdBy)?.name ?? null,
    day: dayAt(createdAt, facility.timeZone),
  }));
}

export async function saveCorrectedCommissions(tx: Tx, key: StatementKey, rules: PayRule[]): Promise<void> {
  const commissionRules = toJson(rules);
  await tx
    .insertInto('correctedCommissions')
    .values({ ...key, commissionRules })
    .onConflict((clash) =>
      clash.columns(['facilityId', 'month', 'instructorId']).doUpdateSet({ commissionRules }),
    )
    .execute();
}
