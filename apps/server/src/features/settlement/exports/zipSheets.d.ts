import type { Row, SheetOptions } from 'write-excel-file/node';
import type { Pages } from './contents';

export interface PagedSheet extends SheetOptions<Buffer> {
  pages: Pages<Row>;
}

export function zipSheets(sheets: PagedSheet[]): Promise<Buffer>;
