import type { DeviceControls } from '@amberlane/dev/preview/device/previewDevice';
import type { Page } from '@playwright/test';

export type RemoteDevice = {
  [Name in keyof DeviceControls]: (
    ...parameters: Parameters<DeviceControls[Name]>
  ) => Promise<Awaited<ReturnType<DeviceControls[Name]>>>;
};

/** Forwards each method call to `window.previewDevice` in `page`. */
export function createRemoteDevice(page: Page) {
  return new Proxy({} as RemoteDevice, {
    get(_target, methodName: keyof DeviceControls | 'then') {
      // `await` would otherwise treat the proxy as a promise.
      if (methodName === 'then') return undefined;
      return (...parameters: unknown[]) =>
        page.evaluate((call) => Reflect.apply(window.previewDevice[call.methodName], null, call.parameters), {
          methodName,
          parameters,
        });
    },
  });
}
