import type { Locator, Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { expectAccessible } from './accessibility';
import { saveScreenshots } from './screenshots';

/** A string is the whole name. A pattern finds a part of one. */
type Name = string | RegExp;

const finders = (within: Page | Locator) => {
  const button = (name: Name) => within.getByRole('button', { name, exact: true });
  return {
    button,
    press: (name: Name) => button(name).click(),
    field: (name: Name) => within.getByRole('textbox', { name, exact: true }),
    /** A segment, a chip, or an option of an open picker. */
    choose: (name: Name) => within.getByRole('radio', { name, exact: true }).click(),
    alert: (words: Name) => within.getByRole('alert').filter({ hasText: words }),
    /** Covered screens stay mounted, so hidden text is left out. */
    text: (words: Name) => within.getByText(words).filter({ visible: true }),
  };
};

/** The page's controls, found as a screen reader names them. */
export function controls(page: Page) {
  const onPage = finders(page);
  const dialog = page.getByRole('dialog').last();
  return {
    ...onPage,
    dialog,
    inDialog: finders(dialog),
    title: (name: Name) => page.getByRole('heading', { level: 1, name }),

    /** Opens the picker with this label, and chooses the option that holds these words. */
    async pick(label: string, option: Name) {
      await onPage.press(new RegExp(`^${label}`));
      await dialog.getByRole('radio', { name: option }).click();
    },

    /** Presses a button that saves a file. */
    async download(name: Name) {
      const [file] = await Promise.all([page.waitForEvent('download'), onPage.press(name)]);
      return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
    },

    /** Checks the screen with axe, and saves its pictures if they are wanted. */
    async look(name: string) {
      await expectAccessible(page);
      await saveScreenshots(page, name);
    },
  };
}
