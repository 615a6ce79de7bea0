// Reading a locked month. Nothing here calculates: it all comes from what the lock stored.
import type { Month } from '@facility/domain/calendar';
import { isLocked } from '@facility/domain/openMonth';
import { conflict } from '@facility/domain/refusal';
import { payoutOf } from '@facility/domain/settlement/payout';
import type { IncomeGroup } from '@facility/domain/settlement/settle';
import { dayAt } from '@facility/domain/zones';
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import type { Db } from '../../database/database';
import { iso } from '../../http/fields';
import { readPage } from '../../http/paging';
import type { Page, PageRequest } from '../../http/paging';
import type { Facility } from '../../records/facilities/facility';
import { PART_SIZE } from '../../records/pay/lockedRepository';
import type { MonthKey } from '../../records/pay/lockedRepository';
import { getInstructor } from '../../records/staff/instructorRepository';
import { withNames } from './names';
import { listPaidDays } from './repository/entries';
import { findLock, findStatement, findSummary, readList } from './repository/locked';
import type { MonthSummary } from './repository/locked';
import { namesAtLock } from './repository/names';
import type {
  ClassOutcomeView,
  ExpenseView,
  LockView,
  Overview,
  PaymentView,
  StatementBody,
  StatementView,
} from './schemas';

/** The names under which the lock stores its lists. */
export const LISTS = {
  classes: (instructorId: string | null): string => `classes ${instructorId ?? 'unassigned'}`,
  facts: (instructorId: string, lineId: string): string => `facts ${instructorId} ${lineId}`,
  changes: (instructorId: string): string => `changes ${instructorId}`,
  netSales: (instructorId: string): string => `net sales ${instructorId}`,
  income: (group: IncomeGroup): string => `income ${group}`,
};

export function assertLocked(facility: Facility, month: Month): void {
  if (!isLocked(facility, month)) {
    throw conflict({ code: 'monthNotLocked', month });
  }
}

const keyOf = (facility: Facility, month: Month): MonthKey => ({ facilityId: facility.id, month });

async function lockOf(db: Db, facility: Facility, month: Month): Promise<LockView> {
  const { lockedAt, lockedBy, month: recorded } = await findLock(db, keyOf(facility, month));
  const lock = { at: iso(lockedAt), day: dayAt(lockedAt, facility.timeZone), byId: lockedBy, byName: null };
  return withNames(lock, namesAtLock(db, facility.id, recorded));
}

const NOTHING = { count: 0, amount: 0 };

/** The months before a facility's first lock were empty, and have no record of their own. */
export const lockedSummary = async (db: Db, facility: Facility, month: Month): Promise<MonthSummary> =>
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
async function blankStatement(db: Db, facility: Facility, instructorId: string): Promise<StatementBody> {
  const { name } = await getInstructor(db, facility.id, instructorId);
  const withholding = { kind: 'none' } as const;
  return {
    ...payoutOf(0, 0, withholding),
    instructorId,
    instructorName: name,
    lastDay: null,
    netSales: 0,
    heldClasses: 0,
    leftOutClasses: 0,
    hasRules: false,
    withholding,
    lines: [],
  };
}

export async function lockedStatement(
  db: Db,
  facility: Facility,
  month: Month,
  instructorId: string,
): Promise<StatementView> {
  assertLocked(facility, month);
  const stored = await findStatement(db, { ...keyOf(facility, month), instructorId });
  const body = stored ?? (await blankStatement(db, facility, instructorId));
  return {
    ...(await withNames(body, namesAtLock(db, facility.id, month))),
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

export async function lockedPage<T>(
  db: Db,
  facility: Facility,
  month: Month,
  list: string,
  request: PageRequest,
): Promise<Page<T>> {
  const key = keyOf(facility, month);
  const page = await readPage(request, ({ skip, take }) => readList<T>(db, key, list, skip, take));
  return withNames(page, namesAtLock(db, facility.id, month));
}

/** A whole list in pages, letting other requests in between them. */
async function* pagesOf<T>(db: Db, facility: Facility, month: Month, list: string): AsyncGenerator<T[]> {
  for (let start = 0; ; start += PART_SIZE) {
    const items = await readList<T>(db, keyOf(facility, month), list, start, PART_SIZE);
    if (items.length > 0) yield await withNames(items, namesAtLock(db, facility.id, month));
    await yieldToOthers();
    if (items.length < PART_SIZE) return;
  }
}

/** An instructor's sessions, or with null those that had no instructor. */
export const lockedClasses = (
  db: Db,
  facility: Facility,
  month: Month,
  instructorId: string | null,
): AsyncGenerator<ClassOutcomeView[]> => pagesOf(db, facility, month, LISTS.classes(instructorId));

export const lockedPayments = (
  db: Db,
  facility: Facility,
  month: Month,
  group: IncomeGroup,
): AsyncGenerator<PaymentView[]> => pagesOf(db, facility, month, LISTS.income(group));

export const lockedNetSales = (
  db: Db,
  facility: Facility,
  month: Month,
  instructorId: string,
): AsyncGenerator<PaymentView[]> => pagesOf(db, facility, month, LISTS.netSales(instructorId));
