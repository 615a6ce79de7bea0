import type { Day, Instant, Month } from '@facility/domain/calendar';
import type { Rate } from '@facility/domain/payRules/timeline';
import type { UpgradeDoubts } from '@facility/domain/payRules/upgradeDoubts';
import type { PayRule } from '@facility/domain/settlement/payRule';
import type { Json } from './columns';
import type { RecordedBackPay } from './lockedRecord/version2';

export interface PayTables {
  /** A rule with its changes. The days that each rate pays on are derived: see `domain/payRules/timeline`. */
  payRules: {
    id: string;
    facilityId: string;
    instructorId: string;
    rates: Json<Rate[]>;
    ends: Json<Day[]>;
    /** Set only by the upgrade from format 1. */
    doubts: Json<UpgradeDoubts> | null;
  };
  adjustments: {
    id: string;
    facilityId: string;
    instructorId: string;
    month: Month;
    amount: number;
    /** Empty for back pay, which has its working instead. */
    reason: string;
    backPay: Json<RecordedBackPay> | null;
    correctsMonth: Month | null;
    correctsPaymentId: string | null;
    createdBy: string;
    createdAt: Instant;
  };
  /** After back pay, these take the place of a locked statement's own `commissionRules`. */
  correctedCommissions: {
    facilityId: string;
    month: Month;
    instructorId: string;
    commissionRules: Json<PayRule[]>;
  };
  expenses: { id: string; facilityId: string; month: Month; label: string; amount: number };
}
