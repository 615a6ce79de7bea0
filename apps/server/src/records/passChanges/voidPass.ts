import { conflict } from '@facility/domain/refusal';
import { dayAt } from '@facility/domain/zones';
import type { Tx } from '../../database/database';
import { recordActivity } from '../activity/repository';
import type { Author } from '../activity/repository';
import { aboutPass } from '../passes/passEntry';
import { getPass, updatePass } from '../passes/repository';
import type { Pass } from '../passes/repository';
import { endPass } from './endPass';
import { assertAlterable, readPassSnapshot } from './lockPass';
import type { PassSnapshot } from './lockPass';
import { saveValidity } from './saveValidity';

/** Brings back the pass that a voided change had ended, with what closures have done since. */
async function restorePass(tx: Tx, { facility, now }: PassSnapshot, id: string, by: Author): Promise<Pass> {
  const ended = await readPassSnapshot(tx, facility, id, now);
  const { pass, freezes } = ended;
  await updatePass(tx, id, { state: 'active', endedAt: null });
  const today = dayAt(pass.endedAt ?? now, facility.timeZone);
  await saveValidity(tx, { ...ended, today }, { startsOn: pass.startsOn, endsOn: pass.endsOn, freezes }, by);
  await recordActivity(tx, {
    ...aboutPass(pass),
    what: { code: 'pass.restored', passName: pass.name },
    by,
    at: now,
  });
  return getPass(tx, facility.id, id);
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
  const previous = previousId ? await restorePass(tx, held, previousId, by) : undefined;
  await endPass(tx, held, 'voided', by, previous);
}
