import { DEV_SALON } from '../common/devSalon';

export interface PreviewConfig {
  apiUrl: string;
  /** Draws a status bar and a home indicator, and reports them to the app as safe-area insets. */
  hasSystemBars: boolean;
  /** The zone of the status bar's clock and of the date on the camera's receipt. */
  timeZone: string;
}

declare global {
  interface Window {
    /** End-to-end tests set this before the page loads, because one export serves several backends. */
    previewConfig?: PreviewConfig;
  }
}

export const isInPhoneFrame = window.parent !== window;

export const previewConfig: PreviewConfig = window.previewConfig ?? {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? window.location.origin,
  hasSystemBars: isInPhoneFrame,
  timeZone: DEV_SALON.timeZone,
};
