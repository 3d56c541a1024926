/** Runs a job until it works, resting longer after each failure. */
export interface Retrying {
  /** Tries now. During a try, it asks for one more after it. */
  nudge(): void;
  stop(): void;
}

const FIRST_REST_MS = 1_000;
const LONGEST_REST_MS = 60_000;

/** Runs something later. Returns how to call that off. */
export type After = (milliseconds: number, run: () => void) => () => void;

export const afterTimeout: After = (milliseconds, run) => {
  const timer = setTimeout(run, milliseconds);
  return () => clearTimeout(timer);
};

export function keepTrying(
  attempt: () => Promise<boolean>,
  { longestRest = LONGEST_REST_MS, after = afterTimeout } = {},
): Retrying {
  let endRest: (() => void) | undefined;
  let failures = 0;
  let busy = false;
  let again = false;
  let stopped = false;

  async function run(): Promise<void> {
    endRest?.();
    if (stopped) return;
    if (busy) return void (again = true);
    [busy, again] = [true, false];
    const worked = await attempt().catch(() => false);
    busy = false;
    failures = worked ? 0 : failures + 1;
    if (again) return run();
    // The spread keeps a congregation's phones from all coming back in the same second.
    const rest =
      Math.min(longestRest, FIRST_REST_MS * 2 ** (failures - 1)) * (0.8 + 0.2 * Math.random());
    if (!worked && !stopped) endRest = after(rest, () => void run());
  }

  return {
    nudge: () => void run(),
    stop() {
      stopped = true;
      endRest?.();
    },
  };
}
