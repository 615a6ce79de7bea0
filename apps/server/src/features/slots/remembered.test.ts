import { expect, test, vi } from 'vitest';
import { MARKED_FOR_SLOTS } from '../../database/changeMarks';
import { RECORDS } from '../../records/order';
import { answerFromTimetable } from '../../records/slots/rememberedSlots';
import { readTimetable } from '../../records/slots/repository';
import { studioForTest } from '../../testing/forTest';
import { givenShop } from '../bookings/testing/shop';

const DAY = '2026-09-16';

async function given() {
  const studio = await studioForTest();
  const shop = await givenShop(studio);
  const ask = () =>
    answerFromTimetable(studio.context, {
      facilityId: shop.id,
      key: 'seats',
      filterOf: () => ({ from: DAY, to: DAY }),
      answer: ({ occupants }) => occupants.map(({ bookedCount }) => bookedCount),
    });
  return { ...studio, shop, ask };
}

test('a timetable reads only tables whose changes leave marks', async () => {
  const { db, shop } = await given();
  const execute = vi.spyOn(db.getExecutor(), 'executeQuery');
  await readTimetable(db, shop.id, { startsAt: 0, endsAt: 1 }, 0);
  const text = execute.mock.calls.map(([query]) => query.sql).join();
  const read = Object.values(RECORDS)
    .flat()
    .filter((table) => new RegExp(`(from|join) "?${table}\\b`).test(text));
  expect(read).toContain('holds');
  expect(MARKED_FOR_SLOTS).toEqual(expect.arrayContaining(read));
});

test('an answer outlasts writes to other days, and shows a session that moves in or out', async () => {
  const { db, shop, ask } = await given();
  const holder = await shop.holder();
  const first = await ask();
  const later = await shop.session(shop.yoga, { day: '2026-09-20' });
  await holder.book(later);
  expect(await ask()).toBe(first);

  const moveTo = (startsAt) =>
    db
      .updateTable('sessions')
      .set({ startsAt, endsAt: startsAt + 60_000 })
      .execute();
  await moveTo(Date.parse(`${DAY}T03:00:00Z`));
  expect(await ask()).toEqual([1]);
  await moveTo(later.startsAt);
  expect(await ask()).toEqual([]);
});
