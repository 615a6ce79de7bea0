// What is owed on a sale is paid or written off, also once the sale's month is locked.
import { MAX_PAYMENTS } from '@facility/domain/passes/sale';
import { conflict, found } from '@facility/domain/refusal';
import { dayAt } from '@facility/domain/zones';
import type { Context } from '../../context';
import { newId } from '../../database/ids';
import type { StaffActor } from '../../http/access';
import { sendReceipt } from '../../records/messages/receipt';
import { saleThen } from '../../records/payments/paymentEntry';
import { deleteWriteOff, insertWriteOff } from '../../records/payments/writeOffRepository';
import { addDeskPayment } from '../../records/sales/recordSale';
import { laterPaymentInstant } from '../../records/sales/saleDay';
import { editSale } from './editSale';
import type { SaleEdit } from './editSale';
import { restatePasses } from './restatePasses';
import type { NewPayment, NewWriteOff, SaleView } from './schemas';

function assertOwed(
  { facility: { currency }, pass: { owed }, payments, writeOffs }: SaleEdit,
  amount: number,
): void {
  if (amount > owed) throw conflict({ code: 'aboveOwed', amount: owed, currency }, 'amount');
  if (amount < owed && payments.length + writeOffs.length >= MAX_PAYMENTS - 1) {
    throw conflict({ code: 'tooManyPayments', limit: MAX_PAYMENTS }, 'amount');
  }
}

export const takePayment = (
  context: Context,
  actor: StaffActor,
  paymentId: string,
  { amount, method, paidOn }: NewPayment,
): Promise<SaleView> =>
  editSale(context, actor, paymentId, async (edit) => {
    const { tx, facility, sale, now } = edit;
    assertOwed(edit, amount);
    const paidAt = laterPaymentInstant(facility, sale, paidOn ?? dayAt(now, facility.timeZone), now);
    await addDeskPayment(tx, sale, {
      id: newId(),
      amount,
      method,
      paidAt,
      createdBy: actor.userId,
      createdAt: now,
    });
    await restatePasses(edit);
    const paid = saleThen({ ...sale, amount }, facility);
    await sendReceipt(tx, await edit.note({ code: 'sale.paymentTaken', ...paid }, [{ paidAt }]));
  });

/** It changes no income, sales or visit value, so it belongs to no month. */
export const writeOff = (
  context: Context,
  actor: StaffActor,
  paymentId: string,
  { amount, reason }: NewWriteOff,
): Promise<SaleView> =>
  editSale(context, actor, paymentId, async (edit) => {
    const { tx, facility, sale, now } = edit;
    assertOwed(edit, amount);
    await insertWriteOff(tx, { saleId: sale.id, amount, reason, createdBy: actor.userId, createdAt: now });
    await restatePasses(edit);
    await edit.note({ code: 'sale.writtenOff', ...saleThen({ ...sale, amount }, facility), reason }, []);
  });

export const undoWriteOff = (
  context: Context,
  actor: StaffActor,
  paymentId: string,
  writeOffId: string,
): Promise<SaleView> =>
  editSale(context, actor, paymentId, async (edit) => {
    const { tx, facility, sale, writeOffs } = edit;
    const { amount } = found(
      writeOffs.find(({ id }) => id === writeOffId),
      'write-off',
    );
    await deleteWriteOff(tx, writeOffId);
    await restatePasses(edit);
    await edit.note({ code: 'sale.writeOffUndone', ...saleThen({ ...sale, amount }, facility) }, []);
  });
