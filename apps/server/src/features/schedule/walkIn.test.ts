import { expect, test } from 'vitest';
import { deskForTest } from '../../testing/desk';
import { rowsMatching } from '../../testing/dump';

/** It is 09:00 on 15 September, and check-in for the 09:20 class is open. */
async function atTheDesk() {
  const desk = await deskForTest();
  const { facility, yoga, coach, path } = desk;
  const staff = await facility.frontDesk();
  const ticket = await facility.passType([yoga], { kind: 'oneTime' });
  const classAt = (day, time, more = {}) =>
    facility.session(yoga, { day, time, instructorId: coach.id, ...more });
  const person = { name: 'Noor Haddad', contactPhone: '010 5555 0199', country: 'KR' };
  const order = { ...person, passTypeId: ticket.id, amount: 25_000, method: 'cash' };
  return {
    ...desk,
    ...{ staff, classAt, soon: await classAt('2026-09-15', '09:20') },
    walkIn: ({ id }, more = {}) => staff.try.post(`${path}/sessions/${id}/walk-ins`, { ...order, ...more }),
    rosterOf: async ({ id }) => (await staff.get(`${path}/sessions/${id}`)).roster,
    seat: async (session) =>
      facility.booking(await facility.pass(await facility.member(), desk.ten), session),
    move: ({ id, sessionId }, to) =>
      staff.try.post(`${path}/sessions/${sessionId}/roster/${id}/move`, { slot: { sessionId: to.id } }),
  };
}

test('a new person is added, pays and is checked in, and the ticket is the instructor’s sale', async () => {
  const { walkIn, soon, rosterOf, readMember, figures } = await atTheDesk();
  const { body } = await walkIn(soon);
  expect(await rosterOf(soon)).toMatchObject([{ name: 'Noor Haddad', status: 'attended' }]);
  expect(await readMember(body.memberId)).toMatchObject({
    ...{ contact: '+821055550199', phone: '+821055550199', owed: 0, nextBooking: null },
    lastVisit: { day: '2026-09-15', time: '09:20', className: 'Yoga' },
  });
  expect(await figures()).toMatchObject({ income: 25_000, netSales: 25_000 });
});

test('a member is sold a pass for a class on another day, and checked in only if that has come', async () => {
  const { walkIn, classAt, member, ten, readMember } = await atTheDesk();
  const known = { name: undefined, memberId: member.id };
  const later = await walkIn(await classAt('2026-09-18', '10:00'), known);
  const earlier = await walkIn(await classAt('2026-09-14', '10:00'), { ...known, passTypeId: ten.id });
  expect([later.body.checkedIn, earlier.body.checkedIn]).toEqual([false, true]);
  const { memberships, nextBooking } = await readMember();
  expect(memberships.map(({ startsOn }) => startsOn)).toEqual(['2026-09-14', '2026-09-18']);
  expect(nextBooking).toMatchObject({ bookingId: later.body.bookingId, day: '2026-09-18' });
});

test('a refusal at any step leaves no member, sale or seat', async () => {
  const { walkIn, soon, classAt, seat, facility, member, owner, path, db } = await atTheDesk();
  const full = await classAt('2026-09-15', '11:00', { capacity: 1 });
  await seat(full);
  await owner.post(`${path}/members`, { name: 'Sam', contactPhone: '+821055550100' });
  const spin = await facility.passType([await facility.classType({ name: 'Spin' })]);
  const dump = async () => (await rowsMatching(db, /./)).filter(({ table }) => table !== 'attempts');
  const before = await dump();
  const refused = [
    await walkIn(soon, { contactPhone: '010 55' }),
    await walkIn(soon, { contactPhone: '010 5555 0100', refuseShared: true }),
    await walkIn(soon, { memberId: member.id }),
    await walkIn(soon, { price: 20_000 }),
    await walkIn(soon, { passTypeId: spin.id }),
    await walkIn(full),
  ];
  expect(refused.map(({ status }) => status)).toEqual([400, 409, 400, 400, 409, 409]);
  expect(refused.at(-1).body.code).toBe('sessionFull');
  expect(await dump()).toEqual(before);
});

test('a booking moves after the deadline and the member is told, or else it stands', async () => {
  const { soon, classAt, seat, move, rosterOf, facility, member, ten, readPass, staff, path } =
    await atTheDesk();
  const pass = await facility.pass(member, ten);
  const booking = await facility.booking(pass, soon);
  const [full, evening] = [
    await classAt('2026-09-15', '11:00', { capacity: 1 }),
    await classAt('2026-09-16', '19:00'),
  ];
  await seat(full);
  expect((await move(booking, full)).body.code).toBe('sessionFull');
  expect((await move(booking, soon)).body.code).toBe('sameSession');
  expect(await rosterOf(soon)).toHaveLength(1);

  expect((await move(booking, evening)).status).toBe(200);
  expect((await move(booking, evening)).status).toBe(404);
  expect([await rosterOf(soon), await rosterOf(evening)]).toMatchObject([[], [{ bookingId: booking.id }]]);
  expect((await readPass(pass.id)).remainingSessions).toBe(9);
  expect((await member.get('/me/alerts')).items).toMatchObject([{ kind: 'bookingMoved' }]);

  const attended = await seat(soon);
  await staff.put(`${path}/sessions/${soon.id}/roster/${attended.id}`, { status: 'attended' });
  expect((await move(attended, evening)).body.code).toBe('notMovable');
});

test('the desk is offered days that members cannot book yet', async () => {
  const { facility, member, ten, classAt, owner, staff, path, passPath } = await atTheDesk();
  const pass = await facility.pass(member, ten);
  await classAt('2026-09-25', '10:00');
  await owner.patch(`${path}/setup`, { bookAheadDays: 3 });
  const opening = async (who, address) => (await who.get(`${address}/slots`)).items.at(-1).opensOn;
  expect(await opening(member, `/me/memberships/${pass.id}`)).toBe('2026-09-22');
  expect(await opening(staff, passPath(pass.id))).toBeUndefined();
});

test('marking everyone leaves a recorded no-show, and someone who booked meanwhile', async () => {
  const { classAt, seat, rosterOf, coach, staff, path } = await atTheDesk();
  const [early, tomorrow] = [await classAt('2026-09-15', '07:00'), await classAt('2026-09-16', '07:00')];
  const seats = [await seat(early), await seat(early), await seat(early), await seat(early)];
  const ahead = await seat(tomorrow);
  await staff.put(`${path}/sessions/${early.id}/roster/${seats[2].id}`, { status: 'noShow' });
  const markAll = ({ id }, bookings) =>
    coach.try.post(`${path}/sessions/${id}/attendance`, { bookingIds: bookings.map((one) => one.id) });
  expect((await markAll(early, [...seats.slice(0, 3), ahead])).body).toEqual({ marked: 2 });
  const roster = await rosterOf(early);
  const states = seats.map(({ id }) => roster.find(({ bookingId }) => bookingId === id));
  expect(states.map(({ status, unmarked }) => [status, unmarked].join())).toEqual([
    ...['attended,false', 'attended,false', 'noShow,false', 'noShow,true'],
  ]);
  expect((await markAll(tomorrow, [ahead])).body.code).toBe('tooEarly');
});
