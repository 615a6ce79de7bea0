import type { Db } from '../../database/database';
import type { Facility } from '../../records/facilities/facility';
import { assistantsOf } from '../../records/sessions/assistants';
import { toSessionView } from '../../records/sessions/sessionView';
import type { SessionRow } from '../../records/sessions/viewRepository';
import { inNameOrder } from '../../records/staff/nameOrder';
import { listInstructorNames } from './calendarRepository';
import type { StaffSessionView } from './schemas';

/** Sessions as the staff see them, with their assistants by name. */
export async function toStaffViews(
  db: Db,
  facility: Facility,
  rows: SessionRow[],
): Promise<StaffSessionView[]> {
  const assistants = inNameOrder(await listInstructorNames(db, [...new Set(rows.flatMap(assistantsOf))]));
  return rows.map((row) => {
    const ids = assistantsOf(row);
    return {
      ...toSessionView(row, facility.timeZone),
      assistants: assistants.filter(({ id }) => ids.includes(id)),
    };
  });
}
