export const NEW_FOR_DAYS = 30;
export const EXPIRING_WITHIN_DAYS = 14;
/** A trigger compares with it too, so changing it takes a migration. */
export const LOW_SESSIONS = 2;

export const MEMBER_STATUSES = ['active', 'frozen', 'expired', 'noPass'] as const;
export type MemberStatus = (typeof MEMBER_STATUSES)[number];

export const MEMBER_FILTERS = ['new', 'expiring', 'runningLow', ...MEMBER_STATUSES] as const;
export type MemberFilter = (typeof MEMBER_FILTERS)[number];

export const MEMBER_SORTS = ['name', 'lastDay', 'joined'] as const;
export type MemberSort = (typeof MEMBER_SORTS)[number];

export const SORT_ORDERS = ['asc', 'desc'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];
