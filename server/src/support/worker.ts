import { fileURLToPath } from 'node:url';
import { LIMITS } from '@sunday-school/core';
import workerpool, { type Pool } from 'workerpool';
import { lanes } from './thread';

/*
 * Workers are processes. A thread that runs out of memory inside one large allocation takes the
 * whole server with it, and one that ends does not give all of its memory back.
 */

/** `cli/worker.ts` lists them. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Tasks {}

/** A task was stopped at its cap on memory or time. */
export class Overrun extends Error {}

export interface Terms {
  /** The tasks of one owner, such as a school, run one at a time, which leaves a worker for others. */
  owner: string;
  /** Counted from when a worker takes the task. */
  seconds: number;
  /** Until this aborts, the worker stays a little while for a next task. */
  warmUntil?: AbortSignal;
}

const MOST_WORKERS = 2;
const WARM_MS = 10_000;

// The build puts this module in a folder beside the worker's script.
const [SCRIPT, LOADER] = import.meta.url.endsWith('.ts')
  ? ['../cli/worker.ts', ['--import=tsx']]
  : ['../worker.js', []];
const beside = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

let pool: Pool | undefined;
let cooling: NodeJS.Timeout | undefined;
const owners = lanes<string>();

function stopIfIdle(): void {
  clearTimeout(cooling);
  if (!owners.isIdle()) return;
  void pool?.terminate().catch(() => undefined);
  pool = undefined;
}

async function run(task: string, input: unknown[], seconds: number): Promise<unknown> {
  pool ??= workerpool.pool(beside(SCRIPT), {
    workerType: 'process',
    maxWorkers: MOST_WORKERS,
    forkOpts: {
      serialization: 'advanced',
      execArgv: [...LOADER, `--max-old-space-size=${LIMITS.workerMegabytes}`],
    },
  });
  try {
    return await pool.exec(task, input).timeout(seconds * 1000);
  } catch (error) {
    // V8 aborts at its cap, which Windows reports as 134, and the system kills at its own.
    const isOutOfMemory = /Code: `(SIGABRT|SIGTRAP|SIGKILL|134)`/.test((error as Error).message);
    if (isOutOfMemory) throw new Overrun(`${task} ran out of memory`);
    if (error instanceof workerpool.Promise.TimeoutError)
      throw new Overrun(`${task} took more than ${seconds} s`);
    throw error;
  }
}

/**
 * Runs a task away from the server's thread. Its input and result are copied, so they must be plain
 * data. What it throws arrives as a plain `Error` with the same fields.
 */
export async function inWorker<Name extends keyof Tasks>(
  task: Name,
  input: Parameters<Tasks[Name]>,
  { owner, seconds, warmUntil }: Terms,
): Promise<Awaited<ReturnType<Tasks[Name]>>> {
  const result = owners.run(owner, () => run(task, input, seconds));
  try {
    return (await result) as Awaited<ReturnType<Tasks[Name]>>;
  } finally {
    if (!warmUntil || warmUntil.aborted) stopIfIdle();
    else {
      clearTimeout(cooling);
      cooling = setTimeout(stopIfIdle, WARM_MS);
      warmUntil.addEventListener('abort', stopIfIdle);
    }
  }
}
