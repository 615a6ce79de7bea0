import { expect, test } from 'vitest';
import { rowsMatching } from '../../testing/dump';
import { studioForTest } from '../../testing/forTest';
import { lock, monthPath, statementPath } from '../settlement/testing/months';

const tablesHolding = async ({ db }, pattern) => (await rowsMatching(db, pattern)).map(({ table }) => table);

test('a deleted member is nowhere in the database, while payments and pay are unchanged', async () => {
  const studio = await studioForTest({ now: '2026-08-10T00:00:00Z' });
  const facility = await studio.facility();
  const yoga = await facility.classType();
  const instructor = await facility.instructor();
  await facility.payRule(instructor, { kind: 'perMember', amount: 5000 });
  await facility.payRule(instructor, { kind: 'salesPct', pct: 10 });
  const teach = (day) => facility.session(yoga, { day, instructorId: instructor.id });

  const leaver = await facility.member({ name: 'Zelda Quixote', contact: '+821077778888' });
  const other = await facility.member();
  await studio.nobody.post('/auth/otp/request', { contact: 'zelda@example.com' });
  await leaver.put('/me/contact', { contact: 'zelda@example.com', code: '000000' });
  const passType = await facility.passType([yoga]);
  const sale = {
    memberId: leaver.id,
    passTypeId: passType.id,
    amount: 200_000,
    method: 'cash',
    instructorId: instructor.id,
  };
  const { membershipId } = await facility.owner.post(`${facility.path}/sales`, {
    ...sale,
    idempotencyKey: 'sale-0001',
  });
  const attend = async (day) => {
    const session = await teach(day);
    studio.clock.set(session.endsAt);
    await facility.owner.post(`${facility.path}/sessions/${session.id}/roster`, { memberId: leaver.id });
    return session;
  };
  await attend('2026-08-11');
  await attend('2026-09-02');
  const [visit] = (await leaver.get('/me/bookings?when=past')).items;
  await leaver.post(`/bookings/${visit.id}/review`, { stars: 5, text: 'Zelda was here' });
  await leaver.post(`/me/inquiries/${facility.id}`, { body: 'This is Zelda, call 010-7777-8888' });
  await lock(facility, '2026-08');

  const upcoming = await teach('2026-09-20');
  await leaver.post('/bookings', { membershipId, slot: { sessionId: upcoming.id } });
  const elsewhere = await studio.facility({ name: 'Elsewhere' });
  const ticket = await elsewhere.passType([await elsewhere.classType()]);
  await leaver.post('/checkout', { passTypeId: ticket.id, idempotencyKey: 'order-0001' });

  expect(await leaver.get('/me/deletion')).toMatchObject({
    passes: expect.arrayContaining([
      expect.objectContaining({ facilityName: 'Test Studio', remainingSessions: 7 }),
    ]),
    upcomingBookings: 1,
  });
  const money = async () => ({
    payments: await studio.db.selectFrom('payments').selectAll().orderBy('id').execute(),
    months: await Promise.all(
      ['2026-08', '2026-09'].map(async (month) => [
        (await facility.owner.get(monthPath(facility, month))).income,
        (await instructor.get(statementPath(facility, month, instructor))).total,
      ]),
    ),
  });
  const before = await money();
  expect(before.months).toEqual([
    [200_000, 25_000],
    [0, 5000],
  ]);
  const traces = /zelda|quixote|7777-?8888|"8888"/i;
  expect(await tablesHolding(studio, traces)).toEqual(
    expect.arrayContaining(['users', 'members', 'reviews', 'inquiryMessages', 'lockedNames']),
  );

  await leaver.delete('/me');
  expect(await tablesHolding(studio, traces)).toEqual([]);
  expect(await money()).toEqual(before);
  expect((await leaver.try.get('/me')).status).toBe(401);
  expect((await facility.owner.get(`${facility.path}/sessions/${upcoming.id}`)).bookedCount).toBe(0);
  expect((await other.get('/me')).name).toBe(other.name);
  const again = await studio.person({ contact: '+821077778888' });
  expect((await again.get('/me/memberships')).items).toEqual([]);
});

test('an instructor’s name stays on their statements, and nothing else of them', async () => {
  const studio = await studioForTest({ now: '2026-08-10T00:00:00Z' });
  const facility = await studio.facility();
  const instructor = await facility.instructor({
    name: 'Yuri Teacher',
    contact: 'yuri@example.com',
    bio: 'Ask for yuri@example.com',
  });
  const manager = await facility.manager({ name: 'Xavier Manager', contact: 'xavier@example.com' });
  await facility.payRule(instructor, { kind: 'base', amount: 900_000 });
  await manager.post(`${statementPath(facility, '2026-08', instructor)}/adjustments`, {
    amount: 1000,
    reason: 'Bonus',
  });
  studio.clock.set('2026-09-02T00:00:00Z');
  await lock({ ...facility, owner: manager }, '2026-08');

  await instructor.delete('/me');
  await manager.delete('/me');
  expect(await tablesHolding(studio, /yuri@|xavier/i)).toEqual([]);
  const { instructors } = await facility.owner.get(monthPath(facility, '2026-08'));
  expect(instructors).toMatchObject([{ instructorName: 'Yuri Teacher', total: 901_000 }]);
});

test('an owner must first hand the facility over or close it', async () => {
  const facility = await (await studioForTest()).facility();
  expect(await facility.owner.try.delete('/me')).toMatchObject({
    status: 409,
    body: { code: 'ownsFacility' },
  });
  await facility.owner.post(`${facility.path}/close`);
  expect((await facility.owner.try.delete('/me')).status).toBe(200);
});
