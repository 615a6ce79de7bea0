import { found } from '@facility/domain/refusal';
import { sql } from 'kysely';
import type { Db, Tx } from '../../database/database';
import { inBatches } from '../../database/expressions';
import type { NewRow, Row, RowChanges } from '../../database/tables';
import { removeJob } from '../jobs/repository';
import type { Part } from './parts';

export type Import = Row<'imports'>;
export type ImportedRecord = Row<'importedRecords'>;

export const importJobOf = (subjectId: string) => ({ kind: 'import', subjectId }) as const;

export const findImport = (db: Db, facilityId: string, id: string): Promise<Import | undefined> =>
  db
    .selectFrom('imports')
    .selectAll()
    .where('id', '=', id)
    .where('facilityId', '=', facilityId)
    .executeTakeFirst();

export const getImport = async (db: Db, facilityId: string, id: string): Promise<Import> =>
  found(await findImport(db, facilityId, id), 'import');

/** Latest first, without drafts. */
export const listImports = (
  db: Db,
  facilityId: string,
  { skip, take }: { skip: number; take: number },
): Promise<Import[]> =>
  db
    .selectFrom('imports')
    .selectAll()
    .where('facilityId', '=', facilityId)
    .where('state', '<>', 'draft')
    .orderBy('id', 'desc')
    .limit(take)
    .offset(skip)
    .execute();

export const listDrafts = (db: Db): Promise<Pick<Import, 'id' | 'facilityId' | 'userId'>[]> =>
  db.selectFrom('imports').select(['id', 'facilityId', 'userId']).where('state', '=', 'draft').execute();

export async function insertImport(tx: Tx, row: NewRow<'imports'>): Promise<void> {
  await tx.insertInto('imports').values(row).execute();
}

export async function updateImport(tx: Tx, id: string, changes: RowChanges<'imports'>): Promise<void> {
  await tx.updateTable('imports').set(changes).where('id', '=', id).execute();
}

/** Its parts go first. */
export async function deleteImport(tx: Tx, id: string): Promise<void> {
  await tx.deleteFrom('imports').where('id', '=', id).execute();
}

export async function deleteDraft(tx: Tx, id: string): Promise<void> {
  await deleteParts(tx, id);
  await deleteImport(tx, id);
  await removeJob(tx, importJobOf(id));
}

export async function insertParts(tx: Tx, importId: string, parts: Part[]): Promise<void> {
  // A few at a time, since the database copies all of a statement's values.
  const rows = parts.map((part) => ({ importId, ...part }));
  for (const batch of inBatches(rows, 20)) {
    await tx.insertInto('importParts').values(batch).execute();
  }
}

/** All of them, unless told which. */
export async function deleteParts(
  tx: Tx,
  importId: string,
  lists?: Part['list'][],
  position?: number,
): Promise<void> {
  let query = tx.deleteFrom('importParts').where('importId', '=', importId);
  if (lists) query = query.where('list', 'in', lists);
  if (position !== undefined) query = query.where('position', '=', position);
  await query.execute();
}

export async function findPart(
  db: Db,
  importId: string,
  list: Part['list'],
  position = 0,
): Promise<Buffer | undefined> {
  const part = await db
    .selectFrom('importParts')
    .select('bytes')
    .where('importId', '=', importId)
    .where('list', '=', list)
    .where('position', '=', position)
    .executeTakeFirst();
  return part?.bytes;
}

export async function insertImportedRecords(tx: Tx, records: ImportedRecord[]): Promise<void> {
  for (const batch of inBatches(records)) await tx.insertInto('importedRecords').values(batch).execute();
}

export const takeImportedRecords = (tx: Tx, importId: string, batch: number): Promise<ImportedRecord[]> =>
  tx
    .deleteFrom('importedRecords')
    .where('importId', '=', importId)
    .where('batch', '=', batch)
    .returningAll()
    .execute();

export const listPassesOnHold = (
  db: Db,
  importId: string,
  { skip, take }: { skip: number; take: number },
): Promise<{ memberId: string; name: string; membershipId: string; passName: string }[]> =>
  db
    .selectFrom('importedRecords as made')
    .innerJoin('memberships as pass', 'pass.id', 'made.membershipId')
    .innerJoin('members', 'members.id', 'pass.memberId')
    .select(['pass.memberId', 'members.name', 'pass.id as membershipId', 'pass.name as passName'])
    .where('made.importId', '=', importId)
    .where('made.wasOnHold', '=', sql.lit(1))
    .where('members.deletedAt', 'is', null)
    .orderBy('made.batch')
    .orderBy('made.position')
    .limit(take)
    .offset(skip)
    .execute();
