import type { Lock } from './lock';

/** Tabs share one storage, so they share the locks too. */
export const lock: Lock = async (name, work) => navigator.locks.request(name, work);

export function onOutsideChange(listener: (key: string) => void): () => void {
  const hear = ({ key }: StorageEvent): void => void (key && listener(key));
  window.addEventListener('storage', hear);
  return () => window.removeEventListener('storage', hear);
}
