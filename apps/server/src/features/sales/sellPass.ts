import type { Context } from '../../context';
import type { StaffActor } from '../../http/access';
import { lockMember } from '../../records/members/memberRecord';
import { sellAtDesk } from '../../records/sales/sellAtDesk';
import { readSale } from './saleView';
import type { NewSale, SaleView } from './schemas';

export async function sellPass(
  { database, clock, words }: Context,
  actor: StaffActor,
  { memberId, ...order }: NewSale,
): Promise<SaleView> {
  const saleId = await database.write(async (tx) => {
    const facility = await lockMember(tx, actor.facility.id, memberId);
    const counter = { facility, memberId, userId: actor.userId, now: clock.now() };
    return (await sellAtDesk(tx, counter, order)).saleId;
  });
  return readSale(database.db, words, actor.facility, saleId);
}
