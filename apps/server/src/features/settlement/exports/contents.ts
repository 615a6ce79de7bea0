// What the files hold. All of it comes from the locked record, so an export never changes. For the same
// reason it leaves out the day of payment, which is marked after the lock.
import type { Day, Month } from '@facility/domain/calendar';
import { extended } from '@facility/domain/extended';
import type { Currency } from '@facility/domain/money';
import { INCOME_GROUPS } from '@facility/domain/settlement/settle';
import type { Db } from '../../../database/database';
import type { Pages } from '../../../files/sheets';
import type { Facility } from '../../../records/facilities/facility';
import {
  lockedClasses,
  lockedNetSales,
  lockedPayments,
  lockedStatement,
  lockedSummary,
  readLockedMonth,
} from '../lockedRecord';
import type { ClassOutcomeView, ExpenseView, PaymentView, StatementView, TotalsView } from '../schemas';

export type TaughtClass = ClassOutcomeView & { instructorName: string | null };

export interface Contents {
  facilityName: string;
  month: Month;
  currency: Currency;
  lockedOn: Day;
  statements: StatementView[];
  /** Absent from an instructor's own export. */
  accounts?: { totals: TotalsView; expenses: ExpenseView[] };
  /** The long lists, read only by the formats that print them. */
  classes(): Pages<TaughtClass>;
  payments(): Pages<PaymentView>;
}

export interface StatementContents extends Contents {
  statements: [StatementView];
}

type Teacher = { instructorId: string | null; instructorName: string | null };

async function* classesOf(
  db: Db,
  facility: Facility,
  month: Month,
  teachers: readonly Teacher[],
): AsyncGenerator<TaughtClass[]> {
  for (const { instructorId, instructorName } of teachers) {
    for await (const page of lockedClasses(db, facility, month, instructorId)) {
      yield page.map((taught) => extended(taught, { instructorName }));
    }
  }
}

export async function monthContents(db: Db, facility: Facility, month: Month): Promise<Contents> {
  const { overview, statements, expenses } = await readLockedMonth(db, facility, month);
  const { facilityName } = await lockedSummary(db, facility, month);
  const nobody = { instructorId: null, instructorName: null };
  return {
    facilityName,
    month,
    currency: overview.currency,
    lockedOn: overview.lock.day,
    statements,
    accounts: { totals: overview, expenses },
    classes: () => classesOf(db, facility, month, [...statements, nobody]),
    async *payments() {
      for (const group of [...INCOME_GROUPS].reverse()) yield* lockedPayments(db, facility, month, group);
    },
  };
}

/** Only what the instructor can also open on screen: their classes, their net sales, and refunds that reverse an adjustment. */
export async function statementContents(
  db: Db,
  facility: Facility,
  month: Month,
  instructorId: string,
): Promise<StatementContents> {
  const statement = await lockedStatement(db, facility, month, instructorId);
  const { facilityName } = await lockedSummary(db, facility, month);
  return {
    facilityName,
    month,
    currency: statement.currency,
    lockedOn: statement.lock.day,
    statements: [statement],
    classes: () => classesOf(db, facility, month, [statement]),
    async *payments() {
      const credited: PaymentView[] = [];
      for await (const page of lockedNetSales(db, facility, month, instructorId)) credited.push(...page);
      const reversing = statement.lines.flatMap((line) => (line.type === 'reversal' ? [line.refund] : []));
      const payments = new Map([...credited, ...reversing].map((payment) => [payment.paymentId, payment]));
      yield [...payments.values()].sort((a, b) => a.day.localeCompare(b.day));
    },
  };
}
