// Reading a locked month. Nothing here calculates: it all comes from what the lock stored.
import type { Month } from '@facility/domain/calendar';
import { isLocked } from '@facility/domain/openMonth';
import { conflict } from '@facility/domain/refusal';
import { transferOf } from '@facility/domain/settlement/advances';
import { payoutOf } from '@facility/domain/settlement/payout';
import type { IncomeGroup } from '@facility/domain/settlement/settle';
import { dayAt } from '@facility/domain/zones';
import type { Db } from '../../database/database';
import { giveWay } from '../../database/giveWay';
import type { RecordedStatement, RecordedSummary } from '../../database/tables/lockedRecord/version2';
import { iso } from '../../http/fields';
import { readPage } from '../../http/paging';
import type { Page, PageRequest } from '../../http/paging';
import type { Facility } from '../../records/facilities/facility';
import { LISTS } from '../../records/pay/locked/lists';
import type { LockedList } from '../../records/pay/locked/lists';
import { findLock, findStatement, findSummary, readList } from '../../records/pay/locked/readingRepository';
import { PART_SIZE } from '../../records/pay/lockedRepository';
import type { MonthKey } from '../../records/pay/lockedRepository';
import { getInstructor } from '../../records/staff/instructorRepository';
import { presentAll, withNames } from './names';
import type { Presenter } from './names';
import { presentPayment, presentStatement } from './present';
import { listPaidDays } from './repository/entries';
import { namesAtLock } from './repository/names';
import type {
  ClassOutcomeView,
  ExpenseView,
  LockView,
  Overview,
  PaymentView,
  StatementView,
} from './schemas';

export function assertLocked(facility: Facility, month: Month): void {
  if (!isLocked(facility, month)) {
    throw conflict({ code: 'monthNotLocked', month });
  }
}

const keyOf = (facility: Facility, month: Month): MonthKey => ({ facilityId: facility.id, month });

async function lockOf(db: Db, facility: Facility, month: Month): Promise<LockView> {
  const { lockedAt, lockedBy, month: recorded } = await findLock(db, keyOf(facility, month));
  return withNames(namesAtLock(db, facility.id, recorded), (nameOf) => ({
    at: iso(lockedAt),
    day: dayAt(lockedAt, facility.timeZone),
    byId: lockedBy,
    byName: nameOf(lockedBy),
  }));
}

const NOTHING = { count: 0, amount: 0 };

/** The months before a facility's first lock were empty, and have no record of their own. */
export const lockedSummary = async (db: Db, facility: Facility, month: Month): Promise<RecordedSummary> =>
  (await findSummary(db, keyOf(facility, month))) ?? {
    facilityName: facility.name,
    currency: facility.currency,
    totals: {
      income: 0,
      incomeGroups: { sales: NOTHING, refunds: NOTHING, earlierRefunds: NOTHING },
      instructorPay: 0,
      otherExpenses: 0,
      expenses: 0,
      result: 0,
    },
    instructors: [],
    expenses: [],
    fingerprint: '',
  };

export type LockedOverview = Omit<Overview, 'currentMonth' | 'previous'> & { lock: LockView };

export async function lockedOverview(db: Db, facility: Facility, month: Month): Promise<LockedOverview> {
  const { currency, totals, instructors, fingerprint } = await lockedSummary(db, facility, month);
  const paidDays = await listPaidDays(db, facility.id, month);
  return {
    ...totals,
    month,
    currency,
    fingerprint,
    state: 'locked',
    lock: await lockOf(db, facility, month),
    lockBlocker: null,
    instructors: instructors.map((row) => ({ ...row, paidOn: paidDays.get(row.instructorId) ?? null })),
  };
}

/** For an instructor whom the month did not concern. */
async function blankStatement(db: Db, facility: Facility, instructorId: string): Promise<RecordedStatement> {
  const { name } = await getInstructor(db, facility.id, instructorId);
  const withholding = { kind: 'none' } as const;
  return {
    ...payoutOf(0, 0, withholding),
    ...transferOf(0),
    instructorId,
    instructorName: name,
    lastDay: null,
    netSales: 0,
    heldClasses: 0,
    assistedClasses: 0,
    leftOutClasses: 0,
    hasRules: false,
    withholding,
    lines: [],
    advances: [],
  };
}

export async function lockedStatement(
  db: Db,
  facility: Facility,
  month: Month,
  instructorId: string,
): Promise<StatementView & { lock: LockView }> {
  assertLocked(facility, month);
  const stored = await findStatement(db, { ...keyOf(facility, month), instructorId });
  const body = stored ?? (await blankStatement(db, facility, instructorId));
  return {
    ...(await withNames(namesAtLock(db, facility.id, month), (nameOf) => presentStatement(body, nameOf))),
    month,
    currency: facility.currency,
    state: 'locked',
    lock: await lockOf(db, facility, month),
    paidOn: (await listPaidDays(db, facility.id, month)).get(instructorId) ?? null,
  };
}

export interface LockedMonth {
  overview: LockedOverview;
  /** In the order of the overview's rows. */
  statements: StatementView[];
  expenses: ExpenseView[];
}

/** Everything but the long lists. A record never changes, so reading it needs no transaction. */
export async function readLockedMonth(db: Db, facility: Facility, month: Month): Promise<LockedMonth> {
  assertLocked(facility, month);
  const overview = await lockedOverview(db, facility, month);
  const statements: StatementView[] = [];
  for (const { instructorId } of overview.instructors) {
    statements.push(await lockedStatement(db, facility, month, instructorId));
  }
  return { overview, statements, expenses: (await lockedSummary(db, facility, month)).expenses };
}

export async function lockedPage<Item, View>(
  db: Db,
  { facilityId, month }: MonthKey,
  list: LockedList<Item>,
  present: Presenter<Item, View>,
  request: PageRequest,
): Promise<Page<View>> {
  const { items, nextCursor } = await readPage(request, ({ skip, take }) =>
    readList(db, { facilityId, month }, list, skip, take),
  );
  return { items: await presentAll(namesAtLock(db, facilityId, month), items, present), nextCursor };
}

/** A whole list in pages, letting other requests in between them. */
async function* pagesOf<Item, View>(
  db: Db,
  key: MonthKey,
  list: LockedList<Item>,
  present: Presenter<Item, View>,
): AsyncGenerator<View[]> {
  for (let start = 0; ; start += PART_SIZE) {
    const items = await readList(db, key, list, start, PART_SIZE);
    if (items.length > 0) yield await presentAll(namesAtLock(db, key.facilityId, key.month), items, present);
    await giveWay();
    if (items.length < PART_SIZE) return;
  }
}

/** An instructor's sessions, or with null those that had no instructor. */
export const lockedClasses = (
  db: Db,
  facility: Facility,
  month: Month,
  instructorId: string | null,
): AsyncGenerator<ClassOutcomeView[]> =>
  pagesOf(db, keyOf(facility, month), LISTS.classes(instructorId), (outcome) => outcome);

export const lockedPayments = (
  db: Db,
  facility: Facility,
  month: Month,
  group: IncomeGroup,
): AsyncGenerator<PaymentView[]> => pagesOf(db, keyOf(facility, month), LISTS.income(group), presentPayment);

export const lockedNetSales = (
  db: Db,
  facility: Facility,
  month: Month,
  instructorId: string,
): AsyncGenerator<PaymentView[]> =>
  pagesOf(db, keyOf(facility, month), LISTS.netSales(instructorId), presentPayment);
