// A facility's month as its operators see it, from the locked record or else from a fresh draft.
import { addMonths } from '@facility/domain/calendar';
import type { Month } from '@facility/domain/calendar';
import { isLocked } from '@facility/domain/openMonth';
import type { IncomeGroup, MonthTotals } from '@facility/domain/settlement/settle';
import type { Words } from '@facility/domain/words/index';
import { monthAt } from '@facility/domain/zones';
import { readPage, slicePage } from '../../http/paging';
import type { Page, PageRequest } from '../../http/paging';
import { LISTS } from '../../records/pay/locked/lists';
import { openBooks } from './books';
import type { Reading } from './books';
import { describerOf } from './describe';
import { draftWithPrevious, outcomesOf } from './draft';
import { paymentsIn, summaryOf } from './draftViews';
import { lockedOverview, lockedPage } from './lockedRecord';
import { whyNotLockable } from './lockMonth';
import { presentAll } from './names';
import { withAdvances } from './payout/draftAdvances';
import { presentPayment } from './present';
import { findLockedTotals } from './repository/locked';
import { currentNames } from './repository/names';
import { listRefunds, listSales } from './repository/payments';
import { scopeOf } from './repository/scope';
import type { ChartMonth, Overview, PaymentView } from './schemas';

/** The twelve months that end with this one. */
export const yearTo = (month: Month): Month[] =>
  Array.from({ length: 12 }, (_, index) => addMonths(month, index - 11));

const barOf = (
  month: Month,
  state: ChartMonth['state'],
  { income, expenses }: Pick<MonthTotals, 'income' | 'expenses'> = { income: 0, expenses: 0 },
): ChartMonth => ({ month, state, income, expenses, result: income - expenses });

async function lockedBar({ db, facility }: Reading, month: Month): Promise<ChartMonth> {
  return barOf(month, 'locked', await findLockedTotals(db, { facilityId: facility.id, month }));
}

export async function readOverview(view: Reading, month: Month, words: Words): Promise<Overview> {
  const { db, facility, now } = view;
  const currentMonth = monthAt(now, facility.timeZone);
  const before = addMonths(month, -1);
  if (isLocked(facility, month)) {
    return {
      ...(await lockedOverview(db, facility, month)),
      currentMonth,
      previous: await lockedBar(view, before),
    };
  }
  const [draft, previous] = await draftWithPrevious(await openBooks(view), month);
  const { currency, totals, instructors, fingerprint } = summaryOf(await withAdvances(draft));
  return {
    ...totals,
    month,
    currency,
    fingerprint,
    currentMonth,
    state: 'draft',
    lock: null,
    lockBlocker: await whyNotLockable(draft, words),
    previous: previous ? barOf(before, 'draft', previous.totals) : await lockedBar(view, before),
    instructors: instructors.map((row) => ({ ...row, paidOn: null })),
  };
}

export async function readChart(view: Reading, month: Month): Promise<ChartMonth[]> {
  const bars: ChartMonth[] = [];
  const year = yearTo(month);
  for (const each of year) if (isLocked(view.facility, each)) bars.push(await lockedBar(view, each));
  const open = await outcomesOf(await openBooks(view), year.slice(bars.length));
  return [...bars, ...open.map((outcome) => barOf(outcome.month, 'draft', outcome.totals))];
}

export async function readIncome(
  view: Reading,
  month: Month,
  { group, ...request }: PageRequest & { group: IncomeGroup },
): Promise<Page<PaymentView>> {
  const { db, facility } = view;
  if (isLocked(facility, month)) {
    return lockedPage(db, { facilityId: facility.id, month }, LISTS.income(group), presentPayment, request);
  }
  const scope = scopeOf(facility, month);
  const { items, nextCursor } =
    group === 'sales'
      ? await readPage(request, (part) => listSales(db, scope, part))
      : slicePage(paymentsIn({ sales: [], refunds: await listRefunds(db, scope) }, group), request);
  const describe = await describerOf({ books: await openBooks(view), inputs: { adjustments: [] } }, items);
  return {
    items: await presentAll(currentNames(view), items.map(describe.payment), presentPayment),
    nextCursor,
  };
}
