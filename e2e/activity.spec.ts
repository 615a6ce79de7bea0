import { MINUTE } from '@facility/domain/calendar';
import { givenShop } from '../apps/server/src/features/bookings/testing/shop';
import { controls, expect, expectAccessible, saveScreenshots, test } from './support';

test('the member and the desk see each step, and a cancelled class lists whom to phone', async ({
  app,
  page,
  studio,
}) => {
  const { button } = controls(page);
  const shop = await givenShop(studio);
  const { owner, path } = shop;
  await owner.patch('/me', { name: 'Jin Park' });
  const ana = await shop.member({ name: 'Ana Souza' });
  const sale = { memberId: ana.id, passTypeId: shop.tenPass.id, amount: 200_000, method: 'card' };
  const { membershipId } = await owner.post(`${path}/sales`, { ...sale, idempotencyKey: 'the-first-sale' });
  const [pilates, yoga] = [
    await shop.session(shop.pilates),
    await shop.session(shop.yoga, { time: '18:00' }),
  ];
  const { id } = await ana.post('/bookings', { membershipId, slot: { sessionId: pilates.id } });
  studio.clock.set(studio.clock.now() + 5 * MINUTE);
  await ana.post(`/bookings/${id}/change`, { slot: { sessionId: yoga.id } });

  const bo = await owner.post(`${path}/members`, { name: 'Bo Lee', contact: '010-2222-3333' });
  await shop.booking(await shop.pass(bo, shop.ticket, { startsOn: '2026-09-16' }), yoga);
  await shop.buy(await studio.person({ name: 'Dan Cho' }), yoga);
  const url = `${path}/sessions/${yoga.id}`;
  await owner.patch(url, { startTime: '19:00' });
  await owner.patch(url, { instructorId: (await shop.instructor({ name: 'Mina' })).id });
  studio.payments.refund = async () => ({ providerRef: '', status: 'failed' });
  await owner.post(`${url}/cancel`, {});

  await app.open('/app/reminders', ana);
  await expect(button(/Yoga was moved.*at 18:00: moved to 19:00/)).toBeVisible();
  await expect(button(/Yoga was changed.*from nobody to Mina/)).toBeVisible();
  await saveScreenshots(page, 'inbox');
  await page.goto(`/app/memberships/${membershipId}`);
  await expect(page.getByText(/^Changed Pilates on .* to Yoga on/)).toBeVisible();
  await expect(page.getByText('09:05 · By you')).toBeVisible();
  await expect(page.getByText('−1 session')).toBeVisible();
  await expectAccessible(page);
  await page.getByText('−1 session').scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'pass-steps');
  await page.getByRole('radio', { name: 'Visits, payments' }).click();
  await expect(button(/^Yoga.*Cancelled/)).toBeVisible();

  await app.open(`/app/sessions/${yoga.id}`, owner);
  await expect(button(/Bo Lee.*2222.3333.*Not sent: only in the app.*₩25,000.*Hand back/)).toBeVisible();
  await expect(button(/Dan Cho.*Refund failed/)).toBeVisible();
  await expectAccessible(page);
  await button(/Dan Cho/).scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'cancelled-roster');
  await button(/Ana Souza.*Session returned.*Seen in the app/).click();
  const calledOff = page.getByText(/^Yoga on .* at 19:00 was called off/);
  await expect(calledOff).toBeVisible();
  await expect(page.getByText(/09:05 · By the member/)).toBeVisible();
  await page.getByText(/^Booked Pilates/).scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'member-timeline');
});
