import sharp from 'sharp';
import { controls, expect, expectAccessible, LAPTOP, saveScreenshots, test } from './support';

test('an instructor corrects yesterday’s roster, and sees nobody else’s sessions', async ({
  app,
  page,
  studio,
}) => {
  const { button, press, choose, look } = controls(page);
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
  await expect(button(/Morning Flow/)).toBeVisible();
  await expect(button(/Boxing|New session/)).toHaveCount(0);
  await press(/Morning Flow/);
  await expect(button(/Ana Souza.*No-show/)).toBeVisible();
  await expect(button(/Edit session|Cancel session/)).toHaveCount(0);
  await look('roster');

  await press('Mark Ana Souza as attended');
  await expect(button(/Ana Souza.*By staff.*Attended/)).toBeVisible();

  await press(/Bo Chen/);
  await look('roster-entry');
  await press('Remove from roster');
  await press('Remove');
  await expect(button(/Bo Chen/)).toBeHidden();

  await press('Add member');
  await page.getByRole('searchbox').fill('지수');
  await choose(/김지수/);
  await expect(button(/김지수.*9 left.*Attended/)).toBeVisible();
  const passes = await studio.db.selectFrom('memberships').selectAll().orderBy('id').execute();
  expect(passes.map((pass) => pass.remainingSessions)).toEqual([9, 10, 9]);

  await app.open(`/app/sessions/${session.id}`, facility.owner);
  await press('Back');
  await expect(page).toHaveURL(/schedule$/);
});

test('an operator creates a weekly class, moves the rest of it, names a substitute and cancels', async ({
  app,
  page,
  studio,
}) => {
  const { button, press, field, choose, pick, alert, dialog, look } = controls(page);
  const facility = await studio.facility();
  const yoga = await facility.classType({ name: 'Morning Flow' });
  const mina = await facility.instructor({ name: 'Mina Park' });
  await facility.instructor({ name: 'Joon Kim' });
  await facility.session(yoga, { day: '2026-09-29', time: '09:00', instructorId: mina.id });
  const rows = button(/Morning Flow/);

  await app.open('/app/schedule', facility.owner);
  await press('New session');
  await field('Starts at').fill('0930');
  await pick('Instructor', 'Mina Park');
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await field('Until').fill('2026-09-30');
  await press('Add to schedule');
  await expect(alert('Mina Park already teaches')).toBeVisible();
  await look('session-form');
  await field('Starts at').fill('11');
  await press('Add to schedule');
  await choose('Month');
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
  await press('Edit session');
  await choose('This and following');
  await field('Date').fill('2026-09-23');
  await saveScreenshots(page, 'session-edit');
  await press('Save');
  await expect(dialog).toContainText('Ana Souza');
  await press('Save and cancel them');
  await expect(page.getByRole('status').filter({ hasText: '2 sessions changed' })).toBeVisible();

  await press(/Change instructor/);
  await choose('Joon Kim');
  await expect(page.getByRole('main')).toContainText('Joon Kim');
  await look('session');
  await press('Cancel session');
  await saveScreenshots(page, 'session-cancel');
  await press('Cancel this session');
  await expect(dialog).toContainText('Hand ₩25,000 back');
  await press('Done');
  await press('Back');
  await pick('Instructor', 'Joon Kim');
  await expect(rows).toHaveText([/Joon Kim.*Cancelled/]);

  await page.setViewportSize(LAPTOP);
  await pick('Instructor', 'All instructors');
  await choose('Week');
  await press('Next week');
  await press('Next week');
  const tile = page.getByRole('group', { name: 'Wed, Sep 30' }).getByRole('button', { name: '11:00–12:00' });
  await expect(tile).toBeVisible();
  await page.reload();
  await expect(tile).toBeVisible();
  await look('week');
});

