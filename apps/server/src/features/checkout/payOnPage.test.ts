// A live server, the example module, and a provider with a page on loopback.
import { DAY, MINUTE } from '@facility/domain/calendar';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { backup, restore } from '../../cli/copying';
import { databaseAddressOf, readEnvironment } from '../../cli/environment';
import { newId } from '../../database/ids';
import { folderForTest, storageForTest, studioForTest } from '../../testing/forTest';
import { startProvider } from '../../testing/paymentProvider';
import { startStudio } from '../../testing/studio';
import { givenShop } from '../bookings/testing/shop';
import { pullInDeadlines } from '../system/watchClock';

const PUBLIC_URL = 'https://studio.example';

/** One seat, and a buyer who pays 23,000 for it after mileage. */
async function given(kind = {}) {
  const provider = await startProvider(kind);
  const services = {
    mode: 'live',
    publicUrl: PUBLIC_URL,
    payments: provider.payments,
    paymentTimeoutMs: 5000,
  };
  const environment = readEnvironment(await storageForTest());
  let studio = await startStudio({ address: databaseAddressOf(environment), services });
  onTestFinished(() => studio.close().then(provider.close));
  const shop = await givenShop(studio);
  const session = await shop.session(shop.yoga, { capacity: 1 });
  const member = await shop.member({ mileage: 2000 });
  const buyer = () => studio.clientWith(member.token);
  const rows = (table) => studio.db.selectFrom(table).selectAll().execute();

  const scene = {
    ...{ provider, shop, session, member, environment, rows },
    studio: () => studio,
    order: (more = {}) => shop.buy(buyer(), session, { mileage: 2000, idempotencyKey: 'one-order', ...more }),
    outcome: (key = 'one-order') => buyer().get(`/checkout?key=${key}`),
    async openPage(more = {}) {
      expect(await scene.order(more)).toMatchObject({ status: 402, body: { code: 'payOnPage' } });
      return (await scene.outcome(more.idempotencyKey)).payUrl;
    },
    comeBack: (address) => studio.nobody.try.get(address.replace(PUBLIC_URL, '')),
    webhook: (body) => studio.nobody.try.post('/payments/webhook', body),
    giveUp: (who = buyer()) => who.post('/checkout/give-up', { key: 'one-order' }),
    /** Runs the jobs every five seconds for a while, or once after a long wait. */
    async wait(milliseconds) {
      const step = milliseconds > 11 * MINUTE ? milliseconds : 5000;
      for (let passed = 0; passed < milliseconds; passed += step) {
        studio.clock.advance(step);
        provider.clock.skipped += step;
        await studio.runJobs();
      }
    },
    async restart(on = environment) {
      const now = studio.clock.now();
      await studio.close();
      studio = await startStudio({ address: databaseAddressOf(on), services, now });
      await pullInDeadlines(studio.context);
    },
    async state() {
      const [{ bookedCount: seats }] = await rows('sessions');
      const [{ mileage }] = (await buyer().get('/me/benefits')).items;
      const { status } = await scene.outcome();
      return {
        status,
        seats,
        mileage,
        bookings: (await rows('bookings')).length,
        taken: provider.ledger.taken,
      };
    },
  };
  return scene;
}

const HELD = { status: 'pending', seats: 1, bookings: 0, taken: 0 };
const BOUGHT = { status: 'paid', seats: 1, bookings: 1, taken: 23_000 };
const NOTHING = { status: 'failed', seats: 0, bookings: 0, taken: 0, mileage: 2000 };
const referenceOf = (payUrl) => new URL(payUrl).searchParams.get('order');

