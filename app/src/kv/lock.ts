export type Lock = <T>(name: string, work: () => Promise<T>) => Promise<T>;

/** Locks within one process: work under the same name takes turns. */
export function createLock(): Lock {
  const tails = new Map<string, Promise<unknown>>();
  return (name, work) => {
    const result = (tails.get(name) ?? Promise.resolve()).then(work);
    tails.set(
      name,
      result.catch(() => undefined),
    );
    return result;
  };
}
