import { controls, expect, test } from './support';

test('Escape closes the top dialog, the focus stays inside it, and comes back to the opener', async ({
  app,
  page,
  studio,
}) => {
  const { button, dialog, inDialog, look } = controls(page);
  await app.open('/app/levels', (await studio.facility()).owner);
  const opener = button('Add level').last();
  await opener.click();
  const name = dialog.getByRole('textbox').first();
  await expect(name).toBeFocused();
  await page.keyboard.type('Gold');

  await page.keyboard.press('Escape');
  await expect(inDialog.button('Discard')).toBeVisible();
  await look('dialog-over-dialog');
  for (let presses = 0; presses < 5; presses++) {
    await page.keyboard.press('Tab');
    await expect(dialog.locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(name).toBeFocused();
  await expect(name).toHaveValue('Gold');

  await page.keyboard.press('Escape');
  await inDialog.press('Discard');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(opener).toBeFocused();
});

test('a picker that is opened from a list page scrolls to its far options, and gives the focus back', async ({
  app,
  page,
  studio,
}) => {
  const { press, dialog, inDialog } = controls(page);
  await app.open('/app/staff', (await studio.facility()).owner);
  await press(/^Add .*manager/i);
  await inDialog.press(/^Country/);
  await dialog.getByRole('radio').first().hover();
  const far = dialog.getByRole('radio', { name: 'Canada' });
  await expect(async () => {
    await page.mouse.wheel(0, 200);
    await expect(far).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 10_000 });
  await far.click();
  await expect(inDialog.button(/^Country/)).toContainText('CA');
  await expect(inDialog.button(/^Country/)).toBeFocused();
});
