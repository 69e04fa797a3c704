import type { LoginRequest } from '@amberlane/contracts';
import type { PreviewConfig } from '@amberlane/dev/preview/previewConfig';
import type { Page } from '@playwright/test';
import { captureScreen } from './captureScreen';
import type { Office } from './office';
import { createRemoteDevice } from './remoteDevice';

type TabName = 'Home' | 'Trips' | 'Talk' | 'Bills' | 'Profile';

export type Phone = Awaited<ReturnType<typeof openPhone>>;

export async function loadPreview(page: Page, office: Office) {
  const config: PreviewConfig = {
    apiUrl: office.url,
    hasSystemBars: true,
    timeZone: office.config.salon.timeZone,
  };
  await page.addInitScript((previewConfig) => Object.assign(window, { previewConfig }), config);
  await page.goto(office.url);
}

/** Opens the app signed out, with every permission granted and no QR sticker in view. */
export async function openPhone(page: Page, office: Office) {
  await loadPreview(page, office);
  const device = createRemoteDevice(page);
  await device.showQrCode(null);

  const getTab = (name: TabName) => page.getByRole('tab', { name });

  return {
    page,
    device,
    /** Signs in without the form, and waits for Home. */
    async signIn(login: LoginRequest) {
      await device.signIn(login);
      await getTab('Home').waitFor();
    },
    openTab: (name: TabName) => getTab(name).click(),
    /** Ignores the screens that the navigator keeps mounted behind the current one. */
    getText: (text: string | RegExp) =>
      page
        .getByText(text, { exact: true })
        .filter({ visible: true })
        .and(page.locator(':not([aria-hidden="true"] *, [inert] *)')),
    getButton: (name: string | RegExp) => page.getByRole('button', { name, exact: true }),
    captureScreen: (name: string) => captureScreen(page, name),
  };
}
