// Each released format keeps a database here, which every later version must open whole. To add one: start a new
// local server, run `facility-booking backup`, gzip the file, and write down what its screens show.
import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { expectToAddUp } from '../features/settlement/testing/addsUp';
import { sampleBooks } from '../testing/sampleBooks';
import { FIXTURES, restoredStudio, storedBackup } from '../testing/storedFormat';
import { MIGRATIONS } from './migrations';

const STORED = [
  {
    format: 1,
    now: '2027-01-06T10:33:00Z',
    rows: '2,694',
    locked: {
      income: 9_000_000,
      expenses: 5_040_500,
      payments: 29,
      payable: [1_749_310, 803_000, 1_007_140],
    },
    open: { income: 7_900_000, expenses: 5_062_500, payments: 30, payable: [1_840_210, 959_000, 768_290] },
  },
];

const figuresOf = ({ overview, payments }) => ({
  income: overview.income,
  expenses: overview.expenses,
  payments: payments.length,
  payable: overview.instructors.map(({ payable }) => payable),
});

test('every format before the current one has its stored database', () => {
  for (let format = 1; format < MIGRATIONS.length; format += 1) {
    expect(readdirSync(FIXTURES)).toContain(`format-${format}.sqlite.gz`);
  }
});

test.each(STORED)(
  'a database in format $format opens with its books intact',
  async ({ format, now, rows, ...months }) => {
    const studio = await restoredStudio(storedBackup(format), { now });
    expect(studio.printed).toContain(`${rows} rows`);

    const { locked, open } = await sampleBooks(studio);
    expect({ locked: figuresOf(locked), open: figuresOf(open) }).toEqual(months);
    for (const month of [locked, open]) expectToAddUp(month);
  },
);
