import { HOUR, MINUTE } from '@facility/domain/calendar';
import { describe, expect, test } from 'vitest';
import { studioForTest } from '../../testing/forTest';

/** A kiosk at 09:00 in Seoul, unless told otherwise. */
async function frontDesk(options = {}) {
  const studio = await studioForTest(options);
  const facility = await studio.facility();
  const manager = await facility.manager();
  const kiosk = studio.clientWith((await manager.post(`${facility.path}/kiosk`)).token);
  const yoga = await facility.classType();
  const passType = await facility.passType([yoga]);
  const member = (name = '김민수', contact = '+821011115678') => facility.member({ name, contact });

  async function book(who, minutesAhead, row = {}) {
    const session = await facility.session(yoga, { startsAt: studio.clock.now() + minutesAhead * MINUTE });
    return facility.booking(await facility.pass(who, passType), session, row);
  }
  const stored = ({ id }) =>
    studio.db.selectFrom('bookings').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  const send = async (body) => (await kiosk.try.post('/checkin', body)).body;
  const codeOf = async (who, { id }) => (await who.get(`/bookings/${id}/code`)).code;
  return {
    ...studio,
    otherFacility: studio.facility,
    facility,
    manager,
    kiosk,
    passType,
    member,
    book,
    stored,
    send,
    codeOf,
  };
}

describe('the kiosk token', () => {
  test('replaces the sign-in that made it, and can do nothing but check in', async () => {
    const { facility, manager, kiosk, nobody } = await frontDesk();
    expect((await manager.try.get('/me')).status).toBe(401);
    expect((await nobody.try.post('/auth/refresh', { refreshToken: manager.refreshToken })).status).toBe(401);
    expect((await kiosk.try.get('/me')).body.code).toBe('kioskOnly');
    expect((await kiosk.try.post(`${facility.path}/kiosk`)).body.code).toBe('kioskOnly');
    expect((await facility.owner.try.post('/checkin', { last4: '5678' })).body.code).toBe('kioskRequired');
  });

  test('tells the facility’s name as it is now', async () => {
    const { db, kiosk } = await frontDesk();
    await db.updateTable('facilities').set({ name: 'Renamed' }).execute();
    expect((await kiosk.get('/kiosk')).facilityName).toBe('Renamed');
  });

  test('ends when the kiosk is left', async () => {
    const { kiosk, send } = await frontDesk();
    await kiosk.delete('/kiosk');
    expect((await send({ last4: '5678' })).code).toBe('signInRequired');
  });

  test('ends when its manager is removed', async () => {
    const { db, send } = await frontDesk();
    await db.deleteFrom('managers').execute();
    expect((await send({ last4: '5678' })).code).toBe('signInRequired');
  });
});

describe('signing in at a kiosk', () => {
  async function signInAt({ nobody, facility }, contact, code = '000000') {
    await nobody.post('/auth/otp/request', { contact });
    return nobody.try.post(`${facility.path}/kiosk/sign-in`, { contact, code });
  }

  test('staff arrive in their own role there, also on their first sign-in', async () => {
    const desk = await frontDesk();
    const { facility, manager, db, clientWith } = desk;
    await db.updateTable('users').set({ role: 'consumer' }).execute();
    await facility.owner.post(`${facility.path}/managers`, { name: 'New', contact: 'new@example.com' });
    for (const [contact, role] of [
      [facility.owner.contact, 'operator'],
      [manager.contact, 'operator'],
      ['New@Example.com', 'operator'],
      [(await facility.instructor({ lastDay: '2026-09-15' })).contact, 'instructor'],
    ]) {
      const { body } = await signInAt(desk, contact);
      expect(body.role).toBe(role);
      expect(await clientWith(body.token).get('/me')).toMatchObject({
        role,
        workplaces: [{ facilityId: facility.id }],
      });
    }
  });

  test('anyone else is refused, gets no account, and leaves the kiosk running', async () => {
    const desk = await frontDesk();
    const { facility, db, kiosk } = desk;
    const contacts = [
      'visitor@example.com',
      (await desk.member()).contact,
      (await desk.otherFacility()).owner.contact,
      (await facility.instructor({ lastDay: '2026-09-14' })).contact,
    ];
    const accounts = () =>
      Promise.all(['users', 'tokens'].map((table) => db.selectFrom(table).selectAll().execute()));
    const before = await accounts();
    for (const contact of contacts) {
      expect(await signInAt(desk, contact)).toMatchObject({ status: 403, body: { code: 'notStaff' } });
    }
    expect(await accounts()).toEqual(before);
    expect((await kiosk.try.get('/kiosk')).status).toBe(200);
  });

  test('without the code, staff and strangers get the same answer', async () => {
    const desk = await frontDesk();
    for (const contact of [desk.facility.owner.contact, 'visitor@example.com']) {
      expect((await signInAt(desk, contact, '111111')).body.code).toBe('wrongCode');
    }
  });
});

