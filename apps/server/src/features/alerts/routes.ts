import { ALERT_KINDS } from '@facility/domain/vocabulary';
import { clockTimeAt, dayAt } from '@facility/domain/zones';
import { z } from 'zod';
import { clockTime, day, done, DONE, id, instant, iso } from '../../http/fields';
import { pageFields, pageOf, readCursor, toPage } from '../../http/paging';
import { route } from '../../http/route';
import { markAlertsRead } from '../../records/messages/alertRepository';
import { listAlerts } from './repository';

const alert = z.object({
  id,
  kind: z.enum(ALERT_KINDS),
  bookingId: id,
  className: z.string(),
  facilityName: z.string(),
  day,
  startTime: clockTime,
  createdAt: instant,
  unread: z.boolean(),
});

export const alertRoutes = [
  route({
    method: 'GET',
    path: '/me/alerts',
    access: 'signedIn',
    summary: 'What facilities did to the user’s bookings, newest first',
    query: z.object(pageFields),
    response: pageOf(alert),
    handle: async ({ context, actor, query: { cursor, limit } }) => {
      const rows = await listAlerts(context.database.db, actor.userId, readCursor(cursor, id), limit + 1);
      const alerts = rows.map((row) => ({
        ...row,
        day: dayAt(row.startsAt, row.timeZone),
        startTime: clockTimeAt(row.startsAt, row.timeZone),
        createdAt: iso(row.createdAt),
        unread: row.readAt === null,
      }));
      return toPage(alerts, limit, (last) => last.id);
    },
  }),
  route({
    method: 'POST',
    path: '/me/alerts/read',
    access: 'signedIn',
    summary: 'Mark an alert, and all before it, as read',
    body: z.object({ throughId: id }),
    response: done,
    handle: async ({ context, actor, body }) => {
      await context.database.write((tx) =>
        markAlertsRead(tx, actor.userId, body.throughId, context.clock.now()),
      );
      return DONE;
    },
  }),
];
