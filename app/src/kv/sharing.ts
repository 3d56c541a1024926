import { createLock } from './lock';

export const lock = createLock();

/** Tells of keys that another copy of the app changed. A phone runs only one. */
export function onOutsideChange(_listener: (key: string) => void): () => void {
  return () => undefined;
}
