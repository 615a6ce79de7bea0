import type { Instant } from '@facility/domain/calendar';
import { lastFourDigits } from '@facility/domain/contact';
import { conflict, found } from '@facility/domain/refusal';
import { foldForSearch } from '@facility/domain/search';
import type { Db, Tx } from '../../database/database';
import { newId } from '../../database/ids';
import { takeLocks } from '../../database/locks';
import type { Row } from '../../database/tables';
import { getUser } from '../account/repository';

export type Member = Row<'members'>;

export const nameColumns = (name: string): Pick<Member, 'name' | 'searchName'> => ({
  name,
  searchName: foldForSearch(name),
});

export const phoneColumns = (phone: string | null): Pick<Member, 'phone' | 'phoneLast4'> => ({
  phone,
  phoneLast4: phone && lastFourDigits(phone),
});

/** A member whom this facility's staff can see. */
export async function getMember(
  db: Db,
  facilityId: string,
  memberId: string,
  field?: string,
): Promise<Member> {
  const member = await db
    .selectFrom('members')
    .selectAll()
    .where('id', '=', memberId)
    .where('facilityId', '=', facilityId)
    .where('listed', '=', 1)
    .executeTakeFirst();
  return found(member, 'member', field);
}

/** Of several records that one user has claimed, the oldest that staff can see. */
export const findMemberRecord = (db: Db, facilityId: string, userId: string): Promise<Member | undefined> =>
  db
    .selectFrom('members')
    .selectAll()
    .where('userId', '=', userId)
    .where('facilityId', '=', facilityId)
    .orderBy('listed', 'desc')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();

/** A new record stays hidden from staff until `issuePass` gives it a pass. Takes the person's lock. */
export async function ensureMemberRecord(
  tx: Tx,
  facilityId: string,
  userId: string,
  now: Instant,
): Promise<Member> {
  await takeLocks(tx, { people: [userId] });
  const existing = await findMemberRecord(tx, facilityId, userId);
  if (existing?.listed) return existing;

  const user = await getUser(tx, userId);
  const details = {
    ...nameColumns(user.name),
    ...phoneColumns(user.phone ?? user.kioskPhone),
    availability: user.availability,
  };
  if (existing) {
    await tx.updateTable('members').set(details).where('id', '=', existing.id).execute();
    return { ...existing, ...details };
  }
  return tx
    .insertInto('members')
    .values({ ...details, id: newId(), facilityId, userId, inflowSource: 'app', listed: 0, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function assertNotDeleted(member: Member, field?: string): void {
  if (member.deletedAt !== null)
    throw conflict('memberDeleted', 'This member has deleted their account.', field);
}
