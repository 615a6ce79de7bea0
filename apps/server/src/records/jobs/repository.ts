import type { Instant, Month } from '@facility/domain/calendar';
import { sql } from 'kysely';
import { EventEmitter } from 'node:events';
import { afterCommit } from '../../database/afterCommit';
import type { Db, Tx } from '../../database/database';
import { newId } from '../../database/ids';
import type { Row, RowChanges } from '../../database/tables';
import { fromJson, toJson } from '../../database/tables/columns';
import type { JobDetails, JobKind } from '../../database/tables/jobs';

export interface Job<Kind extends JobKind = JobKind> extends Omit<Row<'jobs'>, 'kind' | 'details'> {
  kind: Kind;
  details: JobDetails[Kind];
}

type NewJob<Kind extends JobKind> = Pick<Job<Kind>, 'kind' | 'subjectId' | 'facilityId' | 'details'> &
  Partial<Pick<Job, 'touchesFrom'>>;

type Subject = Pick<Job, 'kind' | 'subjectId'>;

const toJob = (row: Row<'jobs'>): Job => ({ ...row, details: fromJson(row.details) as Job['details'] });

/** Tells this process's runner that a job is due. Other processes find it when they next look. */
export const jobEvents = new EventEmitter<{ due: [] }>();
const announce = (): void => void jobEvents.emit('due');

/**
 * Call it in the transaction that causes the work. It replaces the subject's job of that kind, so a batch goes on
 * by adding itself again, with how far it has come. A stopped job stays as it is.
 */
export async function addJob<Kind extends JobKind>(
  tx: Tx,
  { details, touchesFrom = null, ...job }: NewJob<Kind>,
  { now, runAt = now }: { now: Instant; runAt?: Instant },
): Promise<void> {
  const fresh = { details: toJson<unknown>(details), touchesFrom, dueSince: runAt, runAt, lease: null };
  await tx
    .insertInto('jobs')
    .values({ id: newId(), ...job, ...fresh, createdAt: now })
    .onConflict((conflict) =>
      conflict.columns(['kind', 'subjectId']).doUpdateSet(fresh).where('jobs.stopped', 'is', null),
    )
    .execute();
  if (runAt <= now) afterCommit(tx, announce);
}

/** For work that was done, or became needless, some other way. */
export async function removeJob(tx: Tx, { kind, subjectId }: Subject): Promise<void> {
  await tx.deleteFrom('jobs').where('kind', '=', kind).where('subjectId', '=', subjectId).execute();
}

export async function findJob(db: Db, { kind, subjectId }: Subject): Promise<Job | undefined> {
  const row = await db
    .selectFrom('jobs')
    .selectAll()
    .where('kind', '=', kind)
    .where('subjectId', '=', subjectId)
    .executeTakeFirst();
  return row && toJob(row);
}

export async function isTouchedByJob(db: Db, facilityId: string, month: Month): Promise<boolean> {
  const job = await db
    .selectFrom('jobs')
    .select('id')
    .where('facilityId', '=', facilityId)
    .where('touchesFrom', '<=', month)
    .executeTakeFirst();
  return job !== undefined;
}

export const listDueJobs = (
  db: Db,
  now: Instant,
  { kinds, width }: { kinds: JobKind[]; width: number },
): Promise<{ id: string }[]> =>
  db
    .selectFrom('jobs')
    .select('id')
    .where('runAt', '<=', now)
    // As an expression, so that the index by time is used rather than the one by kind.
    .where(sql`kind || ''`, 'in', kinds)
    .orderBy('runAt')
    .limit(width)
    .execute();

/** Undefined for all but one of the processes that try. */
export async function leaseJob(tx: Tx, id: string, now: Instant, until: Instant): Promise<Job | undefined> {
  const row = await tx
    .updateTable('jobs')
    .set({ lease: newId(), runAt: until })
    .where('id', '=', id)
    .where('runAt', '<=', now)
    .returningAll()
    .executeTakeFirst();
  return row && toJob(row);
}

export async function updateLeased(tx: Tx, { id, lease }: Job, changes: RowChanges<'jobs'>): Promise<void> {
  await tx.updateTable('jobs').set(changes).where('id', '=', id).where('lease', '=', lease).execute();
}

export async function removeLeased(tx: Tx, { id, lease }: Job): Promise<void> {
  await tx.deleteFrom('jobs').where('id', '=', id).where('lease', '=', lease).execute();
}

/** After the clock was put back. A job that was rightly planned for later, and has not run, keeps its time. */
export async function endJobWaitsBy(db: Db, now: Instant, latest: Instant): Promise<void> {
  await db
    .updateTable('jobs')
    .set({ runAt: latest })
    .where('runAt', '>', latest)
    .where((eb) => eb.or([eb('createdAt', '>', now), eb('lease', 'is not', null)]))
    .execute();
  await db
    .updateTable('jobs')
    .set({ dueSince: now })
    .where((eb) => eb('dueSince', '>', eb.ref('runAt')))
    .execute();
}

export async function stopEveryJob(tx: Tx, stopped: NonNullable<Job['stopped']>): Promise<void> {
  await tx.updateTable('jobs').set({ stopped, runAt: null, lease: null }).execute();
}

/** Oldest first. */
export async function listStoppedJobs(
  db: Db,
  { facilityId, id }: { facilityId?: string; id?: string },
  part?: { skip: number; take: number },
): Promise<Job[]> {
  let query = db
    .selectFrom('jobs')
    .selectAll()
    .where('stopped', 'is not', null)
    .orderBy('createdAt')
    .orderBy('id');
  if (facilityId) query = query.where('facilityId', '=', facilityId);
  if (id) query = query.where('id', '=', id);
  if (part) query = query.limit(part.take).offset(part.skip);
  return (await query.execute()).map(toJob);
}

/** Undefined if someone has already decided about it. */
export function resumeStopped(
  tx: Tx,
  facilityId: string,
  id: string,
  now: Instant,
): Promise<object | undefined> {
  afterCommit(tx, announce);
  return tx
    .updateTable('jobs')
    .set({ stopped: null, dueSince: now, runAt: now, lease: null })
    .where('id', '=', id)
    .where('facilityId', '=', facilityId)
    .where('stopped', 'is not', null)
    .returning('id')
    .executeTakeFirst();
}

export const removeStopped = (tx: Tx, id: string): Promise<object | undefined> =>
  tx
    .deleteFrom('jobs')
    .where('id', '=', id)
    .where('stopped', 'is not', null)
    .returning('id')
    .executeTakeFirst();
