import type { Tx } from '../../database/database';
import type { Row } from '../../database/tables';
import { revealContacts } from './contactRepository';
import { deleteDeparture } from './departureRepository';
import { catchUpWithProfile } from './ownRepository';

/** Undoes leaving a facility, if the account had left. The caller holds the facility's lock, and the person's. */
export async function comeBackTo(tx: Tx, account: Row<'users'>, facilityId: string): Promise<void> {
  if (!(await deleteDeparture(tx, account.id, facilityId))) return;
  await catchUpWithProfile(tx, account, facilityId);
  await revealContacts(tx, account);
}
