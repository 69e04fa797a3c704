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
import { Stat } from '../../components/Stat';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useClock';
import { useSalon } from '../../hooks/useProfile';
import { PickupCountdown } from './PickupCountdown';
import { TripRoute } from './TripRoute';
import { TripStatusChip } from './TripStatusChip';

/** The content of Trip detail: time, status, route, passenger and notes. */
export function TripSummary({ trip }: { trip: Trip }): ReactElement {
  const { timeZone } = useSalon();
  const today = useToday();
  const pickupDate = getLocalDate(trip.scheduledAt, timeZone);

  return (
    <View className="gap-3.5">
      <View>
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="label" color="muted">
            {formatRelativeDate(pickupDate, today)}
          </Text>
          <TripStatusChip status={trip.status} />
        </View>
        <View className="flex-row items-center gap-3">
          <Text role="heading" variant="figureSmall" color={trip.status === 'cancelled' ? 'muted' : 'text'}>
            {formatTime(trip.scheduledAt, timeZone)}
          </Text>
          {trip.status === 'assigned' && pickupDate <= today && <PickupCountdown trip={trip} />}
          {trip.status === 'in_progress' && trip.startedAt && (
            <StatusChip
              icon="time"
              tone="neutral"
              label={`Started ${formatTime(trip.startedAt, timeZone)}`}
            />
          )}
        </View>
      </View>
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
        <Card className="flex-row">
          <Stat label="Started" value={formatTime(trip.startedAt, timeZone)} />
          <Stat label="Finished" value={formatTime(trip.finishedAt, timeZone)} />
          <Stat
            label="Duration"
            value={formatDuration(Date.parse(trip.finishedAt) - Date.parse(trip.startedAt))}
          />
        </Card>
      )}
    </View>
  );
}
