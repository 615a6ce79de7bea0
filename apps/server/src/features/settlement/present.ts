// From a month's record to the API's answer. A draft comes this way too, so it reads the same once it is locked.
import { extended } from '@facility/domain/extended';
import type {
  RecordedAdjustment,
  RecordedFact,
  RecordedLine,
  RecordedPayment,
  RecordedStatement,
} from '../../database/tables/lockedRecord/version2';
import { iso } from '../../http/fields';
import type { NameOf } from './names';
import type { AdjustmentView, FactView, LineView, PaymentView, StatementBody } from './schemas';

export const presentPayment = (payment: RecordedPayment, nameOf: NameOf): PaymentView =>
  extended(payment, { memberName: nameOf(payment.memberId) });

const presentAdjustment = (adjustment: RecordedAdjustment, nameOf: NameOf): AdjustmentView => ({
  ...adjustment,
  createdAt: iso(adjustment.createdAt),
  authorName: nameOf(adjustment.authorId),
});

function presentLine(line: RecordedLine, nameOf: NameOf): LineView {
  switch (line.type) {
    case 'refund':
      return { ...line, refund: presentPayment(line.refund, nameOf) };
    case 'adjustment':
      return { ...line, adjustment: presentAdjustment(line.adjustment, nameOf) };
    case 'reversal':
      return {
        ...line,
        adjustment: presentAdjustment(line.adjustment, nameOf),
        refund: presentPayment(line.refund, nameOf),
      };
    default:
      return line;
  }
}

export function presentFact(fact: RecordedFact, nameOf: NameOf): FactView {
  switch (fact.type) {
    case 'member':
    case 'visit':
      return extended(fact, { memberName: nameOf(fact.memberId) });
    case 'payment':
      return { ...fact, payment: presentPayment(fact.payment, nameOf) };
    case 'adjustment':
      return { ...fact, adjustment: presentAdjustment(fact.adjustment, nameOf) };
    default:
      return fact;
  }
}

export const presentStatement = (statement: RecordedStatement, nameOf: NameOf): StatementBody => ({
  ...statement,
  lines: statement.lines.map((line) => presentLine(line, nameOf)),
  advances: statement.advances.map((advance) => ({ ...advance, authorName: nameOf(advance.authorId) })),
});
