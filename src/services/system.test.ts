import { Appearance, Share } from 'react-native';

import { deviceSystem } from './system';

it.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
] as const)('passes the mode %s to Appearance as %s', (mode, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  deviceSystem.setColorScheme(mode);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

it('shares text as `message`, the only content field that Android reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

  await deviceSystem.shareText('Night trains');

  expect(share).toHaveBeenCalledWith({ message: 'Night trains' });
});
