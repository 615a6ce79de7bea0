import { addDays, HOUR } from '@facility/domain/calendar';
import type { Page } from '@playwright/test';
import { givenShop } from '../apps/server/src/features/bookings/testing/shop';
import { expect, expectAccessible, saveScreenshots, test } from './support';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const dialogButton = (page: Page, name: string | RegExp) =>
  page.getByRole('dialog').getByRole('button', { name });
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true }).first();
const title = (page: Page, name: string) => page.getByRole('heading', { level: 1, name });

async function look(page: Page, name: string) {
  await expectAccessible(page);
  await saveScreenshots(page, name);
}

test('acceptance 3: a one-time ticket makes a paid payment, a oneTime membership and a reserved booking', async ({
  app,
  page,
  studio,
}) => {
  const shop = await givenShop(studio, { name: 'Hanul Yoga', houseRules: 'Bring indoor shoes and a towel.' });
  const mina = await shop.instructor({ name: 'Mina Park' });
  const session = await shop.session(shop.yoga, { capacity: 2, instructorId: mina.id });
  await shop.session(shop.pilates, { time: '12:00' });
  await shop.session(shop.pilates, { day: addDays(shop.today(), 3) });
  await app.open(`/app/facilities/${shop.id}`, await studio.person({ name: 'Jisoo Han' }));

  await button(page, 'Buy one-time ticket').click();
  await expect(title(page, 'Choose a slot')).toBeVisible();
  await expect(button(page, /^Yoga.*2 seats left/)).toBeVisible();
  await look(page, 'slot-picker');
  await button(page, /^Yoga.*2 seats left/).click();
  await expect(shown(page, 'You can cancel or change until Wed, Sep 16, 07:00.')).toBeVisible();
  await expect(shown(page, 'Bring indoor shoes and a towel.')).toBeVisible();
  await look(page, 'checkout');
  await button(page, 'Pay ₩25,000').dblclick();

  await expect(title(page, 'Yoga')).toBeVisible();
  await expect(shown(page, 'Reserved')).toBeVisible();
  await look(page, 'booking-detail');
  expect(await shop.rows('payments')).toMatchObject([{ status: 'paid', amount: 25_000 }]);
  expect(await shop.rows('memberships')).toMatchObject([{ kind: 'oneTime', endsOn: '2026-09-16' }]);
  expect(await shop.rows('bookings')).toMatchObject([{ status: 'reserved', sessionId: session.id }]);
  expect(await shop.seats(session)).toBe(1);

  await button(page, 'Cancel booking').click();
  await dialogButton(page, 'Cancel booking').click();
  await button(page, 'Refund ₩25,000').click();
  await dialogButton(page, 'Refund ₩25,000').click();
  await expect(shown(page, '₩25,000 was refunded.')).toBeVisible();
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
    await button(device.page, /^Yoga.*1 seat left/).click();
  }
  await Promise.all(devices.map(({ page }) => dialogButton(page, 'Reserve').click()));

  const outcomes = await Promise.all(
    devices.map(({ page }) => shown(page, /^(Session full|Yoga reserved)$/).textContent()),
  );
  expect(outcomes.sort()).toEqual(['Session full', 'Yoga reserved']);
  expect(await shop.seats(session)).toBe(1);
});

test('acceptance 5: two hours ahead with a three-hour window, Cancel is disabled and says why', async ({
  app,
  page,
  studio,
}) => {
  const shop = await givenShop(studio, { cancelWindowHours: 3 });
  const member = await shop.holder();
  await shop.booking(member.pass, await shop.session(shop.yoga, { startsAt: studio.clock.now() + 2 * HOUR }));
  await shop.booking(member.pass, await shop.session(shop.pilates));
  await app.open('/app/bookings', member);

  await expect(button(page, 'Check in to Yoga')).toBeVisible();
  await look(page, 'bookings');
  await button(page, /^Yoga.*11:00/).click();
  await expect(button(page, 'Cancel booking')).toBeDisabled();
  await expect(button(page, 'Change')).toBeDisabled();
  await expect(shown(page, 'Cancelling and changing closed 3 hours before the start.')).toBeVisible();
  await look(page, 'booking-closed');
});

