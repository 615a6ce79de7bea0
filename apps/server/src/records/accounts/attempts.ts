// Counted in the database, so that a restart or a second server gives no extra tries.
// Call these outside a transaction: a refusal of what was attempted must not undo its count.
import { Refusal } from '@facility/domain/refusal';
import type { Context } from '../../context';
import {
  addAttempt,
  deleteAttempts,
  deleteLapsedAttempts,
  findAttempts,
  removeAttempt,
  resetAttemptsAt,
} from './attemptRepository';

export interface AttemptLimit {
  name: string;
  allowed: number;
  windowMs: number;
}

/** A limit, and whose attempts it counts. */
export type Allowance = [limit: AttemptLimit, subject: string];

export function tooManyAttempts(waitMs: number): Refusal {
  const retryAfterSeconds = Math.max(1, Math.ceil(waitMs / 1000));
  return new Refusal(
    'tooMany',
    { code: 'tooManyAttempts', seconds: retryAfterSeconds },
    { retryAfterSeconds },
  );
}

const keyOf = (context: Context, [limit, subject]: Allowance): string => context.sign(limit.name, subject);

/** 0 while attempts are left. Never longer than the limit's window, even if the clock has been put back. */
async function waitFor(context: Context, allowance: Allowance): Promise<number> {
  const [{ allowed, windowMs }] = allowance;
  const { db } = context.database;
  const now = context.clock.now();
  const attempts = await findAttempts(db, keyOf(context, allowance), now);
  if (!attempts || attempts.count < allowed) return 0;
  if (attempts.resetsAt > now + windowMs) await resetAttemptsAt(db, attempts.key, now + windowMs);
  return Math.min(attempts.resetsAt - now, windowMs);
}

export async function uncountAttempt(context: Context, allowances: Allowance[]): Promise<void> {
  for (const allowance of allowances) await removeAttempt(context.database.db, keyOf(context, allowance));
}

/**
 * Counts one attempt against every allowance, or refuses it and counts it against none. Put those that strangers
 * share last, so that what one of them sends past their own allowance never touches it.
 */
export async function countAgainstAll(context: Context, allowances: Allowance[]): Promise<void> {
  const { db } = context.database;
  const now = context.clock.now();
  await deleteLapsedAttempts(db, now);
  for (const [index, allowance] of allowances.entries()) {
    const [{ allowed, windowMs }] = allowance;
    if (await addAttempt(db, keyOf(context, allowance), allowed, now + windowMs)) continue;
    await uncountAttempt(context, allowances.slice(0, index));
    const waits = await Promise.all(allowances.slice(index).map((spent) => waitFor(context, spent)));
    throw tooManyAttempts(Math.max(...waits));
  }
}

/** Counts one attempt by `subject`, and refuses it if it is one too many. */
export const countAttempt = (context: Context, limit: AttemptLimit, subject: string): Promise<void> =>
  countAgainstAll(context, [[limit, subject]]);

/** Refuses once the allowance is used up, without counting. */
export async function assertAttemptsLeft(
  context: Context,
  limit: AttemptLimit,
  subject: string,
): Promise<void> {
  const waitMs = await waitFor(context, [limit, subject]);
  if (waitMs > 0) throw tooManyAttempts(waitMs);
}

export async function forgetAttempts(context: Context, allowances: Allowance[]): Promise<void> {
  for (const allowance of allowances) await deleteAttempts(context.database.db, keyOf(context, allowance));
}
