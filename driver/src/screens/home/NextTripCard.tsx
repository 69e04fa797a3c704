import { formatCount, formatTime, isTripOpen, type Trip } from '@amberlane/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Divider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useSalon } from '../../hooks/useProfile';
import { PickupCountdown } from '../trips/PickupCountdown';
import { PASSENGER_TYPE_ICONS } from '../trips/tripPresentation';
import { TripRoute } from '../trips/TripRoute';
import { TripStatusChip } from '../trips/TripStatusChip';

/** `todayTrips` is sorted, so its first open trip is the one in progress or else the earliest. */
export function NextTripCard({ todayTrips }: { todayTrips: Trip[] }): ReactElement {
  const navigation = useNavigation();
  const { timeZone } = useSalon();
  const trip = todayTrips.find(isTripOpen);
  if (!trip)
    return <NoOpenTripCard hasCompletedTrip={todayTrips.some(({ status }) => status === 'completed')} />;

  const isInProgress = trip.status === 'in_progress';
  return (
    <Card
      variant={isInProgress ? 'highlighted' : 'default'}
      onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
      className="gap-3"
    >
      <View>
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="label" color="muted">
            {isInProgress ? 'Current trip' : 'Next trip'}
          </Text>
          {isInProgress ? <TripStatusChip status={trip.status} /> : <PickupCountdown trip={trip} />}
        </View>
        <Text variant="figureSmall" className="pb-2">
          {formatTime(trip.scheduledAt, timeZone)}
        </Text>
        <TripRoute trip={trip} addresses="truncated" />
      </View>
      <Divider />
      <View className="flex-row items-center gap-2.5">
        <Icon name={PASSENGER_TYPE_ICONS[trip.passengerType]} size={17} />
        <View className="flex-1 flex-row gap-1">
          <Text variant="bodyStrong" numberOfLines={1} className="shrink">
            {trip.passengerName}
          </Text>
          <Text
            color="muted"
            className="shrink-0"
          >{`· ${formatCount(trip.passengerCount, trip.passengerType)}`}</Text>
        </View>
        <Icon name="chevron-forward" size={18} />
      </View>
    </Card>
  );
}

function NoOpenTripCard({ hasCompletedTrip }: { hasCompletedTrip: boolean }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('Tabs', { screen: 'Trips', params: { scope: 'upcoming' } })}
      className="gap-3"
    >
      <View className="items-center gap-1 py-4">
        <View className="mb-2 size-20 items-center justify-center rounded-full bg-primary-tint">
          <IconTile icon={hasCompletedTrip ? 'checkmark-done' : 'car-sport'} tone="primary" />
        </View>
        <Text variant="heading">{hasCompletedTrip ? 'All trips done' : 'No trips today'}</Text>
        <Text color="muted" className="text-center">
          New trips from the office appear here.
        </Text>
      </View>
      <Divider />
      <View className="flex-row items-center gap-2.5">
        <Icon name="calendar" size={17} />
        <Text variant="bodyStrong" className="flex-1">
          Upcoming trips
        </Text>
        <Icon name="chevron-forward" size={18} />
      </View>
    </Card>
  );
}
