export const waitlist = {
  title: 'Waitlist',
  join: 'Join waitlist',
  fullJoin: 'Full · join waitlist',
  joinTitle: 'Join the waitlist of {{name}}?',
  joinMessage:
    'Waiting spends nothing. If a seat comes free in time, it is booked with your pass, and you are told. You have at least an hour to cancel.',
  joinMessageLate:
    'Waiting spends nothing. If a seat comes free, everyone who waits is told, and the first to book has it.',
  joined: 'You are number {{position}} on the waitlist',
  position: 'No. {{position}} in line',
  seatFree: 'Seat free',
  bookedForYou:
    'Until {{moment}}, a seat that comes free is booked for the first in line whose pass and schedule allow it. After that everyone who waits is told, and the first to book has it.',
  firstToBook: 'If a seat comes free, everyone who waits is told, and the first to book has it.',
  seatIsFree: 'A seat is free, and the first to book has it.',
  book: 'Book the seat',
  leave: 'Leave waitlist',
  left: 'You left the waitlist',
  waiting_one: '{{count}} waiting',
  waiting_other: '{{count}} waiting',
  waitingNote: 'A seat that you free or add is offered to them first.',
  cannotCome: 'Can’t come',
  cannotComeNote: 'They gave up their seats after the deadline, so their sessions stay spent.',
} as const;
