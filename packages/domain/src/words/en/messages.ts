import type { Month } from '../../calendar';
import type { ClosedDays } from '../../closures';
import { onDays, monthName } from './phrases';
import type { Formats } from '../../formats';

/** The class, as the reader knew it, or the pass. */
interface Named {
  name: string;
}

/** The kinds of alert that point to an entry of activity. Each is a title, which the entry's sentence follows. */
const entryTitles = {
  sessionCancelled: ({ name }: Named): string => `${name} was cancelled`,
  sessionMoved: ({ name }: Named): string => `${name} was moved`,
  /** Another class, length or instructor at the same start. */
  sessionChanged: ({ name }: Named): string => `${name} was changed`,
  bookingCancelled: ({ name }: Named): string => `Your booking for ${name} was cancelled`,
  seatGiven: ({ name }: Named): string => `You have a seat in ${name}`,
  seatFree: ({ name }: Named): string => `A seat is free in ${name}`,
  bookingMoved: ({ name }: Named): string => `Your booking for ${name} was moved`,
  classGiven: ({ name }: Named): string => `You were put on ${name}`,
  classTaken: ({ name }: Named): string => `You were taken off ${name}`,
  receipt: ({ name }: Named): string => `Receipt for ${name}`,
};

export interface Worded {
  title: string;
  text: string;
}

/** The kinds of alert that have no entry, and carry their own values. Those are stored, and name people by id only. */
const news = {
  facilityWaits: (): Worded => ({
    title: 'A new facility waits for approval',
    text: 'Look at it under Settings › Administration.',
  }),
  reported: (): Worded => ({
    title: 'Something was reported',
    text: 'Judge it under Settings › Administration.',
  }),
  closed: (days: ClosedDays, formats: Formats): Worded => ({
    title: `We are closed ${onDays(days, formats)}`,
    text: days.extendsPasses
      ? 'Nothing can be booked then, and bookings are given back. Passes are extended by the days that they lose.'
      : 'Nothing can be booked then, and bookings are given back.',
  }),
  reopened: (days: ClosedDays, formats: Formats): Worded => ({
    title: `We are open ${onDays(days, formats)} after all`,
    text: days.extendsPasses
      ? 'Bookings that were cancelled stay cancelled, so please book again. Passes are no longer extended for those days.'
      : 'Bookings that were cancelled stay cancelled, so please book again.',
  }),
  paymentInDoubt: ({ reference }: { reference: string }): Worded => ({
    title: 'A payment could not be followed up',
    text: `The facility has no operator left to decide about it. Look it up with the payment provider, under the reference ${reference}.`,
  }),
  reply: (): Worded => ({ title: 'You have a reply', text: 'Read the answer to your inquiry in the app.' }),
  statementLocked: ({ month }: { month: Month }): Worded => ({
    title: `Your statement for ${monthName(month)} is ready`,
    text: 'The month is locked. Read your statement in the app.',
  }),
};

interface Whole {
  facilityName: string;
  title: string;
  lines: string[];
}

type StopPage = Worded & { button: string };

/** The page behind the link in an e-mail. */
const stopPage = {
  server: 'Facility Booking',
  on: ({ name }: Named): StopPage => ({
    title: `Messages from ${name} are on`,
    text: 'They tell you when a class is cancelled or changed, and bring your receipts and replies.',
    button: 'Turn them off',
  }),
  off: ({ name }: Named): StopPage => ({
    title: `Messages from ${name} are off`,
    text: 'You will not be sent them, even when a class is cancelled. They still appear in the app, and sign-in codes still come.',
    button: 'Turn them on again',
  }),
  badLink: 'This link does not work',
  badLinkHint: 'Open the whole link from the e-mail, or turn messages off in the app’s Settings.',
};

export const messages = {
  entryTitles,
  news,
  severalTitle: ({ title, more }: { title: string; more: number }): string =>
    `${title}, with ${more} more ${more === 1 ? 'update' : 'updates'}`,
  subject: ({ facilityName, title }: Whole): string => `${facilityName}: ${title}`,
  text: ({ facilityName, title, lines }: Whole): string => `${facilityName}: ${title}. ${lines.join(' ')}`,
  mail: ({ facilityName, lines, appUrl, stopUrl }: Whole & { appUrl: string; stopUrl: string }): string =>
    [
      lines.join('\n'),
      facilityName,
      `Open the app: ${appUrl}`,
      `Replies to this e-mail are not read. Turn these messages off: ${stopUrl}`,
    ].join('\n\n'),
  stopPage,
  leftOut: ({ count }: { count: number }): string => `And ${count} more.`,
};
