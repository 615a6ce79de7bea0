// What was under way at a backup may have been finished since, by the server that it was taken from.
import { formatMoney } from '@facility/domain/money';
import { unsealBackup } from '../database/backupFile';
import { engineOf } from '../database/database';
import type { Database, Db, Tx } from '../database/database';
import { applyMigrations } from '../database/migrate';
import { JOB_HANDLERS } from '../features/jobHandlers';
import { getFacility } from '../records/facilities/facility';
import { handlerOf } from '../records/jobs/handler';
import { listStoppedJobs, stopEveryJob } from '../records/jobs/repository';
import { dropStoppedToAdministrators } from '../records/messages/alertRepository';

/** Only the current format keeps all such work in one table, so an older backup is brought up to it first. */
export async function stopWorkUnderWay(tx: Tx): Promise<void> {
  await applyMigrations(tx, engineOf(tx));
  await stopEveryJob(tx, 'restored');
  await dropStoppedToAdministrators(tx);
}

export async function describeStoppedWork(db: Db): Promise<string> {
  const lines: string[] = [];
  for (const job of await listStoppedJobs(db, {})) {
    const facility = await getFacility(db, job.facilityId);
    const { name, member, amount } = await handlerOf(JOB_HANDLERS, job).describe(db, job);
    const facts = [job.kind, name, member?.name, amount !== null && formatMoney(amount, facility.currency)];
    // Names are users' text, which must not steer a terminal.
    lines.push(
      `  ${facility.name}: ${facts.filter(Boolean).join(', ')} (${job.subjectId})`.replace(/\p{Cc}/gu, ' '),
    );
  }
  if (lines.length === 0) return 'Nothing was under way at the backup.';
  return `This was under way at the backup, and is stopped. Each facility's operators decide about it on their dashboard:
${lines.join('\n')}`;
}

/** A backup that was put in place as the database, without `restore`, is a restored one all the same. */
export async function stopWorkIfBackup(database: Database): Promise<string | undefined> {
  const wasBackup = await database.write(async (tx) => {
    if (!(await unsealBackup(tx))) return false;
    await stopWorkUnderWay(tx);
    return true;
  });
  return wasBackup ? describeStoppedWork(database.db) : undefined;
}
