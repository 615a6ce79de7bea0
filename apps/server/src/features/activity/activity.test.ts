import { HOUR, MINUTE } from '@facility/domain/calendar';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { studioForTest } from '../../testing/forTest';
import { givenShop } from '../bookings/testing/shop';

const once = () => ({ idempotencyKey: randomUUID() });

/** At 09:00 on 15 September in Seoul, Ana has bought ten sessions at the desk. */
async function given() {
  const studio = await studioForTest();
  const shop = await givenShop(studio);
  const { owner, path } = shop;
  await owner.patch('/me', { name: 'Jin Park' });
  const ana = await shop.member({ name: 'Ana' });
  const sell = ({ id: memberId }) =>
    owner.post(`${path}/sales`, {
      memberId,
      passTypeId: shop.tenPass.id,
      amount: 200_000,
      method: 'cash',
      ...once(),
    });
  const sale = await sell(ana);
  const book = (session) =>
    ana.post('/bookings', { membershipId: sale.membershipId, slot: { sessionId: session.id } });
  const steps = async (who = ana, id = sale.membershipId) =>
    (await who.get(`/me/memberships/${id}/activity`)).items.reverse();
  const timeline = async (member = ana) =>
    (await owner.get(`${path}/members/${member.id}/activity`)).items.reverse();
  const wait = (time) => studio.clock.set(studio.clock.now() + time);
  return { ...shop, ana, sale, sell, book, steps, timeline, wait };
}

const summaries = (entries) => entries.map(({ summary }) => summary);

