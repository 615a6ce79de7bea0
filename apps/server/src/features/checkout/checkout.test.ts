import { describe, expect, test } from 'vitest';
import { guardAccount } from '../../http/accountGuard';
import { studioForTest } from '../../testing/forTest';
import { freeSlot, givenShop, outcomes } from '../bookings/testing/shop';
import { checkout } from './checkout';

async function given(options?) {
  const studio = await studioForTest(options);
  const shop = await givenShop(studio, { houseRules: 'No shoes.' });
  return { ...studio, shop, session: await shop.session(shop.yoga), buyer: await studio.person() };
}

const codeOf = async (request) => outcomes([await request])[0];

describe('a one-time ticket', () => {
  test('is a paid payment credited to the instructor, a pass for that day, and a booking', async () => {
    const { shop, buyer, payments } = await given();
    const instructor = await shop.instructor();
    const session = await shop.session(shop.yoga, { day: '2026-09-18', instructorId: instructor.id });
    const { status, body } = await shop.buy(buyer, session);
    expect(status).toBe(201);
    expect(await shop.rows('payments')).toMatchObject([
      {
        status: 'paid',
        amount: 25_000,
        instructorId: instructor.id,
        membershipId: body.membershipId,
      },
    ]);
    expect((await buyer.get('/me/memberships')).items).toMatchObject([
      {
        kind: 'oneTime',
        totalSessions: 1,
        remainingSessions: 0,
        endsOn: '2026-09-18',
        terms: { houseRules: 'No shoes.' },
      },
    ]);
    expect(await buyer.get(`/bookings/${body.bookingId}`)).toMatchObject({
      status: 'reserved',
      session: { bookedCount: 1 },
    });
    expect(await shop.rows('members')).toMatchObject([{ listed: 1, name: buyer.name, inflowSource: 'app' }]);
    expect(payments.taken).toBe(25_000);
  });

  test('is refused, by the quote too, when it does not fit its slot', async () => {
    const { shop, buyer, session, db, payments } = await given();
    const refusals = async (slot, passTypeId = shop.ticket.id) => {
      const goods = { passTypeId, slot: slot && { sessionId: slot.id } };
      return outcomes([
        await buyer.try.post('/checkout/quote', goods),
        await shop.buy(buyer, slot, goods),
      ]).join();
    };
    expect(await refusals(undefined)).toBe('slotRequired,slotRequired');
    expect(await refusals(session, shop.tenPass.id)).toBe('slotNotWanted,slotNotWanted');
    expect(await refusals(await shop.session(await shop.classType()))).toBe(
      'classNotAllowed,classNotAllowed',
    );
    expect(await refusals(await shop.session(shop.yoga, { capacity: 1, bookedCount: 1 }))).toBe(
      'sessionFull,sessionFull',
    );
    await db.updateTable('passTypes').set({ archivedAt: 1 }).execute();
    expect(await refusals(session)).toBe('notOnSale,notOnSale');
    expect([payments.taken, await shop.rows('payments'), await shop.rows('members')]).toEqual([0, [], []]);
  });

  test('asks someone with no name for one, and takes a phone number as typed', async () => {
    const { shop, session, person } = await given();
    const buyer = await person({ name: '', contact: 'ara@example.com' });
    const quote = await buyer.post('/checkout/quote', { passTypeId: shop.tenPass.id });
    expect(quote).toMatchObject({ needsName: true, needsPhone: true });
    expect((await shop.buy(buyer, session)).body).toMatchObject({ code: 'nameRequired', field: 'name' });
    await shop.buy(buyer, session, { name: ' Ara  Kim ', kioskPhone: '(010) 4321-8765', country: 'KR' });
    expect(await shop.rows('members')).toMatchObject([
      { name: 'Ara Kim', phoneLast4: '8765', contact: null },
    ]);
  });
});

