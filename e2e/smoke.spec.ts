import { expect, expectAccessible, saveScreenshots, test } from './support';

test('a person signs in, and a second device has a session of its own', async ({
  app,
  page,
  studio,
  anotherDevice,
}) => {
  const { owner } = await studio.facility();
  await app.open();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expectAccessible(page);
  await saveScreenshots(page, 'sign-in');

  await app.signIn(owner);
  await expect(page.getByRole('tab', { name: 'Settlement' })).toBeVisible();

  const second = await anotherDevice();
  await second.open('/', await studio.person({ role: 'consumer' }));
  await expect(second.page.getByRole('tab', { name: 'Discover' })).toBeVisible();
  await expect(second.page.getByRole('tab', { name: 'Settlement' })).toBeHidden();
});
