import { ACTIVITY_SUBJECTS, subjectOf, wordActivity } from '@facility/domain/words/activity';
import type { Words } from '@facility/domain/words/index';
import { localTimeAt } from '@facility/domain/zones';
import { z } from 'zod';
import type { Db } from '../../database/database';
import { clockTime, day, instant, iso } from '../../http/fields';
import { readCursor, toPage } from '../../http/paging';
import type { Page, PageRequest } from '../../http/paging';
import { instructorNamesAt, listActivity } from './readRepository';
import type { AuthoredEntry, EntrySelection } from './readRepository';
import { listTransfers } from './transferRepository';

export const entryView = z
  .object({
    id: z.string(),
    subject: z.enum(ACTIVITY_SUBJECTS),
    subjectId: z.string(),
    /** Such as `booking.cancelled`. More kinds will be added. */
    kind: z.string(),
    summary: z.string(),
    membershipId: z.string().nullable(),
    /** What it added to the pass's balance: -1 for a session taken, 1 for one returned. */
    sessions: z.int(),
    /** `member` can be anyone who sees the record, and is `you` in one's own history. Null where it was not recorded. */
    by: z.enum(['you', 'member', 'staff']).nullable(),
    /** Null for someone who gave no name or has deleted their account. */
    authorName: z.string().nullable(),
    at: instant,
    day,
    time: clockTime,
  })
  .meta({ id: 'ActivityEntry' });

export type EntryView = z.infer<typeof entryView>;

export interface Audience {
  facility: { id: string; timeZone: string };
  isStaff: boolean;
  words: Words;
  /** A member who reads their own history. */
  userId?: string;
}

function whoDidIt({ byMember, userId }: AuthoredEntry, reader: Audience): EntryView['by'] {
  if (byMember) return userId === reader.userId ? 'you' : 'member';
  return userId === null ? null : 'staff';
}

/** Staff are told who was at the other end of a transfer. The name is read now, so an erased one stays erased. */
async function nameOtherHolders(db: Db, entries: AuthoredEntry[]): Promise<AuthoredEntry[]> {
  const isTransfer = ({ what }: AuthoredEntry): boolean =>
    (what.code === 'pass.ended' && what.state === 'transferred') ||
    (what.code === 'pass.issued' && what.origin === 'transfer');
  const transfers = await listTransfers(
    db,
    entries.filter(isTransfer).map(({ subjectId }) => subjectId),
  );
  return entries.map((entry) => {
    if (!isTransfer(entry)) return entry;
    const transfer = transfers.find(({ id }) => id === entry.subjectId);
    const otherHolder = entry.what.code === 'pass.ended' ? transfer?.to : transfer?.from;
    return otherHolder ? { ...entry, what: { ...entry.what, otherHolder } } : entry;
  });
}

export async function wordEntries(
  db: Db,
  entries: AuthoredEntry[],
  audience: Audience,
): Promise<EntryView[]> {
  const { facility, isStaff, words } = audience;
  const nameOf = await instructorNamesAt(db, [facility.id]);
  return (isStaff ? await nameOtherHolders(db, entries) : entries).map((entry) => {
    const { id, what, subjectId, membershipId, sessions, authorName, at } = entry;
    return {
      id,
      subject: subjectOf(what),
      subjectId,
      kind: what.code,
      summary: wordActivity(what, { nameOf, isStaff }, words),
      membershipId,
      sessions,
      by: whoDidIt(entry, audience),
      authorName,
      at: iso(at),
      ...localTimeAt(at, facility.timeZone),
    };
  });
}

const position = z.tuple([z.int().min(0), z.string().regex(/^[\w-]{1,80}$/)]);

/** Latest first. */
export async function readActivity(
  db: Db,
  which: EntrySelection,
  audience: Audience,
  { cursor, limit }: PageRequest,
): Promise<Page<EntryView>> {
  const entries = await listActivity(db, which, { before: readCursor(cursor, position), limit: limit + 1 });
  const { items, nextCursor } = toPage(entries, limit, ({ at, id }) => [at, id]);
  return { items: await wordEntries(db, items, audience), nextCursor };
}
