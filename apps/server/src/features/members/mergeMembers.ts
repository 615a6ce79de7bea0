// One person is one member of a facility, or per-member pay would count them twice.
import type { Instant } from '@facility/domain/calendar';
import { spanOfMonth } from '@facility/domain/zones';
import type { Tx } from '../../database/database';
import { personKey, takeLocks } from '../../database/locks';
import type { RowChanges } from '../../database/tables';
import { fromJson, toFlag } from '../../database/tables/columns';
import { getUser } from '../../records/accounts/repository';
import { cancelBookings } from '../../records/bookings/cancelBookings';
import { moveBookings } from '../../records/bookings/mergeRepository';
import type { Facility } from '../../records/facilities/facility';
import { moveBenefits } from '../../records/loyalty/mergeRepository';
import { listLevels } from '../../records/loyalty/repository';
import {
  knownContactOf,
  listContacts,
  setContacts,
  signInsOf,
} from '../../records/members/contactRepository';
import { assertNotDeleted } from '../../records/members/memberRecord';
import { moveEarlierMerges } from '../../records/members/mergeRepository';
import { phoneColumns } from '../../records/members/ownRepository';
import { getMember, updateMember } from '../../records/members/repository';
import type { Member } from '../../records/members/repository';
import { moveAnswers, saveAnswer } from '../../records/members/sightRepository';
import { moveMessages } from '../../records/messages/mergeRepository';
import { movePasses } from '../../records/passes/mergeRepository';
import { movePayments } from '../../records/payments/mergeRepository';
import { deriveFromPasses } from '../../records/sales/renewals';
import { moveWaiters } from '../../records/waitlist/mergeRepository';
import { listSeats } from './mergeRepository';

export interface Merge {
  /** From `lockFacility`, exclusive. */
  facility: Facility;
  /** Who brought it about. */
  userId: string;
  now: Instant;
}

const EMPTIED = {
  userId: null,
  joinedInApp: 0,
  ...phoneColumns(null),
  levelId: null,
  archivedLevelId: null,
  availability: '[]',
  notes: '',
  mileage: 0,
  listed: 0,
  joinedAt: null,
} satisfies RowChanges<'members'>;

/** Of several seats in one session of an open month, the one that was attended stays, or else the first. */
async function cancelSecondSeats(tx: Tx, records: Member[], { facility, userId, now }: Merge): Promise<void> {
  const memberIds = records.map(({ id }) => id);
  const { lockedThrough, timeZone } = facility;
  const openSince = lockedThrough ? spanOfMonth(lockedThrough, timeZone).endsAt : Number.MIN_SAFE_INTEGER;
  const seats = (await listSeats(tx, memberIds, openSince))
    .filter(({ startsAt }) => startsAt >= openSince)
    .sort(
      (a, b) => Number(b.status === 'attended') - Number(a.status === 'attended') || (a.id < b.id ? -1 : 1),
    );
  const seconds = seats.filter(
    (seat) => seat !== seats.find(({ sessionId }) => sessionId === seat.sessionId),
  );
  await cancelBookings(tx, { ids: seconds.map(({ id }) => id) }, { by: { userId }, now, cause: 'merged' });
}

/** Each detail comes from the first record that has it, but the notes of both are kept. */
async function mergedDetails(tx: Tx, { facility }: Merge, records: Member[]): Promise<RowChanges<'members'>> {
  const userId = records.find((record) => record.userId !== null)?.userId ?? null;
  const levels = await listLevels(tx, facility.id);
  return {
    userId,
    joinedInApp: toFlag(records.some((record) => record.joinedInApp && record.userId === userId)),
    ...phoneColumns(records.find(({ phone }) => phone !== null)?.phone ?? null),
    levelId: levels.findLast(({ id }) => records.some(({ levelId }) => levelId === id))?.id,
    archivedLevelId: records.find(({ archivedLevelId }) => archivedLevelId)?.archivedLevelId,
    availability: records.find(({ availability }) => fromJson(availability).length > 0)?.availability,
    notes: [...new Set(records.map(({ notes }) => notes))].filter(Boolean).join('\n\n'),
    mileage: records.reduce((sum, { mileage }) => sum + mileage, 0),
  };
}

/** Whoever saw either record sees the merged one. It can be only one account's own, so a second sees it by a contact. */
async function mergeContacts(tx: Tx, kept: Member, other: Member): Promise<void> {
  const contacts = [...(await listContacts(tx, kept.id)), ...(await listContacts(tx, other.id))];
  if (kept.userId !== null && other.userId !== null && other.userId !== kept.userId) {
    const account = await getUser(tx, other.userId);
    if (!contacts.some(({ opensWith }) => signInsOf(account).includes(opensWith))) {
      contacts.push(...(await knownContactOf(tx, account, kept.facilityId)));
    }
    await saveAnswer(tx, { userId: other.userId, memberId: kept.id, isMe: 1 });
  }
  await moveAnswers(tx, other.id, kept.id);
  await setContacts(tx, other, []);
  await setContacts(tx, kept, [
    ...new Map(contacts.map((one) => [`${one.contact} ${one.opensWith}`, one])).values(),
  ]);
}

/**
 * Gives the kept record everything that the other holds, and the higher of their levels. The other stays, hidden and
 * empty but for its name, because locked months name it.
 */
export async function mergeMembers(tx: Tx, keptId: string, otherId: string, merge: Merge): Promise<void> {
  const read = async (): Promise<[Member, Member]> => [
    await getMember(tx, merge.facility.id, keptId),
    await getMember(tx, merge.facility.id, otherId, 'otherId'),
  ];
  await takeLocks(tx, { people: (await read()).map(personKey) });
  const records = await read();
  const [kept, other] = records;
  assertNotDeleted(kept);
  assertNotDeleted(other, 'otherId');
  const details = await mergedDetails(tx, merge, records);
  await cancelSecondSeats(tx, records, merge);
  for (const move of [movePayments, moveBenefits, movePasses, moveBookings, moveWaiters, moveEarlierMerges])
    await move(tx, otherId, keptId);
  await deriveFromPasses(tx, merge.facility, keptId);
  await moveMessages(tx, otherId, keptId);
  await mergeContacts(tx, kept, other);
  await updateMember(tx, otherId, { ...EMPTIED, mergedInto: keptId });
  await updateMember(tx, keptId, details);
}
