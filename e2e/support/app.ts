import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import { STAND_IN_CODE } from '../../apps/server/src/services/codeSender';
import type { Studio } from '../../apps/server/src/testing/studio';
import { CREDENTIALS_KEY } from './storageKeys';

export function driveApp(page: Page, studio: Studio) {
  const matchServerClock = () => page.clock.setSystemTime(studio.clock.now());

  return {
    page,

    /** Opens an address, already signed in as `person` if one is given. Whoever was signed in is forgotten. */
    async open(path = '/', person?: { token: string; refreshToken: string }) {
      await matchServerClock();
      if (person) {
        // Any page of the server's will do to reach its storage, and this one loads no script.
        await page.goto('/health');
        const tokens = { token: person.token, refreshToken: person.refreshToken };
        await page.evaluate(
          ([key, value]) => {
            localStorage.clear();
            sessionStorage.clear();
            localStorage.setItem(key, value);
          },
          [CREDENTIALS_KEY, JSON.stringify({ tokens })],
        );
      }
      await page.goto(path);
    },

    /** Signs in through the real screen. A new account is left at the question about its name. */
    async signIn({ contact, role }: { contact: string; role: string }, readCode = () => STAND_IN_CODE) {
      if (page.url() === 'about:blank') await this.open();
      await page.getByRole('textbox', { name: /phone|e-mail/i }).fill(contact);
      await page.getByRole('radio', { name: new RegExp(`^${role}`, 'i') }).click();
      await page.getByRole('button', { name: 'Send code' }).click();
      const code = page.getByRole('textbox', { name: 'Code' });
      await expect(code).toBeVisible();
      await code.fill(readCode());
      await page.getByRole('button', { name: 'Sign in', exact: true }).click();
      await expect(code).toBeHidden();
    },

    /** Moves the server's clock and this browser's together. */
    async setTime(instant: string | number) {
      studio.clock.set(instant);
      await matchServerClock();
    },
  };
}

export type App = ReturnType<typeof driveApp>;
