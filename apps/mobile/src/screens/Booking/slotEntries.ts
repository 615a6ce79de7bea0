import type { ClockTime, Day } from '@facility/domain/calendar';
import type { DaySlots } from '../../api/slots';
import { formatRelativeDay, formatTimeRange, joinFacts } from '../../locales';

type OnDay = Pick<DaySlots, 'day' | 'opensOn'>;

export type SessionEntry = DaySlots['sessions'][number] & OnDay;
export type FreeEntry = DaySlots['free'][number] & OnDay;

/** One row of a list of slots: a session, or all the free times of one space or instructor. */
export type SlotEntry = SessionEntry | FreeEntry;

export interface PickedSlot {
  entry: SlotEntry;
  choice: { sessionId: string } | { classTypeId: string; instructorId?: string; startsAt: string };
  startsAt: string;
  startTime: ClockTime;
  endTime: ClockTime;
}

/** A full class is worth showing. Someone else's lesson or court is not. */
export const entriesOf = ({ day, opensOn, sessions, free }: DaySlots): SlotEntry[] =>
  [
    ...sessions.filter(({ seatsLeft, classType }) => seatsLeft > 0 || classType.kind === 'group'),
    ...free,
  ].map((slot) => ({ ...slot, day, opensOn }));

export const whenOf = ({ entry, startTime, endTime }: PickedSlot, today: Day): string =>
  joinFacts([
    formatRelativeDay(entry.day, today),
    formatTimeRange(startTime, endTime),
    entry.instructor?.name,
  ]);

export const keyOfEntry = (entry: SlotEntry): string =>
  'sessionId' in entry ? entry.sessionId : `${entry.day} ${entry.classType.id} ${entry.instructor?.id}`;
