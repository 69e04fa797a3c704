import { formatDuration, getFirstName } from '@amberlane/contracts';
import type { DriverStatus } from '@amberlane/contracts/admin';
import { CarFront, Coffee, Phone, Power, WifiOff } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { LinkButton } from '../../components/Button';
import { DialogButton } from '../../components/DialogButton';
import type { MapMarker } from '../../components/LeafletMap';
import { MapsLink, MapView } from '../../components/MapView';
import { useClock } from '../../hooks/useClock';
import { useTrack } from '../../hooks/useOverview';
import { useTrips } from '../../hooks/useTrips';
import { describePositionAge } from '../../utils/statusText';
import { createStopMarker } from '../trips/stopMarkers';
import { EndDutyDialog } from './EndDutyDialog';

function getDriverPin({ position, dutyState }: DriverStatus, nowMs: number): MapMarker['pin'] {
  if (describePositionAge(position, nowMs).isStale) return { icon: WifiOff, tone: 'error' };
  return dutyState === 'break' ? { icon: Coffee, tone: 'neutral' } : { icon: CarFront, tone: 'primary' };
}

function DriverToolbar({ driver }: { driver: DriverStatus }): ReactElement {
  const { id, fullName, phone, session, position } = driver;
  const { nowMs } = useClock();

  return (
    <>
      <p className="min-w-0 grow truncate text-caption text-muted">
        <Link to={`/drivers/${id}`} className="text-link text-sm text-text">
          {fullName}
        </Link>{' '}
        ·{' '}
        {session
          ? `${formatDuration(nowMs - Date.parse(session.startedAt))} on duty`
          : 'location is not shared off duty'}
      </p>
      <div className="flex flex-wrap gap-1.5">
        {position && <MapsLink position={position} />}
        <LinkButton
          to={`tel:${phone.replaceAll(' ', '')}`}
          title={phone}
          size="small"
          variant="subtle"
          icon={Phone}
        >
          Call
        </LinkButton>
        {session && !driver.hasTripInProgress && (
          <DialogButton
            size="small"
            variant="subtle"
            icon={Power}
            dialog={<EndDutyDialog driverName={fullName} session={session} />}
          >
            End duty
          </DialogButton>
        )}
      </div>
    </>
  );
}

interface FleetMapProps {
  drivers: DriverStatus[];
  selectedDriver?: DriverStatus;
  onSelect(driverId: string): void;
}

export function FleetMap({ drivers, selectedDriver, onSelect }: FleetMapProps): ReactElement {
  const { nowMs, today } = useClock();
  const track = useTrack(selectedDriver?.session?.id).data;
  const activeTrip = useTrips(today).data?.find(
    ({ driverId, status }) => driverId === selectedDriver?.id && status === 'in_progress',
  );

  const driverMarkers = drivers.flatMap((driver): MapMarker[] => {
    const { id, position, fullName } = driver;
    if (!position) return [];
    return [
      {
        id,
        position,
        label: getFirstName(fullName),
        pin: getDriverPin(driver, nowMs),
        isSelected: driver === selectedDriver,
        onSelect: () => onSelect(id),
      },
    ];
  });
  const markers = activeTrip ? [...driverMarkers, createStopMarker('drop', activeTrip.drop)] : driverMarkers;

  return (
    <MapView
      className="h-104"
      markers={markers}
      track={track}
      viewKey={[selectedDriver?.id, markers.length, track !== undefined].join()}
      emptyMessage={markers.length === 0 ? 'Drivers appear on the map while they are on duty.' : undefined}
      footer={selectedDriver && <DriverToolbar driver={selectedDriver} />}
    />
  );
}
