import type { Day } from '@facility/domain/calendar';
import { spanOfDays } from '@facility/domain/zones';
import { listCalendarRows } from '../features/schedule/calendarRepository';
import { toSessionView } from '../records/sessions/sessionView';
import type { SessionView } from '../records/sessions/sessionView';
import { ZONE } from './stage';
import type { Stage } from './stage';

/** A day's sessions that nobody has booked yet. */
export async function sessionsOn(stage: Stage, facilityId: string, day: Day): Promise<SessionView[]> {
  const filter = { facilityId, ...spanOfDays(day, day, ZONE) };
  const rows = await listCalendarRows(stage.database.db, filter, { limit: 100, now: stage.clock.now() });
  return rows.filter((row) => row.bookedCount === 0).map((row) => toSessionView(row, ZONE));
}
