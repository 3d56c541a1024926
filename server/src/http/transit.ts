import { APP_SCHEME } from '@sunday-school/core';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { Refusal } from '../support/refusal';
import { isLoopback, type Settings } from '../support/settings';

/** Security headers, and no plain HTTP from another machine. */
export function guardTransit(
  app: FastifyInstance,
  { tls, trustedProxies, phoneTrial }: Settings,
): void {
  // Fastify's plugin for Helmet would work the headers out again at every request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
        // The sign-in form ends in a redirect to the app, which this directive also governs.
        formAction: ["'self'", `${APP_SCHEME}:`, ...(phoneTrial ? ['exp:'] : [])],
      },
    },
    strictTransportSecurity: tls || trustedProxies ? { includeSubDomains: false } : false,
  });
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );

  if (!trustedProxies) return;
  app.addHook('onRequest', async (request) => {
    if (request.protocol !== 'https' && !isLoopback(request.ip) && request.url !== '/api/health') {
      throw new Refusal('https_required');
    }
  });
}
