// Runs the server's tests and the acceptance checks on a throw-away PostgreSQL.
import { spawnSync } from 'node:child_process';
import { startCluster } from './postgres';

const cluster = await startCluster({ fsync: false });
const command =
  process.argv[2] ?? 'npm run -s test:server -- server/ && npm run -s test:browser -- acceptance';
const { status } = spawnSync(command, {
  shell: true,
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: cluster.url },
});
cluster.remove();
process.exitCode = status ?? 1;
