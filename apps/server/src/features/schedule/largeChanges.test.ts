import { addDays } from '@facility/domain/calendar';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { backup } from '../../cli/copying';
import { databaseAddressOf, readEnvironment } from '../../cli/environment';
import { newId } from '../../database/ids';
import { stopEveryJob } from '../../records/jobs/repository';
import { LEASE_MS } from '../../records/jobs/runner';
import { withKey } from '../../testing/client';
import { folderForTest, storageForTest, studioForTest } from '../../testing/forTest';
import { restoredStudio } from '../../testing/storedFormat';
import { dieInWrite, slowDown, tryToLockSeptember } from './testing/longWork';

const FIRST = '2026-09-16';
const SESSIONS = 200;
const MEMBERS = 9;
const LAST = addDays(FIRST, SESSIONS - 1);

/** Mina's daily class at 10:00, with nine passes in every session and a desk ticket in the last. */
async function given(options) {
  const studio = await studioForTest(options);
  const { db } = studio;
  const facility = await studio.facility();
  const { owner, path } = facility;
  const yoga = await facility.classType({ capacity: 20 });
  const availability = JSON.stringify(
    [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start: '18:00', end: '20:00' })),
  );
  const mina = await facility.instructor({ name: 'Mina', availability });
  const { sessionIds } = await owner.post(`${path}/sessions`, {
    ...{ classTypeId: yoga.id, instructorId: mina.id, day: FIRST, startTime: '10:00' },
    repeat: { until: LAST, weekdays: [0, 1, 2, 3, 4, 5, 6] },
  });
  const all = (table) => db.selectFrom(table).selectAll().orderBy('id').execute();
  const sessions = await all('sessions');
  const passType = await facility.passType([yoga], { sessions: 300, days: 400 });
  const members = [];
  while (members.length < MEMBERS) {
    const member = await facility.member({ name: `Member ${members.length}` });
    const pass = await facility.pass(member, passType, { remainingSessions: 300 - SESSIONS });
    const held = { facilityId: facility.id, memberId: member.id, membershipId: pass.id, status: 'reserved' };
    const rows = sessions.map(({ id: sessionId, startsAt, endsAt, createdAt }) => ({
      ...{ id: newId(), sessionId, startsAt, endsAt, createdAt },
      ...held,
    }));
    await db.insertInto('bookings').values(rows).execute();
    members.push({ ...member, pass });
  }
  await db.updateTable('sessions').set({ bookedCount: MEMBERS }).execute();
  const dropIn = await facility.passType([yoga], { kind: 'oneTime' });
  const ticketHolder = await facility.member({ contact: '+821011114321' });
  const ticket = await facility.booking(
    await facility.pass(ticketHolder, dropIn, { startsOn: LAST }),
    sessions.at(-1),
  );

  const changes = async () => (await owner.get(`${path}/schedule/changes`)).items;
  async function finish() {
    while ((await changes())[0].state === 'running') await studio.runJobs();
    return (await changes())[0];
  }
  const [first, last] = [sessionIds[0], sessionIds.at(-1)].map((id) => `${path}/sessions/${id}`);
  const lastId = sessionIds.at(-1);
  const people = { mina, members, ticketHolder };
  return { ...facility, ...people, studio, yoga, dropIn, ticket, all, changes, finish, first, last, lastId };
}

/** To a time on the last day, with everyone still signed in. */
async function comeTo(studio, time) {
  await studio.db
    .updateTable('tokens')
    .set({ expiresAt: Date.parse('2028-01-01') })
    .execute();
  studio.clock.set(`${LAST}T${time}+09:00`);
}

const ALL_BOOKINGS = SESSIONS * MEMBERS + 1;
const EVENING = { scope: 'following', startTime: '18:00' };

async function expectAllGivenBackOnce({ all }, { tickets = 1 } = {}) {
  const passes = (await all('memberships')).filter(({ kind }) => kind === 'sessions');
  expect(passes.map(({ remainingSessions }) => remainingSessions)).toEqual(Array(MEMBERS).fill(300));
  expect((await all('alerts')).filter(({ audience }) => audience === 'member')).toHaveLength(ALL_BOOKINGS);
  expect((await all('activity')).filter(({ kind }) => kind === 'session.cancelled')).toHaveLength(SESSIONS);
  expect((await all('payments')).filter(({ type }) => type === 'refund')).toHaveLength(tickets);
  expect(await all('jobs')).toEqual([]);
}

