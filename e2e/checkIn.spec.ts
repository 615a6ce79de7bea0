import { HOUR, MINUTE } from '@facility/domain/calendar';
import { expect, expectAccessible, LAPTOP, saveScreenshots } from './support';
import { testWithCamera as test } from './support/camera';
import { enterDigits, photographCode, signInAtKiosk, startKiosk } from './support/kiosk';
import { recordAsks, siteSettings } from './support/permissions';

/** A class in 20 minutes, with Mina booked on it. */
async function classSoon(studio, name = 'Han River Yoga') {
  const facility = await studio.facility({ name });
  const yoga = await facility.classType({ name: 'Morning Flow' });
  const session = await facility.session(yoga, { startsAt: studio.clock.now() + 20 * MINUTE });
  const passType = await facility.passType([yoga]);
  async function attendee(name, contact) {
    const member = await facility.member({ name, contact });
    const { id } = await facility.booking(await facility.pass(member, passType), session);
    return {
      ...member,
      codePath: `/app/bookings/${id}/check-in`,
      code: async () => (await member.get(`/bookings/${id}/code`)).code,
      stored: () => studio.db.selectFrom('bookings').selectAll().where('id', '=', id).executeTakeFirst(),
    };
  }
  return { facility, attendee, mina: await attendee('Mina Park', '+821011115678') };
}

test('acceptance 8: the last four digits check a member in', async ({ app, page, studio }) => {
  const { facility, mina } = await classSoon(studio);
  const asks = await recordAsks(page);
  await app.open('/app/kiosk', facility.owner);
  await expect(page.getByRole('button', { name: 'Start kiosk' })).toBeVisible();
  await saveScreenshots(page, 'kiosk-setup');
  await page.getByRole('button', { name: 'Start kiosk' }).click();
  await expect(page.getByRole('button', { name: 'Scan QR code' })).toBeVisible();
  await expectAccessible(page);
  await saveScreenshots(page, 'kiosk');

  await enterDigits(page, '5678');
  await expect(page.getByRole('status')).toContainText('Welcome, M**a P**k');
  expect(await mina.stored()).toMatchObject({ status: 'attended', checkInMethod: 'last4' });
  await saveScreenshots(page, 'kiosk-welcome');
  await page.clock.fastForward(5000);
  await expect(page.getByText('M**a P**k')).toBeHidden();
  expect(asks).toEqual([]);

  await signInAtKiosk(page, facility.owner.contact);
  await expect
    .poll(() => studio.db.selectFrom('tokens').selectAll().where('kind', '=', 'kiosk').execute())
    .toEqual([]);
});

test('the kiosk holds no staff token, outlasts a reload, and only its staff can end it', async ({
  app,
  page,
  studio,
}) => {
  const { facility } = await classSoon(studio);
  const manager = await facility.manager();
  await startKiosk(app, manager);
  const stored = await page.evaluate(() => JSON.stringify({ ...localStorage, ...sessionStorage }));
  for (const secret of [manager.token, manager.refreshToken]) expect(stored).not.toContain(secret);

  await page.goto('/app/members');
  await signInAtKiosk(page, '+821099990000');
  await expect(page.getByRole('alert')).toContainText('Only this facility’s staff');
  await expectAccessible(page);
  await saveScreenshots(page, 'kiosk-leaving');
  await page.getByRole('button', { name: 'Back to kiosk' }).click();

  await studio.db.updateTable('facilities').set({ name: 'Riverside Yoga' }).execute();
  await page.clock.fastForward(MINUTE);
  await expect(page.getByRole('heading', { name: 'Riverside Yoga' })).toBeVisible();
  await facility.owner.delete(`${facility.path}/managers/${manager.id}`);
  await enterDigits(page, '5678');
  await expect(page.getByText('This kiosk has stopped')).toBeVisible();
  await saveScreenshots(page, 'kiosk-stopped');

  await studio.db.updateTable('users').set({ role: 'consumer' }).execute();
  await signInAtKiosk(page, facility.owner.contact);
  await expect(page.getByRole('tab', { name: 'Settlement' })).toBeVisible();
});

