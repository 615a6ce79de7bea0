import type { Day } from '../../../calendar';
import type { Formats } from '../../../formats';

export const waitlist = {
  alreadyWaiting: 'You are already on the waitlist of this class.',
  canStillCancel: 'You can still cancel this booking, and get the session back.',
  'canStillCancel.decline': 'The facility changed this class. Decline the change, and get the session back.',
  dayIsFull: ({ limit }: { limit: number }): string =>
    `This facility lets a member book ${limit} ${limit === 1 ? 'class' : 'classes'} a day. Cancel one, or ask at the desk.`,
  notGroupClass: 'Only a group class has a waitlist.',
  'notGroupClass.forfeit': 'Only a seat in a group class can be given up after the deadline.',
  nothingToDecline: 'The facility has made no change that can be declined since this was booked.',
  seatIsFree: 'This class has a free seat, so you can book it now.',
  'sessionFull.waitlist': 'The free seat is going to the first person on the waitlist.',
  tooFarAhead: ({ opensOn }: { opensOn: Day }, formats: Formats): string =>
    `Booking for that day opens on ${formats.date(opensOn)}.`,
  waitlistFull: ({ limit }: { limit: number }): string =>
    `This waitlist already has ${limit} people. Choose another class.`,
};
