import { expect, test } from 'vitest';
import { studioForTest } from '../../testing/forTest';
import { givenShop } from '../bookings/testing/shop';

async function givenMember() {
  const studio = await studioForTest({ services: { paymentTimeoutMs: 10_000 } });
  const shop = await givenShop(studio);
  const member = await shop.holder({ name: 'Ana', mileage: -500 });
  const mine = `/me/facilities/${shop.id}`;
  const session = (day, time = '10:00') => shop.session(shop.yoga, { day, time });
  return { studio, shop, member, mine, session };
}

const sightOf = async (person) => ({
  passes: (await person.get('/me/memberships')).items.length,
  bookings: (await person.get('/me/bookings?when=upcoming')).items.length,
  notices: (await person.get('/me/notices')).items.length,
  alerts: (await person.get('/me/alerts')).items.length,
  inquiries: (await person.get('/me/inquiries')).items.length,
  records: (await person.get('/me/records')).items.length,
});

test('leaving shows what is held, hides the facility, cancels what can be, and can be undone', async () => {
  const { studio, shop, member, mine, session } = await givenMember();
  const [soon, later, dropped] = [
    await session('2026-09-15'),
    await session('2026-09-18'),
    await session('2026-09-19'),
  ];
  for (const booked of [soon, later, dropped]) await member.book(booked);
  await shop.owner.post(`${shop.path}/sessions/${dropped.id}/cancel`, {});
  await member.post(`/me/inquiries/${shop.id}`, { body: 'Is there parking?' });
  const elsewhere = await (
    await givenShop(studio, { name: 'Elsewhere' })
  ).holder({ contact: member.contact, name: 'Ana' });

  expect(await member.get(mine)).toMatchObject({
    left: false,
    records: [
      {
        mileage: -500,
        passes: [{ name: '10 sessions', remainingSessions: 8 }],
        bookings: [
          { starts: { day: '2026-09-15' }, onLeaving: 'tooLate' },
          { starts: { day: '2026-09-18' }, onLeaving: 'cancelled' },
        ],
      },
    ],
  });
  expect(await member.post(`${mine}/leave`)).toEqual({ cancelledBookings: 1 });
  expect(await member.post(`${mine}/leave`)).toEqual({ cancelledBookings: 0 });
  await shop.owner.post(`${shop.path}/notices`, { title: 'Sale', body: 'Half price' });

  expect(await sightOf(member)).toEqual({
    passes: 1,
    bookings: 0,
    notices: 0,
    alerts: 0,
    inquiries: 0,
    records: 1,
  });
  expect((await member.get('/me/memberships')).items).toMatchObject([{ id: elsewhere.pass.id }]);
  expect(await member.get('/me/facilities')).toMatchObject([
    { name: 'Elsewhere', left: false },
    { name: 'Test Studio', left: true },
  ]);
  expect((await member.book(later)).status).toBe(404);
  expect([await shop.seats(soon), await shop.seats(later), await shop.balance(member.pass)]).toEqual([
    1, 0, 9,
  ]);
  expect(await shop.mileage(member)).toBe(-500);

  await member.post(`${mine}/come-back`);
  expect(await sightOf(member)).toEqual({
    passes: 2,
    bookings: 1,
    notices: 1,
    alerts: 1,
    inquiries: 1,
    records: 2,
  });
});

test('staff see no change, and get nothing more from the profile until the person comes back', async () => {
  const { studio, shop, member, mine } = await givenMember();
  await shop.owner.post(`${shop.path}/notices`, { title: 'Sale', body: 'Half price' });
  const record = `/members/${member.id}`;
  const desk = () =>
    Promise.all([record, '/members', '/dashboard'].map((path) => shop.owner.get(shop.path + path)));
  const before = await desk();

  await member.post(`${mine}/leave`);
  await member.patch('/me', {
    name: 'Ana Married',
    availability: [{ weekday: 1, start: '07:00', end: '08:00' }],
  });
  await studio.nobody.post('/auth/otp/request', { contact: '+821055556666' });
  await member.put('/me/contact', { contact: '+821055556666', code: '000000' });
  expect(await desk()).toEqual(before);

  await member.post(`${mine}/come-back`);
  expect(await shop.owner.get(shop.path + record)).toMatchObject({
    name: 'Ana Married',
    phone: '+821055556666',
  });
});

