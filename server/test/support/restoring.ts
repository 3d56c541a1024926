import { execFileSync } from 'node:child_process';
import { copyFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { databaseFile } from '../../src/db/backupFolder';
import { signInAt, signUpAt } from './client';
import { scratchDatabase } from './database';
import { command, scratchFolder, serve } from './process';
import { foundSchool } from './school';

/** A school on the built server, whose operator backs it up and restores it as the manual says. */
export async function restorableSchool({ onFinished = undefined } = {}) {
  // A browser flow brings its own, since Playwright cannot load Vitest.
  onFinished ??= (await import('vitest')).onTestFinished;
  const { url, drop } = await scratchDatabase();
  const env = { DATA_DIR: scratchFolder(), BACKUP_DIR: scratchFolder(), DATABASE_URL: url };
  const file = join(scratchFolder(), 'backup');
  let server = await serve(env);
  const { origin, port } = server;
  onFinished(() => server.stop().then(drop));

  /** Puts the backup in place without the product's help. */
  function setBack() {
    if (url) execFileSync('pg_restore', ['--clean', '--dbname', url, file]);
    else copyFileSync(file, databaseFile({ dataDir: env.DATA_DIR }));
  }

  return {
    env,
    origin,
    setBack,
    school: await foundSchool((name) => signUpAt(origin, name)),
    signIn: (user, password = undefined) => signInAt(origin, user, password),
    stop: (signal = undefined) => server.stop(signal),
    start: async () => void (server = await serve({ ...env, PORT: port })),
    backUp: async () =>
      url
        ? execFileSync('pg_dump', ['--format=custom', '--file', file, url])
        : command(['backup', file, '--force'], env),
    /** Kills the server and loses its data folder first. Gives what the command printed. */
    async restore() {
      await server.stop('SIGKILL');
      rmSync(env.DATA_DIR, { recursive: true, force: true });
      if (url) setBack();
      const { code, text } = await command(url ? ['after-restore'] : ['restore', file], env);
      if (code !== 0) throw new Error(text);
      await this.start();
      return text;
    },
  };
}
