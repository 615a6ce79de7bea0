import { expect, expectAccessible, saveScreenshots, test } from './support';

test('sign-in explains bad input, then opens the address that was asked for', async ({ app, page }) => {
  await app.open('/app/settings/profile');
  const contact = page.getByRole('textbox', { name: 'Phone or e-mail' });
  await contact.fill('010-1234-5678');
  await contact.press('Enter');
  await expect(page.getByRole('alert')).toContainText('not a phone number in US');
  await saveScreenshots(page, 'sign-in');
  await page.getByRole('button', { name: 'Country: US' }).click();
  await page.getByRole('searchbox').fill('south kor');
  await saveScreenshots(page, 'picker');
  await page.getByRole('radio', { name: 'South Korea' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();

  const code = page.getByRole('textbox', { name: 'Code' });
  await code.fill('123456');
  await code.press('Enter');
  await expect(page.getByRole('alert')).toContainText('code');
  await code.fill('000000');
  await code.press('Enter');
  await page.getByRole('textbox', { name: 'Name' }).fill('Sol Han');

  await page.getByRole('button', { name: 'E-mail' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(' Sol@Example.com ');
  await page.getByRole('button', { name: 'Send code' }).click();
  await code.fill('000000');
  await page.getByRole('button', { name: 'Verify' }).click();
  await expect(page.getByRole('button', { name: /sol@example.com/ })).toBeVisible();
  await saveScreenshots(page, 'profile');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('button', { name: /Sol Han/ })).toContainText(
    '+82 10 1234 5678 · sol@example.com',
  );
});

test('availability takes times as typed, and Back asks before losing them', async ({ app, page, studio }) => {
  const person = await studio.person();
  await app.open('/app/settings', person);
  await page.getByRole('button', { name: 'My availability' }).click();
  await page.getByRole('button', { name: 'Add hours on Tuesday' }).click();
  await page.getByRole('textbox', { name: 'Tuesday from' }).fill('6:30pm');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(/^The end must be after the start/)).toBeVisible();
  await page.getByRole('textbox', { name: 'Tuesday until' }).fill('1am');
  await expect(page.getByText('Ends the next morning.')).toBeVisible();
  await saveScreenshots(page, 'availability');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.goBack();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page).toHaveURL(/availability$/);

  await page.getByRole('textbox', { name: 'Tuesday until' }).fill('2100');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page).toHaveURL(/settings$/);
  expect((await person.get('/me')).availability).toEqual([{ weekday: 2, start: '18:30', end: '21:00' }]);
});

test('appearance and role outlast a reload, and signing out leaves nothing personal', async ({
  app,
  page,
  studio,
}) => {
  const { owner } = await studio.facility();
  await app.open('/app/settings', owner);
  await saveScreenshots(page, 'settings');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Appearance' }).click();
  await page.getByRole('radio', { name: 'Teal' }).click();
  await saveScreenshots(page, 'appearance');
  await page.getByRole('radio', { name: 'Dark' }).press('Space');
  await expect(page).toHaveTitle('Appearance · Facility Booking');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Role' }).click();
  await page.getByRole('radio', { name: /^Instructor/ }).click();
  await expect(page.getByText('No facility has added you yet')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('tab')).toHaveText(['Home', 'Settings']);
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(17, 16, 24)');
  await saveScreenshots(page, 'no-facility');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  const kept = await page.evaluate(() => JSON.stringify(localStorage));
  for (const personal of [owner.token, owner.name, owner.contact]) expect(kept).not.toContain(personal);
  expect((await owner.try.get('/me')).status).toBe(401);
});

test('deleting an account first shows what will be lost, and an owner is stopped', async ({
  app,
  page,
  studio,
}) => {
  const facility = await studio.facility();
  const yoga = await facility.classType();
  const member = await facility.member();
  await facility.booking(
    await facility.pass(member, await facility.passType([yoga])),
    await facility.session(yoga),
  );
  const deleteButton = page.getByRole('button', { name: 'Delete my account' });

  await app.open('/app/settings/delete-account', facility.owner);
  await expect(deleteButton).toBeDisabled();
  await expect(page.getByText('First hand Test Studio to a manager')).toBeVisible();

  await app.open('/app/settings/delete-account', member);
  await expect(page.getByText('Test Studio · 9 sessions left · until Dec 13, 2026')).toBeVisible();
  await expect(page.getByText('1 upcoming booking will be cancelled')).toBeVisible();
  await saveScreenshots(page, 'delete-account');
  await deleteButton.click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  expect((await member.try.get('/me')).status).toBe(401);
});
