import type { Contact } from '@facility/domain/contact';
import type { Role } from '@facility/domain/vocabulary';
import type { Context } from '../../context';
import type { Tx } from '../../database/database';
import { newId } from '../../database/ids';
import { takeLocks } from '../../database/locks';
import { upsertUser } from './repository';
import { deleteSignIn, findToken, shortenRefreshToken } from './tokenRepository';
import { hashToken, issueTokenPair, signInRequired } from './tokens';
import type { TokenPair, UserActor } from './tokens';

/** A client that lost the answer to a refresh can ask again for this long. */
const ROTATION_GRACE_MS = 60_000;

/** For a contact that has just been proved. The first sign-in makes the account. */
export function signIn(
  context: Context,
  contact: Contact,
  role: Role,
): Promise<TokenPair & { userId: string }> {
  const now = context.clock.now();
  return context.database.write(async (tx) => {
    // One statement, so that an account which is deleted meanwhile is not signed in to.
    const { id: userId } = await upsertUser(tx, contact, role, now);
    return { userId, ...(await issueTokenPair(tx, { userId, signInId: newId() }, now)) };
  });
}

export function refreshSignIn(context: Context, refreshToken: string): Promise<TokenPair> {
  const now = context.clock.now();
  return context.database.write(async (tx) => {
    const hash = hashToken(refreshToken);
    const holder = await findToken(tx, hash, now);
    if (holder) await takeLocks(tx, { people: [holder.userId] });
    const previous = await shortenRefreshToken(tx, hash, now, now + ROTATION_GRACE_MS);
    if (!previous) throw signInRequired();
    return issueTokenPair(tx, { userId: previous.userId, signInId: previous.signInId }, now);
  });
}

/** The lock keeps a refresh at the same moment from leaving new tokens behind. */
export async function endSignIn(tx: Tx, { userId, signInId }: UserActor): Promise<void> {
  await takeLocks(tx, { people: [userId] });
  await deleteSignIn(tx, userId, signInId);
}
