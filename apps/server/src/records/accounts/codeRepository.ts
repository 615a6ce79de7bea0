import type { Instant } from '@facility/domain/calendar';
import { sql } from 'kysely';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';

type Code = Row<'signInCodes'>;

/** Replaces only the code that was asked for from the same address. */
export async function saveCode(db: Db, code: Code, now: Instant): Promise<void> {
  await db.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
  await db
    .insertInto('signInCodes')
    .values(code)
    .onConflict((on) => on.columns(['contactHash', 'addressHash']).doUpdateSet(code))
    .execute();
}

/**
 * Whether the guess was right, which ends all of the contact's codes. It is held against two: the one asked for from
 * its own address, then the newest. So a code survives a change of network and a stranger's requests, and asking for
 * many codes does not make guessing easier.
 */
export async function useUpCode(db: Db, guess: Omit<Code, 'expiresAt'>, now: Instant): Promise<boolean> {
  const candidates = db
    .selectFrom('signInCodes')
    .select('codeHash')
    .where('contactHash', '=', guess.contactHash)
    .where('expiresAt', '>', now)
    .orderBy(sql`"addressHash" = ${guess.addressHash}`, 'desc')
    .orderBy('expiresAt', 'desc')
    .limit(2);
  const { numDeletedRows } = await db
    .deleteFrom('signInCodes')
    .where('contactHash', '=', guess.contactHash)
    .where((eb) => eb(eb.val(guess.codeHash), 'in', candidates))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
