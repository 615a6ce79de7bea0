import { MAX_INQUIRY_LENGTH } from '@facility/domain/messageLimits';
import { found } from '@facility/domain/refusal';
import { z } from 'zod';
import type { Db } from '../../database/database';
import { done, DONE, id, instant, iso, line, text } from '../../http/fields';
import { pageFields, pageOf, readCursor, toPage } from '../../http/paging';
import type { PageRequest } from '../../http/paging';
import { route } from '../../http/route';
import { answerInquiry, inquire, markThreadRead } from './conversation';
import { findInquiry, listInquiries, listMessages } from './repository';
import type { InquiryFilter } from './repository';

const status = z.enum(['open', 'answered']);
const messageBody = text(MAX_INQUIRY_LENGTH).min(1);
const messagePage = pageOf(z.object({ id, fromStaff: z.boolean(), body: z.string(), sentAt: instant }));
const threadPage = pageOf(
  z.object({
    id,
    facilityId: id,
    facilityName: z.string(),
    name: z.string(),
    status,
    replyUnread: z.boolean(),
    lastMessage: z.string(),
    updatedAt: instant,
  }),
);

async function readThreads(
  db: Db,
  filter: InquiryFilter,
  { cursor, limit }: PageRequest,
): Promise<z.infer<typeof threadPage>> {
  const rows = await listInquiries(db, filter, readCursor(cursor, z.tuple([z.int(), id])), limit + 1);
  const { items, nextCursor } = toPage(rows, limit, (last) => [last.updatedAt, last.id]);
  return {
    items: items.map((row) => ({
      ...row,
      replyUnread: row.replyUnread === 1,
      lastMessage: row.lastMessage ?? '',
      updatedAt: iso(row.updatedAt),
    })),
    nextCursor,
  };
}

async function readMessages(
  db: Db,
  inquiryId: string,
  { cursor, limit }: PageRequest,
): Promise<z.infer<typeof messagePage>> {
  const rows = await listMessages(db, inquiryId, readCursor(cursor, id), limit + 1);
  const messages = rows.map((row) => ({ ...row, fromStaff: row.fromStaff === 1, sentAt: iso(row.sentAt) }));
  return toPage(messages, limit, (last) => last.id);
}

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
    summary: 'Who a thread is with',
    response: z.object({ id, name: z.string(), status }),
    handle: async ({ context, actor, params }) =>
      found(
        await findInquiry(context.database.db, { id: params.inquiryId, facilityId: actor.facility.id }),
        'inquiry',
      ),
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId/inquiries/:inquiryId/messages',
    access: 'operator',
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
    summary: 'Reply, which marks the thread answered',
    body: z.object({ body: messageBody }),
    response: z.object({ id }),
    status: 201,
    handle: ({ context, actor, params, body }) => answerInquiry(context, actor, { ...params, ...body }),
  }),
];
