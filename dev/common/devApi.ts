import type { TripAction } from '@amberlane/contracts';

export const FACE_RESULTS = [
  'passed',
  'no_match',
  'no_face',
  'several_faces',
  'too_dark',
  'pending',
] as const;
export type FaceResult = (typeof FACE_RESULTS)[number];

export interface HandoverCode {
  tripId: string;
  driverId: string;
  passengerName: string;
  pickupLabel: string;
  action: TripAction;
  code: string;
}

/** The response of GET /dev/state: what a driver would learn from the world outside the app. */
export interface DevState {
  faceResult: FaceResult;
  vehicles: { qrCode: string; label: string }[];
  handoverCodes: HandoverCode[];
}
