import { expect, test } from 'vitest';
import { formatOne } from '../../../testing/formatOne';

test('the upgrade takes out of the rating only a review that was written before a cancelled class began', async () => {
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
  for (const [stars, cancelledAt, status, createdAt] of [
    [5, 1, 'cancelled', 0],
    [2, null, 'attended', 0],
    [1, 9000, 'cancelled', 8000],
  ]) {
    const times = { startsAt: stars * 1000, endsAt: stars * 1000 + 500 };
    const sessionId = await add('sessions', { ...made, ...times, classTypeId, capacity: 5, cancelledAt });
    const bookingId = await add('bookings', { ...made, ...times, sessionId, memberId, membershipId, status });
    await add('reviews', { ...made, bookingId, memberId, stars, body: '', createdAt });
  }

  const studio = await upgrade();
  expect((await studio.nobody.get(`/facilities/${facilityId}`)).rating).toEqual({ average: 1.5, count: 2 });
});
