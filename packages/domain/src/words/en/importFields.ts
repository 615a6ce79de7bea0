import type { Field } from '../../imports/fields';

/** They head the members' export and the template, so each must be among the headings that an import knows. */
export const IMPORT_FIELDS: Record<Field, string> = {
  name: 'Name',
  firstName: 'First name',
  lastName: 'Last name',
  phone: 'Phone',
  email: 'E-mail',
  otherContacts: 'Other contacts',
  kioskPhone: 'Check-in number',
  memberRef: 'Member ID',
  notes: 'Notes',
  level: 'Level',
  mileage: 'Mileage',
  passName: 'Pass',
  status: 'Status',
  startsOn: 'First day',
  endsOn: 'Last day',
  totalSessions: 'Total sessions',
  remainingSessions: 'Sessions left',
  usedSessions: 'Sessions used',
  totalDays: 'Days sold',
  price: 'Price',
  currency: 'Currency',
  freezes: 'Freezes',
  passRef: 'Pass ID',
};
