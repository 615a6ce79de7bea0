import { conflict } from '@facility/domain/refusal';
import type { Tx } from '../../database/database';
import { forgetJoining } from '../members/repository';
import { assertAlterable, endPass } from './lockPass';
import type { PassInHand } from './lockPass';

export async function voidUnusedPass(tx: Tx, held: PassInHand): Promise<void> {
  assertAlterable(held);
  if (held.pass.refundedValue > 0) {
    throw conflict('passRefunded', 'Part of this pass was refunded, so it cannot be voided.');
  }
  if (held.bookings.length > held.future.length) {
    throw conflict('passUsed', 'This pass has been used, so it cannot be voided. Refund it instead.');
  }
  if (held.future.length > 0) {
    throw conflict('passBooked', 'This pass has bookings. Take the member off those rosters, then void it.');
  }
  await endPass(tx, held, 'voided');
  await forgetJoining(tx, held.pass.memberId);
}
