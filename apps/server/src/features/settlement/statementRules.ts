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

export const listRules = async (db: Db, facilityId: string, instructorId?: string): Promise<PayRule[]> =>
  inStatementOrder(await listPayRules(db, facilityId, instructorId));
