import type { NameLists } from '@facility/domain/payRules/names';
import { found } from '@facility/domain/refusal';
import type { PayRuleTerms } from '@facility/domain/settlement/payRule';
import type { Db } from '../../database/database';
import { listClassTypeRows } from '../catalog/repository';
import { listInstructors } from '../staff/instructorRepository';

export const listNameable = async (db: Db, facilityId: string): Promise<NameLists> => ({
  classTypes: await listClassTypeRows(db, facilityId),
  instructors: await listInstructors(db, facilityId),
});

/** Every class type and instructor that the rules name is the facility's own. */
export async function assertNamedExist(
  db: Db,
  facilityId: string,
  rules: readonly PayRuleTerms[],
): Promise<void> {
  const { classTypes, instructors } = await listNameable(db, facilityId);
  const lists = [
    ['classTypeIds', 'class type', classTypes],
    ['salesOf', 'instructor', instructors],
  ] as const;
  for (const [field, thing, rows] of lists) {
    const known = new Map(rows.map((row) => [row.id, row]));
    rules.forEach((rule, index) => {
      for (const id of rule[field] ?? []) found(known.get(id), thing, `rules.${index}.${field}`);
    });
  }
}
