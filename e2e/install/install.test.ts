import { execFile } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, expect, test } from 'vitest';
import { signUpAt } from '../../server/test/support/client';
import { cleanUp, scratchFolder, serve } from '../../server/test/support/process';
import { foundSchool } from '../../server/test/support/school';

afterAll(cleanUp);

const npm = (cwd, ...args) =>
  promisify(execFile)('npm', [...args, '--loglevel=error'], { cwd, maxBuffer: 1e8 });

const SOURCES = {
  async 'a tarball'(folder) {
    const { stdout } = await npm('.', 'pack', '--pack-destination', folder);
    return join(folder, stdout.trim().split('\n').at(-1));
  },
  // This installs what is committed, not the working tree.
  'a git URL': async () => `git+file://${resolve('.')}`,
};

test.concurrent.each(Object.keys(SOURCES))(
  'installed from %s, one command serves the app and saves a sheet',
  { timeout: 1_500_000 },
  async (source) => {
    const folder = scratchFolder();
    writeFileSync(join(folder, 'package.json'), '{}');
    await npm(folder, 'install', await SOURCES[source](folder));
    const { origin } = await serve({ DATA_DIR: join(folder, 'data') }, [
      join(folder, 'node_modules/.bin/sunday-school'),
    ]);
    const page = await (await fetch(origin)).text();
    const worker = await (await fetch(`${origin}/sw.js`)).text();
    const [scripts, stored] = [page, worker].map((text) => text.match(/_expo\/static\/[^"]+\.js/g));
    expect(stored).toEqual(expect.arrayContaining(scripts));
    for (const path of stored) expect((await fetch(`${origin}/${path}`)).status).toBe(200);
    const school = await foundSchool((name) => signUpAt(origin, name));
    const klass = await school.addClass('Juniors', ['Ana', 'Ben']);
    await klass.mark('2020-03-01', [klass.students[0]]);
    expect((await klass.report()).rate).toBe(0.5);
    expect((await school.secretary.importPeople({ body: 'Name\nCai' })).counts.new).toBe(1);
  },
);