test('an owner adds a photo, changes the terms, archives a pass and hands the facility over', async ({
  app,
  page,
  studio,
}) => {
  const { button, press, field, choose, dialog, inDialog, look } = controls(page);
  const facility = await studio.facility();
  await facility.manager({ name: 'Sam Cho' });
  await facility.passType([await facility.classType()]);
  await app.open('/app/dashboard', facility.owner);
  await press('Facility setup');

  const chooser = page.waitForEvent('filechooser');
  await press('Add photos');
  const buffer = await sharp({ create: { width: 640, height: 480, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  await (await chooser).setFiles({ name: 'room.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('img', { name: 'Photo 1' })).toHaveJSProperty('naturalWidth', 640);
  await look('facility-setup');

  await press(/Booking and house rules/);
  await field('Cancel window').fill('12');
  await field('Refund fee').fill('7.5');
  await look('policies');
  await press('Save');
  await expect(button(/Cancel until 12 h before · 7.5% refund fee/)).toBeVisible();

  await press(/^Details/);
  await field('Area or address').fill('Yeonnam-dong, Seoul');
  await press('Save');
  await expect(button(/Yeonnam-dong, Seoul · Asia\/Seoul · KRW/)).toBeVisible();
  await press(/^Opening hours/);
  await press(/Remove.*Sunday/);
  await press('Save');
  await expect(button(/Open 6 days a week/)).toBeVisible();

  await press(/Passes and classes/);
  await choose('Passes');
  await press(/10 sessions/);
  await page.getByRole('switch', { name: 'Archived' }).click();
  await press('Save');
  await expect(button(/10 sessions.*Archived/)).toBeVisible();
  await look('catalog');
  await press('Back');

  await press('Close facility');
  await expect(dialog).toContainText('Sessions to cancel');
  await saveScreenshots(page, 'close');
  await inDialog.press('Close facility');
  await press('Reopen facility');

  await press('Hand over to a manager');
  await choose(/Sam Cho/);
  await press('Make the offer');
  await press(/^Withdraw the offer.*Waiting for Sam Cho/);
  await expect(button('Hand over to a manager')).toBeVisible();
});

test('a second facility is made once, however often a failed attempt is repeated', async ({
  app,
  page,
  studio,
}) => {
  const { press, field, alert, title } = controls(page);
  const { owner } = await studio.facility();
  await app.open('/app/facility-setup', owner);
  await press('Add another facility');
  await field('Facility name').fill('Second Studio');
  await field('Area or address').fill('Busan');
  await press(/^Sports:/);
  await page.getByRole('checkbox', { name: 'Pilates' }).click();
  await press('Done');

  // First the request itself is lost, and then only the reading of the new profile that follows it.
  for (const lost of ['/facilities', '/me']) {
    await page.route(lost, (route) => route.abort());
    const failed = page.waitForEvent('requestfailed');
    await press('Create facility');
    await failed;
    await expect(alert("You're offline — try again")).toBeVisible();
    await expect(field('Facility name')).toHaveValue('Second Studio');
    await page.unroute(lost);
  }
  await press('Create facility');
  await expect(title('Dashboard')).toBeVisible();
  await expect(page.getByRole('main')).toContainText('Second Studio');
  expect((await owner.get('/me')).workplaces).toHaveLength(2);
});

test('each count on the dashboard opens its list', async ({ app, page, studio }) => {
  const { button, press, title } = controls(page);
  const facility = await studio.facility();
  const passType = await facility.passType([await facility.classType()]);
  await facility.pass(await facility.member({ name: 'Ana Souza', joinedAt: studio.clock.now() }), passType);
  await facility.pass(await facility.member({ name: 'Bo Chen' }), passType, { endsOn: '2026-09-20' });
  await app.open('/app/dashboard', facility.owner);

  for (const [count, member] of [
    [/^1 New members/, /Ana Souza/],
    [/^1 Expiring/, /Bo Chen/],
  ]) {
    await press(count);
    await expect(button(/Ana Souza|Bo Chen/)).toHaveText([member]);
    await page.getByRole('tab', { name: 'Dashboard' }).click();
  }
  for (const [count, list] of [
    [/^Open inquiries/, 'Inquiries'],
    [/^Unread notices/, 'Notices'],
  ]) {
    await press(count);
    await expect(title(list)).toBeVisible();
    await press('Back');
  }
  await expectAccessible(page);
});
