import { DAY, MINUTE } from '@facility/domain/calendar';
import { describe, expect, test } from 'vitest';
import { studioForTest } from '../../testing/forTest';
import { freeSlot, givenShop } from '../bookings/testing/shop';

/** One seat, and a buyer who pays 18,000 for it after a coupon and mileage. */
async function given(paymentTimeoutMs = 60) {
  const studio = await studioForTest({ services: { paymentTimeoutMs } });
  const { payments, clock, runJobs } = studio;
  const shop = await givenShop(studio);
  const session = await shop.session(shop.yoga, { capacity: 1 });
  const buyer = await shop.member({ mileage: 2000 });
  const { id: couponId } = await shop.coupon({ memberId: buyer.id, discountAmount: 5000 });
  const buy = (slot = session, order = {}) =>
    shop.buy(buyer, slot, { couponId, mileage: 2000, idempotencyKey: 'one-order', ...order });

  return {
    ...studio,
    shop,
    session,
    buyer,
    buy,
    statuses: async () =>
      (await shop.rows('payments'))
        .filter(({ method }) => method === 'app')
        .map(({ status }) => status)
        .sort(),
    async followUpAfter(milliseconds) {
      clock.advance(milliseconds);
      await Promise.all([runJobs(), runJobs()]);
    },
    /** Starts a checkout whose money is taken, and whose answer waits for `finish`. */
    async slowCheckout(...order) {
      const purchase = payments.purchase.bind(payments);
      let answer, finished;
      await new Promise((charged) => {
        payments.purchase = async (...call) => {
          payments.purchase = purchase;
          const result = await purchase(...call);
          await new Promise((resume) => charged((answer = resume)));
          return result;
        };
        finished = buy(...order);
      });
      return () => (answer(), finished);
    },
    async expectNothingKept() {
      expect(await buyer.get('/me/benefits')).toMatchObject({
        items: [{ mileage: 2000, coupons: [{ id: couponId }] }],
      });
      expect((await buyer.get('/me/memberships')).items).toEqual([]);
      expect((await buyer.get('/me/bookings')).items).toEqual([]);
      expect(await shop.rows('holds')).toEqual([]);
    },
  };
}

test.each([
  ['failed', 'paymentFailed', 'failed'],
  ['timeout', 'paymentTimedOut', 'failed'],
  ['late', 'paymentTimedOut', 'reversed'],
])(
  'a %s payment leaves no ticket, booking or held seat, and a retry pays once',
  async (outcome, code, ending) => {
    const { shop, session, buy, payments, expectNothingKept, followUpAfter, statuses } = await given();
    payments.outcome = outcome;
    expect(await buy()).toMatchObject({ status: 402, body: { code } });
    await expectNothingKept();
    expect(await shop.seats(session)).toBe(0);

    payments.outcome = 'paid';
    expect((await buy()).status).toBe(201);
    await followUpAfter(MINUTE);
    expect(payments.taken).toBe(18_000);
    expect(await statuses()).toEqual([ending, 'paid'].sort());
    expect((await shop.owner.get(`${shop.path}/settlement/2026-09`)).income).toBe(18_000);
    await followUpAfter(DAY);
    expect(await shop.rows('jobs')).toEqual([]);
  },
);

test('money taken late is given back once, even if the first refunds fail or go unanswered', async () => {
  const { buy, payments, followUpAfter, statuses } = await given();
  payments.outcome = 'late';
  await buy();
  for (const outcome of ['failed', 'timeout']) {
    payments.outcome = outcome;
    await followUpAfter(MINUTE);
    expect(payments.taken).toBe(18_000);
  }
  for (const outcome of ['late', 'paid']) {
    payments.outcome = outcome;
    await followUpAfter(MINUTE);
    expect(payments.taken).toBe(0);
  }
  expect(await statuses()).toEqual(['reversed']);
});

test('a service that answers "pending" is asked again until it has decided', async () => {
  const { buy, payments } = await given(1500);
  const purchase = payments.purchase.bind(payments);
  payments.purchase = async (...call) => ({ ...(await purchase(...call)), status: 'pending' });
  expect((await buy()).status).toBe(201);
});

