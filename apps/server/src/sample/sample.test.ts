import { addMonths, MINUTE } from '@facility/domain/calendar';
import { monthAt } from '@facility/domain/zones';
import { expect, test } from 'vitest';
import { databaseAddressOf, readEnvironment } from '../cli/environment';
import { connect } from '../database/database';
import { storageForTest, studioForTest } from '../testing/forTest';
import { installSample } from './install';

// An ordinary afternoon, and the minutes on either side of a month's turn in Seoul.
test.each(['2026-09-15T05:10:00Z', '2026-12-31T14:50:00Z', '2027-02-28T15:01:00Z'])(
  'the sample studio made at %s has a team’s pay to lock, a balance, a waitlist and a class to check in to',
  async (now) => {
    const address = databaseAddressOf(readEnvironment(await storageForTest()));
    const database = await connect(address);
    await installSample(database, Date.parse(now));
    await database.close();
    const studio = await studioForTest({ address, now });

    const { sampleAccounts } = await studio.nobody.get('/config');
    expect(sampleAccounts.map(({ role }) => role)).toEqual(['operator', 'instructor', 'member', 'consumer']);
    const owner = await studio.person(sampleAccounts[0]);
    const member = await studio.person(sampleAccounts[2]);
    const [{ facilityId, lockedThrough }] = (await owner.get('/me')).workplaces;
    const month = monthAt(Date.parse(now), 'Asia/Seoul');
    expect(lockedThrough).toBe(addMonths(month, -2));

    const path = `/facilities/${facilityId}`;
    const lastMonth = `${path}/settlement/${addMonths(month, -1)}`;
    const { income, instructors } = await owner.get(lastMonth);
    expect(income).toBeGreaterThan(0);
    const lead = instructors.find(({ instructorName }) => instructorName === 'Hana Sample');
    const { lines } = await owner.get(`${lastMonth}/statements/${lead.instructorId}`);
    expect(lines.find(({ rule }) => rule?.salesOf).amount).toBeGreaterThan(0);
    expect((await owner.get(`${path}/balances`)).items).toMatchObject([{ owed: 400_000 }]);
    const [place] = (await member.get('/me/waitlist')).items;
    expect((await owner.get(`${path}/sessions/${place.session.id}/waitlist`)).waiting).toHaveLength(3);
    const refunds = await owner.get(`${path}/settlement/${month}/income?group=earlierRefunds`);
    expect(refunds.items).toHaveLength(1);

    const [soon] = (await member.get('/me/bookings?when=upcoming')).items;
    expect(Date.parse(soon.session.startsAt) - Date.parse(now)).toBeLessThanOrEqual(30 * MINUTE);
    const kiosk = studio.clientWith((await owner.post(`${path}/kiosk`)).token);
    await kiosk.post('/checkin', { last4: '1234' });
    expect((await member.get(`/bookings/${soon.id}`)).status).toBe('attended');
  },
);
