// Each released format keeps a database here, which every later version must open whole. To add one: start a new
// local server, run `facility-booking backup`, gzip the file, and write down what its screens show.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { restore } from '../cli/copying';
import { databaseAddressOf, readEnvironment } from '../cli/environment';
import { expectToAddUp } from '../features/settlement/testing/addsUp';
import { folderForTest, storageForTest, studioForTest } from '../testing/forTest';
import { sampleBooks } from '../testing/sampleBooks';
import { MIGRATIONS } from './migrations';

const FIXTURES = new URL('fixtures/', import.meta.url);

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
    const file = join(folderForTest(), 'stored.sqlite');
    writeFileSync(file, gunzipSync(readFileSync(new URL(`format-${format}.sqlite.gz`, FIXTURES))));
    const environment = readEnvironment(await storageForTest());
    expect(await restore(environment, file)).toContain(`${rows} rows`);

    const { locked, open } = await sampleBooks(
      await studioForTest({ address: databaseAddressOf(environment), now }),
    );
    expect({ locked: figuresOf(locked), open: figuresOf(open) }).toEqual(months);
    for (const month of [locked, open]) expectToAddUp(month);
  },
);
