import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundScheduler } from '../backgroundScheduler';

// The system stores this name across app updates.
const TASK_NAME = 'amberlane.unsent-data';
const MIN_INTERVAL_MINUTES = 15;

export const backgroundScheduler: BackgroundScheduler = {
  defineTask: (runTask) => defineTask(TASK_NAME, () => runTask().then(() => BackgroundTaskResult.Success)),
  setEnabled: (isEnabled) =>
    isEnabled
      ? registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK_NAME),
};
