import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

export const Camera = {
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
};

export const takePictureAsync = jest.fn();

export function CameraView({ ref, onCameraReady, ...props }) {
  useImperativeHandle(ref, () => ({ takePictureAsync }));
  useEffect(() => onCameraReady(), [onCameraReady]);
  return <View testID="camera" {...props} />;
}
