import { z } from 'zod';
import { done, DONE, id } from '../../http/fields';
import { pageFields, pageOf } from '../../http/paging';
import { route } from '../../http/route';
import { markAlertsRead } from '../../records/messages/alertRepository';
import { alertView, readAlerts } from './readAlerts';
import { readOutbox, sentMessage } from './readOutbox';
import { messageSettings, readSettings, turnMessages } from './settings';

export const alertRoutes = [
  route({
    method: 'GET',
    path: '/me/alerts',
    access: 'signedIn',
    summary: 'The inbox: one message for each thing that a facility did, newest first',
    query: z.object(pageFields),
    response: pageOf(alertView),
    handle: ({ context, actor, query }) => readAlerts(context, actor.userId, query),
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
  route({
    method: 'GET',
    path: '/me/message-settings',
    access: 'signedIn',
    summary: 'Whether messages are also sent to the user by e-mail or text',
    response: messageSettings,
    handle: ({ context, actor }) => readSettings(context, actor.userId),
  }),
  route({
    method: 'PUT',
    path: '/me/message-settings',
    access: 'signedIn',
    summary: 'Turn them off or on. On also undoes what the link in an e-mail turned off',
    body: z.object({ on: z.boolean() }),
    response: messageSettings,
    handle: async ({ context, actor, body }) => {
      await turnMessages(context, actor.userId, body.on);
      return readSettings(context, actor.userId);
    },
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId/messages',
    access: 'operator',
    frontDesk: true,
    summary: 'The facility’s messages, newest first, and what became of each',
    query: z.object({ ...pageFields, show: z.enum(['all', 'unreached']).default('all') }),
    response: pageOf(sentMessage),
    handle: ({ context, actor, query }) => readOutbox(context, actor, query),
  }),
];
