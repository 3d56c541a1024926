import { useEffect, useState } from 'react';
import { checkServer } from '../../api/client';
import { onBetterChance } from '../../state/contact';
import { useServer } from '../../state/server';
import { lastEpochAt } from '../../state/session';

/** Whether the server was restored since this phone was last signed in. Undefined until it has been asked. */
export function useWasRestored(server: string): boolean | undefined {
  const epoch = useServer((choice) => choice.epoch);
  const [asked, setAsked] = useState<{ server: string; last?: string }>();
  useEffect(() => {
    async function ask(): Promise<void> {
      const last = await lastEpochAt(server);
      if (last !== undefined) await checkServer(server).catch(() => undefined);
      setAsked({ server, last });
    }
    void ask();
    return onBetterChance(() => void ask());
  }, [server]);
  if (asked?.server !== server) return undefined;
  return asked.last !== undefined && epoch !== undefined && asked.last !== epoch;
}
