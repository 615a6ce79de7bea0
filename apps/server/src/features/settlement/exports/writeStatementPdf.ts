import type { StatementContents } from './contents';
import type { PdfPart } from './fileParts';
import { writeInThread } from './writeInThread';

/** One instructor's lists are short, so they are read before the turn, while the thread draws another's. */
export async function writeStatementPdf(
  contents: StatementContents,
  { locale }: { locale: string },
): Promise<Buffer> {
  const parts: PdfPart[] = [];
  for await (const classes of contents.classes()) parts.push({ classes });
  for await (const payments of contents.payments()) parts.push({ payments });
  const [statement] = contents.statements;
  return writeInThread({ format: 'pdf', facilityName: contents.facilityName, locale, statement }, parts);
}
