import { found } from '@facility/domain/refusal';
import type { Context } from '../../context';
import { takeLocks } from '../../database/locks';
import { leavePlaces } from '../../records/waitlist/leavePlaces';
import { findOwnPlace } from './repository';

export function leaveWaitlist({ database, clock }: Context, userId: string, placeId: string): Promise<void> {
  return database.write(async (tx) => {
    const read = async () => found(await findOwnPlace(tx, userId, placeId), 'waitlist place');
    const { facilityId, sessionId } = await read();
    await takeLocks(tx, { facilities: [facilityId], sessions: [sessionId] });
    // It may just have become a seat.
    await leavePlaces(tx, [await read()], userId, clock.now());
  });
}
