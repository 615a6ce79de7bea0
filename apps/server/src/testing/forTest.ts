import { onTestFinished } from 'vitest';
import { startStudio } from './studio';
import type { StudioOptions } from './studio';

/** A studio that closes when the running test ends. */
export async function studioForTest(options?: StudioOptions) {
  const studio = await startStudio(options);
  onTestFinished(() => studio.close());
  return studio;
}
