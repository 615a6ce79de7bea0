import type { Instant } from '@facility/domain/calendar';
import type { EntryAlertKind } from '@facility/domain/words/messages';
import type { Tx } from '../../database/database';
import type { Author, NewEntry } from '../activity/repository';
import { findInstructorOf } from '../messages/recipientRepository';
import { tell } from '../messages/tell';
import { staffOf } from '../sessions/assistants';
import type { Session } from '../sessions/repository';

function kindFor(instructorId: string, before: Session, after: Session): EntryAlertKind | undefined {
  if (after.cancelledAt !== null) return 'sessionCancelled';
  if (!staffOf(before).includes(instructorId)) return 'classGiven';
  if (!staffOf(after).includes(instructorId)) return 'classTaken';
  if (before.startsAt !== after.startsAt) return 'sessionMoved';
  const isChanged =
    before.endsAt !== after.endsAt ||
    before.classTypeId !== after.classTypeId ||
    before.instructorId !== after.instructorId;
  return isChanged ? 'sessionChanged' : undefined;
}

/** Whoever taught or now teaches a session hears of a change to it, unless it is over or they made the change. */
export async function tellInstructors(
  tx: Tx,
  changes: readonly { before?: Session; after: Session }[],
  entries: readonly (NewEntry & { id: string })[],
  { userId, at }: Author & { at: Instant },
): Promise<void> {
  const entryIds = new Map(entries.map(({ subjectId, id }) => [subjectId, id]));
  const alerts = changes.flatMap(({ before, after }) => {
    const activityId = entryIds.get(after.id);
    if (!before || !activityId || Math.max(before.endsAt, after.endsAt) <= at) return [];
    return [...new Set([before, after].flatMap(staffOf))].flatMap((instructorId) => {
      const code = kindFor(instructorId, before, after);
      return code
        ? { facilityId: after.facilityId, to: { instructorId }, what: { code, activityId }, at }
        : [];
    });
  });
  const author = alerts[0] && userId ? await findInstructorOf(tx, alerts[0].facilityId, userId) : undefined;
  await tell(
    tx,
    alerts.filter(({ to }) => to.instructorId !== author?.id),
  );
}
