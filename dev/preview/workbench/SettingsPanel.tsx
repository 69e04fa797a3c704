import type { PermissionStatus } from '@amberlane/driver/src/adapters/types';
import type { LocationPermission } from '@amberlane/driver/test/support/fakes/createFakeLocationProvider';
import type { ReactNode } from 'react';
import type { Motion } from '../device/environmentStore';
import { Panel, SelectRow, SwitchRow } from './controls';
import type { DeviceConnection } from './PhoneFrame';

const PERMISSION_LABELS: Record<PermissionStatus, string> = {
  granted: 'Allowed',
  undetermined: 'Not asked yet',
  denied: 'Denied',
};

const LOCATION_PERMISSION_LABELS: Record<LocationPermission, string> = {
  ...PERMISSION_LABELS,
  granted: 'Always',
  foreground_only: 'While using',
  approximate: 'Approximate',
};

const MOTION_LABELS: Record<Motion, string> = {
  driving: 'Driving',
  parked: 'Parked',
  no_signal: 'No GPS signal',
};

export function SettingsPanel({ device, state }: DeviceConnection): ReactNode {
  return (
    <Panel title="Phone" action={<small>{state.isTracking ? 'Tracking is on' : 'Tracking is off'}</small>}>
      <SwitchRow label="Airplane mode" isOn={state.isAirplaneModeOn} onChange={device.setAirplaneMode} />
      <SwitchRow
        label="App in background"
        isOn={!state.isAppActive}
        onChange={(isOn) => device.setAppActive(!isOn)}
      />
      <SwitchRow
        label="Location services"
        isOn={state.areLocationServicesEnabled}
        onChange={device.setLocationServicesEnabled}
      />
      <SwitchRow
        label="Battery optimisation"
        isOn={state.isBatteryOptimizationEnabled}
        onChange={device.setBatteryOptimizationEnabled}
      />
      <SelectRow
        label="Movement"
        value={state.motion}
        optionLabels={MOTION_LABELS}
        onChange={device.setMotion}
      />
      <SelectRow
        label="Location access"
        value={state.locationPermission}
        optionLabels={LOCATION_PERMISSION_LABELS}
        onChange={device.setLocationPermission}
      />
      <SelectRow
        label="Camera access"
        value={state.cameraPermission}
        optionLabels={PERMISSION_LABELS}
        onChange={device.setCameraPermission}
      />
      <SelectRow
        label="Microphone access"
        value={state.microphonePermission}
        optionLabels={PERMISSION_LABELS}
        onChange={device.setMicrophonePermission}
      />
    </Panel>
  );
}
