import type { Context } from '../../context';
import { newId } from '../../database/ids';
import type { StaffActor } from '../../http/access';
import { endSignIn } from '../../records/accounts/signIn';
import { issueToken } from '../../records/accounts/tokens';
import type { UserActor } from '../../records/accounts/tokens';

/** The operator's own sign-in ends, so nothing left on the device can reach more than check-in. */
export const openKiosk = (
  { database, clock }: Context,
  { userId, signInId, facility }: StaffActor & UserActor,
): Promise<{ token: string; facilityId: string; facilityName: string }> =>
  database.write(async (tx) => {
    await endSignIn(tx, { userId, signInId });
    const holder = { userId, signInId: newId(), facilityId: facility.id };
    const token = await issueToken(tx, 'kiosk', holder, clock.now());
    return { token, facilityId: facility.id, facilityName: facility.name };
  });
