/* All schools share one thread. These keep one school's long work from holding up the others. */

const SLICE_MS = 8;

/** Since when the thread has been held, as far as `yieldThread` has seen. */
let heldSince: number | undefined;

function hold(): void {
  heldSince = performance.now();
  setImmediate(() => (heldSince = undefined));
}

/**
 * Lets other requests run if the thread has been held for some milliseconds, and otherwise costs
 * nothing. Every query does so already, so long work only has to come in short steps.
 */
export async function yieldThread(): Promise<void> {
  if (heldSince === undefined) return hold();
  if (performance.now() - heldSince < SLICE_MS) return;
  heldSince = undefined;
  await new Promise(setImmediate);
  hold();
}

export interface Lanes<Key> {
  run<T>(key: Key, work: () => Promise<T>): Promise<T>;
  isIdle(): boolean;
}

/** Work under one key runs one at a time, in order. */
export function lanes<Key>(): Lanes<Key> {
  const last = new Map<Key, Promise<unknown>>();
  return {
    isIdle: () => last.size === 0,
    run(key, work) {
      const result = (last.get(key) ?? Promise.resolve()).then(work, work);
      last.set(key, result);
      return result.finally(() => last.get(key) === result && last.delete(key));
    },
  };
}
