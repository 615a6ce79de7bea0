import { expect } from '@playwright/test';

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
