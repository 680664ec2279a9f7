import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundScheduler } from '../types/adapters/system';

const TASK_NAME = 'sync-surveys';
const MINIMUM_INTERVAL_MINUTES = 15;

async function scheduleTask(): Promise<void> {
  // The status is Restricted in Expo Go and in the iOS simulator.
  const status = await BackgroundTask.getStatusAsync();
  if (status !== BackgroundTask.BackgroundTaskStatus.Available) return;
  await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}

export const nativeBackgroundScheduler: BackgroundScheduler = {
  registerTask(runTask) {
    defineTask(TASK_NAME, async () => {
      await runTask();
      return BackgroundTask.BackgroundTaskResult.Success;
    });
    scheduleTask().catch((error: unknown) => {
      console.warn(`Cannot schedule background task ${TASK_NAME}`, error);
    });
  },
};
