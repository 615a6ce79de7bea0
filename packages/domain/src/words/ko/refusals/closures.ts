import type { closures as en } from '../../en/refusals/closures';
import { dayRange } from '../phrases';

export const closures: typeof en = {
  closedThen: ({ first, last }, formats) =>
    `${dayRange({ startsOn: first, endsOn: last }, formats)}은 이미 휴관입니다.`,
  'closedThen.session': ({ day }, formats) =>
    `${formats.date(day)}은 휴관일입니다. 다른 날을 선택하거나 먼저 휴관을 해제해 주세요.`,
  closureInPast: ({ day }, formats) =>
    `${formats.date(day)}은 이미 지났습니다. 휴관은 오늘부터 정할 수 있습니다.`,
  'closureInPast.reopening': ({ day }, formats) =>
    `${formats.date(day)}은 이미 지났습니다. 오늘이나 그 이후 날짜를 선택해 주세요.`,
  closureTooFarOff: '휴관은 2년 안에 시작해야 합니다. 연도를 확인해 주세요.',
  closureTooLong: ({ days, limit }) =>
    `입력한 기간은 ${days}일이고, 휴관은 최대 ${limit}일입니다. 연도와 월을 확인해 주세요.`,
  closureUnfinished: '휴관을 아직 처리하고 있습니다. 끝난 뒤에 다시 시도해 주세요.',
  openAnyway: ({ day }, formats) => `이 휴관은 ${formats.date(day)} 전에 이미 끝납니다.`,
  tooManyClosures: ({ limit }) => `휴관은 최대 ${limit}건까지 예정할 수 있습니다.`,
};
