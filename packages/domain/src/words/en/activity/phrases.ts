import type { ClassChange, ClassThen, NameOf } from '../../activityValues';
import { classDifferences } from '../../differences';
import type { SessionPhrases } from '../../differences';
import { when } from '../phrases';
import type { Formats } from '../../../formats';

/** "Yoga on Sep 15, 2026 at 10:00". */
export const classAt = (session: ClassThen, formats: Formats): string =>
  `${session.className} on ${when(session, formats)}`;

export const instructor = (id: string | null, nameOf: NameOf): string =>
  id === null ? 'nobody' : (nameOf(id) ?? 'a removed instructor');

export const changePhrases = (formats: Formats, nameOf: NameOf): SessionPhrases => ({
  movedInDay: (time) => `moved to ${formats.time(time)}`,
  moved: (to) => `moved to ${when(to, formats)}`,
  className: (to) => `changed to ${to}`,
  minutes: (from, to) => `length changed from ${from} to ${to} minutes`,
  instructor: (from, to) =>
    `instructor changed from ${instructor(from, nameOf)} to ${instructor(to, nameOf)}`,
  assistantLeft: (id) => `${instructor(id, nameOf)} no longer assists`,
  assistantAdded: (id) => `${instructor(id, nameOf)} added as an assistant`,
  capacity: (from, to) => `seats changed from ${from} to ${to}`,
  space: (from, to) => `space changed from ${from ?? 'none'} to ${to ?? 'none'}`,
});

/** "Yoga on Sep 15, 2026 at 10:00: moved to 11:00." */
export const classChanged = (change: ClassChange, formats: Formats, nameOf: NameOf): string =>
  `${classAt(change.from, formats)}: ${classDifferences(change, changePhrases(formats, nameOf)).join(', ')}.`;
