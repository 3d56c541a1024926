import { MINUTE } from '@sunday-school/core';
import { Cron } from 'croner';
import type { FastifyBaseLogger } from 'fastify';
import { loggable } from './errors';

export interface Jobs {
  add(pattern: string, name: string, job: (now: number) => Promise<unknown>): void;
  /** Runs each job now, and then on its pattern. */
  start(): void;
  /** Runs one job to its end, unless it is running already. */
  run(name: string): Promise<void>;
  /** Starts no more, and waits for those under way. */
  stop(): Promise<void>;
}

const CLOCK_CHECK_MS = 500;

export function createJobs(
  clock: () => number,
  log: FastifyBaseLogger,
  onFailure: (error: unknown) => void,
): Jobs {
  const jobs = new Map<string, { pattern: string; job: (now: number) => Promise<unknown> }>();
  const running = new Map<string, Promise<void>>();
  const failing = new Set<string>();
  const timers: Cron[] = [];
  let clockCheck: NodeJS.Timeout | undefined;

  async function attempt(name: string): Promise<void> {
    try {
      await jobs.get(name)?.job(clock());
      failing.delete(name);
    } catch (error) {
      // Some jobs run each second, so a run of failures is logged once.
      if (!failing.has(name)) log.error({ job: name, error: loggable(error) }, 'A job failed');
      failing.add(name);
      onFailure(error);
    }
  }

  function run(name: string): Promise<void> {
    const work = running.get(name) ?? attempt(name).finally(() => running.delete(name));
    running.set(name, work);
    return work;
  }

  function schedule(): void {
    for (const timer of timers.splice(0)) timer.stop();
    for (const [name, { pattern }] of jobs) {
      timers.push(new Cron(pattern, () => run(name)));
      void run(name);
    }
  }

  return {
    add: (pattern, name, job) => void jobs.set(name, { pattern, job }),
    run,
    start() {
      schedule();
      // A timer waits for a date, which is a year away once a clock that was a year ahead is corrected.
      let last = Date.now();
      clockCheck = setInterval(() => {
        const step = Date.now() - last;
        last += step;
        if (step < 0 || step > MINUTE) schedule();
      }, CLOCK_CHECK_MS);
    },
    async stop() {
      clearInterval(clockCheck);
      for (const timer of timers) timer.stop();
      await Promise.all(running.values());
    },
  };
}
