// These concern the page that the web build lives in. A phone has none.

export function keepAppOffline(_onNewRelease: (reload: () => void) => void): void {}

export function describePage(_language: string, _isDark: boolean): void {}

export function namePage(_name: string): void {}

export function askBeforeClosing(): () => void {
  return () => undefined;
}
