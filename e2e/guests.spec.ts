import { freeSlot, givenShop } from '../apps/server/src/features/bookings/testing/shop';
import { controls, expect, test } from './support';

test('a guest finds a facility, shares it, picks a slot and signs in to pay', async ({
  app,
  page,
  studio,
}) => {
  const { press, choose, title, text, look, button } = controls(page);
  const shop = await givenShop(studio, { name: 'Han River Yoga' });
  const instructor = await shop.instructor({ name: 'Hana Seo' });
  await shop.session(shop.yoga, { instructorId: instructor.id });
  const later = await shop.session(shop.pilates, { day: '2026-09-18' });
  await shop.owner.post(`${shop.path}/notices`, { title: 'New mats', body: 'Cork ones.' });
  for (let index = 10; index < 30; index++) await studio.facility({ name: `Gym ${index}` });
  const refused = [];
  page.on('response', (answer) => answer.status() >= 400 && refused.push(answer.url()));
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);

  await app.open();
  await look('guest-sign-in');
  await press('Look around without signing in');
  await expect(button(/Gym 10/)).toBeVisible();
  await look('guest-discover');
  await button(/Gym 29/).scrollIntoViewIfNeeded();
  const search = page.getByRole('searchbox', { name: 'Search by name or area' });
  await search.fill('gym');
  await expect(button(/Gym 10/)).toBeInViewport();
  await expect(search).toBeFocused();
  await search.fill('hanriver');
  await choose('Boxing');
  await expect(button(/Gym 10/)).toBeHidden();
  await press('Show all sports');
  await press(/Han River Yoga/);
  await press('Share link');
  const link = await page.evaluate(() => navigator.clipboard.readText());
  expect(link).toBe(`${studio.url}/app${shop.path}`);

  await page.goto(link);
  await press(/New mats/);
  await page.keyboard.press('Escape');
  await look('guest-facility');
  await press(/^Hana Seo|HS/);
  await expect(title('Instructor')).toBeVisible();
  await press('Back');
  await press('Inquire');
  await expect(title('Sign in')).toBeVisible();
  await press('Back');
  await press('Buy one-time ticket');
  await press('Friday, September 18, 2026');
  await look('guest-slots');
  await press(/Pilates/);
  await page.reload();
  await expect(text('Sign in to continue')).toBeVisible();
  await look('guest-to-pay');
  expect(refused).toEqual([]);
  await app.signIn({ contact: 'guest@example.com', role: 'consumer' });
  await expect(button(/^Pay /)).toBeVisible();

  await shop.owner.post(`${shop.path}/sessions/${later.id}/cancel`, {});
  await page.reload();
  await press('Choose another slot');
  await expect(page).toHaveURL(/slots\?day=2026-09-18/);

  await app.open('/app/facility-setup', shop.owner);
  await press('Share link');
  await expect(page.getByRole('status')).toHaveText('Link copied');
  await look('operator-share');
});

test('a member signs in among the slots, books far ahead, and keeps it all offline', async ({
  app,
  page,
  studio,
}) => {
  const { press, text, look, button, inDialog, title, choose } = controls(page);
  const shop = await givenShop(studio);
  const member = await shop.holder({ contact: 'mina@example.com', mileage: 7000 });
  await shop.session(shop.yoga, { day: '2026-10-01' });
  await app.open(`/app${shop.path}/slots?day=2026-10-01`);
  await press('Sign in');
  await page.reload();
  await app.signIn({ contact: 'mina@example.com', role: 'member' });
  await expect(page).toHaveURL(/slots\?day=2026-10-01$/);
  await press('Book with it');
  await press(/^Yoga/);
  await inDialog.press('Reserve');
  await expect(button(/Booked/)).toBeVisible();

  const freeze = { startsOn: '2026-09-15', endsOn: '2026-09-30' };
  await shop.owner.post(`${shop.path}/memberships/${member.pass.id}/freezes`, freeze);
  await page.goto('/app/memberships');
  await expect(text('₩7,000')).toBeVisible();
  await press(/^Book a class with/);
  await expect(text('This pass is frozen for')).toBeVisible();
  await look('frozen-pass');
  await press(/Booked/);
  await press('Cancel booking');
  const pastIsRead = page.waitForResponse(/when=past/);
  await inDialog.press('Cancel booking');
  await pastIsRead;
  await expect(page.getByRole('status')).toHaveText('Booking cancelled');

  await page.route(/\/(me|bookings)\b/, (route) =>
    route.request().isNavigationRequest() ? route.continue() : route.abort(),
  );
  await page.goto('/app/memberships');
  await expect(text('₩7,000')).toBeVisible();
  await page.getByRole('tab', { name: 'Bookings' }).click();
  await expect(title('Bookings')).toBeVisible();
  await choose('Past');
  await expect(button(/Yoga.*Cancelled/)).toBeVisible();
});

test('a court ticket moves by half an hour, is returned once expired, and its facility closes', async ({
  app,
  page,
  studio,
}) => {
  const { press, text, look, button, inDialog, title, alert } = controls(page);
  const shop = await givenShop(studio);
  const court = await shop.court();
  const buyer = await shop.holder({ mileage: 20_000 });
  const coupon = await shop.coupon({ memberId: buyer.id, discountAmount: 10_000 });
  const order = { passTypeId: court.ticket.id, couponId: coupon.id, mileage: 20_000 };
  const { bookingId } = (await shop.buy(buyer, freeSlot(court, '10:00'), order)).body;

  await app.open(`/app/bookings/${bookingId}`, buyer);
  await press('Change');
  await expect(text(/This ticket is valid on .* only/)).toBeVisible();
  await press(/^Court/);
  await inDialog.choose(/^10:30/);
  await inDialog.press(/^Continue/);
  await inDialog.press('Change booking');
  await expect(title('Court')).toBeVisible();
  await press('Cancel booking');
  await buyer.post(`/bookings/${bookingId}/cancel`);
  await inDialog.press('Cancel booking');
  expect((await alert('already cancelled').boundingBox()).y).toBeGreaterThan(100);

  await app.setTime('2026-09-18T12:00:00+09:00');
  await studio.db.updateTable('facilities').set({ closedAt: studio.clock.now() }).execute();
  await page.goto('/app/memberships');
  await expect(button(/Facility closed/)).toBeVisible();
  await expect(button(/^Book a class/)).toBeHidden();
  await look('closed-and-refundable');
  await press(/Court ticket.*Refundable/);
  await expect(text('Your coupon and ₩20,000 of mileage come back too.')).toBeVisible();
  await look('ticket-refund');
  await press('Return ticket');
  await inDialog.press('Return ticket');
  await expect(button('Keep ticket')).toBeHidden();
  await expect.poll(() => shop.mileage(buyer)).toBe(20_000);

  await page.goto(`/app${shop.path}`);
  await expect(text('This facility has closed.')).toBeVisible();
  await expect(button('Try again')).toBeHidden();
});
