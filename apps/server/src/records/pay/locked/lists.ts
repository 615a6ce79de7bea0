import type { IncomeGroup } from '@facility/domain/settlement/settle';
import type * as V1 from '../../../database/tables/lockedRecord/version1';
import type {
  RecordedFact,
  RecordedOutcome,
  RecordedPayment,
  RefundInput,
  SaleInput,
  SessionInput,
} from '../../../database/tables/lockedRecord/version2';
import { fromVersion1 } from './fromVersion1';

/** One of a locked month's long lists. Without `fromVersion1`, version 1 has no such list. */
export interface LockedList<Item> {
  name: string;
  fromVersion1?: (stored: never) => Item;
}

const paymentList = (name: string): LockedList<RecordedPayment> => ({
  name,
  fromVersion1: (stored: V1.Payment) => stored,
});

/** A null instructor stands for the sessions that had none. */
export const LISTS = {
  classes: (instructorId: string | null): LockedList<RecordedOutcome> => ({
    name: `classes ${instructorId ?? 'unassigned'}`,
    fromVersion1: (stored: V1.Outcome) => stored,
  }),
  facts: (instructorId: string, lineId: string): LockedList<RecordedFact> => ({
    name: `facts ${instructorId} ${lineId}`,
    fromVersion1: fromVersion1.fact,
  }),
  netSales: (instructorId: string): LockedList<RecordedPayment> => paymentList(`net sales ${instructorId}`),
  income: (group: IncomeGroup): LockedList<RecordedPayment> => paymentList(`income ${group}`),
  sessionInputs: (instructorId: string | null): LockedList<SessionInput> => ({
    name: `session inputs ${instructorId ?? 'unassigned'}`,
  }),
  saleInputs: (): LockedList<SaleInput> => ({ name: 'sale inputs' }),
  refundInputs: (): LockedList<RefundInput> => ({ name: 'refund inputs' }),
};
