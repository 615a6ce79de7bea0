import type { Field } from '../../../imports/fields';
import { IMPORT_FIELDS } from '../importFields';

type Limit = { limit: number };

export const imports = {
  // Why a row is not imported.
  badFreezes: 'Write freezes as 2027-01-05 ~ 2027-01-12, within the pass’s days and apart from each other.',
  'badPhone.rounded': 'A spreadsheet has rounded this phone number. Type it again as text.',
  'badPhone.tooShort': 'The phone number is too short.',
  'balanceMissing.row': 'Give the sessions that are left, or write “Unlimited”.',
  countOutOfRange: ({ limit }: Limit): string =>
    `The number cannot be negative, or more than ${limit.toLocaleString('en')}.`,
  countsDisagree: 'The total, used and remaining sessions do not fit together.',
  dateInOtherOrder: 'Its day and month are in another order than the file’s other dates.',
  garbledText:
    'It holds characters that could not be read. Choose another encoding, or save the file as XLSX.',
  holdHasLapsed: 'The pass is on hold, but its last day has passed. Give the day on which it will now end.',
  nameMissing: 'The row has no name.',
  negativePrice: 'A price cannot be negative.',
  noSessions: 'A pass has at least one session. If it counts none, write “Unlimited”.',
  otherHeadings: ({ row }: { row: number }): string =>
    `The table that starts in row ${row} has other headings than the first. Import it as a file of its own.`,
  passTooLong: 'The pass would last more than ten years. Check the years.',
  rowsDisagree: ({ row }: { row: number }): string => `Row ${row} gives another for the same person.`,
  textTooLong: ({ limit }: Limit): string => `It is longer than ${limit.toLocaleString('en')} characters.`,
  tooManyCells:
    'The row has more cells than there are headings. A value with a separator in it needs quotes.',

  // Why a file or an import is refused.
  emptyFile: 'The file has no rows below its headings.',
  fileTooDemanding: 'The file takes too much memory or time to read. Save only the members’ sheet, as CSV.',
  importChanged: 'The preview has changed since you opened it. Check it again, then import.',
  'importChanged.currency': 'The currency has changed since the preview. Choose the file again.',
  importNotDraft: 'This file has been imported already.',
  importNotFinished: 'The import has not finished yet.',
  importUsed: ({ name }: { name: string }): string =>
    `The import can no longer be undone, since ${name}’s record or pass has been used.`,
  'invalidInput.fileSize': ({ megabytes }: { megabytes: number }): string =>
    `A file can be at most ${megabytes} MB. Split it, and import each part.`,
  questionOpen: ({ question }: { question: string }): string =>
    `A question of the preview still needs an answer that fits: ${question}.`,
  tooManyColumns: ({ limit }: Limit): string => `A file can have at most ${limit} columns.`,
  tooManyNames: ({ field, limit }: Limit & { field: Field }): string =>
    `The column “${IMPORT_FIELDS[field]}” holds more than ${limit} different values. Check that it is the right one.`,
  tooManyRows: ({ limit }: Limit): string =>
    `A file can have at most ${limit.toLocaleString('en')} rows. Split it, and import each part.`,
  unreadableFile:
    'That is not a CSV or XLSX file that can be read. Open it in a spreadsheet, and save it as XLSX.',
  'unreadableFile.quote': ({ row }: { row: number }): string =>
    `A quotation mark in row ${row} is never closed, so the rows after it cannot be told apart.`,
};
