import {
  formatTime,
  MINUTE_MS,
  PASSENGER_TYPE_LABELS,
  type Trip,
  type TripStatus,
} from '@amberlane/contracts';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card, type CardVariant } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { useClockValue } from '../../hooks/useClock';
import { useSalon } from '../../hooks/useProfile';
import { getTripStatusChip, isTripOverdue, PASSENGER_TYPE_ICONS } from './tripPresentation';
import { TripRoute } from './TripRoute';

const CARD_VARIANTS: Record<TripStatus, CardVariant> = {
  assigned: 'default',
  in_progress: 'highlighted',
  completed: 'default',
  cancelled: 'muted',
};

export const TripRow = memo(function TripRow({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const time = formatTime(trip.scheduledAt, useSalon().timeZone);
  const isOverdue = useClockValue((nowMs) => isTripOverdue(trip, nowMs), MINUTE_MS);
  const passengerType = PASSENGER_TYPE_LABELS[trip.passengerType];
  const statusChip = getTripStatusChip(trip);
  const status = isOverdue ? `${statusChip.label}, Overdue` : statusChip.label;

  return (
    <Card
      variant={CARD_VARIANTS[trip.status]}
      label={`${time}, ${trip.pickupArea} to ${trip.dropArea}, ${passengerType}, ${status}`}
      onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
      className="gap-2.5"
    >
      <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
        <Text variant="heading" color={trip.status === 'cancelled' ? 'muted' : 'text'}>
          {time}
        </Text>
        <View className="grow flex-row items-center gap-1">
          <Icon name={PASSENGER_TYPE_ICONS[trip.passengerType]} size={14} color="muted" />
          <Text variant="captionStrong" color="muted">
            {passengerType}
          </Text>
        </View>
        <StatusChip {...statusChip} />
      </View>
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <TripRoute trip={trip} addresses="hidden" />
        </View>
        {isOverdue && <StatusChip icon="time" label="Overdue" tone="error" />}
      </View>
    </Card>
  );
});
