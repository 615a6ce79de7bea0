import { MINUTE } from '@facility/domain/calendar';
import { expect, saveScreenshots } from './support';
import { testWithCamera as test } from './support/camera';
import { enterDigits, photographCode, startKiosk } from './support/kiosk';
import { recordAsks, siteSettings } from './support/permissions';

for (const geolocation of ['granted', 'denied'] as const) {
  for (const camera of ['granted', 'denied'] as const) {
    test(`location ${geolocation}, camera ${camera}: find, buy, be reminded, check in`, async ({
      app,
      page,
      studio,
      anotherDevice,
      holdUp,
    }) => {
      await studio.facility({ name: 'Across Town', areaText: 'Busan', lat: 35.18, lng: 129.08 });
      const facility = await studio.facility({ name: 'Han River Yoga', lat: 37.501, lng: 127.0276 });
      const yoga = await facility.classType({ name: 'Morning Flow' });
      await facility.passType([yoga], { kind: 'oneTime' });
      const { startsAt } = await facility.session(yoga, { day: facility.today(), time: '11:00' });

      const sent = [];
      page.on('request', (request) => sent.push([request.url(), request.postData(), request.headers()]));
      const asks = await recordAsks(page);
      await page.context().setGeolocation({ latitude: 37.49791, longitude: 127.02763 });
      const change = await siteSettings(page, studio.url);
      await app.open('/', await studio.person({ name: 'Mina Park', contact: '+821011115678' }));
      const cards = page.getByRole('button', { name: /No reviews yet/ });
      await expect(cards).toHaveText([/Across Town/, /Han River/]);
      expect(asks).toEqual([]);

      await change({ geolocation });
      if (geolocation === 'denied') {
        await page.getByRole('button', { name: 'Sort by distance' }).click();
        await page.getByRole('searchbox', { name: 'Search by name or area' }).fill('mapo');
      }
      await expect(cards.first()).toContainText(geolocation === 'granted' ? '340 m' : 'Han River Yoga');
      await cards.first().click();
      await page.getByRole('button', { name: 'Buy one-time ticket' }).click();
      await expect(page.getByRole('heading', { name: 'Choose a slot' })).toBeVisible();
      await page.getByRole('button', { name: /Morning Flow.*11:00/ }).click();
      await page.getByRole('button', { name: /^Pay / }).click();
      await expect(page.getByText('Reminders appear in the app')).toBeVisible();

      const banner = page.getByRole('region', { name: 'Reminder' });
      await page.getByRole('button', { name: 'Back' }).click();
      await expect(banner).toBeHidden();
      await app.setTime(startsAt - 20 * MINUTE);
      await page.clock.fastForward(15_000);
      await expect(banner).toContainText('Morning Flow at 11:00');
      await saveScreenshots(page, 'reminder');
      await banner.getByRole('button', { name: /Morning Flow/ }).click();
      await page.getByRole('button', { name: 'Check in', exact: true }).click();
      await holdUp(await photographCode(page));

      const kiosk = await anotherDevice();
      await (
        await siteSettings(kiosk.page, studio.url)
      )({ camera });
      await startKiosk(kiosk, facility.owner);
      await kiosk.page.getByRole('button', { name: 'Scan QR code' }).click();
      if (camera === 'denied') {
        await expect(kiosk.page.getByText('Camera access is blocked')).toBeVisible();
        await enterDigits(kiosk.page, '5678');
      }
      await expect(kiosk.page.getByRole('status')).toContainText('Welcome, M**a P**k');
      expect(await studio.db.selectFrom('bookings').selectAll().execute()).toMatchObject([
        { status: 'attended', checkInMethod: camera === 'granted' ? 'qr' : 'last4' },
      ]);
      expect(JSON.stringify(sent)).not.toMatch(/37\.49|127\.02/);
      expect(new Set(asks)).toEqual(new Set(['geolocation']));

      if (camera === 'granted') {
        await (
          await siteSettings(kiosk.page, studio.url)
        )({ camera: 'denied' });
        await expect(kiosk.page.getByText('Camera access is blocked')).toBeVisible();
        await expect(kiosk.page.locator('video')).toHaveCount(0);
      }
    });
  }
}
