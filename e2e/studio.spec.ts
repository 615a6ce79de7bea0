import sharp from 'sharp';
import { expect, expectAccessible, LAPTOP, saveScreenshots, test } from './support';

const press = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' }).click();
const type = (page, name, text) => page.getByRole('textbox', { name }).fill(text);
const title = (page, name) => page.getByRole('heading', { level: 1, name });

async function pick(page, label, option) {
  await press(page, new RegExp(`^${label}:`));
  await page.getByRole('dialog').getByRole('radio', { name: option }).click();
}

async function review(page, name) {
  await expectAccessible(page);
  await saveScreenshots(page, name);
}

test('acceptance 2: a new operator follows the checklist, and the session shows by day, week and month', async ({
  app,
  page,
  studio,
}) => {
  await app.signIn({ contact: 'owner@example.com', role: 'operator' });

  await type(page, 'Facility name', 'Riverside Yoga');
  await type(page, 'Area or address', 'Mapo-gu, Seoul');
  await press(page, /^Sports:/);
  await page.getByRole('checkbox', { name: 'Yoga' }).click();
  await press(page, 'Done');
  await press(page, /^Time zone:/);
  await page.getByRole('searchbox').fill('korean');
  await page.getByRole('radio', { name: 'Asia/Seoul' }).click();
  await pick(page, 'Currency', 'KRW');
  await review(page, 'new-facility');
  await press(page, 'Create facility');
  await expect(page.getByRole('progressbar', { name: '1 of 5 done' })).toBeVisible();
  await review(page, 'checklist');

  await press(page, /Add a class type/);
  await type(page, 'Name', 'Morning Flow');
  await type(page, 'Capacity', '12');
  await review(page, 'class-type');
  await press(page, 'Save');

  await press(page, /Add a one-time pass/);
  await type(page, 'Name', 'Drop-in');
  await type(page, 'Price', '25,000');
  await review(page, 'pass-type');
  await press(page, 'Save');

  await press(page, /Add an instructor/);
  await type(page, 'Name', 'Mina Park');
  await type(page, /^Base/, '1,000,000');
  await type(page, /group class/i, '20,000');
  await press(page, 'Add instructor');

  await expect(page.getByRole('progressbar', { name: '4 of 5 done' })).toBeVisible();
  await press(page, /Schedule a session/);
  await type(page, 'Date', '2026.9.16');
  await type(page, 'Starts at', '7pm');
  await type(page, 'Capacity', '2');
  await press(page, 'Add to schedule');

  for (const [view, landmark] of [
    ['Day', page.getByRole('button', { name: 'Sunday, September 20, 2026' })],
    ['Week', page.getByText('Sep 14 – Sep 20, 2026')],
    ['Month', page.getByRole('button', { name: 'Wednesday, September 30, 2026' })],
  ]) {
    await page.getByRole('radio', { name: view }).click();
    await expect(landmark).toBeVisible();
    await expect(
      page.getByRole('button', { name: /Morning Flow.*19:00–20:00.*Mina Park.*0\/2 booked/ }),
    ).toBeVisible();
  }
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await expect(page.getByRole('heading', { name: 'Today’s sessions' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Setup checklist' })).toBeHidden();
  expect(await studio.db.selectFrom('passTypes').selectAll().execute()).toMatchObject([
    { kind: 'oneTime', price: 25_000 },
  ]);
  expect(await studio.db.selectFrom('payRules').selectAll().orderBy('kind').execute()).toMatchObject([
    { kind: 'base', amount: 1_000_000 },
    { kind: 'perGroupClass', amount: 20_000 },
  ]);
});

test('an instructor corrects yesterday’s roster, and sees nobody else’s sessions', async ({
  app,
  page,
  studio,
}) => {
  const facility = await studio.facility();
  const yoga = await facility.classType({ name: 'Morning Flow' });
  const mina = await facility.instructor({ name: 'Mina Park' });
  const session = await facility.session(yoga, { day: '2026-09-14', instructorId: mina.id });
  await facility.session(await facility.classType({ name: 'Boxing' }), { day: '2026-09-14' });
  const tenPass = await facility.passType([yoga]);
  const passFor = async (name) =>
    facility.pass(await facility.member({ name }), tenPass, { startsOn: '2026-09-01' });
  await facility.booking(await passFor('Ana Souza'), session);
  await facility.booking(await passFor('Bo Chen'), session, { status: 'attended', checkInMethod: 'qr' });
  await passFor('김지수');

  await app.open('/app/schedule?day=2026-09-14', mina);
  await expect(page.getByRole('button', { name: /Morning Flow/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Boxing|New session/ })).toHaveCount(0);
  await press(page, /Morning Flow/);
  await expect(page.getByRole('button', { name: /Ana Souza.*No-show/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Edit session|Cancel session/ })).toHaveCount(0);
  await review(page, 'roster');

  await press(page, 'Mark Ana Souza as attended');
  await expect(page.getByRole('button', { name: /Ana Souza.*By staff.*Attended/ })).toBeVisible();

  await press(page, /Bo Chen/);
  await review(page, 'roster-entry');
  await press(page, 'Remove from roster');
  await press(page, 'Remove');
  await expect(page.getByRole('button', { name: /Bo Chen/ })).toBeHidden();

  await press(page, 'Add member');
  await page.getByRole('searchbox').fill('지수');
  await page.getByRole('radio', { name: '김지수' }).click();
  await expect(page.getByRole('button', { name: /김지수.*9 left.*Attended/ })).toBeVisible();
  const passes = await studio.db.selectFrom('memberships').selectAll().orderBy('id').execute();
  expect(passes.map((pass) => pass.remainingSessions)).toEqual([9, 10, 9]);
});

test('an operator creates a weekly class, moves the rest of it, names a substitute and cancels', async ({
  app,
  page,
  studio,
}) => {
  const facility = await studio.facility();
  const yoga = await facility.classType({ name: 'Morning Flow' });
  const mina = await facility.instructor({ name: 'Mina Park' });
  await facility.instructor({ name: 'Joon Kim' });
  await facility.session(yoga, { day: '2026-09-29', time: '09:00', instructorId: mina.id });
  const rows = page.getByRole('button', { name: /Morning Flow/ });

  await app.open('/app/schedule', facility.owner);
  await press(page, 'New session');
  await type(page, 'Starts at', '0930');
  await pick(page, 'Instructor', 'Mina Park');
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await type(page, 'Until', '2026-09-30');
  await press(page, 'Add to schedule');
  await expect(page.getByRole('alert').filter({ hasText: 'Mina Park already teaches' })).toBeVisible();
  await review(page, 'session-form');
  await type(page, 'Starts at', '11');
  await press(page, 'Add to schedule');
  await page.getByRole('radio', { name: 'Month' }).click();
  await expect(rows).toHaveCount(4);

  const [, second] = await studio.db.selectFrom('sessions').selectAll().orderBy('startsAt').execute();
  const ana = await facility.member({ name: 'Ana Souza' });
  await facility.booking(
    await facility.pass(ana, await facility.passType([yoga]), { endsOn: '2026-09-22' }),
    second,
  );
  const dropIn = await facility.passType([yoga], { kind: 'oneTime' });
  await facility.booking(
    await facility.pass(await facility.member({ name: 'Bo Chen' }), dropIn, { startsOn: '2026-09-22' }),
    second,
  );
  await rows.nth(1).click();
  await press(page, 'Edit session');
  await page.getByRole('radio', { name: 'This and following' }).click();
  await type(page, 'Date', '2026-09-23');
  await saveScreenshots(page, 'session-edit');
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('Ana Souza');
  await press(page, 'Save and cancel them');
  await expect(page.getByRole('status').filter({ hasText: '2 sessions changed.' })).toBeVisible();

  await press(page, /Change instructor/);
  await page.getByRole('radio', { name: 'Joon Kim' }).click();
  await expect(page.getByRole('main')).toContainText('Joon Kim');
  await review(page, 'session');
  await press(page, 'Cancel session');
  await saveScreenshots(page, 'session-cancel');
  await press(page, 'Cancel this session');
  await expect(page.getByRole('dialog')).toContainText('Hand ₩25,000 back');
  await press(page, 'Done');
  await press(page, 'Back');
  await pick(page, 'Instructor', 'Joon Kim');
  await expect(rows).toHaveText([/Joon Kim.*Cancelled/]);

  await page.setViewportSize(LAPTOP);
  await pick(page, 'Instructor', 'All instructors');
  await page.getByRole('radio', { name: 'Week' }).click();
  await press(page, 'Next week');
  await press(page, 'Next week');
  await expect(page.getByRole('group', { name: 'Wed, Sep 30' })).toContainText('11:00–12:00');
  await expectAccessible(page);
});

test('an owner adds a photo, changes the terms, archives a pass and hands the facility over', async ({
  app,
  page,
  studio,
}) => {
  const facility = await studio.facility();
  await facility.manager({ name: 'Sam Cho' });
  await facility.passType([await facility.classType()]);
  await app.open('/app/dashboard', facility.owner);
  await press(page, 'Facility setup');

  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Add photos');
  const buffer = await sharp({ create: { width: 640, height: 480, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  await (await chooser).setFiles({ name: 'room.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('img', { name: 'Photo 1' })).toHaveJSProperty('naturalWidth', 640);
  await review(page, 'facility-setup');

  await press(page, /Cancelling and house rules/);
  await type(page, 'Cancel window', '12');
  await type(page, 'Refund fee', '7.5');
  await review(page, 'policies');
  await press(page, 'Save');
  await expect(
    page.getByRole('button', { name: /Cancel until 12 h before · 7.5% refund fee/ }),
  ).toBeVisible();

  await press(page, /^Details/);
  await type(page, 'Area or address', 'Yeonnam-dong, Seoul');
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: /Yeonnam-dong, Seoul · Asia\/Seoul · KRW/ })).toBeVisible();
  await press(page, /^Opening hours/);
  await press(page, /Remove.*Sunday/);
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: /Open 6 days a week/ })).toBeVisible();

  await press(page, /Passes and classes/);
  await page.getByRole('radio', { name: 'Passes' }).click();
  await press(page, /10 sessions/);
  await page.getByRole('switch', { name: 'Archived' }).click();
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: /10 sessions.*Archived/ })).toBeVisible();
  await review(page, 'catalog');
  await press(page, 'Back');

  await press(page, 'Close facility');
  await expect(page.getByRole('dialog')).toContainText('Sessions to cancel');
  await saveScreenshots(page, 'close');
  await page.getByRole('dialog').getByRole('button', { name: 'Close facility' }).click();
  await press(page, 'Reopen facility');

  await press(page, 'Hand over to a manager');
  await page.getByRole('radio', { name: 'Sam Cho' }).click();
  await press(page, 'Hand over');
  await expect(page.getByRole('status').filter({ hasText: 'Sam Cho now owns' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Close facility' })).toBeHidden();

  await press(page, 'Add another facility');
  await type(page, 'Facility name', 'Second Studio');
  await type(page, 'Area or address', 'Busan');
  await press(page, /^Sports:/);
  await page.getByRole('checkbox', { name: 'Pilates' }).click();
  await press(page, 'Done');
  await press(page, 'Create facility');
  await expect(title(page, 'Dashboard')).toBeVisible();
  await expect(page.getByRole('main')).toContainText('Second Studio');
});

test('each count on the dashboard opens its list', async ({ app, page, studio }) => {
  const facility = await studio.facility();
  const passType = await facility.passType([await facility.classType()]);
  await facility.pass(await facility.member({ name: 'Ana Souza', joinedAt: studio.clock.now() }), passType);
  await facility.pass(await facility.member({ name: 'Bo Chen' }), passType, { endsOn: '2026-09-20' });
  await app.open('/app/dashboard', facility.owner);

  for (const [count, member] of [
    [/^1 New members/, /Ana Souza/],
    [/^1 Expiring/, /Bo Chen/],
  ]) {
    await press(page, count);
    await expect(page.getByRole('button', { name: /Ana Souza|Bo Chen/ })).toHaveText([member]);
    await page.getByRole('tab', { name: 'Dashboard' }).click();
  }
  for (const [count, list] of [
    [/^Open inquiries/, 'Inquiries'],
    [/^Unread notices/, 'Notices'],
  ]) {
    await press(page, count);
    await expect(title(page, list)).toBeVisible();
    await press(page, 'Back');
  }
  await expectAccessible(page);
});
