// Most of a table's cells repeat one above them, and setting a text costs far more than copying its operators.
import PdfDocument from 'pdfkit';
import { memoized } from '@facility/domain/memoized';

/** A drawing made at the origin, as PDF operators. */
export type Stamp = string;

const rounded = (value: number): number => Math.round(value * 1000) / 1000;

export function moved(stamp: Stamp, x: number, y: number, scale = 1): Stamp {
  const size = rounded(scale);
  return `q ${size} 0 0 ${size} ${rounded(x)} ${rounded(y)} cm ${stamp} Q`;
}

export class StampingDocument extends PdfDocument {
  private readonly recorded = new Map<string, Stamp>();
  private recording: string[] | undefined;
  /** pdfkit would make a buffer of every operator, a character at a time. Its constructor writes before this is set. */
  private readonly operators?: (page: PDFKit.PDFPage) => string[] = memoized(() => []);

  override addContent(operators: string): this {
    const held = this.recording ?? this.operators?.(this.page);
    if (held) held.push(operators);
    else super.addContent(operators);
    return this;
  }

  /** pdfkit measures an unbroken text twice as it draws it, to move on past it. A recording stays where it began. */
  override widthOfString(text: string, options?: PDFKit.Mixins.TextOptions): number {
    return this.recording && options?.lineBreak === false ? 0 : super.widthOfString(text, options);
  }

  override end(): void {
    for (let index = 0; index < this.bufferedPageRange().count; index += 1) {
      const page = this.switchToPage(index);
      page.write(Buffer.from(`${this.operators?.(page).join('\n')}\n`, 'latin1'));
    }
    super.end();
  }

  /** pdfkit lists a font on the page that is open now. So every page must record a text of its own, as its number does. */
  record(draw: () => void): Stamp {
    const { x, y } = this;
    const recording: string[] = (this.recording = []);
    draw();
    this.recording = undefined;
    Object.assign(this, { x, y });
    return recording.join(' ');
  }

  stamp(stamp: Stamp, x: number, y: number, scale = 1): void {
    this.addContent(moved(stamp, x, y, scale));
  }

  /** Draws the first time that it is given this name, and from then on repeats those operators. */
  recordOnce(name: string, draw: () => void): Stamp {
    const stamp = this.recorded.get(name) ?? this.record(draw);
    this.recorded.set(name, stamp);
    return stamp;
  }
}
