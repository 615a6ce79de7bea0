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

it('closes the gap when the held pass is refunded, transferred or voided', async () => {
  const { first, sold, sell, month, daysOf, owner, facility, path, passPath, refund } = await withMonth();
  const second = await sold();
  const third = await sell({ passTypeId: month.id });
  const fourth = await sold();
  await refund(first, 0);
  expect([await daysOf(second), await daysOf(fourth)]).toEqual(['09-16 10-15', '11-15 12-14']);
  await owner.post(`${path}/sales/${third.id}/void`, { reason: 'Typed twice' });
  expect(await daysOf(fourth)).toBe('10-16 11-14');
  await owner.post(`${passPath(second)}/transfer`, { memberId: (await facility.member()).id });
  expect(await daysOf(fourth)).toBe('09-16 10-15');
});

it('waits out the freeze of a pass that is refunded, and stays put if the pass stays usable', async () => {
  const { first, sold, daysOf, owner, passPath, refund } = await withMonth();
  const second = await sold();
  await owner.post(`${passPath(first)}/freezes`, { startsOn: '2026-09-14', endsOn: '2026-09-20' });
  await refund(first, 1000, { endsPass: false });
  expect(await daysOf(second)).toBe('10-02 10-31');
  await refund(first, 1000);
  expect(await daysOf(second)).toBe('09-21 10-20');
});

it('follows the pass that the held one is changed for, and goes back when that is voided', async () => {
  const { first, sold, daysOf, owner, member, path, passPath, period, yoga, ten, visit } = await withMonth();
  const second = await sold();
  const change = async (id, passTypeId, price) =>
    (await owner.post(`${passPath(id)}/change`, { passTypeId, price, method: 'cash' })).membership;
  const longer = await change(first, (await period([yoga], 60)).id, 300_000);
  expect([await daysOf(longer.id), await daysOf(second)]).toEqual(['09-15 11-13', '11-14 12-13']);
  const sale = await owner.get(`${path}/sales/${longer.purchaseId}`);
  expect(sale.replacedPassName).toBe('30 days');
  await owner.post(`${path}/sales/${sale.id}/void`, { reason: 'Wrong member' });
  expect(await daysOf(second)).toBe('09-25 10-24');

  const booking = await visit(second, '2026-09-26');
  const fortnight = await change(first, (await period([yoga], 14)).id, 10_000);
  expect(await daysOf(second)).toBe('09-29 10-28');
  expect(await member.get(`/bookings/${booking.id}`)).toMatchObject({ pass: { id: fortnight.id } });
  await change(fortnight.id, ten.id, 200_000);
  expect(await daysOf(second)).toBe('09-29 10-28');
});
