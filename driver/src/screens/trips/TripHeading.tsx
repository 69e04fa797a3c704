import { formatTime, type Trip } from '@amberlane/contracts';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useSalon } from '../../hooks/useProfile';

interface TripHeadingProps extends PropsWithChildren {
  trip: Trip;
  label: string;
}

/** The pickup time under `label`. `children` are the chips beside it. */
export function TripHeading({ trip, label, children }: TripHeadingProps): ReactElement {
  const { timeZone } = useSalon();
  return (
    <View className="flex-row gap-3">
      <View>
        <Text variant="label" color="muted">
          {label}
        </Text>
        <Text role="heading" variant="figureSmall" color={trip.status === 'cancelled' ? 'muted' : 'text'}>
          {formatTime(trip.scheduledAt, timeZone)}
        </Text>
      </View>
      <View className="flex-1 items-end gap-1">{children}</View>
    </View>
  );
}
