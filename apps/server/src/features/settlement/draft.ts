import { addMonths } from '@facility/domain/calendar';
import type { Month } from '@facility/domain/calendar';
import { isLocked } from '@facility/domain/openMonth';
import type { Payout } from '@facility/domain/settlement/payout';
import { settleMonth } from '@facility/domain/settlement/settle';
import type { MonthTotals, Settlement } from '@facility/domain/settlement/settle';
import { narrowBooks } from './books';
import type { Books } from './books';
import { recall } from './keptResults';
import { loadInputs } from './loadInputs';
import type { Debts, LoadedInputs } from './loadInputs';
import { firstBusyMonth } from './repository/activity';
import { listDebts } from './repository/locked';

export interface Draft extends Settlement {
  books: Books;
  inputs: LoadedInputs;
}

/** What an open month comes to, without the lines and facts behind it. */
export interface Outcome {
  month: Month;
  totals: MonthTotals;
  /** By instructor. */
  payouts: ReadonlyMap<string, Payout>;
  debts: Debts;
}

const debtsAfter = ({ statements }: Settlement): Debts =>
  new Map(
    statements
      .filter(({ payout }) => payout.carriedOut < 0)
      .map(({ work, payout }) => [work.payee.id, payout.carriedOut]),
  );

async function calculate(books: Books, month: Month, debts: Debts): Promise<Draft> {
  const inputs = await loadInputs(books, month, debts);
  return { ...settleMonth(inputs), books, inputs };
}

/** Classes only ever add pay, so they are loaded only for those who would be in debt without them. */
async function carryThrough(books: Books, month: Month, debts: Debts): Promise<Debts> {
  const atMost = debtsAfter(settleMonth(await loadInputs(books, month, debts, { withClasses: false })));
  if (atMost.size === 0) return atMost;
  return debtsAfter(await calculate(narrowBooks(books, [...atMost.keys()]), month, debts));
}

/** Debts start from the last locked record and pass through every open month since. An empty one changes none. */
async function carryUpTo(books: Books, month: Month): Promise<Debts> {
  const { db, facility } = books;
  let debts: Debts = await listDebts(db, { facilityId: facility.id, month: facility.lockedThrough ?? '' });
  let next = await firstBusyMonth(books);
  while (next !== undefined && next < month) {
    const [busy, carriedIn] = [next, debts];
    debts = await recall(books, 'debts', busy, (own) => carryThrough(own, busy, carriedIn));
    next = await firstBusyMonth(books, busy);
  }
  return debts;
}

function debtsBefore(books: Books, month: Month): Promise<Debts> {
  const { db, facility } = books;
  const previous = addMonths(month, -1);
  if (isLocked(facility, previous)) return listDebts(db, { facilityId: facility.id, month: previous });
  return recall(books, 'debts', previous, (own) => carryUpTo(own, month));
}

export const draftOf = async (books: Books, month: Month): Promise<Draft> =>
  calculate(books, month, await debtsBefore(books, month));

/** The drafts of consecutive months, one at a time so that only one is in memory. */
export async function* draftsOf(books: Books, first: Month, last: Month): AsyncGenerator<Draft> {
  let draft = await draftOf(books, first);
  yield draft;
  while (draft.inputs.month < last) {
    draft = await calculate(books, addMonths(draft.inputs.month, 1), debtsAfter(draft));
    yield draft;
  }
}

const outcomeOf = (books: Books, month: Month, before?: Outcome): Promise<Outcome> =>
  recall(books, 'outcome', month, async (own) => {
    const draft = await calculate(own, month, before?.debts ?? (await debtsBefore(own, month)));
    const payouts = new Map(draft.statements.map(({ work, payout }) => [work.payee.id, payout]));
    return { month, totals: draft.totals, payouts, debts: debtsAfter(draft) };
  });

/** `months` are open, and follow one another. */
export async function outcomesOf(books: Books, months: readonly Month[]): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  for (const month of months) outcomes.push(await outcomeOf(books, month, outcomes.at(-1)));
  return outcomes;
}

/** A month's draft, and the outcome of the month before while that is open too. */
export async function draftWithPrevious(books: Books, month: Month): Promise<[Draft, Outcome?]> {
  const before = addMonths(month, -1);
  if (isLocked(books.facility, before)) return [await draftOf(books, month)];
  const previous = await outcomeOf(books, before);
  return [await calculate(books, month, previous.debts), previous];
}
