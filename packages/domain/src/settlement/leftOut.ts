import type { Instant } from '../calendar';
import { assists, NOT_HELD_REASONS, RULE_MISSES, whyNotHeld, whyRuleMisses } from './classes';
import type { SessionRecord } from './inputs';
import type { RuleLine } from './lines';
import { countsClasses, isInForce } from './payRule';
import type { Statement } from './settle';

/** From the widest miss to the nearest. */
const LINE_MISSES = [...RULE_MISSES, 'salesCondition'] as const;

/** `coveredByBase`: the instructor is salaried, and not paid by the class. */
export const LEFT_OUT_REASONS = [...NOT_HELD_REASONS, ...LINE_MISSES, 'coveredByBase', 'noRule'] as const;
export type LeftOutReason = (typeof LEFT_OUT_REASONS)[number];

export interface ClassOutcome {
  session: SessionRecord;
  held: boolean;
  /** They were its assistant, not its instructor. */
  assisted?: true;
  /** Why no line counts the class; null when one does. */
  reason: LeftOutReason | null;
  /** The lines that pass over this held class, even if another counts it. */
  missedBy: { lineId: string; reason: (typeof LINE_MISSES)[number] }[];
}

const ruleLinesOf = ({ lines }: Statement): RuleLine[] => lines.filter((line) => line.type === 'rule');

const classLinesOf = (statement: Statement): RuleLine[] =>
  ruleLinesOf(statement).filter(({ rule }) => countsClasses(rule.kind));

const whyLineMisses = ({ rule, conditionMet }: RuleLine, session: SessionRecord, now: Instant) =>
  whyRuleMisses(rule, session, now) ?? (conditionMet ? undefined : 'salesCondition');

/** How many of an instructor's sessions no line counts. */
export function countLeftOut(statement: Statement): number {
  const { sessions, held, now } = statement.work;
  const classLines = classLinesOf(statement);
  const counted = held.filter((session) => classLines.some((line) => !whyLineMisses(line, session, now)));
  return sessions.length - counted.length;
}

/** What became of each of an instructor's sessions. */
export function classOutcomes(statement: Statement): ClassOutcome[] {
  const { work } = statement;
  const ruleLines = ruleLinesOf(statement);
  const classLines = classLinesOf(statement);
  // Someone paid for the classes that they lead expects pay for assisting too. The reverse does not hold.
  const paidByClass = (session: SessionRecord): boolean =>
    classLines.some(
      ({ rule }) => isInForce(rule, session.day) && (!rule.role || assists(rule.instructorId, session)),
    );
  const salaried = (session: SessionRecord): boolean =>
    ruleLines.some(
      ({ rule, amount }) => rule.kind === 'base' && amount > 0 && isInForce(rule, session.day),
    ) && !paidByClass(session);

  function outcomeOf(session: SessionRecord): ClassOutcome {
    const notHeld = whyNotHeld(session, work.now);
    if (notHeld) return { session, held: false, reason: notHeld, missedBy: [] };
    const missedBy: ClassOutcome['missedBy'] = [];
    for (const line of classLines) {
      const reason = whyLineMisses(line, session, work.now);
      if (reason) missedBy.push({ lineId: line.id, reason });
    }
    if (missedBy.length < classLines.length) return { session, held: true, reason: null, missedBy };
    if (salaried(session)) return { session, held: true, reason: 'coveredByBase', missedBy };
    const nearest = LINE_MISSES.filter((miss) => missedBy.some(({ reason }) => reason === miss)).pop();
    return { session, held: true, reason: nearest ?? 'noRule', missedBy };
  }

  return work.sessions.map((session) =>
    assists(work.payee.id, session) ? { ...outcomeOf(session), assisted: true } : outcomeOf(session),
  );
}
