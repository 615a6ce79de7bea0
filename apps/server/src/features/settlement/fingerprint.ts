import { createHash } from 'node:crypto';
import { noShowsOf } from '@facility/domain/settlement/classes';
import { isBlank } from '@facility/domain/settlement/settle';
import type { Draft } from './draft';

/** Changes with any amount on the draft, and with the classes, head counts and payments behind them. */
export function fingerprintOf({ books, inputs, statements }: Draft): string {
  const { facility, now } = books;
  const pay = statements
    .filter((statement) => !isBlank(statement))
    .map(({ work, lines, payout }) => [
      work.payee,
      payout,
      lines.map((line) => [line.id, line.quantity, line.amount, line.type === 'rule' && line.rule]),
    ]);
  const isNobodys = ({ instructorId }: { instructorId: string | null }): boolean => instructorId === null;
  const byInstructor = [
    ['', { sessions: inputs.sessions.filter(isNobodys), sales: inputs.sales.filter(isNobodys) }] as const,
    ...statements
      .filter((statement) => !isBlank(statement))
      .map(({ work }) => [work.payee.id, work] as const),
  ];
  const hash = createHash('sha256');
  hash.update(JSON.stringify([inputs.month, facility.currency, pay, inputs.expenses, inputs.refunds]));
  // Figures go in as bytes: writing 13,000 records' numbers out as text took longer than hashing them.
  for (const [instructorId, { sessions, sales }] of byInstructor) {
    const ids = [instructorId];
    const figures: number[] = [];
    for (const session of sessions) {
      const { startsAt, endsAt, cancelled, attended } = session;
      ids.push(session.id, session.classTypeId);
      figures.push(startsAt, endsAt, Number(cancelled), attended.count, noShowsOf(session, now));
    }
    for (const { id, day, amount } of sales) {
      ids.push(id, day);
      figures.push(amount);
    }
    hash.update(ids.join(), 'latin1').update(new Float64Array(figures));
  }
  return hash.digest('hex');
}
