import type { Month } from '@facility/domain/calendar';
import { subjectOf, wordActivity } from '@facility/domain/words/activity';
import type { Activity } from '@facility/domain/words/activity';
import { localTimeAt } from '@facility/domain/zones';
import type { Db } from '../../database/database';
import { iso } from '../../http/fields';
import { instructorNamesAt, listStatementActivity } from '../../records/activity/readRepository';
import type { Facility } from '../../records/facilities/facility';
import type { ChangeView } from './schemas';

const SUBJECTS = {
  booking: 'attendance',
  pass: 'sale',
  sale: 'sale',
  session: 'session',
  pay: 'rule',
} as const;

function changeSubject(what: Activity): ChangeView['subject'] {
  if (what.code === 'sentence') return what.subject;
  return what.code === 'sale.credited' ? 'credit' : SUBJECTS[subjectOf(what)];
}

/** A month's recorded changes, newest first, for one instructor or all. People's names come later: see `withNames`. */
export async function listChanges(
  db: Db,
  facility: Facility,
  month: Month,
  instructorId?: string,
): Promise<{ instructorId: string; change: ChangeView }[]> {
  const nameOf = await instructorNamesAt(db, [facility.id]);
  const entries = await listStatementActivity(db, { facilityId: facility.id, month, instructorId });
  return entries.map(({ id, what, subjectId, memberId, userId, byMember, at, ...entry }) => ({
    instructorId: entry.instructorId,
    change: {
      id,
      subject: changeSubject(what),
      subjectId,
      summary: wordActivity(what, { nameOf, isStaff: true }),
      memberId,
      memberName: null,
      authorId: (byMember ? memberId : userId) ?? '',
      authorName: null,
      at: iso(at),
      ...localTimeAt(at, facility.timeZone),
    },
  }));
}
