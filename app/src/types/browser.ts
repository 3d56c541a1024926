export interface HostBrowser {
  /** Safari, and every browser on an iPhone or an iPad. */
  isWebKit: boolean;
  /** It runs from the home screen. */
  isInstalled: boolean;
  /** It looks like a phone's, where the phone app may be installed. */
  isHandheld: boolean;
  /** Asks it never to clear this site's storage by itself, and gives its answer. */
  keepStorage(): Promise<boolean>;
  /** Hands over the browser's own way to install the app, when it offers one. It works once. */
  onInstallable(listener: (install: () => Promise<boolean>) => void): void;
}
