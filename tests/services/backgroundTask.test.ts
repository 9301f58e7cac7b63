import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { registerBackgroundTask } from '@/services/backgroundTask';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

function runDefinedTask() {
  return jest.mocked(defineTask).mock.lastCall![1]({} as never);
}

test('registers the task that it defines, for every 12 hours', async () => {
  await registerBackgroundTask(async () => {});

  const [taskName] = jest.mocked(defineTask).mock.lastCall!;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 720 });
});

test('reports a completed run', async () => {
  await registerBackgroundTask(async () => {});

  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Success);
});

test('reports a failed run', async () => {
  await registerBackgroundTask(() => Promise.reject(new Error('GET /schedule failed.')));

  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Failed);
});
