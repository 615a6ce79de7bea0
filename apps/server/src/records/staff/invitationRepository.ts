// A manager's or instructor's record is tied to an account only when its holder joins. Until then it is an
// invitation: it opens to whoever has verified its contact, and nothing of their account shows on it.
import type { Instant } from '@facility/domain/calendar';
import { sql } from 'kysely';
import type { Db } from '../../database/database';
import { prepared } from '../../database/prepared';
import type { Flag } from '../../database/tables/columns';
import { facilityIsPublic } from '../facilities/publicRepository';

export interface Invitation {
  id: string;
  facilityId: string;
  role: 'manager' | 'instructor';
  lastDay: string | null;
  deskOnly: Flag;
}

const invitationsOf = prepared((_db, userId: string) => {
  const addressed = (table: 'managers' | 'instructors') => sql`
    from users join ${sql.table(table)} record on record.contact in (users.phone, users.email)
    join facilities on facilities.id = record."facilityId"
    where users.id = ${userId} and record."userId" is null and record."declinedAt" is null and ${facilityIsPublic}`;
  // A person teaches at a facility under one record.
  return sql<Invitation>`
    select record.id as id, "facilityId", 'instructor' as role, "lastDay", 0 as "deskOnly" ${addressed('instructors')}
      and not exists (select 1 from instructors where "userId" = ${userId} and "facilityId" = facilities.id)
    union all
    select record.id, "facilityId", 'manager', null, "deskOnly" ${addressed('managers')}
    order by "deskOnly", id`;
});

export async function listInvitations(db: Db, userId: string, facilityId?: string): Promise<Invitation[]> {
  const { rows } = await invitationsOf(db, userId);
  return rows.filter((row) => !facilityId || row.facilityId === facilityId);
}

export async function answerInvitation(
  db: Db,
  { id, role }: Invitation,
  answer: { userId: string } | { declinedAt: Instant },
): Promise<void> {
  await (
    role === 'manager'
      ? db.updateTable('managers').set(answer).where('id', '=', id)
      : db.updateTable('instructors').set(answer).where('id', '=', id)
  ).execute();
}
