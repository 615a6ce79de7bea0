import type { Instant } from '@facility/domain/calendar';
import { conflict } from '@facility/domain/refusal';
import type { Tx } from '../../database/database';
import { recordActivity } from '../activity/repository';
import type { Author } from '../activity/repository';
import { aboutPass } from '../passes/passEntry';
import { getPass, updatePass } from '../passes/repository';
import type { Pass } from '../passes/repository';
import { endPass } from './endPass';
import { assertAlterable } from './lockPass';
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
  const { previousId } = held.pass;
  const previous = previousId ? await getPass(tx, held.facility.id, previousId) : undefined;
  if (previous) await restorePass(tx, previous, { by, now: held.now });
  await endPass(tx, held, 'voided', by, previous);
}
