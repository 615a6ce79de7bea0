import { HOUR } from '@facility/domain/calendar';
import { clockTimeAt, dayAt } from '@facility/domain/zones';
import { expect, test } from 'vitest';
import { studioForTest } from '../../testing/forTest';
import { followZoneRules } from './followZoneRules';

const VANCOUVER = 'America/Vancouver';

async function vancouver(row = {}) {
  const studio = await studioForTest({ now: '2027-01-10T00:00:00Z' });
  const facility = await studio.facility({ timeZone: VANCOUVER, ...row });
  const yoga = await facility.classType();
  const read = (table, { id }) =>
    studio.db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();
  const timedInWinterTime = () =>
    studio.db
      .insertInto('zoneRules')
      .values({ facilityId: facility.id, offsets: JSON.stringify([[null, -8 * HOUR]]) })
      .execute();
  return { facility, yoga, read, timedInWinterTime, start: () => followZoneRules(studio.context.database) };
}

test('when the rules change, a session and its bookings keep their clock time, however many processes start', async () => {
  const { facility, yoga, read, timedInWinterTime, start } = await vancouver();
  const session = await facility.session(yoga, { startsAt: Date.parse('2027-01-15T19:00:00-08:00') });
  const pass = await facility.pass(await facility.member(), await facility.passType([yoga]));
  const booking = await facility.booking(pass, session);
  await timedInWinterTime();

  await Promise.all([start(), start()]);
  await start();

  const times = {
    startsAt: Date.parse('2027-01-15T19:00:00-07:00'),
    endsAt: Date.parse('2027-01-15T20:00:00-07:00'),
  };
  expect(await read('sessions', session)).toMatchObject(times);
  expect(await read('bookings', booking)).toMatchObject(times);
});

test('a session that format 1 timed by Node’s rules keeps the time that Node gives it', async () => {
  const { facility, yoga, read, start } = await vancouver();
  const startsAt = Date.parse('2027-01-16T03:00:00Z');
  const shownBefore = new Date(startsAt).toLocaleTimeString('en-GB', {
    timeZone: VANCOUVER,
    timeStyle: 'short',
  });
  const session = await facility.session(yoga, { startsAt });
  await start();
  expect(clockTimeAt((await read('sessions', session)).startsAt, VANCOUVER)).toBe(shownBefore);
});

test('a payment stays in its locked month, and others keep their real moment', async () => {
  const { facility, yoga, read, timedInWinterTime, start } = await vancouver({ lockedThrough: '2026-11' });
  const [member, passType] = [await facility.member(), await facility.passType([yoga])];
  const sell = async (time) => ({
    id: (await facility.pass(member, passType, { sale: { paidAt: Date.parse(time) } })).purchaseId,
  });
  const [late, midday] = [await sell('2026-11-30T23:30:00-08:00'), await sell('2026-11-30T12:00:00-08:00')];
  await timedInWinterTime();
  await start();
  expect(dayAt((await read('payments', late)).paidAt, VANCOUVER)).toBe('2026-11-30');
  expect((await read('payments', midday)).paidAt).toBe(Date.parse('2026-11-30T12:00:00-08:00'));
});

test('a facility made by this release is left as it is', async () => {
  const studio = await studioForTest({ now: '2027-01-10T00:00:00Z' });
  const owner = await studio.person();
  const details = {
    name: 'West',
    areaText: 'Kitsilano',
    sports: ['yoga'],
    timeZone: VANCOUVER,
    currency: 'USD',
  };
  const path = `/facilities/${(await owner.post('/facilities', details)).id}`;
  const yoga = await owner.post(`${path}/class-types`, {
    name: 'Yoga',
    sport: 'yoga',
    kind: 'group',
    capacity: 5,
  });
  await owner.post(`${path}/sessions`, { classTypeId: yoga.id, day: '2027-01-15', startTime: '19:00' });
  await followZoneRules(studio.context.database);
  expect(await studio.db.selectFrom('sessions').select('startsAt').execute()).toEqual([
    { startsAt: Date.parse('2027-01-15T19:00:00-07:00') },
  ]);
});
