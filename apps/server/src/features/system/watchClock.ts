import type { Instant } from '@facility/domain/calendar';
import type { FastifyBaseLogger } from 'fastify';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../../context';
import { CODE_LIFETIME } from '../../records/accounts/codes';
import { endCodesBy, endTokensBy } from '../../records/accounts/deadlineRepository';
import { TOKEN_LIFETIME } from '../../records/accounts/tokens';
import { endJobWaitsBy } from '../../records/jobs/repository';
import { endHoldsBy } from '../../records/payments/deadlineRepository';
import { holdLifetime, PAGE_HOLD_LIFETIME } from '../../records/payments/holdLifetime';

const INTERVAL_MS = 1000;

/**
 * A hold made while the clock said 2028 would keep its seat for a year once the clock is put back to 2027. This leaves
 * each stored deadline no further off than a new one would be. `auth/attempts.ts` does the same for its own.
 */
export async function pullInDeadlines(context: Context): Promise<void> {
  const { db } = context.database;
  const now = context.clock.now();
  await endCodesBy(db, now + CODE_LIFETIME);
  for (const kind of ['access', 'refresh', 'kiosk'] as const) {
    await endTokensBy(db, kind, now + TOKEN_LIFETIME[kind]);
  }
  await endHoldsBy(db, now + holdLifetime(context), now + PAGE_HOLD_LIFETIME);
  await endJobWaitsBy(db, now, now + holdLifetime(context));
}

/** Pulls deadlines in at the start, and whenever the clock goes back. Returns a function that stops it. */
export function watchClock(context: Context, log: FastifyBaseLogger): () => Promise<void> {
  const stopping = new AbortController();
  const watching = (async () => {
    let lastSeen: Instant = Infinity;
    while (!stopping.signal.aborted) {
      const now = context.clock.now();
      try {
        if (now < lastSeen) await pullInDeadlines(context);
        lastSeen = now;
      } catch (error) {
        log.error({ stack: (error as Error).stack }, 'could not bring deadlines in line with the clock');
      }
      await sleep(INTERVAL_MS, undefined, { signal: stopping.signal }).catch(() => {});
    }
  })();
  return () => {
    stopping.abort();
    return watching;
  };
}
