// The script of a worker process. The server calls its tasks through `support/worker.ts`.
import workerpool from 'workerpool';

/** A worker loads only the code of the tasks that it is given. */
const loaded =
  <Input extends unknown[], Result>(load: () => Promise<(...input: Input) => Result>) =>
  async (...input: Input): Promise<Awaited<Result>> =>
    await (
      await load()
    )(...input);

const TASKS = {
  prepareImport: loaded(async () => (await import('../features/peopleFile/prepare')).prepareImport),
  copyChecked: loaded(async () => (await import('../db/copy')).copyChecked),
  isSound: loaded(async () => (await import('../db/copy')).isSound),
};

type Listed = typeof TASKS;
declare module '../support/worker' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface Tasks extends Listed {}
}

workerpool.worker(TASKS);
