import type { Salon } from '../profile';

// The backend serves the console, so both always have the same version and responses need no schema.

export interface DispatcherLoginResponse {
  token: string;
}

export interface DispatcherAccount {
  dispatcher: { id: string; fullName: string };
  salon: Salon;
  /** `attribution` is plain text. */
  mapTiles: { url: string; attribution: string } | null;
}
