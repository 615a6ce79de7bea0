import { create as readFont } from 'fontkit';
import type { Font } from 'fontkit';
import { LRUCache } from 'lru-cache';
import { readFileSync } from 'node:fs';
import { pdfFontFile } from '../../../installation';
import type { PdfFontName } from '../../../installation';

/** With these the main font prints "4x4" as "4×4" and "->" as an arrow, and takes several times as long. */
const SUBSTITUTIONS = ['calt', 'ccmp', 'clig', 'frac', 'numr', 'dnom'];

function asTyped(font: Font): Font {
  const layout = font.layout.bind(font);
  font.layout = (text) => layout(text, Object.fromEntries(SUBSTITUTIONS.map((tag) => [tag, false])));
  return font;
}

/** Kept only from one statement of a ZIP to the next, as they are large. */
const opened = new LRUCache<PdfFontName, Font>({
  ttl: 5000,
  ttlAutopurge: true,
  updateAgeOnGet: true,
  memoMethod(name) {
    const font = readFont(readFileSync(pdfFontFile(name))) as Font;
    return name === 'main' ? asTyped(font) : font;
  },
});

export const openFont = (name: PdfFontName): Font => opened.memo(name);
