import { addDays, HOUR } from '@facility/domain/calendar';
import { givenShop } from '../apps/server/src/features/bookings/testing/shop';
import { controls, expect, saveScreenshots, test } from './support';

test('acceptance 3: a one-time ticket makes a paid payment, a oneTime membership and a reserved booking', async ({
  app,
  page,
  studio,
}) => {
  const { button, press, text, title, inDialog, look } = controls(page);
  const shop = await givenShop(studio, { name: 'Hanul Yoga', houseRules: 'Bring indoor shoes and a towel.' });
  const mina = await shop.instructor({ name: 'Mina Park' });
  const session = await shop.session(shop.yoga, { capacity: 2, instructorId: mina.id });
  await shop.session(shop.pilates, { time: '12:00' });
  await shop.session(shop.pilates, { day: addDays(shop.today(), 3) });
  await app.open(`/app/facilities/${shop.id}`, await studio.person({ name: 'Jisoo Han' }));

  await press('Buy one-time ticket');
  await expect(title('Choose a slot')).toBeVisible();
  await expect(button(/^Yoga.*2 seats left/)).toBeVisible();
  await look('slot-picker');
  await press(/^Yoga.*2 seats left/);
  await expect(text('You can cancel or change until Wed, Sep 16, 07:00.')).toBeVisible();
  await expect(text('Bring indoor shoes and a towel.')).toBeVisible();
  await look('checkout');
  await button('Pay ₩25,000').dblclick();

  await expect(title('Yoga')).toBeVisible();
  await expect(text('Reserved')).toBeVisible();
  await look('booking-detail');
  expect(await shop.rows('payments')).toMatchObject([{ status: 'paid', amount: 25_000 }]);
  expect(await shop.rows('memberships')).toMatchObject([{ kind: 'oneTime', endsOn: '2026-09-16' }]);
  expect(await shop.rows('bookings')).toMatchObject([{ status: 'reserved', sessionId: session.id }]);
  expect(await shop.seats(session)).toBe(1);

  await press('Cancel booking');
  await inDialog.press('Cancel booking');
  await press('Refund ₩25,000');
  await inDialog.press('Refund ₩25,000');
  await expect(text('₩25,000 was refunded.')).toBeVisible();
  expect(studio.payments.taken).toBe(0);
});

test('acceptance 4: of two members who book the last seat at once, one sees "Session full"', async ({
  app,
  anotherDevice,
  studio,
}) => {
  const shop = await givenShop(studio);
  const session = await shop.session(shop.yoga, { capacity: 1 });
  const devices = [app, await anotherDevice()];
  for (const device of devices) {
    const member = await shop.holder();
    await device.open(`/app/memberships/${member.pass.id}/book`, member);
    await controls(device.page).press(/^Yoga.*1 seat left/);
  }
  await Promise.all(devices.map(({ page }) => controls(page).inDialog.press('Reserve')));

  const outcomes = await Promise.all(
    devices.map(({ page }) =>
      controls(page)
        .text(/^(Session full|Yoga reserved)$/)
        .first()
        .textContent(),
    ),
  );
  expect(outcomes.sort()).toEqual(['Session full', 'Yoga reserved']);
  expect(await shop.seats(session)).toBe(1);
});

test('acceptance 5: two hours ahead with a three-hour window, Cancel is disabled and says why', async ({
  app,
  page,
  studio,
}) => {
  const { button, press, text, look } = controls(page);
  const shop = await givenShop(studio, { cancelWindowHours: 3 });
  const member = await shop.holder();
  await shop.booking(member.pass, await shop.session(shop.yoga, { startsAt: studio.clock.now() + 2 * HOUR }));
  await shop.booking(member.pass, await shop.session(shop.pilates));
  await app.open('/app/bookings', member);

  await expect(button('Check in to Yoga')).toBeVisible();
  await look('bookings');
  await press(/^Yoga.*11:00/);
  await expect(button('Cancel booking')).toBeDisabled();
  await expect(button('Change')).toBeDisabled();
  await expect(text('Cancelling and changing closed 3 hours before the start.')).toBeVisible();
  await look('booking-closed');
});

