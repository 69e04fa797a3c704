import type { ReactNode, SyntheticEvent } from 'react';
import type { DeviceControls, DeviceState } from '../device/previewDevice';

export interface DeviceConnection {
  device: DeviceControls;
  state: DeviceState;
}

interface PhoneFrameProps {
  connection: DeviceConnection | null;
  /** Called when the app has loaded, and after each change of the device's state. */
  onChange(connection: DeviceConnection): void;
}

export function PhoneFrame({ connection, onChange }: PhoneFrameProps): ReactNode {
  function connectDevice(event: SyntheticEvent<HTMLIFrameElement>): void {
    const device = event.currentTarget.contentWindow?.previewDevice;
    if (!device) return;
    const reportState = (): void => onChange({ device, state: device.getState() });
    device.subscribe(reportState);
    reportState();
  }

  return (
    <div className="phone-frame">
      <iframe title="Amberlane app" src="/" allow="microphone; autoplay" onLoad={connectDevice} />
      {connection?.state.isAppActive === false && (
        <button className="background-cover" onClick={() => connection.device.setAppActive(true)}>
          <strong>Amberlane is in the background</strong>
          <small>On duty, tracking and Talk keep running. Click to return.</small>
        </button>
      )}
    </div>
  );
}
