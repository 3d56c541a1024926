import type { Answer, Language, Received, Route } from '@sunday-school/core';
import type { FastifyReply } from 'fastify';
import type { Account, CallerOf, Member } from '../access/gate';
import type { Connection } from '../db/connection';
import type { Db } from '../db/schema';
import type { Write } from '../db/write';
import type { Settings } from '../support/settings';
import type { Troubles } from '../support/troubles';
import type { Say } from '../support/words';

export type Call<R extends Route> = Received<R> & {
  caller: CallerOf<R['who']>;
  now: number;
  language: Language;
  say: Say;
  /** The client's network address. */
  address: string;
  /** The server's origin as the client sees it. */
  origin: string;
  reply: FastifyReply;
};

/** What a feature is given to build on. */
export interface Host {
  db: Db;
  connection: Connection;
  settings: Settings;
  /** Answers a route of the contract, behind the gate. */
  serve<R extends Route>(route: R, handler: (call: Call<R>) => Promise<Answer<R>>): void;
  /**
   * Changes a school for one of its members, `by` an account from outside it, or for a job. The
   * caller's rights are checked again under the lock, and the school's daily allowance is counted.
   */
  write<T>(
    who: Member | { schoolKey: number; by?: Account },
    work: (write: Write) => Promise<T>,
  ): Promise<T>;
  /** For an account's other changes: each transaction first checks the caller's rights again. */
  connectionOf(caller: Account): Connection;
  /** Refuses beforehand what would take a school past its daily allowance. */
  requireRoom(school: Pick<Write, 'db' | 'schoolKey'>, bytes: number): Promise<void>;
  /** Runs a job on a cron pattern, and once at start, in every server process. */
  every(pattern: string, name: string, job: (now: number) => Promise<unknown>): void;
  /** Aborts when the server begins to shut down. */
  closing: AbortSignal;
  troubles: Troubles;
  warn(message: string, details?: object): void;
}

export type Feature = (host: Host) => void | Promise<void>;
