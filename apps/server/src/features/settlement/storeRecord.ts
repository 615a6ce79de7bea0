import { extended } from '@facility/domain/extended';
import { whyNotHeld } from '@facility/domain/settlement/classes';
import { factsBehind } from '@facility/domain/settlement/facts';
import type { VisitsOf } from '@facility/domain/settlement/facts';
import type { Refund, Sale, SessionRecord } from '@facility/domain/settlement/inputs';
import { classOutcomes } from '@facility/domain/settlement/leftOut';
import { commissionRulesOf } from '@facility/domain/settlement/ruleLines';
import { INCOME_GROUPS } from '@facility/domain/settlement/settle';
import type { Statement } from '@facility/domain/settlement/settle';
import type { Tx } from '../../database/database';
import { toJson } from '../../database/tables/columns';
import type { RefundInput, SaleInput, SessionInput } from '../../database/tables/lockedRecord/version2';
import { LISTS } from '../../records/pay/locked/lists';
import type { LockedList } from '../../records/pay/locked/lists';
import { insertList, insertStatement, sealMonth, storeNames } from '../../records/pay/lockedRepository';
import { describerOf } from './describe';
import { bodyOf, listedStatements, netSalesOf, outcomeView, paymentsIn, summaryOf } from './draftViews';
import { peopleIn } from './names';
import type { Presenter } from './names';
import type { DraftWithAdvances } from './payout/draftAdvances';
import { presentFact, presentPayment, presentStatement } from './present';
import { scopeOf } from './repository/scope';
import { visitsReader } from './repository/sessions';

const sessionInput = (
  { attended, noShow, reserved, ...session }: SessionRecord,
  visitsOf: VisitsOf,
): SessionInput =>
  extended(session, {
    visits: visitsOf(session.id).map(({ memberId, status, value }) => ({ memberId, status, value })),
  });

const saleInput = ({ id, day, amount, credits, kind }: Sale): SaleInput => ({
  id,
  day,
  amount,
  credits,
  kind,
});

const refundInput = ({ id, day, paidAt, amount, sale }: Refund): RefundInput => ({
  id,
  day,
  paidAt,
  amount,
  sale: sale && saleInput(sale),
});

/** Writes a draft down whole, and seals it. */
export async function storeRecord(tx: Tx, draft: DraftWithAdvances, lockedBy: string): Promise<void> {
  const { inputs, totals } = draft;
  const { facility, now } = draft.books;
  const { month } = inputs;
  const key = { facilityId: facility.id, month };
  const describe = await describerOf(draft, [...inputs.sales, ...inputs.refunds]);
  const readVisits = await visitsReader(tx, scopeOf(facility, month));
  const people = new Set([lockedBy]);

  /** A list that names people comes with the way it is presented, which tells whose names to keep. */
  function store<Item>(
    list: LockedList<Item>,
    items: Item[],
    present?: Presenter<Item, unknown>,
  ): Promise<void> {
    if (present) peopleIn((nameOf) => items.forEach((item) => present(item, nameOf)), people);
    return insertList(tx, key, list, items);
  }

  const storeSessions = (
    instructorId: string | null,
    sessions: readonly SessionRecord[],
    visitsOf: VisitsOf,
  ): Promise<void> =>
    store(
      LISTS.sessionInputs(instructorId),
      sessions.map((session) => sessionInput(session, visitsOf)),
    );

  async function storeStatement(statement: Statement): Promise<void> {
    const { work, lines, payout } = statement;
    const instructorId = work.payee.id;
    // One instructor's at a time: all of a large month's visits would take tens of megabytes.
    const visitsOf = await readVisits(work.sessions);
    for (const line of lines) {
      const facts = factsBehind(line, work, visitsOf).map(describe.fact);
      await store(LISTS.facts(instructorId, line.id), facts, presentFact);
    }
    const outcomes = classOutcomes(statement).map((outcome) => outcomeView(outcome, describe));
    await store(LISTS.classes(instructorId), outcomes);
    await store(LISTS.netSales(instructorId), netSalesOf(work).map(describe.payment), presentPayment);
    await storeSessions(instructorId, work.sessions, visitsOf);

    const body = bodyOf(draft, statement, describe);
    peopleIn((nameOf) => presentStatement(body, nameOf), people);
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

  for (const statement of listedStatements(draft)) await storeStatement(statement);

  const unassigned = inputs.sessions.filter(({ instructorId }) => instructorId === null);
  const outcomes = unassigned.map((session) => {
    const notHeld = whyNotHeld(session, now);
    return outcomeView({ session, held: !notHeld, reason: notHeld ?? 'noRule', missedBy: [] }, describe);
  });
  await store(LISTS.classes(null), outcomes);
  await storeSessions(null, unassigned, await readVisits(unassigned));
  for (const group of INCOME_GROUPS) {
    await store(LISTS.income(group), paymentsIn(inputs, group).map(describe.payment), presentPayment);
  }
  await store(LISTS.saleInputs(), inputs.sales.map(saleInput));
  await store(LISTS.refundInputs(), inputs.refunds.map(refundInput));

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
