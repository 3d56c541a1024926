import { SIGNED_IN_PATH } from '@sunday-school/core';
import { SILENCE_MS } from '../constants/patience';

export function returnAddress(): string {
  return `${window.location.origin}/${SIGNED_IN_PATH}`;
}

/**
 * Sends this very page there, since Safari blocks a second window. The answer comes as the address of
 * the next start, so this settles only if the user comes back without one, or the page does not load.
 */
export function openSignInPage(url: string): Promise<string | undefined> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      window.stop();
      reject(new Error('The sign-in page did not load'));
    }, SILENCE_MS);
    window.addEventListener('pagehide', () => clearTimeout(timer), { once: true });
    window.addEventListener('pageshow', ({ persisted }) => persisted && resolve(undefined));
    window.location.assign(url);
  });
}

export const openedAddress = (): string | undefined => window.location.href;

export function restoreAddress(address: string | undefined): void {
  window.history.replaceState(null, '', address ?? '/');
}
