import { isLocked } from '@facility/domain/openMonth';
import { CLASS_KINDS } from '@facility/domain/vocabulary';
import { createHash } from 'node:crypto';
import { z } from 'zod';
import type { Db } from '../../../database/database';
import type { StaffActor } from '../../../http/access';
import { day, month } from '../../../http/fields';
import { listClassTypeRows } from '../../../records/catalog/repository';
import { listPayRules, listRulesOnHold, withholdingOf } from '../../../records/pay/ruleRepository';
import type { StoredRule } from '../../../records/pay/ruleRepository';
import { payRuleTerms, withholding } from '../../../records/pay/schemas';
import { reachInstructor } from '../instructors';

export const payTermsView = z.object({
  instructorId: z.string(),
  name: z.string(),
  hiredOn: day.nullable(),
  lastDay: day.nullable(),
  lockedThrough: month.nullable(),
  withholding,
  rules: z.array(
    payRuleTerms.extend({
      id: z.string(),
      plannedEnd: z.string().optional(),
      chainId: z.string().optional(),
      ownEnd: z.string().optional(),
    }),
  ),
  /** Rules that start after the last day, and come back if it is moved past them or cleared. */
  onHold: z.array(payRuleTerms.extend({ id: z.string() })),
  /** For the rules' sentences, archived ones too. */
  classTypes: z.array(
    z.object({ id: z.string(), name: z.string(), kind: z.enum(CLASS_KINDS), archived: z.boolean() }),
  ),
  /** Send it back with an edit, which is then refused if the rules have changed since. */
  version: z.string(),
});
export type PayTermsView = z.infer<typeof payTermsView>;

export const versionOf = (rules: readonly StoredRule[]): string =>
  createHash('sha256').update(JSON.stringify(rules)).digest('hex').slice(0, 16);

export async function readPayTerms(db: Db, actor: StaffActor, instructorId: string): Promise<PayTermsView> {
  const instructor = await reachInstructor(db, actor, instructorId);
  const rules = await listPayRules(db, actor.facility.id, instructorId);
  const onHold = await listRulesOnHold(db, instructor);
  const classTypes = await listClassTypeRows(db, actor.facility.id);
  return {
    instructorId,
    name: instructor.name,
    hiredOn: instructor.hiredOn,
    lastDay: instructor.lastDay,
    lockedThrough: actor.facility.lockedThrough,
    withholding: withholdingOf(instructor),
    rules,
    onHold: onHold.filter(({ startsOn }) => !isLocked(actor.facility, startsOn)),
    classTypes: classTypes.map((classType) => ({ ...classType, archived: classType.archivedAt !== null })),
    version: versionOf(rules),
  };
}
