// Rows of text on A4 pages.
import { sum } from '@facility/domain/money';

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

export function drawRow(pdf: Pdf, blocks: Block[], options: RowOptions = {}): void {
  const { padding = 7, rule = 'rule', onNewPage } = options;
  const unit = (innerWidth(pdf) - GUTTER * (blocks.length - 1)) / sum(blocks.map(({ share }) => share));
  const layoutOf = ({ share, right }: Block): PDFKit.Mixins.TextOptions => ({
    width: share * unit,
    align: right ? 'right' : 'left',
    lineGap: 1.5,
  });
  const heightOf = (block: Block): number =>
    sum(block.runs.map(({ text, size }) => pdf.fontSize(size).heightOfString(text, layoutOf(block))));
  const height = Math.max(...blocks.map(heightOf)) + 2 * padding;
  if (makeRoom(pdf, height)) onNewPage?.();

  const top = pdf.y;
  let left = MARGIN;
  for (const block of blocks) {
    pdf.y = top + padding;
    for (const { text, size, ink = 'text' } of block.runs) {
      pdf.fontSize(size).fillColor(INK[ink]).text(text, left, pdf.y, layoutOf(block));
    }
    left += block.share * unit + GUTTER;
  }
  pdf.y = top + height;
  if (rule) {
    pdf.moveTo(MARGIN, pdf.y).lineTo(MARGIN + innerWidth(pdf), pdf.y);
    pdf.lineWidth(0.5).stroke(INK[rule]);
  }
}

export function drawFooters(pdf: Pdf, text: string): void {
  const { count } = pdf.bufferedPageRange();
  for (let index = 0; index < count; index += 1) {
    pdf.switchToPage(index);
    const place = [MARGIN, pdf.page.height - MARGIN + 12] as const;
    // With a height of its own, text below the margin does not start another page.
    const box = { width: innerWidth(pdf), height: 10 };
    pdf.fontSize(8).fillColor(INK.muted);
    pdf.text(text, ...place, { ...box, width: box.width - 70, ellipsis: true });
    pdf.text(`Page ${index + 1} of ${count}`, ...place, { ...box, align: 'right' });
  }
}
