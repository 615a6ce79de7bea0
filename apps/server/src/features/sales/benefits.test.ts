import { expect, test } from 'vitest';
import { deskForTest } from '../../testing/desk';

/** ₩200,000 less 10% and ₩30,000 of mileage is ₩150,000. Payments earn 2%. */
async function withBenefits() {
  const desk = await deskForTest();
  const { owner, path, member } = desk;
  await desk.giveLevel(2);
  await owner.post(`${path}/members/${member.id}/mileage`, { delta: 30_000, reason: 'Welcome' });
  const terms = { name: 'Ten off', memberId: member.id, discountPct: 10, expiresOn: '2026-12-31' };
  const benefits = { couponId: (await owner.post(`${path}/coupons`, terms)).id, mileage: 30_000 };
  const attempt = (more) => owner.try.post(`${path}/sales`, desk.saleOf({ ...benefits, ...more }));
  return { ...desk, benefits, attempt, mileage: async () => (await desk.readMember()).mileage };
}

test('a sale at the desk comes to what the same purchase does in the app', async () => {
  const [atDesk, inApp] = [await withBenefits(), await withBenefits()];
  const sold = await atDesk.sell({ ...atDesk.benefits, amount: 150_000 });
  const bought = await inApp.buyInApp(inApp.benefits);
  const bill = { price: 150_000, owed: 0, couponDiscount: 20_000, mileageUsed: 30_000, mileageEarned: 3000 };
  expect(sold).toMatchObject(bill);
  expect(await inApp.owner.get(`${inApp.path}/sales/${bought.id}`)).toMatchObject(bill);
  expect([await atDesk.mileage(), await inApp.mileage()]).toEqual([3000, 3000]);
  expect(await atDesk.figures()).toMatchObject({ income: 150_000, netSales: 150_000 });
  expect((await atDesk.readPass(sold.membershipId)).value).toBe(150_000);
});

test('neither is spent twice, by another member, or by a sale that is refused', async () => {
  const { attempt, facility, mileage } = await withBenefits();
  const refusal = async (more) => (await attempt({ amount: 150_000, ...more })).body.code;
  expect(await refusal({ amount: 150_001 })).toBe('abovePrice');
  expect(await refusal({ amount: 0, mileage: 30_001 })).toBe('notEnoughMileage');
  expect(await refusal({ memberId: (await facility.member()).id })).toBe('couponUnavailable');
  expect(await mileage()).toBe(30_000);
  const both = await Promise.all([refusal({}), refusal({})]);
  expect(both.filter(Boolean)).toEqual(['couponUnavailable']);
});

test('voiding gives both back, and shows no mileage earned', async () => {
  const { sell, benefits, owner, path, passPath, mileage, attempt } = await withBenefits();
  const { id, membershipId } = await sell({ ...benefits, amount: 150_000 });
  const voided = await owner.post(`${path}/sales/${id}/void`, { reason: 'Wrong pass' });
  const { items } = await owner.get(`${passPath(membershipId)}/history`);
  expect([voided.mileageEarned, items[0].mileageEarned, await mileage()]).toEqual([0, 0, 30_000]);
  expect((await attempt({ amount: 150_000 })).status).toBe(201);
});

test.each([0, 50_000, 150_000])('refunds return mileage in step, with %i paid first', async (amount) => {
  const { sell, benefits, owner, path, refund, mileage } = await withBenefits();
  const { id, membershipId, owed } = await sell({ ...benefits, amount });
  if (owed > 0) await owner.post(`${path}/sales/${id}/payments`, { amount: owed, method: 'cash' });
  await refund(membershipId, 75_000, { endsPass: false });
  expect(await mileage()).toBe(15_000 + 1500);
  await refund(membershipId, 75_000);
  expect(await mileage()).toBe(30_000);
});

test('a deposit that is handed back brings only its share of the mileage, until the pass ends', async () => {
  const { sell, benefits, refund, mileage } = await withBenefits();
  const { membershipId } = await sell({ ...benefits, amount: 50_000 });
  await refund(membershipId, 50_000, { endsPass: false });
  expect(await mileage()).toBe(10_000);
  await refund(membershipId, 0);
  expect(await mileage()).toBe(30_000);
});

test('a deposit’s refunds return no mileage twice', async () => {
  const { sell, benefits, refund, mileage } = await withBenefits();
  const { membershipId } = await sell({ ...benefits, amount: 50_000 });
  await refund(membershipId, 25_000);
  expect(await mileage()).toBe(15_000 + 500);
  await refund(membershipId, 25_000);
  expect(await mileage()).toBe(30_000);
});
