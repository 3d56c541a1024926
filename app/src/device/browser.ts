import type { HostBrowser } from '../types/browser';

/** The browser that the web build runs in. A phone build has none. */
export const browser: HostBrowser | undefined = undefined;
