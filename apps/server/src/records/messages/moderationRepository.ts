import type { Instant } from '@facility/domain/calendar';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';

export const saveReviewHidden = (
  db: Db,
  id: string,
  hiddenAt: Instant | null,
): Promise<{ id: string } | undefined> =>
  db.updateTable('reviews').set({ hiddenAt }).where('id', '=', id).returning('id').executeTakeFirst();

/** A person has one report on a thing, which keeps the reason that they gave last. */
export async function saveReport(db: Db, report: Row<'reports'>): Promise<void> {
  await db
    .insertInto('reports')
    .values(report)
    .onConflict((clash) => clash.columns(['subjectId', 'userId']).doUpdateSet({ reason: report.reason }))
    .execute();
}

export async function deleteReports(db: Db, which: { id: string } | { subjectId: string }): Promise<void> {
  await db
    .deleteFrom('reports')
    .where((eb) => eb.and(which))
    .execute();
}
