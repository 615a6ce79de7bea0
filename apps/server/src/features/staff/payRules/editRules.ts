import { applyEdit, namedIds } from '@facility/domain/payRules/edits';
import type { RuleEdit } from '@facility/domain/payRules/edits';
import { differenceOf } from '@facility/domain/payRules/history';
import type { RuleDifference } from '@facility/domain/payRules/history';
import type { EditableRule } from '@facility/domain/payRules/spans';
import { conflict, found } from '@facility/domain/refusal';
import type { Context } from '../../../context';
import type { Row } from '../../../database/tables';
import type { StaffActor } from '../../../http/access';
import { listClassTypeRows } from '../../../records/catalog/repository';
import { lockFacility } from '../../../records/facilities/facility';
import {
  countRuleParts,
  deletePayRule,
  insertPayRules,
  listPayRules,
  listRulesOnHold,
  updateRuleEnd,
} from '../../../records/pay/ruleRepository';
import type { StoredRule } from '../../../records/pay/ruleRepository';
import { getInstructor } from '../../../records/staff/instructorRepository';
import { recordPayChange, wordingOf } from './history';
import type { PayWrite } from './history';
import { readPayTerms, versionOf } from './payTerms';
import type { PayTermsView } from './payTerms';

/** A settlement and the list of instructors read all of a facility's rules at once. */
const MAX_RULE_PARTS = 50_000;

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

export async function saveRules(
  { tx, now }: PayWrite,
  instructor: Row<'instructors'>,
  before: readonly StoredRule[],
  after: readonly EditableRule[],
): Promise<RuleDifference> {
  for (const was of before) {
    const rule = after.find(({ id }) => id === was.id);
    if (!rule) await deletePayRule(tx, was.id);
    else if (rule !== was) await updateRuleEnd(tx, was.id, rule);
  }
  const difference = differenceOf(before, after);
  await insertPayRules(tx, instructor, difference.added, now);
  return difference;
}

export async function saveEdit(
  write: PayWrite,
  instructor: Row<'instructors'>,
  edit: RuleEdit,
  version?: string,
): Promise<void> {
  const { tx, facility } = write;
  const before = await listPayRules(tx, facility.id, instructor.id);
  if (version !== undefined && version !== versionOf(before)) {
    throw conflict('rulesChanged');
  }
  const onHold = await listRulesOnHold(tx, instructor);
  const after = applyEdit(before, edit, { ...facility, lastDay: instructor.lastDay, onHold });
  const classTypes = await listClassTypeRows(tx, facility.id);
  for (const [index, rule] of ('rules' in edit ? edit.rules : []).entries()) {
    for (const wanted of rule.classTypeIds ?? []) {
      const classType = classTypes.find(({ id }) => id === wanted);
      found(classType, 'class type', `rules.${index}.classTypeIds`);
    }
  }
  const difference = await saveRules(write, instructor, before, after);
  if (difference.added.length > 0 && (await countRuleParts(tx, facility.id)) > MAX_RULE_PARTS) {
    throw conflict({ code: 'tooManyRules', limit: MAX_RULE_PARTS });
  }
  if (!difference.from) return;
  const named = before.filter(({ id }) => namedIds(edit).includes(id));
  const wording = wordingOf(facility, classTypes);
  await recordPayChange(write, instructor.id, difference.from, {
    code: 'pay.rulesEdited',
    edit,
    named,
    difference,
    ...wording,
  });
}

export const editPayRules = (
  context: Context,
  actor: StaffActor,
  instructorId: string,
  { version, ...edit }: RuleEdit & { version?: string },
): Promise<PayTermsView> =>
  writeStaff(context, actor, async (write) => {
    await saveEdit(write, await getInstructor(write.tx, write.facility.id, instructorId), edit, version);
    return readPayTerms(write.tx, actor, instructorId);
  });
