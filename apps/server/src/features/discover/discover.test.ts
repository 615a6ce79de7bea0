import { addDays } from '@facility/domain/calendar';
import { expect, test } from 'vitest';
import { newId } from '../../database/ids';
import { studioForTest } from '../../testing/forTest';

const namesAt = async (studio, url) => (await studio.nobody.get(url)).items.map((item) => item.name);

async function review(studio, facility, stars, instructorId = null) {
  const yoga = await facility.classType();
  const member = await facility.member();
  const pass = await facility.pass(member, await facility.passType([yoga]));
  const booking = await facility.booking(pass, await facility.session(yoga), { status: 'attended' });
  const ids = { id: newId(), bookingId: booking.id, memberId: member.id, facilityId: facility.id };
  await studio.db
    .insertInto('reviews')
    .values({ ...ids, instructorId, stars, body: '', createdAt: 0 })
    .execute();
}

test('facilities are filtered by sport, in order of name, without the closed', async () => {
  const studio = await studioForTest();
  await studio.facility({ name: 'zen room' });
  await studio.facility({ name: 'Élan' });
  await studio.facility({ name: 'Ring', sports: '["boxing","martialArts"]' });
  const closed = await studio.facility({ name: 'Gone', closedAt: 1 });
  await closed.instructor();

  expect(await namesAt(studio, '/facilities')).toEqual(['Élan', 'Ring', 'zen room']);
  expect(await namesAt(studio, '/facilities?sport=yoga')).toEqual(['Élan', 'zen room']);
  expect(await namesAt(studio, '/facilities?sport=martialArts')).toEqual(['Ring']);
  expect(await namesAt(studio, '/facilities?sport=golf')).toEqual([]);
  expect(await namesAt(studio, '/instructors')).toEqual([]);
  expect((await studio.nobody.try.get(closed.path)).status).toBe(404);
});

test('an area is found as people type it, and wildcards are plain text', async () => {
  const studio = await studioForTest();
  await studio.facility({ name: 'A', areaText: 'Mapo-gu, Seoul' });
  await studio.facility({ name: 'B', areaText: '서울 강남구' });
  await studio.facility({ name: 'C', areaText: 'São Paulo' });
  const search = (area) => namesAt(studio, `/facilities?area=${encodeURIComponent(area)}`);

  for (const typed of ['mapo', ' MAPO  gu ', 'seoul, mapo']) expect(await search(typed)).toEqual(['A']);
  expect(await search('강남'.normalize('NFD'))).toEqual(['B']);
  expect(await search('sao paulo')).toEqual(['C']);
  expect(await search('  ')).toEqual(['A', 'B', 'C']);
  for (const typed of ['%', '_', 'mapo busan']) expect(await search(typed)).toEqual([]);
});

test('pages cover namesakes exactly once', async () => {
  const studio = await studioForTest();
  const ids = [];
  for (let count = 0; count < 5; count++) ids.push((await studio.facility({ name: 'Same' })).id);
  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await studio.nobody.get(`/facilities?limit=2&cursor=${cursor}`);
    seen.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  expect(seen).toEqual(ids);
});

test('a card has the rating and the cheapest ticket on sale', async () => {
  const studio = await studioForTest();
  const facility = await studio.facility({ lat: 37.5, lng: 127 });
  const card = async () => (await studio.nobody.get('/facilities')).items[0];
  expect(await card()).toMatchObject({ rating: null, lowestTicketPrice: null, lat: 37.5, lng: 127 });

  const mina = await facility.instructor();
  await review(studio, facility, 5, mina.id);
  await review(studio, facility, 4, mina.id);
  await review(studio, facility, 4);
  const yoga = await facility.classType();
  await facility.passType([yoga], { kind: 'oneTime', price: 30_000 });
  await facility.passType([yoga], { kind: 'oneTime', price: 18_000 });
  await facility.passType([yoga], { kind: 'oneTime', price: 1000, archivedAt: 1 });
  await facility.passType([yoga], { kind: 'period', price: 500 });

  expect(await card()).toMatchObject({ rating: { average: 4.3, count: 3 }, lowestTicketPrice: 18_000 });
  expect((await studio.nobody.get(`/instructors/${mina.id}`)).rating).toEqual({ average: 4.5, count: 2 });
});

