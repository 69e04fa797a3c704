import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import type { PhotoCameraProps, QrScannerProps } from '../../../src/adapters/camera';
import { BLANK_JPEG } from './blankJpeg';
import type { FakeFileStore } from './createFakeFileStore';
import { createFakePermission } from './createFakePermission';
import { createPropsRecorder } from './createPropsRecorder';

export function createFakeCamera(fileStore: FakeFileStore) {
  const scanner = createPropsRecorder<QrScannerProps>('QrScanner');
  const photoCamera = createPropsRecorder<PhotoCameraProps>('PhotoCamera');
  let photoResult: Uint8Array | Error = BLANK_JPEG;

  async function takePhoto() {
    if (photoResult instanceof Error) throw photoResult;
    return fileStore.createTemporaryFile(photoResult, 'image/jpeg');
  }

  function QrScanner(props: QrScannerProps) {
    scanner.useRecordedProps(props);
    return null;
  }

  function PhotoCamera(props: PhotoCameraProps) {
    photoCamera.useRecordedProps(props);
    useImperativeHandle(props.ref, () => ({ takePhoto }), []);
    const reportReady = useEffectEvent(() => props.onReady());
    useEffect(() => {
      reportReady();
    }, []);
    return null;
  }

  return {
    ...createFakePermission(),
    QrScanner,
    PhotoCamera,

    isScannerMounted: scanner.isMounted,
    getScannerProps: scanner.getProps,
    isPhotoCameraMounted: photoCamera.isMounted,
    getPhotoCameraProps: photoCamera.getProps,
    scanQrCode: (qrCode: string) => scanner.getProps().onScan(qrCode),
    /** Calls onError of the mounted view. */
    failMount() {
      const mountedView = scanner.isMounted() ? scanner : photoCamera;
      mountedView.getProps().onError(new Error('Simulated camera failure'));
    },
    /** Sets the JPEG bytes that takePhoto produces, or the error that it rejects with. */
    setPhotoResult(result: Uint8Array | Error) {
      photoResult = result;
    },
  };
}
