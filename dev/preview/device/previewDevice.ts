import type { LoginRequest } from '@amberlane/contracts';
import type { HapticPattern } from '@amberlane/driver/src/adapters/haptics';
import type { Position } from '@amberlane/driver/src/adapters/locationProvider';
import type { NotificationContent } from '@amberlane/driver/src/adapters/notifier';
import type { PermissionStatus, Unsubscribe } from '@amberlane/driver/src/adapters/types';
import type { OpenedLink } from '@amberlane/driver/test/support/fakes/createFakeLinks';
import type { LocationPermission } from '@amberlane/driver/test/support/fakes/createFakeLocationProvider';
import type { TripNotification } from '@amberlane/driver/test/support/fakes/createFakeNotifier';
import type { PlayedClip } from '../adapters/browserAudioPlayer';
import type { Environment, Motion } from './environmentStore';

export interface DeviceState extends Environment {
  signedInDriverId: string | null;
  isAppActive: boolean;
  cameraPermission: PermissionStatus;
  microphonePermission: PermissionStatus;
  locationPermission: LocationPermission;
  areLocationServicesEnabled: boolean;
  isBatteryOptimizationEnabled: boolean;
  isTracking: boolean;
  dutyNotification: NotificationContent | null;
  tripNotifications: TripNotification[];
  openedLinks: OpenedLink[];
}

/** Arguments and results are serializable, so that Playwright can call each method from Node. */
export interface DeviceControls {
  getState(): DeviceState;
  getPlayedClips(): PlayedClip[];
  getPlayedHaptics(): HapticPattern[];
  /** Signs in without the form. Does nothing while a driver is signed in. */
  signIn(request: LoginRequest): Promise<void>;
  setAirplaneMode(isOn: boolean): void;
  setAppActive(isActive: boolean): void;
  /** An unreadable sticker is drawn but never scanned. */
  showQrCode(qrCode: string | null, options?: { isReadable: boolean }): void;
  setCameraBroken(isBroken: boolean): void;
  /** `promptResult` is the driver's answer to the next permission prompt. */
  setCameraPermission(status: PermissionStatus, promptResult?: PermissionStatus): void;
  setMicrophonePermission(status: PermissionStatus, promptResult?: PermissionStatus): void;
  setLocationPermission(permission: LocationPermission, promptResult?: LocationPermission): void;
  setLocationServicesEnabled(areEnabled: boolean): void;
  setLocationStartBroken(isBroken: boolean): void;
  setBatteryOptimizationEnabled(isEnabled: boolean): void;
  setMotion(motion: Motion): void;
  /** Runs the background location task with `positions`, whether or not updates are started. */
  deliverPositions(positions: Partial<Position>[]): Promise<void>;
  pressTripNotification(tripId: string): void;
}

export interface PreviewDevice extends DeviceControls {
  subscribe(listener: () => void): Unsubscribe;
}

declare global {
  interface Window {
    /** Set in the window that runs the app, before its load event. */
    previewDevice: PreviewDevice;
  }
}