describe('by the last four digits', () => {
  test('the booking becomes attended, once', async () => {
    const { member, book, stored, send, clock } = await frontDesk();
    const booking = await book(await member(), 20);
    const answers = await Promise.all([1, 2, 3, 4].map(() => send({ last4: '5678' })));

    expect(answers.filter((answer) => answer.outcome)).toEqual([
      { outcome: 'checkedIn', maskedName: '김*수', className: 'Yoga', startTime: '09:20' },
    ]);
    expect(answers.filter((answer) => answer.code === 'alreadyCheckedIn')).toHaveLength(3);
    expect(await stored(booking)).toMatchObject({
      status: 'attended',
      checkInMethod: 'last4',
      checkInAt: clock.now(),
    });
  });

  test.each([
    [-30 * MINUTE - 1, { message: 'Check-in opens at 09:30.' }],
    [-30 * MINUTE, { outcome: 'checkedIn' }],
    [15 * MINUTE, { outcome: 'checkedIn' }],
    [15 * MINUTE + 1, { message: 'Check-in closed at 10:15. Please ask at the desk.' }],
  ])('%i ms from the start gives %o', async (offset, expected) => {
    const { member, book, send, clock } = await frontDesk();
    await book(await member(), 60);
    clock.advance(HOUR + offset);
    expect(await send({ last4: '5678' })).toMatchObject(expected);
  });

  test.each([
    ['2026-09-15T14:50:00Z', 20],
    ['2026-09-15T15:05:00Z', -10],
  ])('the window holds across midnight (%s)', async (now, minutesAhead) => {
    const { member, book, send } = await frontDesk({ now });
    await book(await member(), minutesAhead);
    expect((await send({ last4: '5678' })).outcome).toBe('checkedIn');
  });

  test('of one person’s classes, the open one is taken', async () => {
    const { member, book, send, clock } = await frontDesk();
    const minsu = await member();
    for (const minutesAhead of [-120, 10, 300]) await book(minsu, minutesAhead);
    expect((await send({ last4: '5678' })).startTime).toBe('09:10');
    expect((await send({ last4: '5678' })).code).toBe('alreadyCheckedIn');
    clock.advance(HOUR);
    expect((await send({ last4: '5678' })).message).toBe('Check-in opens at 13:30.');
  });

  test('shared digits list those who can check in now, and only the chosen one is checked in', async () => {
    const { member, book, stored, send } = await frontDesk();
    const minsu = await book(await member(), 10);
    const mina = await book(await member('Mina Park', '+821022225678'), 20);
    const later = await book(await member('Hours Away', '+821033335678'), 180);
    await book(await member('Already In', '+821044445678'), 10, { status: 'attended' });
    await book(await member('Too Late', '+821055555678'), -16);
    const stranger = await book(await member('Joon', '+821022229999'), 10);

    expect((await send({ last4: '5678' })).candidates).toMatchObject([
      { maskedName: '김*수', bookingId: minsu.id, phoneEnding: null },
      { maskedName: 'M**a P**k', bookingId: mina.id, phoneEnding: null },
    ]);
    expect((await stored(minsu)).status).toBe('reserved');
    expect((await send({ last4: '5678', bookingId: stranger.id })).code).toBe('noBookingToday');
    expect((await send({ last4: '5678', bookingId: later.id })).code).toBe('checkInNotOpen');
    expect((await send({ last4: '5678', bookingId: minsu.id })).outcome).toBe('checkedIn');
  });

  test.each([
    ['holds a pass', { endsOn: '2026-09-15' }, 'choose', 'reserved'],
    ['has not bought a pass yet', undefined, 'choose', 'reserved'],
    ['has lapsed', { endsOn: '2026-09-14' }, 'checkedIn', 'attended'],
  ])('digits shared with a member who has no class and %s', async (_who, pass, outcome, status) => {
    const { facility, passType, member, book, stored, send } = await frontDesk();
    const booking = await book(await member(), 10);
    const other = await member('Mina Park', '+821022225678');
    if (pass) await facility.pass(other, passType, { startsOn: '2026-09-01', ...pass });
    expect((await send({ last4: '5678' })).outcome).toBe(outcome);
    expect((await stored(booking)).status).toBe(status);
  });

  test('shared digits with nobody due say nothing about another’s booking', async () => {
    const { member, book, send } = await frontDesk();
    await book(await member(), 10, { status: 'attended' });
    await member('Mina Park', '+821022225678');
    expect((await send({ last4: '5678' })).code).toBe('nobodyDue');
  });

  test('no two rows read the same, and no row reads as someone who is not listed', async () => {
    const { member, book, send } = await frontDesk();
    await book(await member('Mina Park', '+821011115678'), 10);
    await book(await member('Mira Park', '+821022115678'), 10);
    await book(await member('김민수', '+821033335678'), 20);
    await member('김철수', '+821044445678');
    const { candidates } = await send({ last4: '5678' });
    expect(candidates.map(({ maskedName, phoneEnding }) => [maskedName, phoneEnding]).sort()).toEqual([
      ['M*na P**k', null],
      ['M*ra P**k', null],
      ['김*수', '335678'],
    ]);
  });

  test('two people who would look the same are told apart by two more digits', async () => {
    const { member, book, send } = await frontDesk();
    await book(await member('김민수', '+821011115678'), 10);
    await book(await member('김철수', '+821022225678'), 10);
    const { candidates } = await send({ last4: '5678' });
    expect(candidates.map((candidate) => candidate.phoneEnding).sort()).toEqual(['115678', '225678']);
  });

  test('a cancelled booking, tomorrow’s and another facility’s are not found', async () => {
    const desk = await frontDesk();
    const minsu = await desk.member();
    await desk.book(minsu, 10, { status: 'cancelled' });
    await desk.book(minsu, 15 * 60);
    await bookElsewhere(desk, '+821033335678');
    expect((await desk.send({ last4: '5678' })).code).toBe('noBookingToday');
  });

  test('fifteen wrong entries pause the keypad for five minutes, but not the scanner', async () => {
    const { member, book, send, codeOf, clock } = await frontDesk();
    await book(await member(), 20);
    const mina = await member('Mina', '+821022221111');
    const booking = await book(mina, 20);
    for (let tries = 0; tries < 15; tries++) {
      expect((await send({ last4: '0000' })).code).toBe('noBookingToday');
    }
    expect(await send({ last4: '5678' })).toMatchObject({ code: 'tooManyAttempts', retryAfterSeconds: 300 });
    expect((await send({ code: await codeOf(mina, booking) })).outcome).toBe('checkedIn');
    clock.advance(5 * MINUTE);
    expect((await send({ last4: '5678' })).outcome).toBe('checkedIn');
  });

  test('a month locked just after midnight takes no late arrival', async () => {
    const { member, book, send, db, stored } = await frontDesk({ now: '2026-09-30T15:05:00Z' });
    const booking = await book(await member(), -10);
    await db.updateTable('facilities').set({ lockedThrough: '2026-09' }).execute();
    expect((await send({ last4: '5678' })).code).toBe('monthLocked');
    expect((await stored(booking)).status).toBe('reserved');
  });

  test('anything but four digits, or a code, is refused', async () => {
    const { send } = await frontDesk();
    for (const last4 of ['567', '56789', '56a8']) expect((await send({ last4 })).field).toBe('last4');
    for (const body of [{}, { last4: '5678', code: 'x' }])
      expect((await send(body)).code).toBe('codeOrDigits');
  });
});

