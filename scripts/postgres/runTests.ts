import { runNpm } from '../run';
import { startCluster } from './cluster';

const given = process.env.TEST_DATABASE_URL;
const cluster = given ? undefined : await startCluster({ fsync: false });

// Ctrl-C ends the tests; this process stays to remove the cluster.
process.on('SIGINT', () => {});
try {
  process.exitCode = await runNpm(
    ['exec', '--', 'vitest', 'run', '--project=server', ...process.argv.slice(2)],
    {
      TEST_DATABASE_URL: cluster?.url ?? given,
    },
  );
} finally {
  await cluster?.stop();
}
