import { getFirstName } from '@amberlane/contracts';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { useClock } from '../../hooks/useClock';
import { useOverlappingTrips } from '../../hooks/useTrips';
import { formatRoute } from '../../utils/tripText';

interface OverlapWarningProps {
  tripId: string;
  driverId: string;
  scheduledAt: string;
}

export function OverlapWarning({ tripId, driverId, scheduledAt }: OverlapWarningProps): ReactNode {
  const { formatTime } = useClock();
  const { data = [], isError } = useOverlappingTrips(driverId, scheduledAt);
  const otherTrips = data.filter(({ id }) => id !== tripId);

  if (isError) return <Notice tone="warning">The driver's other trips could not be checked.</Notice>;
  if (!otherTrips[0]) return null;
  return (
    <Notice tone="warning">
      <strong>{getFirstName(otherTrips[0].driverName)} may be double-booked.</strong>
      {otherTrips.map((trip) => (
        <p key={trip.id}>
          {formatTime(trip.scheduledAt)} · {trip.passengerName} · {formatRoute(trip)}
        </p>
      ))}
    </Notice>
  );
}
