import type { Instant } from '@facility/domain/calendar';
import { monthAt } from '@facility/domain/zones';
import type { Tx } from '../../database/database';
import { recordChange } from '../../records/activity/repository';
import { isMoved } from './placement';
import type { Placement, Resources } from './placement';
import { whenIs } from './wording';

/** What happened, if a statement should show it: any substitute, and anything done to a class already held. */
function describe(resources: Resources, placement: Placement, now: Instant): string[] {
  const { before, after } = placement;
  const isPast = Math.min(after.startsAt, before?.startsAt ?? Infinity) <= now;
  if (!before) return isPast ? ['entered afterwards'] : [];
  const nameOf = (id: string | null): string => (id === null ? 'nobody' : resources.instructor(id).name);
  return [
    before.instructorId !== after.instructorId &&
      `instructor changed from ${nameOf(before.instructorId)} to ${nameOf(after.instructorId)}`,
    isPast && after.cancelledAt !== null && 'cancelled after it started',
    isPast && before.startsAt !== after.startsAt && `moved from ${whenIs(before, resources.facility)}`,
    isPast && isMoved(placement) && before.startsAt === after.startsAt && 'length changed',
    isPast &&
      before.classTypeId !== after.classTypeId &&
      `changed from ${resources.classType(before.classTypeId).name}`,
  ].filter((part) => part !== false);
}

export async function recordSessionChanges(
  tx: Tx,
  resources: Resources,
  placements: Placement[],
  by: { userId: string; at: Instant },
): Promise<void> {
  const { facility } = resources;
  for (const placement of placements) {
    const parts = describe(resources, placement, by.at);
    if (parts.length === 0) continue;
    const { after, before = after } = placement;
    const { name } = resources.classType(after.classTypeId);
    for (const month of new Set(
      [before, after].map(({ startsAt }) => monthAt(startsAt, facility.timeZone)),
    )) {
      await recordChange(tx, {
        ...by,
        facilityId: facility.id,
        instructorIds: [before.instructorId, after.instructorId],
        month,
        subject: 'session',
        subjectId: after.id,
        summary: `${name} on ${whenIs(after, facility)}: ${parts.join(', ')}.`,
      });
    }
  }
}
