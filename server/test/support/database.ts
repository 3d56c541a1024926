import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** Set it to run the tests on PostgreSQL. Each test file makes and drops a database there. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

export async function administer(statement) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty PostgreSQL database; without TEST_DATABASE_URL, no address and nothing to drop. */
export async function scratchDatabase() {
  if (!postgresUrl) return { url: undefined, drop: async () => {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(postgresUrl);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}
