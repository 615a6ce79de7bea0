import type { Instant, Month } from '@facility/domain/calendar';
import type { Activity } from '@facility/domain/words/activity';
import type { Tx } from '../../database/database';
import { newId } from '../../database/ids';
import { insertRows } from '../../database/insertRows';
import { preparedInsert } from '../../database/prepared';
import type { Row } from '../../database/tables';
import { toFlag, toJson } from '../../database/tables/columns';

/** Who does something. A request's staff actor is one. */
export interface Author {
  userId: string | null;
  byMember?: boolean;
}

export const asMember = <Id extends string | null>(userId: Id): Author & { userId: Id } => ({
  userId,
  byMember: true,
});

/** See the table `activity` for what each field means. */
export interface NewEntry {
  facilityId: string;
  what: Activity;
  subjectId: string;
  memberId?: string | null;
  membershipId?: string | null;
  sessions?: number;
  by: Author;
  at: Instant;
  /** Each of these instructors' statements for each of these months lists it. */
  statements?: { instructorIds: readonly (string | null)[]; months: readonly Month[] };
}

type RecordedEntry = NewEntry & { id: string };

function toRow(entry: RecordedEntry): Row<'activity'> {
  const { code, ...values } = entry.what;
  const { id, by, facilityId, subjectId, memberId = null, membershipId = null, sessions = 0, at } = entry;
  return {
    id,
    facilityId,
    kind: code,
    details: toJson(values),
    subjectId,
    memberId,
    membershipId,
    sessions,
    userId: by.userId,
    byMember: toFlag(by.byMember ?? false),
    at,
  };
}

const linksOf = ({ id: activityId, facilityId, statements }: RecordedEntry): Row<'statementActivity'>[] =>
  [...new Set(statements?.instructorIds)]
    .filter((instructorId) => instructorId !== null)
    .flatMap((instructorId) =>
      [...new Set(statements?.months)].map((month) => ({ facilityId, month, instructorId, activityId })),
    );

// Every booking adds one entry.
const insertOne = preparedInsert('activity', [
  'id',
  'facilityId',
  'kind',
  'details',
  'subjectId',
  'memberId',
  'membershipId',
  'sessions',
  'userId',
  'byMember',
  'at',
]);

/** Returns the entries, each with its id. */
export async function recordActivity<Entry extends NewEntry>(
  tx: Tx,
  entries: Entry | Entry[],
): Promise<(Entry & { id: string })[]> {
  const named = (Array.isArray(entries) ? entries : [entries]).map((entry) =>
    Object.assign({}, entry, { id: entry.what.code === 'booking.made' ? entry.subjectId : newId() }),
  );
  const rows = named.map(toRow);
  const only = rows.length === 1 && rows[0];
  await (only ? insertOne(tx, only) : insertRows(tx, 'activity', rows));
  const links = named.filter(({ statements }) => statements).flatMap(linksOf);
  if (links.length > 0) await insertRows(tx, 'statementActivity', links);
  return named;
}
