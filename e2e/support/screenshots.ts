import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { waitForScreen } from './waitForScreen';
import { LAPTOP, PHONE } from './viewports';

const GAP = 16;

/**
 * When SCREENSHOTS names a folder, saves the current screen there at phone and laptop width, light and dark:
 * four files, and `<name>.png` with all four on one sheet. Otherwise it does nothing, and costs no time.
 */
export async function saveScreenshots(page: Page, name: string): Promise<void> {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  await mkdir(folder, { recursive: true });
  const viewportBefore = page.viewportSize() ?? PHONE;
  const wasDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);

  const tiles = [];
  for (const [device, viewport, left] of [
    ['phone', PHONE, 0],
    ['laptop', LAPTOP, PHONE.width + GAP],
  ] as const) {
    await page.setViewportSize(viewport);
    for (const [colorScheme, top] of [
      ['light', 0],
      ['dark', PHONE.height + GAP],
    ] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForScreen(page);
      const input = await page.screenshot({ scale: 'css' });
      await writeFile(join(folder, `${name}-${device}-${colorScheme}.png`), input);
      tiles.push({ input, left, top });
    }
  }
  const sheet = { width: PHONE.width + GAP + LAPTOP.width, height: 2 * PHONE.height + GAP };
  await sharp({ create: { ...sheet, channels: 3, background: 'gray' } })
    .composite(tiles)
    .toFile(join(folder, `${name}.png`));

  await page.setViewportSize(viewportBefore);
  await page.emulateMedia({ colorScheme: wasDark ? 'dark' : 'light' });
  await waitForScreen(page);
}
