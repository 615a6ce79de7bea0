import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { waitForScreen } from './waitForScreen';

/** Fails, naming each element at fault, if the current screen breaks WCAG 2.1 A or AA. */
export async function expectAccessible(page: Page): Promise<void> {
  // Text that is still fading in would fail the contrast rule.
  await waitForScreen(page);
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, so axe needs no second page to gather its results in.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  const problems = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`),
  );
  expect(problems, 'accessibility problems').toEqual([]);
}
