import type { Month } from '@facility/domain/calendar';
import type { Credit } from '@facility/domain/credits';
import { subjectOf, wordActivity } from '@facility/domain/words/activity';
import type { Activity } from '@facility/domain/words/activity';
import type { Words } from '@facility/domain/words/index';
import { localTimeAt } from '@facility/domain/zones';
import type { Db } from '../../database/database';
import { iso } from '../../http/fields';
import { instructorNamesAt, listStatementActivity } from '../../records/activity/readRepository';
import type { Facility } from '../../records/facilities/facility';
import type { NameOf } from './names';
import type { ChangeView } from './schemas';

const SUBJECTS = {
  booking: 'attendance',
  waitlist: 'attendance',
  pass: 'sale',
  sale: 'sale',
  session: 'session',
  pay: 'rule',
} as const;

function changeSubject(what: Activity): ChangeView['subject'] {
  if (what.code === 'sentence') return what.subject;
  return what.code === 'sale.credited' ? 'credit' : SUBJECTS[subjectOf(what)];
}

/** An instructor sees nothing of a colleague's sales, so of a credit they read their own share only. */
function asReadBy(instructorId: string, what: Activity): Activity {
  if (what.code !== 'sale.credited') return what;
  const own = (credits: Credit[]): number => credits.find((it) => it.instructorId === instructorId)?.pct ?? 0;
  return { code: 'sale.ownCredit', passName: what.passName, from: own(what.from), to: own(what.to) };
}

export interface ChangesReader {
  isOperator: boolean;
  words: Words;
}

type Change = Omit<ChangeView, 'memberName' | 'authorName'>;

/** The recorded changes behind a statement, newest first. */
export async function listChanges(
  db: Db,
  facility: Facility,
  month: Month,
  instructorId: string,
  { isOperator, words }: ChangesReader,
): Promise<Change[]> {
  const nameOf = await instructorNamesAt(db, [facility.id]);
  const entries = await listStatementActivity(db, { facilityId: facility.id, month, instructorId });
  return entries.map(({ id, what, subjectId, memberId, userId, byMember, at }) => ({
    id,
    subject: changeSubject(what),
    subjectId,
    summary: wordActivity(isOperator ? what : asReadBy(instructorId, what), { nameOf, isStaff: true }, words),
    memberId,
    authorId: (byMember ? memberId : userId) ?? '',
    at: iso(at),
    ...localTimeAt(at, facility.timeZone),
  }));
}

export const presentChange = (change: Change, nameOf: NameOf): ChangeView => ({
  ...change,
  memberName: change.memberId && nameOf(change.memberId),
  authorName: nameOf(change.authorId),
});
