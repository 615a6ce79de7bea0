import { addMonths, firstDayOf } from '@facility/domain/calendar';
import { conflict, found, invalid } from '@facility/domain/refusal';
import { transferOf } from '@facility/domain/settlement/advances';
import type { Advance } from '@facility/domain/settlement/advances';
import { dayAt } from '@facility/domain/zones';
import type { Context } from '../../../context';
import { newId } from '../../../database/ids';
import { deleteAdvance, insertAdvance } from '../../../records/pay/entryRepository';
import type { StatementKey } from '../../../records/pay/entryRepository';
import { getInstructor } from '../../../records/staff/instructorRepository';
import { openBooks } from '../books';
import type { Reading } from '../books';
import { draftOf } from '../draft';
import { writeInMonth } from '../writeInMonth';
import { withAdvances } from './draftAdvances';

/** Further ahead of its month than this, an advance's day is taken for a mistyped year. */
const MONTHS_EARLY = 6;

/** Paying back more would add to the transfer what no rule or adjustment pays. */
async function assertAdvanced(
  view: Reading,
  { month, instructorId }: StatementKey,
  repaid: number,
): Promise<void> {
  const draft = await withAdvances(await draftOf(await openBooks(view, instructorId), month));
  const held = draft.advances.get(instructorId);
  const { advanceOut: amount } = transferOf(0, held?.advanceIn, held?.advances);
  if (repaid > amount) {
    throw conflict({ code: 'aboveAdvanced', amount, currency: view.facility.currency }, 'amount');
  }
}

export const addAdvance = (
  context: Context,
  key: StatementKey,
  { amount, paidOn }: Omit<Advance, 'id'>,
  userId: string,
): Promise<{ id: string }> =>
  writeInMonth(
    context,
    key,
    async (tx, facility) => {
      const now = context.clock.now();
      await getInstructor(tx, facility.id, key.instructorId);
      const earliest = addMonths(key.month, -MONTHS_EARLY);
      if (paidOn > dayAt(now, facility.timeZone)) throw invalid('paidInFuture', 'paidOn');
      if (paidOn < firstDayOf(earliest)) throw invalid({ code: 'paidTooEarly', month: earliest }, 'paidOn');
      if (amount < 0) await assertAdvanced({ db: tx, facility, now }, key, -amount);
      const id = newId();
      await insertAdvance(tx, { ...key, id, amount, paidOn, createdBy: userId, createdAt: now });
      return { id };
    },
    amount < 0 ? 'exclusive' : 'shared',
  );

export const removeAdvance = (context: Context, key: StatementKey & { id: string }): Promise<unknown> =>
  writeInMonth(context, key, async (tx) => found(await deleteAdvance(tx, key), 'advance'));
