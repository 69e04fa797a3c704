import type { Trip } from '@amberlane/contracts';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';

interface TripRouteProps {
  trip: Trip;
  /** `truncated` limits each area and address to one line. */
  addresses: 'hidden' | 'truncated' | 'full';
}

/** The pickup (a circle) above the drop (a square), joined by a line. */
export function TripRoute({ trip, addresses }: TripRouteProps): ReactElement {
  const isCancelled = trip.status === 'cancelled';
  const numberOfLines = addresses === 'full' ? undefined : 1;

  function renderStop(area: string, address: string): ReactElement {
    return (
      <>
        <Text variant="row" color={isCancelled ? 'muted' : 'text'} numberOfLines={numberOfLines}>
          {area}
        </Text>
        {addresses !== 'hidden' && address !== area && (
          <Text
            variant={addresses === 'full' ? 'body' : 'caption'}
            color="muted"
            numberOfLines={numberOfLines}
          >
            {address}
          </Text>
        )}
      </>
    );
  }

  return (
    <View>
      <View className="flex-row gap-3">
        <View className="w-3.5 items-center gap-1 pt-[5px]">
          <View
            className={clsx(
              'size-3.5 rounded-full border-[3px]',
              isCancelled ? 'border-muted opacity-60' : 'border-text bg-primary',
            )}
          />
          <View className="w-0.5 flex-1 rounded-full bg-border" />
        </View>
        <View className="flex-1 pb-2.5">{renderStop(trip.pickupArea, trip.pickupAddress)}</View>
      </View>
      <View className="flex-row gap-3">
        <View className="w-3.5 items-center pt-[5px]">
          <View className={clsx('size-3 rounded-[3px]', isCancelled ? 'bg-muted opacity-60' : 'bg-text')} />
        </View>
        <View className="flex-1">{renderStop(trip.dropArea, trip.dropAddress)}</View>
      </View>
    </View>
  );
}
