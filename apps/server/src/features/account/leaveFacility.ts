// Leaving changes what the account sees. The facility's records stay as they are, so its staff learn nothing.
import { CURRENCIES } from '@facility/domain/money';
import { conflict, found } from '@facility/domain/refusal';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Db } from '../../database/database';
import { personKey, takeLocks } from '../../database/locks';
import { getUser } from '../../records/accounts/repository';
import { asMember } from '../../records/activity/repository';
import { cancelBookings } from '../../records/bookings/cancelBookings';
import { getFacility, lockFacility } from '../../records/facilities/facility';
import { comeBackTo } from '../../records/members/comeBack';
import { saveDeparture } from '../../records/members/departureRepository';
import { listSeenRecords } from '../../records/members/sightRepository';
import type { SeenRecord } from '../../records/members/sightRepository';
import { localMoment, toLocalMoment } from '../../records/sessions/sessionView';
import { leavePlaces } from '../../records/waitlist/leavePlaces';
import { listPlacesOf } from '../../records/waitlist/repository';
import { bookingFate, fateOnLeaving, heldPass, isSomeoneElses, readHeldPasses } from './holdings';
import { isPayingAt, listUpcomingBookings } from './holdingsRepository';

export const myFacility = z.object({ facilityId: z.string(), name: z.string(), left: z.boolean() });

export const holdingsView = myFacility.extend({
  currency: z.enum(CURRENCIES),
  /** A family has several. Empty once they have left. */
  records: z.array(
    z.object({
      memberId: z.string(),
      name: z.string(),
      mileage: z.int(),
      passes: z.array(heldPass),
      bookings: z.array(
        z.object({ id: z.string(), className: z.string(), starts: localMoment, onLeaving: bookingFate }),
      ),
    }),
  ),
});

const shownRecords = async (db: Db, userId: string): Promise<SeenRecord[]> =>
  (await listSeenRecords(db, userId)).filter(({ listed }) => listed);

async function recordsAt(db: Db, userId: string, facilityId: string): Promise<SeenRecord[]> {
  const records = (await shownRecords(db, userId)).filter((record) => record.facilityId === facilityId);
  found(records[0], 'facility');
  return records;
}

export async function listMyFacilities(db: Db, userId: string): Promise<z.infer<typeof myFacility>[]> {
  const places = (await shownRecords(db, userId)).map(({ facilityId, facilityName: name, left }) => ({
    facilityId,
    name,
    left,
  }));
  return [...new Map(places.map((place) => [place.facilityId, place])).values()].sort(
    (a, b) => Number(a.left) - Number(b.left) || a.name.localeCompare(b.name),
  );
}

export async function readHoldings(
  { database: { db }, clock }: Context,
  userId: string,
  facilityId: string,
): Promise<z.infer<typeof holdingsView>> {
  const now = clock.now();
  const records = await recordsAt(db, userId, facilityId);
  const left = records.some((record) => record.left);
  const { name, currency, timeZone } = await getFacility(db, facilityId);
  const views = (left ? [] : records).map(async (record) => ({
    ...record,
    memberId: record.id,
    passes: await readHeldPasses(db, record.id, now),
    bookings: (await listUpcomingBookings(db, record.id, now)).map((booking) => ({
      ...booking,
      starts: toLocalMoment(booking.startsAt, timeZone),
      onLeaving: fateOnLeaving(booking, record, userId, now),
    })),
  }));
  return { facilityId, name, left, currency, records: await Promise.all(views) };
}

export const leaveFacility = (
  { database, clock }: Context,
  userId: string,
  facilityId: string,
): Promise<{ cancelledBookings: number }> =>
  database.write(async (tx) => {
    // Before the lock too, or a stranger could hold the facility up.
    await recordsAt(tx, userId, facilityId);
    // Exclusive, as for anything that changes who sees a record.
    await lockFacility(tx, facilityId, 'exclusive');
    const records = (await recordsAt(tx, userId, facilityId)).filter(({ left }) => !left);
    await takeLocks(tx, { people: [userId, ...records.map(personKey)] });
    const now = clock.now();
    if (await isPayingAt(tx, userId, facilityId, now)) {
      throw conflict('paymentUnderWay');
    }
    const ids: string[] = [];
    for (const record of records) {
      const bookings = await listUpcomingBookings(tx, record.id, now);
      const cancelled = bookings.filter(
        (booking) => fateOnLeaving(booking, record, userId, now) === 'cancelled',
      );
      ids.push(...cancelled.map(({ id }) => id));
      const places = await listPlacesOf(tx, record.id, now);
      const theirs = places.filter(({ joinedBy }) => joinedBy === userId || !isSomeoneElses(record));
      await leavePlaces(tx, theirs, userId, now);
    }
    await cancelBookings(tx, { ids }, { by: asMember(userId), now, cause: 'member' });
    await saveDeparture(tx, { userId, facilityId, leftAt: now });
    return { cancelledBookings: ids.length };
  });

export const comeBack = ({ database }: Context, userId: string, facilityId: string): Promise<void> =>
  database.write(async (tx) => {
    await takeLocks(tx, { facilities: [facilityId], people: [userId] });
    await comeBackTo(tx, await getUser(tx, userId), facilityId);
  });
