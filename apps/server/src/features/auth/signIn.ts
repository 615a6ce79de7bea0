import type { Contact } from '@facility/domain/contact';
import type { Role } from '@facility/domain/vocabulary';
import type { Context } from '../../context';
import { newId } from '../../database/ids';
import { takeLocks } from '../../database/locks';
import { updateUser } from '../account/repository';
import { signInRequired } from './access';
import { findUserIdByContact, shortenRefreshToken, upsertUser } from './repository';
import { hashToken, issueTokenPair } from './tokens';
import type { TokenPair } from './tokens';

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
    const userId = (await findUserIdByContact(tx, contact)) ?? (await upsertUser(tx, contact, role, now)).id;
    await takeLocks(tx, { people: [userId] });
    await updateUser(tx, userId, { role });
    return { userId, ...(await issueTokenPair(tx, { userId, signInId: newId() }, now)) };
  });
}

export function refreshSignIn(context: Context, refreshToken: string): Promise<TokenPair> {
  const now = context.clock.now();
  return context.database.write(async (tx) => {
    const previous = await shortenRefreshToken(tx, hashToken(refreshToken), now, now + ROTATION_GRACE_MS);
    if (!previous) throw signInRequired();
    return issueTokenPair(tx, { userId: previous.userId, signInId: previous.signInId }, now);
  });
}
