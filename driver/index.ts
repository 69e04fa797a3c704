import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createNativeAdapters } from './src/adapters/native/createNativeAdapters';
import { readNativeConfig } from './src/adapters/native/nativeConfig';
import { App } from './src/App';
import { createServices } from './src/services/createServices';

// The system also evaluates this module without mounting a component, to run a background task.
const config = readNativeConfig();
const adapters = createNativeAdapters(config);
const services = createServices(adapters, { apiUrl: config.apiUrl });

adapters.backgroundScheduler.defineTask(services.sendUnsentData);
adapters.locationProvider.defineTask(services.handlePositions);
registerRootComponent(() => createElement(App, { services }));
