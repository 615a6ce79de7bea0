import type { Instant } from '@facility/domain/calendar';
import { conflict } from '@facility/domain/refusal';
import type { Tx } from '../../database/database';
import { recordActivity } from '../activity/repository';
import type { Author } from '../activity/repository';
import { aboutPass } from '../passes/passEntry';
import { getPass, updatePass } from '../passes/repository';
import type { Pass } from '../passes/repository';
import { assertAlterable, endPass } from './lockPass';
import type { PassSnapshot } from './lockPass';

/** Brings back the pass that a voided change had ended. */
async function restorePass(tx: Tx, pass: Pass, { by, now }: { by: Author; now: Instant }): Promise<void> {
  await updatePass(tx, pass.id, { state: 'active', endedAt: null });
  await recordActivity(tx, {
    ...aboutPass(pass),
    what: { code: 'pass.restored', passName: pass.name },
    by,
    at: now,
  });
}

export async function voidUnusedPass(tx: Tx, held: PassSnapshot, by: Author): Promise<void> {
  assertAlterable(held);
  if (held.pass.refundedValue > 0) {
    throw conflict('passRefunded');
  }
  if (held.bookings.length > held.future.length) {
    throw conflict('passUsed');
  }
  if (held.future.length > 0) {
    throw conflict('passBooked');
  }
  await endPass(tx, held, 'voided', by);
  if (held.pass.previousId)
    await restorePass(tx, await getPass(tx, held.facility.id, held.pass.previousId), { by, now: held.now });
}
