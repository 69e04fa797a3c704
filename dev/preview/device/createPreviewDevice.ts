import type { AuthService } from '@amberlane/driver/src/services/auth';
import { previewAdapters } from '../adapters/previewAdapters';
import { environmentStore } from './environmentStore';
import { persistStore } from './persistStore';
import type { DeviceState, PreviewDevice } from './previewDevice';
import { simulateGps } from './simulateGps';

const {
  appLifecycle,
  audioPlayer,
  audioRecorder,
  camera,
  haptics,
  links,
  locationProvider,
  networkMonitor,
  notifier,
} = previewAdapters;

function getDeviceState(auth: AuthService): DeviceState {
  const authState = auth.store.getState();
  return {
    ...environmentStore.getState(),
    signedInDriverId: authState.status === 'signed_in' ? authState.account.driverId : null,
    isAppActive: appLifecycle.isActive(),
    cameraPermission: camera.store.getState().status,
    microphonePermission: audioRecorder.store.getState().status,
    locationPermission: locationProvider.store.getState().permission,
    areLocationServicesEnabled: locationProvider.store.getState().areServicesEnabled,
    isBatteryOptimizationEnabled: notifier.store.getState().isBatteryOptimizationEnabled,
    isTracking: locationProvider.isUpdating(),
    dutyNotification: notifier.getDutyNotification(),
    tripNotifications: notifier.getTripNotifications(),
    openedLinks: links.getOpenedLinks(),
  };
}

function restoreSettings(): void {
  persistStore('camera', camera.store);
  persistStore('microphone', audioRecorder.store);
  persistStore('location', locationProvider.store);
  persistStore('notifier', notifier.store);
  // A reload corresponds to process death, which ends the foreground service.
  notifier.store.setState({ dutyNotification: null });
}

function connectNetworkMonitor(): void {
  networkMonitor.setReachable(!environmentStore.getState().isAirplaneModeOn);
  environmentStore.subscribe(({ isAirplaneModeOn }, previousState) => {
    if (isAirplaneModeOn !== previousState.isAirplaneModeOn) networkMonitor.setReachable(!isAirplaneModeOn);
  });
}

/** Starts the simulated phone and returns its controls. */
export function createPreviewDevice(auth: AuthService): PreviewDevice {
  restoreSettings();
  connectNetworkMonitor();
  simulateGps(locationProvider);
  const stateOwners = [auth, appLifecycle, audioRecorder, camera, links, locationProvider, notifier];
  const stores = [environmentStore, ...stateOwners.map(({ store }) => store)];

  return {
    subscribe(listener) {
      const unsubscribeCallbacks = stores.map((store) => store.subscribe(listener));
      return () => unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
    },
    getState: () => getDeviceState(auth),
    getPlayedClips: audioPlayer.getPlayedClips,
    getPlayedHaptics: haptics.getPlayedPatterns,
    async signIn(request) {
      await auth.restore();
      await auth.signIn(request);
    },
    setAirplaneMode: (isAirplaneModeOn) => environmentStore.setState({ isAirplaneModeOn }),
    setAppActive: appLifecycle.setActive,
    showQrCode: (qrCodeInView, options) =>
      environmentStore.setState({ qrCodeInView, isQrCodeReadable: options?.isReadable ?? true }),
    setCameraBroken: (isCameraBroken) => environmentStore.setState({ isCameraBroken }),
    setCameraPermission: camera.setPermission,
    setMicrophonePermission: audioRecorder.setPermission,
    setLocationPermission: locationProvider.setPermission,
    setLocationServicesEnabled: locationProvider.setServicesEnabled,
    setLocationStartBroken: locationProvider.setStartBroken,
    setBatteryOptimizationEnabled: notifier.setBatteryOptimizationEnabled,
    setMotion: (motion) => environmentStore.setState({ motion }),
    deliverPositions: locationProvider.deliverPositions,
    pressTripNotification: notifier.pressTripNotification,
  };
}
