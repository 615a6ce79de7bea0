import { expect, test } from 'vitest';
import { formatOne } from '../../../testing/formatOne';

test('the upgrade takes a cancelled session’s reviews out of the rating', async () => {
  const { add, member, facilityId, upgrade } = await formatOne();
  const made = { facilityId, createdAt: 0 };
  const memberId = await member('Mina');
  const classTypeId = await add('classTypes', {
    facilityId,
    name: 'Yoga',
    sport: 'yoga',
    kind: 'group',
    capacity: 5,
    colour: 'teal',
    minutes: 60,
  });
  const terms = { name: 'Month', kind: 'period', allowedClassTypeIds: '[]' };
  const passTypeId = await add('passTypes', { facilityId, ...terms, days: 30, price: 0 });
  const membershipId = await add('memberships', {
    ...made,
    ...terms,
    memberId,
    passTypeId,
    terms: '{}',
    startsOn: '1970-01-01',
    endsOn: '1970-01-30',
    totalDays: 30,
    origin: 'carriedOver',
    value: 0,
    visitValue: 0,
  });
  for (const [stars, cancelledAt, status] of [
    [5, 1, 'cancelled'],
    [2, null, 'attended'],
  ]) {
    const times = { startsAt: stars * 1000, endsAt: stars * 1000 + 500 };
    const sessionId = await add('sessions', { ...made, ...times, classTypeId, capacity: 5, cancelledAt });
    const bookingId = await add('bookings', { ...made, ...times, sessionId, memberId, membershipId, status });
    await add('reviews', { ...made, bookingId, memberId, stars, body: '' });
  }

  const studio = await upgrade();
  expect((await studio.nobody.get(`/facilities/${facilityId}`)).rating).toEqual({ average: 2, count: 1 });
});
