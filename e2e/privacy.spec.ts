import { controls, expect, expectAccessible, saveScreenshots, test } from './support';

test('the privacy policy opens before and after signing in', async ({ app, page, studio }) => {
  async function openPolicy() {
    const [policy] = await Promise.all([
      page.context().waitForEvent('page'),
      controls(page).press('Privacy policy'),
    ]);
    await expect(policy.getByRole('heading', { name: 'What the server stores' })).toBeVisible();
    return policy;
  }
  await app.open('/');
  await saveScreenshots(page, 'sign-in-privacy');
  await (await openPolicy()).close();
  await app.open('/app/settings', await studio.person());
  const policy = await openPolicy();
  await expectAccessible(policy);
  await saveScreenshots(policy, 'privacy');
});
