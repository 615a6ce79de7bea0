import { describe, expect, it } from 'vitest';
import { studioForTest } from '../../testing/forTest';

async function givenStudio() {
  const studio = await studioForTest();
  const facility = await studio.facility();
  return { studio, facility, owner: facility.owner, instructors: `${facility.path}/instructors` };
}

const rules = [
  { kind: 'base', amount: 1_000_000 },
  { kind: 'perMember', amount: 1_000 },
];

describe('adding an instructor', () => {
  it.each([
    [{}, ['2026-09-01', '2026-09-01']],
    [{ month: '2026-08' }, ['2026-08-01', '2026-08-01']],
    [{ month: '2026-05' }, ['2026-07-01', '2026-07-01']],
    [{ month: '2026-08', hiredOn: '2026-09-10' }, ['2026-09-10', '2026-09-01']],
  ])('with %j starts their first rules on %j', async (dates, starts) => {
    const { studio, owner, instructors } = await givenStudio();
    await studio.db.updateTable('facilities').set({ lockedThrough: '2026-06' }).execute();
    const { id } = await owner.post(instructors, { name: '김하나', rules, ...dates });
    expect((await owner.get(`${instructors}/${id}/pay`)).rules.map((rule) => rule.startsOn)).toEqual(starts);
  });

  it('adds nobody when a rule is refused', async () => {
    const { owner, instructors } = await givenStudio();
    const { body } = await owner.try.post(instructors, {
      name: 'Hana',
      rules: [{ kind: 'salesPct', pct: 150 }],
    });
    expect(body.field).toBe('rules.0.pct');
    expect((await owner.get(instructors)).items).toEqual([]);
  });

  it('gives the record to whoever verifies the contact, however it was typed, and only once', async () => {
    const { studio, owner, instructors } = await givenStudio();
    const { id } = await owner.post(instructors, {
      name: 'Hana',
      contact: '010-9876-5432',
      country: 'KR',
      rules,
    });
    const again = await owner.try.post(instructors, { name: 'H', contact: '+82 10 9876 5432' });
    expect(again.body).toMatchObject({ code: 'alreadyStaff', field: 'contact' });
    const hana = await studio.person({ contact: '+821098765432' });
    expect((await hana.get(instructors)).items).toMatchObject([
      { id, isYou: true, pay: ['₩1,000,000 a month', '₩1,000 for each different member taught in a month'] },
    ]);
    await owner.patch(`${instructors}/${id}`, { contact: 'Hana@Example.com ' });
    expect((await hana.try.get(instructors)).status).toBe(403);
  });

  it('lets the owner teach too', async () => {
    const { owner, instructors } = await givenStudio();
    const { id } = await owner.post(instructors, { name: 'Me', isYou: true });
    expect((await owner.get('/me')).workplaces).toMatchObject([{ isOwner: true, instructorId: id }]);
    expect((await owner.try.post(instructors, { name: 'Me', isYou: true })).status).toBe(409);
  });
});

it('an instructor changes their own bio, sports and availability, and nothing else', async () => {
  const { facility, instructors } = await givenStudio();
  const [hana, colleague] = [await facility.instructor(), await facility.instructor()];
  const changes = {
    bio: 'Ten years of yoga.',
    sports: ['dance'],
    availability: [{ weekday: 1, start: '09:00', end: '12:00' }],
  };
  expect(await hana.patch(`${instructors}/${hana.id}`, changes)).toMatchObject(changes);
  expect((await hana.try.patch(`${instructors}/${hana.id}`, { contact: 'a@example.com' })).status).toBe(403);
  expect((await colleague.try.patch(`${instructors}/${hana.id}`, { bio: '' })).status).toBe(403);
});

describe('a last day', () => {
  it('ends rules, free slots and access, keeps pay readable, and lists later sessions', async () => {
    const { studio, facility, owner, instructors } = await givenStudio();
    const hana = await facility.instructor({ availability: '[{"weekday":1,"start":"09:00","end":"12:00"}]' });
    const path = `${instructors}/${hana.id}`;
    for (const rule of rules) await facility.payRule(hana, rule as never);
    const yoga = await facility.classType();
    await facility.classType({ kind: 'private', name: 'PT' });
    const teach = (day, more = {}) =>
      facility.session(yoga, { day, time: '23:30', instructorId: hana.id, ...more });
    await teach('2026-09-20');
    const later = await teach('2026-09-21', { time: '00:30' });
    await teach('2026-09-22', { cancelledAt: 1 });
    const mondaySlots = async () => (await studio.nobody.get(`${facility.path}/slots?day=2026-09-21`)).free;
    expect(await mondaySlots()).toHaveLength(1);

    await owner.put(`${path}/last-day`, { lastDay: '2026-09-20' });
    expect(await owner.get(`${path}/later-sessions`)).toMatchObject({ total: 1, items: [{ id: later.id }] });
    expect(await mondaySlots()).toEqual([]);
    studio.clock.set('2026-09-20T15:00:00Z');
    expect((await hana.try.patch(path, { bio: '' })).status).toBe(403);
    const ends = async () => (await hana.get(`${path}/pay`)).rules.map((rule) => rule.endsOn);
    expect(await ends()).toEqual(['2026-09-20', '2026-09-30']);

    await owner.put(`${path}/last-day`, { lastDay: null });
    expect(await ends()).toEqual([undefined, undefined]);
  });

  it('cannot cut a locked day or come before the hire date', async () => {
    const { studio, owner, instructors } = await givenStudio();
    const { id } = await owner.post(instructors, { name: 'Hana', hiredOn: '2026-08-10', rules });
    await studio.db.updateTable('facilities').set({ lockedThrough: '2026-08' }).execute();
    const leave = async (lastDay) => (await owner.try.put(`${instructors}/${id}/last-day`, { lastDay })).body;
    expect(await leave('2026-08-09')).toMatchObject({ code: 'datesReversed', field: 'lastDay' });
    expect(await leave('2026-08-30')).toMatchObject({ code: 'monthLocked', field: 'lastDay' });
    expect(await leave('2026-08-31')).toMatchObject({ hasLeft: true });
  });
});

