import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs npm with the terminal attached, and gives its exit code. */
export async function runNpm(args: string[], env: NodeJS.ProcessEnv = {}): Promise<number> {
  const npm = process.env.npm_execpath;
  if (!npm) throw new Error('Start this through one of the `npm run` scripts.');
  // Through Node rather than a shell, so that arguments and variables work the same on Windows.
  const child = spawn(process.execPath, [npm, ...args], {
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  const [code] = (await once(child, 'exit')) as [number | null];
  return code ?? 1;
}

/** Runs one of the app's scripts, with Expo kept from calling home. */
export function runAppScript(script: string, args: string[] = []): Promise<number> {
  return runNpm(['run', script, '--workspace', '@facility/mobile', '--', ...args], {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  });
}
