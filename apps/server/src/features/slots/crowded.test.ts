import { expect, test } from 'vitest';
import { inBatches } from '../../database/expressions';
import { newId } from '../../database/ids';
import { crowd } from '../../testing/crowded';
import { studioForTest } from '../../testing/forTest';
import { freeSlot, givenShop } from '../bookings/testing/shop';

const DAY = '2026-09-16';
const MOST_BYTES = 3_000_000;

async function given(size) {
  const studio = await studioForTest();
  const shop = await givenShop(studio);
  const { teachers, lessons } = await crowd(studio.db, shop.id, { nameLength: 80, ...size });
  const member = await shop.holder({}, { endsOn: DAY }, await shop.passType([shop.yoga, ...lessons]));
  async function small(url, client = member) {
    const { status, body, headers } = await client.try.get(url);
    expect(status).toBe(200);
    expect(Number(headers['content-length'])).toBeLessThan(MOST_BYTES);
    return body;
  }
  async function everyPage(url) {
    const pages = [await small(url)];
    while (pages.at(-1).nextCursor) pages.push(await small(`${url}&cursor=${pages.at(-1).nextCursor}`));
    return pages;
  }
  const passSlots = `/me/memberships/${member.pass.id}/slots`;
  return { ...studio, shop, teachers, lessons, member, small, everyPage, passSlots };
}

const keysOf = ({ day, sessions, free }) => [
  ...sessions.map(({ sessionId }) => sessionId),
  ...free.map(
    ({ classType, instructor, times }) => `${day} ${classType.id} ${instructor.id} ${times.length}`,
  ),
];

test('at the limits every answer is small, and the last slot can be found and booked', async () => {
  const { shop, teachers, lessons, member, small, passSlots } = await given({});
  const [teacher, lesson] = [teachers.at(-1), lessons.at(-1)];
  const slots = `${shop.path}/slots?day=${DAY}`;
  expect((await small(slots)).nextCursor).not.toBeNull();
  expect((await small(`${passSlots}?limit=200`)).nextCursor).not.toBeNull();
  expect((await small(`${shop.path}/slot-days?from=${DAY}&to=2026-10-27`)).days).toHaveLength(42);
  for (const path of ['', '/instructors']) await small(shop.path + path, shop.owner);

  expect(await small(`${slots}&instructorId=${teacher.id}`)).toMatchObject({
    free: { length: 199 },
    nextCursor: null,
  });
  const { items } = await small(`${passSlots}?instructorId=${teacher.id}&classTypeId=${lesson.id}`);
  expect(keysOf(items.at(-1))).toEqual([`${DAY} ${lesson.id} ${teacher.id} 48`]);
  expect((await member.book(freeSlot(lesson, '23:30', teacher))).status).toBe(201);
});

test('the pages of a day, and of a pass, list every slot once', async () => {
  const { shop, teachers, lessons, everyPage, passSlots, db } = await given({
    instructors: 40,
    classTypes: 10,
  });
  // More sessions at one time than a page holds, as a database from before the daily limit may have.
  const first = await shop.session(shop.yoga);
  const copies = Array.from({ length: 1800 }, () => ({ ...first, id: newId() }));
  for (const batch of inBatches(copies)) await db.insertInto('sessions').values(batch).execute();
  const freeOn = (day, times) =>
    lessons.flatMap((lesson) => teachers.map((teacher) => `${day} ${lesson.id} ${teacher.id} ${times}`));
  const tomorrow = [...[first, ...copies].map(({ id }) => id), ...freeOn(DAY, 48)];

  const pages = await everyPage(`${shop.path}/slots?day=${DAY}`);
  expect(pages).toHaveLength(3);
  expect(pages.flatMap(keysOf)).toEqual(tomorrow);
  const days = (await everyPage(`${passSlots}?limit=200`)).flatMap(({ items }) => items);
  expect(days.flatMap(keysOf)).toEqual([...freeOn(shop.today(), 29), ...tomorrow]);
});

test('a week of shared times stops at a whole day, and says where to go on', async () => {
  const { shop, teachers, lessons, member, small } = await given({ instructors: 1 });
  await shop.pass(member, await shop.passType(lessons));
  const from = (day) =>
    small(
      `${shop.path}/instructors/${teachers[0].id}/shared-times?memberId=${member.id}&from=${day}`,
      shop.owner,
    );
  expect(await from(DAY)).toMatchObject({
    days: [{ day: DAY, lessons: { length: 199 } }],
    nextFrom: '2026-09-17',
  });
  expect((await from('2026-09-17')).days).toMatchObject([{ day: '2026-09-17', lessons: { length: 199 } }]);
});
