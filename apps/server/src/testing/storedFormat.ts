import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { restore } from '../cli/copying';
import { databaseAddressOf, readEnvironment } from '../cli/environment';
import { folderForTest, storageForTest, studioForTest } from './forTest';
import type { StudioOptions } from './studio';

export const FIXTURES = new URL('../database/fixtures/', import.meta.url);

/** Unpacks the backup that is kept of a released format. Returns its path. */
export function storedBackup(format = 1, file = join(folderForTest(), 'stored.sqlite')) {
  writeFileSync(file, gunzipSync(readFileSync(new URL(`format-${format}.sqlite.gz`, FIXTURES))));
  return file;
}

/** Today's server on a restored backup, with what `restore` printed. */
export async function restoredStudio(file: string, options?: StudioOptions) {
  const environment = readEnvironment(await storageForTest());
  const printed = await restore(environment, file);
  return { ...(await studioForTest({ ...options, address: databaseAddressOf(environment) })), printed };
}
