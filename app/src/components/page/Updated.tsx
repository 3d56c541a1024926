import { hashKey, notifyManager, useQueryClient } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore, type ReactElement } from 'react';
import { useAccount } from '../../hooks/useAccount';
import type { Reading } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { useContact } from '../../state/contact';
import { showMoment } from '../../utils/dates';
import { Txt } from '../UI';

/** When an answer was fetched. It watches the cache itself, so a fetch renders only this line. */
export function Updated({ of }: { of: Reading<unknown> }): ReactElement | null {
  const t = useText();
  const { today } = useAccount();
  const cache = useQueryClient().getQueryCache();
  const clockError = useContact((contact) => contact.clockError);
  const hash = hashKey(of.queryKey ?? []);
  const at = useSyncExternalStore(
    useCallback((onChange) => cache.subscribe(notifyManager.batchCalls(onChange)), [cache]),
    () => cache.get(hash)?.state.dataUpdatedAt,
  );
  if (!at) return null;
  return (
    <Txt kind="caption" centred>
      {t('common.updated', { time: showMoment(at - clockError, today) })}
    </Txt>
  );
}
