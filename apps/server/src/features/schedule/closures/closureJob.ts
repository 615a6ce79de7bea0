// What a closure or a reopening leaves for later. Each run is one transaction, which also stores how far it has come.
import { HOUR } from '@facility/domain/calendar';
import type { Instant } from '@facility/domain/calendar';
import { monthAt } from '@facility/domain/zones';
import type { Tx } from '../../../database/database';
import { writeBatch } from '../../../database/pace';
import type { HasTime } from '../../../database/pace';
import type { JobDetails } from '../../../database/tables/jobs';
import { getClosure, updateClosure } from '../../../records/closures/repository';
import { getFacility, lockFacility } from '../../../records/facilities/facility';
import type { JobHandler } from '../../../records/jobs/handler';
import { addJob, findJob, removeJob } from '../../../records/jobs/repository';
import type { Job } from '../../../records/jobs/repository';
import { continueAction } from '../../../records/messages/tell';
import { reachNextHolders } from './reachHolders';
import { restoreNextSessions } from './restoreSessions';

export async function queueClosure(
  tx: Tx,
  facilityId: string,
  details: JobDetails['closure'],
  now: Instant,
): Promise<void> {
  const { actionId, actedAt } = await getClosure(tx, facilityId, details.closureId);
  const touchesFrom = monthAt(actedAt, (await getFacility(tx, facilityId)).timeZone);
  await addJob(tx, { kind: 'closure', subjectId: actionId, facilityId, details, touchesFrom }, { now });
}

async function runBatch(tx: Tx, started: Job<'closure'>, now: Instant, hasTime: HasTime): Promise<void> {
  const facility = await lockFacility(tx, started.facilityId, 'exclusive');
  // Read again, since another process may have run this batch meanwhile.
  const job = (await findJob(tx, started)) as Job<'closure'> | undefined;
  if (!job || job.stopped) return;
  const { closureId, afterSession, afterPass } = job.details;
  const closure = await getClosure(tx, facility.id, closureId);
  continueAction(tx, closure.actionId);

  const batch = { facility, closure, now, hasTime };
  const lastSession = afterPass ? undefined : await restoreNextSessions(tx, batch, afterSession);
  if (lastSession) return queueClosure(tx, facility.id, { closureId, afterSession: lastSession }, now);

  const { told, last } = await reachNextHolders(tx, batch, afterPass);
  await updateClosure(tx, closureId, { told: closure.told + told, finishedAt: last ? null : now });
  await (last ? queueClosure(tx, facility.id, { closureId, afterPass: last }, now) : removeJob(tx, job));
}

export const closureJob: JobHandler<'closure'> = {
  patience: HOUR,

  async run(context, job) {
    await writeBatch(context, (tx, hasTime) => runBatch(tx, job, context.clock.now(), hasTime));
    return 'done';
  },

  describe: async (db, { facilityId }) => ({
    name: (await getFacility(db, facilityId)).name,
    member: null,
    amount: null,
  }),

  // It would be unfair to extend only some passes, so only its messages can be dropped.
  goesOnWhenDropped: true,
  prepareDrop: (_context, { details }) =>
    Promise.resolve((tx) => updateClosure(tx, details.closureId, { tellsMembers: 0 })),
};
