import { BackgroundTaskStatus, getStatusAsync, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { nativeBackgroundScheduler } from '../../src/native/nativeBackgroundScheduler';

jest.mock('expo-background-task');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(getStatusAsync).mockResolvedValue(BackgroundTaskStatus.Available);
});

it('defines the task synchronously', () => {
  nativeBackgroundScheduler.registerTask(jest.fn());

  expect(defineTask).toHaveBeenCalledWith('sync-surveys', expect.any(Function));
});

it('schedules the task at the minimum interval', async () => {
  nativeBackgroundScheduler.registerTask(jest.fn());
  await flushPromises();

  expect(registerTaskAsync).toHaveBeenCalledWith('sync-surveys', { minimumInterval: 15 });
});

it('schedules nothing where background tasks are restricted', async () => {
  jest.mocked(getStatusAsync).mockResolvedValue(BackgroundTaskStatus.Restricted);

  nativeBackgroundScheduler.registerTask(jest.fn());
  await flushPromises();

  expect(registerTaskAsync).not.toHaveBeenCalled();
});
