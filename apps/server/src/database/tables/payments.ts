import type { Day, Instant } from '@facility/domain/calendar';
import type { Credit } from '@facility/domain/credits';
import type { PaymentMethod } from '@facility/domain/vocabulary';
import type { Words } from '@facility/domain/words/index';
import type { Generated } from 'kysely';
import type { Flag, Json } from './columns';

export interface PassChange {
  passTypeId: string;
  startsOn: Day;
  /** The new pass's whole value. */
  value: number;
  movedValue: number;
}

export interface PaymentTables {
  payments: {
    /** Also the reference that the payment service is given. */
    id: string;
    facilityId: string;
    memberId: string;
    /** Null while a checkout is pending, and after it fails. */
    membershipId: string | null;
    passName: string;
    type: 'purchase' | 'refund';
    /** Only `paid` counts. `reversed` went through after its timeout and was given back. */
    status: 'pending' | 'paid' | 'failed' | 'voided' | 'reversed';
    /** Never negative, for a refund too. */
    amount: number;
    method: PaymentMethod;
    providerRef: string | null;
    /** A sale is its first payment. Each later one names it here, and repeats its credit and kind. */
    saleId: string | null;
    /** Who a purchase is credited to, or the first named. Null on a refund, which follows its purchase. */
    instructorId: string | null;
    /** Only when several share the credit. Read both with `creditsOf`. */
    shares: Json<Credit[]> | null;
    renewal: Generated<Flag>;
    /** An operator said which kind it is, so it no longer follows the member's earlier passes. */
    renewalStated: Generated<Flag>;
    /** Null on the refund of a pass that was carried over, since no sale is behind it. */
    refundOf: string | null;
    /** A refund that draws on several purchases has a row for each. The others name the first. */
    partOf: string | null;
    /** On the refund of a difference: the pass to issue once the money has gone back. */
    passChange: Json<PassChange> | null;
    /** On a purchase: its pending and paid refunds. A constraint keeps this within `amount`. */
    refundedAmount: Generated<number>;
    /** On a refund: whether the pass ends with it. */
    endsPass: Generated<Flag>;
    couponDiscount: Generated<number>;
    mileageUsed: Generated<number>;
    mileageEarned: Generated<number>;
    /** The rate that a desk sale earned at, for when its amount is corrected. */
    mileageBasisPoints: Generated<number>;
    /** As staff typed it. */
    reason: string | null;
    createdBy: string;
    createdAt: Instant;
    paidAt: Instant | null;
    /** On a failed purchase: an operator ended its follow-up, so the buyer may have been charged. */
    droppedAt: Instant | null;
  };
  /** Part of a sale's price that will not be paid. A balance that a refund cleared has no row. */
  writeOffs: {
    id: string;
    saleId: string;
    amount: number;
    reason: string;
    createdBy: string;
    createdAt: Instant;
  };
  /** What a pending checkout will issue. Its ticket and booking exist only once it is paid. */
  holds: {
    paymentId: string;
    memberId: string;
    /** Where it holds a seat. Null for a pass, and once the seat has been given up. */
    sessionId: string | null;
    offer: Json<unknown>;
    /** The provider's page, if the buyer was sent to one. */
    payUrl: string | null;
    /** From then on it holds nothing and can only be released. */
    expiresAt: Instant;
  };
  levels: {
    id: string;
    facilityId: string;
    name: string;
    rank: number;
    mileageBasisPoints: number;
    archivedAt: Instant | null;
  };
  /** For one member, or for every member of a level. */
  coupons: {
    id: string;
    facilityId: string;
    name: string;
    memberId: string | null;
    levelId: string | null;
    discountBasisPoints: number | null;
    discountAmount: number | null;
    expiresOn: Day;
    createdAt: Instant;
    archivedAt: Instant | null;
  };
  couponUses: { couponId: string; memberId: string; paymentId: string; usedAt: Instant };
  mileageEntries: {
    id: string;
    memberId: string;
    delta: number;
    /** As staff typed it, or as format 1 worded it. Empty where `cause` says why. */
    reason: string;
    cause: keyof Words['mileage'] | null;
    paymentId: string | null;
    at: Instant;
  };
}
