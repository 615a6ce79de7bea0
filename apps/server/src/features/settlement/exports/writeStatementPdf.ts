import type { StatementContents } from './contents';
import type { PdfPart } from './fileParts';
import { writeInThread } from './writeInThread';

async function* partsOf(contents: StatementContents): AsyncGenerator<PdfPart> {
  for await (const classes of contents.classes()) yield { classes };
  for await (const payments of contents.payments()) yield { payments };
}

export const writeStatementPdf = (contents: StatementContents): Promise<Buffer> =>
  writeInThread(
    { format: 'pdf', facilityName: contents.facilityName, statement: contents.statements[0] },
    partsOf(contents),
  );
