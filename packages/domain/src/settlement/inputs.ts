import type { Day, Instant, Month, Span } from '../calendar';
import type { ClassKind } from '../vocabulary';
import type { PayRule } from './payRule';
import type { Withholding } from './withholding';

export const VISIT_STATUSES = ['attended', 'noShow', 'reserved'] as const;
export type VisitStatus = (typeof VISIT_STATUSES)[number];

/** A booking that was not cancelled, with its stored status and its pass's visit value. */
export interface Visit {
  memberId: string;
  status: VisitStatus;
  value: number;
}

/**
 * A session's visits of one status, summed, so that a draft need not load every booking.
 * Only `lessonValuePct` reads `value`, and only `perMember` reads `memberIds`.
 */
export interface Tally {
  count: number;
  value: number;
  memberIds: readonly string[];
}

export interface SessionRecord extends Span, Record<VisitStatus, Tally> {
  id: string;
  classTypeId: string;
  kind: ClassKind;
  instructorId: string | null;
  day: Day;
  cancelled: boolean;
}

/** A paid purchase. */
export interface Sale {
  id: string;
  instructorId: string | null;
  day: Day;
  amount: number;
}

/** A paid refund. Its amount is positive, and its credit is its sale's. */
export interface Refund {
  id: string;
  day: Day;
  paidAt: Instant;
  amount: number;
  /** Null for a pass carried over from an earlier system: its refund is nobody's. */
  sale: Sale | null;
}

export interface Adjustment {
  id: string;
  instructorId: string;
  month: Month;
  amount: number;
  createdAt: Instant;
  /** The sale that it corrects, and how much of that had not been refunded when it was made. */
  sale?: { id: string; unrefunded: number };
}

export interface Payee {
  id: string;
  withholding: Withholding;
  /** Zero, or the debt left by the month before. */
  carriedIn: number;
}

/** Everything that decides a month. Sessions, sales and refunds are those dated in it, oldest first. */
export interface MonthInputs {
  month: Month;
  now: Instant;
  payees: readonly Payee[];
  rules: readonly PayRule[];
  sessions: readonly SessionRecord[];
  sales: readonly Sale[];
  refunds: readonly Refund[];
  /** The month's own, and earlier ones that name a sale refunded in it. */
  adjustments: readonly Adjustment[];
  expenseEntries: readonly number[];
  /** The `salesPct` rules that earned in an earlier month: see `commissionRules`. */
  commissionsIn: (instructorId: string, month: Month) => readonly PayRule[];
}

export function groupBy<T, K>(items: readonly T[], keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
