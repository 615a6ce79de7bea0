import { found } from '@facility/domain/refusal';
import { MAX_NOTICE_LENGTH, MAX_NOTICE_TITLE_LENGTH } from '@facility/domain/textLimits';
import { z } from 'zod';
import { newId } from '../../database/ids';
import { day, done, DONE, id, line, text } from '../../http/fields';
import { pageFields, pageOf } from '../../http/paging';
import { route } from '../../http/route';
import {
  deleteNotice,
  insertNotice,
  insertRead,
  updateNotice,
} from '../../records/messages/noticeRepository';
import { readNoticeBoard, readNotices, readOwnNotices } from './readNotices';
import { findNotice } from './repository';

const wording = z.object({ title: line(MAX_NOTICE_TITLE_LENGTH), body: text(MAX_NOTICE_LENGTH).min(1) });
const notice = z.object({ id, title: z.string(), body: z.string(), day, facilityName: z.string() });

export const noticeRoutes = [
  route({
    method: 'GET',
    path: '/facilities/:facilityId/notices',
    access: 'public',
    summary: 'A facility’s notices, newest first',
    query: z.object(pageFields),
    response: pageOf(notice),
    handle: ({ context, params, query }) => readNotices(context, params.facilityId, query),
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId/notice-board',
    access: 'operator',
    summary: 'The notices, each with how many of the active members have opened it',
    query: z.object(pageFields),
    response: pageOf(notice.extend({ readers: z.int(), audience: z.int() })),
    handle: ({ context, actor, query }) => readNoticeBoard(context, actor, query),
  }),
  route({
    method: 'POST',
    path: '/facilities/:facilityId/notices',
    access: 'operator',
    summary: 'Post a notice',
    body: wording,
    response: z.object({ id }),
    status: 201,
    handle: ({ context, actor, body }) =>
      context.database.write(async (tx) => {
        const posted = { id: newId(), facilityId: actor.facility.id, ...body, postedAt: context.clock.now() };
        await insertNotice(tx, posted);
        return { id: posted.id };
      }),
  }),
  route({
    method: 'PUT',
    path: '/facilities/:facilityId/notices/:noticeId',
    access: 'operator',
    summary: 'Reword a notice. It keeps its date and its readers',
    body: wording,
    response: z.object({ id }),
    handle: ({ context, actor, params, body }) =>
      context.database.write(async (tx) =>
        found(await updateNotice(tx, actor.facility.id, params.noticeId, body), 'notice'),
      ),
  }),
  route({
    method: 'DELETE',
    path: '/facilities/:facilityId/notices/:noticeId',
    access: 'operator',
    summary: 'Take a notice down',
    response: done,
    handle: ({ context, actor, params }) =>
      context.database.write(async (tx) => {
        found(await deleteNotice(tx, actor.facility.id, params.noticeId), 'notice');
        return DONE;
      }),
  }),
  route({
    method: 'GET',
    path: '/me/notices',
    access: 'signedIn',
    summary: 'The notices of the facilities where the user has held a pass, newest first',
    query: z.object(pageFields),
    response: pageOf(notice.extend({ unread: z.boolean() })),
    handle: ({ context, actor, query }) => readOwnNotices(context, actor.userId, query),
  }),
  route({
    method: 'POST',
    path: '/me/notices/:noticeId/read',
    access: 'signedIn',
    summary: 'Record that the user opened a notice',
    response: done,
    handle: ({ context, actor, params: { noticeId } }) =>
      context.database.write(async (tx) => {
        found(await findNotice(tx, noticeId), 'notice');
        await insertRead(tx, { noticeId, userId: actor.userId });
        return DONE;
      }),
  }),
];
