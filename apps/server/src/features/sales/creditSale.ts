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
  editSale(context, actor, paymentId, async ({ tx, facility, sale, note }) => {
    if (instructorId === sale.instructorId) return;
    const nameOf = async (id: string | null): Promise<string> =>
      id ? (await getInstructor(tx, facility.id, id, 'instructorId')).name : 'nobody';
    const [from, to] = [await nameOf(sale.instructorId), await nameOf(instructorId)];
    await updatePayment(tx, sale.id, { instructorId });
    await note({
      subject: 'credit',
      instructorIds: [sale.instructorId, instructorId],
      summary: `Moved the credit for ${sale.passName} from ${from} to ${to}.`,
    });
  });
