import type { LeftOutReason } from '../../settlement/leftOut';
import { durationIn, grouped } from '../figures';
import { statementWordsFrom } from '../payLines';
import { ruleSentence, SALES_OF_KIND } from './payRules';

const leftOut: Record<LeftOutReason, string> = {
  space: 'A space booking, not a class',
  cancelled: 'Cancelled',
  notEnded: 'Not held yet',
  noAttendance: 'A private class that nobody booked',
  assisted: 'They assisted, and the pay rule is for classes that they lead',
  led: 'They led it, and the pay rule is for classes that they assist',
  otherKind: 'The pay rule is for the other kind of class',
  otherClassType: 'The pay rule is for other class types',
  notInForce: 'The pay rule was not in force that day',
  tooFewHeads: 'Fewer heads than the pay rule asks for',
  salesCondition: 'Net sales are not above the pay rule’s threshold',
  coveredByBase: 'Covered by base pay',
  noRule: 'No pay rule counts it',
};

/** Null is someone who has deleted their account. */
const person = (name: string | null): string => name ?? 'Deleted account';

/** Who locked a month or made a change. Months locked before names were asked for can hold a blank one. */
const author = (name: string | null): string => person(name) || 'a staff member';

const counted = (count: number, one: string, many = `${one}s`): string =>
  `${grouped(count)} ${count === 1 ? one : many}`;

const classes = (count: number, kind = ''): string => counted(count, `${kind}class`, `${kind}classes`);

/** "12 h 30 min". */
const formatDuration = (minutes: number): string => durationIn(minutes, { hours: ' h', minutes: ' min' });

const statement = statementWordsFrom({
  ruleSentence,
  titles: {
    base: 'Base pay',
    perMember: 'Members taught',
    perGroupClass: 'Group classes',
    excessClass: 'Extra classes',
    excessSales: 'Sales bonus',
    salesPct: 'Sales commission',
    perPrivateClass: 'Private classes',
    perHour: 'Hours taught',
    perAttendee: 'Attendance',
    lessonValuePct: 'Lesson share',
    teamSalesPct: 'Team commission',
    teamExcessSales: 'Team sales bonus',
    refund: 'Commission taken back',
    teamRefund: 'Team commission taken back',
    adjustment: 'Adjustment',
    reversal: 'Adjustment reversed',
  },
  narrowedTitles: {
    assistant: (title) => `${title}, assisting`,
    new: (title) => `${title}, new sales`,
    renewal: (title) => `${title}, renewals`,
  },
  backPayTitle: (month) => `Back pay for ${month}`,

  workings: {
    base: ({ quantity, monthDays, rate }) => `${quantity} of ${monthDays} days × ${rate} a month`,
    perMember: ({ quantity, rate }) => `${counted(quantity, 'member')} × ${rate}`,
    perGroupClass: ({ quantity, rate }) => `${classes(quantity, 'group ')} × ${rate}`,
    perPrivateClass: ({ quantity, rate }) => `${classes(quantity, 'private ')} × ${rate}`,
    excessClass: ({ quantity, threshold, rate }) => `${classes(quantity)} over ${threshold} × ${rate}`,
    excessSales: ({ isTeam, sum, isAbove, bonusAbove }) =>
      `${isTeam ? 'The team’s net' : 'Net'} sales of ${sum} are ${isAbove ? 'above' : 'not above'} ${bonusAbove}`,
    salesPct: ({ rate, sum, isTeam, saleKind }) =>
      `${rate} of ${sum} in ${isTeam ? 'the team’s ' : ''}${SALES_OF_KIND[saleKind]}`,
    perHour: ({ quantity, rate }) => `${formatDuration(quantity)} × ${rate} an hour`,
    perAttendee: ({ quantity, rate }) => `${counted(quantity, 'head')} × ${rate}`,
    lessonValuePct: ({ rate, sum }) => `${rate} of ${sum} in lesson value`,
  },
  limited: {
    heads: (count, amount) => `${counted(count, 'head')} × ${amount}`,
    atLeast: (count, amount) => `${classes(count)} raised to ${amount}`,
    atMost: (count, amount) => `${classes(count)} capped at ${amount}`,
  },
  notEarned: ({ working, onlyAbove, isTeam }) =>
    `${working}, not earned: ${isTeam ? 'the team’s ' : ''}net sales are not above ${onlyAbove}`,
  takenBack: ({ rate, refunded }) => `${rate} of ${refunded} refunded`,
  reversed: ({ amount, refunded, sold }) => `${amount} × ${refunded} refunded ÷ ${sold}`,
  backPay: ({ was, now }) => `${now || 'Nothing'}${was && `, in place of ${was}`}`,

  partOfMonth: (rule, { from, until }) =>
    `${rule},${from ? ` from ${from}` : ''}${until ? ` until ${until}` : ''}`,
  refundBasis: ({ member, passName, soldIn, day }) =>
    `${person(member)}’s ${passName}${soldIn ? `, sold in ${soldIn}` : ''}, refunded on ${day}`,
  teamRefundBasis: (soldIn) => `A refund of one of the team’s sales of ${soldIn}`,
  adjustmentBasis: ({ by, day, corrects }) =>
    `Added by ${author(by)} on ${day}${corrects ? `, to correct ${corrects}` : ''}`,
  reversalBasis: (refund, reason) => `${refund}. The adjustment was: ${reason}`,

  steps: {
    total: { label: 'Total' },
    carriedIn: { label: 'Carried in', working: 'Still owed after the month before' },
    carriedOut: { label: 'Carried to next month', working: 'Owed, and taken from later pay' },
    gross: { label: 'Gross' },
    payable: { label: 'Payable' },
    advanceIn: { label: 'Earlier advance', working: 'Left over from the month before' },
    advanceOut: { label: 'Advance carried on', working: 'Taken from next month’s transfer' },
    toTransfer: { label: 'To transfer' },
  },
  advance: {
    handedOver: (day) => ({ label: 'Advance', working: `Handed over on ${day}` }),
    paidBack: (day) => ({ label: 'Advance paid back', working: `Received on ${day}` }),
  },
  taxNames: {
    withholding: 'Withholding',
    incomeTax: 'Income tax',
    localIncomeTax: 'Local income tax',
  },
  tax: ({ pct, base, isRoundedDown }) => `${pct}% of ${base}${isRoundedDown ? ', rounded down to ₩10' : ''}`,
});

export const pay = { ...statement, leftOut, person, author, formatDuration };
