import { ALERT_KINDS } from '@facility/domain/vocabulary';
import { wordActivity } from '@facility/domain/words/activity';
import type { Activity } from '@facility/domain/words/activity';
import type { ClassThen, NameOf } from '@facility/domain/words/activityValues';
import { z } from 'zod';
import type { Db } from '../../database/database';
import { clockTime, day, id, instant, iso } from '../../http/fields';
import { readCursor, toPage } from '../../http/paging';
import type { Page, PageRequest } from '../../http/paging';
import { instructorNamesAt, whatOf } from '../../records/activity/readRepository';
import { listAlerts } from './repository';

const classView = z.object({
  className: z.string(),
  day,
  startTime: clockTime,
  instructorName: z.string().nullable(),
});

/** The class is as it stood once the facility had acted, whatever has become of it or of the booking since. */
export const alertView = classView.extend({
  id,
  kind: z.enum(ALERT_KINDS),
  summary: z.string(),
  /** The class until then, for a change. */
  before: classView.nullable(),
  bookingId: id,
  facilityName: z.string(),
  createdAt: instant,
  unread: z.boolean(),
});

function classesIn(what: Activity): { from?: ClassThen; to: ClassThen } {
  if (what.code === 'booking.sessionChanged') return what;
  if ('className' in what) return { to: what };
  throw new Error(`An alert cannot be about ${what.code}`);
}

const toClassView = (session: ClassThen, nameOf: NameOf): z.infer<typeof classView> => ({
  className: session.className,
  day: session.day,
  startTime: session.time,
  instructorName: session.instructorId && nameOf(session.instructorId),
});

export async function readAlerts(
  db: Db,
  userId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<z.infer<typeof alertView>>> {
  const rows = await listAlerts(db, userId, readCursor(cursor, id), limit + 1);
  const nameOf = await instructorNamesAt(
    db,
    rows.map(({ facilityId }) => facilityId),
  );
  const alerts = rows.map((row) => {
    const what = whatOf({ kind: row.entryKind, details: row.details });
    const { from, to } = classesIn(what);
    return {
      ...row,
      ...toClassView(to, nameOf),
      summary: wordActivity(what, { nameOf, isStaff: false }),
      before: from ? toClassView(from, nameOf) : null,
      createdAt: iso(row.createdAt),
      unread: row.readAt === null,
    };
  });
  return toPage(alerts, limit, (last) => last.id);
}
