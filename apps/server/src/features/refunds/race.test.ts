import { describe, expect, it } from 'vitest';
import { deskForTest } from '../../testing/desk';

const ROUNDS = 12;

/** Runs each round on a fresh sale, and returns the statuses that each round's rivals got. */
async function race(rivals, options = {}) {
  const desk = await deskForTest({ logger: false, ...options });
  const friend = await desk.facility.member();
  const outcomes = [];
  for (let round = 0; round < ROUNDS; round++) {
    const { membershipId } = await desk.sell();
    const answers = await Promise.all(rivals(desk, membershipId, friend));
    outcomes.push(
      answers
        .map(({ status }) => (status < 300 ? 'done' : status))
        .sort()
        .join(' '),
    );
  }
  return { desk, outcomes: new Set(outcomes) };
}

const twoRefunds = ({ refund }, membershipId) =>
  [1, 2].map(() => refund(membershipId, 120_000, { endsPass: false }));

const refundAndTransfer = ({ refund, owner, passPath }, membershipId, friend) => [
  refund(membershipId, 200_000),
  owner.try.post(`${passPath(membershipId)}/transfer`, { memberId: friend.id }),
];

it('pays one of two refunds that together exceed the purchase', async () => {
  const { desk, outcomes } = await race(twoRefunds);
  expect(outcomes).toEqual(new Set(['409 done']));
  expect((await desk.figures()).income).toBe(ROUNDS * 80_000);
});

it('refunds a pass or transfers it, never both', async () => {
  expect((await race(refundAndTransfer)).outcomes).toEqual(new Set(['409 done']));
});

describe.runIf(process.env.TEST_DATABASE_URL)('control: without the locks', () => {
  it('both refunds pass the check, and only the constraint stops the second', async () => {
    const { desk, outcomes } = await race(twoRefunds, { withoutLocks: true });
    expect(outcomes).toContain('500 done');
    expect((await desk.figures()).income).toBe(ROUNDS * 80_000);
  });

  it('a pass is both refunded and transferred', async () => {
    expect((await race(refundAndTransfer, { withoutLocks: true })).outcomes).toContain('done done');
  });
});
