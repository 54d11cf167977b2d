import { PermissionsAndroid } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import { deviceBackgroundListening } from '@/services/speech/background-listening';

import { simulateAndroid } from './support/platform';

jest.mock('react-native-background-actions', () => ({ start: jest.fn(), stop: jest.fn(), isRunning: jest.fn() }));

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

it.each([
  ['granted', [['microphone']]],
  ['denied', []],
] as const)('with the notification permission %s starts the services %j', async (permission, expectedTypes) => {
  simulateAndroid(34);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(permission);

  await deviceBackgroundListening.start({ title: 'Title', message: 'Message' });

  const { calls } = jest.mocked(BackgroundService.start).mock;
  expect(calls.map(([, options]) => options.foregroundServiceType)).toEqual(expectedTypes);
});

it('does not start on iOS', async () => {
  expect(await deviceBackgroundListening.start({ title: 'Title', message: 'Message' })).toBe(false);
});

it.each([
  [true, 1],
  [false, 0],
])('with isRunning %s stops the service %i times', async (isRunning, expectedCount) => {
  jest.mocked(BackgroundService.isRunning).mockReturnValue(isRunning);

  await deviceBackgroundListening.stop();

  expect(BackgroundService.stop).toHaveBeenCalledTimes(expectedCount);
});
