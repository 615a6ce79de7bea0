import { addMonths, firstDayOf } from '@facility/domain/calendar';
import { found, invalid } from '@facility/domain/refusal';
import type { Advance } from '@facility/domain/settlement/advances';
import { dayAt } from '@facility/domain/zones';
import type { Context } from '../../../context';
import { newId } from '../../../database/ids';
import { deleteAdvance, insertAdvance } from '../../../records/pay/entryRepository';
import type { StatementKey } from '../../../records/pay/entryRepository';
import { getInstructor } from '../../../records/staff/instructorRepository';
import { writeInMonth } from '../writeInMonth';

/** Further ahead of its month than this, an advance's day is taken for a mistyped year. */
const MONTHS_EARLY = 6;

export const addAdvance = (
  context: Context,
  key: StatementKey,
  { amount, paidOn }: Omit<Advance, 'id'>,
  userId: string,
): Promise<{ id: string }> =>
  writeInMonth(context, key, async (tx, facility) => {
    const now = context.clock.now();
    await getInstructor(tx, facility.id, key.instructorId);
    const earliest = addMonths(key.month, -MONTHS_EARLY);
    if (paidOn > dayAt(now, facility.timeZone)) throw invalid('paidInFuture', 'paidOn');
    if (paidOn < firstDayOf(earliest)) throw invalid({ code: 'paidTooEarly', month: earliest }, 'paidOn');
    const id = newId();
    await insertAdvance(tx, { ...key, id, amount, paidOn, createdBy: userId, createdAt: now });
    return { id };
  });

export const removeAdvance = (context: Context, key: StatementKey & { id: string }): Promise<unknown> =>
  writeInMonth(context, key, async (tx) => found(await deleteAdvance(tx, key), 'advance'));
