import type { Words } from '@facility/domain/words/index';
import { z } from 'zod';
import { assertOwnOrOperator } from '../../../http/access';
import { route } from '../../../http/route';
import { monthContents, statementContents } from './contents';
import type { Contents } from './contents';
import { writeCsv } from '../../../files/csv';
import { statementStem } from './fileName';
import { fileReply } from '../../../files/fileReply';
import { payoutColumns, periodColumns } from './tables';
import { monthSheets } from './workbook';
import { writeSheets } from './writeInThread';
import { writeStatementPdf } from './writeStatementPdf';
import { wordsOf } from '../../../records/facilities/language';

const MONTH = '/facilities/:facilityId/settlement/:month';

async function writeTables(words: Words, format: 'xlsx' | 'csv', contents: Contents): Promise<Buffer> {
  const { statements, currency, lockedOn } = contents;
  if (format === 'xlsx') return writeSheets(monthSheets(words, contents), currency, lockedOn);
  return writeCsv(
    [...payoutColumns(words, statements), ...periodColumns(words, currency)],
    statements,
    currency,
  );
}

export const exportRoutes = [
  route({
    method: 'GET',
    path: `${MONTH}/export`,
    access: 'operator',
    summary: 'A locked month as a workbook, a CSV with a row for each instructor, or a ZIP of their PDFs',
    query: z.object({ format: z.enum(['xlsx', 'csv', 'zip']).default('xlsx') }),
    response: 'file',
    handle: async ({ context, actor, params: { month }, query: { format } }) => {
      const { db } = context.database;
      const words = wordsOf(actor.facility);
      if (format === 'zip') {
        const { streamStatementsZip } = await import('./statementsZip');
        const stream = await streamStatementsZip(db, actor.facility, month);
        return fileReply(`${words.files.names.statements}-${month}`, format, stream);
      }
      const contents = await monthContents(db, actor.facility, month);
      return fileReply(
        `${words.files.names.settlement}-${month}`,
        format,
        await writeTables(words, format, contents),
      );
    },
  }),
  route({
    method: 'GET',
    path: `${MONTH}/statements/:instructorId/export`,
    access: 'payee',
    summary: 'One instructor’s locked statement as a PDF, a workbook or a CSV',
    query: z.object({ format: z.enum(['pdf', 'xlsx', 'csv']).default('pdf') }),
    response: 'file',
    handle: async ({ context, actor, params: { month, instructorId }, query: { format } }) => {
      assertOwnOrOperator(actor, instructorId);
      const contents = await statementContents(context.database.db, actor.facility, month, instructorId);
      const words = wordsOf(actor.facility);
      const bytes =
        format === 'pdf'
          ? await writeStatementPdf(contents, actor.facility)
          : await writeTables(words, format, contents);
      return fileReply(statementStem(words, contents.statements[0]), format, bytes);
    },
  }),
];
