// Counted in the database, so that a restart or a second server gives no extra tries.
// Call these outside a transaction: a refusal must not undo its own count.
import { Refusal } from '@facility/domain/refusal';
import type { Context } from '../../context';
import { addAttempt, deleteAttempts, findAttempts, removeAttempt } from './repository';

export interface AttemptLimit {
  name: string;
  allowed: number;
  windowMs: number;
}

export function tooManyAttempts(waitMs: number): Refusal {
  const retryAfterSeconds = Math.ceil(waitMs / 1000);
  const minutes = Math.ceil(retryAfterSeconds / 60);
  const wait = minutes === 1 ? 'a minute' : `${minutes} minutes`;
  return new Refusal('tooMany', 'tooManyAttempts', `Too many attempts. Try again in ${wait}.`, {
    retryAfterSeconds,
  });
}

/** Counts one attempt by `subject`, and refuses it if it is one too many. */
export async function countAttempt(context: Context, limit: AttemptLimit, subject: string): Promise<void> {
  const now = context.clock.now();
  const key = context.sign(limit.name, subject);
  const { count, resetsAt } = await addAttempt(context.database.db, key, now, now + limit.windowMs);
  if (count > limit.allowed) throw tooManyAttempts(resetsAt - now);
}

/** Refuses once the allowance is used up, without counting. */
export async function assertAttemptsLeft(
  context: Context,
  limit: AttemptLimit,
  subject: string,
): Promise<void> {
  const now = context.clock.now();
  const attempts = await findAttempts(context.database.db, context.sign(limit.name, subject), now);
  if (attempts && attempts.count >= limit.allowed) throw tooManyAttempts(attempts.resetsAt - now);
}

export const uncountAttempt = (context: Context, limit: AttemptLimit, subject: string): Promise<void> =>
  removeAttempt(context.database.db, context.sign(limit.name, subject));

export const forgetAttempts = (context: Context, limit: AttemptLimit, subject: string): Promise<void> =>
  deleteAttempts(context.database.db, context.sign(limit.name, subject));
