export const NEW_FOR_DAYS = 30;
export const EXPIRING_WITHIN_DAYS = 14;

export const MEMBER_STATUSES = ['active', 'frozen', 'expired', 'noPass'] as const;
export type MemberStatus = (typeof MEMBER_STATUSES)[number];

export const MEMBER_FILTERS = ['new', 'expiring', ...MEMBER_STATUSES] as const;
export type MemberFilter = (typeof MEMBER_FILTERS)[number];
