import { describe, expect, it } from 'vitest';
import { deskForTest } from '../../testing/desk';

const ROUNDS = 12;

/** Runs the rivals on one deposit after another. Returns their statuses, with the sale as they left it. */
async function race(rivals, options = {}) {
  const desk = await deskForTest({ logger: false, ...options });
  const rounds = [];
  for (let round = 0; round < ROUNDS; round++) {
    const sale = await desk.sell({ price: 770_000, amount: 300_000 });
    const url = `${desk.path}/sales/${sale.id}`;
    const pay = () => desk.owner.try.post(`${url}/payments`, { amount: 470_000, method: 'cash' });
    const answers = await Promise.all(rivals({ ...desk, sale, url, pay }));
    rounds.push({ statuses: answers.map(({ status }) => status), sale: await desk.owner.get(url) });
  }
  return rounds;
}

const twoBalances = ({ pay }) => [pay(), pay()];
const bothWon = ({ statuses }) => statuses.every((status) => status === 201);

it.each([
  ['two payments of the balance', twoBalances],
  [
    'a payment and a write-off',
    ({ pay, owner, url }) => [
      pay(),
      owner.try.post(`${url}/write-offs`, { amount: 470_000, reason: 'Gone' }),
    ],
  ],
])('takes one of %s', async (_name, rivals) => {
  for (const { statuses, sale } of await race(rivals)) {
    expect(statuses.sort()).toEqual([201, 409]);
    expect([sale.owed, sale.payments.length + sale.writeOffs.length]).toEqual([0, 2]);
  }
});

it('takes a balance before the refund that ends its pass, which then draws on it, or not at all', async () => {
  for (const { statuses, sale } of await race(({ pay, refund, sale }) => [
    refund(sale.membershipId, 100_000),
    pay(),
  ])) {
    const taken = statuses[1] === 201;
    expect(statuses).toEqual([201, taken ? 201 : 409]);
    expect(sale).toMatchObject({ owed: 0, writtenOff: taken ? 0 : 470_000 });
    expect(sale.payments.map(({ refundedAmount }) => refundedAmount)).toEqual(
      taken ? [0, 100_000] : [100_000],
    );
  }
});

it('counts a back-dated balance in the month that is being locked, or refuses one of the two', async () => {
  const { owner, path, sell, figures } = await deskForTest();
  for (const month of ['2026-03', '2026-04', '2026-05', '2026-06', '2026-07', '2026-08']) {
    const { id } = await sell({ price: 770_000, amount: 300_000, paidOn: `${month}-10` });
    const url = `${path}/settlement/${month}`;
    const lock = async () => {
      const { fingerprint } = await owner.get(url);
      return () => owner.try.post(`${url}/lock`, { fingerprint });
    };
    const [locked, paid] = await Promise.all([
      (await lock())(),
      owner.try.post(`${path}/sales/${id}/payments`, {
        amount: 470_000,
        method: 'cash',
        paidOn: `${month}-20`,
      }),
    ]);
    expect([locked.body.code, paid.body.code]).toEqual(
      paid.status === 201 ? ['draftChanged', undefined] : [undefined, 'monthLocked'],
    );
    if (paid.status === 201) expect((await (await lock())()).status).toBe(200);
    expect((await figures(month)).income).toBe(paid.status === 201 ? 770_000 : 300_000);
  }
});

describe.runIf(process.env.TEST_DATABASE_URL)('control: without the locks', () => {
  it('a balance is paid twice', async () => {
    expect((await race(twoBalances, { withoutLocks: true })).some(bothWon)).toBe(true);
  });
});
