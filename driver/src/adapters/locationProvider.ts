import type { Coordinates } from '@amberlane/contracts';

/** The first obstacle to background tracking, or `granted` when there is none. */
export type LocationAccess =
  'services_disabled' | 'undetermined' | 'denied' | 'approximate' | 'foreground_only' | 'granted';

export interface Position extends Coordinates {
  accuracyM: number;
  /** Epoch milliseconds on the device's clock. */
  timestampMs: number;
}

export interface LocationProvider {
  getAccess(): Promise<LocationAccess>;
  requestForegroundAccess(): Promise<LocationAccess>;
  /** Request foreground access first: iOS otherwise grants a provisional "Always". */
  requestBackgroundAccess(): Promise<LocationAccess>;
  /** Defines the background task. Call it once, while the entry module is evaluated. */
  defineTask(handlePositions: (positions: Position[]) => Promise<void>): void;
  /** Starts or restarts the task. With `notification`, Android runs it in its own foreground service. */
  startUpdates(notification?: { title: string; body: string }): Promise<void>;
  /** Does nothing when the task is not running. */
  stopUpdates(): Promise<void>;
  getCurrentPosition(): Promise<Position>;
}