test('acceptance 6: booking leaves 9 sessions, and cancelling five hours ahead gives 10 again', async ({
  app,
  page,
  studio,
}) => {
  const { button, press, choose, text, inDialog, look } = controls(page);
  const shop = await givenShop(studio);
  const member = await shop.holder();
  await shop.session(shop.yoga, { startsAt: studio.clock.now() + 5 * HOUR });
  await app.open('/app/memberships', member);

  await press('Book a class with 10 sessions');
  await press(/^Yoga/);
  await inDialog.press('Reserve');
  await expect(text('9 of 10 sessions left')).toBeVisible();
  expect(await shop.balance(member.pass)).toBe(9);

  await press(/^Yoga.*Booked/);
  await press('Cancel booking');
  await inDialog.press('Cancel booking');
  await press(/^10 sessions.*10 sessions left/);
  await expect(text('10 / 10')).toBeVisible();
  await expect(text('+1 session')).toBeVisible();
  await choose('Visits, payments');
  await expect(button(/^Yoga.*Cancelled/)).toBeVisible();
  await expect(text('₩200,000')).toBeVisible();
  await look('membership-detail');
  expect(await shop.balance(member.pass)).toBe(10);
});

test('acceptance 7: a pass for Pilates and Yoga lists both, and a booking moves between them', async ({
  app,
  page,
  studio,
}) => {
  const { button, press, title, inDialog, look } = controls(page);
  const shop = await givenShop(studio);
  const member = await shop.holder();
  await shop.session(shop.yoga);
  const pilates = await shop.session(shop.pilates, { day: addDays(shop.today(), 13) });
  await shop.session(await shop.classType({ name: 'Boxing' }), { time: '12:00' });
  await app.open(`/app/memberships/${member.pass.id}/book`, member);

  await expect(button(/^Yoga/)).toBeVisible();
  await expect(button(/^Pilates/)).toBeVisible();
  await expect(button(/^Boxing/)).toHaveCount(0);
  await look('book-class');

  await press(/^Yoga/);
  await inDialog.press('Reserve');
  await press(/^Yoga.*Booked/);
  await press('Change');
  await press(/^Pilates/);
  await inDialog.press('Change booking');
  await expect(title('Pilates')).toBeVisible();
  expect(await shop.rows('bookings')).toMatchObject([{ sessionId: pilates.id, status: 'reserved' }]);
});

test('a court is bought at a chosen time with a coupon and mileage, after a failure and a timeout', async ({
  app,
  page,
  studio,
}) => {
  const { press, title, inDialog, look } = controls(page);
  const shop = await givenShop(studio);
  await shop.court();
  const level = await shop.level(5);
  const member = await shop.member({ levelId: level.id, mileage: 3000 });
  await shop.coupon({ memberId: member.id, discountBasisPoints: 1000 });
  await app.open(`/app/facilities/${shop.id}/slots`, member);

  await press('Thursday, September 17, 2026');
  await press(/^Court.*31 free times/);
  await page.getByRole('radio', { name: '18:30' }).click();
  await look('free-times');
  await inDialog.press('Continue with 18:30–19:30');
  await press(/^Coupon/);
  await page.getByRole('radio', { name: /^Welcome/ }).click();
  await page.getByRole('textbox', { name: /^Mileage/ }).fill('2,000');

  studio.payments.outcome = 'failed';
  await press('Pay ₩25,000');
  await expect(page.getByRole('alert')).toContainText('The payment failed');
  await look('checkout-failed');
  studio.payments.outcome = 'timeout';
  await press('Pay ₩25,000');
  await expect(page.getByRole('alert')).toContainText('The payment timed out');
  expect(await shop.rows('sessions')).toEqual([]);
  studio.payments.outcome = 'paid';
  await press('Pay ₩25,000');
  await expect(title('Court')).toBeVisible();
  expect(studio.payments.taken).toBe(25_000);
});

