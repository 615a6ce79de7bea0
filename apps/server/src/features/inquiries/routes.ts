import { MAX_INQUIRY_LENGTH } from '@facility/domain/textLimits';
import { found } from '@facility/domain/refusal';
import { z } from 'zod';
import { done, DONE, id, line, text } from '../../http/fields';
import { pageFields } from '../../http/paging';
import { route } from '../../http/route';
import { answerInquiry, closeInquiry, inquire, markThreadRead, setBlocked } from './conversation';
import { messagePage, readMessages, readThreads, status, threadPage } from './readThreads';
import { findInquiry, findWritersRecord } from './repository';

const messageBody = text(MAX_INQUIRY_LENGTH).min(1);

export const inquiryRoutes = [
  route({
    method: 'GET',
    path: '/me/inquiries',
    access: 'signedIn',
    summary: 'The user’s threads, one for each facility that they wrote to',
    query: z.object(pageFields),
    response: threadPage,
    handle: ({ context, actor, query }) => readThreads(context.database.db, { userId: actor.userId }, query),
  }),
  route({
    method: 'GET',
    path: '/me/inquiries/:facilityId',
    access: 'signedIn',
    summary: 'The messages between the user and a facility, newest first',
    query: z.object(pageFields),
    response: messagePage,
    handle: async ({ context: { database }, actor, params, query }) => {
      const thread = await findInquiry(database.db, { facilityId: params.facilityId, userId: actor.userId });
      return thread ? readMessages(database.db, thread.id, query) : { items: [], nextCursor: null };
    },
  }),
  route({
    method: 'POST',
    path: '/me/inquiries/:facilityId',
    access: 'signedIn',
    summary: 'Write to a facility. The name defaults to the one given before, or the profile’s',
    body: z.object({ body: messageBody, name: line().optional() }),
    response: z.object({ id }),
    status: 201,
    handle: ({ context, actor, params, body }) => inquire(context, actor, { ...params, ...body }),
  }),
  route({
    method: 'POST',
    path: '/me/inquiries/:facilityId/read',
    access: 'signedIn',
    summary: 'Mark the facility’s replies as read, naming the newest message that was seen',
    body: z.object({ throughId: id }),
    response: done,
    handle: async ({ context, actor, params, body }) => {
      await markThreadRead(context, actor, { ...params, ...body });
      return DONE;
    },
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId/inquiries',
    access: 'operator',
    frontDesk: true,
    summary: 'The facility’s threads, most recently written in first',
    query: z.object({ ...pageFields, status: status.optional() }),
    response: threadPage,
    handle: ({ context, actor, query }) =>
      readThreads(
        context.database.db,
        { facilityId: actor.facility.id, ...(query.status && { status: query.status }) },
        query,
      ),
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId/inquiries/:inquiryId',
    access: 'operator',
    frontDesk: true,
    summary: 'Who a thread is with',
    response: z.object({ id, name: z.string(), status, memberId: id.nullable() }),
    handle: async ({ context: { database }, actor, params }) => {
      const thread = found(
        await findInquiry(database.db, { id: params.inquiryId, facilityId: actor.facility.id }),
        'inquiry',
      );
      return { ...thread, memberId: await findWritersRecord(database.db, thread) };
    },
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId/inquiries/:inquiryId/messages',
    access: 'operator',
    frontDesk: true,
    summary: 'A thread’s messages, newest first',
    query: z.object(pageFields),
    response: messagePage,
    handle: async ({ context: { database }, actor, params, query }) => {
      const thread = await findInquiry(database.db, { id: params.inquiryId, facilityId: actor.facility.id });
      return readMessages(database.db, found(thread, 'inquiry').id, query);
    },
  }),
  route({
    method: 'POST',
    path: '/facilities/:facilityId/inquiries/:inquiryId/messages',
    access: 'operator',
    frontDesk: true,
    summary: 'Reply, which marks the thread answered',
    body: z.object({ body: messageBody }),
    response: z.object({ id }),
    status: 201,
    handle: ({ context, actor, params, body }) => answerInquiry(context, actor, { ...params, ...body }),
  }),
  route({
    method: 'POST',
    path: '/facilities/:facilityId/inquiries/:inquiryId/close',
    access: 'operator',
    frontDesk: true,
    summary:
      'Close an open thread without a reply. With `throughId`, only if that is still its newest message',
    body: z.object({ throughId: id.optional() }),
    response: done,
    handle: ({ context, actor, params, body }) =>
      closeInquiry(context, actor, { ...params, ...body }).then(() => DONE),
  }),
  route({
    method: 'PUT',
    path: '/facilities/:facilityId/inquiries/:inquiryId/blocked',
    access: 'operator',
    summary: 'Stop the person from writing to the facility, or let them again',
    body: z.object({ blocked: z.boolean() }),
    response: done,
    handle: ({ context, actor, params, body }) =>
      setBlocked(context, actor, { ...params, ...body }).then(() => DONE),
  }),
];