describe.each([{ chargesOnConfirm: false }, { chargesOnConfirm: true }])('with %o', (kind) => {
  test('paying and coming back, twice at once and once more, buys one ticket', async () => {
    const { provider, openPage, order, comeBack, state, wait, rows } = await given(kind);
    const payUrl = await openPage();
    expect(await openPage()).toBe(payUrl);
    expect(await state()).toMatchObject(HELD);
    const back = provider.choose(payUrl, 'paid');
    const answers = [...(await Promise.all([comeBack(back), comeBack(back)])), await comeBack(back)];
    for (const answer of answers)
      expect(answer).toMatchObject({ status: 303, headers: { location: '/app/payment' } });
    expect(await state()).toMatchObject(BOUGHT);
    expect((await order()).status).toBe(201);
    await wait(DAY);
    expect(await state()).toMatchObject(BOUGHT);
    expect([await rows('jobs'), provider.calls.filter((name) => name === 'purchase')]).toEqual([
      [],
      ['purchase'],
    ]);
  });

  test('a declined card frees everything, and the same order can be paid after all', async () => {
    const { provider, openPage, comeBack, state, outcome } = await given(kind);
    await comeBack(provider.choose(await openPage(), 'failed'));
    expect(await state()).toMatchObject(NOTHING);
    expect((await outcome()).failure.code).toBe('paymentFailed');
    await comeBack(provider.choose(await openPage(), 'paid'));
    expect(await state()).toMatchObject(BOUGHT);
  });

  test('paying after the hold has lapsed costs nothing, and is no sale', async () => {
    const { provider, openPage, comeBack, state, wait, studio } = await given(kind);
    const payUrl = await openPage();
    studio().clock.advance(10 * MINUTE);
    await comeBack(provider.choose(payUrl, 'paid'));
    await wait(5000);
    expect(await state()).toMatchObject(NOTHING);
    expect(provider.calls).not.toContain('confirm');
    expect(provider.calls.includes('refund')).toBe(!kind.chargesOnConfirm);
  });

  test('a restart at each step loses nothing', async () => {
    const { provider, openPage, comeBack, state, wait, restart, outcome } = await given(kind);
    const payUrl = await openPage();
    await restart();
    await wait(2 * MINUTE);
    expect((await outcome()).payUrl).toBe(payUrl);
    const back = provider.choose(payUrl, 'paid');
    await restart();
    await comeBack(back);
    await restart();
    await comeBack(back);
    expect(await state()).toMatchObject(BOUGHT);
  });

  test('a restored database asks nothing and moves nothing, whoever calls', async () => {
    const scene = await given(kind);
    const { provider, comeBack, webhook, giveUp, wait } = scene;
    const payUrl = await scene.openPage();
    const [file, copy] = [join(folderForTest(), 'backup.sqlite'), readEnvironment(await storageForTest())];
    await backup(scene.environment, file);
    await restore(copy, file);
    await scene.restart(copy);
    await comeBack(provider.choose(payUrl, 'paid'));
    await webhook({ order: referenceOf(payUrl) });
    const inDoubt = {
      status: 'failed',
      receipt: null,
      failure: expect.objectContaining({ code: 'paymentInDoubt' }),
    };
    expect(await giveUp()).toEqual(inDoubt);
    expect((await scene.order()).body.code).toBe('paymentInDoubt');
    await wait(DAY);
    expect(provider.calls).toEqual(['purchase']);
    expect(await scene.rows('jobs')).toMatchObject([{ stopped: 'restored' }]);
    await scene.restart();
  });
});

test('the provider is told what is bought and where to come back to, and nothing about the buyer', async () => {
  const { provider, openPage, comeBack, member } = await given();
  const payUrl = await openPage({ returnTo: 'phone' });
  const told = provider.ledger.pages.get(referenceOf(payUrl));
  expect(told).toMatchObject({
    amount: 23_000,
    currency: 'KRW',
    description: expect.stringContaining(' · Test Studio'),
    payerId: expect.stringMatching(/^[\da-f]{32}$/),
    returnUrl: `${PUBLIC_URL}/payments/return/phone/${told.reference}`,
  });
  for (const secret of [member.userId, member.name, member.contact])
    expect(JSON.stringify(told)).not.toContain(secret);
  expect((await comeBack(provider.choose(payUrl, 'failed'))).headers.location).toBe('facilitybooking://');
  expect(provider.ledger.pages.get(referenceOf(await openPage())).payerId).toBe(told.payerId);
});

test('a return by a posted form counts as one by an address', async () => {
  const { provider, openPage, studio, state } = await given({ chargesOnConfirm: true });
  const { pathname, search } = new URL(provider.choose(await openPage(), 'paid'));
  await studio().nobody.post(pathname, search.slice(1), {
    'content-type': 'application/x-www-form-urlencoded',
  });
  expect(await state()).toMatchObject(BOUGHT);
});

test('a page that is closed holds the seat for ten minutes, and then troubles nobody', async () => {
  const { openPage, state, wait, rows, shop, session, outcome } = await given();
  await openPage();
  await wait(10 * MINUTE - 5000);
  expect(await state()).toMatchObject(HELD);
  expect((await shop.buy(await shop.studio.person(), session)).body.code).toBe('sessionFull');
  await wait(5000);
  expect(await state()).toMatchObject(NOTHING);
  expect(await outcome()).not.toHaveProperty('payUrl');
  await wait(DAY);
  expect(await rows('jobs')).toEqual([]);
});

