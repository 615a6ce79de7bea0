import { dayAt } from '@facility/domain/zones';
import type { Context } from '../../context';
import { newId } from '../../database/ids';
import type { StaffActor } from '../../http/access';
import { lockMember } from '../../records/members/memberRecord';
import { getPassTypeOnSale } from '../../records/passes/assignable';
import { issuePass } from '../../records/passes/issuePass';
import { recordSale } from '../../records/sales/recordSale';
import { readSale } from './saleView';
import type { NewSale, SaleView } from './schemas';

export async function sellPass(
  { database, clock }: Context,
  actor: StaffActor,
  input: NewSale,
): Promise<SaleView> {
  const { memberId, passTypeId, amount, method } = input;
  const saleId = await database.write(async (tx) => {
    const facility = await lockMember(tx, actor.facility.id, memberId);
    const now = clock.now();
    const { paidOn = dayAt(now, facility.timeZone), startsOn = paidOn, instructorId = null } = input;
    const id = newId();
    const pass = await issuePass(tx, {
      facility,
      memberId,
      passType: await getPassTypeOnSale(tx, facility.id, passTypeId, startsOn),
      origin: 'desk',
      purchaseId: id,
      value: amount,
      startsOn,
      by: actor,
      now,
    });
    const payment = { id, amount, method, paidOn, instructorId, userId: actor.userId };
    await recordSale(tx, facility, pass, payment);
    return id;
  });
  return readSale(database.db, actor.facility, saleId);
}
