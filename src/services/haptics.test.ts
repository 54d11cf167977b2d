import * as Haptics from 'expo-haptics';

import { playHaptic } from './haptics';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));

it('plays a failure as the error notification', () => {
  jest.mocked(Haptics.notificationAsync).mockResolvedValue();

  playHaptic('error');

  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Error);
});

it('handles the rejection on a device without haptics', () => {
  const rejection = Promise.reject(new Error('Haptics are not available'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  jest.mocked(Haptics.notificationAsync).mockReturnValue(rejection);

  playHaptic('success');

  expect(catchSpy).toHaveBeenCalled();
});
