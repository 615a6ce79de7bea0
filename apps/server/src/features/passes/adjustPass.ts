import { afterAdjusting } from '@facility/domain/passes/adjust';
import { conflict } from '@facility/domain/refusal';
import type { Context } from '../../context';
import type { StaffActor } from '../../http/access';
import { recordActivity } from '../../records/activity/repository';
import { assertAlterable, dayOf, lockPass } from '../../records/passChanges/lockPass';
import { saveValidity } from '../../records/passChanges/saveValidity';
import { withClosureDays } from '../../records/passes/closureDays';
import { readMembership } from '../../records/passes/membershipView';
import type { DeskMembershipView } from '../../records/passes/membershipView';
import { aboutPass } from '../../records/passes/passEntry';
import { updatePass } from '../../records/passes/repository';
import type { PassAdjustment } from './schemas';

/** No sale: the price, and what each visit is worth, stay as they are. */
export const adjustPass = (
  { database, clock }: Context,
  actor: StaffActor,
  membershipId: string,
  input: PassAdjustment,
): Promise<DeskMembershipView> =>
  database.write(async (tx) => {
    const held = await lockPass(tx, clock, actor.facility.id, membershipId);
    const { pass, now } = held;
    assertAlterable(held, 'adjust');
    const { validity, balance } = afterAdjusting(pass, held, input);
    const { startsOn, endsOn } = withClosureDays(held, validity);
    const firstVisit = held.bookings.find((booking) => !held.future.includes(booking));
    if (firstVisit && startsOn > pass.startsOn && dayOf(firstVisit, held) < startsOn) {
      throw conflict({ code: 'usedOutsidePass', day: dayOf(firstVisit, held) }, 'startsOn');
    }
    const { sessions = 0, days = 0, reason } = input;
    await updatePass(tx, pass.id, balance);
    await recordActivity(tx, {
      ...aboutPass(pass),
      what: { code: 'pass.adjusted', passName: pass.name, startsOn, endsOn, sessions, days, reason },
      sessions,
      by: actor,
      at: now,
    });
    await saveValidity(tx, held, validity, actor);
    return readMembership(tx, pass.id, now);
  });
