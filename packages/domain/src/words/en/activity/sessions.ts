import type { ClassChange, ClassThen, NameOf, SessionThen } from '../../activityValues';
import { sessionDifferences } from '../../differences';
import { classAt, changePhrases } from './phrases';
import type { Formats } from '../../../formats';

/** `late` is for a session that had already started. */
export const sessions = {
  'session.added': (session: ClassThen & { late: boolean }, formats: Formats): string =>
    `${classAt(session, formats)}: ${session.late ? 'entered afterwards' : 'added to the schedule'}.`,
  'session.changed': (change: ClassChange<SessionThen>, formats: Formats, nameOf: NameOf): string =>
    `${classAt(change.from, formats)}: ${sessionDifferences(change, changePhrases(formats, nameOf)).join(', ')}.`,
  'session.cancelled': (session: ClassThen & { late: boolean }, formats: Formats): string =>
    `${classAt(session, formats)}: cancelled${session.late ? ' after it started' : ''}.`,
};
