import { givenShop } from '../apps/server/src/features/bookings/testing/shop';
import { controls, expect, test } from './support';

test.use({ studioOptions: { services: { paymentTimeoutMs: 120_000 } } });

/** The next request to this address reaches the server, and the line then stays down until `reconnect`. */
async function loseAnswerTo(page, address) {
  const everything = (url) => !url.pathname.startsWith('/app');
  await page.route(
    address,
    async (route) => {
      await route.fetch();
      await page.route(everything, (other) => other.abort());
      await route.abort();
    },
    { times: 1 },
  );
  return () => page.unroute(everything);
}

/** Keeps every purchase waiting until it is told how to end. */
function slowPayments({ payments }) {
  const purchase = payments.purchase.bind(payments);
  const waiting = [];
  payments.purchase = (...call) => new Promise((resolve) => waiting.push(() => resolve(purchase(...call))));
  return {
    reached: () => expect.poll(() => waiting.length).toBe(1),
    end(outcome) {
      payments.outcome = outcome;
      for (const answer of waiting.splice(0)) answer();
    },
  };
}

test('a pass whose answer is lost is charged once, on the form and after Back', async ({
  app,
  page,
  studio,
}) => {
  const { button, press, pick, text, look } = controls(page);
  const shop = await givenShop(studio);
  const member = await shop.member();
  await shop.coupon({ memberId: member.id, discountAmount: 50_000 });
  const checkout = `/app/facilities/${shop.id}/checkout?passTypeId=${shop.tenPass.id}`;
  await app.open(checkout, member);

  await pick('Coupon', /^Welcome/);
  let reconnect = await loseAnswerTo(page, '/checkout');
  await press('Pay ₩150,000');
  await expect(text('Payment in progress')).toBeVisible();
  await expect(button('Pay ₩150,000')).toBeDisabled();
  await look('payment-unknown');
  await reconnect();
  await expect(text('10 / 10')).toBeVisible({ timeout: 15_000 });
  expect(studio.payments.taken).toBe(150_000);

  await app.open(checkout);
  await expect(button('Pay ₩200,000')).toBeVisible();
  reconnect = await loseAnswerTo(page, '/checkout');
  await press('Pay ₩200,000');
  await expect(text('Payment in progress')).toBeVisible();
  await press('Back');
  await expect(page.getByRole('region', { name: 'Payment' })).toContainText('Payment in progress');
  await reconnect();
  await app.open(checkout);
  await expect(text('10 / 10')).toBeVisible();
  expect([studio.payments.taken, (await shop.rows('memberships')).length]).toEqual([350_000, 2]);
});

test('a payment under way outlives Back and a reload, and ends in its failure or its receipt', async ({
  app,
  page,
  studio,
}) => {
  const { button, press, text, title, alert, look } = controls(page);
  const strip = page.getByRole('region', { name: 'Payment' });
  const shop = await givenShop(studio);
  await shop.session(shop.yoga);
  const payments = slowPayments(studio);
  await app.open(`/app/facilities/${shop.id}/slots`, await shop.member());

  await press(/^Yoga/);
  await press('Pay ₩25,000');
  await payments.reached();
  await press('Back');
  await expect(strip).toContainText('Payment in progress');
  await press(/^Yoga/);
  await expect(text(/no need to pay again/)).toBeVisible();
  await expect(button(/^Pay/)).toHaveCount(0);
  await page.reload();
  await expect(text(/no need to pay again/)).toBeVisible();
  await look('payment-in-progress');
  payments.end('failed');
  await expect(alert('The payment failed')).toBeVisible({ timeout: 15_000 });

  await press('Pay ₩25,000');
  await payments.reached();
  await app.open(`/app/facilities/${shop.id}/checkout?passTypeId=${shop.tenPass.id}`);
  await expect(button('Pay ₩200,000')).toBeDisabled();
  await press('Back');
  payments.end('paid');
  await expect(strip).toContainText('Your ticket is booked', { timeout: 15_000 });
  await look('payment-ended');
  await press(/^Your ticket is booked/);
  await expect(title('Yoga')).toBeVisible();
  await expect(strip).toBeHidden();
  expect(studio.payments.taken).toBe(25_000);
});

test('a form whose answer is lost saves once, whether it is sent again, edited or left', async ({
  app,
  page,
  studio,
}) => {
  const { press, text, inDialog, dialog } = controls(page);
  const shop = await givenShop(studio);
  await app.open('/app/notices', shop.owner);
  async function postUnanswered(heading) {
    await press('New notice');
    await dialog.getByRole('textbox').first().fill(heading);
    await dialog.getByRole('textbox').last().fill('See the desk.');
    const reconnect = await loseAnswerTo(page, `${shop.path}/notices`);
    await inDialog.press(/^Post/);
    await expect(inDialog.alert("You're offline — try again")).toBeVisible();
    await reconnect();
  }

  await postUnanswered('Sent again');
  await inDialog.press(/^Post/);
  await expect(dialog).toBeHidden();

  await postUnanswered('Edited');
  await dialog.getByRole('textbox').first().fill('Edited since');
  await inDialog.press(/^Post/);
  await expect(inDialog.alert('Your first try was saved after all')).toBeVisible();
  await inDialog.press('Close');
  await press('Discard');

  await postUnanswered('Left');
  await inDialog.press('Close');
  await press('Discard');
  await expect(text('What you sent earlier was saved after all')).toBeVisible();
  await expect(text('Left')).toBeVisible();
  expect((await shop.rows('notices')).map(({ title }) => title).sort()).toEqual([
    'Edited',
    'Left',
    'Sent again',
  ]);
});

test('an operator finds stopped work on the dashboard, and decides about it', async ({
  app,
  page,
  studio,
}) => {
  const { press, text, inDialog, look } = controls(page);
  const shop = await givenShop(studio);
  const payments = slowPayments(studio);
  const buying = shop.buy(await shop.member({ name: 'Minji Seo' }), await shop.session(shop.yoga));
  await payments.reached();
  await studio.db.updateTable('jobs').set({ stopped: 'restored', runAt: null }).execute();
  await app.open('/app/dashboard', shop.owner);

  await expect(text(/wait for your decision/)).toBeVisible();
  await look('stopped-jobs-notice');
  await press('Review');
  await expect(text(/Minji Seo/)).toBeVisible();
  await look('stopped-jobs');
  await press(/^Purchase of/);
  await look('stopped-job');
  await inDialog.press('Leave the money');
  await expect(text('Nothing waits for you')).toBeVisible();
  await press('Back');
  await expect(text(/wait for your decision/)).toBeHidden();
  expect(await shop.rows('holds')).toEqual([]);
  payments.end('failed');
  await buying;
});
