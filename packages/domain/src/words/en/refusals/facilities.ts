import { formatMoney } from '../../../money';
import type { Currency } from '../../../money';
import type { Money, Named, Thing } from '../../values';

export const facilities = {
  alreadyOwner: 'You own it already.',
  'alreadyOwner.manager': 'You own this facility, so you can already manage it.',
  alreadyStaff: ({ role, name }: Named & { role: 'instructor' | 'manager' }): string =>
    `That person is already ${role === 'manager' ? 'a manager or at the front desk' : 'an instructor'} here, as ${name}.`,
  amountTooLarge: ({ amount, currency, wanted }: Money & { wanted: Currency }): string =>
    `One amount here, ${formatMoney(amount, currency)}, would be too large in ${wanted}. Lower it first.`,
  'badEmail.emailOnly': 'Enter an e-mail address, such as name@example.com.',
  blocked: 'This facility is not taking messages from you.',
  'blocked.reply': ({ name }: Named): string => `Unblock ${name} before you reply.`,
  busy: 'The server is busy with other files. Try again in a moment.',
  catalogFull: ({ thing, limit }: { thing: Thing; limit: number }): string =>
    `The limit is ${limit}. Archive a ${thing} first.`,
  currencyFixed: 'The currency cannot change once a payment exists or a month is locked.',
  daysRequired: 'Say for how many days the pass is valid.',
  facilityClosed: 'This facility has closed.',
  facilitySuspended: 'An administrator has suspended this facility, so it cannot do that.',
  'facilitySuspended.member':
    'This facility is suspended, and takes no bookings, payments or messages. You keep your passes, and can still cancel a booking.',
  facilityWaiting:
    'This facility is waiting for approval. Until then it cannot add people, store photos, send messages or take payments.',
  instructorInUse: ({ name }: Named): string =>
    `${name} has sessions, sales or statements, which must be kept. Set a last day instead.`,
  'instructorInUse.team': ({ name }: Named): string =>
    `A colleague’s pay rule counts ${name}’s sales. Correct that rule first, or set a last day instead.`,
  kindFixed:
    'The kind decides pay, so it cannot change once there are sessions. Archive this one and add another.',
  latitudeRange: 'The latitude comes first, and lies between −90 and 90.',
  longitudeRange: 'A longitude lies between −180 and 180.',
  'nameRequired.inquiry': 'Give a name, so that the facility knows who is asking.',
  nameTaken: ({ thing, name }: { thing: Thing; name: string }): string =>
    `Another ${thing} is already called “${name}”.`,
  noOffer: 'This facility is not on offer to you. Its owner may have withdrawn the offer.',
  'notAllowed.newOwner': 'This facility has a new owner.',
  notManager: ({ name }: Named): string => `${name} works the front desk. Make them a manager first.`,
  'notOnSale.noClass': ({ name }: Named): string =>
    `${name} is not on sale, since every class that it allows is archived.`,
  firstTimersOnly: ({ name }: Named): string => `${name} is only for someone’s first pass at this facility.`,
  newMessage: ({ name }: Named): string =>
    `${name} has written again. Read that before you close the inquiry.`,
  operatorOnly: 'Ask the owner or a manager to change your name, contact or hire date.',
  photoTooDemanding:
    'That photo takes too much memory or time to read. Save it smaller, or as a JPEG that is not progressive.',
  sessionsRequired: 'Say how many sessions the pass holds.',
  stillLeaving: 'A day of return goes with clearing the last day.',
  timeZoneFixed: 'The time zone cannot change once a month is locked.',
  tooManyFacilities: ({ limit }: { limit: number }): string =>
    `One account can own at most ${limit} facilities.`,
  tooManyInstructors: 'A facility can have at most 1,000 instructors.',
  tooManyManagers: 'A facility can have at most 100 managers and front-desk workers.',
  tooManyPhotos: ({ limit }: { limit: number }): string =>
    `A facility can have ${limit} photos. Remove one first.`,
  unreadable: 'Give the latitude, then the longitude, such as 37.5665, 126.9780.',
  unreadablePhoto: ({ megapixels }: { megapixels: number }): string =>
    `Choose an undamaged JPEG, PNG or WebP photo of at most ${megapixels} megapixels.`,
  'withholdingNeedsWon.currency': ({ name }: Named): string =>
    `${name} has Korean freelancer withholding, which works only in won. Change that first.`,
};
