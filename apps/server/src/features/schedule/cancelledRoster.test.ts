import { expect, test } from 'vitest';
import { studioForTest } from '../../testing/forTest';
import { givenShop } from '../bookings/testing/shop';

test('a cancelled session lists whom to phone, who is owed cash, and whose refund failed or is pending', async () => {
  const studio = await studioForTest();
  const shop = await givenShop(studio);
  const { owner, path } = shop;
  const mina = await shop.instructor();
  const session = await shop.session(shop.yoga, { instructorId: mina.id });
  const url = `${path}/sessions/${session.id}`;

  const ana = await shop.holder({ name: 'Ana' });
  await ana.book(session);
  const bo = await owner.post(`${path}/members`, { name: 'Bo', contact: '010-2222-3333' });
  await shop.booking(await shop.pass(bo, shop.ticket, { startsOn: '2026-09-16' }), session);
  const outcomes = new Map();
  for (const [name, status] of Object.entries({ Cho: 'paid', Dan: 'failed', Eun: 'pending' })) {
    outcomes.set((await shop.buy(await studio.person({ name }), session)).body.paymentId, status);
  }
  const early = await shop.holder({ name: 'Fay' });
  await early.post(`/bookings/${(await early.book(session)).body.id}/cancel`);
  expect((await owner.get(`${url}/cancelled-roster`)).items).toEqual([]);

  studio.payments.refund = async (paymentId) => ({ providerRef: '', status: outcomes.get(paymentId) });
  await owner.post(`${url}/cancel`, {});
  // Bo reads the alert too, but has not made the record his own, so staff do not learn that he has an account.
  for (const reader of [ana, await studio.person({ contact: '+821022223333' })]) {
    await reader.post('/me/alerts/read', { throughId: (await reader.get('/me/alerts')).items[0].id });
  }

  const inApp = (status) => ({ status, amount: 25_000, method: 'app' });
  const { items } = await owner.get(`${url}/cancelled-roster`);
  expect(items).toMatchObject([
    { name: 'Ana', seen: true, sessionReturned: true, refund: null },
    { name: 'Bo', seen: false, sessionReturned: false, refund: { amount: 25_000, method: 'cash' } },
    { name: 'Cho', seen: false, refund: inApp('paid') },
    { name: 'Dan', seen: false, refund: inApp('failed') },
    { name: 'Eun', seen: false, refund: inApp('pending') },
  ]);
  expect(items[1].phone).toMatch(/2222.3333/);
  expect((await mina.get(`${url}/cancelled-roster`)).items).toMatchObject(
    items.map(({ name }) => ({ name, phone: null, refund: null })),
  );
  expect((await (await shop.instructor()).try.get(`${url}/cancelled-roster`)).status).toBe(403);

  studio.payments.refund = async () => ({ providerRef: '', status: 'paid' });
  const [{ id: ticketId }] = (await owner.get(`${path}/members/${items[3].memberId}`)).memberships;
  await owner.post(`${path}/memberships/${ticketId}/refunds`, {
    amount: 25_000,
    endsPass: true,
    idempotencyKey: 'second-try',
  });
  expect((await owner.get(`${url}/cancelled-roster`)).items[3].refund).toEqual(inApp('paid'));
});
