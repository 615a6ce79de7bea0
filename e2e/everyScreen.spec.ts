import { fillIn, findLandmarks } from '../apps/server/src/testing/landmarks';
import { MEMBER, OPERATOR } from '../apps/server/src/sample/people';
import { expect, expectAccessible, saveScreenshots, test } from './support';
import { allScreens } from './support/screens';

test.use({
  sample: true,
  studioOptions: { services: { adminContacts: [OPERATOR.contact] } },
  contextOptions: { reducedMotion: 'reduce' },
});

for (const [who, account] of [
  ['owner', OPERATOR],
  ['member', MEMBER],
] as const) {
  test(`every ${who}’s screen opens from its address, and passes axe in light and dark`, async ({
    app,
    page,
    studio,
  }) => {
    test.setTimeout(400_000);
    const landmarks = await findLandmarks(await studio.person(OPERATOR), await studio.person(MEMBER));
    await app.open('/', await studio.person(account));
    const failures = [];
    page.on(
      'response',
      (response) => response.status() >= 400 && failures.push(`${response.status()} ${response.url()}`),
    );

    for (const { path, address } of allScreens().filter(({ as }) => as === who)) {
      await test.step(path, async () => {
        const url = fillIn(address, landmarks);
        await page.goto(url);
        await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
        await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
        expect.soft(new URL(page.url()).pathname).toBe(url.split('?')[0]);
        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme });
          await expectAccessible(page);
        }
        await saveScreenshots(page, path.replace(/\W+/g, '-'));
      });
    }
    expect(failures).toEqual([]);
  });
}
