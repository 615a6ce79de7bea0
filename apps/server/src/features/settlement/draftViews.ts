// What a draft shows. The lock stores exactly these, so a month reads the same before and after it.
import { firstDayOf, lastDayOf } from '@facility/domain/calendar';
import { extended } from '@facility/domain/extended';
import { found } from '@facility/domain/refusal';
import { transferOf } from '@facility/domain/settlement/advances';
import { assists } from '@facility/domain/settlement/classes';
import type { Payments, Refund, Sale } from '@facility/domain/settlement/inputs';
import { countLeftOut } from '@facility/domain/settlement/leftOut';
import type { ClassOutcome } from '@facility/domain/settlement/leftOut';
import { INCOME_GROUPS, isBlank } from '@facility/domain/settlement/settle';
import type { IncomeGroup, Statement } from '@facility/domain/settlement/settle';
import { refundsEarlierSale } from '@facility/domain/settlement/workload';
import { dayAt } from '@facility/domain/zones';
import type { Row } from '../../database/tables';
import type {
  RecordedOutcome,
  RecordedRow,
  RecordedStatement,
  RecordedSummary,
} from '../../database/tables/lockedRecord/version2';
import type { Describer } from './describe';
import { fingerprintOf } from './fingerprint';
import type { DraftWithAdvances } from './payout/draftAdvances';

const instructorOf = ({ books }: DraftWithAdvances, { work }: Statement): Row<'instructors'> =>
  found(
    books.instructors.find(({ id }) => id === work.payee.id),
    'instructor',
  );

/** Everyone on the staff that month, and anyone else that it concerns. */
export const listedStatements = (draft: DraftWithAdvances): Statement[] =>
  draft.statements.filter((statement) => {
    if (!isBlank(statement) || draft.advances.has(statement.work.payee.id)) return true;
    const { month } = draft.inputs;
    const { hiredOn, createdAt, lastDay } = instructorOf(draft, statement);
    const joined = hiredOn ?? dayAt(createdAt, draft.books.facility.timeZone);
    return joined <= lastDayOf(month) && (lastDay === null || lastDay >= firstDayOf(month));
  });

function rowOf(draft: DraftWithAdvances, statement: Statement): RecordedRow {
  const { id, name, lastDay } = instructorOf(draft, statement);
  const { work, lines, payout } = statement;
  const assistedClasses = work.held.filter((session) => assists(id, session)).length;
  const held = draft.advances.get(id);
  return {
    ...payout,
    ...transferOf(payout.payable, held?.advanceIn, held?.advances),
    instructorId: id,
    instructorName: name,
    lastDay,
    netSales: work.netSales,
    heldClasses: work.held.length - assistedClasses,
    assistedClasses,
    leftOutClasses: countLeftOut(statement),
    hasRules: lines.some(({ type }) => type === 'rule'),
  };
}

export const bodyOf = (
  draft: DraftWithAdvances,
  statement: Statement,
  describe: Describer,
): RecordedStatement => ({
  ...rowOf(draft, statement),
  withholding: statement.work.payee.withholding,
  lines: statement.lines.map(describe.line),
  advances: draft.advances.get(statement.work.payee.id)?.advances ?? [],
});

export const summaryOf = (draft: DraftWithAdvances): RecordedSummary => ({
  facilityName: draft.books.facility.name,
  currency: draft.books.facility.currency,
  totals: draft.totals,
  instructors: listedStatements(draft).map((statement) => rowOf(draft, statement)),
  expenses: draft.inputs.expenses,
  fingerprint: fingerprintOf(draft),
});

export const outcomeView = ({ session, ...outcome }: ClassOutcome, describe: Describer): RecordedOutcome =>
  extended(describe.session(session), outcome);

export const paymentsIn = (inputs: Payments, group: IncomeGroup): readonly (Sale | Refund)[] =>
  group === 'sales'
    ? inputs.sales
    : inputs.refunds.filter((refund) => refundsEarlierSale(refund) === (group === 'earlierRefunds'));

/** Refunds first, since they are what an instructor does not expect. */
export const netSalesOf = (work: Statement['work']): (Sale | Refund)[] =>
  INCOME_GROUPS.flatMap((group) => paymentsIn(work, group));