describe('a large cancellation', () => {
  it('stops booking at once, shows its progress, and gives everything back', async () => {
    const world = await given();
    const { owner, path, member, pass, passType, yoga, last, lastId, changes, finish } = world;
    const { sessions, changeId } = await owner.post(`${path}/close`);
    expect(sessions).toBe(SESSIONS);
    expect(await changes()).toMatchObject([{ id: changeId, kind: 'close', state: 'running', done: 150 }]);

    await owner.post(`${path}/reopen`);
    const late = await member();
    const { id: membershipId } = await pass(late, await passType([yoga], { kind: 'period', days: 400 }));
    const booking = await late.try.post('/bookings', { membershipId, slot: { sessionId: lastId } });
    expect(booking.body.code).toBe('sessionCancelled');
    expect((await owner.get(last)).status).toBe('cancelled');

    expect(await finish()).toMatchObject({
      done: SESSIONS,
      cancelledBookings: ALL_BOOKINGS,
      tickets: { refunded: 1, notRefunded: 0, owedAtDesk: 25_000 },
    });
    await expectAllGivenBackOnce(world);
  });

  it('goes on after a crash, and doubles nothing when it is also sent again', async () => {
    const world = await given();
    const { studio, owner, first, changes } = world;
    dieInWrite(studio, 4);
    const send = () => owner.try.post(`${first}/cancel`, { scope: 'following' }, withKey('one-cancel'));
    expect((await send()).status).toBe(500);
    expect(await changes()).toMatchObject([{ state: 'running', done: 30 }]);

    studio.clock.advance(LEASE_MS);
    await studio.runJobs();
    expect(await changes()).toMatchObject([{ done: 45 }]);
    await Promise.all([send(), studio.runJobs(), send()]);
    expect((await send()).body).toMatchObject({ sessions: SESSIONS, cancelledBookings: ALL_BOOKINGS });
    await expectAllGivenBackOnce(world);
  });

  it('waits for a decision after a restore, and can be finished without its refunds', async () => {
    const world = await given();
    const { studio, owner, path, first, changes, finish } = world;
    const send = () => owner.post(`${first}/cancel`, { scope: 'following' }, withKey('one-cancel'));
    await send();
    await studio.context.database.write((tx) => stopEveryJob(tx, 'restored'));
    await send();
    expect(await changes()).toMatchObject([{ state: 'stopped', done: 150 }]);

    const [job] = (await owner.get(`${path}/stopped-jobs`)).items;
    expect(job).toMatchObject({ kind: 'scheduleChange', name: 'Yoga' });
    await owner.delete(`${path}/stopped-jobs/${job.id}`);
    await finish();
    await expectAllGivenBackOnce(world, { tickets: 0 });
  });

  it('lets nobody check in, or cancel a ticket out of its refund, in a session that it has yet to reach', async () => {
    const world = await given();
    const { studio, owner, path, first, all, finish, manager, ticketHolder, ticket } = world;
    await owner.post(`${first}/cancel`, { scope: 'following' });
    const cancelling = await ticketHolder.try.post(`/bookings/${ticket.id}/cancel`);
    expect(cancelling.body.code).toBe('sessionCancelled');

    const kiosk = studio.clientWith((await (await manager()).post(`${path}/kiosk`)).token);
    await comeTo(studio, '09:55');
    expect(await ticketHolder.get(`/bookings/${ticket.id}/code`)).toMatchObject({ state: 'cancelled' });
    expect((await kiosk.try.post('/checkin', { last4: '4321' })).body.code).toBe('noBookingToday');
    await finish();
    await expectAllGivenBackOnce({ all });
  });

  it('is whole in a backup that is taken halfway', async () => {
    const environment = readEnvironment(await storageForTest());
    const { owner, path, first } = await given({ address: databaseAddressOf(environment) });
    await owner.post(`${first}/cancel`, { scope: 'following' });
    const file = join(folderForTest(), 'backup.sqlite');
    await backup(environment, file);

    const copy = await restoredStudio(file);
    const again = copy.clientWith(owner.token);
    const [job] = (await again.get(`${path}/stopped-jobs`)).items;
    await again.post(`${path}/stopped-jobs/${job.id}/resume`);
    while ((await again.get(`${path}/schedule/changes`)).items[0].state === 'running') await copy.runJobs();
    await expectAllGivenBackOnce({ all: (table) => copy.db.selectFrom(table).selectAll().execute() });
  });

  it('keeps a month that it touches from being locked', async () => {
    const world = await given();
    await world.owner.post(`${world.first}/cancel`, { scope: 'following' });
    expect((await tryToLockSeptember(world)).body.code).toBe('jobUnfinished');
    await world.finish();
    expect((await tryToLockSeptember(world)).status).toBeLessThan(300);
  });

  it('takes on less at a time on a slow machine', async () => {
    const world = await given();
    slowDown(world.studio);
    await world.owner.post(`${world.first}/cancel`, { scope: 'following' });
    expect(await world.changes()).toMatchObject([{ state: 'running', done: 50 }]);
    await world.finish();
    await expectAllGivenBackOnce(world);
  });
});

