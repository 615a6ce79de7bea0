import type { News } from '@facility/domain/words/messages';
import type { Context } from '../../context';
import type { Tx } from '../../database/database';
import { listHolders } from './recipientRepository';
import { tell } from './tell';

/** The server writes these about a facility, whose staff never see them. */
export async function tellAdministrators(
  tx: Tx,
  { adminContacts = [], clock }: Pick<Context, 'adminContacts' | 'clock'>,
  facilityId: string,
  what: News,
): Promise<void> {
  const administrators = await listHolders(tx, adminContacts);
  await tell(
    tx,
    administrators.map(({ id }) => ({ facilityId, to: { administratorId: id }, what, at: clock.now() })),
  );
}