test('on someone else’s record, leaving cancels only what the leaver booked', async () => {
  const { studio, shop, member, mine, session } = await givenMember();
  const stranger = await studio.person({ contact: 'mistyped@example.com' });
  await shop.owner.patch(`${shop.path}/members/${member.id}`, { email: stranger.contact });
  const [hers, theirs] = [await session('2026-09-18'), await session('2026-09-19')];
  await member.book(hers);
  await stranger.post('/bookings', { membershipId: member.pass.id, slot: { sessionId: theirs.id } });

  expect((await stranger.get(mine)).records[0].bookings).toMatchObject([
    { onLeaving: 'notYours' },
    { onLeaving: 'cancelled' },
  ]);
  await stranger.post(`${mine}/leave`);
  expect([await shop.seats(hers), await shop.seats(theirs)]).toEqual([1, 0]);
  expect(await sightOf(member)).toMatchObject({ passes: 1, bookings: 1 });
});

test('a record that the facility adds later stays hidden, and buying there comes back to the old one', async () => {
  const { studio, shop, member, mine } = await givenMember();
  await member.post(`${mine}/leave`);
  await shop.owner.post(`${shop.path}/members`, { name: 'Ana Junior', contact: member.contact });
  expect(await sightOf(member)).toMatchObject({ records: 0 });

  studio.payments.delayMs = 1000;
  const buying = shop.buy(member, undefined, { passTypeId: shop.tenPass.id });
  await expect.poll(() => shop.rows('holds'), { timeout: 10_000 }).toHaveLength(1);
  expect((await member.try.post(`${mine}/leave`)).body.code).toBe('paymentUnderWay');
  expect((await buying).status).toBe(201);
  expect((await member.get('/me/memberships')).items.map(({ memberId }) => memberId)).toEqual([
    member.id,
    member.id,
  ]);
});

test('only a member can leave', async () => {
  const { studio, mine } = await givenMember();
  const stranger = await studio.person();
  expect([(await stranger.try.get(mine)).status, (await stranger.try.post(`${mine}/leave`)).status]).toEqual([
    404, 404,
  ]);
});

test('staff cannot try a leaver’s new contact, or bring it out by a merge, and the old one answers as before', async () => {
  const studio = await studioForTest();
  const shop = await givenShop(studio);
  const [OLD, NEW] = ['ana@example.com', 'ana.new@example.com'];
  const [ana, other] = [await studio.person({ name: 'Ana', contact: OLD }), await shop.member()];
  await shop.buy(ana, undefined, { passTypeId: shop.tenPass.id });
  const [{ memberId }] = (await ana.get('/me/records')).items;
  await ana.post(`/me/facilities/${shop.id}/leave`);
  await studio.nobody.post('/auth/otp/request', { contact: NEW });
  await ana.put('/me/contact', { contact: NEW, code: '000000' });

  const add = (email) =>
    shop.owner.try.post(`${shop.path}/members`, { name: 'Try', email, refuseShared: true });
  expect((await add(OLD)).body.code).toBe('contactShared');
  expect((await add(NEW)).status).toBe(201);
  const merged = await shop.owner.post(`${shop.path}/members/${other.id}/merge`, { otherId: memberId });
  expect(JSON.stringify(merged)).not.toContain(NEW);

  await ana.post(`/me/facilities/${shop.id}/come-back`);
  expect((await ana.get('/me/memberships')).items).toMatchObject([{ memberId: other.id }]);
});
