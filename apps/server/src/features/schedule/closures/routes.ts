import { z } from 'zod';
import { day, done, DONE } from '../../../http/fields';
import { route } from '../../../http/route';
import { scheduleOutcome } from '../schemas';
import { closeDays, previewClosure, readClosures, reopenDays } from './closeDays';
import { closureDays, closurePreview, closureView, newClosure } from './schemas';

export const closureRoutes = [
  route({
    method: 'GET',
    path: '/facilities/:facilityId/closures',
    access: 'staff',
    frontDesk: true,
    summary: 'The closures to come and those of the last year, in order, each with its progress',
    response: z.object({ items: z.array(closureView) }),
    handle: async ({ context, actor }) => ({ items: await readClosures(context, actor) }),
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId/closures/preview',
    access: 'operator',
    summary: 'What closing on these days would cancel, and whom it would reach',
    query: closureDays,
    response: closurePreview,
    handle: ({ context, actor, query }) => previewClosure(context, actor, query),
  }),
  route({
    method: 'POST',
    path: '/facilities/:facilityId/closures',
    access: 'operator',
    summary: 'Close on a range of days: cancel their sessions, tell the members and, if asked, extend passes',
    body: newClosure,
    response: scheduleOutcome.extend({ id: z.string() }),
    status: 201,
    movesMoney: true,
    handle: ({ context, actor, body }) => closeDays(context, actor, body),
  }),
  route({
    method: 'POST',
    path: '/facilities/:facilityId/closures/:closureId/reopen',
    access: 'operator',
    summary: 'End a closure early, so that `day` is open. Its first day withdraws it whole',
    body: z.object({ day }),
    response: done,
    handle: async ({ context, actor, params, body }) => {
      await reopenDays(context, actor, params.closureId, body.day);
      return DONE;
    },
  }),
];
