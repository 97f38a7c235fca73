import NetInfo from '@react-native-community/netinfo';
import { NativeNetworkMonitor } from './network-monitor';

jest.mock('@react-native-community/netinfo', () => ({
  __esModule: true,
  default: { configure: jest.fn(), addEventListener: jest.fn() },
  NetInfoStateType: { wifi: 'wifi', ethernet: 'ethernet' },
}));

function createMonitor() {
  const states = [];
  new NativeNetworkMonitor('https://api.example.com').subscribe(state => states.push(state));
  const [configuration] = NetInfo.configure.mock.lastCall;
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  return { states, configuration, emitState };
}

test("checks the app's own server on both platforms", () => {
  const { configuration } = createMonitor();

  expect(configuration).toMatchObject({
    reachabilityUrl: 'https://api.example.com/health',
    useNativeReachability: false,
  });
});

test.each([
  [200, true],
  [503, false],
])('takes status %i as reachable: %s', async (status, expected) => {
  const { configuration } = createMonitor();

  expect(await configuration.reachabilityTest({ status })).toBe(expected);
});

test.each([
  ['wifi', true, null, { isOnline: true, isWifi: true }],
  ['ethernet', true, true, { isOnline: true, isWifi: true }],
  ['cellular', true, false, { isOnline: false, isWifi: false }],
  ['none', false, null, { isOnline: false, isWifi: false }],
])('maps %s, connected %s, reachable %s', (type, isConnected, isInternetReachable, expected) => {
  const { states, emitState } = createMonitor();

  emitState({ type, isConnected, isInternetReachable });

  expect(states.at(-1)).toEqual(expected);
});

test('goes online when the server answers on a network that Android calls unreachable', async () => {
  const { states, configuration, emitState } = createMonitor();
  emitState({ type: 'wifi', isConnected: true, isInternetReachable: false });

  await configuration.reachabilityTest({ status: 200 });

  expect(states.at(-1)).toEqual({ isOnline: true, isWifi: true });
});

test('does not repeat an unchanged state', () => {
  const { states, emitState } = createMonitor();

  emitState({ type: 'cellular', isConnected: true, isInternetReachable: true });

  expect(states).toEqual([{ isOnline: true, isWifi: false }]);
});
