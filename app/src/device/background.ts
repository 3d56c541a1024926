import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'catch-up';
/** The least that Android allows. Both systems may wait much longer. */
const MINUTES = 15;

/** Asks the system to run `work` now and then while the app is closed. Call it at the top level. */
export function defineBackgroundWork(work: () => Promise<void>): void {
  defineTask(TASK, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  // The user or the system may forbid it. The app then catches up when it is opened.
  registerTaskAsync(TASK, { minimumInterval: MINUTES }).catch(() => undefined);
}
