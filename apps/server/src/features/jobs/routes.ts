import { found } from '@facility/domain/refusal';
import { dayAt } from '@facility/domain/zones';
import { z } from 'zod';
import type { JobKind } from '../../database/tables/jobs';
import { day, done, DONE, id } from '../../http/fields';
import { pageFields, pageOf, readPage } from '../../http/paging';
import { route } from '../../http/route';
import type { Route } from '../../http/route';
import { handlerOf } from '../../records/jobs/handler';
import type { JobHandlers } from '../../records/jobs/handler';
import { listStoppedJobs, removeStopped, resumeStopped } from '../../records/jobs/repository';
import { shownName } from '../../http/shownFields';

const STOPPED = '/facilities/:facilityId/stopped-jobs';
const NOUN = 'unfinished task';

export const jobRoutes = (handlers: JobHandlers): Route[] => [
  route({
    method: 'GET',
    path: STOPPED,
    access: 'operator',
    summary:
      'The work that waits for a decision, oldest first: it gave up, or was under way in a restored backup',
    query: z.object(pageFields),
    response: pageOf(
      z.object({
        id,
        kind: z.enum(Object.keys(handlers) as JobKind[]),
        /** For a payment, the reference that the payment service was given. */
        subjectId: z.string(),
        wasRestored: z.boolean(),
        day,
        name: z.string(),
        member: z.object({ id, name: shownName }).nullable(),
        amount: z.int().nullable(),
      }),
    ),
    handle: ({ context: { database }, actor: { facility }, query }) =>
      readPage(query, async (part) => {
        const jobs = await listStoppedJobs(database.db, { facilityId: facility.id }, part);
        return Promise.all(
          jobs.map(async (job) => ({
            ...job,
            ...(await handlerOf(handlers, job).describe(database.db, job)),
            wasRestored: job.stopped === 'restored',
            day: dayAt(job.createdAt, facility.timeZone),
          })),
        );
      }),
  }),
  route({
    method: 'POST',
    path: `${STOPPED}/:jobId/resume`,
    access: 'operator',
    summary: 'Let stopped work go on',
    response: done,
    handle: ({ context: { database, clock }, actor, params }) =>
      database.write(async (tx) => {
        found(await resumeStopped(tx, actor.facility.id, params.jobId, clock.now()), NOUN);
        return DONE;
      }),
  }),
  route({
    method: 'DELETE',
    path: `${STOPPED}/:jobId`,
    access: 'operator',
    summary:
      'Drop stopped work for good. No money moves. A change of the schedule is finished without its refunds',
    response: done,
    onRepeat: () => Promise.resolve(DONE),
    handle: async ({ context, actor, params }) => {
      const { database } = context;
      const [stopped] = await listStoppedJobs(database.db, {
        facilityId: actor.facility.id,
        id: params.jobId,
      });
      const job = found(stopped, NOUN);
      const handler = handlerOf(handlers, job);
      const tidyUp = await handler.prepareDrop?.(context, job);
      return database.write(async (tx) => {
        await tidyUp?.(tx);
        // Undoes the tidying if another operator has let it go on meanwhile.
        const decided = handler.goesOnWhenDropped
          ? await resumeStopped(tx, job.facilityId, job.id, context.clock.now())
          : await removeStopped(tx, job.id);
        found(decided, NOUN);
        return DONE;
      });
    },
  }),
];