describe('the price', () => {
  test('has the coupon off first, then mileage, and earns mileage rounded down', async () => {
    const { shop, session } = await given();
    const member = await shop.member({ levelId: (await shop.level(3.33)).id, mileage: 3000 });
    const coupon = await shop.coupon({ memberId: member.id, discountBasisPoints: 1000 });
    expect(await codeOf(shop.buy(member, session, { mileage: 3001 }))).toBe('notEnoughMileage');
    const { body } = await shop.buy(member, session, {
      couponId: coupon.id,
      mileage: 2001,
      expectedTotal: 20_499,
    });
    expect(body).toMatchObject({
      amount: 20_499,
      couponDiscount: 2500,
      mileageUsed: 2001,
      mileageEarned: 682,
    });
    expect((await member.get('/me/benefits')).items).toMatchObject([
      { levelName: 'Gold', mileage: 1681, coupons: [] },
    ]);
    expect(await shop.rows('memberships')).toMatchObject([{ value: 20_499, visitValue: 20_499 }]);
  });

  test('stops at 0, which needs no payment service; anything more is sent to the desk', async () => {
    const { shop, session } = await given({ services: { payments: null } });
    const member = await shop.member({ mileage: 30_000 });
    expect(await codeOf(shop.buy(member, session, { mileage: 24_999 }))).toBe('noPaymentService');
    expect((await shop.buy(member, session, { mileage: 30_000 })).body).toMatchObject({
      amount: 0,
      mileageUsed: 25_000,
    });
    expect([await shop.mileage(member), await shop.seats(session)]).toEqual([5000, 1]);
  });

  test('a level’s coupon works once for each of its members, through its last day', async () => {
    const { shop, clock } = await given();
    const { id: levelId } = await shop.level(0);
    const { id: couponId } = await shop.coupon({ levelId, discountAmount: 5000 });
    const [first, second, third] = [
      await shop.member({ levelId }),
      await shop.member({ levelId }),
      await shop.member({ levelId }),
    ];
    const use = (member) => codeOf(shop.buy(member, undefined, { passTypeId: shop.tenPass.id, couponId }));
    clock.set('2026-09-30T23:59:59+09:00');
    expect([await use(first), await use(first), await use(second)]).toEqual([
      'ok',
      'couponUnavailable',
      'ok',
    ]);
    expect(await use(await shop.member())).toBe('couponUnavailable');
    clock.advance(1000);
    expect(await use(third)).toBe('couponUnavailable');
  });

  test('and the terms are those that the buyer saw, or nothing is charged', async () => {
    const { shop, buyer, db, payments } = await given();
    const passTypeId = shop.tenPass.id;
    const { termsVersion } = await buyer.post('/checkout/quote', { passTypeId });
    const buy = () =>
      codeOf(shop.buy(buyer, undefined, { passTypeId, termsVersion, expectedTotal: 200_000 }));
    await db.updateTable('facilities').set({ refundFeeBasisPoints: 1000 }).execute();
    expect(await buy()).toBe('termsChanged');
    await db.updateTable('passTypes').set({ price: 210_000 }).execute();
    expect(await buy()).toBe('priceChanged');
    expect(payments.taken).toBe(0);
  });
});

test('a pass bought in the app is uncredited, and a period pass renewed early follows on', async () => {
  const { shop, buyer } = await given();
  const { id: passTypeId } = await shop.passType([shop.yoga], { kind: 'period' });
  expect((await shop.buy(buyer, undefined, { passTypeId })).body.bookingId).toBeNull();
  await shop.buy(buyer, undefined, { passTypeId });
  expect((await buyer.get('/me/memberships')).items).toMatchObject([
    { startsOn: '2026-10-15', endsOn: '2026-11-13' },
    { startsOn: '2026-09-15', endsOn: '2026-10-14' },
  ]);
  expect(await shop.rows('payments')).toMatchObject([{ instructorId: null }, { instructorId: null }]);
});

test('a key sent again gives the same receipt, and cannot buy something else', async () => {
  const { shop, buyer, session, payments } = await given();
  const court = await shop.court();
  const order = { idempotencyKey: 'the-same-key', passTypeId: court.ticket.id };
  const first = await shop.buy(buyer, freeSlot(court, '14:00'), order);
  expect((await shop.buy(buyer, freeSlot(court, '14:00'), order)).body).toEqual(first.body);
  expect(await codeOf(shop.buy(buyer, session, { idempotencyKey: 'the-same-key' }))).toBe('keyReused');
  expect(payments.taken).toBe(30_000);
});

test('a checkout that is overtaken by the account’s deletion writes no name back', async () => {
  const { shop, buyer, context } = await given();
  await buyer.delete('/me');
  const order = { passTypeId: shop.tenPass.id, name: 'Ara Kim', idempotencyKey: 'already-on-its-way' };
  const guarded = guardAccount(context, { method: 'POST', access: 'signedIn' }, buyer);
  await expect(checkout(guarded, buyer.userId, order)).rejects.toMatchObject({ code: 'signInRequired' });
  expect(await shop.rows('members')).toEqual([]);
});

test('a renewal that would end after 2099 is refused, and the buyer’s passes stay readable', async () => {
  const { shop } = await given();
  const [member, period] = [await shop.member(), await shop.passType([shop.yoga], { kind: 'period' })];
  await shop.pass(member, period, { endsOn: '2099-12-20' });
  const order = { passTypeId: period.id, idempotencyKey: 'renewal-1' };
  expect((await member.try.post('/checkout', order)).body.code).toBe('endsTooLate');
  expect((await member.get('/me/memberships')).items).toHaveLength(1);
});
