import type { Sheet } from 'write-excel-file/node';

export function zipSheets(sheets: Sheet<Buffer>[]): Promise<Buffer>;
