import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import type { Me } from '@sunday-school/core';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { keepAppOffline } from '../device/page';
import { AccountContext } from '../hooks/useAccount';
import { useRead } from '../hooks/useRead';
import { useToday } from '../hooks/useToday';
import { translate } from '../i18n';
import { askToKeepStorage } from '../state/browserStorage';
import { UNKNOWN_STANDING } from '../state/cache';
import { flash } from '../state/prompts';
import { useSession, type Session } from '../state/session';
import { setSchoolRegion } from '../utils/schoolRegion';
import type { Stage } from './linking';
import { StageStack } from './StageStack';
import { useIncomingLinks } from './useIncomingLinks';
import { useRestoreNews } from './useRestoreNews';
import { useSchoolLink } from './useSchoolLink';

function stageOf(me: Me | undefined): Stage {
  if (!me) return 'Connecting';
  if (!me.membership) return 'SchoolChoice';
  return me.membership.status === 'active' ? 'Home' : 'Waiting';
}

function SignedIn({ session, fromStart }: { session: Session; fromStart: boolean }): ReactElement {
  const { data: me } = useRead('getMe');
  const stage = stageOf(me);
  const school = me?.school && 'timeZone' in me.school ? me.school : undefined;
  // Not in an effect, since the screens below word their times and amounts in this same render.
  setSchoolRegion(school);
  const today = useToday();
  const account = useMemo(() => ({ session, me, today }), [session, me, today]);

  useSchoolLink(session, stage === 'Home');
  useRestoreNews(session, me);
  useEffect(() => {
    if (stage === 'Home') void askToKeepStorage();
  }, [stage]);

  return (
    <AccountContext value={account}>
      <StageStack stage={stage} role={me?.membership?.role} fromStart={fromStart} />
    </AccountContext>
  );
}

/** Each standing has screens of its own. Only the first opens at the address that the app was given. */
function ByStanding({
  session,
  fromStart,
}: {
  session: Session;
  fromStart: boolean;
}): ReactElement {
  const { standing, client } = session.cache;
  const first = useRef<QueryClient>(null);
  if (standing !== UNKNOWN_STANDING) first.current ??= client;
  const isLater = !!first.current && first.current !== client;
  return (
    <QueryClientProvider key={standing} client={client}>
      <SignedIn session={session} fromStart={fromStart || isLater} />
    </QueryClientProvider>
  );
}

/** Chooses the screens by who the user is. */
export function Shell({ fromStart }: { fromStart: boolean }): ReactElement {
  const session = useSession((state) => state.session);
  useIncomingLinks();
  useEffect(() => {
    keepAppOffline((reload) =>
      flash(translate('common.newRelease'), { tone: 'primary', stays: true, onPress: reload }),
    );
  }, []);

  if (!session) return <StageStack stage="SignIn" />;
  return <ByStanding key={session.token} session={session} fromStart={fromStart} />;
}
