// Who earns from a sale, and as which kind. Neither is part of the member's history.
import { invalid } from '@facility/domain/refusal';
import type { Context } from '../../context';
import { toFlag } from '../../database/tables/columns';
import type { StaffActor } from '../../http/access';
import { creditColumns, creditedIds, creditsOf } from '../../records/payments/credits';
import { updateSale } from '../../records/payments/saleRepository';
import { readCredits } from '../../records/sales/credits';
import { deriveFromPasses } from '../../records/sales/renewals';
import { assertStillOpen, editSale, statementsOf } from './editSale';
import type { NewCredit, SaleView } from './schemas';

/** Its refunds name a payment and not an instructor, so they follow. */
export const creditSale = (
  context: Context,
  actor: StaffActor,
  paymentId: string,
  input: NewCredit,
): Promise<SaleView> =>
  editSale(context, actor, paymentId, async (edit) => {
    const { tx, facility, sale, payments } = edit;
    assertStillOpen(edit, payments);
    const to = await readCredits(tx, facility.id, input);
    if (!to) throw invalid('creditMissing', 'instructorId');
    const columns = creditColumns(to);
    if (columns.instructorId === sale.instructorId && columns.shares === sale.shares) return;
    await updateSale(tx, sale.id, columns);
    await edit.note({ code: 'sale.credited', passName: sale.passName, from: creditsOf(sale), to }, payments, {
      membershipId: null,
      statements: statementsOf(facility, [sale, columns].flatMap(creditedIds), payments),
    });
  });

/** With null it follows the member's earlier passes again. */
export const stateRenewal = (
  context: Context,
  actor: StaffActor,
  paymentId: string,
  renewal: boolean | null,
): Promise<SaleView> =>
  editSale(context, actor, paymentId, async (edit) => {
    const { tx, facility, sale, payments } = edit;
    assertStillOpen(edit, payments);
    if (renewal === (sale.renewalStated ? sale.renewal === 1 : null)) return;
    await updateSale(tx, sale.id, {
      renewal: toFlag(renewal ?? false),
      renewalStated: toFlag(renewal !== null),
    });
    await deriveFromPasses(tx, facility, sale.memberId);
    await edit.note({ code: 'sale.kindStated', passName: sale.passName, renewal }, payments, {
      membershipId: null,
    });
  });
