import type { Trouble } from '@sunday-school/core';
import type { FastifyBaseLogger } from 'fastify';

const LOG_LINES: Record<Trouble, string> = {
  damage: 'The database is damaged. Stop the server, and restore the newest backup.',
  disk: "The database's disk refuses writes",
  backup: 'The daily backup is failing',
  ledger: 'The ledger in BACKUP_DIR cannot be written',
};

/** What is wrong with this process's storage now. Each new cause, and each cure, is logged. */
export interface Troubles {
  list(): Trouble[];
  report(trouble: Trouble, cause: string): void;
  clear(trouble: Trouble): void;
}

export function createTroubles(log: FastifyBaseLogger): Troubles {
  const causes = new Map<Trouble, string>();
  return {
    list: () => [...causes.keys()].sort(),
    report(trouble, cause) {
      if (causes.get(trouble) !== cause) log.error({ trouble, cause }, LOG_LINES[trouble]);
      causes.set(trouble, cause);
    },
    clear(trouble) {
      if (causes.delete(trouble)) log.info({ trouble }, 'The trouble is over');
    },
  };
}
