// Anyone can list a facility and add any contact to it.
import { expect, it } from 'vitest';
import { studioForTest } from '../../testing/forTest';
import { givenShop, outcomes } from '../bookings/testing/shop';

const [PHONE, EMAIL] = ['+821099990001', 'mina@example.com'];

/** Mina trains at her studio, and a stranger has added her address to theirs, with a pass. */
async function given() {
  const studio = await studioForTest();
  const [real, stranger] = [await givenShop(studio), await givenShop(studio)];
  const mina = await real.holder({ name: 'Mina Park', contact: EMAIL });
  const addTo = async ({ owner, path, ...shop }, details) => {
    const member = await owner.post(`${path}/members`, { name: 'Typed', ...details });
    return { ...member, pass: await shop.pass(member, shop.tenPass) };
  };
  const added = await addTo(stranger, { contact: EMAIL });
  const roster = ({ owner, path }, session, { id: memberId }) =>
    owner.try.post(`${path}/sessions/${session.id}/roster`, { memberId });
  return { studio, real, stranger, mina, added, addTo, roster };
}

it('lets nothing that a stranger books keep a person or their studio from booking or moving a class', async () => {
  const { real, stranger, mina, added, roster } = await given();
  await mina.put(`/me/records/${added.id}`, { isMe: true });
  await roster(stranger, await stranger.session(stranger.yoga, { time: '10:00' }), added);
  const [first, second] = [
    await real.session(real.yoga, { time: '09:30' }),
    await real.session(real.yoga, { time: '10:30' }),
  ];
  expect(outcomes([await mina.book(first), await roster(real, second, mina)])).toEqual(['ok', 'ok']);
  expect(
    (await real.owner.try.patch(`${real.path}/sessions/${second.id}`, { startTime: '10:45' })).status,
  ).toBe(200);
});

it('tells only the person that they have booked elsewhere', async () => {
  const { real, stranger, mina, added, roster } = await given();
  await mina.book(await real.session(real.yoga));
  const session = await stranger.session(stranger.yoga);
  expect((await mina.book(session, added.pass.id)).body.code).toBe('bookingOverlaps');
  expect((await stranger.buy(mina, session)).body.code).toBe('bookingOverlaps');
  expect(outcomes([await roster(stranger, session, added)])).toEqual(['ok']);
  const overlapping = await stranger.session(stranger.pilates, { time: '10:30' });
  expect((await roster(stranger, overlapping, added)).body.code).toBe('bookingOverlaps');
});

it('lets a parent book their child into one facility while they train at another', async () => {
  const { real, stranger: club, mina, added: child } = await given();
  await mina.put(`/me/records/${child.id}`, { isMe: false });
  const answers = [];
  for (const [day, childFirst] of [
    ['2026-09-16', true],
    ['2026-09-17', false],
  ]) {
    const steps = [
      async () => mina.book(await club.session(club.yoga, { day }), child.pass.id),
      async () => mina.book(await real.session(real.yoga, { day })),
    ];
    for (const step of childFirst ? steps : steps.toReversed()) answers.push(await step());
  }
  expect(outcomes(answers)).toEqual(['ok', 'ok', 'ok', 'ok']);
});

it('shows a stranger nothing of what the person does with their account', async () => {
  const { studio, stranger, mina, added, addTo } = await given();
  const { owner, path } = stranger;
  const byPhone = await addTo(stranger, { contact: PHONE });
  const notice = await owner.post(`${path}/notices`, { title: 'Hello', body: 'Hello' });
  const lists = ['members', 'members?search=mina', 'members?search=5555', 'notice-board', 'dashboard'];
  const seen = () =>
    Promise.all(
      [...lists, `members/${added.id}`, `members/${byPhone.id}`].map((list) => owner.get(`${path}/${list}`)),
    );
  const before = await seen();

  const availability = [{ weekday: 1, start: '09:00', end: '10:00' }];
  await mina.patch('/me', { name: 'Mina Kim', kioskPhone: '+821055556666', availability });
  await mina.post(`/me/notices/${notice.id}/read`);
  for (const contact of [PHONE, '+821055557777', 'new@example.com']) {
    await studio.nobody.post('/auth/otp/request', { contact });
    await mina.put('/me/contact', { contact, code: '000000' });
  }
  expect((await mina.get('/me/records')).items).toHaveLength(3);
  expect(await seen()).toEqual(before);
});

it('does not refuse a person’s second contact as theirs, nor a seat for each record', async () => {
  const { studio, stranger, mina, added, addTo, roster } = await given();
  await studio.nobody.post('/auth/otp/request', { contact: PHONE });
  await mina.put('/me/contact', { contact: PHONE, code: '000000' });
  const byPhone = await addTo(stranger, { contact: PHONE, refuseShared: true });
  const session = await stranger.session(stranger.yoga);
  expect(
    outcomes([await roster(stranger, session, added), await roster(stranger, session, byPhone)]),
  ).toEqual(['ok', 'ok']);
});

it('names the record, not the account, beside a refund that the person took', async () => {
  const { stranger, mina } = await given();
  const { owner, path } = stranger;
  const coach = await stranger.instructor();
  const session = await stranger.session(stranger.yoga, { day: '2026-09-20', instructorId: coach.id });
  const { body: receipt } = await stranger.buy(mina, session);
  await mina.post(`/bookings/${receipt.bookingId}/cancel`);
  await mina.post(`/bookings/${receipt.bookingId}/refund`);
  const shown = JSON.stringify([
    await owner.get(`${path}/sales/${receipt.paymentId}`),
    await owner.get(`${path}/settlement/2026-09/statements/${coach.id}/changes`),
  ]);
  expect(new Set(shown.match(/"authorName":"[^"]*"/g))).toEqual(new Set(['"authorName":"Typed"']));
  expect(shown).not.toContain(mina.userId);
});
