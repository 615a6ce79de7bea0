import { sessionDifferences } from '../../differences';
import type { sessions as en } from '../../en/activity/sessions';
import { changedIn, changePhrases, classAt } from './phrases';

export const sessions: typeof en = {
  'session.added': (session, formats) =>
    `${classAt(session, formats)} 일정이 ${session.late ? '사후에 입력' : '추가'}되었습니다.`,
  'session.changed': (change, formats, nameOf) =>
    changedIn(change.from, sessionDifferences(change, changePhrases(formats, nameOf)), formats),
  'session.cancelled': (session, formats) =>
    `${classAt(session, formats)} 일정이 ${session.late ? '시작 후에 ' : ''}취소되었습니다.`,
};
