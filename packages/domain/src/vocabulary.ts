/** The fixed lists that the database, the API and the screens share. */

export const ROLES = ['consumer', 'member', 'operator', 'instructor'] as const;
export type Role = (typeof ROLES)[number];

export const SPORTS = [
  'yoga',
  'pilates',
  'fitness',
  'crossfit',
  'boxing',
  'martialArts',
  'dance',
  'cycling',
  'swimming',
  'climbing',
  'tennis',
  'badminton',
  'squash',
  'golf',
  'futsal',
  'basketball',
] as const;
export type Sport = (typeof SPORTS)[number];

export const CLASS_KINDS = ['group', 'private', 'space'] as const;
export type ClassKind = (typeof CLASS_KINDS)[number];

/** Each theme gives these its own shades. */
export const CLASS_COLOURS = ['violet', 'teal', 'pink', 'blue', 'amber', 'green', 'red', 'slate'] as const;
export type ClassColour = (typeof CLASS_COLOURS)[number];

export const PASS_KINDS = ['sessions', 'period', 'oneTime'] as const;
export type PassKind = (typeof PASS_KINDS)[number];

export const MEMBERSHIP_STATUSES = [
  'active',
  'frozen',
  'expired',
  'refunded',
  'transferred',
  'changed',
  'voided',
] as const;
export type MembershipStatus = (typeof MEMBERSHIP_STATUSES)[number];

export const BOOKING_STATUSES = ['reserved', 'attended', 'noShow', 'cancelled'] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export const CHECK_IN_METHODS = ['last4', 'qr', 'staff'] as const;
export type CheckInMethod = (typeof CHECK_IN_METHODS)[number];

/** What became of a message outside the app. `notSent` is for local mode, and a facility that is not approved. */
export const DELIVERIES = [
  'waiting',
  'retrying',
  'sentIfWanted',
  'inApp',
  'refused',
  'noContact',
  'turnedOff',
  'notSent',
] as const;
export type Delivery = (typeof DELIVERIES)[number];

export const INFLOW_SOURCES = ['app', 'walkIn', 'referral', 'ad', 'other'] as const;
export type InflowSource = (typeof INFLOW_SOURCES)[number];

export const DESK_METHODS = ['cash', 'card', 'bankTransfer'] as const;
export const PAYMENT_METHODS = ['app', ...DESK_METHODS] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** Only an approved facility is public. */
export const APPROVALS = ['waiting', 'approved', 'suspended'] as const;
export type Approval = (typeof APPROVALS)[number];

export const REPORT_KINDS = ['facility', 'review', 'photo'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];
