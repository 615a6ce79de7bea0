import { expect } from '@playwright/test';
import { STAND_IN_CODE } from '../../apps/server/src/services/codeSender';

export async function startKiosk(app, operator) {
  await app.open('/app/kiosk', operator);
  await app.page.getByRole('button', { name: 'Start kiosk' }).click();
  await expect(app.page.getByRole('button', { name: 'Check in' })).toBeVisible();
}

export async function enterDigits(page, digits: string) {
  for (const digit of digits) await page.getByRole('button', { name: digit, exact: true }).click();
  await page.getByRole('button', { name: 'Check in' }).click();
}

/** The code exactly as the member's screen draws it. */
export const photographCode = (page): Promise<Buffer> =>
  page.getByRole('img', { name: 'Your check-in QR code' }).screenshot();

export async function signInAtKiosk(page, contact: string) {
  await page.getByRole('button', { name: 'Staff sign-in' }).click();
  await page.getByRole('textbox', { name: /phone|e-mail/i }).fill(contact);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: 'Code' }).fill(STAND_IN_CODE);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}
