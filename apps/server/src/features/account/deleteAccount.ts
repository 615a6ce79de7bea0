import { conflict } from '@facility/domain/refusal';
import { z } from 'zod';
import type { Context } from '../../context';
import { takeLocks } from '../../database/locks';
import { forgetInRepeats } from '../../records/repeats/repository';
import { joinEveryFacility } from '../../records/staff/invitations';
import { cancelBookings } from '../bookings/cancelBookings';
import { isCurrent, membershipView, readMemberships } from '../passes/membershipView';
import { blankLockedNames } from '../settlement/repository/names';
import {
  erasePerson,
  listMemberRecords,
  listOpenFacilitiesOwnedBy,
  listUpcomingBookingIds,
} from './erasureRepository';
import { listWorkplaces } from './repository';

export const deletionPreview = z.object({
  passes: z.array(
    membershipView.pick({ name: true, facilityName: true, remainingSessions: true, endsOn: true }),
  ),
  upcomingBookings: z.int(),
  /** Each must be handed over or closed first. */
  ownedFacilities: z.array(z.object({ facilityId: z.string(), name: z.string() })),
});

export async function previewDeletion(
  { database: { db }, clock }: Context,
  userId: string,
): Promise<z.infer<typeof deletionPreview>> {
  return {
    passes: (await readMemberships(db, { userId }, clock.now())).filter(
      (pass) => isCurrent(pass) && pass.remainingSessions !== 0,
    ),
    upcomingBookings: (await listUpcomingBookingIds(db, userId, clock.now())).length,
    ownedFacilities: await listOpenFacilitiesOwnedBy(db, userId),
  };
}

export function deleteAccount({ database, clock }: Context, userId: string): Promise<void> {
  return database.write(async (tx) => {
    // A month being locked copies names, so each facility that could hold this one is locked too.
    const facilities = [
      ...(await listMemberRecords(tx, userId)).map(({ facilityId }) => facilityId),
      ...(await listWorkplaces(tx, userId)).map(({ id }) => id),
    ];
    await takeLocks(tx, { facilities, people: [userId] });
    const [owned] = await listOpenFacilitiesOwnedBy(tx, userId);
    if (owned)
      throw conflict(
        'ownsFacility',
        `Hand ${owned.name} to a manager, or close it, before you delete your account.`,
      );

    const now = clock.now();
    await cancelBookings(tx, { ids: await listUpcomingBookingIds(tx, userId, now) }, { now });
    await blankLockedNames(tx, [userId, ...(await listMemberRecords(tx, userId)).map(({ id }) => id)]);
    await forgetInRepeats(tx, userId);
    await joinEveryFacility(tx, userId);
    await erasePerson(tx, userId, now);
  });
}
