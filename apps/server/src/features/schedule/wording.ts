import type { Instant } from '@facility/domain/calendar';
import { clockTimeAt, dayAt } from '@facility/domain/zones';

const DAY_NAME = new Intl.DateTimeFormat('en', { month: 'short', day: 'numeric', timeZone: 'UTC' });

/** "Sep 15 at 10:00", as refusals and change records name a session. */
export const whenIs = ({ startsAt }: { startsAt: Instant }, { timeZone }: { timeZone: string }): string =>
  `${DAY_NAME.format(Date.parse(dayAt(startsAt, timeZone)))} at ${clockTimeAt(startsAt, timeZone)}`;
