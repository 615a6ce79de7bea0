// One instructor's month. Nothing here loads another instructor's pay.
import type { Month } from '@facility/domain/calendar';
import { isLocked } from '@facility/domain/openMonth';
import { found } from '@facility/domain/refusal';
import { factsBehind, listsVisits, restsOnTeam } from '@facility/domain/settlement/facts';
import { classOutcomes } from '@facility/domain/settlement/leftOut';
import type { Statement } from '@facility/domain/settlement/settle';
import { slicePage } from '../../http/paging';
import type { Page, PageRequest } from '../../http/paging';
import type { StatementKey } from '../../records/pay/entryRepository';
import { LISTS } from '../../records/pay/locked/lists';
import { findStatement, readList } from '../../records/pay/locked/readingRepository';
import { getInstructor } from '../../records/staff/instructorRepository';
import { openBooks } from './books';
import type { Books, Reading } from './books';
import { listChanges, presentChange } from './changes';
import type { ChangesReader } from './changes';
import { describerOf } from './describe';
import { draftOf, outcomesOf } from './draft';
import type { Draft } from './draft';
import { bodyOf, netSalesOf, outcomeView } from './draftViews';
import { lockedPage, lockedStatement } from './lockedRecord';
import { presentAll, withNames } from './names';
import { withAdvances } from './payout/draftAdvances';
import { presentFact, presentPayment, presentStatement } from './present';
import { yearTo } from './readMonth';
import { listLockedPay } from './repository/locked';
import { currentNames } from './repository/names';
import { scopeOf } from './repository/scope';
import { visitsReader } from './repository/sessions';
import type {
  ChangeView,
  ClassOutcomeView,
  FactView,
  HistoryMonth,
  LeftOutView,
  PaymentView,
  StatementBody,
  StatementView,
} from './schemas';

const onlyStatement = (draft: Draft): Statement => found(draft.statements[0], 'instructor');

const ownDraft = async (view: Reading, { month, instructorId }: StatementKey): Promise<Draft> =>
  draftOf(await openBooks(view, instructorId), month);

/** `books` are one instructor's. */
export async function draftBody(books: Books, month: Month): Promise<StatementBody> {
  const draft = await draftOf(books, month);
  const statement = onlyStatement(draft);
  const refunds = statement.lines.flatMap((line) => ('refund' in line ? [line.refund] : []));
  const body = bodyOf(await withAdvances(draft), statement, await describerOf(draft, refunds));
  return withNames(currentNames(books), (nameOf) => presentStatement(body, nameOf));
}

export async function readStatement(view: Reading, key: StatementKey): Promise<StatementView> {
  const { db, facility } = view;
  const { month, instructorId } = key;
  if (isLocked(facility, month)) return lockedStatement(db, facility, month, instructorId);
  const body = await draftBody(await openBooks(view, instructorId), month);
  return { ...body, month, currency: facility.currency, state: 'draft', lock: null, paidOn: null };
}

const lineIn = <T extends { id: string }>(lines: readonly T[] | undefined, lineId: string): T =>
  found(
    lines?.find(({ id }) => id === lineId),
    'line',
    'lineId',
  );

const teamTotal = ({ quantity }: { quantity: number }): Page<FactView> => ({
  items: [{ type: 'teamTotal', quantity }],
  nextCursor: null,
});

