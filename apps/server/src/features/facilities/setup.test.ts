import { describe, expect, it } from 'vitest';
import { studioForTest } from '../../testing/forTest';

describe('setting up a facility', () => {
  it('takes an owner from nothing to a session', async () => {
    const studio = await studioForTest();
    const owner = await studio.person({ role: 'operator' });
    const facility = await owner.post('/facilities', {
      name: '  Café  Move ',
      areaText: 'Mapo-gu, SEOUL',
      sports: ['yoga'],
      timeZone: 'Asia/Seoul',
      currency: 'KRW',
    });
    expect(facility).toMatchObject({ name: 'Café Move', cancelWindowHours: 3, currencyFixed: false });
    expect(await studio.db.selectFrom('facilities').selectAll().execute()).toMatchObject([
      { searchName: 'cafe move', searchArea: 'mapo-gu, seoul' },
    ]);

    const path = `/facilities/${facility.id}`;
    const barre = await owner.post(`${path}/class-types`, {
      name: 'Barre',
      sport: 'dance',
      kind: 'group',
      capacity: 8,
    });
    const pass = await owner.post(`${path}/pass-types`, {
      name: 'Drop-in',
      kind: 'oneTime',
      price: 25_000,
      allowedClassTypeIds: [barre.id],
    });
    const session = await owner.post(`${path}/sessions`, {
      classTypeId: barre.id,
      day: '2026-09-16',
      startTime: '10:00',
    });
    expect(pass).toMatchObject({ sessions: 1, days: null });
    expect(session.day).toBe('2026-09-16');
    expect((await owner.get(`${path}/setup`)).sports).toEqual(['yoga', 'dance']);
  });

  it('offers only time zones that it accepts', async () => {
    const { owner, path } = await (await studioForTest()).facility();
    const { items } = await owner.get('/time-zones');
    expect(items).toContainEqual({ id: 'Asia/Kolkata', name: 'India Standard Time', offset: 'GMT+5:30' });
    expect((await owner.patch(`${path}/setup`, { timeZone: 'Asia/Kolkata' })).timeZone).toBe('Asia/Kolkata');
    expect((await owner.try.patch(`${path}/setup`, { timeZone: 'Seoul' })).body.field).toBe('timeZone');
  });

  it('lists each zone with the offset that it has today', async () => {
    const studio = await studioForTest();
    const offsetOn = async (day) => {
      studio.clock.set(Date.parse(day));
      const { owner } = await studio.facility();
      return (await owner.get('/time-zones')).items.find(({ id }) => id === 'Europe/London').offset;
    };
    expect([await offsetOn('2027-01-15'), await offsetOn('2027-07-15')]).toEqual(['GMT+0', 'GMT+1']);
  });

  it('keeps the typed figures when the currency is corrected, until a payment exists', async () => {
    const facility = await (await studioForTest()).facility();
    const { owner, path } = facility;
    const passType = await facility.passType([await facility.classType()], { price: 25 });
    const price = async () => (await owner.get(`${path}/pass-types`)).items[0].price;
    await owner.patch(`${path}/setup`, { currency: 'USD' });
    expect(await price()).toBe(2500);
    await owner.patch(`${path}/pass-types/${passType.id}`, { price: 2550 });
    await owner.patch(`${path}/setup`, { currency: 'JPY' });
    expect(await price()).toBe(26);

    await facility.pass(await facility.member(), passType);
    const refused = await owner.try.patch(`${path}/setup`, { currency: 'USD', name: 'Renamed' });
    expect(refused).toMatchObject({ status: 409, body: { code: 'currencyFixed' } });
    expect(await owner.patch(`${path}/setup`, { currency: 'JPY' })).toMatchObject({
      name: 'Test Studio',
      currencyFixed: true,
    });
  });

  it('corrects mileage along with the currency', async () => {
    const facility = await (await studioForTest()).facility({ currency: 'USD' });
    const { owner, path } = facility;
    const member = `${path}/members/${(await facility.member()).id}`;
    for (const delta of [1050, 250]) await owner.post(`${member}/mileage`, { delta, reason: 'Welcome' });
    await owner.patch(`${path}/setup`, { currency: 'JPY' });
    expect((await owner.get(`${member}/mileage`)).items).toMatchObject([{ delta: 3 }, { delta: 11 }]);
    expect((await owner.get(member)).mileage).toBe(14);
  });

  it('refuses a currency in which an amount would pass the limit', async () => {
    const studio = await studioForTest();
    const facility = await studio.facility();
    await facility.passType([await facility.classType()], { kind: 'oneTime', price: 20_000_000_000 });
    const answer = await facility.owner.try.patch(`${facility.path}/setup`, { currency: 'USD' });
    expect((await studio.nobody.get('/facilities')).items).toMatchObject([{ currency: 'KRW' }]);
    expect(answer.body).toMatchObject({
      field: 'currency',
      message: expect.stringContaining('₩20,000,000,000'),
    });
  });

  it('keeps wall-clock times when the time zone is corrected, until a month is locked', async () => {
    const studio = await studioForTest();
    const facility = await studio.facility();
    const yoga = await facility.classType();
    const pass = await facility.pass(await facility.member(), await facility.passType([yoga]));
    for (const day of ['2026-10-30', '2026-11-02'])
      await facility.booking(pass, await facility.session(yoga, { day }));
    await facility.owner.patch(`${facility.path}/setup`, { timeZone: 'America/New_York' });
    const bookings = await studio.db.selectFrom('bookings').selectAll().orderBy('startsAt').execute();
    expect(bookings.map(({ startsAt }) => new Date(startsAt).toISOString())).toEqual([
      '2026-10-30T14:00:00.000Z',
      '2026-11-02T15:00:00.000Z',
    ]);

    const { owner, path } = await studio.facility({ lockedThrough: '2026-08' });
    expect((await owner.try.patch(`${path}/setup`, { timeZone: 'UTC' })).body.code).toBe('timeZoneFixed');
    expect((await owner.try.patch(`${path}/setup`, { currency: 'USD' })).body.code).toBe('currencyFixed');
  });
});

it('keeps the won while an instructor has Korean withholding', async () => {
  const facility = await (await studioForTest()).facility();
  const { owner, path } = facility;
  const { id } = await facility.instructor({ name: 'Hana' });
  await owner.put(`${path}/instructors/${id}/pay/withholding`, { withholding: { kind: 'koreanFreelancer' } });
  const refused = await owner.try.patch(`${path}/setup`, { currency: 'USD' });
  expect(refused.body).toMatchObject({ field: 'currency', message: expect.stringContaining('Hana') });
});
