import type { KnownMember } from '@facility/domain/imports/matching';
import type { Person } from '@facility/domain/imports/reading';
import { searchNameOf } from '@facility/domain/search';
import type { Db } from '../../database/database';
import { inBatches } from '../../database/expressions';
import { fromJson } from '../../database/tables/columns';

/** By contact wherever there is one, since a name can be hundreds of members'. */
async function listCandidateIds(db: Db, facilityId: string, people: Person[]): Promise<string[]> {
  const contacts = people.flatMap((person) => person.contacts);
  // A list cannot be empty. No stored name is a space, while every erased member's is blank.
  const namesOf = (some: Person[]): string[] => [' ', ...some.map(({ name }) => searchNameOf(name) || ' ')];
  const named = db
    .selectFrom('members')
    .select((eb) => eb.fn.coalesce('mergedInto', 'id').as('id'))
    .where('facilityId', '=', facilityId);
  const rows = await named
    .where('searchName', 'in', namesOf(people.filter((person) => person.contacts.length === 0)))
    .union(
      named
        .where('searchName', 'in', namesOf(people))
        .where(({ eb, not, exists, selectFrom }) =>
          eb('userId', 'is not', null).or(
            not(
              exists(selectFrom('memberContacts').select('position').whereRef('memberId', '=', 'members.id')),
            ),
          ),
        ),
    )
    .union(
      db
        .selectFrom('memberContacts')
        .select('memberId as id')
        .where('facilityId', '=', facilityId)
        .where('contact', 'in', ['', ...contacts]),
    )
    .execute();
  return rows.map(({ id }) => id);
}

async function readKnown(db: Db, ids: string[], importId: string): Promise<KnownMember[]> {
  const members = await db
    .selectFrom('members as m')
    .leftJoin('users as u', 'u.id', 'm.userId')
    .leftJoin('departures as d', (on) =>
      on.onRef('d.userId', '=', 'm.userId').onRef('d.facilityId', '=', 'm.facilityId'),
    )
    .leftJoin('memberAnswers as a', (on) =>
      on.onRef('a.userId', '=', 'm.userId').onRef('a.memberId', '=', 'm.id'),
    )
    .select(['m.id', 'm.searchName', 'm.userId', 'm.phone as kioskPhone', 'a.overwritten'])
    .select(['u.phone', 'u.email', 'd.leftAt', 'd.phone as phoneThen', 'd.email as emailThen'])
    .select(['m.listed', 'm.deletedAt'])
    .where('m.id', 'in', ids)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('importedRecords as made')
            .select('made.batch')
            .whereRef('made.memberId', '=', 'm.id')
            .where('made.importId', '=', importId)
            .where('made.isNewMember', '=', 1),
        ),
      ),
    )
    .orderBy('m.id')
    .execute();
  const known = new Map<string, KnownMember>();
  for (const member of members.filter(({ listed, deletedAt }) => listed && deletedAt === null)) {
    // An account types its own check-in number, so that proves nothing. One that has left is known as it was then.
    const own = member.leftAt === null ? [member.phone, member.email] : [member.phoneThen, member.emailThen];
    const contacts = (member.userId === null ? [member.kioskPhone] : own).filter((one) => one !== null);
    const earlier = member.overwritten ? [searchNameOf(fromJson(member.overwritten).name)] : [];
    known.set(member.id, { id: member.id, names: [member.searchName, ...earlier], contacts, passes: [] });
  }
  if (known.size === 0) return [];

  const contacts = db
    .selectFrom('memberContacts')
    .select(['memberId', 'contact'])
    .where('memberId', 'in', ids);
  for (const { memberId, contact } of await contacts.execute()) known.get(memberId)?.contacts.push(contact);
  const merged = db.selectFrom('members').select(['mergedInto', 'searchName']).where('mergedInto', 'in', ids);
  for (const { mergedInto, searchName } of await merged.execute())
    known.get(mergedInto ?? '')?.names.push(searchName);
  const passes = await db
    .selectFrom('memberships as pass')
    .leftJoin('importedRecords as made', 'made.membershipId', 'pass.id')
    .select(['pass.memberId', 'pass.name', 'pass.startsOn', 'pass.endsOn'])
    .select(['made.startsOn as firstThen', 'made.endsOn as lastThen'])
    .where('pass.memberId', 'in', ids)
    .where('pass.state', '<>', 'voided')
    .where('pass.kind', '<>', 'oneTime')
    .execute();
  for (const { memberId, name, startsOn, endsOn, firstThen, lastThen } of passes) {
    const then = firstThen && lastThen ? [{ startsOn: firstThen, endsOn: lastThen }] : [];
    known.get(memberId)?.passes.push({ name, days: [{ startsOn, endsOn }, ...then] });
  }
  return [...known.values()];
}

/** The members whom these people could be. Those that this import has made are other people of its file. */
export async function listKnownMembers(
  db: Db,
  { id, facilityId }: { id: string; facilityId: string },
  people: Person[],
): Promise<KnownMember[]> {
  const known: KnownMember[] = [];
  for (const ids of inBatches(await listCandidateIds(db, facilityId, people))) {
    known.push(...(await readKnown(db, ids, id)));
  }
  return known;
}