test('acceptance 6: booking leaves 9 sessions, and cancelling five hours ahead gives 10 again', async ({
  app,
  page,
  studio,
}) => {
  const shop = await givenShop(studio);
  const member = await shop.holder();
  await shop.session(shop.yoga, { startsAt: studio.clock.now() + 5 * HOUR });
  await app.open('/app/memberships', member);

  await button(page, 'Book a class with 10 sessions').click();
  await button(page, /^Yoga/).click();
  await dialogButton(page, 'Reserve').click();
  await expect(shown(page, '9 of 10 sessions left')).toBeVisible();
  expect(await shop.balance(member.pass)).toBe(9);

  await button(page, /^Yoga.*Booked/).click();
  await button(page, 'Cancel booking').click();
  await dialogButton(page, 'Cancel booking').click();
  await button(page, /^10 sessions.*10 sessions left/).click();
  await expect(shown(page, '10 / 10')).toBeVisible();
  await expect(button(page, /^Yoga.*Cancelled/)).toBeVisible();
  await expect(shown(page, '₩200,000')).toBeVisible();
  await look(page, 'membership-detail');
  expect(await shop.balance(member.pass)).toBe(10);
});

test('acceptance 7: a pass for Pilates and Yoga lists both, and a booking moves between them', async ({
  app,
  page,
  studio,
}) => {
  const shop = await givenShop(studio);
  const member = await shop.holder();
  await shop.session(shop.yoga);
  const pilates = await shop.session(shop.pilates, { day: addDays(shop.today(), 13) });
  await shop.session(await shop.classType({ name: 'Boxing' }), { time: '12:00' });
  await app.open(`/app/memberships/${member.pass.id}/book`, member);

  await expect(button(page, /^Yoga/)).toBeVisible();
  await expect(button(page, /^Pilates/)).toBeVisible();
  await expect(button(page, /^Boxing/)).toHaveCount(0);
  await look(page, 'book-class');

  await button(page, /^Yoga/).click();
  await dialogButton(page, 'Reserve').click();
  await button(page, /^Yoga.*Booked/).click();
  await button(page, 'Change').click();
  await button(page, /^Pilates/).click();
  await dialogButton(page, 'Change booking').click();
  await expect(title(page, 'Pilates')).toBeVisible();
  expect(await shop.rows('bookings')).toMatchObject([{ sessionId: pilates.id, status: 'reserved' }]);
});

test('a court is bought at a chosen time with a coupon and mileage, after a failure and a timeout', async ({
  app,
  page,
  studio,
}) => {
  const shop = await givenShop(studio);
  await shop.court();
  const level = await shop.level(5);
  const member = await shop.member({ levelId: level.id, mileage: 3000 });
  await shop.coupon({ memberId: member.id, discountBasisPoints: 1000 });
  await app.open(`/app/facilities/${shop.id}/slots`, member);

  await button(page, 'Thursday, September 17, 2026').click();
  await button(page, /^Court.*31 free times/).click();
  await page.getByRole('radio', { name: '18:30' }).click();
  await look(page, 'free-times');
  await dialogButton(page, 'Continue with 18:30–19:30').click();
  await button(page, /^Coupon/).click();
  await page.getByRole('radio', { name: /^Welcome/ }).click();
  await page.getByRole('textbox', { name: /^Mileage/ }).fill('2,000');

  studio.payments.outcome = 'failed';
  await button(page, 'Pay ₩25,000').click();
  await expect(page.getByRole('alert')).toContainText('The payment failed');
  await look(page, 'checkout-failed');
  studio.payments.outcome = 'timeout';
  await button(page, 'Pay ₩25,000').click();
  await expect(page.getByRole('alert')).toContainText('The payment timed out');
  expect(await shop.rows('sessions')).toEqual([]);
  studio.payments.outcome = 'paid';
  await button(page, 'Pay ₩25,000').click();
  await expect(title(page, 'Court')).toBeVisible();
  expect(studio.payments.taken).toBe(25_000);
});

