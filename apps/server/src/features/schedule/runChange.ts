// Carries a change out. Each batch is one transaction that also takes its sessions' marks off, so none is done twice.
import { HOUR } from '@facility/domain/calendar';
import type { Instant } from '@facility/domain/calendar';
import type { Context } from '../../context';
import type { Tx } from '../../database/database';
import { whileTimeLasts, writeBatch } from '../../database/pace';
import type { HasTime } from '../../database/pace';
import { getFacility, lockFacility } from '../../records/facilities/facility';
import type { Facility } from '../../records/facilities/facility';
import type { JobHandler } from '../../records/jobs/handler';
import { addJob, findJob, removeJob } from '../../records/jobs/repository';
import { LEASE_MS } from '../../records/jobs/runner';
import { continueAction } from '../../records/messages/tell';
import {
  getChange,
  listMarked,
  listUnrefundedTickets,
  unmark,
  updateChange,
} from '../../records/sessions/changeRepository';
import type { ScheduleChange } from '../../records/sessions/changeRepository';
import { BATCH_WEIGHT, inWeighedBatches, STEP_WEIGHT } from './batches';
import { carryOutCancelling, carryOutEdit } from './carryOut';
import { tallyTickets } from './changeRepository';
import { queueClosure } from './closures/closureJob';
import { loadResources } from './placement';
import type { ScheduleOutcome } from './schemas';
import { noteTickets, reserveTicketRefunds, sendTicketRefunds } from './ticketRefunds';

/** A request does this many batches itself before it leaves the rest to the job. */
const BATCHES_IN_REQUEST = 10;

/** What a batch leaves for after its commit. A repeated request is given it again, so it is stored data. */
export interface Progress {
  changeId: string;
  refunds: string[];
  hasMore: boolean;
}

const jobOf = (subjectId: string) => ({ kind: 'scheduleChange', subjectId }) as const;

/** While a request is at work the job is only there for a crash, and so is not due yet. */
const scheduleRest = (tx: Tx, change: ScheduleChange, now: Instant, inRequest: boolean): Promise<void> =>
  addJob(
    tx,
    { ...jobOf(change.id), facilityId: change.facilityId, details: null, touchesFrom: change.firstMonth },
    { now, runAt: inRequest ? now + LEASE_MS : now },
  );

interface Batch {
  now: Instant;
  inRequest: boolean;
  hasTime: HasTime;
}

async function carryOutNext(
  tx: Tx,
  facility: Facility,
  change: ScheduleChange,
  { now, hasTime }: Batch,
): Promise<Pick<ScheduleChange, 'done' | 'cancelledBookings'>> {
  const [batch] = inWeighedBatches(await listMarked(tx, change.id, BATCH_WEIGHT), (session) => session);
  if (!batch) return change;
  const carryOut = change.kind === 'edit' ? carryOutEdit : carryOutCancelling;
  const resources = await loadResources(tx, facility);
  let { done, cancelledBookings } = change;
  const steps = inWeighedBatches(batch, (session) => session, STEP_WEIGHT);
  for (const sessions of whileTimeLasts(steps, hasTime)) {
    const cancelled = await carryOut(tx, resources, change, sessions, now);
    await unmark(
      tx,
      sessions.map(({ id }) => id),
    );
    await noteTickets(tx, change, cancelled);
    done += sessions.length;
    cancelledBookings += cancelled.length;
  }
  return { done, cancelledBookings };
}

async function runBatch(tx: Tx, facility: Facility, change: ScheduleChange, batch: Batch): Promise<Progress> {
  const { now, inRequest, hasTime } = batch;
  continueAction(tx, change.id);
  const ticketsWait = async (): Promise<boolean> =>
    (await listUnrefundedTickets(tx, change.id, 1)).length > 0;
  const { done, cancelledBookings } = (await ticketsWait())
    ? change
    : await carryOutNext(tx, facility, change, batch);
  const refunds = await reserveTicketRefunds(tx, facility, change, now, hasTime);
  const hasMore = (await listMarked(tx, change.id, 1)).length > 0 || (await ticketsWait());
  await updateChange(tx, change.id, {
    done,
    cancelledBookings,
    finishedAt: hasMore ? null : now,
    ...(!inRequest && { inBackground: 1 }),
  });
  await (hasMore ? scheduleRest(tx, change, now, inRequest) : removeJob(tx, jobOf(change.id)));
  if (!hasMore && change.kind === 'closure')
    await queueClosure(tx, facility.id, { closureId: change.id }, now);
  return { changeId: change.id, refunds, hasMore };
}

/** Ends the write that marked the sessions. A change of one batch, as one session always is, is done with it. */
export async function beginChange(
  tx: Tx,
  facility: Facility,
  change: ScheduleChange,
  bookings: number,
): Promise<Progress> {
  const now = change.createdAt;
  if (change.sessions <= 1 || change.sessions + bookings <= BATCH_WEIGHT) {
    return runBatch(tx, facility, change, { now, inRequest: true, hasTime: () => true });
  }
  await scheduleRest(tx, change, now, true);
  return { changeId: change.id, refunds: [], hasMore: true };
}

/** Says whether there is more that can be done. */
async function goOn(context: Context, changeId: string, inRequest: boolean): Promise<boolean> {
  const { refunds, hasMore } = await writeBatch(context, async (tx, hasTime) => {
    const facility = await lockFacility(tx, (await getChange(tx, changeId)).facilityId, 'exclusive');
    const change = await getChange(tx, changeId);
    // A repeated request comes here too, and must not do what waits for a person's decision.
    const isIdle = change.finishedAt !== null || (await findJob(tx, jobOf(changeId)))?.stopped;
    if (isIdle) return { refunds: [], hasMore: false };
    return runBatch(tx, facility, change, { now: context.clock.now(), inRequest, hasTime });
  });
  await sendTicketRefunds(context, refunds);
  return hasMore;
}

/** After the write that began it. */
export async function answerChange(context: Context, begun: Progress): Promise<ScheduleOutcome> {
  const { changeId } = begun;
  await sendTicketRefunds(context, begun.refunds);
  let { hasMore } = begun;
  for (let batch = 1; hasMore && batch <= BATCHES_IN_REQUEST; batch++) {
    hasMore = await goOn(context, changeId, batch < BATCHES_IN_REQUEST);
  }
  const { db } = context.database;
  const { sessions, cancelledBookings, finishedAt } = await getChange(db, changeId);
  const tickets = await tallyTickets(db, changeId);
  return { sessions, cancelledBookings, tickets, ...(finishedAt === null && { changeId }) };
}

export const scheduleChangeJob: JobHandler<'scheduleChange'> = {
  patience: HOUR,

  // A batch that leaves more adds the job again.
  async run(context, { subjectId }) {
    await goOn(context, subjectId, false);
    return 'done';
  },

  async describe(db, { subjectId, facilityId }) {
    const { classTypeId } = await getChange(db, subjectId);
    const facility = await getFacility(db, facilityId);
    const resources = await loadResources(db, facility);
    const { name } = classTypeId === null ? facility : resources.classType(classTypeId);
    return { name, member: null, amount: null };
  },

  // Half a change would leave bookings in cancelled sessions, so only its refunds can be dropped.
  goesOnWhenDropped: true,
  prepareDrop: (_context, { subjectId }) =>
    Promise.resolve((tx) => updateChange(tx, subjectId, { refundsTickets: 0 })),
};
