import { cp, readdir, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { build } from 'esbuild';
import { PDF_FONTS } from '../../apps/server/src/installation';
import manifest from '../../package.json';

const fromServer = createRequire(resolve('apps/server/package.json'));

/** Fastify asks for these only if it is given no compilers (`http/zodCompilers.ts`). They would be a fifth of the bundle. */
const NEVER_LOADED = ['@fastify/ajv-compiler', '@fastify/fast-json-stringify-compiler'];

/** Writes dist/cli.js, its lazily loaded chunks, the programs that read uploads and write exports, and the fonts that PDFs embed. */
export async function bundleServer(): Promise<void> {
  const previous = await readdir('dist').catch(() => []);
  for (const name of previous) if (name !== 'web') await rm(`dist/${name}`, { recursive: true });

  await build({
    entryPoints: {
      cli: 'apps/server/src/cli/main.ts',
      serverThread: 'apps/server/src/cli/serverThread.ts',
      photoProcess: 'apps/server/src/features/facilities/photoProcess.js',
      importProcess: 'apps/server/src/features/imports/reading/importProcess.ts',
      foldThread: 'apps/server/src/database/foldThread.ts',
      workbookThread: 'apps/server/src/files/workbookThread.ts',
      pdfThread: 'apps/server/src/features/settlement/exports/pdfThread.ts',
    },
    // Chunks sit beside cli.js, so `import.meta.url` leads to the same folder from all of them.
    outdir: 'dist',
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // V8 keeps the source in memory, at two bytes a character if a comment has one beyond Latin-1. Names are kept.
    minifyWhitespace: true,
    lineLimit: 160,
    legalComments: 'linked',
    external: [...Object.keys(manifest.dependencies), ...NEVER_LOADED],
    // The same library, not rewritten for old browsers. Jest cannot load that build, so the source names the other.
    alias: { 'libphonenumber-js/max': 'libphonenumber-js/max/es6' },
    // Bundled CommonJS packages still call `require` for Node's built-ins.
    banner: {
      js: "import { createRequire as createBundleRequire } from 'node:module'; const require = createBundleRequire(import.meta.url);",
    },
    logLevel: 'warning',
    // What it finds odd in a library's package.json is not ours to mend.
    logOverride: { 'package.json': 'silent' },
  });

  for (const [name, { file, licence }] of Object.entries(PDF_FONTS)) {
    await cp(fromServer.resolve(file), `dist/fonts/${name}.ttf`);
    await cp(fromServer.resolve(licence), `dist/fonts/${name}-LICENSE.txt`);
  }
}
