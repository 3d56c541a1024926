import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** A push relay on loopback that keeps what it is sent, and answers with `status`. */
export async function mockRelay() {
  const relay = { posts: [], status: 200 };
  const server = createServer(async (request, response) => {
    relay.posts.push({ ...(await json(request)), authorization: request.headers.authorization });
    response.writeHead(relay.status).end();
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return Object.assign(relay, { url: `http://127.0.0.1:${server.address().port}/push` });
}
