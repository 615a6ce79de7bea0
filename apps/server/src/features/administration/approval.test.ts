import { describe, expect, test } from 'vitest';
import { studioForTest } from '../../testing/forTest';
import { ADMINISTRATOR } from '../../testing/studio';

const DETAILS = {
  name: 'Han River Yoga',
  areaText: 'Seoul',
  sports: ['yoga'],
  timeZone: 'Asia/Seoul',
  currency: 'KRW',
};

const live = (services = {}) => studioForTest({ services: { mode: 'live', ...services } });
const approvalOf = async (person) => (await person.post('/facilities', DETAILS)).approval;

describe('a new facility', () => {
  test('waits in live mode, unless an administrator makes it', async () => {
    const studio = await live();
    expect(await approvalOf(await studio.person())).toBe('waiting');
    expect(await approvalOf(await studio.person(ADMINISTRATOR))).toBe('approved');
  });

  test('is approved in local mode', async () => {
    const person = await (await studioForTest()).person();
    expect([await approvalOf(person), await approvalOf(person)]).toEqual(['approved', 'approved']);
  });

  test('with no administrators is approved only if it is the first, which makes nobody one', async () => {
    const studio = await live({ adminContacts: undefined });
    const people = [await studio.person(), await studio.person(), await studio.person()];
    expect((await Promise.all(people.map(approvalOf))).toSorted()).toEqual([
      'approved',
      'waiting',
      'waiting',
    ]);
    for (const person of people) {
      expect(await approvalOf(person)).toBe('waiting');
      expect((await person.get('/me')).isAdministrator).toBe(false);
      expect((await person.try.get('/admin/facilities')).status).toBe(403);
    }
  });

  test('sets itself up while it waits, and is public once approved', async () => {
    const studio = await live();
    const [owner, admin] = [await studio.person({ name: 'Ona' }), await studio.person(ADMINISTRATOR)];
    const { id } = await owner.post('/facilities', DETAILS);
    const add = async (what, body) => (await owner.post(`/facilities/${id}/${what}`, body)).id;
    const classTypeId = await add('class-types', {
      name: 'Flow',
      sport: 'yoga',
      kind: 'group',
      capacity: 8,
      minutes: 60,
      colour: 'teal',
    });
    await add('pass-types', {
      name: 'Drop-in',
      kind: 'oneTime',
      price: 1000,
      allowedClassTypeIds: [classTypeId],
    });
    const instructorId = await add('instructors', { name: 'Hana' });
    await add('instructors', { name: 'Ona', isYou: true });
    await add('sessions', { classTypeId, instructorId, day: '2026-09-16', startTime: '10:00' });
    await expect(add('instructors', { name: 'Sam', contact: 'sam@example.com' })).rejects.toThrow(
      'facilityWaiting',
    );
    expect((await owner.get('/me')).workplaces).toMatchObject([{ approval: 'waiting' }]);
    expect((await admin.get('/admin/facilities?approval=waiting&search=RIVER')).items).toMatchObject([
      { id, ownerName: 'Ona', ownerContacts: ['+82 10 2000 0001'] },
    ]);

    await admin.post(`/admin/facilities/${id}/approve`);
    expect((await studio.nobody.get('/facilities')).items).toMatchObject([{ id }]);
    expect((await admin.get('/admin/facilities?approval=waiting')).items).toEqual([]);
    await add('instructors', { name: 'Sam', contact: 'sam@example.com' });
  });
});

test('the kiosk number, which nobody verifies, makes no administrator', async () => {
  const studio = await live({ adminContacts: ['+821099998888'] });
  const person = await studio.person({ contact: 'ana@example.com' });
  expect((await person.patch('/me', { kioskPhone: '+821099998888' })).isAdministrator).toBe(false);
  expect((await (await studio.person({ contact: '+821099998888' })).get('/me')).isAdministrator).toBe(true);
});

describe('a suspended facility', () => {
  async function givenStudio() {
    const studio = await studioForTest();
    const facility = await studio.facility();
    const [member, admin, yoga] = [
      await facility.member(),
      await studio.person(ADMINISTRATOR),
      await facility.classType(),
    ];
    const decide = (what) =>
      admin.post(
        `/admin${facility.path}/${what}`,
        what === 'suspend' ? { reason: 'Not the real studio' } : undefined,
      );
    return { studio, facility, member, yoga, decide, passType: await facility.passType([yoga]) };
  }

  test('leaves its members their passes, cancelling and refunds, and loses nothing', async () => {
    const { facility, member, yoga, passType, decide } = await givenStudio();
    const { owner, path } = facility;
    const pass = await facility.pass(member, passType);
    const session = await facility.session(yoga);
    const book = () =>
      member.try.post('/bookings', { membershipId: pass.id, slot: { sessionId: session.id } });
    const booking = (await book()).body;
    const ticket = await member.post('/checkout', {
      passTypeId: (await facility.passType([yoga], { kind: 'oneTime' })).id,
      slot: { sessionId: (await facility.session(yoga, { time: '15:00' })).id },
      idempotencyKey: 'ticket-0001',
    });
    await owner.post(`${path}/notices`, { title: 'Pay here', body: 'Send money to this account' });

    await decide('suspend');
    expect(await owner.get(`${path}/setup`)).toMatchObject({
      approval: 'suspended',
      suspensionReason: 'Not the real studio',
    });
    expect((await member.get('/me/notices')).items).toEqual([]);
    await member.post(`/bookings/${booking.id}/cancel`);
    expect((await member.get(`/me/memberships/${pass.id}`)).remainingSessions).toBe(10);
    expect((await book()).body.code).toBe('facilitySuspended');
    expect((await member.try.get(`/me/memberships/${pass.id}/slots`)).body.code).toBe('facilitySuspended');
    await member.post(`/bookings/${ticket.bookingId}/cancel`);
    await member.try.post(`/bookings/${ticket.bookingId}/refund`);
    expect((await member.get(`/me/memberships/${ticket.membershipId}`)).status).toBe('refunded');

    await decide('approve');
    expect((await book()).status).toBe(201);
    expect((await member.get('/me/notices')).items).toHaveLength(1);
    await decide('suspend');
    await owner.post(`${path}/memberships/${pass.id}/refunds`, {
      amount: 200_000,
      endsPass: true,
      idempotencyKey: 'refund-0001',
    });
    expect((await member.get(`/me/memberships/${pass.id}`)).status).toBe('refunded');
  });

  test('sells no pass whose payment was under way', async () => {
    const { studio, member, passType, decide } = await givenStudio();
    const purchase = studio.payments.purchase.bind(studio.payments);
    studio.payments.purchase = async (...args) => decide('suspend').then(() => purchase(...args));
    expect(
      (await member.try.post('/checkout', { passTypeId: passType.id, idempotencyKey: 'order-0001' })).status,
    ).toBeGreaterThan(400);
    expect((await member.get('/me/memberships')).items).toEqual([]);
  });
});
