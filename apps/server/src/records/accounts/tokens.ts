import { DAY, HOUR } from '@facility/domain/calendar';
import type { Instant } from '@facility/domain/calendar';
import { Refusal } from '@facility/domain/refusal';
import { hash, randomBytes } from 'node:crypto';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { deleteExpiredTokens, insertToken } from './tokenRepository';

export interface TokenPair {
  token: string;
  refreshToken: string;
}

interface Holder {
  userId: string;
  signInId: string;
  facilityId?: string;
}

export const TOKEN_LIFETIME = { access: 12 * HOUR, refresh: 90 * DAY, kiosk: 365 * DAY };

/** Only the hash is stored, so a copy of the database signs nobody in. */
export const hashToken = (token: string): string => hash('sha256', token);

export async function issueToken(
  db: Db,
  kind: Row<'tokens'>['kind'],
  holder: Holder,
  now: Instant,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const { userId, signInId, facilityId } = holder;
  await insertToken(db, {
    hash: hashToken(token),
    kind,
    userId,
    signInId,
    facilityId,
    expiresAt: now + TOKEN_LIFETIME[kind],
  });
  return token;
}

export async function issueTokenPair(db: Db, holder: Holder, now: Instant): Promise<TokenPair> {
  await deleteExpiredTokens(db, holder.userId, now);
  return {
    token: await issueToken(db, 'access', holder, now),
    refreshToken: await issueToken(db, 'refresh', holder, now),
  };
}

export interface UserActor {
  userId: string;
  signInId: string;
}

export const signInRequired = (): Refusal => new Refusal('unauthenticated', 'signInRequired');
