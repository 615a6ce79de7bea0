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
  const hash = createHash('sha256');
  hash.update(JSON.stringify([inputs.month, facility.currency, pay, inputs.expenses, inputs.refunds]));
  const sessions = inputs.sessions.map(
    (session) =>
      `${session.id} ${session.classTypeId} ${session.instructorId} ${session.startsAt} ${session.endsAt} ` +
      `${session.cancelled} ${session.attended.count} ${noShowsOf(session, now)}`,
  );
  const sales = inputs.sales.map(
    ({ id, instructorId, day, amount }) => `${id} ${instructorId} ${day} ${amount}`,
  );
  return hash.update(sessions.join()).update(sales.join()).digest('hex');
}
