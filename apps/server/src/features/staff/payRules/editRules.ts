import { changesBetween } from '@facility/domain/payRules/difference';
import { applyEdit } from '@facility/domain/payRules/edits';
import type { RuleEdit } from '@facility/domain/payRules/edits';
import { conflict } from '@facility/domain/refusal';
import type { Context } from '../../../context';
import type { Db } from '../../../database/database';
import { newId } from '../../../database/ids';
import type { Row } from '../../../database/tables';
import type { StaffActor } from '../../../http/access';
import { lockFacility } from '../../../records/facilities/facility';
import type { Facility } from '../../../records/facilities/facility';
import type { PlanChange } from '../../../records/pay/backPay';
import { getPayPlan, listRates, saveTimelines } from '../../../records/pay/ruleRepository';
import { assertNamedExist } from '../../../records/pay/ruleSubjects';
import { getInstructor } from '../../../records/staff/instructorRepository';
import { postBackPay } from './backPay';
import { recordRateChanges } from './history';
import type { PayWrite } from './history';
import { readPayTerms, versionOf } from './payTerms';
import type { PayTermsView } from './payTerms';

/** A settlement and the list of instructors read all of a facility's rules at once. */
const MAX_RULE_PARTS = 50_000;

export type VersionedEdit = RuleEdit & { version?: string };

/** The lock is exclusive because each of these reads a list, and then writes what follows from it. */
export const writeStaff = <T>(
  { database, clock }: Context,
  actor: StaffActor,
  work: (write: PayWrite) => Promise<T>,
): Promise<T> =>
  database.write(async (tx) => {
    const facility = await lockFacility(tx, actor.facility.id, 'exclusive');
    return work({ tx, facility, userId: actor.userId, now: clock.now() });
  });

/** The instructor's plan as it is, and as the edit would leave it. */
export async function planEdit(
  db: Db,
  facility: Facility,
  instructor: Row<'instructors'>,
  edit: VersionedEdit,
): Promise<PlanChange> {
  const before = await getPayPlan(db, instructor);
  if (edit.version !== undefined && edit.version !== versionOf(before)) throw conflict('rulesChanged');
  const after = applyEdit(before, edit, { ...facility, newId });
  if ('rules' in edit) await assertNamedExist(db, facility.id, edit.rules);
  return { before, after };
}

async function assertWithinLimit(db: Db, facilityId: string): Promise<void> {
  const parts = (await listRates(db, facilityId)).reduce(
    (count, { ids, terms: { classTypeIds = [], salesOf = [] } }) =>
      count + ids.length * (1 + classTypeIds.length + salesOf.length),
    0,
  );
  if (parts > MAX_RULE_PARTS) throw conflict({ code: 'tooManyRules', limit: MAX_RULE_PARTS });
}

export async function saveEdit(
  write: PayWrite,
  instructor: Row<'instructors'>,
  edit: VersionedEdit,
): Promise<void> {
  const { tx, facility } = write;
  const { before, after } = await planEdit(tx, facility, instructor, edit);
  await saveTimelines(tx, instructor, before.timelines, after.timelines);
  if ('rules' in edit) await assertWithinLimit(tx, facility.id);
  await postBackPay(write, instructor.id, { before, after });
  // The history tells what was agreed, which holds if the last day moves.
  const staying = { lastDay: null, absences: [] };
  const changes = changesBetween({ ...before, ...staying }, { ...after, ...staying }, 'agreed');
  await recordRateChanges(write, instructor.id, changes);
}

export const editPayRules = (
  context: Context,
  actor: StaffActor,
  instructorId: string,
  edit: VersionedEdit,
): Promise<PayTermsView> =>
  writeStaff(context, actor, async (write) => {
    await saveEdit(write, await getInstructor(write.tx, write.facility.id, instructorId), edit);
    return readPayTerms(write.tx, actor, instructorId);
  });
