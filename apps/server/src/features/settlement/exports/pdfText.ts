// pdfkit sets a text in one font, and a name can be in any script. This gives each character a font that has it.
import type { Font } from 'fontkit';
import type { PdfFontName } from '../../../installation';
import { memoized } from '@facility/domain/memoized';
import { openFont, widthPerPointOf } from './pdfFonts';
import { moved } from './pdfStamps';
import type { Stamp, StampingDocument } from './pdfStamps';

/** Printed in place of a character that no font here has. */
export const MISSING = '□';

/** The main font has Latin, Greek, Cyrillic, Hangul and kana. The others are opened only for their own script. */
const FALLBACKS: [PdfFontName, RegExp][] = [
  ['han', /[\p{Script_Extensions=Han}\p{Script_Extensions=Katakana}]/u],
  ['thai', /\p{Script_Extensions=Thai}/u],
  ['arabic', /\p{Script_Extensions=Arabic}/u],
];

/** A text that fits its box at this share of its size is set smaller rather than broken. */
const LEAST_SCALE = 0.85;

/** Korean has spaces between its words, yet Unicode's rules break it at any syllable. pdfkit's types lack this value. */
const BETWEEN_WORDS = { lineBreak: 'whitespace' as unknown as boolean };

/** Most texts are only ASCII and whole Hangul syllables, which need no tidying. */
const PLAIN = /^[ -~\uAC00-\uD7A3]+(?<! )$/;

const fontFor = memoized((character: string): PdfFontName | undefined => {
  const has = (name: PdfFontName): boolean =>
    openFont(name).hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
  return has('main') ? 'main' : FALLBACKS.find(([name, script]) => script.test(character) && has(name))?.[0];
});

export interface TextBox {
  width: number;
  /** Figures go on the right, where one that is too wide is set smaller rather than broken. */
  align: 'left' | 'right';
  lineGap: number;
}

interface SetText {
  height: number;
  /** Draws at the document's position, and moves that to below the text. */
  draw(): void;
  /** Only for a text in the main font, which every page lists. */
  stampAt?(x: number, y: number): Stamp;
}

interface Piece {
  font: PdfFontName;
  text: string;
}

/** Writes text into one document. */
export class Typesetter {
  /** Whether `MISSING` has had to be printed. */
  hasMissed = false;
  private readonly fonts = new Map<PdfFontName, Font>();

  private readonly measure = memoized((text: string) => {
    const pieces = this.piecesOf(text);
    const printed = pieces.map((piece) => piece.text).join('');
    return { pieces, printed, widthPerPoint: widthPerPointOf(printed) };
  });

  /** With features, pdfkit lays a text out whole and keeps none of its words. */
  private readonly stampsIn = memoized((size: number) =>
    memoized((printed: string) =>
      this.pdf.record(() => this.pdf.fontSize(size).text(printed, 0, 0, { lineBreak: false, features: [] })),
    ),
  );

  constructor(readonly pdf: StampingDocument) {
    this.open('main');
    pdf.font('main');
  }

  /** Measured in the main font, so a line that wraps in another one may not be counted. */
  set(text: string, size: number, box: TextBox): SetText {
    const { pieces, printed, widthPerPoint } = this.measure(text);
    const pdf = this.pdf.fontSize(size);
    const width = widthPerPoint * size;
    const isInMain = pieces.every(({ font }) => font === 'main');
    if (isInMain && (width * LEAST_SCALE <= box.width || box.align === 'right')) {
      // Nearly every cell is one line, and looking for its breaks would take longer than drawing it.
      const height = printed ? pdf.currentLineHeight(true) + box.lineGap : 0;
      const indent = box.align === 'right' ? Math.max(0, box.width - width) : 0;
      const scale = Math.min(1, box.width / width);
      return this.stamped(height, (x, y) => moved(this.stampsIn(size)(printed), x + indent, y, scale));
    }
    const wrapping = /\p{Script=Hangul}/u.test(printed) ? { ...box, ...BETWEEN_WORDS } : box;
    const draw = (): void => this.flow(pieces, size, wrapping);
    if (!isInMain) return { height: pdf.heightOfString(printed, wrapping), draw };
    let height = 0;
    const lines = pdf.record(() => {
      Object.assign(pdf, { x: 0, y: 0 });
      draw();
      height = pdf.y;
    });
    return this.stamped(height, (x, y) => moved(lines, x, y));
  }

  private stamped(height: number, stampAt: NonNullable<SetText['stampAt']>): SetText {
    const { pdf } = this;
    const draw = (): void => {
      pdf.addContent(stampAt(pdf.x, pdf.y));
      pdf.y += height;
    };
    return { height, draw, stampAt };
  }

  private flow(pieces: Piece[], size: number, box: TextBox): void {
    const pdf = this.pdf.fontSize(size);
    const { ascent, unitsPerEm } = this.open('main');
    const lineHeight = pdf.currentLineHeight(true) + box.lineGap;
    for (const [index, piece] of pieces.entries()) {
      this.open(piece.font);
      pdf.font(piece.font).text(piece.text, {
        height: Infinity,
        ...box,
        // Every font keeps to the main one's baseline and line height.
        baseline: (-size * ascent) / unitsPerEm,
        lineGap: lineHeight - pdf.currentLineHeight(true),
        // With features, pdfkit shapes a line whole, which puts its words right to left.
        features: piece.font === 'arabic' ? [] : undefined,
        continued: index < pieces.length - 1,
      });
    }
    pdf.font('main');
  }

  private open(name: PdfFontName): Font {
    let font = this.fonts.get(name);
    if (!font) {
      font = openFont(name);
      this.fonts.set(name, font);
      // pdfkit takes an opened font too, which its types leave out.
      this.pdf.registerFont(name, font as unknown as Buffer);
    }
    return font;
  }

  private piecesOf(text: string): Piece[] {
    if (PLAIN.test(text)) return [{ font: 'main', text }];
    const visible = text.replace(/\p{Default_Ignorable_Code_Point}/gu, '').replace(/\s/g, ' ');
    const pieces: Piece[] = [];
    const add = (font: PdfFontName, more: string): void => {
      const last = pieces.at(-1);
      if (last?.font === font) last.text += more;
      else pieces.push({ font, text: more });
    };
    const characters = visible.normalize().trimEnd();
    if (characters && [...characters].every((character) => fontFor(character) === 'main')) {
      return [{ font: 'main', text: characters }];
    }
    // Spaces within one script stay in its piece, so that an Arabic name of several words is shaped as one.
    for (const [, spaces = '', character = ''] of characters.matchAll(/( *)(\S)/gu)) {
      const found = fontFor(character);
      this.hasMissed ||= !found;
      const font = found ?? 'main';
      if (spaces) add(pieces.at(-1)?.font === font ? font : 'main', spaces);
      add(font, found ? character : MISSING);
    }
    return pieces;
  }
}
