import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { createRef } from 'react';

import { camera, type Shutter } from './camera';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = async () => ({ uri: 'file:///Camera/page.jpg' });
    render = () => null;
  },
}));
jest.mock('./photo-picker', () => ({ convertToJpeg: async (uri: string) => ({ uri: `${uri}.downscaled` }) }));

function renderViewfinder() {
  const props = { ref: createRef<Shutter>(), onReady: jest.fn(), onError: jest.fn() };
  render(<camera.Viewfinder isTorchOn={false} {...props} />);
  return props;
}

it('downscales the picture that it takes', async () => {
  const { ref } = renderViewfinder();

  expect(await ref.current?.takePhoto()).toEqual({ uri: 'file:///Camera/page.jpg.downscaled' });
});

it.each([
  ['cameraReady', 'onReady'],
  ['mountError', 'onError'],
] as const)('reports the %s event to %s', (eventName, callbackName) => {
  const props = renderViewfinder();

  fireEvent(screen.UNSAFE_getByType(CameraView), eventName);

  expect(props[callbackName]).toHaveBeenCalledTimes(1);
});

it('reports a denied permission', async () => {
  (ExpoCamera.requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });

  expect(await camera.requestPermission()).toBe(false);
});
