import type { Me } from '@sunday-school/core';
import { useEffect } from 'react';
import { reportError } from '../device/crashReports';
import { translate as t } from '../i18n';
import { useOutbox } from '../state/outbox';
import { loadLegacy } from '../state/predecessors';
import { confirm } from '../state/prompts';
import type { Session } from '../state/session';

/** After a restore: says that the journal is being sent, and looks for an account that was lost. */
export function useRestoreNews(session: Session, me: Me | undefined): void {
  const count = useOutbox((outbox) => outbox.resent);
  useEffect(() => {
    if (!me || count === 0) return;
    useOutbox.setState({ resent: 0 });
    void confirm({ title: t('sync.restoredTitle'), message: t('sync.resending', { count }) });
  }, [me, count]);
  useEffect(() => {
    if (me?.epoch) loadLegacy(session, me).catch(reportError);
  }, [session, me]);
}
