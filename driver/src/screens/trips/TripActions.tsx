import { ERROR_MESSAGES, isTripOpen, type Trip, validateTripAction } from '@amberlane/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, DisabledReason } from '../../components/Button';
import { CallOfficeButton } from '../../components/CallOfficeButton';
import { Divider } from '../../components/Card';
import { ErrorPill } from '../../components/ErrorPill';
import { ScreenFooter } from '../../components/Screen';
import { useOpenLink } from '../../components/useOpenLink';
import { useDriverActivity } from '../../hooks/useDuty';
import { getTripEndpoints, TRIP_ACTION_LABELS, TRIP_LOCKED_MESSAGE } from './tripPresentation';

export function TripActions({ trip }: { trip: Trip }): ReactElement | null {
  const navigation = useNavigation();
  const action = trip.status === 'in_progress' ? 'finish' : 'start';
  const errorCode = validateTripAction(trip, action, useDriverActivity());
  const isLocked = errorCode === 'trip_locked';
  const { pickup, drop } = getTripEndpoints(trip);
  const openDirections = useOpenLink(
    (links) => links.openDirections(action === 'start' ? pickup : drop),
    'No maps app could be opened on this phone.',
  );
  if (!isTripOpen(trip)) return null;

  return (
    <>
      <Divider />
      <ScreenFooter>
        {isLocked && <ErrorPill message={TRIP_LOCKED_MESSAGE} />}
        {!isLocked && errorCode && <DisabledReason reason={ERROR_MESSAGES[errorCode]} />}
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
      </ScreenFooter>
    </>
  );
}
