import type { Instant } from '@facility/domain/calendar';
import { canBeDeclined } from '@facility/domain/lateChanges';
import type { ClassKind } from '@facility/domain/vocabulary';
import type { Tx } from '../../database/database';
import { recordActivity } from '../activity/repository';
import type { Author, NewEntry } from '../activity/repository';
import type { Facility } from '../facilities/facility';
import { aboutEntry, tell } from '../messages/tell';
import { assistantsOf } from '../sessions/assistants';
import { classThen } from '../sessions/classRepository';
import type { ClassRow } from '../sessions/classRepository';
import type { Session } from '../sessions/repository';
import { followSessions } from '../waitlist/followSessions';
import { aboutBooking, statementsOf } from './bookingEntry';
import { listLiveBookings, markDeclinable } from './repository';
import { tellInstructors } from './tellInstructors';

interface Names {
  facility: Facility;
  classType(id: string): { name: string; kind: ClassKind };
}

/** `before` is absent for a new session. */
interface SessionChange<Shape = Session> {
  before?: Shape;
  after: Shape;
}

type Named = Session & ClassRow & { spaceName: string | null; kind: ClassKind };
type Stamp = Author & { at: Instant };

const NOTICED = ['startsAt', 'endsAt', 'classTypeId', 'instructorId'] as const;

const differ = (before: Session, after: Session, fields: readonly (keyof Session)[]): boolean =>
  fields.some((field) => before[field] !== after[field]);

/** A statement lists any change of instructor or assistants, and whatever changes the pay for a class that has already started. */
function sessionEntries({ before, after }: SessionChange<Named>, by: Stamp): NewEntry[] {
  const late = Math.min(after.startsAt, before?.startsAt ?? Infinity) <= by.at;
  const entry = (what: NewEntry['what'], isListed: boolean): NewEntry[] => [
    {
      facilityId: after.facilityId,
      subjectId: after.id,
      what,
      statements: isListed ? statementsOf(before ?? after, after) : undefined,
      by,
      at: by.at,
    },
  ];
  if (!before) return entry({ code: 'session.added', late, ...classThen(after) }, late);
  if (after.cancelledAt !== null)
    return entry({ code: 'session.cancelled', late, ...classThen(after) }, late);
  if (!differ(before, after, [...NOTICED, 'assistantIds', 'capacity', 'spaceId'])) return [];
  const whole = (session: Named) => {
    const { capacity, spaceName } = session;
    return Object.assign(classThen(session), { capacity, spaceName, assistantIds: assistantsOf(session) });
  };
  return entry(
    { code: 'session.changed', from: whole(before), to: whole(after) },
    differ(before, after, ['instructorId', 'assistantIds']) || (late && differ(before, after, NOTICED)),
  );
}

/** Those who hold a seat find a change of time, class or instructor in their history, and in their inbox unless it is over. */
async function tellThoseBooked(tx: Tx, changes: SessionChange<Named>[], by: Stamp): Promise<void> {
  const noticed = new Map(
    changes.flatMap(({ before, after }) =>
      before && differ(before, after, NOTICED) ? [[after.id, { before, after }] as const] : [],
    ),
  );
  const bookings = await listLiveBookings(tx, { sessionIds: [...noticed.keys()] });
  const entries = bookings.flatMap((booking) => {
    const change = noticed.get(booking.sessionId);
    if (!change) return [];
    const { before, after } = change;
    return {
      ...aboutBooking(booking, after),
      what: { code: 'booking.sessionChanged', from: classThen(before), to: classThen(after) },
      by,
      at: by.at,
      alert: before.startsAt === after.startsAt ? 'sessionChanged' : 'sessionMoved',
      isDeclinable: canBeDeclined(before, after, after.kind),
      isOver: Math.max(before.endsAt, after.endsAt) <= by.at,
    } as const;
  });
  await markDeclinable(
    tx,
    entries.filter(({ isDeclinable }) => isDeclinable).map(({ subjectId }) => subjectId),
  );
  const recorded = await recordActivity(tx, entries);
  await tell(
    tx,
    recorded.filter(({ isOver }) => !isOver).map((entry) => aboutEntry(entry, entry.alert)),
  );
}

/** For sessions that were just added, edited or cancelled. Call it before cancelling the bookings that an edit leaves uncovered. */
export async function recordSessionChanges(
  tx: Tx,
  names: Names,
  changes: SessionChange[],
  by: Stamp,
): Promise<void> {
  const named = (session: Session): Named => ({
    timeZone: names.facility.timeZone,
    className: names.classType(session.classTypeId).name,
    kind: names.classType(session.classTypeId).kind,
    spaceName: session.spaceId && names.classType(session.spaceId).name,
    ...session,
  });
  const withNames = changes.map(({ before, after }) => ({
    before: before && named(before),
    after: named(after),
  }));
  const entries = await recordActivity(
    tx,
    withNames.flatMap((change) => sessionEntries(change, by)),
  );
  await tellInstructors(tx, changes, entries, by);
  await tellThoseBooked(tx, withNames, by);
  const earlier = withNames.flatMap(({ before, after }) =>
    before ? { before, after, isNoticed: differ(before, after, NOTICED) } : [],
  );
  await followSessions(tx, earlier, by, by.at);
}
