import { afterEach, expect, test, vi } from 'vitest';
import { POSTGRES_URL } from '../../testing/database';
import { ACTIONS } from './testing/simulation/actions';
import { simulate } from './testing/simulation/run';

const SEED = 1;
/** More histories to try, as in `SIMULATION_SEEDS=2,3,4`. */
const MORE_SEEDS = process.env.SIMULATION_SEEDS?.split(',').map(Number) ?? [];

/** With the offset that each has in January. */
const SERVER_ZONES = { UTC: 0, 'Asia/Seoul': -540, 'America/Los_Angeles': 480 };

const withoutIds = (result) =>
  JSON.parse(
    JSON.stringify(result, (key, value) => (key === 'facts' ? Object.values(value) : value)).replace(
      /[0-9a-f]{64}|[0-9a-f]{8}-[0-9a-f-]{27}/g,
      'id',
    ),
  );

// Three whole histories in one test outlast the usual limit on a busy machine.
vi.setConfig({ testTimeout: 240_000 });
afterEach(() => vi.unstubAllEnvs());

test('months of random business keep every promise, whatever the server’s time zone', async () => {
  const results = [];
  // The zone is the process's concern, so one is enough on the slower database.
  for (const [zone, offset] of Object.entries(SERVER_ZONES).slice(POSTGRES_URL ? -1 : 0)) {
    vi.stubEnv('TZ', zone);
    expect(new Date('2027-01-15').getTimezoneOffset()).toBe(offset);
    const { months, done, files } = await simulate(SEED);
    results.push(withoutIds({ months, files }));

    // The history was eventful enough for its checks to mean something.
    expect([...done]).toEqual(expect.arrayContaining([...Object.keys(ACTIONS), 'monthLocked']));
    expect(files.length).toBeGreaterThanOrEqual(3);
    const lines = months.flatMap(({ statements }) => statements.flatMap((statement) => statement.lines));
    expect(lines.some(({ adjustment }) => adjustment?.backPay)).toBe(true);
    expect(months.some(({ statements }) => statements.some(({ advanceIn }) => advanceIn > 0))).toBe(true);
    expect(new Set(lines.map(({ type }) => type))).toEqual(
      new Set(['rule', 'refund', 'teamRefund', 'adjustment', 'reversal']),
    );
    for (const option of ['role', 'minAmount', 'saleKind', 'salesOf']) {
      expect(
        lines.some(({ rule, amount }) => rule?.[option] && amount > 0),
        option,
      ).toBe(true);
    }
    expect(months.flatMap(({ payments }) => payments).some(({ credits }) => credits)).toBe(true);
  }
  for (const result of results.slice(1)) expect(result).toEqual(results[0]);
});

test.each(MORE_SEEDS)('the history of seed %i keeps every promise', async (seed) => {
  expect((await simulate(seed)).files.length).toBeGreaterThan(0);
});
