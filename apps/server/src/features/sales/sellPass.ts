import { MAX_AMOUNT, sum } from '@facility/domain/money';
import { invalid } from '@facility/domain/refusal';
import { dayAt } from '@facility/domain/zones';
import type { Context } from '../../context';
import { newId } from '../../database/ids';
import type { StaffActor } from '../../http/access';
import { lockMember } from '../../records/members/memberRecord';
import { assertFirstDay, getPassTypeOnSale } from '../../records/passes/assignable';
import { issuePass } from '../../records/passes/issuePass';
import { readFirstDay } from '../../records/passes/renewalDays';
import { readCredits } from '../../records/sales/credits';
import { recordSale } from '../../records/sales/recordSale';
import { readSale } from './saleView';
import type { NewSale, SaleView } from './schemas';

export async function sellPass(
  { database, clock }: Context,
  actor: StaffActor,
  input: NewSale,
): Promise<SaleView> {
  const { memberId, passTypeId, amount, method, otherPayments = [], renewal } = input;
  const tenders = [{ amount, method }, ...otherPayments];
  const paid = sum(tenders.map((tender) => tender.amount));
  const { price = Math.min(paid, MAX_AMOUNT) } = input;
  if (paid > price) {
    throw invalid({ code: 'abovePrice', amount: paid - price, currency: actor.facility.currency }, 'price');
  }
  const saleId = await database.write(async (tx) => {
    const facility = await lockMember(tx, actor.facility.id, memberId);
    const now = clock.now();
    const { paidOn = dayAt(now, facility.timeZone) } = input;
    const id = newId();
    const passType = await getPassTypeOnSale(tx, facility.id, passTypeId, { memberId, now });
    const startsOn = input.startsOn ?? (await readFirstDay(tx, memberId, passType, paidOn));
    assertFirstDay(passType, startsOn, paidOn);
    const pass = await issuePass(
      tx,
      {
        facility,
        memberId,
        passType,
        origin: 'desk',
        purchaseId: id,
        value: price,
        startsOn,
        by: actor,
        now,
      },
      { owed: price - paid },
    );
    const credits = (await readCredits(tx, facility.id, input)) ?? [];
    await recordSale(tx, facility, pass, { id, tenders, paidOn, credits, renewal, userId: actor.userId });
    return id;
  });
  return readSale(database.db, actor.facility, saleId);
}
