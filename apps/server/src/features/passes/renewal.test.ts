import { expect, it } from 'vitest';
import { deskForTest } from '../../testing/desk';

/** Today is 15 September, and the member's month ends on the 24th. */
async function withMonth() {
  const desk = await deskForTest();
  const period = (classTypes, days) =>
    desk.facility.passType(classTypes, { kind: 'period', sessions: null, days });
  const month = await period([desk.yoga], 30);
  const sold = async (more = {}) => (await desk.sell({ passTypeId: month.id, ...more })).membershipId;
  async function daysOf(id) {
    const { startsOn, endsOn } = await desk.readPass(id);
    return `${startsOn.slice(5)} ${endsOn.slice(5)}`;
  }
  return { ...desk, period, month, sold, daysOf, first: await sold({ startsOn: '2026-08-26' }) };
}

it('starts a renewal after the held pass, at the desk and in the app alike', async () => {
  const { sold, daysOf, buyInApp, month, period, facility, yoga, ten } = await withMonth();
  expect(await daysOf(await sold())).toBe('09-25 10-24');
  expect(await daysOf((await buyInApp({ passTypeId: month.id })).membershipId)).toBe('10-25 11-23');
  expect(await daysOf(await sold({ passTypeId: (await period([yoga], 7)).id }))).toBe('11-24 11-30');

  const withMore = await period([yoga, await facility.classType({ name: 'Spin' })], 7);
  expect(await daysOf(await sold({ passTypeId: withMore.id }))).toBe('09-15 09-21');
  expect(await daysOf(await sold({ passTypeId: ten.id }))).toMatch(/^09-15/);
  expect(await daysOf(await sold({ paidOn: '2026-07-01' }))).toBe('07-01 07-30');
  expect(await daysOf(await sold({ startsOn: '2026-09-20' }))).toBe('09-20 10-19');
});

it('moves renewals with a freeze, a thaw and an adjustment, and keeps the bookings that it can', async () => {
  const { first, sold, daysOf, owner, member, passPath, visit, statusOf } = await withMonth();
  const [second, third] = [await sold(), await sold()];
  const all = () => Promise.all([first, second, third].map(daysOf));
  const passOf = async ({ id }) => (await member.get(`/bookings/${id}`)).pass.id;
  await owner.post(`${passPath(third)}/freezes`, { startsOn: '2026-11-10', endsOn: '2026-11-11' });
  const before = await all();
  expect(before).toEqual(['08-26 09-24', '09-25 10-24', '10-25 11-25']);
  const early = await visit(second, '2026-09-26');

  const range = { startsOn: '2026-09-16', endsOn: '2026-09-22' };
  const { freezes } = await owner.post(`${passPath(first)}/freezes`, range);
  expect(await all()).toEqual(['08-26 10-01', '10-02 10-31', '11-01 12-02']);
  expect([await statusOf(early), await passOf(early)]).toEqual(['reserved', first]);
  const late = await visit(third, '2026-12-01');

  await owner.post(`${passPath(first)}/freezes/${freezes[0].id}/end`);
  expect(await all()).toEqual(before);
  expect([await statusOf(early), await passOf(early)]).toEqual(['reserved', second]);
  expect(await statusOf(late)).toBe('cancelled');

  await owner.post(`${passPath(second)}/adjustments`, { days: 3, reason: 'Closed' });
  expect(await all()).toEqual(['08-26 09-24', '09-25 10-27', '10-28 11-28']);
});

it('leaves a pass that was given a day of its own', async () => {
  const { first, sold, daysOf, owner, passPath } = await withMonth();
  const later = await sold({ startsOn: '2026-12-01' });
  await owner.post(`${passPath(first)}/freezes`, { startsOn: '2026-09-16', endsOn: '2026-09-22' });
  expect(await daysOf(later)).toBe('12-01 12-30');
});
