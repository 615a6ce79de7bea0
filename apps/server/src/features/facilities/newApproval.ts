import type { Approval } from '@facility/domain/vocabulary';
import type { Context } from '../../context';
import type { Tx } from '../../database/database';
import { takeLocks } from '../../database/locks';
import { isAdministrator } from '../../records/accounts/administrators';
import { getUser } from '../../records/accounts/repository';
import { hasAnyFacility } from '../../records/facilities/repository';

/** How a facility that this user is about to make starts. Call it before any other lock is taken. */
export async function approvalOfNew(context: Context, tx: Tx, userId: string): Promise<Approval> {
  if (context.mode === 'local' || isAdministrator(context, await getUser(tx, userId))) return 'approved';
  if (context.adminContacts) return 'waiting';
  // Of two that are made at once, only one is the server's first.
  await takeLocks(tx, { facilities: ['first'], exclusive: true });
  return (await hasAnyFacility(tx)) ? 'waiting' : 'approved';
}
