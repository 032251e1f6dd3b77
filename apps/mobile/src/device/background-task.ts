import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'flush-outbox';
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it while the entry module loads: the system may start the app without any screen. */
export function registerBackgroundTask(runTask: () => Promise<void>): Promise<void> {
  defineTask(TASK_NAME, () =>
    runTask().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
