import type { Page } from '@playwright/test';

type Name = 'geolocation' | 'camera';
type Setting = 'granted' | 'denied' | 'prompt';

/** Changes the site's real permissions in Chromium, as its settings page would. An open page sees it at once. */
export async function siteSettings(page: Page, origin: string) {
  const { targetInfo } = await (await page.context().newCDPSession(page)).send('Target.getTargetInfo');
  const browser = await page.context().browser().newBrowserCDPSession();
  return async (settings: Partial<Record<Name, Setting>>) => {
    for (const [name, setting] of Object.entries(settings)) {
      const { browserContextId } = targetInfo;
      await browser.send('Browser.setPermission', {
        origin,
        browserContextId,
        permission: { name },
        setting,
      });
    }
  };
}

/** Records each call that makes a browser prompt, and lets it through. Call it before opening the page. */
export async function recordAsks(page: Page): Promise<string[]> {
  const asks: string[] = [];
  await page.exposeFunction('recordAsk', (name) => asks.push(name));
  await page.addInitScript(() => {
    for (const [owner, method, name] of [
      [window.Geolocation?.prototype, 'getCurrentPosition', 'geolocation'],
      [window.Geolocation?.prototype, 'watchPosition', 'geolocation'],
      [window.MediaDevices?.prototype, 'getUserMedia', 'camera'],
      [window.Notification, 'requestPermission', 'notifications'],
    ].filter(([owner]) => owner)) {
      const real = owner[method];
      owner[method] = function (...args) {
        window.recordAsk(name);
        return real.apply(this, args);
      };
    }
  });
  return asks;
}
