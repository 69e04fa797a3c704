import { createStore } from 'zustand/vanilla';
import { persistStore } from './persistStore';

export type Motion = 'driving' | 'parked' | 'no_signal';

/** A value of `qrCodeInView` that selects the sticker of the signed-in driver's first vehicle. */
export const OWN_QR_CODE = 'own-vehicle';

/** The physical surroundings of the simulated phone. */
export interface Environment {
  isAirplaneModeOn: boolean;
  isCameraBroken: boolean;
  isQrCodeReadable: boolean;
  motion: Motion;
  qrCodeInView: string | null;
  routeDistanceM: number;
}

export const environmentStore = createStore<Environment>(() => ({
  isAirplaneModeOn: false,
  isCameraBroken: false,
  isQrCodeReadable: true,
  motion: 'driving',
  qrCodeInView: OWN_QR_CODE,
  routeDistanceM: 0,
}));

persistStore('environment', environmentStore);
