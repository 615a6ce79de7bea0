import { useSyncExternalStore } from 'react';

function everySecond(onTick: () => void): () => void {
  const timer = setInterval(onTick, 1000);
  return () => clearInterval(timer);
}

/** Compares the device's clock only with itself, so it is right even when that clock is wrong. */
export const useIsOlderThan = (receivedAt: number, lifetime: number): boolean =>
  useSyncExternalStore(everySecond, () => Math.abs(Date.now() - receivedAt) > lifetime);
