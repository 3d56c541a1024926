import { APP_SCHEME, SIGNED_IN_PATH } from '@sunday-school/core';
import { isRunningInExpoGo } from 'expo';
import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

export function returnAddress(): string {
  return isRunningInExpoGo() ? createURL(SIGNED_IN_PATH) : `${APP_SCHEME}://${SIGNED_IN_PATH}`;
}

/** Gives the address that the page returned to. Without one, it may still arrive as a link. */
export async function openSignInPage(url: string): Promise<string | undefined> {
  const result = await openAuthSessionAsync(url, returnAddress());
  return result.type === 'success' ? result.url : undefined;
}

/** The address to come back to. A phone's app stays where it is. */
export const openedAddress = (): string | undefined => undefined;

export function restoreAddress(_address: string | undefined): void {}
