import type { AddressInfo } from 'node:net';
import { openDatabase } from '../db/open';
import { createApp } from '../http/app';
import { OperatorError } from '../support/refusal';
import type { Settings } from '../support/settings';

/** How long requests under way get to finish at shutdown. */
const GRACE_MS = 10_000;

export interface Running {
  url: string;
  stop(): Promise<void>;
}

function whyNotListening(
  { code, message }: NodeJS.ErrnoException,
  { host, port }: Settings,
): string {
  if (code === 'EADDRINUSE')
    return `PORT: ${port} is taken by another program. Stop it, or set another PORT.`;
  if (code === 'EACCES') return `PORT: this user may not listen on ${port}. Set a PORT above 1023.`;
  return `HOST: cannot listen on ${host} (${message}).`;
}

export async function startServer(settings: Settings, webRoot?: string): Promise<Running> {
  const connection = await openDatabase(settings);
  const { app, jobs } = await createApp({ settings, connection, webRoot });
  async function stop(): Promise<void> {
    const cutOff = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
    await app.close();
    clearTimeout(cutOff);
    await connection.close();
  }
  try {
    // Fastify would announce the address as a log line; the command prints it plainly.
    app.log.level = 'silent';
    await app.listen({ host: settings.host, port: settings.port });
    app.log.level = settings.logLevel;
  } catch (error) {
    await stop();
    throw new OperatorError(whyNotListening(error as NodeJS.ErrnoException, settings));
  }
  jobs.start();
  const { port } = app.server.address() as AddressInfo;
  const host = settings.host.includes(':') ? `[${settings.host}]` : settings.host;
  return { url: `${settings.tls ? 'https' : 'http'}://${host}:${port}`, stop };
}

/** Resolves at Ctrl-C, or when a service manager asks the process to stop. */
export function untilStopped(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}
