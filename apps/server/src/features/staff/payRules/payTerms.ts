import { isLocked } from '@facility/domain/openMonth';
import { rulesOf, rulesOnHold } from '@facility/domain/payRules/timeline';
import type { PayPlan } from '@facility/domain/payRules/timeline';
import { CLASS_KINDS } from '@facility/domain/vocabulary';
import { createHash } from 'node:crypto';
import { z } from 'zod';
import type { Db } from '../../../database/database';
import type { StaffActor } from '../../../http/access';
import { day, month } from '../../../http/fields';
import { listClassTypeRows } from '../../../records/catalog/repository';
import { getPayPlan, withholdingOf } from '../../../records/pay/ruleRepository';
import { bandedRule, payRuleTerms, withholding } from '../../../records/pay/schemas';
import { listInstructors } from '../../../records/staff/instructorRepository';
import { inNameOrder } from '../../../records/staff/nameOrder';
import { reachInstructor } from '../instructors';

const datedRules = z.array(payRuleTerms.extend({ id: z.string() }));

export const payTermsView = z.object({
  instructorId: z.string(),
  name: z.string(),
  hiredOn: day.nullable(),
  lastDay: day.nullable(),
  absences: z.array(z.object({ lastDay: day, backOn: day })),
  lockedThrough: month.nullable(),
  withholding,
  /** Each rule with its changes, as they were entered. */
  timelines: z.array(
    z.object({
      id: z.string(),
      rates: z.array(bandedRule.extend({ ids: z.array(z.string()), paidFrom: day.optional() })),
      ends: z.array(day),
    }),
  ),
  /** What follows from them: a rule for each band, on each stretch of days that it pays on. */
  rules: datedRules,
  /** Rules that start after the last day, and come back if it is moved past them or cleared. */
  onHold: datedRules,
  /** For the rules' sentences, archived ones too. */
  classTypes: z.array(
    z.object({ id: z.string(), name: z.string(), kind: z.enum(CLASS_KINDS), archived: z.boolean() }),
  ),
  /** For `salesOf`. An instructor is told only of those whom their rules name. */
  instructors: z.array(z.object({ id: z.string(), name: z.string() })),
  /** Send it back with an edit, which is then refused if the rules have changed since. */
  version: z.string(),
});
export type PayTermsView = z.infer<typeof payTermsView>;

export const versionOf = (plan: PayPlan): string =>
  createHash('sha256').update(JSON.stringify(plan)).digest('hex').slice(0, 16);

export async function readPayTerms(db: Db, actor: StaffActor, instructorId: string): Promise<PayTermsView> {
  const instructor = await reachInstructor(db, actor, instructorId);
  const plan = await getPayPlan(db, instructor);
  const classTypes = await listClassTypeRows(db, actor.facility.id);
  const named = plan.timelines.flatMap(({ rates }) => rates.flatMap(({ terms }) => terms.salesOf ?? []));
  return {
    instructorId,
    name: instructor.name,
    hiredOn: instructor.hiredOn,
    lastDay: plan.lastDay,
    absences: [...plan.absences],
    lockedThrough: actor.facility.lockedThrough,
    withholding: withholdingOf(instructor),
    timelines: [...plan.timelines],
    rules: rulesOf(plan),
    onHold: rulesOnHold(plan).filter(({ endsOn }) => !endsOn || !isLocked(actor.facility, endsOn)),
    classTypes: classTypes.map((classType) => ({ ...classType, archived: classType.archivedAt !== null })),
    instructors: inNameOrder(await listInstructors(db, actor.facility.id))
      .filter(({ id }) => actor.isOperator || named.includes(id))
      .map(({ id, name }) => ({ id, name })),
    version: versionOf(plan),
  };
}
