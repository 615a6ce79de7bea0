import { DAY } from '@facility/domain/calendar';
import type { Context } from '../../context';
import type { StaffActor } from '../../http/access';
import { findJob } from '../../records/jobs/repository';
import { listRecentChanges, tallyTickets } from './changeRepository';
import type { ChangeView } from './schemas';

/** A finished one stays for a day, since nobody may have been watching when it left refunds to hand over. */
export const listChanges = ({ database, clock }: Context, { facility }: StaffActor): Promise<ChangeView[]> =>
  database.snapshot(async (db) => {
    const views: ChangeView[] = [];
    for (const change of await listRecentChanges(db, facility.id, clock.now() - DAY)) {
      const job = await findJob(db, { kind: 'scheduleChange', subjectId: change.id });
      const unfinished = job?.stopped ? 'stopped' : 'running';
      views.push({
        ...change,
        state: change.finishedAt === null ? unfinished : 'finished',
        tickets: await tallyTickets(db, change.id),
      });
    }
    return views;
  });
