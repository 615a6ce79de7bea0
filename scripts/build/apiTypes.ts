import { execFile } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { promisify } from 'node:util';

/** Turns the server's OpenAPI document into the types of the app's client. */
export async function writeApiTypes(output: string): Promise<void> {
  // Both take a second or so to load, so they load side by side.
  const [{ stdout }, { default: openapiTS, astToString }] = await Promise.all([
    promisify(execFile)(process.execPath, ['--import', 'tsx', 'apps/server/src/http/printOpenApi.ts'], {
      maxBuffer: Infinity,
    }),
    import('openapi-typescript'),
  ]);
  // A request may leave out a property that has a default.
  const types = await openapiTS(JSON.parse(stdout), { defaultNonNullable: false });
  await mkdir(dirname(output), { recursive: true });
  await writeFile(output, astToString(types));
}
