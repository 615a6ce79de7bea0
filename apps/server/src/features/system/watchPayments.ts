import type { FastifyBaseLogger } from 'fastify';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../../context';
import { settlePurchasesInDoubt } from '../checkout/settlePurchases';
import { settleRefundsInDoubt } from '../refunds/completeRefund';

const INTERVAL_MS = 2000;

const JOBS = [settlePurchasesInDoubt, settleRefundsInDoubt];

/** Settles the payments that a timeout or a crash left in doubt. Returns a function that stops it. */
export function watchPaymentsInDoubt(context: Context, log: FastifyBaseLogger): () => Promise<void> {
  const stopping = new AbortController();
  const watching = (async () => {
    while (!stopping.signal.aborted) {
      for (const job of JOBS) {
        await job(context).catch(({ stack }: Error) =>
          log.error({ stack }, 'could not settle payments in doubt'),
        );
      }
      await sleep(INTERVAL_MS, undefined, { signal: stopping.signal }).catch(() => {});
    }
  })();
  return () => {
    stopping.abort();
    return watching;
  };
}
