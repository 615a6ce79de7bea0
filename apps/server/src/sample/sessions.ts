import type { Day } from '@facility/domain/calendar';
import { spanOfDays } from '@facility/domain/zones';
import { selectSessions } from '../features/slots/sessionRepository';
import { toSessionView } from '../features/slots/sessionView';
import type { SessionView } from '../features/slots/sessionView';
import { ZONE } from './stage';
import type { Stage } from './stage';

/** A day's sessions that nobody has booked yet. */
export async function sessionsOn(stage: Stage, facilityId: string, day: Day): Promise<SessionView[]> {
  const { startsAt, endsAt } = spanOfDays(day, day, ZONE);
  const rows = await selectSessions(stage.database.db, stage.clock.now())
    .where('sessions.facilityId', '=', facilityId)
    .where('sessions.startsAt', '>=', startsAt)
    .where('sessions.startsAt', '<', endsAt)
    .where('sessions.bookedCount', '=', 0)
    .orderBy('sessions.startsAt')
    .execute();
  return rows.map((row) => toSessionView(row, ZONE));
}
