import { ERROR_MESSAGES, type Trip, validateTripAction } from '@amberlane/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { CallOfficeButton } from '../../components/CallOfficeButton';
import { DisabledReason } from '../../components/DisabledReason';
import { useOpenLink } from '../../components/useOpenLink';
import { useDriverActivity } from '../../hooks/useDuty';
import { getTripEndpoints, TRIP_ACTION_LABELS, TRIP_LOCKED_MESSAGE } from './tripPresentation';

/** Navigate, and the next handover of an assigned or in-progress `trip`. */
export function TripActions({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const action = trip.status === 'in_progress' ? 'finish' : 'start';
  const errorCode = validateTripAction(trip, action, useDriverActivity());
  const isLocked = errorCode === 'trip_locked';
  const { pickup, drop } = getTripEndpoints(trip);
  const openDirections = useOpenLink(
    (links) => links.openDirections(action === 'start' ? pickup : drop),
    'No maps app could be opened on this phone.',
  );

  return (
    <View className="gap-2">
      {errorCode && <DisabledReason reason={isLocked ? TRIP_LOCKED_MESSAGE : ERROR_MESSAGES[errorCode]} />}
      <View className="flex-row gap-2.5">
        <Button
          label="Navigate"
          icon="navigate"
          variant="secondary"
          onPress={openDirections}
          className="flex-1"
        />
        {isLocked ? (
          <CallOfficeButton className="flex-1" />
        ) : (
          <Button
            label={TRIP_ACTION_LABELS[action]}
            isDisabled={errorCode !== null}
            onPress={() => navigation.navigate('TripCode', { tripId: trip.id, action })}
            className="flex-1"
          />
        )}
      </View>
    </View>
  );
}
