// Serves from source: the server restarts, and the web app is built again, when their files change.
import { watch } from 'node:fs';
import { runNpm } from './run';

let builds: Promise<unknown> = Promise.resolve();
let queued = false;

function rebuild(): void {
  if (queued) return;
  queued = true;
  builds = builds.then(() => {
    queued = false;
    return runNpm(['exec', '--', 'node', 'scripts/setup.mjs', 'web', 'types']);
  });
}

for (const folder of ['apps/mobile/src', 'apps/server/src', 'packages/domain/src']) {
  watch(folder, { recursive: true }, rebuild);
}
process.exit(
  await runNpm(['exec', '--', 'tsx', 'watch', 'apps/server/src/cli/main.ts', ...process.argv.slice(2)]),
);
