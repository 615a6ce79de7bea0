import { DAY } from '@facility/domain/calendar';
import { expect, it } from 'vitest';
import { newId } from '../../database/ids';
import { studioForTest } from '../../testing/forTest';

it('counts what needs following up, at this facility alone', async () => {
  const studio = await studioForTest();
  const facility = await studio.facility();
  const now = studio.clock.now();
  const type = await facility.passType([await facility.classType()]);
  const join = async (daysAgo, inflowSource, endsOn) => {
    const member = await facility.member({ joinedAt: now - daysAgo * DAY, inflowSource });
    await facility.pass(member, type, { startsOn: '2026-08-01', endsOn });
    return member;
  };
  const active = [
    await join(1, 'ad', '2026-09-29'),
    await join(30, 'ad', '2026-09-30'),
    await join(2, 'app', '2026-12-01'),
  ];
  await join(31, 'referral', '2026-09-14');
  await (await studio.facility()).member({ joinedAt: now });

  const insert = (table, row) => studio.db.insertInto(table).values(row).execute();
  for (const [daysAgo, readers] of [
    [1, active],
    [2, active.slice(1)],
    [31, []],
  ]) {
    const id = newId();
    await insert('notices', {
      id,
      facilityId: facility.id,
      title: 'Hours',
      body: 'New',
      postedAt: now - daysAgo * DAY,
    });
    for (const { userId } of readers) await insert('noticeReads', { noticeId: id, userId });
  }
  for (const status of ['open', 'answered']) {
    await insert('inquiries', {
      id: newId(),
      facilityId: facility.id,
      userId: active[0].userId,
      name: 'Ana',
      status,
      updatedAt: now,
    });
  }

  const { inflow, ...counts } = await facility.owner.get(`${facility.path}/dashboard`);
  expect(counts).toMatchObject({ newMembers: 3, expiringMembers: 1, openInquiries: 1, unreadNotices: 1 });
  expect(Object.fromEntries(inflow.map(({ source, members }) => [source, members]))).toEqual({
    app: 1,
    walkIn: 0,
    referral: 0,
    ad: 2,
    other: 0,
  });
});

it('lists only the setup steps that the facility needs', async () => {
  const facility = await (await studioForTest()).facility();
  const left = async () =>
    (await facility.owner.get(`${facility.path}/dashboard`)).checklist.flatMap(({ step, done }) =>
      done ? [] : step,
    );
  expect(await left()).toEqual(['classType', 'ticket', 'instructor', 'session']);
  await facility.passType([await facility.classType({ kind: 'space' })], { kind: 'oneTime' });
  expect(await left()).toEqual([]);

  const yoga = await facility.classType();
  const mina = await facility.instructor();
  expect(await left()).toEqual(['instructor', 'session']);
  await facility.payRule(mina, { kind: 'base', amount: 1 });
  await facility.session(yoga);
  expect(await left()).toEqual([]);
});

it('an owner who teaches for no pay finishes the instructor step', async () => {
  const facility = await (await studioForTest()).facility();
  const { owner, path } = facility;
  await owner.post(`${path}/instructors`, { name: 'Me', isYou: true, sports: ['yoga'] });
  expect((await owner.get(`${path}/dashboard`)).checklist).toContainEqual({ step: 'instructor', done: true });
});
