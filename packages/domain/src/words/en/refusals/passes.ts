import type { Day } from '../../../calendar';
import { formatMoney } from '../../../money';
import type { PassState } from '../../../passes/status';
import type { Money, Named } from '../../values';
import type { Formats } from '../../../formats';

export const passes = {
  alreadyFrozen: ({ first, last }: { first: Day; last: Day }, formats: Formats): string =>
    `The pass is already frozen from ${formats.date(first)} to ${formats.date(last)}.`,
  alreadyMember: ({ name }: Named): string => `That person is already a member here, as ${name}.`,
  alreadyOver: ({ day }: { day: Day }, formats: Formats): string =>
    `The pass would be over already, with ${formats.date(day)} as its last day.`,
  balanceMissing: 'Enter the sessions that are left.',
  balanceTooLarge: ({ sessions }: { sessions: number }): string =>
    `The pass had only ${sessions} sessions to begin with.`,
  contactShared: ({ name }: Named): string => `${name} already has this contact.`,
  'contactShared.several': 'Several members share that contact. Choose one with Merge.',
  datesReversed: ({ first, last }: { first: Day; last: Day }, formats: Formats): string =>
    `The last day, ${formats.date(last)}, cannot be before the first day, ${formats.date(first)}.`,
  endsTooLate: 'The pass would end after 2099. Check the year.',
  figuresChanged:
    'The pass has been used, booked or altered since this form was opened. Check the new figures.',
  freezeOutsidePass: ({ first, last }: { first: Day; last: Day }, formats: Formats): string =>
    `Start the freeze while the pass is valid: ${formats.date(first)} to ${formats.date(last)}.`,
  freezeOver: 'That freeze has already ended.',
  freezeTooLong: ({ limit }: { limit: number }): string => `A freeze lasts at most ${limit} days.`,
  madeByBuying: 'You made this record yourself, by buying.',
  memberDeleted: 'This member has deleted their account.',
  memberOrName: 'Give either a member or a new person’s name.',
  notCarriedOver: 'This pass was not carried over. Void its sale, or refund it.',
  notesChanged: 'Someone else changed these notes meanwhile. Read theirs, then save again.',
  notMovable: 'Only a booking that is still to be attended can be moved. Remove this one, and book again.',
  nothingToAdjust: 'Change the first day, or enter sessions or days to add or take off.',
  passArchived: ({ name }: Named): string => `${name} is archived. Restore it to sell it.`,
  passBooked: 'This pass has bookings. Take the member off those rosters, then void it.',
  passEnded: ({ state }: { state: PassState }): string => `This pass was ${state}, so it cannot be altered.`,
  'passEnded.changed': 'This pass was changed for another. Refund the new one.',
  'passEnded.transferred': 'This pass was transferred. Only its present holder’s pass can be refunded.',
  'passEnded.voided': 'This pass was voided, so there is nothing to refund.',
  'passExpired.freeze': 'This pass has expired, so it cannot be frozen.',
  'passExpired.transfer': 'This pass has expired, so it cannot be transferred.',
  passRefunded: 'Part of this pass was refunded, so it cannot be voided.',
  passUsed: 'This pass has been used, so it cannot be voided. Refund it instead.',
  'passUsedUp.transfer': ({ unit }: { unit: 'sessions' | 'days' }): string =>
    `This pass has no ${unit} left to transfer.`,
  refundPending: 'A refund of this pass is still with the payment service. Try again shortly.',
  sameHolder: 'That member already holds this pass.',
  sameMember: 'Choose a different member to merge.',
  sessionsNotCounted: 'A period pass counts no sessions.',
  ticketNotAdjustable: 'A one-time ticket cannot be adjusted.',
  ticketNotCarried: 'Only session and period passes are carried over.',
  ticketNotFreezable: 'A one-time ticket cannot be frozen.',
  tooFewDays: ({ days }: { days: number }): string =>
    `Take off fewer days than the ${days} that the pass has.`,
  tooFewSessionsLeft: ({ sessions }: { sessions: number }): string =>
    `Take off no more sessions than the ${sessions} left. Those that are booked are not counted.`,
  tooManyContacts: ({ limit }: { limit: number }): string =>
    `A member can have ${limit} contacts. Remove one first.`,
  tooManyPasses: ({ limit }: { limit: number }): string =>
    `A member can have ${limit.toLocaleString('en')} passes and tickets, past ones included. The desk can add them as a new member.`,
  usedInFreeze: ({ day }: { day: Day }, formats: Formats): string =>
    `The pass was used on ${formats.date(day)}. Start the freeze after that.`,
  usedOutsidePass: ({ day }: { day: Day }, formats: Formats): string =>
    `The pass was used on ${formats.date(day)}, so it must still be valid on that day.`,
  valueChanged: ({ amount, currency }: Money): string =>
    `The pass is now worth ${formatMoney(amount, currency)}. Check the difference again.`,
};
