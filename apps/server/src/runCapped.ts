import { execFile } from 'node:child_process';
import type { ExecFileException } from 'node:child_process';

interface CappedRun {
  /** Node's own: its options, the program, and that one's arguments. */
  args: string[];
  input: Buffer;
  longestMs: number;
  explain(error: ExecFileException): Error;
}

/**
 * What an upload costs to read cannot be told from its size. So it gets a process of its own, which is killed when
 * its time is up, and which calls `endAboveMegabytes`. Gives what that process writes.
 */
export const runCapped = ({ args, input, longestMs, explain }: CappedRun): Promise<Buffer> =>
  new Promise((resolve, reject) => {
    const child = execFile(
      process.execPath,
      args,
      { encoding: 'buffer', maxBuffer: Infinity, timeout: longestMs, killSignal: 'SIGKILL' },
      (error, output) => (error ? reject(explain(error)) : resolve(output)),
    );
    // If it ends before it has read everything, its exit says why.
    child.stdin?.on('error', () => {}).end(input);
  });
