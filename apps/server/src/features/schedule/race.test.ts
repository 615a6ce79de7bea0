import { expect, it } from 'vitest';
import { studioForTest } from '../../testing/forTest';

const RIVALS = 8;

/** How many of several overlapping sessions, all asked for at once, each round gives to one instructor. */
async function race(rounds, options = {}) {
  const facility = await (await studioForTest(options)).facility();
  const { id: classTypeId } = await facility.classType();
  const { id: instructorId } = await facility.instructor();
  const winners = [];
  for (let round = 0; round < rounds; round++) {
    const answers = await Promise.all(
      Array.from({ length: RIVALS }, (_, rival) =>
        facility.owner.try.post(`${facility.path}/sessions`, {
          classTypeId,
          instructorId,
          day: `2026-10-${10 + round}`,
          startTime: `10:0${rival}`,
        }),
      ),
    );
    const refused = answers.filter(({ status }) => status !== 201);
    expect(refused.map(({ body }) => body.code)).toEqual(refused.map(() => 'instructorBusy'));
    winners.push(RIVALS - refused.length);
  }
  return winners;
}

it('gives an instructor to exactly one of the sessions that race for them', async () => {
  expect(await race(5)).toEqual([1, 1, 1, 1, 1]);
});

it.runIf(process.env.TEST_DATABASE_URL)(
  'control: without the lock, the instructor is booked twice',
  async () => {
    expect(Math.max(...(await race(15, { withoutLocks: true })))).toBeGreaterThan(1);
  },
);
