import type { Day, Instant, Month, Span } from '../calendar';
import type { Credit } from '../credits';
import type { ClassKind } from '../vocabulary';
import type { PayRule, SaleKind } from './payRule';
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
  assistantIds: readonly string[];
  day: Day;
  cancelled: boolean;
}

interface Payment {
  id: string;
  day: Day;
  amount: number;
  /** Set where `amount` is only a part of a shared payment: the whole amount, and the credits in the part. */
  share?: { of: number; credits: readonly Credit[] };
}

/** A paid purchase. Each payment of a sale in parts is one, with the sale's credit and kind. */
export interface Sale extends Payment {
  /** Empty if it is credited to nobody. */
  credits: readonly Credit[];
  kind: SaleKind;
}

/** A paid refund. Its amount is positive, and its credit is its sale's. */
export interface Refund extends Payment {
  paidAt: Instant;
  /** Null for a pass carried over from an earlier system: its refund is nobody's. */
  sale: Sale | null;
}

export interface Payments {
  sales: readonly Sale[];
  refunds: readonly Refund[];
}

export interface Adjustment {
  id: string;
  instructorId: string;
  month: Month;
  amount: number;
  createdAt: Instant;
  /** The payments of a sale that it corrects, and how much of them had not been refunded when it was made. */
  sale?: { paymentIds: string[]; unrefunded: number };
}

export interface Payee {
  id: string;
  withholding: Withholding;
  /** Zero, or the debt left by the month before. */
  carriedIn: number;
}

/** Everything that decides a month. Sessions, sales and refunds are those dated in it, oldest first. */
export interface MonthInputs extends Payments {
  month: Month;
  now: Instant;
  payees: readonly Payee[];
  rules: readonly PayRule[];
  sessions: readonly SessionRecord[];
  /** The month's own, and earlier ones that name a sale refunded in it. */
  adjustments: readonly Adjustment[];
  expenseEntries: readonly number[];
  /** The `salesPct` rules that earned in an earlier month: see `commissionRules`. */
  commissionsIn: (instructorId: string, month: Month) => readonly PayRule[];
}

export function addTo<T, K>(groups: Map<K, T[]>, key: K, item: T): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

export function groupBy<T, K>(items: readonly T[], keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) addTo(groups, keyOf(item), item);
  return groups;
}
