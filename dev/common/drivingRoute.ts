import { type Coordinates, getDistanceM } from '@amberlane/contracts';

export const DRIVING_SPEED_M_PER_S = 12;

const START: Coordinates = { lat: 25.1124, lon: 55.1986 };

/** A closed loop from Al Barsha to Dubai Marina and back through The Greens. */
const WAYPOINTS: Coordinates[] = [
  { lat: 25.1195, lon: 55.1975 },
  { lat: 25.1022, lon: 55.1739 },
  { lat: 25.0863, lon: 55.1545 },
  { lat: 25.0871, lon: 55.1475 },
  { lat: 25.0738, lon: 55.1401 },
  { lat: 25.0785, lon: 55.1622 },
  { lat: 25.0931, lon: 55.1712 },
  { lat: 25.0987, lon: 55.1889 },
  START,
];

/** Returns the point that is `distanceM` along the loop, which repeats. */
export function getRouteCoordinates(distanceM: number): Coordinates {
  let from = START;
  let remainingM = distanceM;
  for (const to of WAYPOINTS) {
    const segmentLengthM = getDistanceM(from, to);
    if (remainingM < segmentLengthM) {
      const ratio = remainingM / segmentLengthM;
      return { lat: from.lat + (to.lat - from.lat) * ratio, lon: from.lon + (to.lon - from.lon) * ratio };
    }
    remainingM -= segmentLengthM;
    from = to;
  }
  return getRouteCoordinates(remainingM);
}
