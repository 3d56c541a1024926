import { once } from 'node:events';
import { request } from 'node:http';
import { createServer, globalAgent } from 'node:https';
import { buffer } from 'node:stream/consumers';

const tls = JSON.parse(process.env.TEST_TLS);
globalAgent.options.ca = tls.cert;

/**
 * A TLS proxy in front of a test server. `heard` is all that reached it, `isDown` cuts every request,
 * and `rewrite` makes it a server that lies.
 */
export async function frontOf(backend) {
  const front = { heard: '', isDown: false, rewrite: (_path, answer) => answer };
  const server = createServer(tls, async (incoming, outgoing) => {
    if (front.isDown) return outgoing.destroy();
    const { method, url, headers } = incoming;
    const body = await buffer(incoming);
    front.heard += `${method} ${url} ${JSON.stringify(headers)} ${body}\n`;
    const forwarded = { ...headers, 'x-forwarded-proto': 'https' };
    request(backend + url, { method, headers: forwarded }, async (answer) => {
      const text = front.rewrite(url, String(await buffer(answer)));
      const { 'content-length': _, ...rest } = answer.headers;
      outgoing.writeHead(answer.statusCode, rest).end(text);
    })
      .on('error', () => outgoing.destroy())
      .end(body);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const host = `127.0.0.1:${server.address().port}`;
  return Object.assign(front, { host, origin: `https://${host}` });
}
