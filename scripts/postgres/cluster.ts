import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { appendFile, chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from '../freePort';

const execute = promisify(execFile);

export interface Cluster {
  url: string;
  /** Comes back on the same address. `immediate` skips the checkpoint, as a crash would. */
  restart(mode?: 'fast' | 'immediate'): Promise<void>;
  /** Stops the server and deletes its data. */
  stop(): Promise<void>;
}

/** Starts a throw-away PostgreSQL on loopback. Tests turn `fsync` off; measurements keep it on. */
export async function startCluster({ fsync }: { fsync: boolean }): Promise<Cluster> {
  const [programs, owner, port] = await Promise.all([programsFolder(), clusterOwner(), freePort()]);
  const folder = await mkdtemp(join(tmpdir(), 'facility-booking-postgres-'));
  const data = join(folder, 'data');
  const run = (program: string, ...args: string[]) =>
    execute(join(programs, program), ['--pgdata', data, ...args], { cwd: folder, ...owner });
  const control = (...args: string[]) => run('pg_ctl', '--wait', '--log', join(folder, 'log'), ...args);
  const remove = () => rm(folder, { recursive: true, force: true });

  const password = randomUUID();
  const settings = {
    listen_addresses: '127.0.0.1',
    port,
    unix_socket_directories: '',
    max_connections: 400,
    fsync: fsync ? 'on' : 'off',
  };
  try {
    if (owner) await chown(folder, owner.uid, owner.gid);
    await writeFile(join(folder, 'password'), password);
    await run(
      'initdb',
      '--username=postgres',
      '--pwfile=password',
      '--auth=scram-sha-256',
      '--encoding=UTF8',
      '--no-locale',
      '--no-sync',
    );
    const lines = Object.entries(settings).map(([name, value]) => `${name} = '${value}'\n`);
    await appendFile(join(data, 'postgresql.conf'), lines.join(''));
    await control('start');
  } catch (error) {
    await remove();
    throw error;
  }

  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    async restart(mode = 'fast') {
      await control('--mode', mode, 'restart');
    },
    async stop() {
      await control('--mode', 'immediate', 'stop').finally(remove);
    },
  };
}

/** Debian keeps the server's programs off PATH, so ask where they are. */
async function programsFolder(): Promise<string> {
  try {
    return (await execute('pg_config', ['--bindir'])).stdout.trim();
  } catch (cause) {
    throw new Error('PostgreSQL was not found. Install it, with `pg_config` on PATH.', { cause });
  }
}

/** PostgreSQL refuses to run as root, so root runs it as the `postgres` user. */
async function clusterOwner(): Promise<{ uid: number; gid: number } | undefined> {
  if (process.getuid?.() !== 0) return undefined;
  const id = async (flag: string) => Number((await execute('id', [flag, 'postgres'])).stdout);
  return { uid: await id('-u'), gid: await id('-g') };
}
