import type * as en from '../../en/activity';
import { bookings } from './bookings';
import { passes } from './passes';
import { pay } from './pay';
import { sales } from './sales';
import { sessions } from './sessions';
import { waitlist } from './waitlist';

export const activity: typeof en.activity = {
  sentence: ({ text }) => text,
  ...bookings,
  ...passes,
  ...sales,
  ...sessions,
  ...pay,
  ...waitlist,
};

export const withReason: typeof en.withReason = (sentence, reason) => `${sentence} 사유: ${reason}`;
