import './support/nativeModules';
import { describe, expect, it, jest } from '@jest/globals';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { createRef } from 'react';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import type { PhotoCameraHandle } from '../../src/adapters/camera';
import { createNativeAdapters } from '../../src/adapters/native/createNativeAdapters';
import { TripMap } from '../../src/adapters/native/TripMap';
import { describeOn } from './support/platform';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const CONFIG = { apiUrl: 'https://api.test', hasGoogleMapsApiKey: true };
const RESIZED_PHOTO = { uri: 'file:///cache/resized.jpg', mimeType: 'image/jpeg' };
const { camera, DatePicker, photoPicker } = createNativeAdapters(CONFIG);

function mockDecodedImage(width: number, height: number) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async (_options: object) => ({ uri: RESIZED_PHOTO.uri })),
  };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as unknown as ImageManipulatorContext);
  return { resize: context.resize, saveAsync: image.saveAsync };
}

describe('camera', () => {
  it('reports the text of a scanned code', () => {
    const onScan = jest.fn();
    render(<camera.QrScanner isTorchOn={false} onScan={onScan} onError={jest.fn()} />);

    fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { type: 'qr', data: 'VEHICLE-7' });

    expect(onScan).toHaveBeenCalledWith('VEHICLE-7');
  });

  it('reports a preview that cannot start', () => {
    const onError = jest.fn();
    render(<camera.QrScanner isTorchOn={false} onScan={jest.fn()} onError={onError} />);

    fireEvent(screen.UNSAFE_getByType(CameraView), 'mountError', { message: 'Camera in use' });

    expect(onError).toHaveBeenCalledWith(new Error('Camera in use'));
  });

  it.each<['front' | 'back', number]>([
    ['front', 960],
    ['back', 1600],
  ])('resizes a photo from the %s camera to %d px', async (facing, expectedHeight) => {
    jest
      .spyOn(CameraView.prototype, 'takePictureAsync')
      .mockResolvedValue({ uri: 'file:///cache/raw.jpg', width: 3000, height: 4000, format: 'jpg' });
    const { resize } = mockDecodedImage(3000, 4000);
    const ref = createRef<PhotoCameraHandle>();
    render(<camera.PhotoCamera ref={ref} facing={facing} onReady={jest.fn()} onError={jest.fn()} />);

    const photo = await ref.current?.takePhoto();

    expect(photo).toEqual(RESIZED_PHOTO);
    expect(resize).toHaveBeenCalledWith({ height: expectedHeight });
  });
});

describe('photoPicker', () => {
  const imagePicker = jest.mocked(ImagePicker);
  const pickedResult = {
    canceled: false as const,
    assets: [{ uri: 'file:///cache/a.heic', width: 0, height: 0 }],
  };

  it('limits the width of a landscape photo', async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue(pickedResult);
    const { resize } = mockDecodedImage(4000, 3000);

    await photoPicker.pickPhoto();

    expect(resize).toHaveBeenCalledWith({ width: 1600 });
  });

  it('re-encodes a small photo as JPEG without enlarging it', async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue(pickedResult);
    const { resize, saveAsync } = mockDecodedImage(800, 600);

    await photoPicker.pickPhoto();

    expect(resize).not.toHaveBeenCalled();
    expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });

  it('returns null when the driver cancels', async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoPicker.pickPhoto()).toBeNull();
  });

  it('recovers a photo that was picked while the activity was destroyed', async () => {
    imagePicker.getPendingResultAsync.mockResolvedValue(pickedResult);
    mockDecodedImage(4000, 3000);

    expect(await photoPicker.recoverPickedPhoto()).toEqual(RESIZED_PHOTO);
  });

  it.each([null, { code: 'ERR_PICKER', message: 'Failed' }])(
    'recovers nothing from the pending result %j',
    async (result) => {
      imagePicker.getPendingResultAsync.mockResolvedValue(result);

      expect(await photoPicker.recoverPickedPhoto()).toBeNull();
    },
  );
});

