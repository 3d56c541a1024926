const CHECK_EVERY_MS = 60 * 60_000;

/** Stores the app for starts without a network, and says when a new release is ready. */
export function keepAppOffline(onNewRelease: (reload: () => void) => void): void {
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  if (__DEV__ || !workers) return;
  let controlled = workers.controller !== null;
  workers.addEventListener('controllerchange', () => {
    if (controlled) onNewRelease(() => window.location.reload());
    controlled = true;
  });
  const check = (): void =>
    void workers
      .register('/sw.js')
      .then((worker) => worker.update())
      .catch(() => undefined);
  // The first screen comes before all that is stored behind it.
  if (document.readyState === 'complete') check();
  else window.addEventListener('load', check);
  setInterval(check, CHECK_EVERY_MS);
  document.addEventListener('visibilitychange', () => document.hidden || check());
}

export function describePage(language: string, isDark: boolean): void {
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = isDark ? 'dark' : 'light';
}

export function namePage(name: string): void {
  document.title = name;
}

/** Has the browser ask before the page is closed or reloaded. Returns how to stop. */
export function askBeforeClosing(): () => void {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
