import { API_LEVEL, routes } from '@sunday-school/core';
import { SESSION_IDLE_LIMIT } from '../../access/gate';
import { keepDailyBackup } from '../../db/backups';
import type { Feature } from '../feature';

const HOURLY = '17 * * * *';
const OLDEST_LEVEL_SERVED = 1;

export const upkeep: Feature = ({ serve, every, db, connection, settings }) => {
  serve(routes.health, async () => {
    await db.selectFrom('schools').select('key').limit(1).execute();
    return { status: 'ok' as const, apiLevels: { oldest: OLDEST_LEVEL_SERVED, newest: API_LEVEL } };
  });

  every(HOURLY, 'backup', (now) => keepDailyBackup(connection, settings, now));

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
