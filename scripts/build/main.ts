// Builds the targets named on the command line, skipping each one whose sources have not changed.
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { fingerprint } from './fingerprint';

interface Target {
  title: string;
  inputs: string[];
  settings?: unknown;
  output: string;
  build(output: string): Promise<void>;
}

const SHARED = ['package.json', 'package-lock.json', 'packages', 'scripts/build'];
const WEB_EXPORT = 'apps/mobile/dist';

const targets: Record<string, Target> = {
  types: {
    title: "the app's API types",
    inputs: [...SHARED, 'apps/server'],
    output: 'apps/mobile/src/api/schema.d.ts',
    build: async (output) => (await import('./apiTypes')).writeApiTypes(output),
  },
  server: {
    title: 'the server',
    inputs: [...SHARED, 'apps/server'],
    output: 'dist/cli.js',
    build: async () => (await import('./server')).bundleServer(),
  },
  web: {
    title: 'the web app',
    inputs: [...SHARED, 'apps/mobile'],
    settings: Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
    output: `${WEB_EXPORT}/index.html`,
    build: async () => (await import('./web')).exportWeb(),
  },
  'web-package': {
    title: 'the compressed web app',
    inputs: [WEB_EXPORT, 'scripts/build'],
    output: 'dist/web',
    build: async (output) => (await import('./web')).packageWeb(WEB_EXPORT, output),
  },
};

mkdirSync('.cache', { recursive: true });
for (const name of process.argv.slice(2)) {
  const target = targets[name];
  if (!target) throw new Error(`Unknown target "${name}". Choose from: ${Object.keys(targets).join(', ')}.`);

  const stamp = `.cache/${name}.sha256`;
  const current = fingerprint(target.inputs, target.settings);
  if (existsSync(target.output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) continue;

  console.log(`Building ${target.title}…`);
  // A build that stops half way must not pass for the previous one.
  rmSync(stamp, { force: true });
  await target.build(target.output);
  writeFileSync(stamp, current);
}
