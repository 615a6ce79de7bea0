import type { refusals as en } from '../../en/refusals';
import { accounts } from './accounts';
import { bookings } from './bookings';
import { closures } from './closures';
import { facilities } from './facilities';
import { imports } from './imports';
import { input } from './input';
import { passes } from './passes';
import { pay } from './pay';
import { payments } from './payments';
import { requests } from './requests';
import { schedule } from './schedule';
import { waitlist } from './waitlist';

export const refusals: typeof en = {
  ...accounts,
  ...bookings,
  ...closures,
  ...facilities,
  ...imports,
  ...input,
  ...passes,
  ...pay,
  ...payments,
  ...requests,
  ...schedule,
  ...waitlist,
};