describe('a pass’s history', () => {
  test('has three dated steps for a booking that was changed and then cancelled', async () => {
    const { ana, sale, session, pilates, yoga, book, steps, timeline, wait } = await given();
    const { id } = await book(await session(pilates));
    wait(5 * MINUTE);
    await ana.post(`/bookings/${id}/change`, {
      slot: { sessionId: (await session(yoga, { time: '18:00' })).id },
    });
    wait(HOUR);
    await ana.post(`/bookings/${id}/cancel`);

    const expected = [
      { time: '09:00', sessions: -1, summary: 'Booked Pilates on Sep 16, 2026 at 10:00.' },
      {
        time: '09:05',
        sessions: 0,
        summary: 'Changed Pilates on Sep 16, 2026 at 10:00 to Yoga on Sep 16, 2026 at 18:00.',
      },
      { time: '10:05', sessions: 1, summary: 'Cancelled Yoga on Sep 16, 2026 at 18:00.' },
    ].map((step) => ({ ...step, day: '2026-09-15', subjectId: id }));
    expect((await steps()).slice(2)).toMatchObject(expected.map((step) => ({ ...step, by: 'you' })));
    expect((await timeline()).slice(2)).toMatchObject(
      expected.map((step) => ({ ...step, by: 'member', authorName: 'Ana' })),
    );
    expect((await ana.get(`/me/memberships/${sale.membershipId}/history`)).items).toMatchObject([
      { type: 'booking', className: 'Yoga', status: 'cancelled' },
      { type: 'purchase', amount: 200_000 },
    ]);
  });

  test('names the staff who cancelled, and keeps the class as it was', async () => {
    const { owner, path, session, yoga, book, steps } = await given();
    const tomorrow = await session(yoga);
    const { id } = await book(tomorrow);
    await owner.delete(`${path}/sessions/${tomorrow.id}/roster/${id}`);
    await owner.patch(`${path}/sessions/${tomorrow.id}`, { startTime: '15:00' });
    await owner.patch(`${path}/class-types/${yoga.id}`, { name: 'Vinyasa' });
    expect((await steps()).at(-1)).toMatchObject({
      summary: 'Taken off the roster of Yoga on Sep 16, 2026 at 10:00.',
      by: 'staff',
      authorName: 'Jin Park',
      sessions: 1,
    });
  });

  test('adds up to the balance through a freeze, a change of pass, a transfer and a correction', async () => {
    const scene = await given();
    const { owner, path, ana, sale, session, yoga, book, steps, balance, studio } = scene;
    const pass = (id) => `${path}/memberships/${id}`;
    const sessions = [];
    for (const day of ['2026-09-16', '2026-09-18', '2026-09-25']) sessions.push(await session(yoga, { day }));
    const [visit] = [await book(sessions[0]), await book(sessions[1]), await book(sessions[2])];
    await owner.post(`${pass(sale.membershipId)}/freezes`, { startsOn: '2026-09-18', endsOn: '2026-09-19' });
    studio.clock.set(sessions[0].endsAt);
    const twenty = await scene.passType([yoga], { name: 'Twenty', sessions: 20, price: 300_000 });
    const changed = await owner.post(`${pass(sale.membershipId)}/change`, {
      passTypeId: twenty.id,
      method: 'cash',
      ...once(),
    });
    const bo = await scene.member({ name: 'Bo' });
    const last = await owner.post(`${pass(changed.membership.id)}/transfer`, { memberId: bo.id });
    await owner.delete(`${path}/sessions/${sessions[0].id}/roster/${visit.id}`);

    const kinds = (entries) => entries.map(({ kind, sessions: count }) => `${kind} ${count}`);
    expect(kinds(await steps()).slice(5)).toEqual([
      'booking.cancelled 1',
      'pass.frozen 0',
      'booking.leftPass 1',
      'pass.ended 0',
      'booking.cancelled 0',
    ]);
    expect(kinds(await steps(ana, changed.membership.id))).toEqual([
      'pass.issued 20',
      'booking.joinedPass -1',
      'sale.recorded 0',
      'booking.cancelled 1',
      'pass.ended 0',
    ]);
    expect(kinds(await steps(bo, last.id))).toEqual(['pass.issued 20', 'pass.sessionsReturned 1']);
    expect(await balance(last)).toBe(21);
    expect(JSON.stringify(await steps(bo, last.id))).not.toContain('Ana');
  });

  test('leaves out who is credited and what staff typed, which the desk sees', async () => {
    const { owner, path, sale, instructor, steps, timeline } = await given();
    const mina = await instructor({ name: 'Mina' });
    await owner.put(`${path}/sales/${sale.id}/credit`, { instructorId: mina.id });
    await owner.patch(`${path}/sales/${sale.id}`, { amount: 180_000, reason: 'She haggled' });
    const corrected = 'Corrected the sale of 10 sessions: ₩200,000 to ₩180,000.';
    expect(summaries(await steps()).slice(2)).toEqual([corrected]);
    expect(summaries(await timeline()).slice(2)).toEqual([
      'Moved the credit for 10 sessions from nobody to Mina.',
      `${corrected} Reason: She haggled`,
    ]);
  });

  test('of a ticket has the payment, the check-in, and a refund that failed', async () => {
    const { studio, owner, manager, path, ana, buy, session, yoga, steps } = await given();
    const soon = await session(yoga, { day: '2026-09-15', time: '09:20' });
    const { membershipId, bookingId } = (await buy(ana, soon)).body;
    const { code } = await ana.get(`/bookings/${bookingId}/code`);
    const { token } = await (await manager()).post(`${path}/kiosk`);
    await studio.clientWith(token).post('/checkin', { code });
    studio.payments.refund = async () => ({ providerRef: '', status: 'failed' });
    const refund = await owner.try.post(`${path}/memberships/${membershipId}/refunds`, {
      amount: 5000,
      endsPass: false,
      ...once(),
    });
    expect(refund.body.code).toBe('refundFailed');
    expect(await steps(ana, membershipId)).toMatchObject([
      { kind: 'pass.issued', by: 'you', sessions: 1 },
      { summary: 'Paid ₩25,000 in the app for Drop-in.', by: 'you' },
      { kind: 'booking.made', sessions: -1 },
      { summary: 'Checked in by QR code for Yoga on Sep 15, 2026 at 09:20.', by: 'member' },
      { kind: 'sale.refundAsked', by: 'staff' },
      { kind: 'sale.refundFailed' },
    ]);
  });
});

