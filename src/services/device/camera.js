import { StyleSheet, Vibration } from 'react-native';
import { Camera, VisionCamera } from 'react-native-vision-camera';

import { useCodeOutput } from './useCodeOutput';

const VIBRATION_MS = 60;

/**
 * Asks for the permission if needed. Resolves to `{ status: 'granted', camera }`, or to the status
 * `missing`, `denied` (asking again is possible) or `blocked` (only the system's settings help).
 */
export async function requestCamera() {
  const camera = (await VisionCamera.createDeviceFactory()).getDefaultCamera(
    'back',
  );
  if (!camera) {
    return { status: 'missing' };
  }
  if (VisionCamera.cameraPermissionStatus === 'not-determined') {
    await VisionCamera.requestCameraPermission();
  }
  switch (VisionCamera.cameraPermissionStatus) {
    case 'authorized':
      return { status: 'granted', camera };
    // Android reports this after a refusal for as long as it allows another request.
    case 'not-determined':
      return { status: 'denied' };
    default:
      return { status: 'blocked' };
  }
}

/**
 * Fills its parent with the picture of a granted `camera`, and calls `onCodes` with the codes of
 * each frame.
 *
 * @param {'on' | 'off'} [props.torchMode] Undefined leaves the torch untouched.
 */
export function BarcodeCamera({ camera, torchMode, onCodes, onError }) {
  const scannerOutput = useCodeOutput({
    onValues: values =>
      onCodes(values.map(value => value?.trim()).filter(Boolean)),
    onError,
  });
  return (
    <Camera
      device={camera}
      isActive
      outputs={[scannerOutput]}
      torchMode={torchMode}
      enableNativeTapToFocusGesture
      // Android's default SurfaceView ignores the sheet's rounded corners and transforms.
      implementationMode="compatible"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function playScanVibration() {
  Vibration.vibrate(VIBRATION_MS);
}
