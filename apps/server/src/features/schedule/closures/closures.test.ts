import { addDays } from '@facility/domain/calendar';
import { describe, expect, it } from 'vitest';
import { newId } from '../../../database/ids';
import { insertRows } from '../../../database/insertRows';
import { stopEveryJob } from '../../../records/jobs/repository';
import { withKey } from '../../../testing/client';
import { studioForTest } from '../../../testing/forTest';
import { dieInWrite, slowDown, tryToLockSeptember } from '../testing/longWork';

/** Today is Tuesday 15 September. */
const WEEK = { startsOn: '2026-09-21', endsOn: '2026-09-27', extendsPasses: true };

async function given() {
  const studio = await studioForTest();
  const facility = await studio.facility();
  const { owner, path } = facility;
  const yoga = await facility.classType();
  const monthly = await facility.passType([yoga], { kind: 'period' });
  const closures = `${path}/closures`;
  const list = async () => (await owner.get(closures)).items;
  async function finish() {
    while ((await list()).some(({ state }) => state !== 'finished')) await studio.runJobs();
  }
  const atPass = ({ id }) => `${path}/memberships/${id}`;
  return {
    ...{ ...facility, studio, yoga, monthly, closures, list, finish, atPass },
    holding: async (startsOn, endsOn, member = undefined) =>
      facility.pass(member ?? (await facility.member()), monthly, { startsOn, endsOn }),
    endsOf: (...passes) => Promise.all(passes.map(async (pass) => (await owner.get(atPass(pass))).endsOn)),
    all: (table) => studio.db.selectFrom(table).selectAll().execute(),
    async close(days = {}) {
      const closure = await owner.post(closures, { ...WEEK, ...days });
      await finish();
      return closure;
    },
    async reopen({ id }, day) {
      await owner.post(`${closures}/${id}/reopen`, { day });
      await finish();
    },
  };
}

describe('a closure', () => {
  it('does what its preview said, and tells each member in one message', async () => {
    const world = await given();
    const { studio, owner, path, yoga, closures, member, session, booking, pass, passType, holding, all } =
      world;
    await world.classType({ name: 'Room', kind: 'space' });
    const days = ['2026-09-20', '2026-09-21', '2026-09-27', '2026-09-28'];
    const sessions = await Promise.all(days.map((day) => session(yoga, { day })));
    const [ana, guest] = [await member(), await member()];
    const tenPack = await pass(ana, await passType([yoga]));
    await holding('2026-09-01', '2026-09-30', ana);
    for (const one of sessions) await booking(tenPack, one);
    const dropIn = await passType([yoga], { kind: 'oneTime' });
    await booking(await pass(guest, dropIn, { startsOn: days[1] }), sessions[1]);
    const endsBefore = await holding('2026-09-01', '2026-09-18');
    await holding('2026-08-01', '2026-08-30');

    expect(await owner.get(`${closures}/preview?startsOn=${WEEK.startsOn}&endsOn=${WEEK.endsOn}`)).toEqual({
      ...{ days: 7, sessions: 2, bookings: 3, members: 3, passes: 2 },
    });
    const slotsOn = (day) => studio.nobody.get(`${path}/slots?day=${day}`);
    const [{ classType, times }] = (await slotsOn(days[1])).free;
    expect(await owner.post(closures, WEEK)).toMatchObject({
      cancelledBookings: 3,
      tickets: { refunded: 1 },
    });

    const closure = { startsOn: WEEK.startsOn, endsOn: WEEK.endsOn };
    expect(await slotsOn(days[1])).toMatchObject({ sessions: [], free: [], closure });
    expect(await slotsOn(days[3])).toMatchObject({ sessions: [{}], free: [{}], closure: null });
    const slot = { classTypeId: classType.id, startsAt: times[0].startsAt };
    const stale = await owner.try.post(`${path}/slot-bookings`, { memberId: ana.id, slot });
    expect(stale.body.code).toBe('slotNotOffered');

    await world.finish();
    expect(await world.list()).toMatchObject([{ members: 3, told: 3 }]);
    expect(await owner.get(world.atPass(tenPack))).toMatchObject({
      remainingSessions: 8,
      endsOn: '2026-12-20',
    });
    const alerts = await all('alerts');
    const told = alerts.filter(({ kind }) => kind === 'closed').map(({ recipientId }) => recipientId);
    expect(told.sort()).toEqual([ana.id, guest.id, endsBefore.memberId].sort());
    expect(new Set(alerts.map(({ actionId }) => actionId)).size).toBe(1);
  });

  it('leaves a session that has started, and passes unless asked', async () => {
    const { yoga, session, holding, close, endsOf } = await given();
    for (const time of ['07:00', '20:00']) await session(yoga, { day: '2026-09-15', time });
    const pass = await holding('2026-09-01', '2026-09-30');
    expect((await close({ startsOn: '2026-09-15', extendsPasses: false })).sessions).toBe(1);
    expect(await endsOf(pass)).toEqual(['2026-09-30']);
  });

  it('refuses mistyped, past and overlapping days, in the preview too', async () => {
    const { owner, closures, close, list, frontDesk } = await given();
    await close();
    for (const [startsOn, endsOn, code, field] of [
      ['2026-09-14', '2026-09-16', 'closureInPast', 'startsOn'],
      ['2026-10-05', '2026-10-01', 'datesReversed', 'endsOn'],
      ['2026-10-01', '2027-10-05', 'closureTooLong', 'endsOn'],
      ['2062-10-01', '2062-10-05', 'closureTooFarOff', 'startsOn'],
      ['2026-09-27', '2026-09-29', 'closedThen', 'startsOn'],
      ['2026-09-18', '2026-09-30', 'closedThen', 'endsOn'],
    ]) {
      const preview = await owner.try.get(`${closures}/preview?startsOn=${startsOn}&endsOn=${endsOn}`);
      const answer = await owner.try.post(closures, { ...WEEK, startsOn, endsOn });
      expect([preview.body, answer.body]).toMatchObject(Array(2).fill({ code, field }));
    }
    expect((await (await frontDesk()).try.post(closures, WEEK)).status).toBe(403);
    expect(await list()).toHaveLength(1);
  });

  it('keeps sessions off its days, and a new series leaves them out', async () => {
    const { owner, path, yoga, close } = await given();
    await close();
    const add = (more) =>
      owner.try.post(`${path}/sessions`, { classTypeId: yoga.id, startTime: '10:00', ...more });
    expect((await add({ day: '2026-09-22' })).body).toMatchObject({ code: 'closedThen', field: 'day' });
    const series = (await add({ day: '2026-09-22', repeat: { until: '2026-10-06' } })).body;
    expect(series).toMatchObject({ day: '2026-09-29', sessionIds: { length: 2 } });
    const moved = await owner.try.patch(`${path}/sessions/${series.id}`, { day: '2026-09-27' });
    expect(moved.body.code).toBe('closedThen');
  });
});

