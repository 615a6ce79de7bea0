import type { Instant } from '@facility/domain/calendar';
import { found } from '@facility/domain/refusal';
import { promotionCutOff } from '@facility/domain/waitlist';
import { dayAt } from '@facility/domain/zones';
import { z } from 'zod';
import type { Db } from '../../database/database';
import { fromJson } from '../../database/tables/columns';
import { day } from '../../http/fields';
import { readPage } from '../../http/paging';
import type { Page, PageRequest } from '../../http/paging';
import { localMoment, sessionView, toLocalMoment, toSessionView } from '../../records/sessions/sessionView';
import { findSessionRow } from '../../records/sessions/viewRepository';
import { listOwnPlaces } from './repository';
import type { OwnPlace } from './repository';

export const placeView = z
  .object({
    id: z.string(),
    memberId: z.string(),
    membershipId: z.string(),
    /** 1 is next. */
    position: z.int(),
    facility: z.object({ id: z.string(), name: z.string(), today: day }),
    session: sessionView,
    cancelWindowHours: z.number(),
    /** Until then a freed seat is booked for them. Null afterwards, when the first to book has it. */
    bookedForYouUntil: localMoment.nullable(),
  })
  .meta({ id: 'WaitlistPlace' });

export type PlaceView = z.infer<typeof placeView>;

async function toPlaceView(db: Db, place: OwnPlace, now: Instant): Promise<PlaceView> {
  const { facilityId, timeZone } = place;
  const session = found(await findSessionRow(db, facilityId, place.sessionId, now), 'session');
  const { cancelWindowHours } = fromJson(place.terms);
  const cutOff = promotionCutOff(session.startsAt, cancelWindowHours);
  return {
    ...place,
    facility: { id: facilityId, name: place.facilityName, today: dayAt(now, timeZone) },
    session: toSessionView(session, timeZone),
    cancelWindowHours,
    bookedForYouUntil: now <= cutOff ? toLocalMoment(cutOff, timeZone) : null,
  };
}

export async function readOwnPlaces(
  db: Db,
  userId: string,
  request: PageRequest,
  now: Instant,
): Promise<Page<PlaceView>> {
  const page = await readPage(request, (part) => listOwnPlaces(db, userId, now, part));
  const items: PlaceView[] = [];
  for (const place of page.items) items.push(await toPlaceView(db, place, now));
  return { ...page, items };
}
