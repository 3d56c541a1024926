import { existsSync } from 'node:fs';
import { toInstant } from '@sunday-school/core';
import type { Connection } from '../db/connection';
import { readInstallation, readLedger, type LedgerEntry } from '../db/ledger';
import { ledgerFile } from '../db/ledgerFile';
import { openDatabase } from '../db/open';
import { openSqlite } from '../db/sqlite';
import { afterRestore, type SchoolOutcome } from '../features/restore/afterRestore';
import type { Settings } from '../support/settings';
import { existingDatabaseFile } from './embedded';
import { quoted } from './terminal';

/** A file that is missing or damaged knows nothing, and one of release 0.1.0 only its erasures. */
async function ledgerIn(file: string): Promise<LedgerEntry[]> {
  let connection: Connection | undefined;
  try {
    const { db } = (connection = openSqlite(file, { readonly: true }));
    const erasures = db
      .selectFrom('erasures')
      .select(['subjectHash as subject', 'kind as value', 'erasedAt as version']);
    return await readLedger(db).catch(async () =>
      (await erasures.execute()).map((row) => ({ ...row, kind: 'erased' as const })),
    );
  } catch {
    return [];
  } finally {
    await connection?.close();
  }
}

function notesOn({ name, hasSecretary, waitingAgain }: SchoolOutcome): string[] {
  const school = quoted(name);
  return [
    !hasSecretary && `${school} has no secretary now. Run \`make-secretary EMAIL\`.`,
    waitingAgain > 0 && `${school} must approve ${waitingAgain} of its requests again.`,
  ].filter((note) => note !== false);
}

const CARRIED = 'removals, changes of role and password, replaced join codes and erasures';

/** Does what follows a restore, with what the ledger and `databases` know. Gives the operator's notes. */
export async function carryOver(
  connection: Connection,
  settings: Settings,
  databases: string[] = [],
): Promise<string[]> {
  const file = ledgerFile(settings);
  const ledgers: LedgerEntry[][] = [];
  for (const one of [file, ...databases]) ledgers.push(await ledgerIn(one));
  const { db } = connection;
  const schools = await db.selectFrom('schools').select('id').execute();
  const own = new Set([await readInstallation(db), ...schools].map(({ id }) => id));
  // A folder may hold the ledger of some other database.
  const knownUntil = ledgers
    .filter((ledger) => ledger.some(({ subject }) => own.has(subject)))
    .flat()
    .reduce((latest, { version }) => Math.max(latest, version), 0);
  const outcomes = await afterRestore(connection, ledgers, Date.now());
  const isLedgerLost = !ledgers[0]?.length;
  return [
    'Every sign-in and link has ended. Phones give back their rolls once their users sign in.',
    ...(isLedgerLost ? [`${file} ${existsSync(file) ? 'cannot be read' : 'is missing'}.`] : []),
    knownUntil > 0
      ? `Carried over: ${CARRIED} up to ${toInstant(knownUntil)}. No later ones are known.`
      : `Not known, and so undone: ${CARRIED} since the backup. Have each school repeat them.`,
    'Not known: accounts, members, people, classes, lessons, tests, finance and announcements ' +
      'that were added or changed since the backup.',
    ...outcomes.flatMap(notesOn),
  ];
}

/** For a database that was set back by other means, such as pg_restore. */
export async function afterOwnRestore(settings: Settings): Promise<string> {
  if (!settings.databaseUrl) existingDatabaseFile(settings);
  const connection = await openDatabase(settings, { isRestored: true });
  try {
    const notes = await carryOver(connection, settings);
    await connection.forgetDeleted?.();
    return notes.join('\n');
  } finally {
    await connection.close();
  }
}
