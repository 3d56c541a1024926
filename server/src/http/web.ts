import { sep } from 'node:path';
import files from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../support/refusal';

/** Expo names the files in these folders by their content. */
const NEVER_CHANGES = [`${sep}_expo${sep}static${sep}`, `${sep}assets${sep}`];

/** Serves the app's web build. Any other page's address gets the app, which routes it. */
export async function serveWebApp(app: FastifyInstance, root: string | undefined): Promise<void> {
  if (root) {
    await app.register(files, {
      root,
      wildcard: false,
      globIgnore: ['**/*.br', '**/*.gz'],
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, path) {
        const lasting = NEVER_CHANGES.some((folder) => path.slice(root.length).startsWith(folder));
        response.setHeader(
          'cache-control',
          lasting ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
        response.setHeader('vary', 'accept-encoding');
      },
    });
  }
  app.setNotFoundHandler(async (request, reply) => {
    const isPage = !/^\/api(\/|\?|$)|^[^?]*\.\w+(\?|$)/.test(request.url);
    if (root && isPage && ['GET', 'HEAD'].includes(request.method))
      return reply.sendFile('index.html');
    throw new Refusal('not_found');
  });
}
