import { newId } from '../apps/server/src/database/ids';
import { inBatches } from '../apps/server/src/database/expressions';
import { expect, expectAccessible, saveScreenshots, test } from './support';
import { recordAsks, siteSettings } from './support/permissions';

const HERE = { latitude: 37.49791, longitude: 127.02763 };

async function threeFacilities(studio) {
  const far = await studio.facility({
    name: 'Anchor Boxing',
    sports: '["boxing"]',
    lat: 37.5563,
    lng: 126.922,
  });
  await studio.facility({ name: 'Breathe Pilates', areaText: 'Haeundae-gu, Busan' });
  const near = await studio.facility({
    name: 'Canopy Yoga',
    areaText: 'Gangnam-gu, Seoul',
    lat: 37.501,
    lng: 127.0276,
  });
  await near.passType([await near.classType()], { kind: 'oneTime', price: 18_000 });
  await near.instructor({ name: 'Mina Park' });
  await far.instructor({ name: 'Joon Lee', sports: '["boxing"]' });
}

const cards = (page) => page.getByRole('button', { name: /No reviews yet/ });
const BY_NAME = [/Anchor/, /Breathe/, /Canopy/];
const BY_DISTANCE = [/Canopy Yoga340 m/, /Anchor Boxing11 km/, /Breathe PilatesHaeundae/];

test('acceptance 1: filtering by Yoga with no facilities shows the empty message', async ({ app, page }) => {
  await app.open();
  await app.signIn({ contact: 'new@example.com', role: 'consumer' });
  await page.getByRole('radio', { name: 'Yoga' }).click();
  await expect(page.getByText('No facilities match this sport')).toBeVisible();
  await saveScreenshots(page, 'discover-empty');
});

test('without location: by name, searched by area, and the area is remembered', async ({
  app,
  page,
  studio,
}) => {
  await threeFacilities(studio);
  const asks = await recordAsks(page);
  await app.open('/', await studio.person());
  await expect(cards(page)).toHaveText(BY_NAME);
  await expect(cards(page).last()).toContainText('Ticket from ₩18,000');
  await expectAccessible(page);
  await saveScreenshots(page, 'discover');

  await page.getByRole('button', { name: 'Show map' }).click();
  await expect(page.getByText('The map is in the phone app')).toBeVisible();
  await expect(cards(page)).toHaveText(BY_NAME);

  await page.getByRole('searchbox', { name: 'Search by name or area' }).fill('seoul GANGNAM');
  await expect(cards(page)).toHaveText([/Canopy/]);
  await page.reload();
  await expect(cards(page)).toHaveText([/Canopy/]);
  await page.getByRole('radio', { name: 'Instructors' }).click();
  await expect(cards(page)).toHaveText([/Mina Park/]);
  await cards(page).click();
  await expect(page).toHaveURL(/instructors\//);
  expect(asks).toEqual([]);
});

test('a grant and a revocation each take effect with no reload and no second tap', async ({
  app,
  page,
  studio,
}) => {
  await threeFacilities(studio);
  await page.context().setGeolocation(HERE);
  const change = await siteSettings(page, studio.url);
  await change({ geolocation: 'denied' });
  const asks = await recordAsks(page);
  await app.open('/', await studio.person());
  await expect(cards(page)).toHaveText(BY_NAME);
  await expect(page.getByText('blocked')).toBeHidden();

  await page.getByRole('button', { name: 'Sort by distance' }).click();
  await expect(page.getByText('blocked for this site. To allow it, use the icon')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeHidden();
  await saveScreenshots(page, 'discover-blocked');

  await change({ geolocation: 'granted' });
  await expect(cards(page)).toHaveText(BY_DISTANCE);
  await saveScreenshots(page, 'discover-nearest');

  const asksSoFar = asks.length;
  await change({ geolocation: 'prompt' });
  await expect(cards(page)).toHaveText(BY_NAME);
  await expect(page.getByRole('button', { name: 'Sort by distance' })).toBeVisible();
  expect(asks).toHaveLength(asksSoFar);
});

test('the list is there at once when the position never comes', async ({ app, page, studio }) => {
  await threeFacilities(studio);
  await page.context().grantPermissions(['geolocation']);
  await page.addInitScript(() => (navigator.geolocation.getCurrentPosition = () => {}));
  await app.open('/', await studio.person());
  await expect(cards(page)).toHaveText(BY_NAME);
  await expect(page.getByText('Finding your position')).toBeVisible();
  await page.clock.fastForward(5000);
  await expect(page.getByText('No position was found.')).toBeVisible();
  await expect(cards(page)).toHaveText(BY_NAME);
});

test('of 2,000 facilities the nearest comes first, and only a window of rows is drawn', async ({
  app,
  page,
  studio,
}) => {
  const { id } = await studio.facility({ name: 'Studio 2000', lat: 37.498, lng: 127.0276 });
  const row = await studio.db.selectFrom('facilities').selectAll().where('id', '=', id).executeTakeFirst();
  const others = Array.from({ length: 1999 }, (_, index) => {
    const name = `Studio ${String(index + 1).padStart(4, '0')}`;
    return { ...row, id: newId(), name, searchName: name.toLowerCase(), lat: 39.5 - index / 1000 };
  });
  for (const batch of inBatches(others)) await studio.db.insertInto('facilities').values(batch).execute();
  await page.context().setGeolocation(HERE);
  await page.context().grantPermissions(['geolocation']);
  await app.open('/', await studio.person());

  await expect(cards(page).first()).toContainText('Studio 2000');
  await cards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(page.getByText('Studio 1800')).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0] });
  expect(await page.getByText('No reviews yet').count()).toBeLessThan(250);
});
