import { z } from 'zod';
import { done, DONE, id } from '../../http/fields';
import { pageFields, pageOf } from '../../http/paging';
import { route } from '../../http/route';
import { markAlertsRead } from '../../records/messages/alertRepository';
import { alertView, readAlerts } from './readAlerts';

export const alertRoutes = [
  route({
    method: 'GET',
    path: '/me/alerts',
    access: 'signedIn',
    summary: 'The inbox: one message for each thing that a facility did, newest first',
    query: z.object(pageFields),
    response: pageOf(alertView),
    handle: ({ context, actor, query }) => readAlerts(context.database.db, actor.userId, query),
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
