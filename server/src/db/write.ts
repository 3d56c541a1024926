import { chunks, type Topic } from '@sunday-school/core';
import { sql, type SqlBool } from 'kysely';
import { permitted, Refusal } from '../support/refusal';
import type { Connection } from './connection';
import type { Db } from './schema';

/** A transaction that holds one school's lock. Inside it, use its `db` and no other. */
export interface Write {
  db: Db;
  schoolKey: number;
  revision: number;
  now: number;
  /** Tells the school's open apps, once this commits. `scope` is a class's or a membership's id. */
  changed(topic: Topic, scope?: string): void;
  /** What was read of people and their classes, for as long as this write changes neither. */
  rosters: Map<number, unknown>;
}

export interface TopicChange {
  topic: Topic;
  scope: string;
}

/** What a commit tells every server process. Without `changes`, anything may have changed. */
export interface Notice {
  schoolKey: number;
  changes?: TopicChange[];
}

/** The revision of an erased school, for the seconds in which its rows go. It takes no write. */
export const ERASED = -1;

/** For jobs: the row in scope is not an erased school's. */
export const OF_LIVE_SCHOOL = sql<SqlBool>`(select revision from schools
  where schools.key = "schoolKey") <> ${sql.lit(ERASED)}`;

/** PostgreSQL carries 8,000 bytes in a notification. */
const MOST_CHANGES_IN_NOTICE = 50;

/**
 * Every change to a school goes through here. Updating the school's row first puts its writes in
 * one order on both engines, so a rule that is checked inside cannot be raced.
 */
export function writeToSchool<T>(
  connection: Pick<Connection, 'transact'>,
  schoolKey: number,
  now: number,
  work: (write: Write) => Promise<T>,
): Promise<T> {
  return connection.transact(async (db, announce) => {
    // Revisions follow the clock, so none is given out twice after a backup is restored.
    const { rows } = await sql<{ revision: number }>`update schools
      set revision = case when revision < ${now} then ${now} else revision + 1 end
      where key = ${schoolKey} and revision <> ${ERASED} returning revision`.execute(db);
    const { revision } = permitted(rows[0]);
    const changed = new Map<string, TopicChange>();
    const rosters = new Map<number, unknown>();
    const result = await work({
      db,
      schoolKey,
      revision,
      now,
      rosters,
      changed(topic, scope = '') {
        changed.set(topic + scope, { topic, scope });
        if (topic === 'people' || topic === 'classes') rosters.clear();
      },
    });
    const changes = [...changed.values()];
    for (const chunk of chunks(changes, 1_000)) {
      const values = chunk.map(
        ({ topic, scope }) => sql`(${schoolKey}, ${topic}, ${scope}, ${revision})`,
      );
      await sql`insert into changes ("schoolKey", topic, scope, revision) values ${sql.join(values)}
        on conflict ("schoolKey", topic, scope) do update set revision = excluded.revision`.execute(
        db,
      );
    }
    if (changes.length > 0) {
      const notice: Notice =
        changes.length > MOST_CHANGES_IN_NOTICE ? { schoolKey } : { schoolKey, changes };
      announce(JSON.stringify(notice));
    }
    return result;
  });
}

/** Lets `writeToSchool` be part of a transaction that has begun. */
export const within = (
  db: Db,
  announce: (message: string) => void,
): Pick<Connection, 'transact'> => ({ transact: (work) => work(db, announce) });

/** Runs a step that can fail by itself: what it wrote is taken back, and the rest of the write stays. */
export async function onItsOwn<T>({ db, rosters }: Write, step: () => Promise<T>): Promise<T> {
  await sql`savepoint step`.execute(db);
  const result = await step().catch(async (error: unknown) => {
    rosters.clear();
    // After a full disk SQLite may have rolled back everything, and the cause is what matters.
    await sql`rollback to step`.execute(db).catch(() => Promise.reject(error));
    await sql`release step`.execute(db);
    throw error;
  });
  await sql`release step`.execute(db);
  return result;
}

/** Runs a step that is left out, wholly, where it is refused. */
export async function unlessRefused(write: Write, step: () => Promise<unknown>): Promise<void> {
  await onItsOwn(write, step).catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
  });
}

/** True the first time that the school sees `saveId`; false for a repeat. */
export async function firstTime({ db, schoolKey }: Write, saveId: string): Promise<boolean> {
  const fresh = await db
    .insertInto('receipts')
    .values({ schoolKey, saveId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('saveId')
    .executeTakeFirst();
  return fresh !== undefined;
}
