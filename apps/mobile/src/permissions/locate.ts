import type { Position } from '@facility/domain/geo';
import { currentFix, lastKnownFix, type Fix } from './adapters/position';
import { POSITION_TIMEOUT } from './positionTimeout';
import { refresh } from './store';

async function positionOf(reading: Promise<Fix>): Promise<Position | undefined> {
  const fix = await reading.catch(() => null);
  return fix ? { lat: fix.coords.latitude, lng: fix.coords.longitude } : undefined;
}

interface LocateOptions {
  /** For a position that will be saved: a fresh fix only, since the last one may be from across town. */
  precise: boolean;
  /** Hears the last known position, while the fresh one is still on its way. */
  onEstimate?(position: Position): void;
}

/** The device's position, or nothing after five seconds. It never prompts. */
export async function locate({ precise, onEstimate }: LocateOptions): Promise<Position | undefined> {
  // In a browser, reading a position after the permission was reset would itself be a request.
  if ((await refresh('location')).kind !== 'granted') return undefined;

  let estimate: Position | undefined;
  if (!precise) {
    void positionOf(lastKnownFix()).then((position) => {
      estimate = position;
      if (position) onEstimate?.(position);
    });
  }
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<undefined>((resolve) => {
    timer = setTimeout(() => resolve(undefined), POSITION_TIMEOUT);
  });
  const fresh = await Promise.race([positionOf(currentFix(precise)), timeout]);
  clearTimeout(timer);
  return fresh ?? estimate;
}
