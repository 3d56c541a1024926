import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { findProgram } from './programs';

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

const DEBIAN = '/usr/lib/postgresql';

function programFolder(): string {
  const debian = existsSync(DEBIAN)
    ? readdirSync(DEBIAN).map((version) => join(DEBIAN, version, 'bin/initdb'))
    : [];
  const initdb = findProgram('initdb') ?? debian.findLast(existsSync);
  if (!initdb) throw new Error('Install PostgreSQL, and put its initdb on PATH.');
  return dirname(initdb);
}

export interface Cluster {
  url: string;
  /** Stops it as a crash would, and starts it again. */
  crashAndRestart(): void;
  remove(): void;
}

/** A PostgreSQL of its own, on loopback, in a temporary folder. */
export async function startCluster({ fsync = true } = {}): Promise<Cluster> {
  const folder = mkdtempSync(join(tmpdir(), 'sunday-school-postgres-'));
  const data = join(folder, 'data');
  const port = await freePort();
  // PostgreSQL refuses to run as root.
  const asRoot = process.getuid?.() === 0;
  if (asRoot) chmodSync(folder, 0o777);
  function run(program: string, ...args: string[]): void {
    const command = [
      ...(asRoot ? ['runuser', '-u', 'nobody', '--'] : []),
      join(programFolder(), program),
      '-D',
      data,
      ...args,
    ];
    execFileSync('env', command, { cwd: folder, stdio: ['ignore', 'ignore', 'inherit'] });
  }
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=200 -c fsync=${fsync}`;
  const control = (action: string): void =>
    run('pg_ctl', action, '-m', 'immediate', '-l', join(folder, 'log'), '-o', options);
  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync');
  control('start');
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    crashAndRestart: () => control('restart'),
    remove() {
      control('stop');
      rmSync(folder, { recursive: true });
    },
  };
}
