import { AppState, type AppStateStatus } from 'react-native';
import { nativeAppLifecycle } from '../../src/native/nativeAppLifecycle';

function collectNotifications(states: AppStateStatus[]) {
  const notifications: boolean[] = [];
  nativeAppLifecycle.addListener((isForeground) => notifications.push(isForeground));
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  states.forEach((state) => emitState(state));
  return notifications;
}

it('notifies once of leaving the app and once of returning', () => {
  expect(collectNotifications(['inactive', 'background', 'active'])).toEqual([false, true]);
});

it('ignores a system dialog over the app', () => {
  expect(collectNotifications(['inactive', 'active'])).toEqual([]);
});
