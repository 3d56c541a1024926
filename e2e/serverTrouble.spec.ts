import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { signUpAt } from '../server/test/support/client';
import { scratchFolder, serve } from '../server/test/support/process';
import { foundSchool } from '../server/test/support/school';
import { expect, test } from './support/fixtures';

test('a secretary is told that backups fail, and whom to tell, until they work', async ({
  phone,
}) => {
  const env = {
    DATA_DIR: scratchFolder(),
    BACKUP_DIR: join(scratchFolder(), 'backups'),
    OPERATOR_CONTACT: 'office@example.org',
  };
  let server = await serve(env);
  const { origin, port } = server;
  async function restartAfter(change) {
    await server.stop();
    rmSync(env.BACKUP_DIR, { recursive: true });
    change?.();
    server = await serve({ ...env, PORT: port });
  }
  const { secretary } = await foundSchool((name) => signUpAt(origin, name));
  await restartAfter(() => writeFileSync(env.BACKUP_DIR, 'not a folder'));
  await expect.poll(async () => (await secretary.health()).troubles).toContain('backup');
  const page = await phone(secretary, '/', { origin });
  await page.clock.install();
  await page.reload();
  const notice = page.getByText(/cannot make its daily backup.*office@example\.org/);
  await expect(notice).toBeVisible();
  await restartAfter();
  await expect.poll(() => page.clock.fastForward(10_000).then(() => notice.count())).toBe(0);
});
