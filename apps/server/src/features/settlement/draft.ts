import { addMonths } from '@facility/domain/calendar';
import type { Month } from '@facility/domain/calendar';
import { isLocked } from '@facility/domain/openMonth';
import { settleMonth } from '@facility/domain/settlement/settle';
import type { Settlement } from '@facility/domain/settlement/settle';
import { narrowBooks } from './books';
import type { Books } from './books';
import { loadInputs } from './loadInputs';
import type { Debts, LoadedInputs } from './loadInputs';
import { firstBusyMonth } from './repository/activity';
import { listDebts } from './repository/locked';

export interface Draft extends Settlement {
  books: Books;
  inputs: LoadedInputs;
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

/** Debts start from the last locked record and pass through every open month since. */
async function debtsBefore(books: Books, month: Month): Promise<Debts> {
  const { db, facility } = books;
  const previous = addMonths(month, -1);
  if (isLocked(facility, previous)) return listDebts(db, { facilityId: facility.id, month: previous });
  let debts: Debts = await listDebts(db, { facilityId: facility.id, month: facility.lockedThrough ?? '' });
  for (let open = (await firstBusyMonth(db, facility)) ?? month; open < month; open = addMonths(open, 1)) {
    debts = await carryThrough(books, open, debts);
  }
  return debts;
}

export const draftOf = async (books: Books, month: Month): Promise<Draft> =>
  calculate(books, month, await debtsBefore(books, month));

export const nextDraft = (draft: Draft): Promise<Draft> =>
  calculate(draft.books, addMonths(draft.inputs.month, 1), debtsAfter(draft));

/** The drafts of consecutive months, one at a time so that only one is in memory. */
export async function* draftsOf(books: Books, first: Month, last: Month): AsyncGenerator<Draft> {
  let draft = await draftOf(books, first);
  yield draft;
  while (draft.inputs.month < last) {
    draft = await nextDraft(draft);
    yield draft;
  }
}
