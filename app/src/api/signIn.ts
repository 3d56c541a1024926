import { routes } from '@sunday-school/core';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import { openSignInWindow, returnAddress } from '../device/signInWindow';
import { currentLanguage } from '../i18n';
import { API_ROOT, call, type Output } from './client';

const base64url = (base64: string): string =>
  base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');

/** The authorization-code flow with PKCE. Undefined where the user closed the page. */
export async function signInOnServerPage(): Promise<Output<'signIn'> | undefined> {
  const codeVerifier = randomUUID() + randomUUID();
  const state = randomUUID();
  const challenge = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  const query = new URLSearchParams({
    redirect_uri: returnAddress(),
    code_challenge: base64url(challenge),
    state,
    lang: currentLanguage(),
  });
  const returned = await openSignInWindow(
    `${API_ROOT}${routes.showSignInPage.path}?${query.toString()}`,
    call('health'),
  );
  if (!returned) return undefined;
  const answer = new URLSearchParams(returned.split(/[?#]/)[1]);
  if (answer.get('state') !== state) throw new Error('The sign-in page answered another request');
  return call('signIn', { body: { code: answer.get('code') ?? '', codeVerifier } });
}
