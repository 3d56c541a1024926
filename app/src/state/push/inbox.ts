import { call } from '../../api/client';
import { readJson, writeJson } from '../../kv';
import { lock } from '../../kv/sharing';
import type { PushGateway, PushMessage } from '../../types/push';

export const inboxPrefix = (account: string): string => `inbox:${account}`;

export interface ServerGateway extends PushGateway {
  /** Asks the server what is new, and hands each message to the handlers, once on this phone. */
  check(options: { live: boolean }): Promise<void>;
}

/** The real gateway. There is no push vendor: tokens go to our server, and messages come from it. */
export function serverGateway(account: string): ServerGateway {
  const handlers = new Set<(message: PushMessage) => unknown>();
  const key = inboxPrefix(account);
  return {
    register: async (token, platform) =>
      void (await call('registerDevice', { body: { token, platform } })),
    unregister: async () => void (await call('unregisterDevice')),
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    check: ({ live }) =>
      lock(key, async () => {
        const after = await readJson<number>(key);
        const { position, messages } = await call('getInbox', { query: { after } });
        // The user left meanwhile, or their role changed. The messages wait for the next listener.
        if (handlers.size === 0) return;
        if (position !== after) await writeJson(key, position);
        // The system showed the relay's copy only if the app was closed when it came.
        for (const message of messages.filter(({ relayed }) => live || !relayed)) {
          for (const handler of handlers) await handler(message);
        }
      }),
  };
}
