import { cutTo, sharedDays } from '@facility/domain/passes/status';
import { remainingValueOf } from '@facility/domain/passes/value';
import { conflict } from '@facility/domain/refusal';
import type { Context } from '../../context';
import { newId } from '../../database/ids';
import { personKey } from '../../database/locks';
import type { StaffActor } from '../../http/access';
import { assertNotClosed } from '../../records/facilities/approval';
import { lockFacility } from '../../records/facilities/facility';
import { assertNotDeleted } from '../../records/members/memberRecord';
import { getMember } from '../../records/members/repository';
import { endPass } from '../../records/passChanges/endPass';
import { assertAlterable, lockPass, usageOf } from '../../records/passChanges/lockPass';
import { assertAsQuoted } from '../../records/passChanges/quoted';
import { madeUpOf, toMadeUp } from '../../records/passes/closureDays';
import { readMembership } from '../../records/passes/membershipView';
import type { DeskMembershipView } from '../../records/passes/membershipView';
import { insertPass, replaceFreezes } from '../../records/passes/repository';
import type { PassTransfer } from './schemas';

/**
 * The new holder's pass is the old one carried on: the same size, value, refunds, terms and end date. No payment
 * is written, so nobody's sales change.
 */
export const transferPass = (
  { database, clock }: Context,
  actor: StaffActor,
  membershipId: string,
  { memberId, quoted }: PassTransfer,
): Promise<DeskMembershipView> =>
  database.write(async (tx) => {
    const { id: facilityId } = await lockFacility(tx, actor.facility.id);
    const recipientKey = personKey(await getMember(tx, facilityId, memberId, 'memberId'));
    const held = await lockPass(tx, clock, facilityId, membershipId, [recipientKey]);
    const { pass, now, today } = held;
    assertNotClosed(held.facility);
    assertAlterable(held, 'transfer');
    assertNotDeleted(await getMember(tx, facilityId, memberId), 'memberId');
    if (memberId === pass.memberId) {
      throw conflict('sameHolder', 'memberId');
    }
    assertAsQuoted(held, quoted);
    const { paidValue } = remainingValueOf(pass, usageOf(held));

    await endPass(tx, held, 'transferred', actor);
    const rest = sharedDays(pass, { startsOn: today, endsOn: pass.endsOn });
    const successor = await insertPass(
      tx,
      {
        ...pass,
        ...rest,
        memberId,
        madeUp: toMadeUp(cutTo(madeUpOf(pass), rest)),
        remainingSessions:
          pass.remainingSessions === null ? null : pass.remainingSessions + held.future.length,
        origin: 'transfer',
        previousId: pass.id,
        movedValue: paidValue,
        createdAt: now,
      },
      actor,
    );
    // The end date already includes the days still to be frozen, so they go with it.
    const freezes = cutTo(held.freezes, rest).map((freeze) => ({
      ...freeze,
      id: newId(),
      membershipId: successor.id,
      createdAt: now,
    }));
    await replaceFreezes(tx, successor.id, freezes);
    return readMembership(tx, successor.id, now);
  });
