import { lastDayOf } from '../calendar';
import type { Day } from '../calendar';
import type { DoubtInMonth } from '../payRules/upgradeDoubts';
import { transferOf } from './advances';
import type { Advance } from './advances';
import { isHeld, noShowsOf } from './classes';
import { totalOf } from './credited';
import type { MonthInputs, Sale, SessionRecord } from './inputs';
import { classOutcomes } from './leftOut';
import type { LeftOutReason } from './leftOut';
import { looksAtSales } from './payRule';
import { rulesInForce } from './ruleLines';
import type { Statement } from './settle';
import { paymentsSeenBy } from './workload';

export const REVIEW_KINDS = [
  'twoRates',
  'noRate',
  'noInstructor',
  'unpaidClass',
  'emptyGroupClass',
  'selfMarkedAttendance',
  'uncreditedSale',
  'bonusLostToRefund',
  'negativeTotal',
  'leaverDebt',
  'leaverAdvance',
  'unusualTotal',
] as const;
export type ReviewKind = (typeof REVIEW_KINDS)[number];

/** Something that is probably wrong. It never blocks the lock. */
export interface Finding {
  kind: ReviewKind;
  instructorId: string | null;
  session?: SessionRecord;
  sale?: Sale;
  lineId?: string;
  rule?: DoubtInMonth['rule'];
  reason?: LeftOutReason;
  /** Visits that the instructor marked. */
  count?: number;
  /** The sale, the month's refunds, the total, the debt or what is left of an advance. */
  amount?: number;
  previousAmount?: number;
}

export interface ReviewContext {
  /** By session: how many of its visits each instructor marked. */
  marked: ReadonlyMap<string, readonly { instructorId: string; count: number }[]>;
  /** By instructor. */
  lastDays: ReadonlyMap<string, Day | null>;
  previousTotals: ReadonlyMap<string, number>;
  advances?: ReadonlyMap<string, { advanceIn: number; advances: readonly Advance[] }>;
}

const UNUSUAL_CHANGE_PCT = 30;

function sessionFindings({ sessions, now }: MonthInputs, { marked }: ReviewContext): Finding[] {
  return sessions
    .filter((session) => isHeld(session, now))
    .flatMap((session) => {
      const about = { session, instructorId: session.instructorId };
      const findings: Finding[] = [];
      if (session.instructorId === null) findings.push({ kind: 'noInstructor', ...about });
      if (session.kind === 'group' && session.attended.count === 0) {
        findings.push({ kind: 'emptyGroupClass', ...about, count: noShowsOf(session, now) });
      }
      for (const { instructorId, count } of marked.get(session.id) ?? []) {
        const isOwn = instructorId === session.instructorId || session.assistantIds.includes(instructorId);
        if (isOwn) findings.push({ kind: 'selfMarkedAttendance', session, instructorId, count });
      }
      return findings;
    });
}

/** A sale's credit matters only in a month in which some rule looks at sales. */
function saleFindings({ rules, month, sales }: MonthInputs): Finding[] {
  if (!rulesInForce(rules, month).some(looksAtSales)) return [];
  return sales
    .filter((sale) => sale.credits.length === 0 && sale.amount > 0)
    .map((sale) => ({ kind: 'uncreditedSale', instructorId: null, sale, amount: sale.amount }));
}

function statementFindings(statement: Statement, context: ReviewContext): Finding[] {
  const { work, lines, payout } = statement;
  const instructorId = work.payee.id;
  const findings: Finding[] = [];

  for (const { session, held, reason } of classOutcomes(statement)) {
    if (held && reason && reason !== 'coveredByBase') {
      findings.push({ kind: 'unpaidClass', instructorId, session, reason });
    }
  }

  for (const line of lines) {
    if (line.type !== 'rule') continue;
    const refunded = totalOf(paymentsSeenBy(line.rule, work).refunds);
    const short = line.thresholds.filter(({ toGo }) => toGo > 0);
    if (short.length > 0 && short.every(({ measure, toGo }) => measure === 'netSales' && toGo <= refunded)) {
      findings.push({ kind: 'bonusLostToRefund', instructorId, lineId: line.id, amount: refunded });
    }
  }

  const lastDay = context.lastDays.get(instructorId);
  const hasLeft = !!lastDay && lastDay <= lastDayOf(work.month);
  const held = context.advances?.get(instructorId);
  const { advanceOut } = transferOf(payout.payable, held?.advanceIn, held?.advances);
  if (hasLeft && advanceOut > 0) findings.push({ kind: 'leaverAdvance', instructorId, amount: advanceOut });
  if (hasLeft && payout.carriedOut < 0) {
    findings.push({ kind: 'leaverDebt', instructorId, amount: payout.carriedOut });
  } else if (payout.total < 0) {
    findings.push({ kind: 'negativeTotal', instructorId, amount: payout.total });
  }

  const previousAmount = context.previousTotals.get(instructorId) ?? 0;
  const change = Math.abs(payout.total - previousAmount);
  if (previousAmount > 0 && change * 100 > previousAmount * UNUSUAL_CHANGE_PCT) {
    findings.push({ kind: 'unusualTotal', instructorId, amount: payout.total, previousAmount });
  }
  return findings;
}

export function reviewMonth(
  inputs: MonthInputs,
  statements: readonly Statement[],
  context: ReviewContext,
): Finding[] {
  return [
    ...sessionFindings(inputs, context),
    ...saleFindings(inputs),
    ...statements.flatMap((statement) => statementFindings(statement, context)),
  ];
}
