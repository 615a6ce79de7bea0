import { test as base, expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import { WEB_ROOT } from '../../apps/server/src/installation';
import { startStudio } from '../../apps/server/src/testing/studio';
import type { Studio, StudioOptions } from '../../apps/server/src/testing/studio';
import { driveApp } from './app';
import type { App } from './app';
import { sampleDatabase } from './sample';
import { watchForProblems } from './watch';

interface Fixtures {
  /** `test.use({ studioOptions: { now } })` changes how the server starts. */
  studioOptions: StudioOptions;
  /** `test.use({ sample: true })` starts from the sample studio, not from nothing. */
  sample: boolean;
  /** This test's own server, listening on loopback, with the same builders as the API tests. */
  studio: Studio & { url: string };
  /** Other servers of the test's own that the browser may visit. */
  otherOrigins: string[];
  /** Drives the app in `page`. */
  app: App;
  /** Opens another browser that shares nothing with the first, such as the kiosk's tablet. */
  anotherDevice: () => Promise<App>;
}

async function watched(page: Page, studio: Fixtures['studio'], otherOrigins: string[] = []) {
  const problems = watchForProblems(page.context(), [studio.url, ...otherOrigins]);
  await page.clock.setSystemTime(studio.clock.now());
  return problems;
}

export const test = base.extend<Fixtures>({
  studioOptions: [{}, { option: true }],
  sample: [false, { option: true }],
  otherOrigins: [[], { option: true }],

  studio: async ({ studioOptions, sample }, use) => {
    const seeded = sample ? await sampleDatabase(studioOptions.now) : undefined;
    const studio = await startStudio({ webRoot: WEB_ROOT, address: seeded?.address, ...studioOptions });
    const url = await studio.app.listen({ host: '127.0.0.1', port: 0 });
    await use({ ...studio, url });
    studio.app.server.closeAllConnections();
    await studio.close();
    await seeded?.drop();
  },

  baseURL: ({ studio }, use) => use(studio.url),

  page: async ({ page, studio, otherOrigins }, use) => {
    const problems = await watched(page, studio, otherOrigins);
    await use(page);
    expect(problems, 'problems in the browser').toEqual([]);
  },

  app: ({ page, studio }, use) => use(driveApp(page, studio)),

  anotherDevice: async ({ browser, studio }, use) => {
    const devices: { page: Page; problems: string[] }[] = [];
    await use(async () => {
      const page = await browser.newPage();
      devices.push({ page, problems: await watched(page, studio) });
      return driveApp(page, studio);
    });
    await Promise.all(devices.map(({ page }) => page.close()));
    expect(
      devices.flatMap(({ problems }) => problems),
      'problems in the other browsers',
    ).toEqual([]);
  },
});

export { expect };
export { expectAccessible } from './accessibility';
export { controls } from './controls';
export { saveScreenshots } from './screenshots';
export { LAPTOP } from './viewports';
