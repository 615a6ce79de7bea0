import { describe, expect, it } from 'vitest';
import { studioForTest } from '../../testing/forTest';

const DAY = '2026-09-21';

/** Mina's class on Monday at 10:00, with Joon assisting. */
async function given() {
  const studio = await studioForTest();
  const facility = await studio.facility();
  const { owner, path } = facility;
  const yoga = await facility.classType();
  const availability = JSON.stringify([{ weekday: 1, start: '09:00', end: '12:00' }]);
  const [mina, joon, sora] = [
    await facility.instructor({ name: 'Mina' }),
    await facility.instructor({ name: 'Joon', availability }),
    await facility.instructor({ name: 'Sora' }),
  ];
  const create = (more) =>
    owner.try.post(`${path}/sessions`, { classTypeId: yoga.id, day: DAY, startTime: '10:00', ...more });
  const { id } = (await create({ instructorId: mina.id, assistantIds: [joon.id] })).body;
  return { ...facility, studio, yoga, mina, joon, sora, create, id, url: `${path}/sessions/${id}` };
}

describe('an assistant', () => {
  it('is in one session at a time, whether leading or assisting', async () => {
    const { create, mina, joon, sora, owner, path } = await given();
    expect((await create({ instructorId: joon.id, startTime: '10:30' })).body).toEqual({
      code: 'instructorBusy',
      field: 'instructorId',
      message: 'Joon already assists at Yoga on Sep 21, 2026 at 10:00–11:00.',
    });
    for (const { id } of [mina, joon]) {
      expect((await create({ instructorId: sora.id, assistantIds: [id] })).body).toMatchObject({
        code: 'instructorBusy',
        field: 'assistantIds',
      });
    }
    const later = (await create({ assistantIds: [joon.id], startTime: '11:00' })).body;
    const moved = await owner.try.patch(`${path}/sessions/${later.id}`, { startTime: '10:59' });
    expect(moved.body.code).toBe('instructorBusy');
  });

  it('has no free private slot meanwhile', async () => {
    const { studio, path, classType, joon } = await given();
    await classType({ kind: 'private', capacity: 1 });
    const { free } = await studio.nobody.get(`${path}/slots?day=${DAY}&instructorId=${joon.id}`);
    expect(free[0].times.map(({ startTime }) => startTime)).toEqual(['09:00', '11:00']);
  });

  it('sees the session and its roster, and cannot change that', async () => {
    const { owner, path, url, joon, sora, member, pass, passType, yoga } = await given();
    const ana = await member({ name: 'Ana' });
    await pass(ana, await passType([yoga]));
    const { bookingId } = await owner.post(`${url}/roster`, { memberId: ana.id });
    const range = `from=${DAY}&to=${DAY}`;
    const listed = [{ instructor: { name: 'Mina' }, assistants: [{ id: joon.id, name: 'Joon' }] }];

    expect((await joon.get(`${path}/schedule?${range}`)).items).toMatchObject(listed);
    expect((await joon.get(`${path}/schedule/days?${range}`)).days).toHaveLength(1);
    expect((await owner.get(`${path}/schedule?${range}&instructorId=${joon.id}`)).items).toMatchObject(
      listed,
    );
    expect(await joon.get(url)).toMatchObject({ onlyAssisting: true, roster: [{ name: 'Ana' }] });
    expect((await joon.try.delete(`${url}/roster/${bookingId}`)).status).toBe(403);
    expect((await sora.try.get(url)).status).toBe(403);
    expect((await sora.get(`${path}/schedule?${range}`)).items).toEqual([]);

    await owner.post(`${url}/cancel`, {});
    expect((await joon.get(`${url}/cancelled-roster`)).items).toMatchObject([{ name: 'Ana' }]);
  });

  it('cannot be deleted, and leaves the session to reassign', async () => {
    const { owner, path, joon, id, create } = await given();
    const url = `${path}/instructors/${joon.id}`;
    expect((await owner.try.delete(url)).body.code).toBe('instructorInUse');
    await owner.put(`${url}/last-day`, { lastDay: '2026-09-20' });
    expect((await owner.get(`${url}/later-sessions`)).items).toMatchObject([{ id, isAssisting: true }]);
    expect((await create({ assistantIds: [joon.id], startTime: '15:00' })).body).toMatchObject({
      code: 'instructorLeft',
      field: 'assistantIds',
    });
  });

  it('stops assisting on becoming the instructor', async () => {
    const { owner, url, joon } = await given();
    await owner.patch(url, { instructorId: joon.id });
    expect(await owner.get(url)).toMatchObject({ instructor: { name: 'Joon' }, assistants: [] });
  });

  it('finds a change on their statement, until the month is locked', async () => {
    const { studio, owner, path, url, joon, sora } = await given();
    await owner.patch(url, { assistantIds: [sora.id, sora.id] });
    for (const { id } of [joon, sora]) {
      const changes = await owner.get(`${path}/settlement/2026-09/statements/${id}/changes`);
      expect(JSON.stringify(changes)).toContain('Joon no longer assists, Sora added as an assistant.');
    }
    await studio.db.updateTable('facilities').set({ lockedThrough: '2026-09' }).execute();
    expect((await owner.try.patch(url, { assistantIds: [] })).body.code).toBe('monthLocked');
  });
});

it('refuses the instructor, a fourth, and another facility’s instructor as assistants', async () => {
  const { studio, owner, url, mina, instructor } = await given();
  const four = [];
  while (four.length < 4) four.push((await instructor()).id);
  const stranger = await (await studio.facility()).instructor();
  for (const [assistantIds, status] of [
    [[mina.id], 400],
    [four, 400],
    [[stranger.id], 404],
  ]) {
    expect(await owner.try.patch(url, { assistantIds })).toMatchObject({
      status,
      body: { field: 'assistantIds' },
    });
  }
  await owner.patch(url, { assistantIds: four.slice(1) });
  expect((await owner.get(url)).assistants).toHaveLength(3);
});