test('a buyer who pays in the last quarter of a minute and never returns gets their ticket', async () => {
  const { provider, openPage, state, wait } = await given();
  const payUrl = await openPage();
  await wait(10 * MINUTE - 15_000);
  provider.choose(payUrl, 'paid');
  await wait(15_000);
  expect(await state()).toMatchObject(BOUGHT);
});

test('a crash between the provider’s charge and our record of it ends in the ticket', async () => {
  const { provider, openPage, state, wait, restart } = await given({ chargesOnConfirm: true });
  const { searchParams } = new URL(provider.choose(await openPage(), 'paid'));
  await provider.api.confirm({ query: Object.fromEntries(searchParams) });
  await restart();
  await wait(15_000);
  expect(await state()).toMatchObject(BOUGHT);
});

test('giving up frees the seat at once, and what is paid on the page afterwards goes back', async () => {
  const { provider, openPage, state, giveUp, comeBack, wait, shop } = await given();
  const payUrl = await openPage();
  expect((await giveUp(await shop.studio.person())).status).toBe('notMade');
  expect(await state()).toMatchObject(HELD);
  await giveUp();
  expect(await state()).toMatchObject(NOTHING);
  await wait(5 * MINUTE);
  await comeBack(provider.choose(payUrl, 'paid'));
  await shop.studio.runJobs();
  expect(await state()).toMatchObject(NOTHING);
  expect(provider.calls).toContain('refund');
});

test('giving up a page that was paid gives the receipt', async () => {
  const { provider, openPage, state, giveUp } = await given();
  provider.choose(await openPage(), 'paid');
  expect(await giveUp()).toMatchObject({ status: 'paid', receipt: { amount: 23_000 } });
  expect(await state()).toMatchObject(BOUGHT);
});

test('a made-up return, or another order’s, neither pays nor ends a payment', async () => {
  const { provider, openPage, comeBack, state, shop } = await given({ chargesOnConfirm: true });
  const payUrl = await openPage();
  const { returnUrl } = provider.ledger.pages.get(referenceOf(payUrl));
  const cheap = await shop.passType([shop.yoga], { price: 23_000 });
  const other = await openPage({
    passTypeId: cheap.id,
    slot: undefined,
    mileage: 0,
    idempotencyKey: 'other-order',
  });
  const { search } = new URL(provider.choose(other, 'paid'));
  for (const address of [
    `${returnUrl}?status=paid&amount=23000`,
    returnUrl + search,
    '/payments/return/web/%00',
  ])
    expect((await comeBack(address)).status).toBe(303);
  expect(await state()).toMatchObject({ ...HELD, taken: 23_000 });
  await comeBack(provider.choose(payUrl, 'paid'));
  expect(await state()).toMatchObject({ ...BOUGHT, taken: 46_000 });
});

test.each([
  ['amount', (ledger, reference) => (ledger.movements.get(reference).amount = 100)],
  ['currency', (ledger, reference) => (ledger.pages.get(reference).currency = 'JPY')],
])('a payment in another %s buys nothing, and goes back', async (_, alter) => {
  const { provider, openPage, comeBack, state, wait } = await given();
  const payUrl = await openPage();
  alter(provider.ledger, referenceOf(payUrl));
  await comeBack(provider.choose(payUrl, 'paid'));
  await wait(5000);
  expect(await state()).toMatchObject(NOTHING);
});

test('a period pass that is paid for after another was sold follows it, and loses no day', async () => {
  const { provider, openPage, comeBack, shop, member, rows } = await given();
  const month = await shop.passType([shop.yoga], { kind: 'period', sessions: null, days: 30 });
  const order = { passTypeId: month.id, slot: undefined, mileage: 0 };
  const pages = [await openPage(order), await openPage({ ...order, idempotencyKey: 'other-device' })];
  for (const page of pages) await comeBack(provider.choose(page, 'paid'));
  const passes = (await rows('memberships')).filter(({ memberId }) => memberId === member.id);
  expect(passes.map(({ startsOn, endsOn }) => [startsOn, endsOn]).sort()).toEqual([
    ['2026-09-15', '2026-10-14'],
    ['2026-10-15', '2026-11-13'],
  ]);
});

