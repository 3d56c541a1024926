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

export function createJobs(clock: () => number, log: FastifyBaseLogger): Jobs {
  const jobs = new Map<string, { pattern: string; job: (now: number) => Promise<unknown> }>();
  const running = new Map<string, Promise<void>>();
  const failing = new Set<string>();
  const timers: Cron[] = [];

  async function attempt(name: string): Promise<void> {
    try {
      await jobs.get(name)?.job(clock());
      failing.delete(name);
    } catch (error) {
      // Some jobs run each second, so a run of failures is logged once.
      if (!failing.has(name)) log.error({ job: name, error: loggable(error) }, 'A job failed');
      failing.add(name);
    }
  }

  function run(name: string): Promise<void> {
    const work = running.get(name) ?? attempt(name).finally(() => running.delete(name));
    running.set(name, work);
    return work;
  }

  return {
    add: (pattern, name, job) => void jobs.set(name, { pattern, job }),
    run,
    start() {
      for (const [name, { pattern }] of jobs) {
        timers.push(new Cron(pattern, () => run(name)));
        void run(name);
      }
    },
    async stop() {
      for (const timer of timers) timer.stop();
      await Promise.all(running.values());
    },
  };
}
