import { DAY } from '@facility/domain/calendar';
import { found } from '@facility/domain/refusal';
import type { ReportKind } from '@facility/domain/vocabulary';
import type { Context } from '../../context';
import type { Db } from '../../database/database';
import { newId } from '../../database/ids';
import { takeLocks } from '../../database/locks';
import { iso } from '../../http/fields';
import { readPage } from '../../http/paging';
import type { Page, PageRequest } from '../../http/paging';
import { countAttempt } from '../../records/accounts/attempts';
import { savePhotoHidden } from '../../records/facilities/moderationRepository';
import { FIND_PUBLIC } from '../../records/facilities/publicRepository';
import { deleteReports, saveReport, saveReviewHidden } from '../../records/messages/moderationRepository';
import { tellAdministrators } from '../../records/messages/tellAdministrators';
import { listReports } from './repository';
import type { ReportView } from './schemas';

const REPORTS_PER_PERSON = { name: 'report', allowed: 10, windowMs: DAY };

/** However many there are, reports hide nothing by themselves: that would hand strangers a weapon. */
export async function report(
  context: Context,
  { userId }: { userId: string },
  about: { kind: ReportKind; subjectId: string; reason: string },
): Promise<void> {
  await countAttempt(context, REPORTS_PER_PERSON, userId);
  await context.database.write(async (tx) => {
    // Deleting the account, which erases its reports, takes the same lock.
    await takeLocks(tx, { people: [userId] });
    const { facilityId } = found(await FIND_PUBLIC[about.kind](tx, about.subjectId), about.kind);
    await saveReport(tx, { ...about, id: newId(), userId, facilityId, createdAt: context.clock.now() });
    await tellAdministrators(tx, context, facilityId, { code: 'reported' });
  });
}

export const readReports = (db: Db, request: PageRequest): Promise<Page<ReportView>> =>
  readPage(request, async (part) =>
    (await listReports(db, part)).map((row) => ({ ...row, createdAt: iso(row.createdAt) })),
  );

const SAVE_HIDDEN = { review: saveReviewHidden, photo: savePhotoHidden };

/** Either way it has been judged, which answers the reports about it. */
export const setHidden = (
  { database, clock }: Context,
  kind: keyof typeof SAVE_HIDDEN,
  subjectId: string,
  hidden: boolean,
): Promise<void> =>
  database.write(async (tx) => {
    found(await SAVE_HIDDEN[kind](tx, subjectId, hidden ? clock.now() : null), kind);
    await deleteReports(tx, { subjectId });
  });
