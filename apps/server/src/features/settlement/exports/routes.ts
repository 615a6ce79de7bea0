import { z } from 'zod';
import { assertOwnOrOperator } from '../../../http/access';
import { route } from '../../../http/route';
import type { FileReply } from '../../../http/route';
import { monthContents, statementContents } from './contents';
import type { Contents } from './contents';
import { statementStem } from './fileName';

const MONTH = '/facilities/:facilityId/settlement/:month';

const MEDIA_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv; charset=utf-8',
  pdf: 'application/pdf',
  zip: 'application/zip',
};

const fileReply = (stem: string, format: keyof typeof MEDIA_TYPES, bytes: FileReply['bytes']): FileReply => ({
  mediaType: MEDIA_TYPES[format],
  fileName: `${stem}.${format}`,
  bytes,
});

// The writers are loaded on first use, to keep the server's start short.
const writeTables = async (format: 'xlsx' | 'csv', contents: Contents): Promise<Buffer> =>
  format === 'csv'
    ? (await import('./csv')).writeCsv(contents)
    : (await import('./workbook')).writeWorkbook(contents);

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
      if (format === 'zip') {
        const { streamStatementsZip } = await import('./statementsZip');
        const stream = await streamStatementsZip(db, actor.facility, month);
        return fileReply(`statements-${month}`, format, stream);
      }
      const contents = await monthContents(db, actor.facility, month);
      return fileReply(`settlement-${month}`, format, await writeTables(format, contents));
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
      const bytes =
        format === 'pdf'
          ? await (await import('./statementPdf')).writeStatementPdf(contents)
          : await writeTables(format, contents);
      return fileReply(statementStem(contents.statements[0]), format, bytes);
    },
  }),
];
