import { engineOf } from './database';
import type { Db } from './database';

/**
 * Runs steps of a transaction that do not need each other's results. The database works through them in order, and
 * the first failure is thrown. PostgreSQL is sent them all at once, so a step must send what it depends on before
 * its first `await`, and may have written even though an earlier one threw.
 */
export async function inOneTrip<Results extends unknown[]>(
  db: Db,
  ...steps: { [Index in keyof Results]: () => Promise<Results[Index]> }
): Promise<Results> {
  const results: unknown[] = [];
  if (engineOf(db) === 'sqlite') {
    for (const step of steps) results.push(await step());
    return results as Results;
  }
  for (const outcome of await Promise.allSettled(steps.map((step) => step()))) {
    if (outcome.status === 'rejected') throw outcome.reason;
    results.push(outcome.value);
  }
  return results as Results;
}
