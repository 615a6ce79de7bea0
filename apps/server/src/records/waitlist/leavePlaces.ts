import type { Instant } from '@facility/domain/calendar';
import type { Tx } from '../../database/database';
import type { Row } from '../../database/tables';
import { asMember } from '../activity/repository';
import { classThen, getClass } from '../sessions/classRepository';
import { recordPlaces } from './entries';
import type { PlaceEvent } from './entries';
import { deleteWaiters } from './repository';

/** Leaving the facility comes through here too, so that staff cannot tell it from leaving a queue. */
export async function leavePlaces(
  tx: Tx,
  places: Row<'waitlist'>[],
  userId: string,
  now: Instant,
): Promise<void> {
  await deleteWaiters(tx, places);
  const events: PlaceEvent[] = [];
  for (const place of places) {
    events.push({
      place,
      what: { code: 'waitlist.left', ...classThen(await getClass(tx, place.sessionId)) },
    });
  }
  await recordPlaces(tx, events, asMember(userId), now);
}
