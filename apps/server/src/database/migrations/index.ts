import { accounts } from './0001/accounts';
import { facilities } from './0001/facilities';
import { locked } from './0001/locked';
import { members } from './0001/members';
import { messages } from './0001/messages';
import { pay } from './0001/pay';
import { payments } from './0001/payments';
import { schedule } from './0001/schedule';
import { format2 } from './0002';
import type { Step } from './statement';

/** A database's version is how many of these it has run. A released one is never edited: add the next. */
export const MIGRATIONS: Step[][] = [
  [...accounts, ...facilities, ...members, ...schedule, ...payments, ...messages, ...pay, ...locked],
  format2,
];
