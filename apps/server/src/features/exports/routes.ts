import { z } from 'zod';
import { route } from '../../http/route';
import type { FileReply } from '../../http/route';
import { assertOwnOrOperator } from '../auth/access';
import { monthContents, statementContents } from './contents';
import type { Contents } from './contents';

const MONTH = '/facilities/:facilityId/settlement/:month';

const MEDIA_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv; charset=utf-8',
  pdf: 'application/pdf',
};

/** Letters and digits alone are safe in a file name on every system. */
function fileReply(name: string, format: keyof typeof MEDIA_TYPES, bytes: Buffer): FileReply {
  const words = name.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const stem = [...words.join('-')].slice(0, 60).join('');
  return { mediaType: MEDIA_TYPES[format], fileName: `${stem}.${format}`, bytes };
}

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
    summary: 'A locked month as a workbook, or as a CSV with a row for each instructor',
    query: z.object({ format: z.enum(['xlsx', 'csv']).default('xlsx') }),
    response: 'file',
    handle: async ({ context, actor, params: { month }, query: { format } }) => {
      const contents = await monthContents(context.database.db, actor.facility, month);
      return fileReply(`settlement ${month}`, format, await writeTables(format, contents));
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
      return fileReply(`statement ${month} ${contents.statements[0].instructorName}`, format, bytes);
    },
  }),
];
