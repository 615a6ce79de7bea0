import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

type Variables = Record<string, string | undefined>;

const BUILT = [process.execPath, fileURLToPath(new URL('../../../../dist/cli.js', import.meta.url))];

/** The built command as a process of its own. It inherits none of the caller's settings. */
function launch(args: string[], variables: Variables, [program = '', ...programArgs]: string[]) {
  const env = { PATH: process.env.PATH, PORT: '0', ...variables };
  const child = spawn(program, [...programArgs, ...args], { env, stdio: ['ignore', 'pipe', 'pipe'] });
  let printed = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (printed += chunk));
  const ended = once(child, 'close').then(([exitCode]) => ({
    exitCode: exitCode as number | null,
    output: printed,
  }));
  return { child, ended, output: () => printed };
}

export const runCommand = (args: string[], variables: Variables = {}, command = BUILT) =>
  launch(args, variables, command).ended;

export async function startServerProcess(args: string[], variables: Variables, command = BUILT) {
  const { child, ended, output } = launch(args, variables, command);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function look() {
      const address = /is running at (\S+)/.exec(output())?.[1];
      if (!address) return;
      child.stdout.off('data', look);
      resolve(address);
    });
    void ended.then(() => reject(new Error(`The server did not start:\n${output()}`)));
  });
  return {
    url,
    pid: child.pid ?? 0,
    output,
    ended,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