test('a pass is bought through the same checkout', async ({ app, page, studio }) => {
  const { press, text, look } = controls(page);
  const shop = await givenShop(studio, { refundFeeBasisPoints: 1000 });
  await app.open('/app/memberships', await studio.person({ contact: 'ara@example.com' }));
  await expect(text('No memberships yet — find a facility')).toBeVisible();

  await app.open(`/app/facilities/${shop.id}/checkout?passTypeId=${shop.tenPass.id}`);
  await page.getByRole('textbox', { name: /^Phone number/ }).fill('+82 10 4321 8765');
  await expect(text(/less a fee of 10%/)).toBeVisible();
  await look('checkout-pass');
  await press('Pay ₩200,000');
  await expect(text('10 / 10')).toBeVisible();
  expect(await shop.rows('members')).toMatchObject([{ phoneLast4: '8765', inflowSource: 'app' }]);
});

test('offline, passes and bookings stay readable with their age, and nothing is queued', async ({
  app,
  page,
  studio,
}) => {
  const { button, press, text, inDialog, look } = controls(page);
  const shop = await givenShop(studio);
  const member = await shop.holder({ levelId: (await shop.level(5)).id, mileage: 4200 });
  await shop.coupon({ memberId: member.id, discountAmount: 5000 });
  await shop.pass(member, await shop.passType([shop.pilates], { kind: 'period' }));
  await shop.pass(member, shop.tenPass, { startsOn: '2026-03-01' });
  await shop.booking(member.pass, await shop.session(shop.yoga));
  await app.open('/app/memberships', member);
  await expect(text('Welcome')).toBeVisible();
  await look('memberships');

  // The app itself is on the phone, so only its API goes away.
  const cutOff = (url: URL) => /^\/(me|bookings|config|checkout|facilities)/.test(url.pathname);
  await page.route(cutOff, (route) => route.abort());
  await app.setTime(studio.clock.now() + 20 * HOUR);
  await page.reload();
  await expect(text('9 of 10 sessions left')).toBeVisible();
  await expect(text("You're offline. Last updated: Yesterday, 09:00.")).toBeVisible();
  await page.getByRole('tab', { name: /^Bookings/ }).click();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await press(/^Yoga/);
  await press('Cancel booking');
  await inDialog.press('Cancel booking');
  await expect(text("You're offline — try again")).toBeVisible();
  await look('offline');

  await page.unroute(cutOff);
  await press('Try again');
  await expect(text(/Last updated/)).toBeHidden();
  expect(await shop.rows('bookings')).toMatchObject([{ status: 'reserved' }]);

  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  expect(await stored()).toContain(member.pass.id);
  await app.open('/app/settings');
  await press(/^Sign out/);
  await inDialog.press('Sign out');
  await expect(button('Send code')).toBeVisible();
  expect(await stored()).not.toContain(member.pass.id);
});

test('a seat that goes while Checkout is open is not charged for', async ({ app, page, studio }) => {
  const { press, text, title } = controls(page);
  const shop = await givenShop(studio);
  const session = await shop.session(shop.yoga, { capacity: 1, startsAt: studio.clock.now() + HOUR });
  const address = `/app/facilities/${shop.id}/checkout?passTypeId=${shop.ticket.id}&sessionId=${session.id}`;
  await app.open(address, await studio.person());
  await expect(text(/this cannot be cancelled/)).toBeVisible();
  await saveScreenshots(page, 'checkout-final');

  await (await shop.holder()).book(session);
  await press('Pay ₩25,000');
  await press('Choose another slot');
  await expect(title('Choose a slot')).toBeVisible();
  expect(studio.payments.taken).toBe(0);
});

test.describe('with no payment service', () => {
  test.use({ studioOptions: { services: { payments: null } } });

  test('slots send buyers to the desk, and a pass still books', async ({ app, page, studio }) => {
    const { button, press, text } = controls(page);
    const shop = await givenShop(studio);
    await shop.session(shop.yoga);
    await app.open(`/app/facilities/${shop.id}/slots`, await shop.holder());
    await expect(text(/Buy at the desk/)).toBeVisible();
    await expect(button(/^Yoga/)).toHaveCount(0);
    await saveScreenshots(page, 'desk-only');
    await press('Book with it');
    await expect(button(/^Yoga/)).toBeVisible();
  });
});
