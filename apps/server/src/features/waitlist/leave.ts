import { found } from '@facility/domain/refusal';
import type { Context } from '../../context';
import { takeLocks } from '../../database/locks';
import { asMember } from '../../records/activity/repository';
import { classThen, getClass } from '../../records/sessions/classRepository';
import { recordPlaces } from '../../records/waitlist/entries';
import { deleteWaiters } from '../../records/waitlist/repository';
import { findOwnPlace } from './repository';

export function leaveWaitlist({ database, clock }: Context, userId: string, placeId: string): Promise<void> {
  return database.write(async (tx) => {
    const read = async () => found(await findOwnPlace(tx, userId, placeId), 'waitlist place');
    const { facilityId, sessionId } = await read();
    await takeLocks(tx, { facilities: [facilityId], sessions: [sessionId] });
    // It may just have become a seat.
    const place = await read();
    await deleteWaiters(tx, [place]);
    const what = { code: 'waitlist.left', ...classThen(await getClass(tx, sessionId)) } as const;
    await recordPlaces(tx, [{ place, what }], asMember(userId), clock.now());
  });
}
