import { whyNotHeld } from '@facility/domain/settlement/classes';
import { factsBehind, listsVisits } from '@facility/domain/settlement/facts';
import { groupBy } from '@facility/domain/settlement/inputs';
import { classOutcomes } from '@facility/domain/settlement/leftOut';
import { commissionRulesOf } from '@facility/domain/settlement/ruleLines';
import { INCOME_GROUPS } from '@facility/domain/settlement/settle';
import type { Tx } from '../../database/database';
import { toJson } from '../../database/tables/columns';
import { insertList, insertStatement, sealMonth, storeNames } from '../../records/pay/lockedRepository';
import { listChanges } from './changes';
import { describerOf } from './describe';
import type { Draft } from './draft';
import { bodyOf, listedStatements, netSalesOf, outcomeView, paymentsIn, summaryOf } from './draftViews';
import { LISTS } from './lockedRecord';
import { collectPeople } from './names';
import { scopeOf } from './repository/scope';
import { listVisits } from './repository/sessions';

/** Writes a draft down whole, and seals it. */
export async function storeRecord(tx: Tx, draft: Draft, lockedBy: string): Promise<void> {
  const { inputs, totals } = draft;
  const { facility, now } = draft.books;
  const { month } = inputs;
  const key = { facilityId: facility.id, month };
  const describe = await describerOf(draft, [...inputs.sales, ...inputs.refunds]);
  const changes = groupBy(await listChanges(tx, facility, month), (row) => row.instructorId);
  const people = new Set([lockedBy]);

  async function store(list: string, items: unknown[]): Promise<void> {
    collectPeople(items, people);
    await insertList(tx, key, list, items);
  }

  for (const statement of listedStatements(draft)) {
    const { work, lines, payout } = statement;
    const instructorId = work.payee.id;
    const visits = lines.some(listsVisits)
      ? await listVisits(tx, scopeOf(facility, month, [instructorId]))
      : undefined;
    for (const line of lines) {
      const facts = factsBehind(line, work, (sessionId) => visits?.get(sessionId) ?? []);
      await store(LISTS.facts(instructorId, line.id), facts.map(describe.fact));
    }
    const outcomes = classOutcomes(statement).map((outcome) => outcomeView(outcome, describe));
    await store(LISTS.classes(instructorId), outcomes);
    await store(LISTS.netSales(instructorId), netSalesOf(work).map(describe.payment));
    const own = (changes.get(instructorId) ?? []).map(({ change }) => change);
    await store(LISTS.changes(instructorId), own);

    const body = bodyOf(draft, statement, describe);
    collectPeople(body, people);
    await insertStatement(tx, {
      ...key,
      instructorId,
      total: payout.total,
      payable: payout.payable,
      carriedOut: payout.carriedOut,
      commissionRules: toJson(commissionRulesOf(work)),
      body: toJson(body),
    });
  }

  const unassigned = inputs.sessions
    .filter(({ instructorId }) => instructorId === null)
    .map((session) => {
      const notHeld = whyNotHeld(session, now);
      return outcomeView({ session, held: !notHeld, reason: notHeld ?? 'noRule', missedBy: [] }, describe);
    });
  await store(LISTS.classes(null), unassigned);
  for (const group of INCOME_GROUPS) {
    await store(LISTS.income(group), paymentsIn(inputs, group).map(describe.payment));
  }

  await storeNames(tx, facility.id, month, people);
  const { income, expenses } = totals;
  await sealMonth(tx, {
    ...key,
    income,
    expenses,
    summary: toJson(summaryOf(draft)),
    lockedBy,
    lockedAt: now,
  });
}
