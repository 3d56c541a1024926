import { SIGNED_IN_PATH } from '@sunday-school/core';
import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser';

export function returnAddress(): string {
  return `${window.location.origin}/${SIGNED_IN_PATH}`;
}

export async function openSignInWindow(
  url: string,
  serverUp: Promise<unknown>,
): Promise<string | undefined> {
  // A browser opens a window only right after a tap, so this cannot wait for the server first.
  const opened = openAuthSessionAsync(url, returnAddress());
  try {
    const result = await Promise.race([opened, serverUp.then(() => opened)]);
    return result.type === 'success' ? result.url : undefined;
  } catch (error) {
    dismissAuthSession();
    // The library can close its window only once it has finished opening it.
    setTimeout(dismissAuthSession, 200);
    throw error;
  }
}
