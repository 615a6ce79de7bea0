import { expect, test } from 'vitest';
import { studioForTest } from '../../testing/forTest';

async function setUp() {
  const studio = await studioForTest();
  const facility = await studio.facility();
  const yoga = await facility.classType();
  const instructor = await facility.instructor({ name: 'Hana Seo' });
  const member = await facility.member({ name: 'Minji Kim' });
  const pass = await facility.pass(member, await facility.passType([yoga]));
  let hour = 9;
  const visit = async (status = 'attended', instructorId = instructor.id) => {
    const session = await facility.session(yoga, { day: '2026-09-14', time: `${++hour}:00`, instructorId });
    return `/bookings/${(await facility.booking(pass, session, { status })).id}/review`;
  };
  return { studio, facility, instructor, member, visit, yoga, pass };
}

test('a booking takes one review, even when two arrive together', async () => {
  const { studio, facility, member, visit } = await setUp();
  const path = await visit();
  const answers = await Promise.all([
    member.try.post(path, { stars: 5 }),
    member.try.post(path, { stars: 5 }),
  ]);
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
  expect((await member.try.post(path, { stars: 1 })).body.code).toBe('alreadyReviewed');
  expect((await studio.nobody.get(facility.path)).rating).toEqual({ average: 5, count: 1 });
});

test.each(['reserved', 'noShow', 'cancelled'])('a %s booking cannot be reviewed', async (status) => {
  const { member, visit } = await setUp();
  const answer = await member.try.post(await visit(status), { stars: 4 });
  expect(answer).toMatchObject({ status: 409, body: { code: 'notAttended' } });
});

test('only the person who attended can review', async () => {
  const { facility, visit } = await setUp();
  const other = await facility.member();
  expect((await other.try.post(await visit(), { stars: 1 })).status).toBe(404);
});

test('takes 1 to 5 stars and up to 1,000 characters', async () => {
  const { member, visit } = await setUp();
  const path = await visit();
  for (const stars of [0, 6, 4.5]) expect((await member.try.post(path, { stars })).body.field).toBe('stars');
  expect((await member.try.post(path, { stars: 1, text: '가'.repeat(1001) })).body.field).toBe('text');
  expect((await member.try.post(path, { stars: 1, text: '가'.repeat(1000) })).status).toBe(201);
});

test('anyone reads reviews newest first, with the author masked', async () => {
  const { studio, facility, instructor, member, visit } = await setUp();
  await member.post(await visit(), { stars: 5, text: ' Calm and clear. ' });
  await member.post(await visit('attended', null), { stars: 3 });
  await member.post(await visit(), { stars: 4 });

  const first = await studio.nobody.get(`${facility.path}/reviews?limit=2`);
  const second = await studio.nobody.get(`${facility.path}/reviews?limit=2&cursor=${first.nextCursor}`);
  expect(first.items.map(({ stars }) => stars)).toEqual([4, 3]);
  expect(second).toEqual({
    nextCursor: null,
    items: [
      {
        id: expect.any(String),
        stars: 5,
        text: 'Calm and clear.',
        author: 'M***i K*m',
        className: 'Yoga',
        instructorName: 'Hana Seo',
        day: '2026-09-15',
      },
    ],
  });
  const taught = await studio.nobody.get(`/instructors/${instructor.id}/reviews`);
  expect(taught.items.map(({ stars }) => stars)).toEqual([4, 5]);
});

test('someone who has checked in can review from the start of the class', async () => {
  const { studio, facility, member, yoga, pass } = await setUp();
  const session = await facility.session(yoga);
  const path = `/bookings/${(await facility.booking(pass, session, { status: 'attended' })).id}/review`;
  studio.clock.set(session.startsAt - 1);
  expect((await member.try.post(path, { stars: 5 })).body).toMatchObject({
    code: 'notAttended',
    message: 'You can review a class once it has started.',
  });
  studio.clock.advance(1);
  expect((await member.try.post(path, { stars: 5 })).status).toBe(201);
});

test('a facility cannot be rid of a review by cancelling its class or taking its author off the roster', async () => {
  const { studio, facility, instructor, member, visit } = await setUp();
  for (const stars of [1, 3]) await member.post(await visit(), { stars });
  const [calledOff, removed] = await studio.db
    .selectFrom('bookings')
    .selectAll()
    .orderBy('startsAt')
    .execute();
  await facility.owner.post(`${facility.path}/sessions/${calledOff.sessionId}/cancel`, {});
  await facility.owner.delete(`${facility.path}/sessions/${removed.sessionId}/roster/${removed.id}`);

  for (const path of [facility.path, `/instructors/${instructor.id}`]) {
    expect((await studio.nobody.get(path)).rating).toEqual({ average: 2, count: 2 });
    expect((await studio.nobody.get(`${path}/reviews`)).items).toMatchObject([{ stars: 3 }, { stars: 1 }]);
  }
});
