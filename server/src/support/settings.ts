import { readFileSync } from 'node:fs';
import { BlockList, isIP } from 'node:net';
import { join, resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import { z } from 'zod';
import { OperatorError } from './refusal';

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  backupDir: string;
  databaseUrl?: string;
  tls?: { cert: Buffer; key: Buffer };
  trustedProxies?: string[];
  publicUrl?: string;
  relay?: { url: string; secret?: string };
  operatorContact?: string;
  /** Who may create a school: anyone on this machine, anyone at all, or the holder of a link. */
  newSchools: 'local' | 'open' | 'byLink';
  logLevel: string;
  /** Only `npm run phone` sets this: plain HTTP on the local network, and Expo Go's address. */
  phoneTrial?: { redirectUri: string };
}

const loopback = new BlockList();
loopback.addSubnet('127.0.0.0', 8);
loopback.addAddress('::1', 'ipv6');

export function isLoopback(host: string): boolean {
  const address = host.replace(/^\[|\]$/g, '');
  const version = isIP(address);
  return version ? loopback.check(address, version === 6 ? 'ipv6' : 'ipv4') : host === 'localhost';
}

const secureUrl = z
  .url({ protocol: /^https?$/, abort: true, error: 'must be an https:// address' })
  .refine(
    (url) => new URL(url).protocol === 'https:' || isLoopback(new URL(url).hostname),
    'must be an https:// address, unless it is on this machine',
  );

const address = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const portError = 'must be a whole number from 0 to 65535';

/** Each description is its line in `--help`. */
export const environment = z.object({
  PORT: z.coerce
    .number(portError)
    .int(portError)
    .min(0, portError)
    .max(65_535, portError)
    .default(3000)
    .describe('Port to listen on (3000)'),
  HOST: z.string().default('127.0.0.1').describe('Address to listen on (127.0.0.1)'),
  DATA_DIR: z.string().default('data').describe('Folder of the embedded database (./data)'),
  BACKUP_DIR: z.string().optional().describe('Folder of automatic backups (DATA_DIR/backups)'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional()
    .describe('Use this PostgreSQL database instead'),
  TLS_CERT: z.string().optional().describe('Certificate chain, a PEM file'),
  TLS_KEY: z.string().optional().describe('Its private key, a PEM file'),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .refine(
      (list) => list.every((entry) => address.safeParse(entry).success),
      'must list addresses or CIDR ranges, such as 127.0.0.1 or 10.0.0.0/24',
    )
    .optional()
    .describe('Addresses of the TLS proxy in front, separated by commas'),
  PUBLIC_URL: secureUrl.optional().describe("The server's address as users see it"),
  NEW_SCHOOLS: z
    .literal('open', 'must be open, or not set')
    .optional()
    .describe('open lets anyone create a school, without a link from you'),
  PUSH_RELAY_URL: secureUrl.optional().describe('Your own push relay (off)'),
  PUSH_RELAY_SECRET: z.string().optional().describe('Sent to the relay as a bearer token'),
  OPERATOR_CONTACT: z
    .string()
    .trim()
    .optional()
    .describe('How to reach you, shown on the privacy page and in Create school'),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('info')
    .describe('silent, error, warn, info or debug, which logs every request (info)'),
});

function readCertificate(certFile?: string, keyFile?: string): Settings['tls'] {
  if (!certFile && !keyFile) return undefined;
  if (!certFile || !keyFile) throw new OperatorError('TLS_CERT and TLS_KEY must be set together.');
  try {
    const tls = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
    createSecureContext(tls);
    return tls;
  } catch (error) {
    throw new OperatorError(`TLS_CERT and TLS_KEY cannot be used: ${(error as Error).message}`);
  }
}

export function readSettings(variables: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const { data: env, error } = environment.safeParse(given);
  if (error) {
    const lines = error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
    throw new OperatorError([...new Set(lines)].join('\n'));
  }
  const tls = readCertificate(env.TLS_CERT, env.TLS_KEY);
  if (!isLoopback(env.HOST) && !tls && !env.TRUST_PROXY) {
    throw new OperatorError(
      `HOST: ${env.HOST} would carry passwords in plain HTTP. Set TLS_CERT and TLS_KEY, ` +
        'or name your TLS proxy in TRUST_PROXY.',
    );
  }
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR),
    backupDir: resolve(env.BACKUP_DIR ?? join(env.DATA_DIR, 'backups')),
    databaseUrl: env.DATABASE_URL,
    tls,
    trustedProxies: env.TRUST_PROXY,
    publicUrl: env.PUBLIC_URL && new URL(env.PUBLIC_URL).origin,
    relay: env.PUSH_RELAY_URL
      ? { url: env.PUSH_RELAY_URL, secret: env.PUSH_RELAY_SECRET }
      : undefined,
    operatorContact: env.OPERATOR_CONTACT,
    newSchools: env.NEW_SCHOOLS ?? (tls || env.TRUST_PROXY ? 'byLink' : 'local'),
    logLevel: env.LOG_LEVEL,
  };
}
