import type { Words } from '@facility/domain/words/index';
import type { Row } from 'write-excel-file/node';
import type { Contents } from './contents';
import { listSheet, tableOf, widthsOf } from './sheets';
import type { Sheet } from './sheets';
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

async function* summaryOf(words: Words, contents: Contents): AsyncGenerator<Row[]> {
  const { facilityName, month, currency, statements, accounts } = contents;
  yield [
    [{ value: words.files.workbookTitle(facilityName, month), fontWeight: 'bold' }],
    [words.files.amountsIn(currency)],
    [],
  ];
  if (accounts) {
    yield* tableOf(entryColumns(words, 'facility'), [accountEntries(words, accounts.totals)], currency);
    yield [[]];
  }
  yield* tableOf(payoutColumns(words, statements), [statements], currency);
}

export function monthSheets(words: Words, contents: Contents): Sheet[] {
  const { statements, accounts, currency } = contents;
  const { sheets } = words.files;
  return [
    {
      sheet: sheets.summary,
      columns: widthsOf(payoutColumns(words, statements)),
      pages: summaryOf(words, contents),
    },
    listSheet(sheets.lines, lineColumns(words), [linesOf(statements)], currency),
    listSheet(
      sheets.classes,
      [instructorColumn(words), ...classColumns(words), roleColumn(words)],
      contents.classes(),
      currency,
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
      currency,
    ),
    ...(accounts
      ? [listSheet(sheets.expenses, entryColumns(words, 'expense'), [accounts.expenses], currency)]
      : []),
  ];
}
