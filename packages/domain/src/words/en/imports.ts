import type { Day } from '../../calendar';
import type { Formats } from '../../formats';
import type { Field } from '../../imports/fields';
import { formatMoney } from '../../money';
import type { Money, Named } from '../values';
import { IMPORT_FIELDS } from './importFields';

const order =
  (words: string) =>
  ({ day }: { day: Day | undefined }, formats: Formats): string =>
    day ? `${words}: ${formats.date(day)}` : words;

type Column = { number: number; heading: string; example: string };

export const imports = {
  fields: IMPORT_FIELDS,

  questions: {
    sheet: 'Which sheet holds the members?',
    encoding: 'Which encoding is the file in? Change it only if names look wrong.',
    column: ({ field }: { field: Field }): string => `Which column holds “${IMPORT_FIELDS[field]}”?`,
    counts: ({ number, heading, example }: Column): string =>
      `What does the column “${heading || number}” count? It holds numbers such as ${example}.`,
    table: ({ row, text }: { row: number; text: string }): string =>
      `Does another table start in row ${row}? It reads “${text}”.`,
    dateOrder: ({ example }: { example: string }): string => `Which date is ${example}?`,
    status: ({ text }: { text: string }): string => `What does the status “${text}” mean?`,
    passName: 'Some passes have no name in the file. What are they called?',
    size: ({ name }: Named): string => `How many sessions did “${name}” have when it was sold?`,
    days: ({ name }: Named): string => `For how many days is “${name}” valid?`,
    price: ({ name }: Named): string => `What did “${name}” cost?`,
    classes: ({ name }: Named): string => `Which classes does “${name}” cover?`,
  },

  options: {
    named: ({ text }: { text: string }): string => text,
    column: ({ number, heading, example }: Column): string =>
      `${heading || `Column ${number}`}${example && ` (${example})`}`,
    dayFirst: order('Day first'),
    monthFirst: order('Month first'),
    yearFirst: order('Year first'),
    totalSessions: 'The sessions that the pass was sold with',
    remainingSessions: 'The sessions that are left',
    usedSessions: 'The sessions that were used',
    noCount: 'Something else, so passes with no count are unlimited',
    newTable: 'Yes, those are its headings',
    sameTable: 'No, the table above goes on',
    running: 'The pass is running',
    onHold: 'The pass is on hold',
    ended: 'The pass has ended, so leave it out',
  },

  notices: {
    onHold: 'The pass was on hold. It comes in unfrozen, so freeze it again if the hold goes on.',
    repeated: ({ row }: { row: number }): string => `The same pass as in row ${row}, so it comes in once.`,
    namesake: ({ row }: { row: number }): string =>
      `Row ${row} has the same name. With no contact to go by, they come in as two members, whom you can merge.`,
    unlimitedAssumed: ({ name }: Named): string =>
      `The file counts no sessions of “${name}”, so every such pass is unlimited. If it does count them, check the columns.`,
    sizeAssumed: ({ sessions }: { sessions: number }): string =>
      `The file gives no size, so it is your pass type’s: ${sessions}.`,
    priceAssumed: ({ amount, currency }: Money): string =>
      `The file gives no price, so it is your pass type’s: ${formatMoney(amount, currency)}.`,
    firstDayAssumed: ({ days }: { days: number }): string =>
      `The file gives no first day, so it is worked out from a length of ${days} days.`,
    lastDayAssumed: ({ days }: { days: number }): string =>
      `The file gives no last day, so it is worked out from a length of ${days} days.`,
  },

  /** `cause` is a whole sentence, and `text` what the cell holds, if anything. */
  problem: ({ field, text, cause }: { field: Field; text: string; cause: string }): string =>
    `${IMPORT_FIELDS[field]}${text && ` “${text}”`}: ${cause}`,

  /** The first two columns of the file of rows with problems. */
  rowHeading: 'Row in your file',
  problemHeading: 'Problem',
};
