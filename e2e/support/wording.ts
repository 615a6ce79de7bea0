import { CURRENCIES } from '@facility/domain/money';
import type { Page } from '@playwright/test';
import type { Studio } from '../../apps/server/src/testing/studio';
import { waitForScreen } from './waitForScreen';

/** Columns that hold what people typed, which stays in the language that they typed it in. */
const TYPED =
  /^(name|title|body|text|label|reason|bio|description|areaText|houseRules|notes|fileName|bank|holder)$/;
/** What Korean writes in Latin letters too. */
const LATIN_IN_KOREAN =
  /Facility Booking|English|\S+@\S+|https?:\S+|\b(ID|QR|PDF|CSV|XLSX|ZIP|Excel|PT|USB|JPEG|PNG|WebP|KRW?|GMT)\b|(?<=\d ?)(KB|MB|km|m)\b/g;
/** A file's name, a time zone's id, and a currency's code and sign. */
const CODES = new RegExp(
  [
    /\S+\.(csv|xlsx|pdf|zip)\b/.source,
    /\b(Africa|America|Asia|Europe)\/[\w -]+/.source,
    `\\b(${CURRENCIES.join('|')})\\b( \\(\\S+\\))?`,
  ].join('|'),
  'g',
);
/** A masked name, or the initials in an avatar. */
const PART_OF_A_NAME = /\S*\*\S*|^\p{Lu}{1,2}$/gu;

/** Everything that people have typed into this studio, longest first. */
export async function typedInto({ db }: Studio, more: string[] = []): Promise<string[]> {
  const typed = new Set(more);
  for (const table of await db.introspection.getTables()) {
    for (const { name } of table.columns.filter((column) => TYPED.test(column.name))) {
      const rows = await db.selectFrom(table.name).select(name).distinct().execute();
      for (const row of rows) if (row[name]) typed.add(row[name]);
    }
  }
  // A greeting uses the first name alone.
  for (const { name } of await db.selectFrom('users').select('name').execute()) typed.add(name.split(' ')[0]);
  return [...typed].filter(Boolean).sort((a, b) => b.length - a.length);
}

/** Runs in the page: what it, or its top dialog, shows or says to a screen reader that has Latin letters or lacks room. */
function readScreen() {
  const pieces = [{ text: document.title, isCutOff: false }];

  // Word by word, since a space at the end of a line may hang outside it.
  function lacksRoom(node: Text, word: RegExpExecArray) {
    const range = document.createRange();
    range.setStart(node, word.index);
    range.setEnd(node, word.index + word[0].length);
    const ink = range.getBoundingClientRect();
    let scrolled = false;
    for (let box = node.parentElement; box; box = box.parentElement) {
      const { overflowX, overflowY, display } = getComputedStyle(box);
      if (display === 'inline' || display === 'contents') continue;
      const edge = box.getBoundingClientRect();
      // Text for screen readers alone, and a row that scrolls sideways.
      if (edge.width <= 1 || /auto|scroll/.test(overflowX)) return false;
      if (ink.left < edge.left - 1 || ink.right > edge.right + 1) return true;
      scrolled ||= /auto|scroll/.test(overflowY);
      // A font's own box may be a little taller than its line.
      if (!scrolled && overflowY !== 'visible' && ink.bottom > edge.bottom + 4) return true;
    }
    return false;
  }

  function isTooNarrow(input: HTMLInputElement) {
    const { font, paddingLeft, paddingRight } = getComputedStyle(input);
    const pen = Object.assign(document.createElement('canvas').getContext('2d'), { font });
    const room = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    return input.clientWidth > 1 && pen.measureText(input.value || input.placeholder).width > room + 1;
  }

  const top = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  for (const element of top.querySelectorAll('*')) {
    if (!element.checkVisibility({ visibilityProperty: true })) continue;
    for (const name of ['aria-label', 'aria-valuetext', 'alt', 'title', 'placeholder']) {
      pieces.push({ text: element.getAttribute(name) ?? '', isCutOff: false });
    }
    if (element instanceof HTMLInputElement && element.type !== 'checkbox') {
      pieces.push({ text: element.value || element.placeholder, isCutOff: isTooNarrow(element) });
    }
    for (const node of element.childNodes) {
      if (!(node instanceof Text)) continue;
      const words = [...node.data.matchAll(/\S+/g)];
      pieces.push({ text: node.data, isCutOff: words.some((word) => lacksRoom(node, word)) });
    }
  }
  return pieces.filter(({ text, isCutOff }) => isCutOff || /[a-z]/i.test(text));
}

/** The current screen's English, and its text that is cut off, leaving out what people typed. */
export async function faultsNow(page: Page, typed: string[]): Promise<string[]> {
  const faults = (await page.evaluate(readScreen)).flatMap(({ text, isCutOff }) => {
    const ours = typed.reduce((rest, theirs) => rest.replaceAll(theirs, ' '), text);
    const english = /[a-z]/i.test(
      ours.replace(CODES, '').replace(LATIN_IN_KOREAN, '').replace(PART_OF_A_NAME, ''),
    );
    return [
      ...(english ? [`English: ${text}`] : []),
      ...(isCutOff && /[\p{L}\d]/u.test(ours) ? [`Cut off: ${text}`] : []),
    ];
  });
  return [...new Set(faults)];
}

/** The same, once the screen has stopped changing. */
export async function faultsInKorean(page: Page, typed: string[]): Promise<string[]> {
  await waitForScreen(page);
  return faultsNow(page, typed);
}
