import type { Tables } from '../database/tables';

/**
 * The records, bottom first, each with the tables that it alone writes. One imports only those listed before it.
 * Those with no table hold steps that several features share. The lint step enforces both.
 */
export const RECORDS = {
  repeats: ['repeats'],
  jobs: ['jobs'],
  activity: ['activity', 'statementActivity'],
  accounts: ['users', 'tokens', 'signInCodes', 'attempts'],
  facilities: ['facilities', 'photos', 'zoneRules'],
  closures: ['closures'],
  catalog: ['classTypes', 'passTypes'],
  staff: ['managers', 'instructors', 'bankAccounts'],
  members: ['members', 'memberContacts', 'memberAnswers', 'departures'],
  loyalty: ['levels', 'coupons', 'couponUses', 'mileageEntries'],
  messages: [
    'alerts',
    'stoppedContacts',
    'notices',
    'noticeReads',
    'inquiries',
    'inquiryMessages',
    'reviews',
    'reports',
  ],
  payments: ['payments', 'holds', 'writeOffs'],
  passes: ['memberships', 'freezes'],
  sessions: ['sessions', 'scheduleChanges', 'plannedSessions', 'cancelledTickets'],
  waitlist: ['waitlist'],
  slots: [],
  bookings: ['bookings'],
  passChanges: [],
  sales: [],
  refunds: [],
  imports: ['imports', 'importParts', 'importedRecords'],
  pay: [
    'payRules',
    'adjustments',
    'correctedCommissions',
    'expenses',
    'lockedMonths',
    'lockedStatements',
    'lockedLists',
    'lockedNames',
    'payouts',
    'advances',
  ],
} satisfies Record<string, (keyof Tables)[]>;
