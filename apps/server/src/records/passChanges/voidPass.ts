import { conflict } from '@facility/domain/refusal';
import type { Tx } from '../../database/database';
import { forgetJoining } from '../members/repository';
import { assertAlterable, endPass } from './lockPass';
import type { PassSnapshot } from './lockPass';

export async function voidUnusedPass(tx: Tx, held: PassSnapshot): Promise<void> {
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
  await endPass(tx, held, 'voided');
  await forgetJoining(tx, held.pass.memberId);
}
