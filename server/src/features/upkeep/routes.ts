import { API_LEVEL, routes } from '@sunday-school/core';
import { SESSION_IDLE_LIMIT } from '../../access/gate';
import { readInstallation } from '../../db/ledger';
import type { Feature } from '../feature';
import { HOURLY, watchBackups, watchDisk, watchLedger } from './storage';

const OLDEST_LEVEL_SERVED = 1;

export const upkeep: Feature = (host) => {
  const { serve, every, db, settings } = host;

  serve(routes.health, async () => {
    const { epoch } = await readInstallation(db);
    const troubles = host.troubles.list();
    return {
      // Phones stop syncing at any other status.
      status: 'ok' as const,
      epoch,
      apiLevels: { oldest: OLDEST_LEVEL_SERVED, newest: API_LEVEL },
      ...(troubles.length > 0 && { troubles, operatorContact: settings.operatorContact }),
    };
  });

  watchBackups(host);
  watchLedger(host);
  watchDisk(host);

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
