import { useState } from 'react';
import { isRefusal } from './errors';
import { newKey } from './unanswered';

type WithKey = <Result>(write: (idempotencyKey: string) => Result | Promise<Result>) => Promise<Result>;

function keyKeeper(): WithKey {
  let key = newKey();
  return async (write) => {
    try {
      const result = await write(key);
      key = newKey();
      return result;
    } catch (error) {
      if (isRefusal(error)) key = newKey();
      throw error;
    }
  };
}

/** Runs a write with a key that stays the same until the outcome is known, so that a retry counts once. */
export const useIdempotency = (): WithKey => useState(keyKeeper)[0];
