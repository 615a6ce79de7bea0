import type { Day } from '../../../calendar';
import type { PassState } from '../../../passes/status';
import type { LocalTime } from '../../values';
import { atTime } from '../phrases';
import type { Formats } from '../../../formats';

export const bookings = {
  alreadyAttended: 'You have already checked in to this booking.',
  alreadyBooked: 'You already have a seat in this session.',
  'alreadyBooked.member': 'This member already has a seat in this session.',
  'alreadyBooked.memberPaying':
    'This member is paying for this session in the app. Try again in a few minutes.',
  'alreadyBooked.paying':
    'You have begun to pay for this session. Finish or give up that payment, or try again in a few minutes.',
  alreadyCancelled: 'This booking is already cancelled.',
  alreadyCheckedIn: 'You’re already checked in.',
  alreadyReviewed: 'You have already reviewed this booking.',
  bookingCancelled: 'This booking was cancelled.',
  bookingOverlaps: 'You already have a booking at that time.',
  'bookingOverlaps.member': 'This member already has a booking at that time.',
  'bookingOverlaps.memberPaying':
    'This member is paying in the app for a session at that time. Try again in a few minutes.',
  'bookingOverlaps.paying':
    'You have begun to pay for a session at that time. Finish or give up that payment, or try again in a few minutes.',
  cancelWindowClosed: ({ hours }: { hours: number }): string =>
    hours === 0
      ? 'Cancelling and changing closed at the start.'
      : `Cancelling and changing closed ${hours} ${hours === 1 ? 'hour' : 'hours'} before the start.`,
  checkInClosed: ({ today, ...time }: LocalTime & { today: Day }, formats: Formats): string =>
    `Check-in closed ${atTime(time, today, formats)}. Please ask at the desk.`,
  checkInNotOpen: ({ today, ...time }: LocalTime & { today: Day }, formats: Formats): string =>
    `Check-in opens ${atTime(time, today, formats)}.`,
  classNotAllowed: 'This pass does not cover that class.',
  codeExpired: 'This code has expired. Show a fresh one from the app.',
  codeNotGenuine: 'This code is not genuine. Show the one in the app.',
  codeOrDigits: 'Give either a QR code or the last four digits of a phone number.',
  'monthLocked.attendance': 'Attendance for this class is closed. Please ask at the desk.',
  noBookingToday: 'No booking today matches those digits. Check them, or ask at the desk.',
  noUsablePass: 'This member has no pass that covers that class on that day.',
  nobodyDue: 'Nobody with those digits is due to check in now. If you are, please ask at the desk.',
  notACheckInCode: 'That is not a check-in code. Open today’s booking in the app.',
  notAttended: 'You can review a class once you have attended it.',
  'notAttended.early': 'You can review a class once it has started.',
  notStaff: 'Only this facility’s staff can sign in on its kiosk. Please use your own phone.',
  otherFacility: 'This code is for a booking at another facility.',
  'passEnded.booking': ({ state }: { state: PassState }): string =>
    `This pass was ${state}, so it cannot book.`,
  passExpired: ({ day }: { day: Day }, formats: Formats): string =>
    `This pass’s last valid day is ${formats.date(day)}.`,
  passFrozen: 'This pass is frozen on that day.',
  passNotStarted: ({ day }: { day: Day }, formats: Formats): string =>
    `This pass starts on ${formats.date(day)}.`,
  passUsedUp: 'This pass has no sessions left.',
  refundAtDesk: 'Only a ticket bought in the app is refunded here. Ask at the desk.',
  'refundPending.booking': 'This pass is being refunded, so it cannot book.',
  sameSession: 'Choose a different session to change to.',
  sessionFull: 'Session full',
  sessionStarted: 'That time has already passed.',
  slotNotOffered: 'That time is not offered. Choose one of the free times.',
  slotTaken: 'That time is no longer free. Choose another.',
  ticketInUse: 'This ticket is booked or used. Only a cancelled ticket can be refunded.',
};