describe('passes', () => {
  it('gain the days that they lose, after the closure, and their renewals follow', async () => {
    const { owner, yoga, holding, close, endsOf, atPass, session, booking, all } = await given();
    const throughout = await holding('2026-09-01', '2026-09-30');
    const startsInside = await holding('2026-09-25', '2026-10-24');
    const startsAfter = await holding('2026-09-28', '2026-10-27');
    const endsInside = await holding('2026-09-01', '2026-09-23');
    const renewal = await holding('2026-09-24', '2026-10-23', { id: endsInside.memberId });
    await booking(renewal, await session(yoga, { day: '2026-09-29' }));
    const frozen = await holding('2026-09-01', '2026-09-30');
    await owner.post(`${atPass(frozen)}/freezes`, { startsOn: '2026-09-19', endsOn: '2026-09-24' });
    await close();
    expect(await endsOf(throughout, startsInside, startsAfter, endsInside, renewal, frozen)).toEqual([
      ...['2026-10-07', '2026-10-27', '2026-10-27', '2026-09-30', '2026-10-30', '2026-10-09'],
    ]);
    expect((await owner.get(atPass(renewal))).startsOn).toBe('2026-10-01');
    const history = (await owner.get(`${atPass(endsInside)}/activity`)).items.map(({ summary }) => summary);
    expect(history).toContain(
      '30 days was extended for a closure. Added 7 days. Its last day is now Sep 30, 2026.',
    );
    expect(await all('bookings')).toMatchObject([{ membershipId: endsInside.id, status: 'reserved' }]);
  });

  it('get each closed day once, whatever is done afterwards', async () => {
    const { owner, path, monthly, holding, close, endsOf, atPass, member } = await given();
    const [frozen, moved] = [
      await holding('2026-09-01', '2026-09-30'),
      await holding('2026-09-01', '2026-09-30'),
    ];
    const endsInside = await holding('2026-09-01', '2026-09-20');
    await close();
    const { freezes } = await owner.post(`${atPass(frozen)}/freezes`, {
      startsOn: '2026-09-26',
      endsOn: '2026-09-29',
    });
    expect(await endsOf(frozen)).toEqual(['2026-10-09']);
    await owner.post(`${atPass(frozen)}/freezes/${freezes[0].id}/end`);
    const received = await owner.post(`${atPass(moved)}/transfer`, { memberId: (await member()).id });
    const order = { memberId: (await member()).id, passTypeId: monthly.id, amount: 150_000, method: 'cash' };
    const sold = { id: (await owner.post(`${path}/sales`, order, withKey('one-sale'))).membershipId };
    expect(await endsOf(frozen, received, sold)).toEqual(['2026-10-07', '2026-10-07', '2026-10-21']);

    // These two days carry the pass that ended on the 20th over the first closure too.
    await close({ startsOn: '2026-09-19', endsOn: '2026-09-20' });
    expect(await endsOf(frozen, received, sold, endsInside)).toEqual([
      ...['2026-10-09', '2026-10-09', '2026-10-23', '2026-09-29'],
    ]);
  });
});

