import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { useImperativeHandle, useRef, type ComponentType, type Ref } from 'react';
import { StyleSheet } from 'react-native';

import { convertToJpeg, type Photo } from './photo-picker';

export interface Shutter {
  takePhoto(): Promise<Photo>;
}

interface ViewfinderProps {
  ref: Ref<Shutter>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  /** Resolves to whether the app may use the camera. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent with the back camera's picture. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

function Viewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps) {
  const viewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!viewRef.current) throw new Error('takePhoto needs a mounted CameraView');
      return convertToJpeg((await viewRef.current.takePictureAsync()).uri);
    },
  }));
  return (
    <CameraView
      ref={viewRef}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: Camera = {
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  Viewfinder,
};
