import type { ClassChange, ClassThen, NameOf } from '../../activityValues';
import { classAt, classDifferences, fromTo, instructor } from './phrases';
import type { Formats } from '../../../formats';

interface SessionThen extends ClassThen {
  capacity: number;
  spaceName: string | null;
  assistantIds?: string[];
}

const onlyIn = (one: SessionThen, other: SessionThen): string[] =>
  (one.assistantIds ?? []).filter((id) => !other.assistantIds?.includes(id));

const differences = ({ from, to }: ClassChange<SessionThen>, formats: Formats, nameOf: NameOf): string[] => [
  ...classDifferences({ from, to }, formats, nameOf),
  ...onlyIn(from, to).map((id) => `${instructor(id, nameOf)} no longer assists`),
  ...onlyIn(to, from).map((id) => `${instructor(id, nameOf)} added as an assistant`),
  ...fromTo('seats changed', from.capacity, to.capacity),
  ...fromTo('space changed', from.spaceName ?? 'none', to.spaceName ?? 'none'),
];

/** `late` is for a session that had already started. */
export const sessions = {
  'session.added': (session: ClassThen & { late: boolean }, formats: Formats): string =>
    `${classAt(session, formats)}: ${session.late ? 'entered afterwards' : 'added to the schedule'}.`,
  'session.changed': (change: ClassChange<SessionThen>, formats: Formats, nameOf: NameOf): string =>
    `${classAt(change.from, formats)}: ${differences(change, formats, nameOf).join(', ')}.`,
  'session.cancelled': (session: ClassThen & { late: boolean }, formats: Formats): string =>
    `${classAt(session, formats)}: cancelled${session.late ? ' after it started' : ''}.`,
};
