import { conflict, found } from '@facility/domain/refusal';
import { CLASS_COLOURS } from '@facility/domain/vocabulary';
import type { Context } from '../../context';
import type { Db, Tx } from '../../database/database';
import { newId } from '../../database/ids';
import type { Row } from '../../database/tables';
import { toJson } from '../../database/tables/columns';
import type { StaffActor } from '../../http/access';
import { archivedAt, assertFitsAmong } from '../../records/catalog/entries';
import { hasSessions, listClassTypeRows, saveClassType } from '../../records/catalog/repository';
import { lockFacility } from '../../records/facilities/facility';
import type { Facility } from '../../records/facilities/facility';
import { updateFacility } from '../../records/facilities/repository';
import type { ClassTypeChanges, ClassTypeView, NewClassType } from './schemas';

type ClassType = Row<'classTypes'>;

const toView = (row: ClassType): ClassTypeView => ({ ...row, archived: row.archivedAt !== null });

export const listClassTypes = async (db: Db, facilityId: string): Promise<ClassTypeView[]> =>
  (await listClassTypeRows(db, facilityId)).map(toView);

async function save(tx: Tx, facility: Facility, row: ClassType, all: ClassType[]): Promise<ClassTypeView> {
  assertFitsAmong(row, all, 'class type');
  await saveClassType(tx, row);
  // Otherwise Discover's sport filter would hide a facility that teaches it.
  if (row.archivedAt === null && !facility.sports.includes(row.sport)) {
    await updateFacility(tx, facility.id, { sports: toJson([...facility.sports, row.sport]) });
  }
  return toView(row);
}

export function createClassType(
  { database }: Context,
  actor: StaffActor,
  input: NewClassType,
): Promise<ClassTypeView> {
  return database.write(async (tx) => {
    const facility = await lockFacility(tx, actor.facility.id, 'exclusive');
    const all = await listClassTypeRows(tx, facility.id);
    const { minutes = 60, colour = CLASS_COLOURS[all.length % CLASS_COLOURS.length] ?? 'violet' } = input;
    const row = { ...input, minutes, colour, id: newId(), facilityId: facility.id, archivedAt: null };
    return save(tx, facility, row, all);
  });
}

/** Sessions that exist keep their own length and capacity. */
export function changeClassType(
  { database, clock }: Context,
  actor: StaffActor,
  classTypeId: string,
  { archived, ...changes }: ClassTypeChanges,
): Promise<ClassTypeView> {
  return database.write(async (tx) => {
    const facility = await lockFacility(tx, actor.facility.id, 'exclusive');
    const all = await listClassTypeRows(tx, facility.id);
    const before = found(
      all.find(({ id }) => id === classTypeId),
      'class type',
    );
    const row = { ...before, ...changes, archivedAt: archivedAt(before, archived, clock.now()) };
    if (row.kind !== before.kind && (await hasSessions(tx, before))) {
      throw conflict('kindFixed', 'kind');
    }
    return save(tx, facility, row, all);
  });
}
