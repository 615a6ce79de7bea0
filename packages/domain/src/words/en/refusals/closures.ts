import type { Day } from '../../../calendar';
import { onDays } from '../phrases';
import type { Formats } from '../../../formats';

export const closures = {
  closedThen: ({ first, last }: Record<'first' | 'last', Day>, formats: Formats): string =>
    `The facility is already closed ${onDays({ startsOn: first, endsOn: last }, formats)}.`,
  'closedThen.session': ({ day }: { day: Day }, formats: Formats): string =>
    `The facility is closed on ${formats.date(day)}. Choose another day, or reopen it first.`,
  closureInPast: ({ day }: { day: Day }, formats: Formats): string =>
    `${formats.date(day)} has passed. A closure starts today or later.`,
  'closureInPast.reopening': ({ day }: { day: Day }, formats: Formats): string =>
    `${formats.date(day)} has passed. Reopen today or later.`,
  closureTooFarOff: 'A closure starts within two years. Check the year.',
  closureTooLong: ({ days, limit }: Record<'days' | 'limit', number>): string =>
    `That is ${days} days, and a closure lasts at most ${limit}. Check the month and the year.`,
  closureUnfinished: 'This closure is still being carried out. Try again once it is finished.',
  openAnyway: ({ day }: { day: Day }, formats: Formats): string =>
    `This closure is already over by ${formats.date(day)}.`,
  tooManyClosures: ({ limit }: { limit: number }): string => `At most ${limit} closures can be planned.`,
};
