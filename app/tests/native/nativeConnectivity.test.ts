import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createNativeConnectivity } from '../../src/native/nativeConnectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const netInfo = jest.mocked(NetInfo);
const WIFI = { type: 'wifi', isConnected: true } as NetInfoState;
const OFFLINE = { type: 'none', isConnected: false } as NetInfoState;
const UNKNOWN = { type: 'unknown', isConnected: null } as NetInfoState;
const CELLULAR = { type: 'cellular', isConnected: true } as NetInfoState;

function collectNotifications(states: NetInfoState[]) {
  const notifications: boolean[] = [];
  createNativeConnectivity().addListener((isOnline) => notifications.push(isOnline));
  const [emitState] = netInfo.addEventListener.mock.lastCall!;
  states.forEach((state) => emitState(state));
  return notifications;
}

beforeEach(() => jest.clearAllMocks());

it('disables the reachability request', () => {
  createNativeConnectivity();

  expect(netInfo.configure.mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it.each([
  { state: WIFI, expected: true },
  { state: UNKNOWN, expected: true },
  { state: OFFLINE, expected: false },
])('reports isOnline $expected for connection type $state.type', async ({ state, expected }) => {
  netInfo.refresh.mockResolvedValue(state);

  expect(await createNativeConnectivity().isOnline()).toBe(expected);
});

it('shares one refresh between concurrent calls', async () => {
  netInfo.refresh.mockResolvedValue(WIFI);
  const connectivity = createNativeConnectivity();

  await Promise.all([connectivity.isOnline(), connectivity.isOnline()]);

  expect(netInfo.refresh).toHaveBeenCalledTimes(1);
});

it('reads the state again on a later call', async () => {
  netInfo.refresh.mockResolvedValueOnce(OFFLINE).mockResolvedValueOnce(WIFI);
  const connectivity = createNativeConnectivity();
  await connectivity.isOnline();

  expect(await connectivity.isOnline()).toBe(true);
});

it('notifies of a disconnection and a reconnection', () => {
  expect(collectNotifications([WIFI, OFFLINE, WIFI])).toEqual([false, true]);
});

it('notifies of a change from Wi-Fi to cellular', () => {
  expect(collectNotifications([WIFI, CELLULAR])).toEqual([true]);
});

it('ignores the initial state and its repetitions', () => {
  expect(collectNotifications([WIFI, WIFI])).toEqual([]);
});
