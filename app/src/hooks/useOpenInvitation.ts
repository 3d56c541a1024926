import { useEffect } from 'react';
import { useInvitation } from '../state/invitation';
import { createsSchool } from '../utils/links';
import { useAccount } from './useAccount';
import { useGo } from './useGo';

/** Goes on to the form that the opened link is for, unless a request is waiting. */
export function useOpenInvitation(): void {
  const go = useGo();
  const code = useInvitation((invitation) => invitation.code);
  const isFree = useAccount().me?.membership?.status !== 'pending';
  useEffect(() => {
    if (!code || !isFree) return;
    if (createsSchool(code)) go.navigate('CreateSchool', { link: code });
    else go.navigate('JoinSchool');
  }, [code, isFree, go]);
}