async function bookElsewhere({ clock, ...desk }, contact) {
  const other = await desk.otherFacility();
  const yoga = await other.classType();
  const visitor = await other.member({ contact });
  const pass = await other.pass(visitor, await other.passType([yoga]));
  return [visitor, await other.booking(pass, await other.session(yoga, { startsAt: clock.now() }))];
}

describe('by QR code', () => {
  test('a code checks in once, as a scanner types it', async () => {
    const { member, book, stored, send, codeOf } = await frontDesk();
    const minsu = await member();
    const booking = await book(minsu, 20);
    const code = await codeOf(minsu, booking);

    expect((await send({ code: `${code.toLowerCase()}\r\n` })).outcome).toBe('checkedIn');
    expect((await stored(booking)).checkInMethod).toBe('qr');
    expect((await send({ code })).message).toContain('already checked in');
    expect(await minsu.get(`/bookings/${booking.id}/code`)).toMatchObject({ state: 'attended', code: null });
  });

  test.each([
    [60_000, { outcome: 'checkedIn' }],
    [60_001, { code: 'codeExpired' }],
  ])('at %i ms old it gives %o', async (age, expected) => {
    const { member, book, send, codeOf, clock } = await frontDesk();
    const minsu = await member();
    const code = await codeOf(minsu, await book(minsu, 20));
    clock.advance(age);
    expect(await send({ code })).toMatchObject(expected);
  });

  test('a change to any character is noticed', async () => {
    const { member, book, send, codeOf } = await frontDesk();
    const minsu = await member();
    const code = await codeOf(minsu, await book(minsu, 20));
    for (let at = 2; at < code.length; at++) {
      const altered = code.slice(0, at) + (code[at] === '0' ? '1' : '0') + code.slice(at + 1);
      expect((await send({ code: altered })).code).toBe('codeNotGenuine');
    }
    expect((await send({ code: 'https://example.com/menu' })).code).toBe('notACheckInCode');
  });

  test('another facility’s code, a cancelled booking’s and an early one each get their own refusal', async () => {
    const desk = await frontDesk();
    const { member, book, send, codeOf, db } = desk;
    const [visitor, elsewhere] = await bookElsewhere(desk, '+821033330000');
    expect((await send({ code: await codeOf(visitor, elsewhere) })).code).toBe('otherFacility');

    const minsu = await member();
    const code = await codeOf(minsu, await book(minsu, 24 * 60));
    expect((await send({ code })).message).toBe('Check-in opens at 08:30 on Sep 16, 2026.');
    await db.updateTable('bookings').set({ status: 'cancelled' }).execute();
    expect((await send({ code })).code).toBe('bookingCancelled');
  });

  test('only the booking’s own member gets its code', async () => {
    const { member, book, facility } = await frontDesk();
    const { id } = await book(await member(), 20);
    for (const other of [facility.owner, await member('Mina', '+821022221111')]) {
      expect((await other.try.get(`/bookings/${id}/code`)).status).toBe(404);
    }
  });
});