it('an instructor added by mistake can be deleted, and one on a session cannot', async () => {
  const { facility, owner, instructors } = await givenStudio();
  const mistake = await owner.post(instructors, { name: 'Typo', rules });
  const hana = await facility.instructor();
  await facility.session(await facility.classType(), { instructorId: hana.id });
  await owner.delete(`${instructors}/${mistake.id}`);
  expect((await owner.try.delete(`${instructors}/${hana.id}`)).body.code).toBe('instructorInUse');
  expect((await owner.get(instructors)).items).toMatchObject([{ id: hana.id }]);
});

it('only the owner adds and removes managers, and removal works at once', async () => {
  const { studio, facility, owner, instructors } = await givenStudio();
  const managers = `${facility.path}/managers`;
  const { id } = await owner.post(managers, { name: 'Mina', contact: 'MINA@example.com' });
  const mina = await studio.person({ contact: 'mina@example.com' });
  expect((await mina.get(managers)).items).toMatchObject([{ id, isYou: true }]);
  expect((await mina.try.post(managers, { name: 'Pal', contact: 'pal@example.com' })).status).toBe(403);
  expect((await mina.try.delete(`${managers}/${id}`)).status).toBe(403);
  expect((await owner.try.post(managers, { name: 'Me', contact: owner.contact })).body.code).toBe(
    'alreadyOwner',
  );
  await owner.delete(`${managers}/${id}`);
  expect((await mina.try.get(instructors)).status).toBe(403);
});

it('shared times fit both weeks and the member’s passes, less what either has booked here, and can be booked', async () => {
  const { facility, owner, instructors } = await givenStudio();
  const wednesdays = (start, end) => JSON.stringify([{ weekday: 3, start, end }]);
  const hana = await facility.instructor({ availability: wednesdays('09:00', '15:00') });
  const member = await facility.member({ availability: wednesdays('10:00', '18:00') });
  const lesson = await facility.classType({ kind: 'private', name: 'PT', capacity: 1 });
  const lessons = await facility.pass(member, await facility.passType([lesson]));
  await facility.session(await facility.classType(), { time: '11:00', instructorId: hana.id });
  const boxing = await facility.classType({ name: 'Boxing' });
  const pass = await facility.pass(member, await facility.passType([boxing]));
  await facility.booking(pass, await facility.session(boxing, { time: '13:30' }));

  const read = (from = '2026-09-15') =>
    owner.get(`${instructors}/${hana.id}/shared-times?memberId=${member.id}&from=${from}`);
  const startsOf = (day) => day.lessons[0].times.map((time) => time.startTime);
  const { sharedHours, days } = await read();
  expect(sharedHours).toEqual([{ weekday: 3, start: '10:00', end: '15:00' }]);
  expect(days.map(({ day }) => day)).toEqual(['2026-09-16']);
  expect(startsOf(days[0])).toEqual(['10:00', '12:00', '12:30']);
  expect(startsOf((await read('2026-09-21')).days[0])).toHaveLength(9);

  const { startsAt } = days[0].lessons[0].times[1];
  await owner.post(`${facility.path}/slot-bookings`, {
    memberId: member.id,
    slot: { classTypeId: lesson.id, instructorId: hana.id, startsAt },
  });
  expect(startsOf((await read()).days[0])).toEqual(['10:00']);

  await facility.classType({ kind: 'private', name: 'Duet', capacity: 2 });
  expect(await read()).toMatchObject({
    needsPass: false,
    days: [{ lessons: [{ classType: { name: 'PT' } }] }],
  });
  const freeze = { startsOn: '2026-09-21', endsOn: '2026-09-27' };
  await owner.post(`${facility.path}/memberships/${lessons.id}/freezes`, freeze);
  expect(await read('2026-09-21')).toMatchObject({ needsPass: true, days: [] });
});
