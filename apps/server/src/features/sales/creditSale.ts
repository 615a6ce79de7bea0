import { monthOf } from '@facility/domain/calendar';
import type { Context } from '../../context';
import type { StaffActor } from '../../http/access';
import { updatePayment } from '../../records/payments/repository';
import { getInstructor } from '../../records/staff/instructorRepository';
import { editSale } from './editSale';
import type { SaleView } from './schemas';

/** Its refunds name the sale and not an instructor, so they follow. */
export const creditSale = (
  context: Context,
  actor: StaffActor,
  paymentId: string,
  instructorId: string | null,
): Promise<SaleView> =>
  editSale(context, actor, paymentId, async ({ tx, facility, sale, paidOn, note }) => {
    if (instructorId === sale.instructorId) return;
    if (instructorId) await getInstructor(tx, facility.id, instructorId, 'instructorId');
    await updatePayment(tx, sale.id, { instructorId });
    // Who is paid for a sale is no part of the member's history.
    await note(
      { code: 'sale.credited', passName: sale.passName, from: sale.instructorId, to: instructorId },
      {
        membershipId: null,
        statements: { instructorIds: [sale.instructorId, instructorId], months: [monthOf(paidOn)] },
      },
    );
  });
