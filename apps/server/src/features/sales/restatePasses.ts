import { monthOf } from '@facility/domain/calendar';
import { sum } from '@facility/domain/money';
import { isLocked } from '@facility/domain/openMonth';
import { remainingValueOf, soldSessionsOf, visitValueOf } from '@facility/domain/passes/value';
import { conflict } from '@facility/domain/refusal';
import { dayAt } from '@facility/domain/zones';
import { assertNoRefundPending, readPassSnapshot, usageOf } from '../../records/passChanges/lockPass';
import { updatePass } from '../../records/passes/repository';
import { isPaid, listPaymentsOf } from '../../records/payments/saleRepository';
import { listWriteOffs } from '../../records/payments/writeOffRepository';
import type { SaleEdit } from './editSale';
import { listPassesOfSale } from './repository';

const total = (rows: readonly { amount: number }[]): number => sum(rows.map(({ amount }) => amount));

/**
 * Brings the pass that was sold, and each that it was transferred to, in line with the sale's price, payments and
 * write-offs as they now stand. Every change to any of those ends here.
 */
export async function restatePasses(edit: SaleEdit, price = edit.price): Promise<void> {
  const { tx, facility, sale, now } = edit;
  const writtenOff = total(await listWriteOffs(tx, sale.id));
  const rest = price - total((await listPaymentsOf(tx, sale.id)).filter(isPaid)) - writtenOff;
  if (rest < 0) {
    const field = price === edit.price ? 'amount' : 'price';
    throw conflict({ code: 'abovePrice', amount: -rest, currency: facility.currency }, field);
  }

  let movedValue: number | undefined;
  for (const { id } of await listPassesOfSale(tx, sale.id)) {
    const held = await readPassSnapshot(tx, facility, id, now);
    const { pass } = held;
    assertNoRefundPending(held);
    if (pass.state === 'changed') throw conflict('passChangedSince', 'amount');
    if (pass.state === 'transferred' && rest > 0) throw conflict('owedAfterTransfer', 'amount');
    const value = pass.value + price - edit.price;
    const visitValue = value === pass.value ? pass.visitValue : visitValueOf(value, soldSessionsOf(pass));
    const firstVisit = held.bookings[0] && dayAt(held.bookings[0].startsAt, facility.timeZone);
    if (visitValue !== pass.visitValue && firstVisit && isLocked(facility, firstVisit)) {
      throw conflict({ code: 'visitValueLocked', month: monthOf(firstVisit) }, 'amount');
    }
    // Nothing is owed on a pass that a refund has ended.
    const owed = pass.state === 'active' ? rest : 0;
    const money = { value, owed, writtenOff: writtenOff + rest - owed };
    await updatePass(tx, id, { ...money, visitValue, movedValue });
    const use = { ...usageOf(held), today: dayAt(pass.endedAt ?? now, facility.timeZone), futureBookings: 0 };
    movedValue = remainingValueOf({ ...pass, ...money, state: 'active' }, use).paidValue;
  }
}
