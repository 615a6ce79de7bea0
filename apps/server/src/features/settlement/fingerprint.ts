import { createHash } from 'node:crypto';
import type { Hash } from 'node:crypto';
import type { Instant } from '@facility/domain/calendar';
import { assists, noShowsOf } from '@facility/domain/settlement/classes';
import { isBlank } from '@facility/domain/settlement/settle';
import type { Workload } from '@facility/domain/settlement/workload';
import type { DraftWithAdvances } from './payout/draftAdvances';

/** Figures go in as bytes: writing 13,000 records' numbers out as text took longer than hashing them. */
function addWork(
  hash: Hash,
  instructorId: string,
  { sessions, sales }: Pick<Workload, 'sessions' | 'sales'>,
  now: Instant,
): void {
  const ids = [instructorId];
  const figures: number[] = [];
  for (const session of sessions) {
    const { startsAt, endsAt, cancelled, attended } = session;
    ids.push(session.id, session.classTypeId);
    figures.push(startsAt, endsAt, Number(cancelled), attended.count, noShowsOf(session, now));
    figures.push(Number(assists(instructorId, session)));
  }
  for (const { id, day, amount, kind } of sales) {
    ids.push(id, day);
    figures.push(amount, Number(kind === 'renewal'));
  }
  hash.update(ids.join(), 'latin1').update(new Float64Array(figures));
}

/** Changes with any amount on the draft, and with the classes, head counts and payments behind them. */
export function fingerprintOf({ books, inputs, statements, advances }: DraftWithAdvances): string {
  const { facility, now } = books;
  const pay = statements
    .filter((statement) => !isBlank(statement))
    .map(({ work, lines, payout }) => [
      work.payee,
      payout,
      lines.map((line) => [line.id, line.quantity, line.amount, line.type === 'rule' && line.rule]),
    ]);
  const nobodys = {
    sessions: inputs.sessions.filter(({ instructorId }) => instructorId === null),
    sales: inputs.sales.filter(({ credits }) => credits.length === 0),
  };
  const byInstructor = [
    ['', nobodys] as const,
    ...statements
      .filter((statement) => !isBlank(statement))
      .map(({ work }) => [work.payee.id, work] as const),
  ];
  const hash = createHash('sha256');
  hash.update(
    JSON.stringify([inputs.month, facility.currency, pay, [...advances], inputs.expenses, inputs.refunds]),
  );
  for (const [instructorId, work] of byInstructor) addWork(hash, instructorId, work, now);
  return hash.digest('hex');
}
