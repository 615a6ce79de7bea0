import type { Month } from '@facility/domain/calendar';
import { isLocked } from '@facility/domain/openMonth';
import { conflict, found } from '@facility/domain/refusal';
import { monthAt } from '@facility/domain/zones';
import type { Context } from '../../context';
import { newId } from '../../database/ids';
import { deleteAdjustment, insertAdjustment } from '../../records/pay/entryRepository';
import type { StatementKey } from '../../records/pay/entryRepository';
import { getInstructor } from '../../records/staff/instructorRepository';
import { findSale } from './repository/payments';
import { writeInMonth } from './writeInMonth';

export interface NewAdjustment {
  amount: number;
  reason: string;
  correctsMonth?: Month | null;
  saleId?: string | null;
}

export const addAdjustment = (
  context: Context,
  key: StatementKey,
  { amount, reason, correctsMonth, saleId }: NewAdjustment,
  userId: string,
): Promise<{ id: string }> =>
  writeInMonth(context, key, async (tx, facility) => {
    const now = context.clock.now();
    await getInstructor(tx, facility.id, key.instructorId);
    if (correctsMonth && !isLocked(facility, correctsMonth)) {
      throw conflict({ code: 'monthStillOpen', month: correctsMonth }, 'correctsMonth');
    }
    const sale = saleId ? found(await findSale(tx, facility.id, saleId), 'sale', 'saleId') : undefined;
    // Otherwise a refund could reverse it in a month before its own.
    if (sale && key.month > monthAt(now, facility.timeZone)) throw conflict('adjustmentInFuture', 'saleId');
    const id = newId();
    await insertAdjustment(tx, {
      ...key,
      id,
      amount,
      reason,
      correctsMonth,
      correctsPaymentId: sale?.id,
      createdBy: userId,
      createdAt: now,
    });
    return { id };
  });

export const removeAdjustment = (context: Context, key: StatementKey & { id: string }): Promise<unknown> =>
  writeInMonth(context, key, async (tx) => {
    const { id, backPay } = found(await deleteAdjustment(tx, key), 'adjustment');
    // The rate would go on counting it as paid. Refusing undoes the deletion.
    if (backPay) throw conflict('backPayStays');
    return { id };
  });
