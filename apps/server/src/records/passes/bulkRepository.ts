// Many carried-over passes in a few statements, for an import. The caller holds the facility's exclusive lock.
import type { Instant } from '@facility/domain/calendar';
import type { DayRange } from '@facility/domain/passes/status';
import type { Tx } from '../../database/database';
import { inBatches } from '../../database/expressions';
import { newId } from '../../database/ids';
import type { NewRow, Row } from '../../database/tables';
import { recordActivity } from '../activity/repository';
import type { Author } from '../activity/repository';
import { aboutPass, issuingOf } from './passEntry';

export async function insertPasses(
  tx: Tx,
  passes: { row: NewRow<'memberships'>; freezes: DayRange[] }[],
  by: Author,
): Promise<void> {
  const rows = passes.map(({ row }) => row);
  for (const batch of inBatches(rows)) await tx.insertInto('memberships').values(batch).execute();
  const freezes = passes.flatMap(({ row: { id: membershipId, createdAt }, freezes: ranges }) =>
    ranges.map((range) => ({ id: newId(), membershipId, createdAt, ...range })),
  );
  for (const batch of inBatches(freezes)) await tx.insertInto('freezes').values(batch).execute();
  await recordActivity(
    tx,
    rows.map((row) => issuingOf(row, by)),
  );
}

/** For passes with no booking and no sale. */
export async function voidPasses(tx: Tx, ids: string[], by: Author, now: Instant): Promise<void> {
  if (ids.length === 0) return;
  const voided = await tx
    .updateTable('memberships')
    .set({ state: 'voided', endedAt: now })
    .where('id', 'in', ids)
    .where('state', '=', 'active')
    .returningAll()
    .execute();
  await recordActivity(
    tx,
    voided.map((pass) => ({
      what: { code: 'pass.ended', passName: pass.name, state: 'voided' } as const,
      by,
      at: now,
      ...aboutPass(pass),
    })),
  );
}

/** A pass that was imported before there was any class takes the first ones that its type is given. */
export async function coverFirstClasses(tx: Tx, passType: Row<'passTypes'>): Promise<void> {
  await tx
    .updateTable('memberships')
    .set({ allowedClassTypeIds: passType.allowedClassTypeIds })
    .where('facilityId', '=', passType.facilityId)
    .where('passTypeId', '=', passType.id)
    .where('allowedClassTypeIds', '=', '[]')
    .execute();
}
