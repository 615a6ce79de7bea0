// One person is one member of a facility, or per-member pay would count them twice.
import { formatDate } from '@facility/domain/calendar';
import type { Instant } from '@facility/domain/calendar';
import { isLocked } from '@facility/domain/openMonth';
import { dayAt, monthAt } from '@facility/domain/zones';
import type { Tx } from '../../database/database';
import { personKey, takeLocks } from '../../database/locks';
import type { RowChanges } from '../../database/tables';
import { fromJson } from '../../database/tables/columns';
import { cancelBookings } from '../bookings/cancelBookings';
import { recordChange } from '../changes/repository';
import type { Facility } from '../facilities/facility';
import { listLevels } from '../loyalty/repository';
import { nameColumns, phoneColumns } from './memberRecord';
import { listSeats, moveBelongings } from './mergeRepository';
import { updateMember } from './repository';
import type { Member } from './repository';

export interface Merge {
  /** From `lockFacility`, exclusive. */
  facility: Facility;
  /** Who brought it about. */
  userId: string;
  now: Instant;
}

const EMPTIED = {
  userId: null,
  contact: null,
  ...phoneColumns(null),
  levelId: null,
  availability: '[]',
  mileage: 0,
  listed: 0,
  joinedAt: null,
  passesEndOn: null,
  renewBy: null,
} satisfies RowChanges<'members'>;

/** Of several seats in one session of an open month, the one that was attended stays, or else the first. */
async function cancelSecondSeats(tx: Tx, records: Member[], { facility, userId, now }: Merge): Promise<void> {
  const memberIds = records.map(({ id }) => id);
  const seats = (await listSeats(tx, memberIds))
    .filter(({ startsAt }) => !isLocked(facility, dayAt(startsAt, facility.timeZone)))
    .sort(
      (a, b) => Number(b.status === 'attended') - Number(a.status === 'attended') || (a.id < b.id ? -1 : 1),
    );
  const seconds = seats.filter(
    (seat) => seat !== seats.find(({ sessionId }) => sessionId === seat.sessionId),
  );
  await cancelBookings(tx, { ids: seconds.map(({ id }) => id) }, { now });
  for (const { id, memberId, instructorId, startsAt } of seconds) {
    await recordChange(tx, {
      facilityId: facility.id,
      instructorIds: [instructorId],
      month: monthAt(startsAt, facility.timeZone),
      subject: 'attendance',
      subjectId: id,
      memberId,
      summary: `A second seat on ${formatDate(dayAt(startsAt, facility.timeZone))} was removed when two records of this member were merged.`,
      userId,
      at: now,
    });
  }
}

/** Each detail comes from the first record that has it. What a hidden record holds was never given to staff. */
async function mergedDetails(tx: Tx, facility: Facility, records: Member[]): Promise<RowChanges<'members'>> {
  const shown = records.filter(({ listed }) => listed);
  const first = <Key extends 'userId' | 'contact' | 'phone'>(key: Key): string | null =>
    shown.find((record) => record[key] !== null)?.[key] ?? null;
  const levels = await listLevels(tx, facility.id);
  // Someone who has held a pass and has no `joinedAt` was carried over, and so joined before anyone.
  const joinings = shown.filter(({ passesEndOn }) => passesEndOn !== null).map(({ joinedAt }) => joinedAt);
  return {
    userId: first('userId'),
    // A number has a column of its own, so this keeps both.
    contact: shown.find(({ contact }) => contact?.includes('@'))?.contact ?? first('contact'),
    ...phoneColumns(first('phone')),
    levelId: levels.findLast(({ id }) => shown.some(({ levelId }) => levelId === id))?.id,
    availability: shown.find(({ availability }) => fromJson(availability).length > 0)?.availability,
    mileage: records.reduce((sum, { mileage }) => sum + mileage, 0),
    joinedAt: joinings.toSorted((a, b) => (a ?? 0) - (b ?? 0))[0],
  };
}

/**
 * Gives `kept` everything that the others hold, and the highest of their levels. Each of the others stays,
 * hidden and empty but for its name, because locked months name it.
 */
export async function mergeMembers(tx: Tx, kept: Member, others: Member[], merge: Merge): Promise<void> {
  const records = [kept, ...others];
  await takeLocks(tx, { people: records.map(personKey) });
  await cancelSecondSeats(tx, records, merge);
  for (const other of others) {
    await moveBelongings(tx, other, kept.id);
    // No month names a record that was never shown, and a mistyped contact may have taken it from a stranger.
    const name = other.listed ? {} : nameColumns('');
    await updateMember(tx, other.id, { ...EMPTIED, ...name, mergedInto: kept.id });
  }
  await updateMember(tx, kept.id, await mergedDetails(tx, merge.facility, records));
}
