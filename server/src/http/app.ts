import { LIMITS } from '@sunday-school/core';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import type { Connection } from '../db/connection';
import { causeOf, isRefusedWrite } from '../db/faults';
import type { Settings } from '../support/settings';
import { createTroubles } from '../support/troubles';
import { apiRoutes } from './api';
import { answerError } from './errors';
import { createJobs, type Jobs } from './jobs';
import { guardTransit } from './transit';
import { serveWebApp } from './web';

export interface AppOptions {
  settings: Settings;
  connection: Connection;
  /** The folder of the app's web build. */
  webRoot?: string;
  clock?: () => number;
  logTo?: { write(line: string): void };
}

export async function createApp({
  settings,
  connection,
  webRoot,
  clock = Date.now,
  logTo,
}: AppOptions): Promise<{ app: FastifyInstance; jobs: Jobs }> {
  const app = Fastify({
    https: settings.tls ?? null,
    trustProxy: settings.trustedProxies ?? false,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 120_000,
    logger: { level: settings.logLevel, base: null, ...(logTo && { stream: logTo }) },
    // Fastify's own lines hold the URL and the address, which can carry a token or a name.
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: answerError,
  }) as unknown as FastifyInstance;

  app.setErrorHandler(answerError);
  if (settings.logLevel === 'debug') {
    app.addHook('onResponse', async ({ method, routeOptions, log }, { statusCode, elapsedTime }) =>
      log.debug({ method, route: routeOptions.url, statusCode, ms: Math.round(elapsedTime) }),
    );
  }

  const troubles = createTroubles(app.log);
  function noteFailure(error: unknown): void {
    if (isRefusedWrite(error)) troubles.report('disk', causeOf(error));
  }
  app.addHook('onError', async (_request, _reply, error) => noteFailure(error));

  const jobs = createJobs(clock, app.log, noteFailure);
  const closing = new AbortController();
  app.addHook('preClose', async () => {
    closing.abort();
    // A connection that finishes its request from now on would otherwise be kept alive, and waited for.
    const sweep = setInterval(() => app.server.closeIdleConnections(), 50).unref();
    app.server.once('close', () => clearInterval(sweep));
    await jobs.stop();
  });

  guardTransit(app, settings);
  await serveWebApp(app, webRoot);
  await app.register(
    (api) =>
      apiRoutes(api, {
        settings,
        connection,
        clock,
        every: jobs.add,
        troubles,
        closing: closing.signal,
        warn: (message, details = {}) => app.log.warn(details, message),
      }),
    { prefix: '/api' },
  );
  await app.ready();
  return { app, jobs };
}
