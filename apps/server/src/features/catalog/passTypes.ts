import { found, invalid } from '@facility/domain/refusal';
import type { Context } from '../../context';
import type { Db, Tx } from '../../database/database';
import { newId } from '../../database/ids';
import type { Row } from '../../database/tables';
import { fromJson, toFlag, toJson } from '../../database/tables/columns';
import type { StaffActor } from '../../http/access';
import { archivedAt, assertFitsAmong } from '../../records/catalog/entries';
import { availabilityOfRow } from '../../records/catalog/onSale';
import { listClassTypeRows, listPassTypeRows, savePassType } from '../../records/catalog/repository';
import { lockFacility } from '../../records/facilities/facility';
import { coverFirstClasses } from '../../records/passes/bulkRepository';
import type { NewPassType, PassTypeChanges, PassTypeView } from './schemas';

type PassType = Row<'passTypes'>;

const toView = (row: PassType, classTypes: Row<'classTypes'>[]): PassTypeView => ({
  ...row,
  allowedClassTypeIds: fromJson(row.allowedClassTypeIds),
  deskOnly: row.deskOnly === 1,
  firstTimersOnly: row.firstTimersOnly === 1,
  archived: row.archivedAt !== null,
  availability: availabilityOfRow(row, classTypes),
});

export async function listPassTypes(db: Db, facilityId: string): Promise<PassTypeView[]> {
  const classTypes = await listClassTypeRows(db, facilityId);
  return (await listPassTypeRows(db, facilityId)).map((row) => toView(row, classTypes));
}

function sizeOf({ kind, sessions = null, days = null }: NewPassType): Pick<PassType, 'sessions' | 'days'> {
  if (kind === 'oneTime') return { sessions: 1, days: null };
  if (kind === 'sessions' && sessions === null) {
    throw invalid('sessionsRequired', 'sessions');
  }
  if (days === null) throw invalid('daysRequired', 'days');
  return { sessions: kind === 'sessions' ? sessions : null, days };
}

async function save(
  tx: Tx,
  entry: Pick<PassType, 'id' | 'facilityId' | 'archivedAt'>,
  terms: NewPassType,
  all: PassType[],
): Promise<PassTypeView> {
  const classTypes = await listClassTypeRows(tx, entry.facilityId);
  const allowed = [...new Set(terms.allowedClassTypeIds)];
  for (const classTypeId of allowed) {
    found(
      classTypes.find(({ id }) => id === classTypeId),
      'class type',
      'allowedClassTypeIds',
    );
  }
  const { name, kind, price, deskOnly = false, firstTimersOnly = false } = terms;
  const row = {
    ...entry,
    name,
    kind,
    price,
    ...sizeOf(terms),
    allowedClassTypeIds: toJson(allowed),
    deskOnly: toFlag(deskOnly),
    firstTimersOnly: toFlag(firstTimersOnly),
  };
  assertFitsAmong(row, all, 'pass');
  await savePassType(tx, row);
  if (all.some(({ id, allowedClassTypeIds }) => id === row.id && allowedClassTypeIds === '[]'))
    await coverFirstClasses(tx, row);
  return toView(row, classTypes);
}

export function createPassType(
  { database }: Context,
  actor: StaffActor,
  input: NewPassType,
): Promise<PassTypeView> {
  return database.write(async (tx) => {
    const { id: facilityId } = await lockFacility(tx, actor.facility.id, 'exclusive');
    const all = await listPassTypeRows(tx, facilityId);
    return save(tx, { id: newId(), facilityId, archivedAt: null }, input, all);
  });
}

/** Passes that are already sold keep the terms they were sold with. */
export function changePassType(
  { database, clock }: Context,
  actor: StaffActor,
  passTypeId: string,
  changes: PassTypeChanges,
): Promise<PassTypeView> {
  return database.write(async (tx) => {
    const { id: facilityId } = await lockFacility(tx, actor.facility.id, 'exclusive');
    const all = await listPassTypeRows(tx, facilityId);
    const before = found(
      all.find(({ id }) => id === passTypeId),
      'pass type',
    );
    const entry = {
      id: passTypeId,
      facilityId,
      archivedAt: archivedAt(before, changes.archived, clock.now()),
    };
    return save(tx, entry, { ...toView(before, []), ...changes }, all);
  });
}
