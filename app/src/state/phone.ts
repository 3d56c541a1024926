import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { call, type Caller } from '../api/client';
import { translate } from '../i18n';
import { storage } from '../kv';
import { lock } from '../kv/sharing';
import { inForeground, onBetterChance, trueNow } from './contact';
import type { Parts } from './parts';
import { afterTimeout } from './retrying';

/** This phone's own storage, network and clock, for one account. */
export function partsOf({ account, ...caller }: Caller & { account: string }): Parts {
  return {
    account,
    storage,
    lock,
    call: (name, input, options) => call(name, input, { ...options, caller }),
    forbiddenText: () => translate('refusal.forbidden'),
    newId: randomUUID,
    now: () => Date.now(),
    serverNow: trueNow,
    after: afterTimeout,
    inForeground,
    onBetterChance,
    onLeaving(listener) {
      const leaving = AppState.addEventListener(
        'change',
        (state) => state === 'background' && listener(),
      );
      return () => leaving.remove();
    },
  };
}