test('shared digits, a keyboard scanner, bad codes and no network', async ({ app, page, studio }) => {
  const { facility, attendee, mina } = await classSoon(studio);
  const minsu = await attendee('김민수', '+821022225678');
  const elsewhere = await classSoon(studio, 'Across Town');
  await page.setViewportSize(LAPTOP);
  await startKiosk(app, facility.owner);
  const scan = (code) => page.keyboard.type(`${code}\n`);

  await enterDigits(page, '5678');
  await expect(page.getByRole('button', { name: 'M**a P**k' })).toBeVisible();
  await saveScreenshots(page, 'kiosk-choose');
  await page.getByRole('button', { name: '김*수' }).click();
  await expect(page.getByRole('status')).toContainText('Welcome, 김*수');
  expect([(await minsu.stored()).status, (await mina.stored()).status]).toEqual(['attended', 'reserved']);

  const code = await mina.code();
  await scan(code.slice(0, -1) + (code.endsWith('0') ? '1' : '0'));
  await expect(page.getByRole('alert')).toContainText('not genuine');
  await scan(await elsewhere.mina.code());
  await expect(page.getByRole('alert')).toContainText('another facility');

  await page.context().setOffline(true);
  await scan(code);
  await expect(page.getByRole('alert')).toHaveText("You're offline — try again");
  await page.context().setOffline(false);
  // Someone walked away from a digit, which also left the focus on its key.
  await page.getByRole('button', { name: '7', exact: true }).click();
  expect((await mina.stored()).status).toBe('reserved');
  await scan(code);
  await expect(page.getByRole('status')).toContainText('Welcome, M**a P**k');
  await scan(code);
  await expect(page.getByRole('alert')).toContainText('already checked in');
});

test('a picture of the member’s screen checks them in once, with a decoder that we serve', async ({
  app,
  page,
  studio,
  anotherDevice,
  holdUp,
}) => {
  const { facility, mina } = await classSoon(studio);
  const phone = await anotherDevice();
  await phone.page.clock.setSystemTime(studio.clock.now() - 7 * HOUR);
  await phone.open(mina.codePath, mina);
  await holdUp(await photographCode(phone.page));
  await saveScreenshots(phone.page, 'check-in-code');

  const paths = [];
  page.on('request', (request) => paths.push(new URL(request.url()).pathname));
  const asks = await recordAsks(page);
  const allow = await siteSettings(page, studio.url);
  await allow({ camera: 'granted' });
  await startKiosk(app, facility.owner);
  await expect(page.getByRole('button', { name: 'Scan QR code' })).toBeVisible();
  expect(asks).toEqual([]);
  await page.getByRole('button', { name: 'Scan QR code' }).click();

  await expect(page.getByRole('status')).toContainText('Welcome, M**a P**k');
  await saveScreenshots(page, 'kiosk-camera');
  expect(await mina.stored()).toMatchObject({ status: 'attended', checkInMethod: 'qr' });
  // The code is still in front of the camera when the kiosk has cleared itself.
  await expect(page.getByRole('status')).toBeHidden();
  expect(paths.filter((path) => path === '/checkin')).toHaveLength(1);
  expect(paths.filter((path) => path.endsWith('.wasm'))).toHaveLength(1);
  await expect(phone.page.getByText('You’re checked in')).toBeVisible();
});

test('acceptance 9: a code shown 90 seconds ago is rejected as expired', async ({
  app,
  page,
  studio,
  anotherDevice,
  holdUp,
}) => {
  const { facility, mina } = await classSoon(studio);
  const phone = await anotherDevice();
  await phone.open(mina.codePath, mina);
  await holdUp(await photographCode(phone.page));
  studio.clock.advance(90_000);

  await page.context().grantPermissions(['camera']);
  await startKiosk(app, facility.owner);
  await page.getByRole('button', { name: 'Scan QR code' }).click();
  await expect(page.getByRole('alert')).toContainText('This code has expired');
  expect((await mina.stored()).status).toBe('reserved');

  // Meanwhile the member's screen has renewed itself.
  await page.getByRole('button', { name: 'Stop camera' }).click();
  await Promise.all([phone.page.waitForResponse(/\/code$/), phone.page.clock.fastForward(10_000)]);
  await holdUp(await photographCode(phone.page));
  await page.getByRole('button', { name: 'Scan QR code' }).click();
  await expect(page.getByRole('status')).toContainText('Welcome');
});

test('a code that cannot be renewed is taken down before it lapses', async ({ app, page, studio }) => {
  const { mina } = await classSoon(studio);
  await app.open(mina.codePath, mina);
  const picture = page.getByRole('img', { name: 'Your check-in QR code' });
  await expect(picture).toBeVisible();
  await expectAccessible(page);
  await page.context().setOffline(true);
  await page.clock.fastForward(55_000);
  await expect(page.getByText("You're offline — try again")).toBeVisible();
  await expect(picture).toBeHidden();
  await expect(page.getByText('Enter 5678')).toBeVisible();
  await page.context().setOffline(false);
  await expect(picture).toBeVisible();
});
