import { create } from 'zustand';
import { browser } from '../device/browser';

/** Safari clears a site's storage seven days after its last use. This leaves a day to spare. */
export const SAFE_DAYS = 6;

interface BrowserStorage {
  /** Whether the browser will clear it, queue and all, if the app is not opened for a week. */
  expires: boolean;
  /** The browser's own way to install the app. It gives whether the user went ahead. */
  install?(): Promise<boolean>;
}

export const useBrowserStorage = create<BrowserStorage>(() => ({
  expires: !!browser?.isWebKit && !browser.isInstalled,
}));

export function awaitInstallOffer(): void {
  browser?.onInstallable((install) => useBrowserStorage.setState({ install }));
}

/** Firefox puts this to the user, so it waits until they are a member. */
export async function askToKeepStorage(): Promise<void> {
  if (await browser?.keepStorage().catch(() => false))
    useBrowserStorage.setState({ expires: false });
}
