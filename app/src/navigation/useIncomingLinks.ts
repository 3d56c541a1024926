import { addEventListener, getLinkingURL } from 'expo-linking';
import { useEffect, useState } from 'react';
import { reportError } from '../device/crashReports';
import { translate as t } from '../i18n';
import { acceptInvitation } from '../state/invitation';
import { confirm } from '../state/prompts';
import { finishSignIn, isSignInAnswer } from '../state/signIn';
import { codeIn, readInvitation } from '../utils/links';

async function follow(url: string | null): Promise<unknown> {
  if (url && isSignInAnswer(url)) return finishSignIn(url);
  if (!url || !codeIn(url)) return undefined;
  const invitation = readInvitation(url);
  return typeof invitation === 'string'
    ? confirm({ title: t('access.badLink'), message: t(`access.${invitation}`) })
    : acceptInvitation(invitation);
}

/** Follows the link that started the app, and later ones: invitations, and answers of the sign-in page. */
export function useIncomingLinks(): void {
  // It is read before the navigator can rewrite the browser's address.
  const [first] = useState(getLinkingURL);
  useEffect(() => {
    follow(first).catch(reportError);
    const links = addEventListener('url', ({ url }) => void follow(url).catch(reportError));
    return () => links.remove();
  }, [first]);
}
