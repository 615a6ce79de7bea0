import { givenShop } from '../apps/server/src/features/bookings/testing/shop';
import { startProvider } from '../apps/server/src/testing/paymentProvider';
import { controls, expect, test } from './support';

test('on the stand-in’s page a buyer goes back, gives up, is declined, and then pays', async ({
  app,
  page,
  studio,
}) => {
  const { press, text, title, alert, inDialog, look } = controls(page);
  const shop = await givenShop(studio);
  const session = await shop.session(shop.yoga);
  studio.payments.outcome = 'page';
  await app.open(`/app/facilities/${shop.id}/slots`, await shop.member());
  await press(/^Yoga/);

  await press('Pay ₩25,000');
  await expect(title('Stand-in payment page')).toBeVisible();
  await look('pay-page-stand-in');
  await page.goBack();
  await expect(text(/kept for you for 10 minutes/)).toBeVisible();
  await look('pay-page-waiting');
  await press('Back');
  await look('pay-page-strip');
  await press(/^Finish your payment/);
  await press('Open the payment page');
  await press('Go back without paying');
  await press('Give up');
  await inDialog.press('Give up');
  await expect(text('The payment was given up')).toBeVisible();
  expect(await shop.seats(session)).toBe(0);

  await press('Pay ₩25,000');
  await press('Decline the card');
  await expect(alert('The payment failed, and nothing was charged')).toBeVisible();

  await press('Pay ₩25,000');
  await expect(title('Stand-in payment page')).toBeVisible();
  await press('Pay');
  await expect(title('Yoga')).toBeVisible();
  expect([studio.payments.taken, await shop.seats(session)]).toEqual([25_000, 1]);
});

const live = test.extend<{ provider: Awaited<ReturnType<typeof startProvider>> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern
  provider: async ({}, use) => {
    const provider = await startProvider({ chargesOnConfirm: true });
    await use(provider);
    provider.close();
  },
  otherOrigins: ({ provider }, use) => use([provider.url]),
  studioOptions: ({ provider: { payments } }, use) =>
    use({ services: { mode: 'live', payments, paymentTimeoutMs: 5000 } }),
});

live(
  'in live mode a late buyer is not charged, and one in time gets their pass once',
  async ({ app, page, studio, provider }) => {
    const { button, press, text, alert, look } = controls(page);
    const shop = await givenShop(studio);
    await app.open(`/app/facilities/${shop.id}/checkout?passTypeId=${shop.tenPass.id}`, await shop.member());

    await press('Pay ₩200,000');
    await expect(button('Approve')).toBeVisible();
    await app.setTime(studio.clock.now() + 11 * 60_000);
    await studio.runJobs();
    await press('Approve');
    await expect(alert('nothing was bought')).toBeVisible();
    expect(provider.ledger.taken).toBe(0);

    await press('Pay ₩200,000');
    const returned = page.waitForRequest(/\/payments\/return\//);
    await press('Approve');
    await expect(text('10 / 10')).toBeVisible();
    await page.goto((await returned).url());
    await expect(text('No payment is under way here')).toBeVisible();
    await look('pay-page-returned-twice');
    expect([provider.ledger.taken, (await shop.rows('memberships')).length]).toEqual([200_000, 1]);
  },
);
