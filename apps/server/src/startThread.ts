import { Worker } from 'node:worker_threads';
import type { WorkerOptions } from 'node:worker_threads';
import { fromSource } from './installation';

/** Runs the program of that name: beside the module at `beside`, or where the build puts it, beside the bundle. */
export function startThread(name: string, beside: string, more: WorkerOptions = {}): Worker {
  // Far above any file's need. Limits make V8 collect sooner, which keeps the process small.
  const resourceLimits = {
    maxYoungGenerationSizeMb: 12,
    maxOldGenerationSizeMb: 512,
    ...more.resourceLimits,
  };
  const options = { execArgv: [], ...more, resourceLimits };
  if (!fromSource) return new Worker(new URL(`${name}.js`, beside), options);
  const source = JSON.stringify(new URL(`${name}.ts`, beside));
  const viaTsx = `import('tsx/esm/api').then(({ register }) => (register(), import(${source})))`;
  return new Worker(viaTsx, { ...options, eval: true });
}
