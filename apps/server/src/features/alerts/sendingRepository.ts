import { sql } from 'kysely';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { toJson } from '../../database/tables/columns';
import { IS_WAITING, waitsFor } from '../../records/messages/alertRepository';
import { mayBe } from '../../records/members/sightRepository';

/** Whether the action still has batches to carry out or seats to give to a waitlist, each of which may add to its messages. */
export async function isUnderWay(db: Db, actionId: string): Promise<boolean> {
  const job = db
    .selectFrom('jobs')
    .select('id')
    .where('kind', '<>', 'messages')
    .where((eb) =>
      eb('subjectId', '=', actionId).or(
        eb.and({ kind: 'waitlist', details: toJson<unknown>({ actionId }) }).and('stopped', 'is', null),
      ),
    );
  return (await job.executeTakeFirst()) !== undefined;
}

const waitingIn = (db: Db, actionId: string) =>
  db.selectFrom('alerts').where('actionId', '=', actionId).where(IS_WAITING);

export type Addressee = Pick<Row<'alerts'>, 'facilityId' | 'audience' | 'recipientId'>;
const ADDRESSEE = ['facilityId', 'audience', 'recipientId'] as const;

/** Those least often tried first, so that one that keeps failing holds up no other. A person can come up twice. */
export const listNextWaiting = (db: Db, actionId: string, limit: number): Promise<Addressee[]> =>
  waitingIn(db, actionId).select(ADDRESSEE).orderBy('tries').orderBy('id').limit(limit).execute();

export async function countWaiting(db: Db, actionId: string): Promise<number> {
  const { people } = await waitingIn(db, actionId)
    .select((eb) => eb.fn.count<number>('recipientId').distinct().as('people'))
    .executeTakeFirstOrThrow();
  return Number(people);
}

/** The action's other recipients that may be reached at this contact: a family's records, or a member who also teaches. */
export async function listSharing(db: Db, actionId: string, contact: string): Promise<Addressee[]> {
  const holder = sql`(select id from users where phone = ${contact} or email = ${contact})`;
  const { rows } = await sql<{
    id: string;
  }>`select "memberId" as id from "memberContacts" where "opensWith" = ${contact}
    union select id from members where "userId" in ${holder}
    union select id from instructors where contact = ${contact} or "userId" in ${holder}
    union select id from users where id in ${holder}`.execute(db);
  if (rows.length < 2) return [];
  const recipientIds = rows.map(({ id }) => id);
  return db
    .selectFrom('alerts')
    .select(ADDRESSEE)
    .distinct()
    .where(waitsFor({ actionId, recipientIds }))
    .execute();
}

export const findMemberLink = (db: Db, id: string): Promise<Pick<Row<'members'>, 'userId'> | undefined> =>
  db.selectFrom('members').select('userId').where('id', '=', id).executeTakeFirst();

export const findInstructorLink = (
  db: Db,
  id: string,
): Promise<Pick<Row<'instructors'>, 'userId' | 'contact' | 'declinedAt'> | undefined> =>
  db
    .selectFrom('instructors')
    .select(['userId', 'contact', 'declinedAt'])
    .where('id', '=', id)
    .executeTakeFirst();

export async function mayBeMember(db: Db, userId: string, memberId: string): Promise<boolean> {
  const account = db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where(mayBe(userId, sql`${memberId}`));
  return (await account.executeTakeFirst()) !== undefined;
}

export async function hasOperator(db: Db, facilityId: string): Promise<boolean> {
  const owner = db.selectFrom('facilities').select('ownerId as userId').where('id', '=', facilityId);
  const managers = db
    .selectFrom('managers')
    .select('userId')
    .where('facilityId', '=', facilityId)
    .where('deskOnly', '=', 0);
  const operator = db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', managers.unionAll(owner))
    .where('deletedAt', 'is', null);
  return (await operator.executeTakeFirst()) !== undefined;
}
