import type { TripStop } from '@amberlane/contracts/admin';
import { Flag, UserRound } from 'lucide-react';
import type { MapMarker } from '../../components/LeafletMap';
import { STOP_LABELS, type StopName } from '../../utils/tripForm';
import { getStopArea } from '../../utils/tripText';

export const STOP_PINS = {
  pickup: { icon: UserRound, tone: 'primary' },
  drop: { icon: Flag, tone: 'secondary' },
} as const;

export function createStopMarker(stopName: StopName, stop: TripStop): MapMarker {
  return {
    id: stopName,
    position: stop,
    label: getStopArea(stop) || STOP_LABELS[stopName],
    pin: STOP_PINS[stopName],
  };
}
