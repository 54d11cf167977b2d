import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { getHealth } from './api/generated';
import { startConnectivityMonitor, type ConnectivityMonitor } from './connectivity';

jest.mock('./api/generated', () => ({ getHealth: jest.fn() }));

let monitor: ConnectivityMonitor;

function setServerReachable(isReachable: boolean) {
  (getHealth as jest.Mock).mockImplementation(() =>
    isReachable ? Promise.resolve() : Promise.reject(new Error('offline')),
  );
}

async function changeNetwork(isConnected: boolean) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  listener({ isConnected } as NetInfoState);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  monitor = startConnectivityMonitor();
});

afterEach(() => monitor.stop());

it('is offline on a connected network that does not reach the server', async () => {
  setServerReachable(false);

  await changeNetwork(true);

  expect(onlineManager.isOnline()).toBe(false);
});

it('is online again when the server returns without a network change', async () => {
  setServerReachable(false);
  await changeNetwork(true);
  setServerReachable(true);

  await jest.advanceTimersByTimeAsync(3000);

  expect(onlineManager.isOnline()).toBe(true);
});

it('turns off NetInfo’s request to a third party', () => {
  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;

  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

it.each([
  ['background', false],
  ['active', true],
] as const)('in the app state %s, sets the focus of queries to %s', (appState, expectedFocus) => {
  focusManager.setFocused(!expectedFocus);
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  listener(appState);

  expect(focusManager.isFocused()).toBe(expectedFocus);
});
