import { routes } from '@sunday-school/core';

const WRITES = Object.entries(routes)
  .filter(([, { method }]) => method !== 'GET')
  .map(([name, { method, path }]) => [name, `^${method} /api${path.replace(/:\w+/g, '[^/]+')}$`]);

const nameOf = (request) =>
  WRITES.find(([, pattern]) =>
    new RegExp(pattern).test(`${request.method()} ${new URL(request.url()).pathname}`),
  )?.[0];

/**
 * The line between a page and its server, for the writes to one route. Until one of them gets through,
 * no read does, so the screen stays as its user last saw it.
 *
 * - `up`: all gets through.
 * - `down`: nothing does.
 * - `losing`: the write is stored, and its answer lost.
 * - `back`: the write works, and then the line is up.
 */
export async function lineOf(page, routeName) {
  const line = { state: 'up', writes: [] };
  /** One that is under way when the line breaks gets no answer either. */
  async function read(route) {
    const response = await route.fetch({ timeout: 0 });
    return line.state === 'up' ? route.fulfill({ response }) : route.abort();
  }
  await page.route('**/api/**', async (route) => {
    const name = nameOf(route.request());
    if (name && !/Device$/.test(name)) line.writes.push(name);
    const isRead = !name && !route.request().url().endsWith('/health');
    if (line.state === 'down' || (line.state !== 'up' && isRead)) return route.abort();
    // The page may close while a poll waits.
    if (isRead) return read(route).catch(() => {});
    if (name !== routeName) return route.fallback();
    if (line.state === 'losing') return route.fetch().then(() => route.abort());
    line.state = 'up';
    return route.fallback();
  });
  return line;
}
