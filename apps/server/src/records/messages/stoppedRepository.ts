// Contacts that turned a facility's messages off by the link in one. They need no account, and are kept as hashes.
import type { Context } from '../../context';
import type { Db, Tx } from '../../database/database';
import type { Row } from '../../database/tables';
import { signInsOf } from '../members/contactRepository';

export type Stop = Row<'stoppedContacts'>;

export const hashContact = ({ sign }: Pick<Context, 'sign'>, contact: string): string =>
  sign('stoppedContact', contact).slice(0, 32);

export const hashesOf = (context: Pick<Context, 'sign'>, account: Row<'users'>): string[] =>
  signInsOf(account).map((contact) => hashContact(context, contact));

export async function saveStop(tx: Tx, stop: Stop): Promise<void> {
  await tx
    .insertInto('stoppedContacts')
    .values(stop)
    .onConflict((clash) => clash.doNothing())
    .execute();
}

/** From one source, or from all. */
export async function deleteStops(tx: Tx, hashes: string[], source?: string): Promise<void> {
  if (hashes.length === 0) return;
  await tx
    .deleteFrom('stoppedContacts')
    .where('contactHash', 'in', hashes)
    .$if(source !== undefined, (query) => query.where('source', '=', source ?? ''))
    .execute();
}

export async function listStops(db: Db, hashes: string[]): Promise<(Stop & { name: string | null })[]> {
  if (hashes.length === 0) return [];
  return db
    .selectFrom('stoppedContacts')
    .leftJoin('facilities', 'facilities.id', 'stoppedContacts.source')
    .select(['contactHash', 'source', 'facilities.name'])
    .where('contactHash', 'in', hashes)
    .orderBy('source')
    .execute();
}
