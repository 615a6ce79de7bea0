import { whySessionIsFixed } from '@facility/domain/sessions/rules';
import { dayAt } from '@facility/domain/zones';
import type { Facility } from '../facilities/facility';
import type { Session } from './repository';

/** `facility` was read under its lock. */
export function assertChangeable(
  facility: Pick<Facility, 'timeZone' | 'lockedThrough'>,
  { startsAt, cancelledAt, changeId }: Pick<Session, 'startsAt' | 'cancelledAt' | 'changeId'>,
): void {
  const day = dayAt(startsAt, facility.timeZone);
  const refusal = whySessionIsFixed(
    { day, cancelled: cancelledAt !== null, changing: changeId !== null },
    facility,
  );
  if (refusal) throw refusal;
}
