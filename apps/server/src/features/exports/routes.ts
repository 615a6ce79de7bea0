import { dayAt } from '@facility/domain/zones';
import { z } from 'zod';
import { fileReply } from '../../files/fileReply';
import { streamTable } from '../../files/streamTable';
import type { LongTable } from '../../files/streamTable';
import { route } from '../../http/route';
import type { Route } from '../../http/route';
import { bookingsTable, paymentsTable } from './historyTables';
import { membersTable, passesTable } from './memberTables';
import type { Source } from './source';
import { wordsOf } from '../../records/facilities/language';

const tableRoute = <Row>(
  name: keyof Source['words']['exports']['tables'],
  summary: string,
  tableOf: (source: Source) => LongTable<Row> | Promise<LongTable<Row>>,
): Route =>
  route({
    method: 'GET',
    path: `/facilities/:facilityId/exports/${name}`,
    access: 'operator',
    summary,
    query: z.object({ format: z.enum(['xlsx', 'csv']).default('xlsx') }),
    response: 'file',
    async handle({ context: { database, clock }, actor: { facility }, query: { format } }) {
      const now = clock.now();
      const today = dayAt(now, facility.timeZone);
      const words = wordsOf(facility);
      const table = await tableOf({ db: database.db, words, facility, now, today });
      return fileReply(
        `${words.files.names[name]}-${today}`,
        format,
        await streamTable(format, table, facility.currency),
      );
    },
  });

export const tableExportRoutes = [
  tableRoute('members', 'The members with their running passes, as a table that imports again', membersTable),
  tableRoute('passes', 'Every pass but the voided, by member', passesTable),
  tableRoute('bookings', 'Every booking, earliest first', bookingsTable),
  tableRoute('payments', 'Every payment and refund that has gone through, earliest first', paymentsTable),
];
