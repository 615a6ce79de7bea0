import type { Words } from '@facility/domain/words/index';
import { listSheet, tableOf } from '../../../files/sheets';
import type { Rows, Sheet } from '../../../files/sheets';
import type { Contents } from './contents';
import {
  accountEntries,
  bookkeepingColumns,
  classColumns,
  entryColumns,
  instructorColumn,
  lineColumns,
  linesOf,
  paymentColumns,
  payoutColumns,
  roleColumn,
  saleKindColumn,
  shareColumns,
} from './tables';

async function* summaryOf(words: Words, contents: Contents): AsyncGenerator<Rows> {
  const { facilityName, month, currency, statements, accounts } = contents;
  yield { looks: ['title'], rows: [[words.files.workbookTitle(facilityName, month)]] };
  yield { looks: ['text'], rows: [[words.files.amountsIn(currency)], []] };
  if (accounts) {
    yield* tableOf(entryColumns(words, 'facility'), [accountEntries(words, accounts.totals)]);
    yield { looks: [], rows: [[]] };
  }
  yield* tableOf(payoutColumns(words, statements), [statements]);
}

export function monthSheets(words: Words, contents: Contents): Sheet[] {
  const { statements, accounts } = contents;
  const { sheets } = words.files;
  return [
    {
      name: sheets.summary,
      columns: payoutColumns(words, statements),
      isList: false,
      content: summaryOf(words, contents),
    },
    listSheet(sheets.lines, lineColumns(words), [linesOf(statements)]),
    listSheet(
      sheets.classes,
      [instructorColumn(words), ...classColumns(words), roleColumn(words)],
      contents.classes(),
    ),
    listSheet(
      sheets.payments,
      [
        ...paymentColumns(words),
        ...bookkeepingColumns(words),
        saleKindColumn(words),
        ...(accounts ? [] : shareColumns(words)),
      ],
      contents.payments(),
    ),
    ...(accounts ? [listSheet(sheets.expenses, entryColumns(words, 'expense'), [accounts.expenses])] : []),
  ];
}
