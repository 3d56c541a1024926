import { QueryClientProvider } from '@tanstack/react-query';
import type { Me } from '@sunday-school/core';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { keepAppOffline } from '../device/page';
import { AccountContext } from '../hooks/useAccount';
import { useRead } from '../hooks/useRead';
import { useToday } from '../hooks/useToday';
import { translate } from '../i18n';
import { askToKeepStorage } from '../state/browserStorage';
import { flash } from '../state/prompts';
import { useSession, type Session } from '../state/session';
import { setSchoolRegion } from '../utils/schoolRegion';
import type { Stage } from './linking';
import { StageStack } from './StageStack';
import { useIncomingLinks } from './useIncomingLinks';
import { standingOf, useSchoolLink } from './useSchoolLink';

function stageOf(me: Me | undefined): Stage {
  if (!me) return 'Connecting';
  if (!me.membership) return 'SchoolChoice';
  return me.membership.status === 'active' ? 'Home' : 'Waiting';
}

function SignedIn({ session, fromStart }: { session: Session; fromStart: boolean }): ReactElement {
  const { data: me } = useRead('getMe');
  const stage = stageOf(me);
  const standing = standingOf(me?.membership);
  const school = me?.school && 'timeZone' in me.school ? me.school : undefined;
  // Not in an effect, since the screens below word their times and amounts in this same render.
  setSchoolRegion(school);
  const today = useToday();
  const account = useMemo(() => ({ session, me, today }), [session, me, today]);

  // With a new standing, the phone drops all that it held of the school.
  const known = useRef(me && standing);
  const changed = !!me && !!known.current && known.current !== standing;
  useEffect(() => {
    if (changed) session.cache.forget(([name]) => name !== 'getMe');
    if (me) known.current = standing;
  });
  useSchoolLink(session, standing, stage === 'Home');
  useEffect(() => {
    if (stage === 'Home') void askToKeepStorage();
  }, [stage]);

  const role = me?.membership?.role;
  return (
    <AccountContext value={account}>
      <StageStack
        key={`${stage} ${role} ${me?.membership?.id}`}
        stage={stage}
        role={role}
        fromStart={fromStart || changed}
      />
    </AccountContext>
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
  return (
    <QueryClientProvider key={session.token} client={session.cache.client}>
      <SignedIn session={session} fromStart={fromStart} />
    </QueryClientProvider>
  );
}
