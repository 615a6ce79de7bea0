import { addMonths } from '@facility/domain/calendar';
import type { Month } from '@facility/domain/calendar';
import { isLocked } from '@facility/domain/openMonth';
import { conflict, found } from '@facility/domain/refusal';
import { foldForSearch } from '@facility/domain/search';
import type { Context } from '../../context';
import type { Tx } from '../../database/database';
import { newId } from '../../database/ids';
import { deleteExpense, insertExpenses, updateExpense } from '../../records/pay/entryRepository';
import type { ExpenseKey } from '../../records/pay/entryRepository';
import type { MonthKey } from '../../records/pay/lockedRepository';
import type { Reading } from './books';
import { lockedSummary } from './lockedRecord';
import { listExpenses } from './repository/entries';
import type { ExpenseView } from './schemas';
import { writeInMonth } from './writeInMonth';

type Entry = Pick<ExpenseView, 'label' | 'amount'>;

const MOST_A_MONTH = 500;

export const readExpenses = async ({ db, facility }: Reading, month: Month): Promise<ExpenseView[]> =>
  isLocked(facility, month)
    ? (await lockedSummary(db, facility, month)).expenses
    : listExpenses(db, facility.id, month);

async function append(tx: Tx, { facilityId, month }: MonthKey, entries: ExpenseView[]): Promise<void> {
  if ((await listExpenses(tx, facilityId, month)).length + entries.length > MOST_A_MONTH) {
    throw conflict({ code: 'tooManyExpenses', limit: MOST_A_MONTH });
  }
  await insertExpenses(
    tx,
    entries.map((entry) => ({ ...entry, facilityId })),
  );
}

export const addExpense = (context: Context, key: MonthKey, entry: Entry): Promise<ExpenseView> =>
  writeInMonth(context, key, async (tx) => {
    const expense = { ...entry, id: newId(), month: key.month };
    await append(tx, key, [expense]);
    return expense;
  });

export const changeExpense = (context: Context, key: ExpenseKey, entry: Entry): Promise<ExpenseView> =>
  writeInMonth(context, key, async (tx) => found(await updateExpense(tx, key, entry), 'expense'));

export const removeExpense = (context: Context, key: ExpenseKey): Promise<unknown> =>
  writeInMonth(context, key, async (tx) => found(await deleteExpense(tx, key), 'expense'));

/** Labels that the month already has are skipped, so copying twice adds nothing. */
export const copyExpenses = (context: Context, key: MonthKey): Promise<ExpenseView[]> =>
  writeInMonth(
    context,
    key,
    async (tx) => {
      const { facilityId, month } = key;
      const before = addMonths(month, -1);
      const source = await listExpenses(tx, facilityId, before);
      if (source.length === 0) {
        throw conflict({ code: 'nothingToCopy', month: before });
      }
      const existing = await listExpenses(tx, facilityId, month);
      const labels = new Set(existing.map(({ label }) => foldForSearch(label)));
      const copies = source
        .filter(({ label }) => !labels.has(foldForSearch(label)))
        .map((entry) => ({ ...entry, id: newId(), month }));
      await append(tx, key, copies);
      return [...existing, ...copies];
    },
    'exclusive',
  );
