// What the thread that writes files is sent: a file's parts, a page at a time, and then the order to write it.
import type { Day } from '@facility/domain/calendar';
import type { Row, SheetOptions } from 'write-excel-file/node';
import type { PaymentView, StatementView } from '../schemas';
import type { TaughtClass } from './contents';

/** Options start a sheet, and the rows after them fill it. */
export type WorkbookPart = { options: SheetOptions<Buffer> } | { rows: Row[] };

export interface WorkbookOrder {
  format: 'xlsx';
  /** The date of the files inside it. */
  day: Day;
}

export type PdfPart = { classes: TaughtClass[] } | { payments: PaymentView[] };

export interface PdfOrder {
  format: 'pdf';
  facilityName: string;
  locale: string;
  statement: StatementView;
}

export type FileOrder = WorkbookOrder | PdfOrder;

export type PartOf<Order extends FileOrder> = Order extends PdfOrder ? PdfPart : WorkbookPart;

export type ThreadMessage = { part: PartOf<FileOrder> } | { order: FileOrder };
