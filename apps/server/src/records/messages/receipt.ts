import type { Tx } from '../../database/database';
import type { NewEntry } from '../activity/repository';
import { aboutEntry, tell } from './tell';

/** Takes what `recordActivity` returned for a payment. */
export const sendReceipt = (tx: Tx, entries: readonly (NewEntry & { id: string })[]): Promise<void> =>
  tell(
    tx,
    entries.flatMap(({ memberId, ...entry }) =>
      memberId ? aboutEntry({ ...entry, memberId }, 'receipt') : [],
    ),
  );
