import { toBasisPoints } from '@facility/domain/money';
import { assertValidPayRule } from '@facility/domain/settlement/payRule';
import type { PayRule, PayRuleTerms } from '@facility/domain/settlement/payRule';
import type { StatementKey } from '../../records/pay/entryRepository';
import { assertNamedExist } from '../../records/pay/ruleSubjects';
import { openBooks } from './books';
import type { Reading } from './books';
import { draftBody, readStatement } from './readStatement';
import type { PreviewView } from './schemas';
import { inStatementOrder } from './statementRules';

/** What a month would pay if `terms` were the instructor's whole list of rules. Nothing is saved. */
export async function previewRules(
  view: Reading,
  key: StatementKey,
  terms: readonly (PayRuleTerms & { id?: string })[],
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
  const after = await draftBody({ ...books, instructors, rules: inStatementOrder(rules) }, month);
  return { before, after, difference: after.total - before.total };
}
