import { z } from 'zod';
import type { Context } from '../../context';
import { fileReply } from '../../files/fileReply';
import { streamTable } from '../../files/streamTable';
import type { StaffActor } from '../../http/access';
import { done, DONE } from '../../http/fields';
import { pageFields, pageOf, readPage } from '../../http/paging';
import { route } from '../../http/route';
import { getImport, listImports, listPassesOnHold } from '../../records/imports/repository';
import { streamProblemRows, templateColumns } from './downloads';
import { changeDraft, discardDraft, uploadFile } from './draft';
import { readImport, readRowPage, toSummary } from './present';
import { confirmImport, undoImport } from './run';
import {
  confirmation,
  draftChanges,
  importSummary,
  importView,
  MAX_FILE_CHARACTERS,
  passOnHold,
  rowView,
  upload,
} from './schemas';
import type { ImportView } from './schemas';
import { wordsOf } from '../../records/facilities/language';

const IMPORTS = '/facilities/:facilityId/imports';
const IMPORT = `${IMPORTS}/:importId`;

interface Asked {
  context: Context;
  actor: StaffActor;
}

const view = ({ context, actor }: Asked, id: string): Promise<ImportView> =>
  context.database.longSnapshot((db) => readImport(db, context.words, actor.facility, id));

const viewInPath = (request: Asked & { params: { importId: string } }): Promise<ImportView> =>
  view(request, request.params.importId);

export const importRoutes = [
  route({
    method: 'POST',
    path: IMPORTS,
    access: 'operator',
    summary: 'Read a CSV, XLSX or HTML file of members and passes, and preview it. Nothing is added yet',
    body: upload,
    bodyLimit: MAX_FILE_CHARACTERS + 2048,
    response: importView,
    status: 201,
    handle: async (request) =>
      view(request, (await uploadFile(request.context, request.actor, request.body)).id),
    onRepeat: (request, written) => view(request, (written as { id: string }).id),
  }),
  route({
    method: 'GET',
    path: IMPORTS,
    access: 'operator',
    summary: 'The imports that were confirmed, latest first',
    query: z.object(pageFields),
    response: pageOf(importSummary),
    handle: ({ context: { database }, actor: { facility }, query }) =>
      readPage(query, async (part) =>
        (await listImports(database.db, facility.id, part)).map((work) => toSummary(work, facility)),
      ),
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId/import-template',
    access: 'operator',
    summary: 'An empty table with the usual headings',
    query: z.object({ format: z.enum(['xlsx', 'csv']).default('xlsx') }),
    response: 'file',
    handle: async ({ actor, query: { format } }) => {
      const words = wordsOf(actor.facility);
      const table = { title: words.exports.tables.members, columns: templateColumns(words), pages: [] };
      return fileReply(
        words.files.names.template,
        format,
        await streamTable(format, table, actor.facility.currency),
      );
    },
  }),
  route({
    method: 'GET',
    path: IMPORT,
    access: 'operator',
    summary: 'A draft’s preview, or how far an import has come',
    response: importView,
    handle: viewInPath,
  }),
  route({
    method: 'PATCH',
    path: IMPORT,
    access: 'operator',
    summary: 'Read a draft’s file again, with answers, other columns or another country',
    body: draftChanges,
    response: importView,
    async handle(request) {
      await changeDraft(request.context, request.actor, request.params.importId, request.body);
      return viewInPath(request);
    },
    onRepeat: viewInPath,
  }),
  route({
    method: 'DELETE',
    path: IMPORT,
    access: 'operator',
    summary: 'Discard a draft, and all that was kept of its file',
    response: done,
    async handle({ context, actor, params }) {
      await discardDraft(context, actor, params.importId);
      return DONE;
    },
  }),
  route({
    method: 'GET',
    path: `${IMPORT}/rows`,
    access: 'operator',
    summary: 'A draft’s rows as they will be read, 50 at a time',
    query: z.object({
      cursor: pageFields.cursor,
      list: z.enum(['rows', 'toCheck']).default('rows').describe('`toCheck` has those that need a look.'),
    }),
    response: pageOf(rowView),
    handle: ({ context, actor, params, query }) =>
      context.database.longSnapshot(async (db) =>
        readRowPage(db, context.words, await getImport(db, actor.facility.id, params.importId), query),
      ),
  }),
  route({
    method: 'GET',
    path: `${IMPORT}/problems`,
    access: 'operator',
    summary: 'A draft’s rows with problems, as a CSV that can be put right and imported',
    response: 'file',
    async handle({ context: { database, words }, actor: { facility }, params }) {
      const draft = await getImport(database.db, facility.id, params.importId);
      return fileReply(
        words.files.names.problemRows,
        'csv',
        await streamProblemRows(database.db, words, facility, draft),
      );
    },
  }),
  route({
    method: 'POST',
    path: `${IMPORT}/commit`,
    access: 'operator',
    summary: 'Carry a draft out as previewed. A large one answers `running`, and goes on in the background',
    body: confirmation,
    response: importView,
    movesMoney: true,
    async handle(request) {
      await confirmImport(request.context, request.actor, request.params.importId, request.body);
      return viewInPath(request);
    },
    onRepeat: viewInPath,
  }),
  route({
    method: 'GET',
    path: `${IMPORT}/on-hold`,
    access: 'operator',
    summary: 'The passes that were on hold in the file, and came in unfrozen',
    query: z.object(pageFields),
    response: pageOf(passOnHold),
    async handle({ context: { database }, actor, params, query }) {
      const { id } = await getImport(database.db, actor.facility.id, params.importId);
      return readPage(query, (part) => listPassesOnHold(database.db, id, part));
    },
  }),
  route({
    method: 'POST',
    path: `${IMPORT}/undo`,
    access: 'operator',
    summary: 'Take back all that an import added, unless some of it has been used',
    response: importView,
    async handle(request) {
      await undoImport(request.context, request.actor, request.params.importId);
      return viewInPath(request);
    },
    onRepeat: viewInPath,
  }),
];
