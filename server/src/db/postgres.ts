import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Connection } from './connection';
import type { Tables } from './schema';

const CHANNEL = 'sunday_school';
const RECONNECT_MS = 500;

// Counts, sums and instants all fit a double, and SQLite gives them as numbers.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const ignore = (): void => undefined;

export function openPostgres(connectionString: string): Connection {
  const config = { connectionString, connectionTimeoutMillis: 10_000, keepAlive: true };
  const pool = new pg.Pool({ ...config, options: '-c jit=off' });
  // A lost connection also fails the query that used it. Unheard, the event would end the process.
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });

  let subscriber: pg.Client | undefined;
  let closed = false;

  async function listen(listener: (message: string | null) => void): Promise<void> {
    if (closed) return;
    const client = (subscriber = new pg.Client(config));
    client.on('notification', ({ payload }) => listener(payload ?? null));
    client.on('error', ignore);
    client.once('end', () => setTimeout(() => void listen(listener), RECONNECT_MS).unref());
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      listener(null);
    } catch {
      await client.end();
    }
  }

  return {
    engine: 'postgres',
    db,
    transact: (work) =>
      db.transaction().execute(async (trx) => {
        let message: string | undefined;
        const result = await work(trx, (text) => (message = text));
        if (message) await sql`select pg_notify(${CHANNEL}, ${message})`.execute(trx);
        return result;
      }),
    listen,
    async close() {
      closed = true;
      await Promise.all([subscriber?.end(), db.destroy()]);
    },
  };
}
