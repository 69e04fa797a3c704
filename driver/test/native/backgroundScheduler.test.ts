import { expect, it, jest } from '@jest/globals';
import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { backgroundScheduler } from '../../src/adapters/native/backgroundScheduler';

jest.mock('expo-background-task');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

function defineTask() {
  backgroundScheduler.defineTask(async () => {});
  return jest.mocked(TaskManager.defineTask).mock.lastCall?.[0];
}

it('registers the defined task with the shortest interval', async () => {
  const taskName = defineTask();

  await backgroundScheduler.setEnabled(true);

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

it('unregisters the defined task', async () => {
  const taskName = defineTask();

  await backgroundScheduler.setEnabled(false);

  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});
