// Rows of text on A4 pages.
import { sum } from '@facility/domain/money';
import type { Stamp, StampingDocument } from './pdfStamps';
import type { TextBox, Typesetter } from './pdfText';

export const INK = {
  text: '#1D1928',
  muted: '#5F5873',
  accent: '#6D28D9',
  danger: '#B42318',
  rule: '#E0DCEA',
};
export const MARGIN = 48;
const GUTTER = 8;

export interface Run {
  text: string;
  size: number;
  ink?: keyof typeof INK;
}

/** Runs of text, one under the other. `share` is its part of the row's width. */
export interface Block {
  runs: Run[];
  share: number;
  right?: boolean;
}

interface RowOptions {
  padding?: number;
  /** The line under the row; `null` for none. */
  rule?: keyof typeof INK | null;
  /** Draws the top of a new page, if the row needs one. */
  onNewPage?: () => void;
}

type Pdf = PDFKit.PDFDocument;

const innerWidth = (pdf: Pdf): number => pdf.page.width - 2 * MARGIN;

/** Starts a new page unless this much room is left. Says whether it did. */
export function makeRoom(pdf: Pdf, height: number): boolean {
  const full = pdf.y + height > pdf.page.maxY();
  if (full) pdf.addPage();
  return full;
}

/** Puts them side by side across the page. */
export function inColumns<Column extends Omit<Block, 'runs'>>(
  pdf: Pdf,
  columns: Column[],
): { column: Column; left: number; box: TextBox }[] {
  const unit = (innerWidth(pdf) - GUTTER * (columns.length - 1)) / sum(columns.map(({ share }) => share));
  let next = MARGIN;
  return columns.map((column) => {
    const [left, width] = [next, column.share * unit];
    next += width + GUTTER;
    return { column, left, box: { width, align: column.right ? 'right' : 'left', lineGap: 1.5 } };
  });
}

export const inkStamp = (pdf: StampingDocument, ink: keyof typeof INK): Stamp =>
  pdf.recordOnce(ink, () => pdf.fillColor(INK[ink]));

export function drawRule(pdf: StampingDocument, ink: keyof typeof INK): void {
  const line = (): unknown => pdf.moveTo(0, 0).lineTo(innerWidth(pdf), 0).lineWidth(0.5).stroke(INK[ink]);
  pdf.stamp(pdf.recordOnce(`${ink} line`, line), MARGIN, pdf.y);
}

export function drawRow(setter: Typesetter, blocks: Block[], options: RowOptions = {}): void {
  const { pdf } = setter;
  const { padding = 7, rule = 'rule', onNewPage } = options;
  const cells = inColumns(pdf, blocks).map(({ column, left, box }) => ({
    left,
    texts: column.runs.map(({ text, size, ink = 'text' }) => ({ ink, text: setter.set(text, size, box) })),
  }));
  const height =
    Math.max(...cells.map(({ texts }) => sum(texts.map(({ text }) => text.height)))) + 2 * padding;
  if (makeRoom(pdf, height)) onNewPage?.();

  const top = pdf.y;
  let bottom = top;
  let lastInk: Run['ink'];
  for (const { left, texts } of cells) {
    pdf.y = top + padding;
    for (const { ink, text } of texts) {
      if (ink !== lastInk) pdf.addContent(inkStamp(pdf, ink));
      lastInk = ink;
      pdf.x = left;
      text.draw();
    }
    bottom = Math.max(bottom, pdf.y + padding);
  }
  pdf.y = bottom;
  if (rule) drawRule(pdf, rule);
}

export function drawFooters(
  setter: Typesetter,
  text: string,
  pageOf: (page: number, pages: number) => string,
): void {
  const { pdf } = setter;
  const { count } = pdf.bufferedPageRange();
  const write = (words: string, box: Omit<TextBox, 'lineGap'>): void => {
    pdf.fillColor(INK.muted).x = MARGIN;
    pdf.y = pdf.page.height - MARGIN + 12;
    setter.set(words, 8, { lineGap: 0, ...box }).draw();
  };
  for (let index = 0; index < count; index += 1) {
    pdf.switchToPage(index);
    write(text, { width: innerWidth(pdf) - 70, align: 'left' });
    write(pageOf(index + 1, count), { width: innerWidth(pdf), align: 'right' });
  }
}
