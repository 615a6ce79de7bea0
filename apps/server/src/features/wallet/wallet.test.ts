import { addDays } from '@facility/domain/calendar';
import { expect, test } from 'vitest';
import { studioForTest } from '../../testing/forTest';
import { givenShop } from '../bookings/testing/shop';

async function given(terms = {}) {
  const studio = await studioForTest();
  const shop = await givenShop(studio);
  const member = await shop.holder({}, terms);
  return { ...studio, shop, member, path: `/me/memberships/${member.pass.id}` };
}

test('a pass lists its cross classes for 14 days, page by page', async () => {
  const { shop, member, path } = await given();
  for (const days of [0, 1, 4, 13, 14]) {
    await shop.session(days % 2 ? shop.pilates : shop.yoga, { day: addDays(shop.today(), days) });
  }
  await shop.session(await shop.classType({ name: 'Boxing' }));
  const named = ({ items }) =>
    items.flatMap(({ day, sessions }) => sessions.map(({ classType }) => `${day} ${classType.name}`));

  const first = await member.get(`${path}/slots?limit=2`);
  const second = await member.get(`${path}/slots?limit=2&cursor=${first.nextCursor}`);
  expect(named(first)).toEqual(['2026-09-15 Yoga', '2026-09-16 Pilates']);
  expect(named(second)).toEqual(['2026-09-19 Yoga', '2026-09-28 Pilates']);
  expect(second.nextCursor).toBeNull();
});

test('it lists nothing after its last valid day', async () => {
  const { shop, member, path } = await given({ endsOn: '2026-09-16' });
  for (const day of ['2026-09-16', '2026-09-17']) await shop.session(shop.yoga, { day });
  expect((await member.get(`${path}/slots`)).items).toMatchObject([{ day: '2026-09-16' }]);
});

test('history shows visits, payments and both ends of a transfer by date, to the holder alone', async () => {
  const { shop, member, path, clock } = await given();
  await member.book(await shop.session(shop.yoga));
  clock.set('2026-09-20T12:00:00+09:00');
  const friend = await shop.member();
  await shop.owner.post(`${shop.path}/memberships/${member.pass.id}/transfer`, { memberId: friend.id });

  expect((await member.get(`${path}/history`)).items).toMatchObject([
    { day: '2026-09-20', type: 'transferOut', value: 180_000 },
    { day: '2026-09-16', type: 'booking', className: 'Yoga', status: 'noShow' },
    { day: '2026-09-15', type: 'purchase', amount: 200_000, method: 'cash' },
  ]);
  const [received] = (await friend.get('/me/memberships')).items;
  expect((await friend.get(`/me/memberships/${received.id}/history`)).items).toMatchObject([
    { type: 'transferIn', value: 180_000 },
  ]);
  for (const part of ['', '/history', '/slots']) expect((await friend.try.get(path + part)).status).toBe(404);
});