test('a facility’s page shows what is on offer, and nobody’s contact', async () => {
  const studio = await studioForTest({ services: { payments: null } });
  const facility = await studio.facility({ houseRules: 'Socks only', refundFeeBasisPoints: 1000 });
  const yoga = await facility.classType();
  await facility.classType({ name: 'Old', archivedAt: 1 });
  await facility.passType([yoga]);
  await facility.passType([yoga], { archivedAt: 1 });
  const mina = await facility.instructor({ name: 'Mina' });

  const page = await studio.nobody.get(facility.path);
  expect(page).toMatchObject({
    terms: { cancelWindowHours: 3, refundFeePct: 10, houseRules: 'Socks only' },
    sellsInApp: false,
    classTypes: [{ name: 'Yoga' }],
    passTypes: [{ allowedClassTypeIds: [yoga.id] }],
    instructors: [{ name: 'Mina' }],
  });
  for (const secret of [mina.contact, mina.userId, facility.ownerId]) {
    expect(JSON.stringify(page)).not.toContain(secret);
  }
});

test('an instructor is listed through their last day, in the facility’s zone', async () => {
  const studio = await studioForTest({ now: '2026-09-15T14:59:59Z' });
  const facility = await studio.facility();
  const mina = await facility.instructor({ name: 'Mina', lastDay: '2026-09-15' });
  await facility.instructor({ name: 'joon', sports: '["boxing"]' });

  expect(await namesAt(studio, '/instructors?area=mapo')).toEqual(['joon', 'Mina']);
  expect(await namesAt(studio, '/instructors?sport=yoga')).toEqual(['Mina']);
  studio.clock.advance(1000);
  expect(await namesAt(studio, '/instructors')).toEqual(['joon']);
  expect(await studio.nobody.try.get(`/instructors/${mina.id}`)).toMatchObject({
    status: 404,
    body: { code: 'notFound', message: 'This instructor no longer teaches here.' },
  });
});

test('a timetable has seven days of group classes still to start, and no private lesson', async () => {
  const studio = await studioForTest();
  const facility = await studio.facility();
  const { id: instructorId } = await facility.instructor();
  const yoga = await facility.classType();
  const inDays = (days) => ({ instructorId, day: addDays(facility.today(), days) });
  await facility.session(yoga, { ...inDays(6), time: '23:00', bookedCount: 4 });
  await facility.session(yoga, { ...inDays(0), time: '07:00' });
  await facility.session(yoga, { ...inDays(7), time: '00:00' });
  await facility.session(yoga, { ...inDays(1), cancelledAt: 1 });
  await facility.session(await facility.classType({ kind: 'private' }), inDays(2));

  expect((await studio.nobody.get(`/instructors/${instructorId}`)).classes).toMatchObject([
    { className: 'Yoga', day: '2026-09-21', startTime: '23:00', seatsLeft: 6 },
  ]);
});

test.each([
  ['JOES', ['Joe’s Café Gym']],
  ["joe's cafe", ['Joe’s Café Gym']],
  ['한강요가', ['한강 요가']],
  ['gym busan', ['Joe’s Café Gym']],
  ['gym seoul', []],
  ['seoul', ['한강 요가']],
  ['%', []],
])('a search for %s looks in names and areas', async (words, names) => {
  const studio = await studioForTest();
  await studio.facility({ name: 'Joe’s Café Gym', areaText: 'Busan' });
  await studio.facility({ name: '한강 요가', areaText: 'Seoul' });
  expect(await namesAt(studio, `/facilities?search=${encodeURIComponent(words)}`)).toEqual(names);
});

test('the link to a closed facility, or to its instructor, says that it has closed', async () => {
  const studio = await studioForTest();
  const facility = await studio.facility({ closedAt: 1 });
  for (const path of [facility.path, `/instructors/${(await facility.instructor()).id}`]) {
    expect(await studio.nobody.try.get(path)).toMatchObject({
      status: 404,
      body: { code: 'notFound', message: 'This facility has closed.' },
    });
  }
});
