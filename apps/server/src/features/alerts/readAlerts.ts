import type { ClassThen, NameOf } from '@facility/domain/words/activityValues';
import { ALERT_KINDS, leadOf, wordMessage } from '@facility/domain/words/messages';
import type { Told } from '@facility/domain/words/messages';
import { z } from 'zod';
import type { Context } from '../../context';
import { clockTime, day, id, instant, iso } from '../../http/fields';
import { readCursor, toPage } from '../../http/paging';
import type { Page, PageRequest } from '../../http/paging';
import { instructorNamesAt } from '../../records/activity/readRepository';
import { listInbox } from './repository';

export const LINES_IN_A_LIST = 10;

const classView = z.object({
  className: z.string(),
  day,
  startTime: clockTime,
  instructorName: z.string().nullable(),
});

/**
 * One message. Its kind, class and ids are those of the first thing that it tells. The class is as it stood once the
 * facility had acted, whatever has become of it or of the booking since.
 */
export const alertView = classView.partial().extend({
  id,
  kind: z.enum(ALERT_KINDS),
  title: z.string(),
  lines: z.array(z.string()),
  /** The lines as one text. */
  summary: z.string(),
  /** The class until then, for a change. */
  before: classView.nullable(),
  bookingId: id.nullable(),
  membershipId: id.nullable(),
  /** Where it is to the user as an instructor. */
  instructorId: id.nullable(),
  /** Of a class that the user teaches. */
  sessionId: id.nullable(),
  /** Of a statement. */
  month: z.string().nullable(),
  facilityId: id,
  facilityName: z.string(),
  createdAt: instant,
  unread: z.boolean(),
});

function classesIn(told: Told): { from?: ClassThen; to?: ClassThen } {
  if (!('entry' in told)) return {};
  const { entry } = told;
  if (entry.code === 'booking.sessionChanged' || entry.code === 'session.changed') return entry;
  if (entry.code === 'waitlist.sessionChanged') return entry;
  return 'className' in entry ? { to: entry } : {};
}

const toClassView = (session: ClassThen, nameOf: NameOf): z.infer<typeof classView> => ({
  className: session.className,
  day: session.day,
  startTime: session.time,
  instructorName: session.instructorId && nameOf(session.instructorId),
});

export async function readAlerts(
  { database: { db }, words }: Context,
  userId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<z.infer<typeof alertView>>> {
  const messages = await listInbox(db, userId, readCursor(cursor, id), limit + 1);
  const nameOf = await instructorNamesAt(
    db,
    messages.map(([{ facilityId }]) => facilityId),
  );
  const views = messages.map((alerts) => {
    const lead = leadOf(alerts);
    const { from, to } = classesIn(lead.told);
    const { title, lines } = wordMessage(alerts, { nameOf, words, mostLines: LINES_IN_A_LIST });
    return {
      ...lead,
      ...(to && toClassView(to, nameOf)),
      id: (alerts.at(-1) ?? lead).id,
      title,
      lines,
      summary: lines.join(' '),
      before: from ? toClassView(from, nameOf) : null,
      instructorId: lead.audience === 'instructor' ? lead.recipientId : null,
      sessionId: lead.audience === 'instructor' ? lead.subjectId : null,
      month: lead.told.code === 'statementLocked' ? lead.told.month : null,
      createdAt: iso(lead.createdAt),
      unread: alerts.some(({ readAt }) => readAt === null),
    };
  });
  return toPage(views, limit, (last) => last.id);
}
