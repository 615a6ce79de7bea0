import { expect, it } from 'vitest';
import { studioForTest } from '../../testing/forTest';

async function given(when, row = {}) {
  const studio = await studioForTest();
  const facility = await studio.facility(row);
  const yoga = await facility.classType();
  const mina = await facility.instructor();
  const session = await facility.session(yoga, { instructorId: mina.id, capacity: 1, ...when });
  const ana = await facility.member({ name: 'Ana' });
  const pass = await facility.pass(ana, await facility.passType([yoga]), { startsOn: '2026-08-01' });
  const all = (table) => studio.db.selectFrom(table).selectAll().orderBy('id').execute();
  return {
    studio,
    facility,
    owner: facility.owner,
    mina,
    ana,
    pass,
    session,
    all,
    url: `${facility.path}/sessions/${session.id}`,
  };
}

it('lets the instructor correct a past roster, and records each step without the member’s name', async () => {
  const { facility, mina, ana, url, all } = await given({ day: '2026-09-14' });
  const { bookingId } = await mina.post(`${url}/roster`, { memberId: ana.id });
  expect((await mina.get(url)).roster).toMatchObject([
    { name: 'Ana', status: 'attended', checkInMethod: 'staff', remainingSessions: 9 },
  ]);
  await mina.put(`${url}/roster/${bookingId}`, { status: 'noShow' });
  expect(await all('bookings')).toMatchObject([
    { status: 'noShow', checkInMethod: null, markedBy: mina.userId },
  ]);
  await mina.delete(`${url}/roster/${bookingId}`);
  expect((await mina.try.delete(`${url}/roster/${bookingId}`)).status).toBe(404);
  expect(await all('memberships')).toMatchObject([{ remainingSessions: 10 }]);
  const { items } = await mina.get(`${facility.path}/settlement/2026-09/statements/${mina.id}/changes`);
  expect(items.reverse()).toMatchObject(
    [
      'Booked Yoga on Sep 14, 2026 at 10:00.',
      'Checked in at the desk for Yoga on Sep 14, 2026 at 10:00.',
      'Yoga on Sep 14, 2026 at 10:00: changed from attended to no-show.',
      'Taken off the roster of Yoga on Sep 14, 2026 at 10:00 (was no-show).',
    ].map((summary) => ({ summary, subject: 'attendance', memberId: ana.id, authorId: mina.userId })),
  );
});

it('is not bound by the cancel window, but by the seats, the pass and the clock', async () => {
  const { facility, owner, ana, url, all, session } = await given({ day: '2026-09-15', time: '10:00' });
  const bo = await facility.member();
  expect((await owner.try.post(`${url}/roster`, { memberId: bo.id })).body.code).toBe('noUsablePass');
  const { bookingId } = await owner.post(`${url}/roster`, { memberId: ana.id });
  await facility.pass(bo, await facility.passType([{ id: session.classTypeId }]));
  expect((await owner.try.post(`${url}/roster`, { memberId: bo.id })).body.message).toBe('Session full');
  for (const status of ['attended', 'noShow']) {
    expect((await owner.try.put(`${url}/roster/${bookingId}`, { status })).body.code).toBe('tooEarly');
  }
  await owner.delete(`${url}/roster/${bookingId}`);
  expect(await all('alerts')).toMatchObject([{ kind: 'bookingCancelled', recipientId: ana.id }]);
});

it('shows a missed booking as a no-show, and leaves the kiosk’s record as it is', async () => {
  const { studio, facility, owner, pass, session, url } = await given({ day: '2026-09-14' });
  const { id } = await facility.booking(pass, session);
  expect((await owner.get(url)).roster).toMatchObject([{ status: 'noShow' }]);
  await studio.db.updateTable('bookings').set({ status: 'attended', checkInMethod: 'qr' }).execute();
  await owner.put(`${url}/roster/${id}`, { status: 'attended' });
  expect((await owner.get(url)).roster).toMatchObject([{ status: 'attended', checkInMethod: 'qr' }]);
});

it.each([
  ['in a locked month', 409, ({ owner }) => owner],
  ['to another instructor', 403, ({ facility }) => facility.instructor()],
])('refuses every change %s', async (_, status, who) => {
  const scene = await given({ day: '2026-08-31' }, status === 409 ? { lockedThrough: '2026-08' } : {});
  const { facility, ana, pass, session, url } = scene;
  const { id } = await facility.booking(pass, session);
  const caller = await who(scene);
  expect((await caller.try.post(`${url}/roster`, { memberId: ana.id })).status).toBe(status);
  expect((await caller.try.put(`${url}/roster/${id}`, { status: 'attended' })).status).toBe(status);
  expect((await caller.try.delete(`${url}/roster/${id}`)).status).toBe(status);
  expect((await caller.try.get(url)).status).toBe(status === 409 ? 200 : 403);
});
