import { formatDate } from '@facility/domain/calendar';
import type { Instant } from '@facility/domain/calendar';
import { clockTimeAt, dayAt } from '@facility/domain/zones';

/** "Sep 15, 2026 at 10:00", as refusals and change records name a session. */
export const whenIs = ({ startsAt }: { startsAt: Instant }, { timeZone }: { timeZone: string }): string =>
  `${formatDate(dayAt(startsAt, timeZone))} at ${clockTimeAt(startsAt, timeZone)}`;