describe('while someone is paying', () => {
  const LONG = 20_000;

  test('their key tells them, and nobody else, how it stands and how it ended', async () => {
    const { buyer, buy, payments, person, slowCheckout } = await given(LONG);
    const ask = async (who = buyer) => ({
      ...(await who.get('/checkout?key=one-order')),
      ...(await who.get('/repeats?key=one-order')),
    });
    expect(await ask()).toMatchObject({ status: 'notMade', saved: false });
    payments.outcome = 'failed';
    await buy();
    expect(await ask()).toMatchObject({ status: 'failed', failure: { code: 'paymentFailed' }, saved: false });
    payments.outcome = 'paid';
    const finish = await slowCheckout();
    expect(await ask()).toMatchObject({ status: 'pending' });
    const { body: receipt } = await finish();
    expect(await ask()).toEqual({ status: 'paid', receipt, failure: null, saved: true });
    expect(await ask(await person())).toMatchObject({ status: 'notMade', saved: false });
  });

  test('their seat is held, and so is their time', async () => {
    const { shop, session, buyer, slowCheckout } = await given(LONG);
    const finish = await slowCheckout();
    expect((await (await shop.holder()).book(session)).body.code).toBe('sessionFull');
    expect((await shop.buy(buyer, await shop.session(shop.pilates, { time: '10:30' }))).body.code).toBe(
      'bookingOverlaps',
    );
    expect((await finish()).status).toBe(201);
  });

  test('a slow payer whose seat has gone is not charged, though nothing settled the hold first', async () => {
    const { shop, session, slowCheckout, clock, payments, nobody, expectNothingKept, statuses } =
      await given(LONG);
    const finish = await slowCheckout();
    const listed = async () => (await nobody.get(`${shop.path}/slots?day=2026-09-16`)).sessions;
    expect(await listed()).toMatchObject([{ seatsLeft: 0 }]);
    clock.advance(MINUTE);
    expect(await listed()).toMatchObject([{ seatsLeft: 1 }]);
    expect((await (await shop.holder()).book(session)).status).toBe(201);
    expect((await finish()).body.code).toBe('offerGone');
    await expectNothingKept();
    expect([payments.taken, await shop.seats(session), await statuses()]).toEqual([0, 1, ['reversed']]);
  });

  test('a lapsed hold on a court does not keep its time', async () => {
    const { shop, slowCheckout, clock, payments, person } = await given(LONG);
    const court = await shop.court();
    const order = { passTypeId: court.ticket.id };
    const finish = await slowCheckout(freeSlot(court, '15:00'), order);
    const rival = await person();
    expect((await shop.buy(rival, freeSlot(court, '15:30'), order)).body.code).toBe('slotTaken');
    clock.advance(MINUTE);
    expect((await shop.buy(rival, freeSlot(court, '15:30'), order)).status).toBe(201);
    expect((await finish()).body.code).toBe('offerGone');
    expect(payments.taken).toBe(30_000);
  });

  test.each([
    ['a group class is still bought', 'group', 201],
    ['a private lesson is refunded', 'private', 409],
  ])('given to another instructor, %s', async (_, kind, status) => {
    const { shop, slowCheckout, payments } = await given(LONG);
    const classType = await shop.classType({ name: 'Barre', kind, capacity: 1 });
    const ticket = await shop.passType([classType], { kind: 'oneTime' });
    const [first, second] = [await shop.instructor(), await shop.instructor()];
    const session = await shop.session(classType, { time: '15:00', instructorId: first.id });
    const finish = await slowCheckout(session, { passTypeId: ticket.id });
    await shop.owner.patch(`${shop.path}/sessions/${session.id}`, { instructorId: second.id });
    expect([(await finish()).status, payments.taken]).toEqual([status, status === 201 ? 18_000 : 0]);
  });

  test('a hold left by a crash is released and refunded by any process', async () => {
    const { shop, session, slowCheckout, payments, followUpAfter, expectNothingKept } = await given(LONG);
    const finish = await slowCheckout();
    await followUpAfter(LONG);
    expect(await shop.seats(session)).toBe(1);
    await followUpAfter(MINUTE);
    await expectNothingKept();
    expect([payments.taken, await shop.seats(session)]).toEqual([0, 0]);
    expect((await finish()).body.code).toBe('offerGone');
    expect(payments.taken).toBe(0);
  });

  test.each([
    [
      'the session is cancelled',
      ({ shop, session }) => shop.owner.post(`${shop.path}/sessions/${session.id}/cancel`, {}),
    ],
    ['they delete their account', ({ buyer }) => buyer.delete('/me')],
  ])('if %s, the money goes back', async (_, interfere) => {
    const scene = await given(LONG);
    const { shop, session, payments } = scene;
    const finish = await scene.slowCheckout();
    await interfere(scene);
    expect((await finish()).body.code).toBe('offerGone');
    expect([payments.taken, await shop.seats(session), await shop.rows('memberships')]).toEqual([0, 0, []]);
  });
});
