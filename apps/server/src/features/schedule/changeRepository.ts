import type { Instant } from '@facility/domain/calendar';
import { sql } from 'kysely';
import type { Db } from '../../database/database';
import type { ScheduleChange } from '../../records/sessions/changeRepository';
import type { TicketRefunds } from './schemas';

export const tallyTickets = (db: Db, changeId: string): Promise<TicketRefunds> =>
  db
    .selectFrom('cancelledTickets')
    .innerJoin('payments', 'payments.id', 'cancelledTickets.refundId')
    .select([
      sql<number>`count(case when status <> 'failed' then 1 end)`.as('refunded'),
      sql<number>`count(case when status = 'failed' then 1 end)`.as('notRefunded'),
      sql<number>`cast(coalesce(sum(case when method <> 'app' then amount end), 0) as bigint)`.as(
        'owedAtDesk',
      ),
    ])
    .where('changeId', '=', changeId)
    .executeTakeFirstOrThrow();

const MOST_LISTED = 20;

/** Those that are unfinished, and those that a job has finished since `since`. Newest first. */
export const listRecentChanges = (
  db: Db,
  facilityId: string,
  since: Instant,
): Promise<(ScheduleChange & { className: string | null })[]> =>
  db
    .selectFrom('scheduleChanges')
    .leftJoin('classTypes', 'classTypes.id', 'scheduleChanges.classTypeId')
    .selectAll('scheduleChanges')
    .select('classTypes.name as className')
    .where('scheduleChanges.facilityId', '=', facilityId)
    .where((eb) => eb('finishedAt', 'is', null).or(eb('finishedAt', '>', since).and('inBackground', '=', 1)))
    .orderBy('scheduleChanges.id', 'desc')
    .limit(MOST_LISTED)
    .execute();
