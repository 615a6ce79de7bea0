// The limits on what one answer has to read whole.
import { expect, test } from 'vitest';
import { inBatches } from '../database/expressions';
import { newId } from '../database/ids';
import { studioForTest } from '../testing/forTest';
import { givenShop } from '../features/bookings/testing/shop';

async function given() {
  const studio = await studioForTest();
  const shop = await givenShop(studio);
  async function copy(table, row, count) {
    const copies = Array.from({ length: count }, () => ({ ...row, id: newId() }));
    for (const batch of inBatches(copies)) await studio.db.insertInto(table).values(batch).execute();
  }
  const outcome = async (method, path, body) =>
    (await shop.owner.try[method](shop.path + path, body)).body.code ?? 'ok';
  return { shop, copy, outcome };
}

test('a day takes 1,000 sessions, and a full day’s can still be moved within it', async () => {
  const { shop, copy, outcome } = await given();
  const day = '2026-09-17';
  const [early, other] = [
    await shop.session(shop.yoga, { day, time: '00:00' }),
    await shop.session(shop.yoga),
  ];
  await copy('sessions', early, 998);
  const session = { classTypeId: shop.yoga.id, day, startTime: '23:30' };
  const series = { ...session, day: '2026-09-16', repeat: { until: '2026-09-20', weekdays: [3, 4] } };
  expect(await outcome('post', '/sessions', session)).toBe('ok');
  expect(await outcome('post', '/sessions', series)).toBe('dayFull');
  expect(await outcome('patch', `/sessions/${other.id}`, { day })).toBe('dayFull');
  expect(await outcome('patch', `/sessions/${early.id}`, { startTime: '12:00' })).toBe('ok');
});

test('a member holds 200 coupons, and the levels 200 between them', async () => {
  const { shop, copy, outcome } = await given();
  const terms = { name: 'Welcome', discountAmount: 1000, expiresOn: '2026-09-30' };
  const level = await shop.level(5);
  for (const holder of [{ levelId: level.id }, { memberId: (await shop.member({ levelId: level.id })).id }]) {
    await copy('coupons', await shop.coupon({ ...terms, ...holder }), 198);
    const issue = () => outcome('post', '/coupons', { ...terms, ...holder });
    expect([await issue(), await issue()]).toEqual(['ok', 'tooManyCoupons']);
  }
});

test('a facility’s pay rules and the classes that they name come to 50,000', async () => {
  const { shop, outcome } = await given();
  const terms = { kind: 'perGroupClass', amount: 1000, startsOn: '2026-09-01' };
  const classTypeIds = Array.from({ length: 172 }, newId);
  // 289 × 173 = 49,997.
  const colleague = await shop.instructor();
  for (let count = 0; count < 289; count += 1) await shop.payRule(colleague, { ...terms, classTypeIds });
  const path = `/instructors/${(await shop.instructor()).id}/pay/edits`;
  const add = (rule) => outcome('post', path, { type: 'add', rules: [{ ...terms, ...rule }] });
  expect(await add({ classTypeIds: [shop.yoga.id, shop.pilates.id] })).toBe('ok');
  expect(await add({ kind: 'base' })).toBe('tooManyRules');
});
