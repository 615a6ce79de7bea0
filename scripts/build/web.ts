import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { runAppScript } from '../run';

const WORTH_COMPRESSING = /\.(js|css|wasm|ttf|otf)$/;
// The default level, 11, is too slow for a first start.
const QUICK_BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

export async function exportWeb(): Promise<void> {
  const code = await runAppScript('build:web');
  if (code !== 0) process.exit(code);
}

/** Copies the exported app, adding the .gz and .br files that the server sends as they are. */
export async function packageWeb(exported: string, output: string): Promise<void> {
  await rm(output, { recursive: true, force: true });
  await cp(exported, output, { recursive: true });
  const names = await readdir(output, { recursive: true });
  await Promise.all(
    names.filter((name) => WORTH_COMPRESSING.test(name)).map((name) => compress(join(output, name))),
  );
}

async function compress(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, QUICK_BROTLI));
}
