import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { POSTGRES_URL, throwAwayDatabase } from './database';
import { startStudio } from './studio';
import type { StudioOptions } from './studio';

/** A studio that closes when the running test ends. */
export async function studioForTest(options?: StudioOptions) {
  const studio = await startStudio(options);
  onTestFinished(() => studio.close());
  return studio;
}

export function folderForTest() {
  const folder = mkdtempSync(join(tmpdir(), 'facility-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The settings of an unused database that outlives a server, on whichever engine is under test. */
export async function storageForTest() {
  const DATA_DIR = folderForTest();
  if (!POSTGRES_URL) return { DATA_DIR };
  const { address, drop } = await throwAwayDatabase();
  onTestFinished(drop);
  return { DATA_DIR, DATABASE_URL: address.url };
}
