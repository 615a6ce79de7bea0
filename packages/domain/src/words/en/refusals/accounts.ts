import type { Named } from '../../values';

export const accounts = {
  channelUnavailable: ({ kind }: { kind: 'phone' | 'email' }): string =>
    kind === 'phone'
      ? 'This server cannot send codes there. Use an e-mail address.'
      : 'This server cannot send codes there. Use a phone number.',
  contactTaken: 'Another account signs in with that. Delete that account first.',
  kioskOnly: 'A kiosk can only check people in.',
  kioskRequired: 'Only a front-desk kiosk can do that.',
  notAllowed: 'Only this server’s administrators can do that.',
  'notAllowed.operator': 'Only this facility’s owner or a manager can do that.',
  'notAllowed.frontDesk': 'Only this facility’s owner, a manager or the front desk can do that.',
  'notAllowed.owner': 'Only this facility’s owner can do that.',
  'notAllowed.payee': 'Only this facility’s staff can do that.',
  'notAllowed.staff': 'Only this facility’s current staff can do that.',
  notYourRecord: ({ name }: Named): string =>
    `The record of ${name} belongs to another account, so only that one can erase it.`,
  notYours: 'Instructors can see and change only their own classes and pay.',
  ownsFacility: ({ name }: Named): string =>
    `Hand ${name} to a manager, or close it, before you delete your account.`,
  paymentUnderWay: 'A payment to this facility is under way. Leave once it has finished.',
  signInRequired: 'Sign in to continue.',
  wrongCode: 'That code is wrong or has expired.',
};
