import { APP_SCHEME, SIGNED_IN_PATH } from '@sunday-school/core';
import { isRunningInExpoGo } from 'expo';
import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

export function returnAddress(): string {
  return isRunningInExpoGo() ? createURL(SIGNED_IN_PATH) : `${APP_SCHEME}://${SIGNED_IN_PATH}`;
}

/** The address that the page returned to; undefined where the user closed it. Throws if `serverUp` does. */
export async function openSignInWindow(
  url: string,
  serverUp: Promise<unknown>,
): Promise<string | undefined> {
  // Android cannot close the browser again, so it opens only once the server has answered.
  await serverUp;
  const result = await openAuthSessionAsync(url, returnAddress());
  return result.type === 'success' ? result.url : undefined;
}
