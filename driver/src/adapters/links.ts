import type { Coordinates } from '@amberlane/contracts';

/** Each method rejects when no installed app handles the link. */
export interface Links {
  openDirections(destination: Coordinates): Promise<void>;
  dialPhoneNumber(phoneNumber: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Opens the system's location switch on Android, and the app's settings on iOS. */
  openLocationSettings(): Promise<void>;
}
