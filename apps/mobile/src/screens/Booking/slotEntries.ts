import type { ClockTime, Day } from '@facility/domain/calendar';
import type { DaySlots } from '../../api/slots';

export type SessionEntry = DaySlots['sessions'][number] & { day: Day };
export type FreeEntry = DaySlots['free'][number] & { day: Day };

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
export const entriesOf = ({ day, sessions, free }: DaySlots): SlotEntry[] =>
  [
    ...sessions.filter(({ seatsLeft, classType }) => seatsLeft > 0 || classType.kind === 'group'),
    ...free,
  ].map((slot) => ({ ...slot, day }));

export const keyOfEntry = (entry: SlotEntry): string =>
  'sessionId' in entry ? entry.sessionId : `${entry.day} ${entry.classType.id} ${entry.instructor?.id}`;
