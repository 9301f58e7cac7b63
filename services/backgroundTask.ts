import { minutesInHour } from 'date-fns/constants';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const REFRESH_TASK_ID = 'refresh-releases';
const MIN_INTERVAL_MINUTES = 12 * minutesInHour;

/** Call this from the entry module: the system runs the task without mounting a component. */
export async function registerBackgroundTask(runTask: () => Promise<void>): Promise<void> {
  defineTask(REFRESH_TASK_ID, () =>
    runTask().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed
    )
  );
  await registerTaskAsync(REFRESH_TASK_ID, { minimumInterval: MIN_INTERVAL_MINUTES });
}
