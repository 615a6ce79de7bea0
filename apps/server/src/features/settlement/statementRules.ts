import { ruleTermsOf } from '@facility/domain/payRules/bands';
import { PAY_RULE_KINDS } from '@facility/domain/settlement/payRule';
import type { PayRule } from '@facility/domain/settlement/payRule';
import type { Db } from '../../database/database';
import { listPayRules } from '../../records/pay/ruleRepository';

/** The order of a statement's lines. The sort is stable, so ties keep the order they came in. */
export const inStatementOrder = (rules: readonly PayRule[]): PayRule[] =>
  rules.toSorted(
    (a, b) =>
      PAY_RULE_KINDS.indexOf(a.kind) - PAY_RULE_KINDS.indexOf(b.kind) || a.startsOn.localeCompare(b.startsOn),
  );

export async function listRules(db: Db, facilityId: string, instructorId?: string): Promise<PayRule[]> {
  const stored = await listPayRules(db, facilityId, instructorId);
  // Where a rule would have ended is the editor's concern, and no part of a statement.
  return inStatementOrder(
    stored.map((rule) => ({ id: rule.id, instructorId: rule.instructorId, ...ruleTermsOf(rule) })),
  );
}
