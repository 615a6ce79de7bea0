import { REPORT_KINDS } from '@facility/domain/vocabulary';
import { z } from 'zod';
import { done, DONE } from '../../http/fields';
import { pageFields, pageOf, readPage } from '../../http/paging';
import { route } from '../../http/route';
import { deleteReports } from '../../records/messages/moderationRepository';
import { approveFacility, readFacilitiesToJudge, suspendFacility } from './facilities';
import { readReports, report, setHidden } from './reports';
import { listHidden } from './repository';
import { facilityFilter, judgedFacility, reason, reportView, subjectView } from './schemas';

const PLURALS = { facility: 'facilities', review: 'reviews', photo: 'photos' } as const;

export const administrationRoutes = [
  ...REPORT_KINDS.map((kind) =>
    route({
      method: 'POST',
      path: `/reports/${PLURALS[kind]}/:${kind}Id`,
      access: 'signedIn',
      summary: `Report a ${kind} to the administrators`,
      body: z.object({ reason }),
      response: done,
      status: 201,
      handle: async ({ context, actor, params, body }) => {
        await report(context, actor, { ...body, kind, subjectId: params[`${kind}Id`] });
        return DONE;
      },
    }),
  ),
  route({
    method: 'GET',
    path: '/admin/facilities',
    access: 'administrator',
    summary: 'Every facility with its owner, newest first',
    query: facilityFilter,
    response: pageOf(judgedFacility),
    handle: ({ context, query }) => readFacilitiesToJudge(context.database.db, query),
  }),
  route({
    method: 'POST',
    path: '/admin/facilities/:facilityId/approve',
    access: 'administrator',
    summary: 'Approve a waiting facility, or lift a suspension',
    response: done,
    handle: async ({ context, params }) => {
      await approveFacility(context.database, params.facilityId);
      return DONE;
    },
  }),
  route({
    method: 'POST',
    path: '/admin/facilities/:facilityId/suspend',
    access: 'administrator',
    summary: 'Suspend a facility, or turn down a waiting one. Its operators see the reason',
    body: z.object({ reason }),
    response: done,
    handle: async ({ context, params, body }) => {
      await suspendFacility(context.database, params.facilityId, body.reason);
      return DONE;
    },
  }),
  route({
    method: 'GET',
    path: '/admin/reports',
    access: 'administrator',
    summary: 'The reports that await a decision, oldest first',
    query: z.object(pageFields),
    response: pageOf(reportView),
    handle: ({ context, query }) => readReports(context.database.db, query),
  }),
  route({
    method: 'DELETE',
    path: '/admin/reports/:reportId',
    access: 'administrator',
    summary: 'Dismiss a report',
    response: done,
    handle: async ({ context, params }) => {
      await context.database.write((tx) => deleteReports(tx, { id: params.reportId }));
      return DONE;
    },
  }),
  route({
    method: 'GET',
    path: '/admin/hidden',
    access: 'administrator',
    summary: 'The hidden reviews and photos, the latest first',
    query: z.object(pageFields),
    response: pageOf(subjectView),
    handle: ({ context, query }) => readPage(query, (part) => listHidden(context.database.db, part)),
  }),
  ...(['review', 'photo'] as const).map((kind) =>
    route({
      method: 'PUT',
      path: `/admin/${PLURALS[kind]}/:${kind}Id/hidden`,
      access: 'administrator',
      summary: `Hide a ${kind} from everyone, or show it again`,
      body: z.object({ hidden: z.boolean() }),
      response: done,
      handle: async ({ context, params, body }) => {
        await setHidden(context, kind, params[`${kind}Id`], body.hidden);
        return DONE;
      },
    }),
  ),
];
