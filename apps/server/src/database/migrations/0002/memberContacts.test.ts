import { expect, test } from 'vitest';
import { formatOne } from '../../../testing/formatOne';

const phone = (last) => `+82109999000${last}`;

test('after the upgrade everyone sees the records that they saw, and nobody else does', async () => {
  const { user, member, upgrade, facilityId } = await formatOne();
  const moved = await member('moved', { userId: await user({ phone: phone(1) }), contact: phone(2) });
  await member('buyer', { userId: await user({ email: 'buyer@example.com' }), phone: phone(3) });
  await member('unclaimed', { contact: 'later@example.com', phone: phone(4) });
  const parent = await user({ phone: phone(5), email: 'parent@example.com' });
  await member('parent', { userId: parent, contact: phone(5) });
  const child = await member('child', { userId: parent, contact: 'former@example.com' });
  const studio = await upgrade();

  const seenWith = async (contact) =>
    (await (await studio.person({ contact })).get('/me/records')).items.map(({ name, isMe }) => [name, isMe]);
  expect(await seenWith(phone(1))).toEqual([['moved', true]]);
  expect(await seenWith('buyer@example.com')).toEqual([['buyer', true]]);
  expect(await seenWith('later@example.com')).toEqual([['unclaimed', null]]);
  expect(await seenWith(phone(5))).toEqual([
    ['parent', null],
    ['child', null],
  ]);
  for (const contact of [phone(2), phone(3), phone(4), 'former@example.com'])
    expect(await seenWith(contact)).toEqual([]);

  const owner = await studio.person({ contact: 'owner@example.com' });
  const contactOf = async (id) => (await owner.get(`/facilities/${facilityId}/members/${id}`)).contact;
  expect([await contactOf(moved), await contactOf(child)]).toEqual([phone(1), 'former@example.com']);
});

test('a booking that staff made before the upgrade is not taken for the person’s own', async () => {
  const { add, user, member, upgrade, facilityId, ownerId } = await formatOne();
  const userId = await user({ phone: phone(1) });
  const memberId = await member('mina', { userId, contact: phone(1) });
  const here = (table, row) => add(table, { facilityId, ...row });
  const classTypeId = await here('classTypes', {
    name: 'Yoga',
    sport: 'yoga',
    kind: 'group',
    capacity: 9,
    colour: 'teal',
    minutes: 60,
  });
  const pass = { name: 'Month', kind: 'period', allowedClassTypeIds: '[]' };
  const passTypeId = await here('passTypes', { ...pass, days: 30, price: 0 });
  const days = { startsOn: '2026-09-01', endsOn: '2026-09-30' };
  const membershipId = await here('memberships', {
    ...pass,
    ...days,
    memberId,
    passTypeId,
    terms: '{}',
    origin: 'desk',
    value: 0,
    visitValue: 0,
    createdAt: 0,
  });
  async function booking(onDemand) {
    const span = { startsAt: 1000, endsAt: 2000, createdAt: 0 };
    const sessionId = await here('sessions', { ...span, classTypeId, capacity: 9, onDemand });
    return here('bookings', { ...span, sessionId, memberId, membershipId, status: 'reserved' });
  }
  const [own, rostered, slot] = [await booking(0), await booking(0), await booking(1)];
  await here('changes', {
    month: '2026-09',
    subject: 'attendance',
    subjectId: rostered,
    summary: 'Added',
    userId: ownerId,
    at: 0,
  });

  const { db } = await upgrade();
  expect(await db.selectFrom('bookings').select(['id', 'bookedBy']).orderBy('id').execute()).toEqual([
    { id: own, bookedBy: userId },
    { id: rostered, bookedBy: null },
    { id: slot, bookedBy: null },
  ]);
});

test('a child’s only record keeps its kiosk number when the parent says that it is not them', async () => {
  const { user, member, facilityId, upgrade } = await formatOne();
  const number = { contact: phone(1), phone: phone(1), phoneLast4: '0001' };
  const child = await member('Milo', { userId: await user({ phone: phone(1), name: 'Ana' }), ...number });
  const studio = await upgrade();
  await (await studio.person({ contact: phone(1) })).put(`/me/records/${child}`, { isMe: false });
  const owner = await studio.person({ contact: 'owner@example.com' });
  expect(await owner.get(`/facilities/${facilityId}/members/${child}`)).toMatchObject({
    name: 'Milo',
    phone: phone(1),
  });
});
