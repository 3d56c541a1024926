import { randomBytes, randomUUID } from 'node:crypto';
import { HOUR } from '@sunday-school/core';
import { clearAfterMove } from '../../db/afterMove';
import { keepDailyBackup } from '../../db/backups';
import { causeOf, isDamage } from '../../db/faults';
import { isLedgerBehind } from '../../db/ledgerFile';
import { sweepUnfinished } from '../../db/unfinished';
import type { Host } from '../feature';

export const HOURLY = '17 * * * *';
const QUARTER_HOURLY = '2-59/15 * * * *';
const OFTEN = '*/5 * * * * *';

/** More than a save takes, since a full disk may still have room for a few bytes. */
const TRIAL_BYTES = 100_000;

export function watchBackups({ every, connection, db, settings, troubles }: Host): void {
  every(QUARTER_HOURLY, 'unfinished', () => sweepUnfinished(settings));

  every(QUARTER_HOURLY, 'backup', async (now) => {
    // A disk that hangs gives no error.
    const overdue = setTimeout(() => troubles.report('backup', 'it is an hour overdue'), HOUR);
    try {
      if (settings.databaseUrl) await clearAfterMove(db, settings, now);
      await keepDailyBackup(connection, settings, now);
      troubles.clear('backup');
      troubles.clear('damage');
    } catch (error) {
      troubles.report('backup', causeOf(error));
      if (isDamage(error)) troubles.report('damage', causeOf(error));
    } finally {
      clearTimeout(overdue);
    }
  });
}

export function watchLedger({ every, connection, db, troubles }: Host): void {
  async function copy(): Promise<void> {
    try {
      await connection.copyLedger?.();
      troubles.clear('ledger');
    } catch (error) {
      troubles.report('ledger', causeOf(error));
    }
  }
  every(HOURLY, 'ledger', copy);
  every(OFTEN, 'ledgerAgain', async () => {
    if (troubles.list().includes('ledger') || (await isLedgerBehind(db))) await copy();
  });
}

/** A request or a job that the disk refuses reports that itself. This finds when it is over. */
export function watchDisk({ every, connection, troubles }: Host): void {
  every(OFTEN, 'disk', async () => {
    if (!troubles.list().includes('disk')) return;
    const trial = { kind: 'copy', subject: randomUUID() } as const;
    const value = randomBytes(TRIAL_BYTES).toString('hex');
    await connection.transact(async (db) => {
      await db
        .insertInto('ledger')
        .values({ ...trial, value, version: 0, copied: 1 })
        .execute();
      await db
        .deleteFrom('ledger')
        .where((eb) => eb.and(trial))
        .execute();
    });
    troubles.clear('disk');
  });
}
