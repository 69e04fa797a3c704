import type { AdminTrip } from '@amberlane/contracts/admin';
import type { ReactElement } from 'react';
import { TripChip } from '../../components/StatusChips';
import { useClock } from '../../hooks/useClock';
import { formatRoute } from '../../utils/tripText';

export function TripSummary({ trip }: { trip: AdminTrip }): ReactElement {
  const { formatRelativeTime } = useClock();

  return (
    <div className="flex items-center justify-between gap-3 rounded-control bg-background px-4 py-3 wrap-anywhere">
      <div>
        <p className="font-bold">
          {formatRelativeTime(trip.scheduledAt)} · {trip.passengerName}
        </p>
        <p className="text-caption text-muted">
          {formatRoute(trip)} · {trip.driverName}
        </p>
      </div>
      <TripChip trip={trip} />
    </div>
  );
}
