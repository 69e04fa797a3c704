import { type Coordinates, getDistanceM } from '@amberlane/contracts';
import type { TripStop } from '@amberlane/contracts/admin';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { MapMarker } from '../../components/LeafletMap';
import { MapView } from '../../components/MapView';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAccount } from '../../hooks/useAccount';
import { useRecentBookings } from '../../hooks/useTrips';
import { formatCoordinates, parsePosition } from '../../utils/positions';
import {
  STOP_LABELS,
  STOP_NAMES,
  type StopName,
  type TripForm,
  USER_EDIT_OPTIONS,
} from '../../utils/tripForm';
import { getStopArea } from '../../utils/tripText';
import { createStopMarker } from './stopMarkers';

const MAX_LANDMARK_COUNT = 6;
const MIN_LANDMARK_DISTANCE_M = 5000;

/** Marks recent stops for orientation, except where their labels would cover another marker's. */
function addLandmarks(stopMarkers: MapMarker[], recentStops: TripStop[]): MapMarker[] {
  const markers = [...stopMarkers];
  for (const stop of recentStops.slice(0, MAX_LANDMARK_COUNT)) {
    if (markers.every(({ position }) => getDistanceM(position, stop) >= MIN_LANDMARK_DISTANCE_M)) {
      markers.push({ id: formatCoordinates(stop), position: stop, label: getStopArea(stop) });
    }
  }
  return markers;
}

interface StopPickerProps {
  form: TripForm;
  /** The stop whose position a click sets. */
  stopName: StopName;
  onStopNameChange(stopName: StopName): void;
}

export function StopPicker({
  form: { control, setValue },
  stopName,
  onStopNameChange,
}: StopPickerProps): ReactElement {
  const { mapTiles } = useAccount();
  const [pickup, drop] = useWatch({ control, name: ['pickup', 'drop'] });
  const stops = { pickup, drop };
  const [lastPick, setLastPick] = useState<{ positionsKey: string; viewKey: string }>();

  const stopMarkers = STOP_NAMES.flatMap((name) => {
    const position = parsePosition(stops[name].position);
    return 'coordinates' in position
      ? createStopMarker(name, { ...stops[name], ...position.coordinates })
      : [];
  });
  const recentStops = useRecentBookings('').stops;
  const markers = addLandmarks(stopMarkers, recentStops);

  // A pasted or chosen position refits the view. A click must not move the map under the pointer.
  const positions = { pickup: pickup.position, drop: drop.position };
  const positionsKey = JSON.stringify(positions);
  const viewKey =
    lastPick?.positionsKey === positionsKey ? lastPick.viewKey : positionsKey + recentStops.length;

  function pickPosition(coordinates: Coordinates): void {
    const position = formatCoordinates(coordinates);
    setLastPick({ positionsKey: JSON.stringify({ ...positions, [stopName]: position }), viewKey });
    setValue(`${stopName}.position`, position, USER_EDIT_OPTIONS);
  }

  return (
    <MapView
      className="min-h-88 flex-1"
      markers={markers}
      viewKey={viewKey}
      onPick={pickPosition}
      emptyMessage={
        markers.length === 0 && !mapTiles
          ? 'Paste a maps link or coordinates for the first place. Then you can click the map.'
          : undefined
      }
      footer={
        <>
          <p className="flex-1 text-caption text-muted">Click the map to set</p>
          <SegmentedControl
            label="Stop that a map click sets"
            labelsByValue={STOP_LABELS}
            value={stopName}
            onChange={onStopNameChange}
          />
        </>
      }
    />
  );
}
