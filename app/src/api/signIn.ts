import { addresses } from '@sunday-school/core';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import { currentLanguage, translate } from '../i18n';
import { call, urlOf, type Output } from './client';
import { Failure } from './failure';

/* The authorization-code flow with PKCE. */

/** What must be kept while the user is on the server's sign-in page. */
export interface Attempt {
  server: string;
  state: string;
  codeVerifier: string;
}

const base64url = (base64: string): string =>
  base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');

export const newAttempt = (server: string): Attempt => ({
  server,
  state: randomUUID(),
  codeVerifier: randomUUID() + randomUUID(),
});

export async function signInPageFor(
  { server, state, codeVerifier }: Attempt,
  returnAddress: string,
): Promise<string> {
  const challenge = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  const query = new URLSearchParams({
    redirect_uri: returnAddress,
    code_challenge: base64url(challenge),
    state,
    lang: currentLanguage(),
  });
  return `${urlOf(server, addresses.showSignInPage)}?${query.toString()}`;
}

/** Trades the code that the page returned for a token. Another server's code is sent nowhere. */
export async function redeem(
  { server, codeVerifier }: Attempt,
  answer: URLSearchParams,
): Promise<Output<'signIn'>> {
  if (answer.get('iss') !== server) {
    throw new Failure('refused', { code: 'otherIssuer', message: translate('access.otherIssuer') });
  }
  const body = { code: answer.get('code') ?? '', codeVerifier };
  return call('signIn', { body }, { caller: { server } });
}