test.each([
  ['has begun is bought', 60, {}, BOUGHT],
  ['is over is refunded', 5, {}, NOTHING],
  ['lies in a month that was locked is refunded', 60, { lockedThrough: '2026-09' }, NOTHING],
])('a class that meanwhile %s', async (_, minutes, facility, expected) => {
  const { provider, openPage, comeBack, state, wait, studio, session } = await given();
  const { db, clock } = studio();
  const startsAt = clock.now() + MINUTE;
  const times = { startsAt, endsAt: startsAt + minutes * MINUTE };
  await db.updateTable('sessions').set(times).where('id', '=', session.id).execute();
  const payUrl = await openPage();
  clock.advance(8 * MINUTE);
  await db
    .updateTable('facilities')
    .set({ lockedThrough: null, ...facility })
    .execute();
  await comeBack(provider.choose(payUrl, 'paid'));
  await wait(5000);
  expect(await state()).toMatchObject(expected);
});

test('a seat that is only being paid for is not called a booking', async () => {
  const { openPage, order, shop, session, member } = await given();
  await openPage();
  expect((await order({ idempotencyKey: 'other-device' })).body).toMatchObject({
    code: 'alreadyBooked',
    message: expect.stringContaining('begun to pay'),
  });
  const pass = await shop.pass(member, shop.tenPass);
  const added = await shop.owner.try.post(`${shop.path}/sessions/${session.id}/roster`, {
    memberId: member.id,
    membershipId: pass.id,
  });
  expect(added.body.message).toContain('is paying for this session');
});

test('a webhook is not believed, and many calls make one question', async () => {
  const { provider, openPage, webhook, comeBack, state, studio } = await given();
  const payUrl = await openPage();
  const event = { data: { object: { id: newId(), order: referenceOf(payUrl), status: 'paid' } } };
  for (const body of [event, event, event, { order: newId() }, undefined])
    expect(await webhook(body)).toMatchObject({ status: 200, body: {} });
  await studio().runJobs();
  expect([await state(), provider.calls]).toMatchObject([HELD, ['purchase', 'lookup']]);

  const back = provider.choose(payUrl, 'paid');
  await webhook(event);
  await studio().runJobs();
  expect(await state()).toMatchObject(BOUGHT);
  await Promise.all([comeBack(back), webhook(event)]);
  await studio().runJobs();
  expect(await state()).toMatchObject(BOUGHT);
});

test('a webhook that arrives before the purchase is answered leaves the hold standing', async () => {
  const { provider, openPage, webhook, state, studio } = await given();
  const { purchase } = provider.api;
  provider.api.purchase = async (call) => {
    const result = await purchase(call);
    await webhook({ order: call.reference });
    await studio().runJobs();
    return result;
  };
  await openPage();
  expect(await state()).toMatchObject(HELD);
});

test.each(['javascript:alert(1)', 'otherapp://pay', '/pay'])('the page %s is refused', async (payUrl) => {
  const { provider, order, state, outcome } = await given();
  provider.api.purchase = async () => ({ status: 'pending', providerRef: 'r', payUrl });
  expect((await order()).body.code).toBe('paymentTimedOut');
  expect(await state()).toMatchObject(NOTHING);
  expect(await outcome()).not.toHaveProperty('payUrl');
  expect(provider.trouble).toEqual([expect.stringContaining('not an http or https address')]);
});

test('only local mode has the stand-in’s page, in its reader’s language', async () => {
  for (const [mode, status] of [
    ['local', 200],
    ['live', 404],
  ]) {
    const studio = await studioForTest({ services: { mode } });
    studio.payments.outcome = 'page';
    const shop = await givenShop(studio);
    const buyer = await shop.member();
    await shop.buy(buyer, await shop.session(shop.yoga), { idempotencyKey: 'one-order' });
    const { payUrl } = await buyer.get('/checkout?key=one-order');
    const page = await studio.app.inject({
      url: new URL(payUrl).pathname,
      headers: { 'accept-language': 'ko' },
    });
    expect([page.statusCode, page.body.includes('모의 결제 페이지')]).toEqual([status, mode === 'local']);
  }
});

test('a place on the waitlist outlives a payment that fails, and ends with one that is made', async () => {
  const studio = await studioForTest();
  const shop = await givenShop(studio);
  const session = await shop.session(shop.yoga, { capacity: 1 });
  const [seated, waiting] = [await shop.holder(), await shop.holder()];
  const { body: booking } = await seated.book(session);
  await waiting.post('/waitlist', { membershipId: waiting.pass.id, slot: { sessionId: session.id } });
  await seated.post(`/bookings/${booking.id}/cancel`);

  studio.payments.outcome = 'failed';
  expect((await shop.buy(waiting, session)).body.code).toBe('paymentFailed');
  expect((await waiting.get('/me/waitlist')).items).toMatchObject([{ position: 1 }]);
  studio.payments.outcome = 'paid';
  expect((await shop.buy(waiting, session)).status).toBe(201);
  expect(await shop.rows('waitlist')).toEqual([]);
});
