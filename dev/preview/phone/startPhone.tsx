import { App } from '@amberlane/driver/src/App';
import { createServices } from '@amberlane/driver/src/services/createServices';
import { registerRootComponent } from 'expo';
import { previewAdapters } from '../adapters/previewAdapters';
import { createPreviewDevice } from '../device/createPreviewDevice';
import { previewConfig } from '../previewConfig';
import { SystemBars } from './SystemBars';
import './phone.css';

/** Runs the app in this window. */
export function startPhone(): void {
  const services = createServices(previewAdapters, { apiUrl: previewConfig.apiUrl });
  previewAdapters.locationProvider.defineTask(services.handlePositions);
  window.previewDevice = createPreviewDevice(services.auth);

  registerRootComponent(() => (
    <>
      <App services={services} />
      {previewConfig.hasSystemBars && <SystemBars />}
    </>
  ));
}
