import { conflict, found } from '@facility/domain/refusal';
import type { Context } from '../../context';
import { newId } from '../../database/ids';
import { takeLocks } from '../../database/locks';
import type { UserActor } from '../../records/accounts/tokens';
import { insertReview } from '../../records/messages/reviewRepository';
import { findOwnBooking } from './repository';

export function writeReview(
  { database, clock }: Context,
  { userId }: Pick<UserActor, 'userId'>,
  { bookingId, stars, text }: { bookingId: string; stars: number; text: string },
): Promise<{ id: string }> {
  return database.write(async (tx) => {
    const read = async () => found(await findOwnBooking(tx, userId, bookingId), 'booking');
    // A merge moves a record's reviews, and a deletion erases them.
    await takeLocks(tx, { facilities: [(await read()).facilityId] });
    const { status, startsAt, cancelledAt, ...about } = await read();
    if (status !== 'attended' || cancelledAt !== null) throw conflict('notAttended');
    // Check-in opens before the start.
    if (clock.now() < startsAt) throw conflict('notAttended.early');
    const review = {
      id: newId(),
      bookingId,
      ...about,
      authorId: userId,
      stars,
      body: text,
      createdAt: clock.now(),
    };
    if (!(await insertReview(tx, review))) throw conflict('alreadyReviewed');
    return { id: review.id };
  });
}
