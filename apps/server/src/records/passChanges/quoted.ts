import { isSameQuote, refundableOf, remainingValueOf } from '@facility/domain/passes/value';
import type { QuotedFigures } from '@facility/domain/passes/value';
import { conflict } from '@facility/domain/refusal';
import { z } from 'zod';
import { amount } from '../../http/fields';
import { usageOf } from './lockPass';
import type { PassSnapshot } from './lockPass';

/** The figures of the refund quote that the operator saw. The request is refused if any has moved since. */
export const quotedFigures = z.object({
  paidValue: amount,
  refundable: amount,
  owed: amount,
  futureBookings: z.int().min(0).max(100_000),
});

export function assertAsQuoted(held: PassSnapshot, quoted: QuotedFigures | undefined): void {
  const use = usageOf(held);
  const figures = { ...remainingValueOf(held.pass, use), ...use, refundable: refundableOf(held.pass) };
  if (quoted && !isSameQuote(quoted, figures)) throw conflict('figuresChanged');
}
