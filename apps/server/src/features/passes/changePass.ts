import { remainingValueOf } from '@facility/domain/passes/value';
import { conflict } from '@facility/domain/refusal';
import type { Context } from '../../context';
import type { Tx } from '../../database/database';
import { newId } from '../../database/ids';
import type { PassChange } from '../../database/tables/payments';
import type { StaffActor } from '../../http/access';
import { assertNotClosed } from '../../records/facilities/approval';
import { assertNotDeleted } from '../../records/members/memberRecord';
import { getMember } from '../../records/members/repository';
import { assertAlterable, lockPass, usageOf } from '../../records/passChanges/lockPass';
import type { PassSnapshot } from '../../records/passChanges/lockPass';
import { assertAsQuoted } from '../../records/passChanges/quoted';
import { replacePass } from '../../records/passChanges/replacePass';
import { assertFirstDay, getPassTypeOnSale } from '../../records/passes/assignable';
import { readMembership } from '../../records/passes/membershipView';
import { readFirstDayOfChange } from '../../records/passes/renewalDays';
import { findSuccessor, getPass } from '../../records/passes/repository';
import { creditsOf } from '../../records/payments/credits';
import { getPayment } from '../../records/payments/repository';
import { completeRefundOrRefuse } from '../../records/refunds/completeRefund';
import { reserveRefund } from '../../records/refunds/reserveRefund';
import { freeKeyIfItFails } from '../../records/repeats/countOnce';
import { readCredits } from '../../records/sales/credits';
import { recordSale } from '../../records/sales/recordSale';
import type { PassChangeInput, PassChangeResult } from './schemas';

async function planChange(tx: Tx, held: PassSnapshot, input: PassChangeInput): Promise<PassChange> {
  const { facility, pass } = held;
  assertNotClosed(facility);
  assertAlterable(held, 'change');
  assertNotDeleted(await getMember(tx, facility.id, pass.memberId));
  const { passTypeId, expectedDifference } = input;
  const passType = await getPassTypeOnSale(tx, facility.id, passTypeId, {
    memberId: pass.memberId,
    now: held.now,
  });
  const startsOn = input.startsOn ?? (await readFirstDayOfChange(tx, pass, passType, held.today));
  assertFirstDay(passType, startsOn, held.today);
  const value = input.price ?? passType.price;
  const movedValue = remainingValueOf(pass, usageOf(held)).paidValue;
  if (expectedDifference !== undefined && expectedDifference !== value - movedValue) {
    throw conflict({ code: 'valueChanged', amount: movedValue, currency: facility.currency });
  }
  assertAsQuoted(held, input.quoted);
  return { passTypeId, startsOn, value, movedValue };
}

/** Only the difference between the new price and the remaining value is a sale or a refund. There is no fee. */
export async function changePass(
  context: Context,
  { facility: { id: facilityId }, userId }: StaffActor,
  membershipId: string,
  input: PassChangeInput,
): Promise<PassChangeResult> {
  const { database, clock } = context;
  const { method } = input;
  const { refundId, ...amounts } = await database.write(async (tx) => {
    const held = await lockPass(tx, clock, facilityId, membershipId);
    const { purchaseId } = held.pass;
    const change = await planChange(tx, held, input);
    const difference = change.value - change.movedValue;
    const result = { movedValue: change.movedValue, difference, refundId: null };

    if (difference < 0) {
      const refund = { amount: -difference, endsPass: false, passChange: change };
      const reserved = await reserveRefund(tx, held, { ...refund, method, by: { userId } });
      freeKeyIfItFails(tx, reserved);
      return { ...result, refundId: reserved };
    }
    if (difference === 0) {
      await replacePass(tx, held, change, purchaseId, { userId });
      return result;
    }
    const id = newId();
    const credits =
      (await readCredits(tx, facilityId, input)) ??
      (purchaseId ? creditsOf(await getPayment(tx, purchaseId)) : []);
    const successor = await replacePass(tx, held, change, id, { userId });
    const sale = { id, tenders: [{ amount: difference, method }], paidOn: held.today, credits, userId };
    await recordSale(tx, held.facility, successor, sale);
    return result;
  });

  const status = await completeRefundOrRefuse(context, refundId);
  const successor = await findSuccessor(database.db, await getPass(database.db, facilityId, membershipId));
  const shownId = successor?.id ?? membershipId;
  return { ...amounts, status, membership: await readMembership(database.db, shownId, clock.now()) };
}
