import { type BarcodeSettings, CameraView, Camera as CameraPermissions } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, PhotoCameraProps, QrScannerProps } from '../camera';
import { toPermissionStatus } from './permissions';
import { EXPENSE_PHOTO_LONG_SIDE_PX, resizePhoto, SELFIE_LONG_SIDE_PX } from './resizePhoto';

const QR_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

function QrScanner({ isTorchOn, onScan, onError }: QrScannerProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={QR_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}

function PhotoCamera({ ref, facing, isTorchOn = false, onReady, onError }: PhotoCameraProps): ReactElement {
  const cameraViewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await cameraViewRef.current?.takePictureAsync();
      if (!photo) throw new Error('takePhoto was called while the camera was not mounted');
      return resizePhoto(photo.uri, facing === 'front' ? SELFIE_LONG_SIDE_PX : EXPENSE_PHOTO_LONG_SIDE_PX);
    },
  }));

  return (
    <CameraView
      ref={cameraViewRef}
      style={StyleSheet.absoluteFill}
      facing={facing}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}

export const camera: Camera = {
  getPermission: () => CameraPermissions.getCameraPermissionsAsync().then(toPermissionStatus),
  requestPermission: () => CameraPermissions.requestCameraPermissionsAsync().then(toPermissionStatus),
  QrScanner,
  PhotoCamera,
};
