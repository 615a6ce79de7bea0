import { toBasisPoints } from '@facility/domain/money';
import { isLocked } from '@facility/domain/openMonth';
import { applyEdit } from '@facility/domain/payRules/edits';
import type { RuleEdit } from '@facility/domain/payRules/edits';
import { assertValidPayRule } from '@facility/domain/settlement/payRule';
import type { PayRule, PayRuleTerms } from '@facility/domain/settlement/payRule';
import { newId } from '../../database/ids';
import { backPayAdjustments, reckonBackPay } from '../../records/pay/backPay';
import type { StatementKey } from '../../records/pay/entryRepository';
import { getPayPlan } from '../../records/pay/ruleRepository';
import { assertNamedExist } from '../../records/pay/ruleSubjects';
import { getInstructor } from '../../records/staff/instructorRepository';
import { openBooks } from './books';
import type { Books, Reading } from './books';
import { draftBody, readStatement } from './readStatement';
import type { PreviewView } from './schemas';
import { inStatementOrder } from './statementRules';

/** What saving the edit would add to the records. A locked month would stay as it is. */
async function backPayOf(
  { db, facility, now }: Reading,
  { instructorId, month }: StatementKey,
  userId: string,
  edit?: RuleEdit,
): Promise<Books['unsaved']> {
  if (!edit || isLocked(facility, month)) return undefined;
  const before = await getPayPlan(db, await getInstructor(db, facility.id, instructorId));
  const after = applyEdit(before, { ...edit, backPay: true }, { ...facility, newId });
  const owed = await reckonBackPay(db, facility, instructorId, { before, after });
  return {
    adjustments: backPayAdjustments(owed, facility, { instructorId, createdBy: userId, createdAt: now }),
    commissions: new Map(owed.map(({ month, commissionRules }) => [month, commissionRules])),
  };
}

/** What a month would pay if `terms` were the instructor's whole list of rules. Nothing is saved. */
export async function previewRules(
  view: Reading,
  key: StatementKey,
  userId: string,
  { rules: terms, edit }: { rules: readonly (PayRuleTerms & { id?: string })[]; edit?: RuleEdit },
): Promise<PreviewView> {
  const { instructorId, month } = key;
  const rules = terms.map((rule, index): PayRule => {
    assertValidPayRule(rule, `rules.${index}`);
    return { ...rule, id: rule.id ?? `unsaved${index}`, instructorId };
  });

  await assertNamedExist(view.db, key.facilityId, terms);
  const statement = await readStatement(view, key);
  const books = await openBooks(view, instructorId);
  // A locked month keeps the withholding it was locked with.
  const { withholding } = statement;
  const instructors = books.instructors.map((instructor) => ({
    ...instructor,
    withholdingKind: withholding.kind,
    withholdingBasisPoints: withholding.kind === 'percent' ? toBasisPoints(withholding.pct) : null,
  }));
  // It is tried under the saved rules too, or members merged since the lock would pass for an effect of the edit.
  const before =
    statement.state === 'locked'
      ? { ...statement, ...(await draftBody({ ...books, instructors }, month)) }
      : statement;
  const unsaved = await backPayOf(view, key, userId, edit);
  // A kept result follows from what is saved.
  const kept = unsaved ? undefined : books.kept;
  const after = await draftBody(
    { ...books, instructors, rules: inStatementOrder(rules), unsaved, kept },
    month,
  );
  return { before, after, difference: after.total - before.total };
}
