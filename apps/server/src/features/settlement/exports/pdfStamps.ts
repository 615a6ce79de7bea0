// Most of a table's cells repeat one above them, and setting a text costs far more than copying its operators.
import PdfDocument from 'pdfkit';

/** A drawing made at the origin, as PDF operators. */
export type Stamp = string;

export class StampingDocument extends PdfDocument {
  private recording: string[] | undefined;

  override addContent(operators: string): this {
    if (this.recording) this.recording.push(operators);
    else super.addContent(operators);
    return this;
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

  stamp(stamp: Stamp, x: number, y: number, scale: number): void {
    const [size, left, top] = [scale, x, y].map((value) => Math.round(value * 1000) / 1000);
    this.addContent(`q ${size} 0 0 ${size} ${left} ${top} cm ${stamp} Q`);
  }
}
