import formbody from '@fastify/formbody';
import swagger from '@fastify/swagger';
import { check, errorAnswer, pickLanguage, routes, type Route } from '@sunday-school/core';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import { admit, type Caller } from '../access/gate';
import { features } from '../features';
import type { Call, Host } from '../features/feature';
import { InvalidInput } from '../support/refusal';
import { speaker } from '../support/words';
import { answerForDeleted } from './deleted';
import { createGuard, type Guard } from './guard';

declare module 'fastify' {
  interface FastifyContextConfig {
    route?: Route;
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}

export type Surroundings = Omit<Host, 'serve' | 'db' | keyof Guard> & { clock: () => number };

const OPERATION_NAMES = new Map<Route, string>(
  Object.entries(routes).map(([name, route]) => [route, name]),
);

function schemaOf(route: Route): FastifySchema {
  const { who, params, query, body, answer, consumes, produces } = route;
  return {
    operationId: OPERATION_NAMES.get(route),
    summary: route.summary,
    description: `Open to: ${typeof who === 'string' ? who : who.join(', ')}`,
    security: who === 'anyone' ? [] : [{ session: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(consumes && { consumes: [consumes] }),
    ...(produces && { produces: [produces] }),
    response: { 200: answer, '4xx': errorAnswer },
  };
}

/** Makes an app refuse to start with a route that does not say who may call it. */
export function requireDeclaredCallers(app: FastifyInstance): void {
  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.route?.who)
      throw new Error(`${String(method)} ${url} does not say who may call it`);
  });
}

function readBodies(api: FastifyInstance): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  // Many clients name a JSON body on a request that has none.
  api.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : parseJson(request, text as string, done),
  );
  api.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_, bytes, done) =>
    done(null, bytes),
  );
  void api.register(formbody);
  api.setValidatorCompiler(({ schema }) => (input) => {
    const { value, problems } = check(schema as z.ZodType, input);
    return problems ? { error: new InvalidInput(problems) } : { value };
  });
  // Answers are typed at compile time, and the tests hold each to its schema.
  api.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
}

/** Every route of the contract, behind the gate. */
export async function apiRoutes(
  api: FastifyInstance,
  { clock, ...given }: Surroundings,
): Promise<void> {
  const { connection, settings } = given;
  requireDeclaredCallers(api);
  readBodies(api);
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Sunday School', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  const { attend, ...guarded } = createGuard({ ...given, clock });
  function callerOf({ routeOptions, headers }: FastifyRequest): Promise<Caller | null> {
    const who = routeOptions.config.route?.who ?? [];
    return admit(connection.db, who, headers.authorization, clock());
  }

  api.decorateRequest('caller', null);
  // The gate comes before the body is read, so a stranger cannot make the server parse one.
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    request.caller = await callerOf(request);
  });

  // The app compares this with its own, so it is spelt as a browser does: a proxy may add ":443".
  const originOf = ({ protocol, host }: FastifyRequest): string =>
    settings.publicUrl ??
    `${protocol}://${host.replace(protocol === 'https' ? /:443$/ : /:80$/, '').toLowerCase()}`;
  const unserved = new Set(OPERATION_NAMES.keys());
  const host: Host = {
    ...given,
    db: connection.db,
    ...guarded,
    serve(route, handler) {
      unserved.delete(route);
      api.route({
        method: route.method,
        url: route.path,
        config: { route },
        schema: schemaOf(route),
        bodyLimit: route.bodyBytes,
        async handler(request, reply) {
          const { params, query, body, ip: address } = request;
          const language = pickLanguage(request.headers['accept-language']);
          const call = { params, query, body, address, language, reply };
          const arrival = {
            route,
            caller: request.caller,
            admitAgain: () => callerOf(request),
            hasLeft: () => reply.raw.destroyed,
          };
          const answer = await attend(arrival, (caller) =>
            handler({
              caller,
              say: speaker(language),
              origin: originOf(request),
              now: clock(),
              ...call,
            } as unknown as Call<typeof route>).catch((error: unknown) =>
              answerForDeleted(connection.db, route, request, error),
            ),
          );
          if (route.produces) reply.type(`${route.produces}; charset=utf-8`);
          return answer;
        },
      });
    },
  };
  host.serve(routes.getOpenApi, async () => api.swagger());
  for (const feature of features) await feature(host);
  for (const route of unserved) throw new Error(`${route.method} ${route.path} has no handler`);
}
