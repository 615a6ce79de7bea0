import type { FastifyRateLimitStore } from '@fastify/rate-limit';
import { LRUCache } from 'lru-cache';

/** The rate limit's own store goes by the time of day, so a clock that is put back would stretch its minute. */
export class RequestCounts implements FastifyRateLimitStore {
  private readonly counts = new LRUCache<string, number>({ max: 5000, noUpdateTTL: true });

  incr(...[address, answer, windowMs]: Parameters<FastifyRateLimitStore['incr']>): void {
    const current = (this.counts.get(address) ?? 0) + 1;
    this.counts.set(address, current, { ttl: windowMs });
    answer(null, { current, ttl: this.counts.getRemainingTTL(address) });
  }

  child(): FastifyRateLimitStore {
    return new RequestCounts();
  }
}
