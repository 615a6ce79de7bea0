import type { ClassChange, ClassThen, NameOf } from '../../activityValues';
import { classAt, classDifferences, fromTo } from './phrases';

interface SessionThen extends ClassThen {
  capacity: number;
  spaceName: string | null;
}

const differences = ({ from, to }: ClassChange<SessionThen>, nameOf: NameOf): string[] => [
  ...classDifferences({ from, to }, nameOf),
  ...fromTo('seats changed', from.capacity, to.capacity),
  ...fromTo('space changed', from.spaceName ?? 'none', to.spaceName ?? 'none'),
];

/** `late` is for a session that had already started. */
export const sessions = {
  'session.added': (session: ClassThen & { late: boolean }): string =>
    `${classAt(session)}: ${session.late ? 'entered afterwards' : 'added to the schedule'}.`,
  'session.changed': (change: ClassChange<SessionThen>, nameOf: NameOf): string =>
    `${classAt(change.from)}: ${differences(change, nameOf).join(', ')}.`,
  'session.cancelled': (session: ClassThen & { late: boolean }): string =>
    `${classAt(session)}: cancelled${session.late ? ' after it started' : ''}.`,
};
