import { formatCount, isTripLocked, isTripOpen, type Trip } from '@amberlane/contracts';
import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Divider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { PickupCountdown } from '../trips/PickupCountdown';
import { TripHeading } from '../trips/TripHeading';
import { getTripStatusChip, PASSENGER_TYPE_ICONS } from '../trips/tripPresentation';
import { TripRoute } from '../trips/TripRoute';

/** `todayTrips` is sorted, so its first open trip is the one in progress or else the earliest. */
export function NextTripCard({ todayTrips }: { todayTrips: Trip[] }): ReactElement {
  const navigation = useNavigation();
  const isShortScreen = useIsShortScreen();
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
      <View className="gap-2">
        <TripHeading trip={trip} label={isInProgress ? 'Current trip' : 'Next trip'}>
          {(isInProgress || isTripLocked(trip)) && <StatusChip {...getTripStatusChip(trip)} />}
          {!isInProgress && <PickupCountdown trip={trip} />}
        </TripHeading>
        <TripRoute trip={trip} addresses={isShortScreen ? 'hidden' : 'truncated'} />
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
  const isShortScreen = useIsShortScreen();
  return (
    <Card
      onPress={() => navigation.navigate('Tabs', { screen: 'Trips', params: { scope: 'upcoming' } })}
      className="gap-3"
    >
      <View className={clsx('items-center gap-1', !isShortScreen && 'py-4')}>
        <View
          className={clsx(
            'mb-2 items-center justify-center rounded-full bg-primary-tint',
            !isShortScreen && 'size-20',
          )}
        >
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
