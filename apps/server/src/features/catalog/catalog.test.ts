import { expect, it } from 'vitest';
import { studioForTest } from '../../testing/forTest';

async function given() {
  const studio = await studioForTest();
  const facility = await studio.facility();
  return { ...facility, studio, yoga: await facility.classType() };
}

it('keeps an archived class type’s sessions, and takes no new ones until it is restored', async () => {
  const { owner, path, yoga, session } = await given();
  const { id } = await session(yoga);
  const archive = (archived) => owner.patch(`${path}/class-types/${yoga.id}`, { archived });
  const add = () =>
    owner.try.post(`${path}/sessions`, { classTypeId: yoga.id, day: '2026-09-20', startTime: '10:00' });
  await archive(true);
  expect((await add()).body.code).toBe('archived');
  expect((await owner.try.patch(`${path}/sessions/${id}`, { capacity: 4 })).status).toBe(200);
  await archive(false);
  expect((await add()).status).toBe(201);
});

it('fixes a class type’s kind once it has a session', async () => {
  const { owner, path, yoga, session } = await given();
  const url = `${path}/class-types/${yoga.id}`;
  expect((await owner.patch(url, { kind: 'private' })).kind).toBe('private');
  await session(yoga);
  expect((await owner.try.patch(url, { kind: 'group' })).body).toMatchObject({
    code: 'kindFixed',
    field: 'kind',
  });
});

it('refuses a name that is in use, however it is typed', async () => {
  const { owner, path } = await given();
  const twin = { name: ' YÓGA ', sport: 'yoga', kind: 'group', capacity: 5 };
  expect((await owner.try.post(`${path}/class-types`, twin)).body).toMatchObject({
    code: 'nameTaken',
    field: 'name',
  });
});

it('asks for the size that each kind of pass needs, and for the facility’s own classes', async () => {
  const { owner, path, yoga, studio } = await given();
  const add = async (terms) =>
    (
      await owner.try.post(`${path}/pass-types`, {
        name: 'Pass',
        price: 1,
        allowedClassTypeIds: [yoga.id],
        ...terms,
      })
    ).body;
  const foreign = await (await studio.facility()).classType();
  expect((await add({ kind: 'sessions', days: 30 })).field).toBe('sessions');
  expect((await add({ kind: 'period' })).field).toBe('days');
  expect((await add({ kind: 'oneTime', allowedClassTypeIds: [foreign.id] })).code).toBe('notFound');
  expect(await add({ kind: 'period', days: 30, sessions: 5 })).toMatchObject({ days: 30, sessions: null });
});

it('leaves sold passes as they were when their type changes', async () => {
  const { owner, path, yoga, studio, pass, passType, member, classType } = await given();
  const type = await passType([yoga]);
  const sold = await pass(await member(), type);
  const allowedClassTypeIds = [(await classType({ name: 'Barre' })).id];
  const changed = await owner.patch(`${path}/pass-types/${type.id}`, {
    sessions: 5,
    allowedClassTypeIds,
    archived: true,
  });
  expect(changed).toMatchObject({
    name: '10 sessions',
    sessions: 5,
    days: 90,
    allowedClassTypeIds,
    archived: true,
  });
  expect(await studio.db.selectFrom('memberships').selectAll().execute()).toEqual([sold]);
});
