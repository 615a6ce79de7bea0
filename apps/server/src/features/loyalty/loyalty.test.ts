import { expect, it } from 'vitest';
import { deskForTest } from '../../testing/desk';

it('ranks levels, refuses a repeated name, and takes members off an archived one', async () => {
  const { owner, path, member, giveLevel, sell, readMember } = await deskForTest();
  await owner.post(`${path}/levels`, { name: 'Silver', mileageRatePct: 1 });
  const level = await giveLevel(2.75);
  expect(level).toMatchObject({ rank: 2, mileageRatePct: 2.75 });
  expect((await owner.try.post(`${path}/levels`, { name: ' SILVER', mileageRatePct: 1 })).body.field).toBe(
    'name',
  );

  await owner.patch(`${path}/levels/${level.id}`, { archived: true });
  await sell();
  expect(await readMember()).toMatchObject({ level: null, mileage: 0 });
  expect((await owner.try.patch(`${path}/members/${member.id}`, { levelId: level.id })).body.code).toBe(
    'levelArchived',
  );
});

it('puts a restored level’s members back on it, but for those who were given another', async () => {
  const { owner, path, member, giveLevel, facility } = await deskForTest();
  const gold = await giveLevel(5);
  const silver = await owner.post(`${path}/levels`, { name: 'Silver', mileageRatePct: 1 });
  const [moved, never] = [await facility.member({ levelId: gold.id }), await facility.member()];
  const archive = (archived) => owner.patch(`${path}/levels/${gold.id}`, { archived });
  const setLevel = ({ id }, levelId) => owner.patch(`${path}/members/${id}`, { levelId });
  const levelOf = async ({ id }) => (await owner.get(`${path}/members/${id}`)).level?.id;

  await archive(true);
  await archive(true);
  await setLevel(moved, silver.id);
  await archive(false);
  expect(await Promise.all([member, moved, never].map(levelOf))).toEqual([gold.id, silver.id, undefined]);
  await setLevel(member, null);
  await archive(true);
  await archive(false);
  expect(await levelOf(member)).toBeUndefined();
});

it('lists a member’s coupons with their level’s, until they are withdrawn or expire', async () => {
  const { owner, path, member, giveLevel, buyInApp, clock, facility } = await deskForTest();
  const level = await giveLevel(0);
  const issue = (name, more) => owner.post(`${path}/coupons`, { name, expiresOn: '2026-09-30', ...more });
  const shared = await issue('Level', { levelId: level.id, discountPct: 10 });
  await issue('Own', { memberId: member.id, discountAmount: 5000, expiresOn: '2026-09-15' });
  await issue('Someone else’s', { memberId: (await facility.member()).id, discountPct: 50 });
  const list = async (query) =>
    (await owner.get(`${path}/coupons${query}`)).items.map(({ name, used }) => [name, used]);

  await buyInApp({ couponId: shared.id });
  expect(await list(`?memberId=${member.id}`)).toEqual([
    ['Own', false],
    ['Level', true],
  ]);
  expect(await list('')).toEqual([['Level', false]]);
  await owner.delete(`${path}/coupons/${shared.id}`);
  clock.set('2026-09-15T15:00:00Z');
  expect(await list(`?memberId=${member.id}`)).toEqual([]);
});

it.each([
  ['couponDiscount', { discountPct: 10, discountAmount: 1000 }],
  ['couponDiscount', {}],
  ['couponHolder', { discountPct: 10, memberId: undefined }],
  ['couponExpired', { discountPct: 10, expiresOn: '2026-09-14' }],
])('refuses a coupon with %s', async (code, more) => {
  const { owner, path, member } = await deskForTest();
  const coupon = { name: 'Gift', memberId: member.id, expiresOn: '2026-09-30', ...more };
  expect((await owner.try.post(`${path}/coupons`, coupon)).body.code).toBe(code);
});

it('adjusts mileage with a reason, but not below zero', async () => {
  const { owner, path, member } = await deskForTest();
  const mileage = `${path}/members/${member.id}/mileage`;
  await owner.post(mileage, { delta: 3000, reason: 'Birthday' });
  expect(await owner.post(mileage, { delta: -1000, reason: 'Towel' })).toEqual({ mileage: 2000 });
  expect((await owner.try.post(mileage, { delta: -2001, reason: 'Mat' })).body).toMatchObject({
    message: 'The member has only ₩2,000 of mileage.',
    field: 'delta',
  });
  expect((await owner.get(mileage)).items).toMatchObject([{ reason: 'Towel' }, { reason: 'Birthday' }]);
});
