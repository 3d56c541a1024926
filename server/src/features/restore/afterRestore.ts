import { randomUUID } from 'node:crypto';
import type { Connection } from '../../db/connection';
import { mergeLedger, type LedgerEntry } from '../../db/ledger';
import { ERASED, within, writeToSchool, type Write } from '../../db/write';
import { eraseUser } from '../account/erase';
import { eraseSchool } from '../account/eraseSchool';
import { clearErasedSchools } from '../account/remains';
import type { Turn } from '../attendance/turns';
import {
  carryJoinCode,
  carryLinks,
  carryMembership,
  carryPasswords,
  carryTeachers,
  openMemberships,
  type Since,
} from './access';
import { carryErasedPeople, carryErasureNotes, erasedAmong } from './erasures';
import { carryDeletedObservations, carryTurns, turnsAmong } from './records';

/** What is left for people to do in a school. */
export interface SchoolOutcome {
  name: string;
  hasSecretary: boolean;
  /** Requests that were approved after the backup, and wait again. */
  waitingAgain: number;
}

/** The database refuses to lose a school's last secretary, and a restore may have to. */
async function withStandInSecretary(write: Write, work: () => Promise<void>): Promise<void> {
  const { db, schoolKey, now } = write;
  const id = randomUUID();
  const standIn = { role: 'secretary', status: 'active', isCurrent: 1, searchKey: '' } as const;
  await db
    .insertInto('memberships')
    .values({ ...standIn, id, schoolKey, requestedAt: now })
    .execute();
  await work();
  await db.deleteFrom('memberships').where('id', '=', id).execute();
}

async function carryIntoSchool(
  write: Write,
  { id, name }: { id: string; name: string },
  since: Since,
  erasedUsers: Set<number | null>,
  turns: Turn[],
): Promise<SchoolOutcome> {
  await withStandInSecretary(write, async () => {
    for (const member of await openMemberships(write)) {
      const noted = erasedUsers.has(member.userKey)
        ? `removed ${member.role} 0`
        : since('membership', member.id);
      if (noted) await carryMembership(write, member, noted);
    }
  });
  await carryLinks(write, since);
  await carryTeachers(write, since);
  await carryJoinCode(write, id, since);
  await carryDeletedObservations(write, id, since);
  await carryTurns(write, turns);
  await carryErasedPeople(write, since);
  const left = await openMemberships(write);
  return {
    name,
    hasSecretary: left.some(({ role, status }) => role === 'secretary' && status === 'active'),
    waitingAgain: left.filter(
      (one) => one.status === 'pending' && since('membership', one.id)?.startsWith('active'),
    ).length,
  };
}

/**
 * Makes a database that was set back to a backup safe to serve, wholly or not at all: it ends every
 * sign-in and link, carries over what the `ledgers` know to have happened since, and begins an epoch.
 */
export function afterRestore(
  connection: Connection,
  ledgers: LedgerEntry[][],
  now: number,
): Promise<SchoolOutcome[]> {
  return connection.transact(async (db, announce) => {
    const later = new Map<string, LedgerEntry>();
    for (const ledger of ledgers)
      for (const entry of await mergeLedger(db, ledger))
        later.set(entry.kind + entry.subject, entry);
    const since: Since = (kind, subject) => later.get(kind + subject)?.value;

    const users = await db.selectFrom('users').select(['key', 'id']).execute();
    const erasedUsers = new Set(erasedAmong(users, since).map(({ key }) => key));
    const schools = await db
      .selectFrom('schools')
      .select(['key', 'id', 'name'])
      .where('revision', '<>', ERASED)
      .orderBy('key')
      .execute();
    const erasedSchools = erasedAmong(schools, since);
    const inside = within(db, announce);
    const turns = turnsAmong(later.values());
    const outcomes: SchoolOutcome[] = [];
    for (const school of schools) {
      await writeToSchool(inside, school.key, now, async (write) => {
        if (erasedSchools.includes(school)) await eraseSchool(db, school, now);
        else outcomes.push(await carryIntoSchool(write, school, since, erasedUsers, turns));
      });
    }
    await clearErasedSchools({ db, ...inside });
    await carryPasswords(db, since);
    for (const key of erasedUsers) await eraseUser(db, key, now);
    await carryErasureNotes(db, [...later.values()]);

    for (const table of ['sessions', 'authCodes', 'passwordLinks', 'schoolLinks'] as const)
      await db.deleteFrom(table).execute();
    await db.updateTable('installation').set({ epoch: randomUUID() }).execute();
    return outcomes;
  });
}