/** Only a reader who `seesEveryone` is shown the payments of a team. */
export async function readFacts(
  view: Reading,
  key: StatementKey,
  { lineId, seesEveryone, ...request }: PageRequest & { lineId: string; seesEveryone: boolean },
): Promise<Page<FactView>> {
  const { db, facility } = view;
  const { month, instructorId } = key;
  if (isLocked(facility, month)) {
    const stored = lineIn((await findStatement(db, key))?.lines, lineId);
    if (!seesEveryone && restsOnTeam(stored)) return teamTotal(stored);
    return lockedPage(db, key, LISTS.facts(instructorId, lineId), presentFact, request);
  }
  const draft = await ownDraft(view, key);
  const { work, lines } = onlyStatement(draft);
  const line = lineIn(lines, lineId);
  if (!seesEveryone && restsOnTeam(line)) return teamTotal(line);
  const visited = listsVisits(line) ? work.sessions : [];
  const readVisits = await visitsReader(db, scopeOf(facility, month));
  const facts = factsBehind(line, work, await readVisits(visited));
  const { items, nextCursor } = slicePage(facts, request);
  const payments = items.flatMap((fact) => {
    if (fact.type === 'sale') return [fact.sale];
    return fact.type === 'refund' ? [{ id: fact.refund.id }] : [];
  });
  const describe = await describerOf(draft, payments);
  return { items: await presentAll(currentNames(view), items.map(describe.fact), presentFact), nextCursor };
}

/** The sales and refunds credited to the instructor. They add up to the statement's net sales. */
export async function readNetSales(
  view: Reading,
  key: StatementKey,
  request: PageRequest,
): Promise<Page<PaymentView>> {
  const { db, facility } = view;
  const { month, instructorId } = key;
  await getInstructor(db, facility.id, instructorId);
  if (isLocked(facility, month))
    return lockedPage(db, key, LISTS.netSales(instructorId), presentPayment, request);
  const draft = await ownDraft(view, key);
  const { items, nextCursor } = slicePage(netSalesOf(onlyStatement(draft).work), request);
  const describe = await describerOf(draft, items);
  return {
    items: await presentAll(currentNames(view), items.map(describe.payment), presentPayment),
    nextCursor,
  };
}

async function readClasses(view: Reading, key: StatementKey): Promise<ClassOutcomeView[]> {
  const { facilityId, month, instructorId } = key;
  if (isLocked(view.facility, month)) {
    return readList(view.db, { facilityId, month }, LISTS.classes(instructorId));
  }
  const draft = await ownDraft(view, key);
  const describe = await describerOf(draft, []);
  return classOutcomes(onlyStatement(draft)).map((outcome) => outcomeView(outcome, describe));
}

/** The classes that no line counts or, given a line, the classes that it does not count. */
export async function readLeftOut(
  view: Reading,
  key: StatementKey,
  { lineId, ...request }: PageRequest & { lineId?: string },
): Promise<Page<LeftOutView>> {
  const leftOut = (await readClasses(view, key)).flatMap(({ held, missedBy, ...session }) => {
    const reason = held && lineId ? missedBy.find((miss) => miss.lineId === lineId)?.reason : session.reason;
    return reason ? [{ ...session, reason }] : [];
  });
  return slicePage(leftOut, request);
}

/** Entries are never edited, so a locked month keeps no copy of them. */
export async function readChanges(
  view: Reading,
  { month, instructorId }: StatementKey,
  request: PageRequest,
  reader: ChangesReader,
): Promise<Page<ChangeView>> {
  const { db, facility } = view;
  await getInstructor(db, facility.id, instructorId);
  const changes = await listChanges(db, facility, month, instructorId, reader);
  const { items, nextCursor } = slicePage(changes, request);
  return { items: await presentAll(currentNames(view), items, presentChange), nextCursor };
}

export async function readHistory(
  view: Reading,
  { month, instructorId }: StatementKey,
): Promise<HistoryMonth[]> {
  const { db, facility } = view;
  await getInstructor(db, facility.id, instructorId);
  const year = yearTo(month);
  const stored = await listLockedPay(db, facility.id, instructorId, year);
  const history = year
    .filter((each) => isLocked(facility, each))
    .map((each): HistoryMonth => {
      const pay = stored.find((row) => row.month === each);
      return { month: each, state: 'locked', total: 0, payable: 0, paidOn: null, ...pay };
    });
  for (const open of await outcomesOf(await openBooks(view, instructorId), year.slice(history.length))) {
    const { total, payable } = found(open.payouts.get(instructorId), 'instructor');
    history.push({ month: open.month, state: 'draft', total, payable, paidOn: null });
  }
  return history;
}
