import { useEffect } from 'react';
import { useInvitation } from '../state/invitation';
import { createsSchool } from '../utils/links';
import { useAccount } from './useAccount';
import { useStackNavigation } from './useStackNavigation';

/** Goes on to the form that the opened link is for, unless a request is waiting. */
export function useOpenInvitation(): void {
  const navigation = useStackNavigation();
  const code = useInvitation((invitation) => invitation.code);
  const isFree = useAccount().me?.membership?.status !== 'pending';
  useEffect(() => {
    if (!code || !isFree) return;
    if (createsSchool(code)) navigation.navigate('CreateSchool', { link: code });
    else navigation.navigate('JoinSchool');
  }, [code, isFree, navigation]);
}
