import { conflict, found } from '@facility/domain/refusal';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Db, Tx } from '../../database/database';
import { emptyLog } from '../../database/emptyLog';
import { takeLocks } from '../../database/locks';
import { eraseAccount } from '../../records/accounts/erasureRepository';
import { getUser } from '../../records/accounts/repository';
import { asMember } from '../../records/activity/repository';
import { cancelBookings } from '../../records/bookings/cancelBookings';
import { eraseFromImports } from '../../records/imports/erasureRepository';
import { eraseLinks, eraseRecords, listOwnRecordIds } from '../../records/members/erasureRepository';
import { updateMember } from '../../records/members/repository';
import { listSeenRecords } from '../../records/members/sightRepository';
import type { SeenRecord } from '../../records/members/sightRepository';
import { eraseMessages } from '../../records/messages/erasureRepository';
import { deleteStops, hashesOf } from '../../records/messages/stoppedRepository';
import { eraseLockedNames } from '../../records/pay/erasureRepository';
import { forgetInRepeats } from '../../records/repeats/repository';
import { eraseFromStaff } from '../../records/staff/erasureRepository';
import { listInvitations } from '../../records/staff/invitationRepository';
import { joinEveryFacility } from '../../records/staff/invitations';
import { listWorkplaces } from '../../records/staff/standingRepository';
import { eraseWaiters } from '../../records/waitlist/erasureRepository';
import { heldPass, readHeldPasses } from './holdings';
import { listOpenFacilitiesOwnedBy, listUpcomingBookings } from './holdingsRepository';

const loss = z.object({ passes: z.array(heldPass), upcomingBookings: z.int() });

export const deletionPreview = loss.extend({
  /** Records that hold one of the account's contacts, and are nobody's own. Each is erased only if asked for. */
  otherRecords: z.array(loss.extend({ memberId: z.string(), name: z.string(), facilityName: z.string() })),
  /** Each must be handed over or closed first. */
  ownedFacilities: z.array(z.object({ facilityId: z.string(), name: z.string() })),
});

export async function previewDeletion(
  { database: { db }, clock }: Context,
  userId: string,
): Promise<z.infer<typeof deletionPreview>> {
  const now = clock.now();
  const records = await Promise.all(
    (await listSeenRecords(db, userId)).map(async (record) => ({
      ...record,
      memberId: record.id,
      passes: await readHeldPasses(db, record.id, now),
      upcomingBookings: (await listUpcomingBookings(db, record.id, now)).length,
    })),
  );
  const own = records.filter((record) => record.userId === userId);
  return {
    passes: own.flatMap(({ passes }) => passes),
    upcomingBookings: own.reduce((sum, { upcomingBookings }) => sum + upcomingBookings, 0),
    otherRecords: records.filter((record) => record.userId === null),
    ownedFacilities: await listOpenFacilitiesOwnedBy(db, userId),
  };
}

/**
 * Exclusive, because whose a record is decides which lock guards it, and a month being locked copies names. The
 * route holds the account's own lock, so it can join no other facility meanwhile. Returns the records that it sees.
 */
async function lockEverywhere(tx: Tx, userId: string): Promise<SeenRecord[]> {
  const facilities = [
    ...(await listSeenRecords(tx, userId)).map(({ facilityId }) => facilityId),
    ...(await listInvitations(tx, userId)).map(({ facilityId }) => facilityId),
    ...(await listWorkplaces(tx, userId)).map(({ id }) => id),
  ];
  await takeLocks(tx, { facilities, exclusive: true, people: [userId] });
  return (await listSeenRecords(tx, userId)).filter(({ facilityId }) => facilities.includes(facilityId));
}

async function assertOwnsNothing(db: Db, userId: string): Promise<void> {
  const [owned] = await listOpenFacilitiesOwnedBy(db, userId);
  if (!owned) return;
  throw conflict({ code: 'ownsFacility', name: owned.name });
}

async function makeOwn(tx: Tx, userId: string, record: SeenRecord): Promise<void> {
  if (record.userId !== null && record.userId !== userId) {
    throw conflict({ code: 'notYourRecord', name: record.name }, 'memberId');
  }
  await updateMember(tx, record.id, { userId });
}

/** Erases the account's own member records, and those among the others that it says are its own too. */
export async function deleteAccount(
  { database, clock, sign }: Context,
  userId: string,
  alsoMine: string[],
): Promise<void> {
  await database.write(async (tx) => {
    const seen = await lockEverywhere(tx, userId);
    await assertOwnsNothing(tx, userId);
    for (const memberId of alsoMine) {
      await makeOwn(
        tx,
        userId,
        found(
          seen.find(({ id }) => id === memberId),
          'member',
          'memberId',
        ),
      );
    }
    await joinEveryFacility(tx, userId);
    const now = clock.now();
    const records = await listOwnRecordIds(tx, userId);
    for (const memberId of records) {
      const ids = (await listUpcomingBookings(tx, memberId, now)).map(({ id }) => id);
      await cancelBookings(tx, { ids }, { by: asMember(userId), now, cause: 'member' });
    }

    // First, since it finds the person by the links that the others remove.
    await forgetInRepeats(tx, userId);
    await eraseLockedNames(tx, [userId, ...records]);
    await eraseMessages(tx, userId, records);
    await eraseWaiters(tx, userId, records);
    await deleteStops(tx, hashesOf({ sign }, await getUser(tx, userId)));
    await eraseFromImports(
      tx,
      await getUser(tx, userId),
      seen.map(({ facilityId }) => facilityId),
    );
    await eraseRecords(tx, records, now);
    await eraseLinks(tx, await getUser(tx, userId));
    await eraseFromStaff(tx, userId, now);
    await eraseAccount(tx, userId, now);
  });
  await emptyLog(database);
}
