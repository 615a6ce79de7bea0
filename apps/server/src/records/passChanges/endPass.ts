import { renewalStartAfter } from '@facility/domain/passes/renewal';
import type { Tx } from '../../database/database';
import { recordActivity } from '../activity/repository';
import type { Author } from '../activity/repository';
import { aboutPass } from '../passes/passEntry';
import { listRenewals, withCover } from '../passes/renewalDays';
import { updatePass } from '../passes/repository';
import type { Pass } from '../passes/repository';
import { dropBookings, readPassSnapshot } from './lockPass';
import type { PassSnapshot } from './lockPass';
import { moveRenewals } from './saveValidity';

/**
 * The ended pass keeps its last balance, with its future bookings given back, as a record. Nothing more is owed on it.
 * A renewal that was waiting for it closes the gap, or follows the `replacement`.
 */
export async function endPass(
  tx: Tx,
  held: PassSnapshot,
  state: Exclude<Pass['state'], 'active'>,
  by: Author,
  replacement?: Pass,
): Promise<void> {
  const { facility, pass, future, freezes, now, today } = held;
  await dropBookings(tx, future, { by, now, cause: 'passEnded' });
  await updatePass(tx, pass.id, { state, endedAt: now, owed: 0, writtenOff: pass.writtenOff + pass.owed });
  await recordActivity(tx, {
    ...aboutPass(pass),
    what: { code: 'pass.ended', passName: pass.name, state },
    by,
    at: now,
  });

  const renewals = await listRenewals(tx, pass, today);
  const [next] = renewals;
  if (!next) return;
  const ending = { pass, freezes, today, replacement: replacement && withCover(replacement) };
  const startsOn = renewalStartAfter(ending, withCover(next));
  if (startsOn === next.startsOn) return;
  const before = replacement ? [await readPassSnapshot(tx, facility, replacement.id, now)] : [];
  await moveRenewals(tx, held, { before, renewals, startsOn }, by);
}
