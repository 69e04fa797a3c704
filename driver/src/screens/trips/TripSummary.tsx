import {
  ERROR_MESSAGES,
  formatCount,
  formatDuration,
  formatRelativeDate,
  formatTime,
  getLocalDate,
  isTripOpen,
  PASSENGER_TYPE_LABELS,
  type Trip,
} from '@amberlane/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Card, Divider } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { StatRow } from '../../components/StatRow';
import { StatusChip } from '../../components/StatusChip';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { useToday } from '../../hooks/useClock';
import { useSalon } from '../../hooks/useProfile';
import { PickupCountdown } from './PickupCountdown';
import { TripHeading } from './TripHeading';
import { getTripStatusChip } from './tripPresentation';
import { TripRoute } from './TripRoute';

/** The content of Trip detail: time, status, route, passenger and notes. */
export function TripSummary({ trip }: { trip: Trip }): ReactElement {
  const { timeZone } = useSalon();
  const today = useToday();
  const isShortScreen = useIsShortScreen();
  const pickupDate = getLocalDate(trip.scheduledAt, timeZone);

  return (
    <View className={isShortScreen ? 'gap-2.5' : 'gap-4 pt-1'}>
      <TripHeading trip={trip} label={formatRelativeDate(pickupDate, today)}>
        <StatusChip {...getTripStatusChip(trip)} />
        {trip.status === 'assigned' && pickupDate <= today && <PickupCountdown trip={trip} />}
        {trip.status === 'in_progress' && trip.startedAt && (
          <StatusChip icon="time" tone="neutral" label={`Started ${formatTime(trip.startedAt, timeZone)}`} />
        )}
      </TripHeading>
      {trip.status === 'cancelled' && (
        <Banner tone="neutral" icon="close-circle" title={ERROR_MESSAGES.trip_cancelled} />
      )}
      <TripRoute trip={trip} addresses="full" />
      <Divider />
      <ListRow
        leading={<Avatar name={trip.passengerName} tone={trip.status === 'cancelled' ? 'neutral' : 'info'} />}
        title={trip.passengerName}
        subtitle={PASSENGER_TYPE_LABELS[trip.passengerType]}
        trailing={
          <StatusChip icon="people" tone="neutral" label={formatCount(trip.passengerCount, 'passenger')} />
        }
      />
      {trip.notes !== '' && (
        <Banner tone={isTripOpen(trip) ? 'warning' : 'neutral'} icon="document-text" message={trip.notes} />
      )}
      {trip.startedAt && trip.finishedAt && (
        <Card>
          <StatRow
            stats={[
              { label: 'Started', value: formatTime(trip.startedAt, timeZone) },
              { label: 'Finished', value: formatTime(trip.finishedAt, timeZone) },
              {
                label: 'Duration',
                value: formatDuration(Date.parse(trip.finishedAt) - Date.parse(trip.startedAt)),
              },
            ]}
          />
        </Card>
      )}
    </View>
  );
}
