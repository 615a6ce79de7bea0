import writeExcelFile from 'write-excel-file/node';
import type { Row, SheetOptions } from 'write-excel-file/node';
import type { WorkbookOrder, WorkbookPart } from './fileParts';
import { redateZip } from './zipDate';

export async function zipWorkbook({ day }: WorkbookOrder, parts: WorkbookPart[]): Promise<Uint8Array> {
  const sheets: (SheetOptions<Buffer> & { data: Row[] })[] = [];
  for (const part of parts) {
    if ('options' in part) sheets.push({ ...part.options, data: [] });
    else sheets.at(-1)?.data.push(...part.rows);
  }
  // The library dates its files now, and every download must have the same bytes.
  return redateZip(await writeExcelFile(sheets.splice(0)).toBuffer(), day);
}