describe('reopening', () => {
  it('undoes a mistake: sessions come back empty, and passes are as they were', async () => {
    const world = await given();
    const { owner, path, yoga, holding, close, reopen, endsOf, session, booking, list, all } = world;
    const pass = await holding('2026-09-01', '2026-09-23');
    const renewal = await holding('2026-09-24', '2026-10-23', { id: pass.memberId });
    const kept = await session(yoga, { day: '2026-09-22' });
    await booking(pass, kept);
    const earlier = await session(yoga, { day: '2026-09-23', cancelledAt: 1 });
    const daily = { until: '2026-09-30', weekdays: [0, 1, 2, 3, 4, 5, 6] };
    const series = { classTypeId: yoga.id, day: '2026-09-20', startTime: '18:00', repeat: daily };
    const ended = await owner.post(`${path}/sessions`, series);
    const closure = await close();
    world.studio.clock.advance(1000);
    await owner.post(`${path}/sessions/${ended.id}/cancel`, { scope: 'following' });

    await reopen(closure, '2026-09-15');
    expect(await endsOf(pass, renewal)).toEqual(['2026-09-23', '2026-10-23']);
    expect((await all('sessions')).filter(({ cancelledAt }) => cancelledAt === null)).toMatchObject([
      { id: kept.id, bookedCount: 0 },
    ]);
    expect((await owner.get(`${path}/sessions/${earlier.id}`)).status).toBe('cancelled');
    await owner.post(`${path}/sessions/${kept.id}/roster`, { memberId: pass.memberId });
    expect((await all('alerts')).filter(({ kind }) => kind === 'reopened')).toHaveLength(1);
    expect(await list()).toEqual([]);
  });

  it('gives back only the bookings on days that a pass loses again, one pass at a time on a slow machine', async () => {
    const { studio, yoga, holding, close, reopen, endsOf, session, booking, all } = await given();
    const passes = [];
    while (passes.length < 3) passes.push(await holding('2026-09-01', '2026-09-30'));
    const cancelled = await session(yoga, { day: '2026-09-22' });
    const closure = await close();
    const lastDay = await session(yoga, { day: '2026-09-30', time: '23:00' });
    const kept = [await booking(passes[0], lastDay), await booking(passes[1], lastDay)];
    await booking(passes[1], await session(yoga, { day: '2026-10-01', time: '00:00' }));

    slowDown(studio);
    await reopen(closure, '2026-09-15');
    expect(await endsOf(...passes)).toEqual(Array(3).fill('2026-09-30'));
    const idsOf = (rows) => rows.map(({ id }) => id).sort();
    expect(idsOf((await all('bookings')).filter(({ status }) => status === 'reserved'))).toEqual(idsOf(kept));
    expect((await all('sessions')).find(({ id }) => id === cancelled.id).cancelledAt).toBeNull();
    expect((await all('alerts')).filter(({ kind }) => kind === 'reopened')).toHaveLength(3);
  });

  it('early keeps the days that were really closed', async () => {
    const { studio, owner, closures, holding, close, reopen, endsOf, list } = await given();
    const passes = [await holding('2026-09-01', '2026-09-30'), await holding('2026-09-01', '2026-09-22')];
    const closure = await close();
    await studio.db
      .updateTable('tokens')
      .set({ expiresAt: Date.parse('2027-01-01') })
      .execute();
    studio.clock.set('2026-09-24T09:00+09:00');
    const refusal = async (day) =>
      (await owner.try.post(`${closures}/${closure.id}/reopen`, { day })).body.code;
    expect([await refusal('2026-09-23'), await refusal('2026-09-28')]).toEqual([
      'closureInPast',
      'openAnyway',
    ]);
    await reopen(closure, '2026-09-24');
    expect(await endsOf(...passes)).toEqual(['2026-10-03', '2026-09-25']);
    expect(await list()).toMatchObject([{ startsOn: '2026-09-21', endsOn: '2026-09-23' }]);
  });
});

