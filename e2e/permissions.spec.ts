// What browsers do with permissions. A condition that Chromium cannot be put in is faked at the browser's API.
import { expect, expectAccessible, saveScreenshots, test } from './support';
import { startKiosk } from './support/kiosk';
import { recordAsks, siteSettings } from './support/permissions';

const HERE = { latitude: 37.49791, longitude: 127.02763 };

test('Settings shows each live state, and its switch turns a feature off', async ({ app, page, studio }) => {
  const change = await siteSettings(page, studio.url);
  await change({ geolocation: 'granted', camera: 'denied' });
  const asks = await recordAsks(page);
  await app.open('/app/settings', await studio.person());
  await page.getByRole('button', { name: 'Permissions' }).click();
  const location = page.getByRole('switch', { name: 'Use location' });
  await expect(location).toBeChecked();
  await expect(page.getByText('Camera access is blocked for this site')).toBeVisible();
  await expect(page.getByText('A browser cannot remind you')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeHidden();
  await expectAccessible(page);
  await saveScreenshots(page, 'permissions');

  await change({ camera: 'granted' });
  await expect(page.getByRole('switch', { name: 'Use the camera' })).toBeChecked();
  await location.click();
  await page.goto('/app/discover');
  await page.getByRole('button', { name: 'Sort by distance' }).click();
  await expect(page.getByText('switched off')).toBeVisible();
  expect(asks).toEqual([]);
});

test('a request that is allowed but gets no fix says that no position was found', async ({
  app,
  page,
  studio,
}) => {
  await page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = (_found, failed) => failed({ code: 2, PERMISSION_DENIED: 1 });
  });
  await app.open('/', await studio.person());
  await page.getByRole('button', { name: 'Sort by distance' }).click();
  await expect(page.getByText('No position was found.')).toBeVisible();
});

test('no camera and a busy camera are unavailable, each with its cause', async ({ app, page, studio }) => {
  await startKiosk(app, (await studio.facility()).owner);
  const failWith = (name) =>
    page.evaluate((name) => {
      navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', name));
    }, name);
  await failWith('NotFoundError');
  await page.getByRole('button', { name: 'Scan QR code' }).click();
  await expect(page.getByText('No camera was found. Check in with the keypad')).toBeVisible();
  await failWith('NotReadableError');
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Another program is using the camera.')).toBeVisible();
});

test('an insecure origin is unavailable, with the cause', async ({ app, page, studio }) => {
  await page.addInitScript(() => {
    Object.defineProperty(window, 'isSecureContext', { value: false });
    delete Navigator.prototype.mediaDevices;
  });
  await app.open('/app/settings/permissions', await studio.person());
  await expect(page.getByText('needs a secure (https) address')).toContainText([
    /^Location.*address.$/,
    /^Camera/,
  ]);
});

for (const [browser, pretend] of Object.entries({
  'has no Permissions API': () => delete Navigator.prototype.permissions,
  'always reads "prompt"': () => {
    navigator.permissions.query = async () => Object.assign(new EventTarget(), { state: 'prompt' });
  },
})) {
  test(`where the browser ${browser}, the last real outcome wins`, async ({ app, page, studio }) => {
    await page.addInitScript(pretend);
    await page.context().setGeolocation(HERE);
    const change = await siteSettings(page, studio.url);
    await change({ geolocation: 'denied' });
    await app.open('/', await studio.person());
    const returnToPage = () => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

    await page.getByRole('button', { name: 'Sort by distance' }).click();
    await returnToPage();
    await expect(page.getByText('blocked for this site')).toBeVisible();
    await change({ geolocation: 'granted' });
    await page.getByRole('button', { name: 'Try again' }).click();
    await returnToPage();
    await expect(page.getByText('Nearest first')).toBeVisible();
  });
}

test('a facility’s position is pasted without location, and filled in with it', async ({
  app,
  page,
  studio,
}) => {
  await page.context().setGeolocation(HERE);
  const change = await siteSettings(page, studio.url);
  await change({ geolocation: 'denied' });
  await app.open('/', await studio.person({ role: 'operator' }));
  const position = page.getByRole('textbox', { name: 'Position' });
  await position.pressSequentially('35.1, 129.04');
  await expect(position).toHaveValue('35.1, 129.04');
  await position.fill('https://maps.example/maps/place/Han+River+Yoga/@35.1796,129.0756,17z');
  await position.blur();
  await expect(position).toHaveValue('35.17960, 129.07560');

  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('can be typed or pasted')).toBeVisible();
  await saveScreenshots(page, 'position');
  await change({ geolocation: 'granted' });
  await expect(position).toHaveValue('37.49791, 127.02763');
});
