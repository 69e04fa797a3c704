import { getLocalDate, isTripOpen } from '@amberlane/contracts';
import type { AdminTrip } from '@amberlane/contracts/admin';
import { Route } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { EmptyState } from '../../components/EmptyState';
import { ListView } from '../../components/QueryView';
import { TripChip } from '../../components/StatusChips';
import { type Column, Table } from '../../components/Table';
import { useSalon } from '../../hooks/useAccount';
import { useClock } from '../../hooks/useClock';
import { useTrips } from '../../hooks/useTrips';
import { formatRoute } from '../../utils/tripText';
import { CopyMessageButton } from './CopyMessageButton';

export function TripList({ date, driverId }: { date: string; driverId?: string }): ReactElement {
  const query = useTrips(date, driverId);
  const { timeZone } = useSalon();
  const { today, formatTime, formatRelativeTime } = useClock();

  const columns: Column<AdminTrip>[] = [
    {
      header: 'Time',
      className: 'font-bold',
      renderCell: ({ scheduledAt }) =>
        getLocalDate(scheduledAt, timeZone) === date
          ? formatTime(scheduledAt)
          : formatRelativeTime(scheduledAt),
    },
    {
      header: 'Passenger',
      renderCell: (trip) => (
        <>
          <Link to={`/trips/${trip.id}`} className="stretched-link">
            <bdi>{trip.passengerName}</bdi>
            {trip.passengerCount > 1 && ` +${trip.passengerCount - 1}`}
          </Link>
          <div className="text-caption text-muted md:hidden">
            <p className="line-clamp-2">{formatRoute(trip)}</p>
            <p className="line-clamp-1 break-all">Driver: {trip.driverName}</p>
          </div>
        </>
      ),
    },
    { header: 'Route', className: 'max-md:hidden', renderCell: formatRoute },
    {
      header: 'Driver',
      className: 'max-md:hidden',
      renderCell: ({ driverName }) => <p className="truncate max-xl:max-w-32">{driverName}</p>,
    },
    { header: 'Status', renderCell: (trip) => <TripChip trip={trip} /> },
    {
      header: 'Codes',
      className: 'max-md:hidden xl:w-40',
      renderCell: (trip) =>
        isTripOpen(trip) ? (
          <CopyMessageButton trip={trip} size="small" variant="subtle" />
        ) : (
          trip.isConfirmedOffline && <span className="text-caption text-muted">Confirmed offline</span>
        ),
    },
  ];

  return (
    <ListView
      query={query}
      emptyState={
        <EmptyState
          icon={Route}
          title={date === today ? 'No trips today' : 'No trips on this day'}
          message={
            driverId
              ? 'This driver has none. Choose All drivers to see the rest.'
              : "Choose New trip to book one. It reaches the driver's phone at once."
          }
        />
      }
    >
      {(trips) => <Table label="Trips" columns={columns} rows={trips} getRowKey={({ id }) => id} />}
    </ListView>
  );
}
