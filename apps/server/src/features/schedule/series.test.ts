import { afterEach, describe, expect, it, vi } from 'vitest';
import { studioForTest } from '../../testing/forTest';

async function given(timeZone = 'Asia/Seoul', row = {}) {
  const studio = await studioForTest();
  const facility = await studio.facility({ timeZone, ...row });
  const { owner, path } = facility;
  const yoga = await facility.classType();
  const mina = await facility.instructor({ name: 'Mina' });
  const body = (more) => ({ classTypeId: yoga.id, day: '2026-10-19', startTime: '10:00', ...more });
  return {
    ...facility,
    studio,
    yoga,
    mina,
    create: (more = {}) => owner.post(`${path}/sessions`, body(more)),
    tryCreate: (more = {}) => owner.try.post(`${path}/sessions`, body(more)),
    tryEdit: (id, edit) => owner.try.patch(`${path}/sessions/${id}`, edit),
    list: async (from = '2026-10-01', to = '2026-11-30') =>
      (await owner.get(`${path}/schedule?from=${from}&to=${to}`)).items,
  };
}

const times = (sessions) => sessions.map(({ day, startTime }) => `${day} ${startTime}`);

afterEach(() => vi.unstubAllEnvs());

describe('a weekly series', () => {
  it.each(['UTC', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'keeps its day and wall-clock time over daylight saving, on a server in %s',
    async (serverZone) => {
      vi.stubEnv('TZ', serverZone);
      expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(serverZone);
      const { create, tryEdit, list } = await given('America/New_York');
      const { sessionIds } = await create({ startTime: '23:30', repeat: { until: '2026-11-09' } });
      expect((await list()).map(({ day, startTime, startsAt }) => [day, startTime, startsAt])).toEqual([
        ['2026-10-19', '23:30', '2026-10-20T03:30:00.000Z'],
        ['2026-10-26', '23:30', '2026-10-27T03:30:00.000Z'],
        ['2026-11-02', '23:30', '2026-11-03T04:30:00.000Z'],
        ['2026-11-09', '23:30', '2026-11-10T04:30:00.000Z'],
      ]);
      // Monday to Saturday takes the middle one back over the change of clocks.
      await tryEdit(sessionIds[1], { scope: 'following', day: '2026-10-24' });
      expect(times(await list())).toEqual([
        '2026-10-19 23:30',
        '2026-10-24 23:30',
        '2026-10-31 23:30',
        '2026-11-07 23:30',
      ]);
    },
  );

  it('moves forward only the session whose time the clocks skip', async () => {
    const { create, list } = await given('Europe/Berlin');
    await create({ day: '2027-03-21', startTime: '02:30', repeat: { until: '2027-04-04' } });
    expect(times(await list('2027-03-01', '2027-04-30'))).toEqual([
      '2027-03-21 02:30',
      '2027-03-28 03:30',
      '2027-04-04 02:30',
    ]);
  });

  it('changes only what an edit names, from the chosen session on', async () => {
    const { create, tryEdit, list, mina, instructor } = await given();
    const { sessionIds } = await create({
      instructorId: mina.id,
      repeat: { until: '2026-10-28', weekdays: [1, 3] },
    });
    await tryEdit(sessionIds[3], { instructorId: (await instructor({ name: 'Joon' })).id });
    await tryEdit(sessionIds[1], { scope: 'following', day: '2026-10-22', capacity: 4 });
    expect((await list()).map(({ day, capacity, instructor }) => [day, capacity, instructor.name])).toEqual([
      ['2026-10-19', 10, 'Mina'],
      ['2026-10-22', 4, 'Mina'],
      ['2026-10-26', 4, 'Mina'],
      ['2026-10-29', 4, 'Joon'],
    ]);
  });

  it('counts only the sessions that really change', async () => {
    const { create, tryEdit, list, mina, instructor } = await given();
    const { id, sessionIds } = await create({ instructorId: mina.id, repeat: { until: '2026-11-02' } });
    await tryEdit(sessionIds[2], { instructorId: (await instructor()).id });
    const edit = { scope: 'following', instructorId: mina.id, startTime: '10:00' };
    expect([(await tryEdit(id, edit)).body.sessions, (await tryEdit(id, edit)).body.sessions]).toEqual([
      1, 0,
    ]);
    expect((await list()).map(({ instructor }) => instructor.name)).toEqual(Array(3).fill('Mina'));
  });

  it('can move a whole week on, into its own old times', async () => {
    const { create, tryEdit, list, mina } = await given();
    const { id } = await create({ instructorId: mina.id, repeat: { until: '2026-10-26' } });
    await tryEdit(id, { scope: 'following', day: '2026-10-26' });
    expect(times(await list())).toEqual(['2026-10-26 10:00', '2026-11-02 10:00']);
  });

  it('is cancelled as this one, or this and following', async () => {
    const { create, list, owner, path } = await given();
    const { sessionIds } = await create({ repeat: { until: '2026-11-16' } });
    await owner.post(`${path}/sessions/${sessionIds[1]}/cancel`, {});
    await owner.post(`${path}/sessions/${sessionIds[3]}/cancel`, { scope: 'following' });
    expect((await list()).map(({ status }) => status)).toEqual([
      'open',
      'cancelled',
      'open',
      'cancelled',
      'cancelled',
    ]);
  });

  it.each([
    [{ until: '2026-10-18' }, 'repeatEndsEarly'],
    [{ until: '2029-01-01' }, 'repeatTooLong'],
    [{ until: '2026-10-20', weekdays: [5] }, 'repeatEmpty'],
  ])('refuses %j', async (repeat, code) => {
    expect((await (await given()).tryCreate({ repeat })).body.code).toBe(code);
  });
});

describe('placing sessions', () => {
  it('refuses a whole series for one clash, and names it', async () => {
    const { create, tryCreate, list, mina } = await given();
    await create({ instructorId: mina.id, day: '2026-11-02', startTime: '10:30' });
    expect((await tryCreate({ instructorId: mina.id, repeat: { until: '2026-11-09' } })).body).toEqual({
      code: 'instructorBusy',
      field: 'instructorId',
      message: 'Mina already teaches Yoga on Nov 2, 2026 at 10:30–11:30.',
    });
    expect(await list()).toHaveLength(1);
    await create({ instructorId: mina.id, startTime: '09:30', repeat: { until: '2026-11-09' } });
    expect(await list()).toHaveLength(5);
  });

  it('keeps a space to one session at a time, over midnight too, until that one is cancelled', async () => {
    const { create, tryCreate, classType, owner, path, yoga } = await given();
    const room = await classType({ name: 'Room A', kind: 'space' });
    const { id } = await create({ spaceId: room.id, day: '2026-10-18', startTime: '23:30' });
    const hire = { classTypeId: room.id, startTime: '00:00' };
    expect((await tryCreate(hire)).body.code).toBe('spaceTaken');
    await owner.post(`${path}/sessions/${id}/cancel`, {});
    expect((await tryCreate(hire)).status).toBe(201);
    expect((await tryCreate({ spaceId: yoga.id })).body.code).toBe('notASpace');
  });

  it('finds a clash that starts earlier, lies inside, or ends later, also across midnight in UTC', async () => {
    const { create, tryCreate, mina } = await given();
    const at = (startTime, minutes) => ({ instructorId: mina.id, startTime, minutes });
    await create(at('08:30', 60));
    for (const terms of [at('08:00', 31), at('08:50', 20), at('09:29', 720), at('00:00', 720)]) {
      expect((await tryCreate(terms)).body.code).toBe('instructorBusy');
    }
    await create(at('08:00', 30));
  });

  it('gives an instructor nothing after their last day', async () => {
    const { create, tryCreate, tryEdit, instructor } = await given();
    const { id: instructorId } = await instructor({ lastDay: '2026-10-19' });
    expect((await tryCreate({ instructorId, repeat: { until: '2026-10-26' } })).body.code).toBe(
      'instructorLeft',
    );
    const { id } = await create({ instructorId });
    expect((await tryEdit(id, { day: '2026-10-20' })).body.code).toBe('instructorLeft');
  });

  it('does not find another facility’s class type, space or instructor', async () => {
    const { tryCreate, studio } = await given();
    const other = await studio.facility();
    const { id } = await other.classType({ kind: 'space' });
    for (const ids of [
      { classTypeId: id },
      { spaceId: id },
      { instructorId: (await other.instructor()).id },
    ]) {
      expect((await tryCreate(ids)).status).toBe(404);
    }
  });

  it('leaves a locked month alone', async () => {
    const { create, tryCreate, tryEdit, session, yoga, owner, path } = await given('Asia/Seoul', {
      lockedThrough: '2026-08',
    });
    const locked = await session(yoga, { day: '2026-08-31', time: '23:30' });
    const open = await create({ day: '2026-09-01', startTime: '00:00' });
    for (const answer of [
      await tryCreate({ day: '2026-08-31' }),
      await tryEdit(open.id, { day: '2026-08-31' }),
      await tryEdit(locked.id, { day: '2026-09-02' }),
      await tryEdit(locked.id, { capacity: 3 }),
      await owner.try.post(`${path}/sessions/${locked.id}/cancel`, {}),
    ]) {
      expect(answer).toMatchObject({ status: 409, body: { code: 'monthLocked' } });
    }
  });

  it('records a substitute on both instructors’ statements', async () => {
    const { create, tryEdit, mina, instructor, path, owner } = await given();
    const joon = await instructor({ name: 'Joon' });
    await tryEdit((await create({ instructorId: mina.id })).id, { instructorId: joon.id });
    const summary = 'Yoga on Oct 19, 2026 at 10:00: instructor changed from Mina to Joon.';
    for (const { id } of [mina, joon]) {
      const { items } = await owner.get(`${path}/settlement/2026-10/statements/${id}/changes`);
      expect(items).toMatchObject([{ subject: 'session', authorId: owner.userId, summary }]);
    }
  });
});

describe('the calendar', () => {
  it('pages sessions that start together without losing or repeating one', async () => {
    const { create, owner, path } = await given();
    const made = [];
    for (const startTime of ['09:00', '10:00', '10:00', '10:00', '11:00'])
      made.push((await create({ startTime })).id);
    const seen = [];
    let cursor = '';
    do {
      const page = await owner.get(`${path}/schedule?from=2026-10-19&to=2026-10-19&limit=2&cursor=${cursor}`);
      seen.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    } while (cursor);
    expect(seen).toEqual(made);
  });

  it('marks the facility’s days, and shows an instructor only their own', async () => {
    const { create, classType, owner, path, mina, instructor } = await given();
    const barre = await classType({ name: 'Barre', colour: 'teal' });
    await create({ startTime: '00:00', instructorId: mina.id });
    await create({ startTime: '23:59', classTypeId: barre.id });
    await create({ day: '2026-10-20', startTime: '00:00' });
    const range = 'from=2026-10-01&to=2026-10-31';
    expect((await owner.get(`${path}/schedule/days?${range}`)).days).toEqual([
      { day: '2026-10-19', sessions: 2, colours: ['violet', 'teal'] },
      { day: '2026-10-20', sessions: 1, colours: ['violet'] },
    ]);
    expect((await mina.get(`${path}/schedule/days?${range}`)).days).toEqual([
      { day: '2026-10-19', sessions: 1, colours: ['violet'] },
    ]);
    expect((await mina.get(`${path}/schedule?${range}`)).items).toHaveLength(1);
    expect(
      (await (await instructor()).try.get(`${path}/schedule?${range}&instructorId=${mina.id}`)).status,
    ).toBe(403);
    expect((await owner.try.get(`${path}/schedule?from=2026-01-01&to=2026-12-31`)).body.code).toBe(
      'badRange',
    );
  });
});

it('does not move the end of a series past 2099', async () => {
  const { create, tryEdit } = await given();
  const { id } = await create({ day: '2099-12-24', repeat: { until: '2099-12-31' } });
  expect((await tryEdit(id, { day: '2099-12-25', scope: 'following' })).body.code).toBe('endsTooLate');
});
