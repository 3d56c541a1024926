import { setTimeout as sleep } from 'node:timers/promises';
import type { Route } from '@sunday-school/core';
import { sql } from 'kysely';
import { requireAllowance, TooSoon, withinAllowance } from '../access/allowance';
import type { Account, Caller } from '../access/gate';
import { membershipOf, requireSameStanding, StandingChanged } from '../access/standing';
import type { Connection } from '../db/connection';
import { writeToSchool } from '../db/write';
import type { Host } from '../features/feature';
import { Refusal } from '../support/refusal';
import { lanes } from '../support/thread';

/*
 * The gate sees a request begin, and much can happen before it ends: its body may be slow, or it
 * may wait for a lock or for news. So its caller is checked again inside its write or, where it
 * makes none, before its answer leaves. If their standing has changed, it starts over at the gate.
 */

interface Arrival {
  route: Route;
  caller: Caller | null;
  admitAgain(): Promise<Caller | null>;
  hasLeft(): boolean;
}

type Visit = Arrival & { hasWritten: boolean };

export interface Guard extends Pick<Host, 'write' | 'connectionOf' | 'requireRoom'> {
  attend<T>(arrival: Arrival, handle: (caller: Caller | null) => Promise<T>): Promise<T>;
}

const RETRY_MS = 1_000;

export function createGuard({
  connection,
  settings,
  closing,
  clock,
}: Pick<Host, 'connection' | 'settings' | 'closing'> & { clock: () => number }): Guard {
  const visits = new WeakMap<Caller, Visit>();
  const isLimited = settings.newSchools === 'open';
  // SQLite has one writer at a time.
  const locksRows = connection.engine === 'postgres';
  // Waiting for their school's lock in the database, its writes could take every connection.
  const schools = lanes<number>();
  const serially: typeof schools.run = locksRows ? schools.run : (_, work) => work();

  function visitOf(caller: Caller): Visit {
    const visit = visits.get(caller);
    if (!visit) throw new Error('A write needs the caller that its handler was given');
    return visit;
  }

  const connectionOf = (caller: Account): Connection => ({
    ...connection,
    async transact(work) {
      const visit = visitOf(caller);
      const result = await connection.transact(async (db, announce) => {
        // An account's own changes take turns. Its row will not do: that is locked after a school's.
        if (locksRows) await sql`select pg_advisory_xact_lock(${caller.userKey})`.execute(db);
        await requireSameStanding(db, caller);
        return work(db, announce);
      });
      visit.hasWritten = true;
      return result;
    },
  });

  const write: Host['write'] = async (who, work) => {
    const [member, account] = 'sessionHash' in who ? [who] : [undefined, who.by];
    const caller = member ?? account;
    if (!caller) return writeToSchool(connection, who.schoolKey, clock(), work);
    const visit = visitOf(caller);
    try {
      const through = account ? connectionOf(account) : connection;
      const result = await serially(who.schoolKey, () =>
        writeToSchool(through, who.schoolKey, clock(), async (tx) => {
          if (member) await requireSameStanding(tx.db, member, locksRows);
          return isLimited ? withinAllowance(tx, visit.route, work) : work(tx);
        }),
      );
      visit.hasWritten = true;
      return result;
    } catch (error) {
      if (!(error instanceof TooSoon)) throw error;
      await sleep(RETRY_MS);
      if (visit.hasLeft() || closing.aborted) throw new Refusal('server_fault');
      return write(who, work);
    }
  };

  const attend: Guard['attend'] = async (arrival, handle) => {
    const { route, caller } = arrival;
    if (!caller) return handle(null);
    const visit = { hasWritten: false, ...arrival };
    visits.set(caller, visit).set(membershipOf(caller) ?? caller, visit);
    const look = async (): Promise<void> =>
      visit.hasWritten ? undefined : requireSameStanding(connection.db, caller);
    try {
      // These may count a try, or weigh a password, before they come to their write.
      if (route.who === 'account' && route.method !== 'GET')
        return await look().then(() => handle(caller));
      return await handle(caller).finally(look);
    } catch (error) {
      if (!(error instanceof StandingChanged)) throw error;
      const current = await arrival.admitAgain();
      if (visit.hasWritten) throw new Refusal('forbidden');
      return attend({ ...arrival, caller: current }, handle);
    }
  };

  return {
    attend,
    write,
    connectionOf,
    async requireRoom({ db, schoolKey }, bytes) {
      if (isLimited) await requireAllowance({ db, schoolKey, now: clock() }, bytes);
    },
  };
}