describe('a large closure', () => {
  const MEMBERS = 130;

  async function halfWay() {
    const world = await given();
    for (let count = 0; count < MEMBERS; count++) await world.holding('2026-09-01', '2026-10-30');
    const send = () => world.owner.post(world.closures, WEEK, withKey('one-closure'));
    const closure = await send();
    await world.studio.runJobs();
    expect(await world.list()).toMatchObject([{ state: 'running', members: MEMBERS, told: 100 }]);
    return { ...world, send, closure };
  }

  async function expectExtendedOnce({ all }) {
    const active = (await all('memberships')).filter(({ state }) => state === 'active');
    expect(active.map(({ endsOn }) => endsOn)).toEqual(Array(MEMBERS).fill('2026-11-06'));
    expect((await all('activity')).filter(({ kind }) => kind === 'pass.closureDays')).toHaveLength(MEMBERS);
  }

  it('counts each of thousands of passes once in its preview', async () => {
    const { studio, owner, closures, member, holding, all } = await given();
    await holding('2026-09-01', '2026-09-20');
    const [pass] = await all('memberships');
    const holders = [];
    while (holders.length < 100) holders.push(await member());
    const passes = Array.from({ length: 4500 }, (_, index) => ({
      ...pass,
      ...{ id: newId(), memberId: holders[index % 100].id, endsOn: addDays(WEEK.startsOn, index % 30) },
    }));
    await insertRows(studio.db, 'memberships', passes);
    const preview = await owner.get(`${closures}/preview?startsOn=${WEEK.startsOn}&endsOn=${WEEK.endsOn}`);
    expect(preview).toMatchObject({ members: 101, passes: 4500 });
  });

  it('goes on after a crash, a repeat and transfers, and keeps the month from locking', async () => {
    const world = await halfWay();
    const { studio, owner, closures, closure, all, atPass } = world;
    // The first write takes the job's lease.
    dieInWrite(studio, 2);
    await studio.runJobs().catch(() => {});
    expect(await world.list()).toMatchObject([{ state: 'running', told: 100 }]);

    const passes = (await all('memberships')).sort((a, b) => a.endsOn.localeCompare(b.endsOn));
    await owner.post(`${atPass(passes[0])}/transfer`, { memberId: passes.at(-2).memberId });
    await owner.post(`${atPass(passes.at(-1))}/transfer`, { memberId: passes[1].memberId });
    const reopening = await owner.try.post(`${closures}/${closure.id}/reopen`, { day: WEEK.startsOn });
    expect(reopening.body.code).toBe('closureUnfinished');
    expect((await world.send()).id).toBe(closure.id);

    expect((await tryToLockSeptember(world)).body.code).toBe('jobUnfinished');
    await world.finish();
    await expectExtendedOnce(world);
    const told = (await all('alerts'))
      .filter(({ kind }) => kind === 'closed')
      .map(({ recipientId }) => recipientId);
    expect([told.length, new Set(told).size]).toEqual([MEMBERS - 1, MEMBERS - 1]);
    expect((await tryToLockSeptember(world)).status).toBeLessThan(300);
  });

  it('waits after a restore, and can be finished without telling the rest', async () => {
    const world = await halfWay();
    const { studio, owner, path } = world;
    await studio.context.database.write((tx) => stopEveryJob(tx, 'restored'));
    expect(await world.list()).toMatchObject([{ state: 'stopped' }]);
    const job = (await owner.get(`${path}/stopped-jobs`)).items.find(({ kind }) => kind === 'closure');
    await owner.delete(`${path}/stopped-jobs/${job.id}`);
    await world.finish();
    await expectExtendedOnce(world);
    expect(await world.all('alerts')).toHaveLength(100);
  });
});
