import type { Db } from '../database/database';
import { inBatches } from '../database/expressions';
import { newId } from '../database/ids';

export const ALL_HOURS = JSON.stringify(
  [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start: '00:00', end: '24:00' })),
);

/** Opens a facility round the clock, with instructors who are always free and who each give every private class type. */
export async function crowd(
  db: Db,
  facilityId: string,
  { instructors = 1000, classTypes = 199, nameLength = 0 } = {},
) {
  const named = (count: number, noun: string) =>
    Array.from({ length: count }, (_, index) => ({
      id: newId(),
      facilityId,
      name: `${noun} ${index + 1}`.padEnd(nameLength, '한'),
    }));
  const teachers = named(instructors, 'Teacher');
  const lessons = named(classTypes, 'Lesson');
  await db.updateTable('facilities').set({ openHours: ALL_HOURS }).where('id', '=', facilityId).execute();
  for (const batch of inBatches(teachers)) {
    const rows = batch.map((row) => ({ ...row, sports: '[]', availability: ALL_HOURS, createdAt: 0 }));
    await db
      .insertInto('instructors')
      .values(rows as never)
      .execute();
  }
  const lesson = { sport: 'yoga', kind: 'private', capacity: 1, colour: 'pink', minutes: 30 } as const;
  await db
    .insertInto('classTypes')
    .values(lessons.map((row) => ({ ...row, ...lesson })))
    .execute();
  return { teachers, lessons };
}
