import type { Instant } from '@facility/domain/calendar';
import type { Activity, ActivityKind } from '@facility/domain/words/activity';
import type { EntryAlertKind } from '@facility/domain/words/messages';
import type { Tx } from '../../database/database';
import type { Row } from '../../database/tables';
import { recordActivity } from '../activity/repository';
import type { Author } from '../activity/repository';
import { aboutEntry, tell } from '../messages/tell';

export interface PlaceEvent {
  place: Pick<Row<'waitlist'>, 'id' | 'facilityId' | 'memberId' | 'membershipId'>;
  what: Activity<Extract<ActivityKind, `waitlist.${string}`>>;
  /** Given if the member is to be told. */
  alert?: EntryAlertKind;
  /** The seat that the place became. */
  bookingId?: string;
}

/** Adds each to its member's history. */
export async function recordPlaces(tx: Tx, events: PlaceEvent[], by: Author, at: Instant): Promise<void> {
  const entries = await recordActivity(
    tx,
    events.map(({ place: { id, facilityId, memberId, membershipId }, ...event }) => ({
      ...{ facilityId, subjectId: id, memberId, membershipId, by, at },
      ...event,
    })),
  );
  await tell(
    tx,
    entries.flatMap(({ alert, bookingId, ...entry }) =>
      alert ? { ...aboutEntry(entry, alert), bookingId } : [],
    ),
  );
}
