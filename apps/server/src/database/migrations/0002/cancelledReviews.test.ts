import { expect, test } from 'vitest';
import { formatOne } from '../../../testing/formatOne';

test('the upgrade takes a cancelled session’s reviews out of the rating', async () => {
  const { add, member, facilityId, upgrade } = await formatOne();
  const made = { facilityId, createdAt: 0 };
  const memberId = await member('Mina');
  const classTypeId = await add('classTypes', CLASSROW);
  const terms = { name: 'Month', kind: 'period', allowedClassTypeIds: '[]' };
  const passTypeId = await add('passTypes', PTROW);
  const membershipId = await add('memberships', MROW);
  for (const [stars, cancelledAt, status] of [[5, 1, 'cancelled'], [2, null, 'attended']]) {
    const times = { startsAt: stars * 1000, endsAt: stars * 1000 + 500 };
    const sessionId = await add('sessions', { ...made, ...times, classTypeId, capacity: 5, cancelledAt });
    const bookingId = await add('bookings', { ...made, ...times, sessionId, memberId, membershipId, status });
    await add('reviews', { ...made, bookingId, memberId, stars, body: '' });
  }

  const studio = await upgrade();
  expect((await studio.nobody.get(`/facilities/${facilityId}`)).rating).toEqual({ average: 2, count: 1 });
});