describe('TripMap', () => {
  const pickup = { lat: 25, lon: 55 };
  const drop = { lat: 25.5, lon: 56 };

  function getRegion() {
    return screen.UNSAFE_getByType(MapView).props.initialRegion;
  }

  it('is available with a Google Maps key', () => {
    expect(createNativeAdapters(CONFIG).TripMap).toBe(TripMap);
  });

  it('is available without a Google Maps key on iOS only', () => {
    const adapters = createNativeAdapters({ ...CONFIG, hasGoogleMapsApiKey: false });

    expect(adapters.TripMap).toBe(Platform.OS === 'ios' ? TripMap : null);
  });

  it('shows a pin for the pickup and the drop', () => {
    render(<TripMap pickup={pickup} drop={drop} />);

    expect(screen.UNSAFE_getAllByType(Marker).map(({ props }) => props)).toMatchObject([
      { title: 'Pickup', coordinate: { latitude: 25, longitude: 55 } },
      { title: 'Drop', coordinate: { latitude: 25.5, longitude: 56 } },
    ]);
  });

  it('starts with a region that contains both pins', () => {
    render(<TripMap pickup={pickup} drop={drop} />);

    expect(getRegion()).toEqual({ latitude: 25.25, longitude: 55.5, latitudeDelta: 1.5, longitudeDelta: 3 });
  });

  it('keeps a minimum span when the pins coincide', () => {
    render(<TripMap pickup={pickup} drop={pickup} />);

    expect(getRegion()).toMatchObject({ latitudeDelta: 0.01, longitudeDelta: 0.01 });
  });
});

const datePickerProps = {
  date: '2027-01-05',
  minimumDate: '2026-12-10',
  maximumDate: '2027-01-09',
  onSelect: jest.fn(),
  onDismiss: jest.fn(),
};
const DATE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

describeOn('android', 'DatePicker', () => {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  const dismissDialog = jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);

  it("opens the dialog with dates in the device's time zone", () => {
    render(<DatePicker {...datePickerProps} />);

    expect(openDialog.mock.lastCall?.[0]).toMatchObject({
      value: new Date(2027, 0, 5),
      minimumDate: new Date(2026, 11, 10),
      maximumDate: new Date(2027, 0, 9, 23, 59, 59, 999),
    });
  });

  it("reports the selected day in the device's time zone", () => {
    render(<DatePicker {...datePickerProps} />);

    openDialog.mock.lastCall?.[0].onValueChange?.(DATE_EVENT, new Date(2027, 0, 2));

    expect(datePickerProps.onSelect).toHaveBeenCalledWith('2027-01-02');
  });

  it('does not reopen the dialog when a callback changes', () => {
    render(<DatePicker {...datePickerProps} />);

    screen.rerender(<DatePicker {...datePickerProps} onSelect={jest.fn()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', () => {
    render(<DatePicker {...datePickerProps} />);

    screen.unmount();

    expect(dismissDialog).toHaveBeenCalledTimes(1);
  });
});

describeOn('ios', 'DatePicker', () => {
  it("reports the selected day in the device's time zone on Done", () => {
    render(<DatePicker {...datePickerProps} />);
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', DATE_EVENT, new Date(2027, 0, 2));

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(datePickerProps.onSelect.mock.calls).toEqual([['2027-01-02']]);
  });

  it('reports an unchanged date on Done', () => {
    render(<DatePicker {...datePickerProps} />);

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(datePickerProps.onSelect).toHaveBeenCalledWith('2027-01-05');
  });

  it('reports the displayed limit when the initial date is out of range', () => {
    render(<DatePicker {...datePickerProps} date="2026-11-01" />);

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(datePickerProps.onSelect).toHaveBeenCalledWith('2026-12-10');
  });

  it('dismisses without a date on Cancel', () => {
    render(<DatePicker {...datePickerProps} />);

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(datePickerProps.onDismiss).toHaveBeenCalledTimes(1);
    expect(datePickerProps.onSelect).not.toHaveBeenCalled();
  });
});
