import { addDays } from '@facility/domain/calendar';
import { expect, test } from 'vitest';
import { studioForTest } from '../../testing/forTest';
import { freeSlot, givenShop } from '../bookings/testing/shop';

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

test('the 14 days start on a chosen day, or after a freeze', async () => {
  const { shop, member, path } = await given();
  const later = await shop.session(shop.yoga, { day: '2026-10-01' });
  const days = async (query = '') => (await member.get(`${path}/slots${query}`)).items.map(({ day }) => day);
  expect(await days()).toEqual([]);
  expect(await days('?from=2026-10-01')).toEqual(['2026-10-01']);
  expect(await days('?from=2030-01-01')).toEqual([]);

  const freeze = { startsOn: '2026-09-15', endsOn: '2026-09-30' };
  await shop.owner.post(`${shop.path}/memberships/${member.pass.id}/freezes`, freeze);
  expect(await days()).toEqual(['2026-10-01']);
  expect((await member.book(later)).status).toBe(201);
});

test('a court can be moved into its own time, and into nobody else’s', async () => {
  const { shop } = await given();
  const court = await shop.court();
  const courtPass = await shop.passType([court]);
  const [mina, joon] = [await shop.holder({}, {}, courtPass), await shop.holder({}, {}, courtPass)];
  const { id } = (await mina.book(freeSlot(court, '10:00'))).body;
  const offered = async (who, query) => {
    const { items } = await who.get(`/me/memberships/${who.pass.id}/slots?from=2026-09-16${query}`);
    return items[0].free[0].times.map(({ startTime }) => startTime);
  };
  expect(await offered(mina, '')).not.toContain('10:30');
  expect(await offered(joon, `&bookingId=${id}`)).not.toContain('10:30');
  expect(await offered(mina, `&bookingId=${id}`)).toContain('10:30');
  const moved = await mina.post(`/bookings/${id}/change`, { slot: freeSlot(court, '10:30') });
  expect(moved.session.startTime).toBe('10:30');
});

test('a ticket’s refund is on the ticket and its last booking, and outlasts its day', async () => {
  const { shop, clock } = await given();
  const buyer = await shop.member({ mileage: 5000 });
  const coupon = await shop.coupon({ memberId: buyer.id, discountAmount: 1000 });
  const session = await shop.session(shop.yoga);
  const bought = await shop.buy(buyer, session, { couponId: coupon.id, mileage: 5000 });
  const { bookingId: first, membershipId } = bought.body;
  const ticket = () => buyer.get(`/me/memberships/${membershipId}`);
  expect((await ticket()).refundableBookingId).toBeNull();
  await buyer.post(`/bookings/${first}/cancel`);
  const last = await buyer.post('/bookings', { membershipId, slot: { sessionId: session.id } });
  await buyer.post(`/bookings/${last.id}/cancel`);
  clock.set('2026-09-18T12:00:00+09:00');

  const refund = { amount: shop.ticket.price - 6000, mileage: 5000, coupon: true };
  expect(await ticket()).toMatchObject({ status: 'expired', refundableBookingId: last.id });
  expect((await buyer.get(`/bookings/${first}`)).ticketRefund).toBeNull();
  expect((await buyer.get(`/bookings/${last.id}`)).ticketRefund).toEqual({ state: 'available', ...refund });
  expect((await buyer.post(`/bookings/${last.id}/refund`)).ticketRefund).toEqual({
    state: 'refunded',
    ...refund,
  });
  expect((await buyer.get(`/bookings/${first}`)).ticketRefund).toBeNull();
  expect((await ticket()).refundableBookingId).toBeNull();
  expect((await buyer.get('/me/benefits')).items).toMatchObject([
    { mileage: 5000, coupons: [{ id: coupon.id }] },
  ]);
});
