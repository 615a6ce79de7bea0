import type { Day } from '../../../calendar';
import type { Formats } from '../../../formats';
import type { DayRange } from '../../../passes/status';
import type { passes as en } from '../../en/activity/passes';
import { withParticle } from '../particles';
import { dayRange } from '../phrases';

/** `pass` comes with its object particle. */
type Naming = (pass: string, otherHolder?: string) => string;

const issued: Naming = (pass) => `${pass} 발급했습니다.`;

const ORIGINS = {
  app: issued,
  desk: issued,
  carriedOver: (pass) => `이전 시스템에서 ${pass} 이관했습니다.`,
  transfer: (pass, from) => `${from ? `${from} 님에게서 ` : ''}${pass} 양도받았습니다.`,
  change: (pass) => `이전 수강권을 대신해 ${pass} 발급했습니다.`,
} satisfies Record<string, Naming>;

const ENDINGS = {
  refunded: (pass) => `${pass} 환불하고 종료했습니다.`,
  transferred: (pass, to) => `${pass} ${to ? `${to} 님` : '다른 회원'}에게 양도했습니다.`,
  changed: (pass) => `${pass} 다른 수강권으로 변경했습니다.`,
  voided: (pass) => `${pass} 무효 처리했습니다.`,
} satisfies Record<string, Naming>;

const object = (passName: string): string => withParticle(passName, '을/를');

const validity = (days: DayRange | undefined, formats: Formats): string =>
  days ? ` 유효 기간은 ${dayRange(days, formats)}입니다.` : '';

const newEnd = (lastDay: Day | undefined, formats: Formats): string =>
  lastDay ? ` 새 만료일은 ${formats.date(lastDay)}입니다.` : '';

const counted = (count: number, unit: '회' | '일'): string =>
  count === 0 ? '' : ` ${object(Math.abs(count) + unit)} ${count > 0 ? '추가' : '차감'}했습니다.`;

export const passes: typeof en = {
  'pass.issued': ({ origin, passName, otherHolder, valid }, formats) =>
    ORIGINS[origin](object(passName), otherHolder) + validity(valid, formats),
  'pass.ended': ({ passName, state, otherHolder }) => ENDINGS[state](object(passName), otherHolder),
  'pass.restored': ({ passName }) => `수강권 변경이 무효 처리되어 ${object(passName)} 복구했습니다.`,
  'pass.frozen': (freeze, formats) =>
    `${object(freeze.passName)} 홀딩했습니다(${dayRange(freeze, formats)}).${newEnd(freeze.lastDay, formats)}`,
  'pass.thawed': (freeze, formats) =>
    `${freeze.passName}의 홀딩을 해제했습니다(${dayRange(freeze, formats)}).${newEnd(freeze.lastDay, formats)}`,
  'pass.adjusted': (pass, formats) =>
    `${object(pass.passName)} 조정했습니다.${counted(pass.sessions, '회')}${counted(pass.days, '일')}${validity(pass, formats)}`,
  'pass.closureDays': ({ passName, days, lastDay }, formats) =>
    (days > 0
      ? `휴관으로 ${passName}의 기간이 ${days}일 연장되었습니다.`
      : `휴관이 취소되어 ${passName}의 기간이 ${-days}일 줄었습니다.`) + newEnd(lastDay, formats),
  'pass.moved': (pass, formats) =>
    `재등록 전 수강권에 맞춰 ${pass.passName}의 기간을 옮겼습니다.${validity(pass, formats)}`,
  'pass.sessionsReturned': ({ passName }) => `${passName} 이전에 쓰던 수강권의 예약이 취소되었습니다.`,
};
