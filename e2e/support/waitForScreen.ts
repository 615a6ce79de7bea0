import type { Page } from '@playwright/test';

/** Waits until the page stops changing, or three seconds if it never does (a spinner, a countdown). */
export async function waitForScreen(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    const started = performance.now();
    let changed = started;
    const observer = new MutationObserver(() => (changed = performance.now()));
    observer.observe(document.body, {
      attributes: true,
      characterData: true,
      childList: true,
      subtree: true,
    });
    while (performance.now() - changed < 150 && performance.now() - started < 3000) {
      await new Promise(requestAnimationFrame);
      // A CSS animation changes no element.
      if (document.getAnimations().some(({ playState }) => playState === 'running'))
        changed = performance.now();
    }
    observer.disconnect();
  });
}
