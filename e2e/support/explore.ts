// Presses every control of a Korean screen, and of each dialog that this opens, so that a test can look at what they show.
import type { Page } from '@playwright/test';
import { ROUTES } from '../../apps/server/src/features/routes';

const LEFT_ALONE = [
  // These close a dialog, leave the screen, or show the same thing for other days.
  ...['뒤로', '닫기', '취소', '완료', '계속 작성', '더 보기', '오늘', '년 월 일'],
  ...['이전 주', '다음 주', '이전 달', '다음 달'],
  // These change the device, even though the server is sent nothing.
  ...['결제', '로그아웃할까요 › 로그아웃', '시스템', '라이트', '다크', '보라', '청록', '로즈', '파랑'],
];

const READING_POSTS = ROUTES.filter(({ onlyReads }) => onlyReads).map(
  ({ path }) => new RegExp(`^${path.replace(/:\w+/g, '[^/]+')}$`),
);

const refuseWrites = (page: Page) =>
  page.route('**/*', (route) => {
    const { pathname } = new URL(route.request().url());
    const reads = route.request().method() === 'GET' || READING_POSTS.some((path) => path.test(pathname));
    return reads
      ? route.fallback()
      : route.fulfill({ status: 409, json: { code: 'test', message: '거절됨' } });
  });

/** As the browser's Forward button does, which spares starting the app anew. What a form holds is discarded. */
export const moveTo = (page: Page, url: string) =>
  page.evaluate(async (address) => {
    for (;;) {
      history.pushState(null, '', address);
      dispatchEvent(new PopStateEvent('popstate'));
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      const discard = document.querySelector<HTMLElement>('[aria-modal] [aria-label=나가기]');
      if (!discard) return;
      discard.click();
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
  }, url);

/**
 * Runs in the page: presses the next control of the top dialog or the screen, and says what came of it.
 * A dialog that has not been seen is reported first.
 */
async function pressNext({ done, seen }: { done: string[]; seen: string[] }) {
  const topDialog = () => [...document.querySelectorAll('[aria-modal]')].at(-1);
  const isShown = (element: Element) => element.checkVisibility({ visibilityProperty: true });
  const textOf = (element: Element) => element.ariaLabel ?? element.textContent;
  // What differs only in its names, figures and weekdays counts as one.
  const wordsOf = (text: string) =>
    text
      .replace(/.요일|\(.\)|오전|오후|[^가-힣]/g, ' ')
      .trim()
      .replace(/ +/g, ' ');
  const nameOf = (control: Element) => wordsOf(textOf(control));
  // A row of data has figures. Its style and its last word tell which kind of row it is.
  const rowKindOf = (control: Element) =>
    /\d/.test(textOf(control)) ? `${control.className} ${nameOf(control).slice(-2)}` : undefined;
  const frame = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  async function loaded() {
    while ([...document.querySelectorAll('[aria-label="불러오는 중"]')].some(isShown)) await frame();
  }

  await loaded();
  const dialog = topDialog();
  const words = dialog && wordsOf(dialog.textContent);
  if (dialog && !seen.includes(words)) return { opened: { title: dialog.ariaLabel, words } };

  const place = dialog ? `${wordsOf(dialog.ariaLabel)} › ` : '';
  // What shows another part of the screen comes after the buttons of this part.
  const control = (dialog ? ['button'] : ['button', 'switch', 'radio'])
    .flatMap((role) => [...(dialog ?? document).querySelectorAll<HTMLElement>(`[role=${role}]`)])
    .filter((one) => isShown(one) && !one.matches('[aria-disabled=true], [role=radio][aria-checked=true]'))
    .find((one) => ![nameOf(one), place + nameOf(one), rowKindOf(one)].some((key) => done.includes(key)));
  const labelled = (label: string) => dialog?.querySelector<HTMLElement>(`[aria-label=${label}]`);
  const pressed = control ?? labelled('나가기') ?? labelled('닫기');
  if (!pressed) return undefined;

  const [name, rowKind] = [place + nameOf(pressed), rowKindOf(pressed)];
  const { pathname, search } = location;
  const shown = !dialog && document.body.innerText;
  pressed.click();
  await frame();
  if (location.pathname !== pathname) return { name, rowKind, leftFrom: pathname + search };
  await loaded();
  return { name, hasChanged: shown && !topDialog() && document.body.innerText !== shown };
}

/**
 * Gives a function that goes through the current screen, and calls `look` at each new dialog and each change.
 * From now on the server is sent no write, so no press changes the studio.
 */
export async function explorer(page: Page, look: (name: string, isDialog: boolean) => Promise<void>) {
  await refuseWrites(page);
  const doneEverywhere = [...LEFT_ALONE];
  const seen = [];
  return async function explore(): Promise<void> {
    const doneHere = [];
    for (let steps = 0; steps < 200; steps += 1) {
      const step = await page.evaluate(pressNext, { done: [...doneEverywhere, ...doneHere], seen });
      if (!step) return;
      const { name, rowKind, leftFrom, opened, hasChanged } = step;
      if (opened) {
        seen.push(opened.words);
        await look(opened.title, true);
        continue;
      }
      (name.includes('›') || (leftFrom && !rowKind) ? doneEverywhere : doneHere).push(name);
      if (rowKind) doneHere.push(rowKind);
      if (leftFrom) await moveTo(page, leftFrom);
      if (hasChanged) await look(name, false);
    }
    throw new Error(`Pressing leads in a circle on ${page.url()}`);
  };
}
