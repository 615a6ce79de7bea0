import type { Step } from '../statement';
import { assistants } from './assistants';
import { activity } from './activity';
import { adjustedPasses } from './adjustedPasses';
import { backPay } from './backPay';
import { cancelledReviews } from './cancelledReviews';
import { changeMarks } from './changeMarks';
import { closures } from './closures';
import { frontDesk } from './frontDesk';
import { imports } from './imports';
import { jobs } from './jobs';
import { joining } from './joining';
import { locales } from './locales';
import { lockedVersions } from './lockedVersions';
import { memberLookups } from './memberLookups';
import { memberNotes } from './memberNotes';
import { memberStatus } from './memberStatus';
import { messages } from './messages';
import { passEnds } from './passEnds';
import { payPages } from './payPages';
import { payout } from './payout';
import { repeats } from './repeats';
import { memberContacts } from './memberContacts';
import { approval } from './approval';
import { partPayments } from './partPayments';
import { partings } from './partings';
import { payTimelines } from './payTimelines';
import { scheduleChanges } from './scheduleChanges';
import { saleCredits } from './saleCredits';
import { search } from './search';
import { sessionTallies } from './sessionTallies';
import { signInCodes } from './signInCodes';
import { waitlist } from './waitlist';
import { zoneRules } from './zoneRules';

export const format2: Step[] = [
  // In order. Each may use what those above it made.
  ...payTimelines,
  ...repeats,
  ...signInCodes,
  ...zoneRules,
  ...partings,
  ...memberContacts,
  ...approval,
  ...jobs,
  ...lockedVersions,
  ...payout,
  ...activity,
  ...partPayments,
  ...assistants,
  ...scheduleChanges,
  ...memberStatus,
  ...search,
  ...joining,
  ...adjustedPasses,
  ...backPay,
  ...saleCredits,
  ...frontDesk,
  ...messages,
  ...memberNotes,
  ...imports,
  ...passEnds,
  ...closures,
  ...changeMarks,
  ...waitlist,
  ...sessionTallies,
  ...payPages,
  ...cancelledReviews,
  ...locales,
  ...memberLookups,
];