test('a pass is bought through the same checkout', async ({ app, page, studio }) => {
  const shop = await givenShop(studio, { refundFeeBasisPoints: 1000 });
  await app.open('/app/memberships', await studio.person({ contact: 'ara@example.com' }));
  await expect(shown(page, 'No memberships yet — find a facility')).toBeVisible();

  await app.open(`/app/facilities/${shop.id}/checkout?passTypeId=${shop.tenPass.id}`);
  await page.getByRole('textbox', { name: /^Phone number/ }).fill('+82 10 4321 8765');
  await expect(shown(page, /less a fee of 10%/)).toBeVisible();
  await look(page, 'checkout-pass');
  await button(page, 'Pay ₩200,000').click();
  await expect(shown(page, '10 / 10')).toBeVisible();
  expect(await shop.rows('members')).toMatchObject([{ phoneLast4: '8765', inflowSource: 'app' }]);
});

test('offline, passes and bookings stay readable with their age, and nothing is queued', async ({
  app,
  page,
  studio,
}) => {
  const shop = await givenShop(studio);
  const member = await shop.holder({ levelId: (await shop.level(5)).id, mileage: 4200 });
  await shop.coupon({ memberId: member.id, discountAmount: 5000 });
  await shop.pass(member, await shop.passType([shop.pilates], { kind: 'period' }));
  await shop.pass(member, shop.tenPass, { startsOn: '2026-03-01' });
  await shop.booking(member.pass, await shop.session(shop.yoga));
  await app.open('/app/memberships', member);
  await expect(shown(page, 'Welcome')).toBeVisible();
  await look(page, 'memberships');

  // The app itself is on the phone, so only its API goes away.
  const cutOff = (url: URL) => /^\/(me|bookings|config|checkout|facilities)/.test(url.pathname);
  await page.route(cutOff, (route) => route.abort());
  await app.setTime(studio.clock.now() + 20 * HOUR);
  await page.reload();
  await expect(shown(page, '9 of 10 sessions left')).toBeVisible();
  await expect(shown(page, "You're offline. Last updated: Yesterday, 09:00.")).toBeVisible();
  await page.getByRole('tab', { name: /^Bookings/ }).click();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await button(page, /^Yoga/).click();
  await button(page, 'Cancel booking').click();
  await dialogButton(page, 'Cancel booking').click();
  await expect(shown(page, "You're offline — try again")).toBeVisible();
  await look(page, 'offline');

  await page.unroute(cutOff);
  await button(page, 'Try again').click();
  await expect(shown(page, /Last updated/)).toBeHidden();
  expect(await shop.rows('bookings')).toMatchObject([{ status: 'reserved' }]);

  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  expect(await stored()).toContain(member.pass.id);
  await app.open('/app/settings');
  await button(page, /^Sign out/).click();
  await dialogButton(page, 'Sign out').click();
  await expect(button(page, 'Send code')).toBeVisible();
  expect(await stored()).not.toContain(member.pass.id);
});

test('a seat that goes while Checkout is open is not charged for', async ({ app, page, studio }) => {
  const shop = await givenShop(studio);
  const session = await shop.session(shop.yoga, { capacity: 1, startsAt: studio.clock.now() + HOUR });
  const address = `/app/facilities/${shop.id}/checkout?passTypeId=${shop.ticket.id}&sessionId=${session.id}`;
  await app.open(address, await studio.person());
  await expect(shown(page, /this cannot be cancelled/)).toBeVisible();
  await saveScreenshots(page, 'checkout-final');

  await (await shop.holder()).book(session);
  await button(page, 'Pay ₩25,000').click();
  await button(page, 'Choose another slot').click();
  await expect(title(page, 'Choose a slot')).toBeVisible();
  expect(studio.payments.taken).toBe(0);
});

test.describe('with no payment service', () => {
  test.use({ studioOptions: { services: { payments: null } } });

  test('slots send buyers to the desk, and a pass still books', async ({ app, page, studio }) => {
    const shop = await givenShop(studio);
    await shop.session(shop.yoga);
    await app.open(`/app/facilities/${shop.id}/slots`, await shop.holder());
    await expect(shown(page, /Buy at the desk/)).toBeVisible();
    await expect(button(page, /^Yoga/)).toHaveCount(0);
    await saveScreenshots(page, 'desk-only');
    await button(page, 'Book with it').click();
    await expect(button(page, /^Yoga/)).toBeVisible();
  });
});
