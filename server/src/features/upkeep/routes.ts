import { API_LEVEL, routes } from '@sunday-school/core';
import { SESSION_IDLE_LIMIT } from '../../access/gate';
import { keepDailyBackup } from '../../db/backups';
import { readInstallation } from '../../db/ledger';
import type { Feature } from '../feature';

const HOURLY = '17 * * * *';
const OLDEST_LEVEL_SERVED = 1;

export const upkeep: Feature = ({ serve, every, db, connection, settings }) => {
  serve(routes.health, async () => {
    const { epoch } = await readInstallation(db);
    return {
      status: 'ok' as const,
      epoch,
      apiLevels: { oldest: OLDEST_LEVEL_SERVED, newest: API_LEVEL },
    };
  });

  every(HOURLY, 'backup', (now) => keepDailyBackup(connection, settings, now));

  every(HOURLY, 'ledger', async () => connection.copyLedger?.());

  every(HOURLY, 'sweep', async (now) => {
    await db.deleteFrom('authCodes').where('expiresAt', '<', now).execute();
    await db.deleteFrom('passwordLinks').where('expiresAt', '<', now).execute();
    await db.deleteFrom('throttles').where('resetsAt', '<', now).execute();
    await db
      .deleteFrom('sessions')
      .where('usedAt', '<', now - SESSION_IDLE_LIMIT)
      .execute();
  });
};
