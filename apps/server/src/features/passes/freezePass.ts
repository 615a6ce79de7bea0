import { afterThawing, endAfterFreezing } from '@facility/domain/passes/freeze';
import { isFrozenOn } from '@facility/domain/passes/status';
import type { DayRange } from '@facility/domain/passes/status';
import { conflict, found } from '@facility/domain/refusal';
import type { Context } from '../../context';
import { newId } from '../../database/ids';
import type { StaffActor } from '../../http/access';
import { assertAlterable, dayOf, lockPass } from '../../records/passChanges/lockPass';
import { saveFreezes } from '../../records/passChanges/saveFreezes';
import { readMembership } from '../../records/passes/membershipView';
import type { DeskMembershipView } from '../../records/passes/membershipView';
import type { PassBooking } from '../../records/passes/repository';

/** A freeze may start in the past, as long as the pass was not used on any of its days. */
export const freezePass = (
  { database, clock }: Context,
  actor: StaffActor,
  membershipId: string,
  range: DayRange,
): Promise<DeskMembershipView> =>
  database.write(async (tx) => {
    const held = await lockPass(tx, clock, actor.facility.id, membershipId);
    const { pass, freezes, now } = held;
    assertAlterable(held, 'freeze');
    const endsOn = endAfterFreezing(pass, freezes, range);
    const inside = held.bookings.filter((booking) => isFrozenOn([range], dayOf(booking, held)));
    // A seat that was given up is no visit before its class starts. Its session stays spent.
    const isAhead = (booking: PassBooking): boolean =>
      held.future.includes(booking) || (booking.forfeited === 1 && booking.startsAt >= now);
    const lastVisit = inside.findLast((booking) => !isAhead(booking));
    if (lastVisit) {
      throw conflict({ code: 'usedInFreeze', day: dayOf(lastVisit, held) }, 'startsOn');
    }
    const added = { ...range, id: newId(), membershipId, createdAt: now };
    await saveFreezes(tx, held, { code: 'pass.frozen', range, freezes: [...freezes, added], endsOn }, actor);
    return readMembership(tx, pass.id, now);
  });

/** The pass ends sooner again, so bookings after its new last day go to its renewal, or are cancelled. */
export const endFreeze = (
  { database, clock }: Context,
  actor: StaffActor,
  membershipId: string,
  freezeId: string,
): Promise<DeskMembershipView> =>
  database.write(async (tx) => {
    const held = await lockPass(tx, clock, actor.facility.id, membershipId);
    assertAlterable(held);
    const ending = found(
      held.freezes.find(({ id }) => id === freezeId),
      'freeze',
    );
    const { endsOn, freezes } = afterThawing(held.pass, held.freezes, ending, held.today);
    await saveFreezes(tx, held, { code: 'pass.thawed', range: ending, freezes, endsOn }, actor);
    return readMembership(tx, membershipId, held.now);
  });
