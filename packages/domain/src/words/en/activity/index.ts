// Every kind of activity, with its sentence. A kind's name and values are stored, so neither changes once released.
import { bookings } from './bookings';
import { passes } from './passes';
import { pay } from './pay';
import { sales } from './sales';
import { sessions } from './sessions';
import { waitlist } from './waitlist';

export const activity = {
  ...bookings,
  ...passes,
  ...sales,
  ...sessions,
  ...pay,
  ...waitlist,
  /** A sentence that format 1 stored. */
  sentence: ({
    text,
  }: {
    text: string;
    subject: 'attendance' | 'session' | 'sale' | 'credit' | 'rule';
  }): string => text,
};

/** What staff typed is shown to staff only. */
export const withReason = (sentence: string, reason: string): string => `${sentence} Reason: ${reason}`;
