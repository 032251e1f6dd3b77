import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { registerBackgroundTask } from './background-task';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

describe('registerBackgroundTask', () => {
  it('registers the task that it defines, at the shortest interval that Android allows', async () => {
    await registerBackgroundTask(jest.fn());

    const [taskName] = defineTask.mock.lastCall;
    expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 15 });
  });

  it.each([
    ['success', () => Promise.resolve()],
    ['failed', () => Promise.reject(new Error('Storage unavailable'))],
  ])('reports the result %s to the system', async (expectedResult, runTask) => {
    await registerBackgroundTask(runTask);

    const [, executeTask] = defineTask.mock.lastCall;
    expect(await executeTask()).toBe(expectedResult);
  });
});
