import type { Formats } from '../../../formats';
import type { ClassChange, ClassThen, NameOf } from '../../activityValues';
import { classDifferences } from '../../differences';
import type { SessionPhrases } from '../../differences';
import { when } from '../phrases';

/** "2026년 9월 15일 오전 10:00 요가". */
export const classAt = (session: ClassThen, formats: Formats): string =>
  `${when(session, formats)} ${session.className}`;

export const instructor = (id: string | null, nameOf: NameOf): string =>
  id === null ? '없음' : (nameOf(id) ?? '삭제된 강사');

export const changePhrases = (formats: Formats, nameOf: NameOf): SessionPhrases => ({
  movedInDay: (time) => `새 시간 ${formats.time(time)}`,
  moved: (to) => `새 일시 ${when(to, formats)}`,
  className: (to) => `새 수업 ${to}`,
  minutes: (from, to) => `수업 길이 ${from}분 → ${to}분`,
  instructor: (from, to) => `강사 ${instructor(from, nameOf)} → ${instructor(to, nameOf)}`,
  assistantLeft: (id) => `보조 강사 ${instructor(id, nameOf)} 제외`,
  assistantAdded: (id) => `보조 강사 ${instructor(id, nameOf)} 추가`,
  capacity: (from, to) => `정원 ${from}명 → ${to}명`,
  space: (from, to) => `공간 ${from ?? '없음'} → ${to ?? '없음'}`,
});

export const changedIn = (session: ClassThen, differences: string[], formats: Formats): string =>
  `${classAt(session, formats)} 일정이 변경되었습니다(${differences.join(', ')}).`;

export const classChanged = (change: ClassChange, formats: Formats, nameOf: NameOf): string =>
  changedIn(change.from, classDifferences(change, changePhrases(formats, nameOf)), formats);
