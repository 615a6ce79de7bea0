import type { Day, Month } from '../../../calendar';
import { firstFew } from '../../figures';
import type { Clash, LocalTime, Named } from '../../values';
import { when, monthName } from '../phrases';
import type { Formats } from '../../../formats';

export const schedule = {
  archived: ({ name }: Named): string => `${name} is archived. Restore it first.`,
  assistantIsInstructor: 'The instructor cannot also be an assistant.',
  attendanceTaken: ({ name }: Named): string =>
    `${name}’s attendance is already marked, so this session cannot move to the future.`,
  badRange: ({ limit }: { limit: number }): string => `Ask for 1 to ${limit} days, with the first day first.`,
  capacityBelowBooked: ({ seats, ...time }: { seats: number } & LocalTime, formats: Formats): string =>
    `${seats} seats are booked on ${when(time, formats)}, so the capacity cannot be lower.`,
  checkoutUnderWay: 'Someone is paying for this session right now. Try again in a few minutes.',
  dayFull: ({ day, limit }: { day: Day; limit: number }, formats: Formats): string =>
    `A day can have ${limit.toLocaleString('en')} sessions, and ${formats.date(day)} would have more.`,
  'endsTooLate.series': 'That would move a later session past 2099.',
  instructorBusy: ({ name, className, endTime, ...time }: Named & Clash, formats: Formats): string =>
    `${name} already teaches ${className} on ${when(time, formats)}–${formats.time(endTime)}.`,
  'instructorBusy.assisting': (
    { name, className, endTime, ...time }: Named & Clash,
    formats: Formats,
  ): string => `${name} already assists at ${className} on ${when(time, formats)}–${formats.time(endTime)}.`,
  instructorLeft: ({ name, ...time }: Named & LocalTime, formats: Formats): string =>
    `${name}’s last day comes before ${when(time, formats)}.`,
  jobUnfinished: ({ month }: { month: Month }): string =>
    `A large change that touches ${monthName(month)} is not finished yet. Lock the month once it is.`,
  memberBusy: ({ name, className, endTime, ...time }: Named & Clash, formats: Formats): string =>
    `${name} has booked ${className} on ${when(time, formats)}–${formats.time(endTime)}. Take them off this roster, or choose another time.`,
  movesIntoPast: ({ seats, ...time }: { seats: number } & LocalTime, formats: Formats): string =>
    `${when(time, formats)} has already passed. ${seats === 1 ? 'The member who has booked becomes a no-show' : `The ${seats} members who have booked become no-shows`} unless you mark them as attended.`,
  notASpace: ({ name }: Named): string => `${name} is not a space.`,
  passesDoNotCover: ({ names, bookings }: { names: string[]; bookings: number }): string => {
    const { named, more } = firstFew(names);
    const who = more > 0 ? `${named} and ${more} more` : named;
    const what = bookings === 1 ? 'That booking' : `Those ${bookings} bookings`;
    return `This change is not covered by the pass held by ${who}. ${what} would be cancelled and given back.`;
  },
  repeatEmpty: 'None of those weekdays falls between the two dates.',
  repeatEndsEarly: 'The repeat cannot end before the first session.',
  repeatTooLong: 'A session can repeat for at most two years.',
  sessionCancelled: 'That session was cancelled.',
  sessionChanging: 'That session is being changed. Try again in a moment.',
  'sessionChanging.some': 'An earlier change to these sessions is not finished yet. Try again once it is.',
  spaceTaken: ({ name, className, endTime, ...time }: Named & Clash, formats: Formats): string =>
    `${name} is taken by ${className} on ${when(time, formats)}–${formats.time(endTime)}.`,
  tooEarly: 'Attendance can be marked from 30 minutes before the start.',
  'tooEarly.noShow': 'A no-show can be marked once the session has started.',
};
