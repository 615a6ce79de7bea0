import { MINUTE } from '@facility/domain/calendar';
import { givenShop } from '../apps/server/src/features/bookings/testing/shop';
import { controls, expect, expectAccessible, saveScreenshots, test } from './support';

test('a class that is cancelled with the app open gets a banner, and no reminder', async ({
  app,
  page,
  studio,
}) => {
  const { button, title } = controls(page);
  const shop = await givenShop(studio);
  const session = await shop.session(shop.yoga);
  const member = await shop.holder();
  await member.book(session);
  await app.open('/app/bookings', member);
  await app.setTime(session.startsAt - 62 * MINUTE);
  await expect(button(/^Yoga 10:00/)).toBeVisible();

  await shop.owner.post(`/facilities/${shop.id}/sessions/${session.id}/cancel`, {});
  await page.clock.fastForward(20_000);
  const banner = page.getByRole('region', { name: 'Change to a booking' });
  await expect(banner).toContainText('Yoga was cancelled');
  await expect(button(/^Yoga 10:00/)).toBeHidden();
  await expectAccessible(page);
  await saveScreenshots(page, 'alert');

  await banner.getByRole('button', { name: /Yoga/ }).click();
  await expect(title('Yoga')).toBeVisible();
  await expect.poll(async () => (await member.get('/me/alerts')).items[0].unread).toBe(false);
  await page.getByRole('button', { name: 'Back' }).click();
  await app.setTime(session.startsAt - 55 * MINUTE);
  await page.clock.fastForward(15_000);
  await expect(page.getByRole('region', { name: /^(Reminder|Change to a booking)$/ })).toBeHidden();
});
