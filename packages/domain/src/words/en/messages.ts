import { formatMonth } from '../../calendar';
import type { Month } from '../../calendar';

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
  reply: (): Worded => ({ title: 'You have a reply', text: 'Read the answer to your inquiry in the app.' }),
  statementLocked: ({ month }: { month: Month }): Worded => ({
    title: `Your statement for ${formatMonth(month)} is ready`,
    text: 'The month is locked. Read your statement in the app.',
  }),
};

export const messages = {
  entryTitles,
  news,
  severalTitle: ({ title, more }: { title: string; more: number }): string =>
    `${title}, with ${more} more ${more === 1 ? 'update' : 'updates'}`,
  leftOut: ({ count }: { count: number }): string => `And ${count} more.`,
};
