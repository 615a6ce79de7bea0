import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { waitForScreen } from '../support/waitForScreen';

const GAP = 16;

/** Collects screens, and saves those taken since the last save side by side, in docs/screenshots. */
export function albumOf(page: Page) {
  let screens: Buffer[] = [];
  return {
    async take() {
      await expect(page.getByRole('heading', { level: 1 }).first()).toBeVisible();
      await expect(page.getByText('Saved', { exact: true })).toHaveCount(0);
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
      await page.mouse.move(0, 0);
      await waitForScreen(page);
      screens.push(await page.screenshot());
    },

    async save(name: string) {
      const join = { across: screens.length, shim: GAP, background: '#E0DCEA' };
      await (screens.length === 1 ? sharp(screens[0]) : sharp(screens, { join }))
        .webp({ quality: 80, effort: 6 })
        .toFile(`docs/screenshots/${name}.webp`);
      screens = [];
    },
  };
}
