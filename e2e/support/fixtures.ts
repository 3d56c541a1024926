import { test as base, expect } from '@playwright/test';
import { signUpAt } from '../../server/test/support/client';
import { scratchDatabase } from '../../server/test/support/database';
import { cleanUp, scratchFolder, serve } from '../../server/test/support/process';
import { mockRelay } from '../../server/test/support/relay';
import { foundSchool } from '../../server/test/support/school';
import { tapDeliberately } from './deliberate';
import { jitter } from './jitter';

export { expect };

const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-US', timezoneId: 'UTC' };

/** The built server in a process of its own. `restart` brings it back on the same port and data. */
async function startServer() {
  const [database, relay] = [await scratchDatabase(), await mockRelay()];
  const env = { DATA_DIR: scratchFolder(), DATABASE_URL: database.url, PUSH_RELAY_URL: relay.url };
  let running = await serve(env);
  const { origin, port } = running;
  return {
    origin,
    relay,
    signUp: (name) => signUpAt(origin, name),
    school: (details) => foundSchool((name) => signUpAt(origin, name), details),
    async restart() {
      await running.stop();
      running = await serve({ ...env, PORT: port });
    },
    async close() {
      await cleanUp();
      await database.drop();
    },
  };
}

/** Runs in the page. Playwright's `storageState` would start a second page to do this. */
function storeOnFirstVisit([origin, values]) {
  if (location.origin !== origin || sessionStorage.visited) return;
  sessionStorage.visited = true;
  for (const [name, value] of Object.entries(values))
    if (value) localStorage.setItem(name, JSON.stringify(value));
}

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  /** `phone(user, path)` opens the app in a browser of its own, signed in as an API client's user. */
  async phone({ browser, server }, provide) {
    const contexts = [];
    const crashes = [];
    await provide(async (user, path = '/', options = {}) => {
      const { origin = server.origin, stored, ...rest } = options;
      const context = await browser.newContext({ ...PHONE, baseURL: origin, ...rest });
      contexts.push(context);
      context.on('weberror', (error) => crashes.push(error.error().stack));
      if (process.env.JITTER_MS) await context.addInitScript(jitter, Number(process.env.JITTER_MS));
      // This keeps interception on from the start, so that a flow's own route misses no request.
      await context.route('**/never-requested', (route) => route.abort());
      const page = await context.newPage();
      const session = user && { token: user.token, account: user.user.id };
      const values = { session, preferences: { offersInstall: false }, ...stored };
      await page.addInitScript(storeOnFirstVisit, [origin, values]);
      await tapDeliberately(page);
      // A flow may go to another address from a form that is filled in.
      page.on('dialog', (dialog) => dialog.accept());
      await page.goto(path);
      return page;
    });
    for (const context of contexts) await context.close();
    expect(crashes).toEqual([]);
  },
});
