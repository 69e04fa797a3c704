import type { ComponentType, Ref } from 'react';
import type { LocalFile, PermissionStatus } from './types';

export interface QrScannerProps {
  isTorchOn: boolean;
  /** Called repeatedly while a code is in view. */
  onScan(qrCode: string): void;
  onError(error: Error): void;
}

export interface PhotoCameraHandle {
  /** Resolves to an upright JPEG, already resized for upload. Call it only after onReady. */
  takePhoto(): Promise<LocalFile>;
}

export interface PhotoCameraProps {
  ref: Ref<PhotoCameraHandle>;
  facing: 'front' | 'back';
  isTorchOn?: boolean;
  onReady(): void;
  onError(error: Error): void;
}

/** Both views fill their parent. Only one may be mounted at a time. */
export interface Camera {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  QrScanner: ComponentType<QrScannerProps>;
  PhotoCamera: ComponentType<PhotoCameraProps>;
}
