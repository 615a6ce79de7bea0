import { create as readFont } from 'fontkit';
import type { Font } from 'fontkit';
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

const opened = new Map<PdfFontName, Font>();

export function openFont(name: PdfFontName): Font {
  let font = opened.get(name);
  if (!font) {
    font = readFont(readFileSync(pdfFontFile(name))) as Font;
    opened.set(name, name === 'main' ? asTyped(font) : font);
  }
  return font;
}
