import { create as readFont } from 'fontkit';
import type { Font, Glyph, GlyphRun } from 'fontkit';
import { readFileSync } from 'node:fs';
import { pdfFontFile } from '../../../installation';
import type { PdfFontName } from '../../../installation';
import { memoized } from '@facility/domain/memoized';

/** With these the main font prints "4x4" as "4×4" and "->" as an arrow. */
const SUBSTITUTIONS = ['calt', 'ccmp', 'clig', 'frac', 'numr', 'dnom'];

/** What pdfkit reads of a run. It scales the positions in place, and then asks for the width. */
class PlainRun {
  readonly positions: GlyphRun['positions'];

  constructor(readonly glyphs: Glyph[]) {
    this.positions = glyphs.map(({ advanceWidth }) => ({
      xAdvance: advanceWidth,
      yAdvance: 0,
      xOffset: 0,
      yOffset: 0,
    }));
  }

  get advanceWidth(): number {
    return this.positions.reduce((width, { xAdvance }) => width + xAdvance, 0);
  }
}

const hasMark = (text: string): boolean => /\p{M}/u.test(text);

/** Sets one glyph after another, unless a word has a combining mark. Shaping every word takes half of a PDF's time. */
function asTyped(font: Font): Font {
  const shape = font.layout.bind(font);
  const features = Object.fromEntries(SUBSTITUTIONS.map((tag) => [tag, false]));
  const glyphOf = memoized((character: string) => font.glyphForCodePoint(character.codePointAt(0) ?? 0));
  font.layout = (text) =>
    hasMark(text) ? shape(text, features) : (new PlainRun([...text].map(glyphOf)) as GlyphRun);
  return font;
}

/** A font is kept as long as the thread that draws PDFs, which ends when it is idle. */
export const openFont = memoized((name: PdfFontName): Font => {
  const font = readFont(readFileSync(pdfFontFile(name))) as Font;
  return name === 'main' ? asTyped(font) : font;
});

const advanceOf = memoized(
  (character: string) => openFont('main').glyphForCodePoint(character.codePointAt(0) ?? 0).advanceWidth,
);

/** In the main font. */
export function widthPerPointOf(text: string): number {
  const font = openFont('main');
  if (hasMark(text)) return font.layout(text).advanceWidth / font.unitsPerEm;
  let width = 0;
  for (const character of text) width += advanceOf(character);
  return width / font.unitsPerEm;
}