describe('a large edit', () => {
  it('is refused whole by one booking on its last day', async () => {
    const { owner, first, members, classType, session, booking, pass, passType, all, studio } = await given();
    const boxing = await classType({ name: 'Boxing' });
    await booking(
      await pass(members[3], await passType([boxing])),
      await session(boxing, { day: LAST, time: '18:30' }),
    );
    await studio.db
      .updateTable('memberships')
      .set({ endsOn: LAST })
      .where('id', '=', members[5].pass.id)
      .execute();
    const before = await all('sessions');

    expect((await owner.try.patch(first, EVENING)).body.message).toMatch(
      /^Member 3 has booked Boxing on Apr 3, 2027 at 18:30–19:30\./,
    );
    // The series' last Wednesday moves past the end of that pass.
    const later = await owner.try.patch(first, {
      scope: 'following',
      day: addDays(FIRST, 7),
      startTime: '07:00',
    });
    expect(later.body.message).toMatch(/Member 5\. That booking/);
    expect(await all('sessions')).toEqual(before);
    expect([await all('alerts'), await all('jobs')]).toEqual([[], []]);
  });

  it('holds the sessions and their new times until it has reached them', async () => {
    const world = await given();
    const { studio, owner, path, first, last, yoga, mina, members, classType, instructor, finish, all } =
      world;
    const joon = await instructor();
    const edit = { ...EVENING, assistantIds: [joon.id] };
    expect(await owner.patch(first, edit)).toMatchObject({
      sessions: SESSIONS,
      changeId: expect.any(String),
    });
    expect(await owner.get(last)).toMatchObject({ startTime: '10:00', changing: true });
    for (const answer of [
      await owner.try.post(`${last}/roster`, { memberId: members[0].id }),
      await owner.try.patch(last, { capacity: 15 }),
      await owner.try.post(`${first}/cancel`, { scope: 'following' }),
      await owner.try.post(`${path}/close`),
    ]) {
      expect(answer.body.code).toBe('sessionChanging');
    }
    for (const { id: instructorId } of [mina, joon]) {
      const rival = { classTypeId: yoga.id, instructorId, day: LAST, startTime: '18:30' };
      expect((await owner.try.post(`${path}/sessions`, rival)).body.code).toBe('instructorBusy');
    }
    await classType({ kind: 'private', capacity: 1 });
    await comeTo(studio, '06:00');
    const slots = await studio.nobody.get(`${path}/slots?day=${LAST}&instructorId=${mina.id}`);
    expect(slots.sessions).toMatchObject([{ startTime: '10:00' }]);
    expect(slots.free[0].times).toMatchObject([{ startTime: '19:00' }]);

    expect(await finish()).toMatchObject({ kind: 'edit', done: SESSIONS, cancelledBookings: 0 });
    expect(await owner.get(last)).toMatchObject({ startTime: '18:00', changing: false, bookedCount: 10 });
    const told = (await all('activity')).filter(({ kind }) => kind === 'booking.sessionChanged');
    expect(told).toHaveLength(ALL_BOOKINGS);
    expect(await all('plannedSessions')).toEqual([]);
  });

  it('gives back the bookings that have stopped fitting since it was accepted, each with its cause', async () => {
    const world = await given();
    const { studio, owner, first, last, members, classType, session, booking, pass, passType, finish } =
      world;
    await owner.patch(first, { ...EVENING, day: addDays(FIRST, 7), instructorId: null });
    const boxing = await classType({ name: 'Boxing' });
    const newDay = addDays(FIRST, Math.floor((SESSIONS - 1) / 7) * 7 + 7);
    await booking(
      await pass(members[0], await passType([boxing], { days: 400 })),
      await session(boxing, { day: newDay, time: '18:00' }),
    );
    await studio.db
      .updateTable('memberships')
      .set({ endsOn: addDays(newDay, -1) })
      .where('id', '=', members[1].pass.id)
      .execute();
    expect((await finish()).cancelledBookings).toBe(2);
    expect((await owner.get(last)).roster).toHaveLength(MEMBERS + 1);
    const cancellationOf = async (member) =>
      (await member.get(`/me/memberships/${member.pass.id}/activity`)).items.find(
        ({ sessions }) => sessions > 0,
      );
    expect((await cancellationOf(members[0])).summary).toContain('could not follow');
    expect((await cancellationOf(members[1])).summary).toContain('does not cover');
  });

  it('takes no check-in at the old time, which would cost the seat at the new one', async () => {
    const { studio, owner, path, first, manager, finish } = await given();
    await owner.patch(first, EVENING);
    const kiosk = studio.clientWith((await (await manager()).post(`${path}/kiosk`)).token);
    await comeTo(studio, '09:55');
    expect((await kiosk.try.post('/checkin', { last4: '4321' })).body.code).toBe('sessionChanging');
    expect((await finish()).cancelledBookings).toBe(0);
  });

  it('can move everyone a week on into their own old times, but not into two at once', async () => {
    const { owner, first } = await given();
    const edit = { scope: 'following', instructorId: null };
    expect((await owner.try.patch(first, { ...edit, day: addDays(FIRST, 1) })).body.code).toBe('memberBusy');
    expect((await owner.patch(first, { ...edit, day: addDays(FIRST, 7) })).sessions).toBe(SESSIONS);
  });
});