test('a member’s timeline follows a merge with no entry edited, and pages without loss', async () => {
  const { owner, path, ana, sell, session, yoga, book, rows, steps, timeline } = await given();
  await book(await session(yoga));
  const twin = await owner.post(`${path}/members`, { name: 'Ana S.' });
  const { membershipId } = await sell(twin);
  const before = await rows('activity');
  await owner.post(`${path}/members/${ana.id}/merge`, { otherId: twin.id });
  expect(await rows('activity')).toEqual(before);
  expect(await steps(ana, membershipId)).toHaveLength(2);

  const paged = [];
  let cursor = '';
  do {
    const page = await owner.get(`${path}/members/${ana.id}/activity?limit=2&cursor=${cursor}`);
    paged.unshift(...page.items.reverse());
    cursor = page.nextCursor;
  } while (cursor);
  expect(paged).toHaveLength(5);
  expect(paged).toEqual(await timeline());
});

test('a merged record’s bookings are in the timeline once, whether they moved or were a second seat', async () => {
  const { owner, path, ana, sell, session, yoga, book, rows, timeline } = await given();
  const [shared, other] = [await session(yoga), await session(yoga, { day: '2026-09-18' })];
  await book(shared);
  const twin = await owner.post(`${path}/members`, { name: 'Ana S.' });
  await sell(twin);
  for (const { id } of [shared, other])
    await owner.post(`${path}/sessions/${id}/roster`, { memberId: twin.id });
  await owner.post(`${path}/members/${ana.id}/merge`, { otherId: twin.id });

  const entries = (await rows('activity')).filter(({ memberId }) => memberId !== null);
  expect(entries.filter(({ kind }) => kind === 'booking.made')).toHaveLength(3);
  expect((await timeline()).map(({ id }) => id)).toEqual(entries.map(({ id }) => id).sort());
});

test('a refused change leaves no entry', async () => {
  const { ana, session, yoga, book, rows } = await given();
  const { id } = await book(await session(yoga));
  const started = await session(yoga, { day: '2026-09-14' });
  const before = await rows('activity');
  const answer = await ana.try.post(`/bookings/${id}/change`, { slot: { sessionId: started.id } });
  expect(answer.status).toBe(409);
  expect(await rows('activity')).toEqual(before);
});

test('the database refuses to edit or delete an entry, or its place on a statement', async () => {
  const { studio, owner, path, sale, instructor } = await given();
  await owner.put(`${path}/sales/${sale.id}/credit`, { instructorId: (await instructor()).id });
  for (const table of ['activity', 'statementActivity'].map((name) => sql.table(name))) {
    for (const change of [sql`update ${table} set "facilityId" = ''`, sql`delete from ${table}`]) {
      await expect(change.execute(studio.db)).rejects.toThrow('Activity cannot be changed');
    }
  }
});

test('mileage and refunds store no sentence of ours', async () => {
  const { studio, owner, path, ana, level, buy, session, yoga, rows } = await given();
  await owner.patch(`${path}/members/${ana.id}`, { levelId: (await level(10)).id });
  const tomorrow = await session(yoga);
  await buy(ana, tomorrow);
  await owner.post(`${path}/sessions/${tomorrow.id}/cancel`, {});
  expect((await owner.get(`${path}/members/${ana.id}/mileage`)).items).toMatchObject([
    { delta: -2500, reason: 'Taken back for the refund of Drop-in' },
    { delta: 2500, reason: 'Earned on Drop-in' },
  ]);
  expect((await rows('mileageEntries')).map(({ reason }) => reason)).toEqual(['', '']);
  const refunds = studio.db.selectFrom('payments').select('reason').where('type', '=', 'refund');
  expect(await refunds.execute()).toEqual([{ reason: null }]);
});
