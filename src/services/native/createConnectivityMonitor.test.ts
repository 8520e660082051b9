import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createConnectivityMonitor } from './createConnectivityMonitor';

const REACHABILITY_URL = 'https://backend.example/health';

function collectReports(states) {
  const reports = [];
  createConnectivityMonitor(REACHABILITY_URL).subscribe((isOnline) => reports.push(isOnline));
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  states.forEach((state) => emitState(state));
  return reports;
}

beforeEach(() => jest.clearAllMocks());

test('checks reachability against the given URL', () => {
  createConnectivityMonitor(REACHABILITY_URL);
  expect(NetInfo.configure).toHaveBeenCalledWith({ reachabilityUrl: REACHABILITY_URL });
});

test.each([
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as isOnline=%s', (state, expectedIsOnline) => {
  expect(collectReports([state])).toEqual([expectedIsOnline]);
});

test('reports each change once when a resume emits null, false, true, true', () => {
  const states = [null, false, true, true].map((isInternetReachable) => ({
    isConnected: true,
    isInternetReachable,
  }));
  expect(collectReports(states)).toEqual([true, false, true]);
});

test('refreshes the state when the app returns to the foreground', () => {
  collectReports([]);
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  emitAppState('background');
  emitAppState('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('removes its listener on unsubscribe', () => {
  const removeListener = jest.fn();
  jest.mocked(NetInfo.addEventListener).mockReturnValueOnce(removeListener);
  const unsubscribe = createConnectivityMonitor(REACHABILITY_URL).subscribe(jest.fn());
  unsubscribe();
  expect(removeListener).toHaveBeenCalledTimes(1);
});
