import type { HostBrowser } from '../types/browser';

interface InstallEvent extends Event {
  prompt(): Promise<{ outcome: 'accepted' | 'dismissed' }>;
}

const { userAgent } = navigator;

export const browser: HostBrowser | undefined = {
  isWebKit: userAgent.includes('AppleWebKit') && !userAgent.includes('Chrome/'),
  isInstalled: matchMedia('(display-mode: standalone)').matches,
  isHandheld: matchMedia('(pointer: coarse), (max-width: 600px)').matches,
  keepStorage: async () => (await navigator.storage?.persist?.()) ?? false,
  onInstallable(listener) {
    window.addEventListener('beforeinstallprompt', (event) => {
      event.preventDefault();
      listener(async () => (await (event as InstallEvent).prompt()).outcome === 'accepted');
    });
  },
};
