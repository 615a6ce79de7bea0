import { dayAt } from '@facility/domain/zones';
import type { Context } from '../../context';
import { newId } from '../../database/ids';
import type { StaffActor } from '../auth/access';
import { getPassTypeOnSale } from '../passes/assignable';
import { lockMember } from '../members/memberRecord';
import { issuePass } from '../passes/issuePass';
import { getPass } from '../passes/repository';
import { findPaymentByKey } from './paymentRepository';
import { keyReused, recordSale } from './recordSale';
import { readSale } from './saleView';
import type { NewSale, SaleView } from './schemas';

export function sellPass({ database, clock }: Context, actor: StaffActor, input: NewSale): Promise<SaleView> {
  const { memberId, passTypeId, amount, method, idempotencyKey } = input;
  return database.write(async (tx) => {
    const facility = await lockMember(tx, actor.facility.id, memberId);
    const earlier = await findPaymentByKey(tx, actor.userId, idempotencyKey);
    if (earlier) {
      const same = earlier.type === 'purchase' && earlier.memberId === memberId && earlier.amount === amount;
      const pass = same && earlier.membershipId && (await getPass(tx, facility.id, earlier.membershipId));
      if (!pass || pass.passTypeId !== passTypeId) throw keyReused();
      return readSale(tx, facility, earlier.id);
    }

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
      now,
    });
    const payment = { id, amount, method, paidOn, instructorId, idempotencyKey, userId: actor.userId };
    await recordSale(tx, facility, pass, payment);
    return readSale(tx, facility, id);
  });
}
