import {
  ERROR_MESSAGES,
  type ErrorCode,
  type Trip,
  type TripAction,
  validateTripAction,
} from '@amberlane/contracts';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { CallOfficeButton, CallOfficeIconButton } from '../../components/CallOfficeButton';
import { StackHeader } from '../../components/Header';
import { Prompt } from '../../components/Prompt';
import { Screen } from '../../components/Screen';
import { SuccessConfirmation } from '../../components/SuccessConfirmation';
import { useDriverActivity } from '../../hooks/useDuty';
import { useSubmitCode, useTrip } from '../../hooks/useTrips';
import type { RootScreenProps } from '../../navigation/types';
import { CodeForm } from './CodeForm';
import { TRIP_ACTION_LABELS, TRIP_LOCKED_MESSAGE } from './tripPresentation';

function getConfirmationText(trip: Trip, action: TripAction): { title: string; message: string } {
  return action === 'start'
    ? { title: 'Trip started', message: `Take ${trip.passengerName} to ${trip.dropArea}.` }
    : { title: 'Trip completed', message: `${trip.passengerName} has arrived at ${trip.dropArea}.` };
}

export function TripCodeScreen({ navigation, route }: RootScreenProps<'TripCode'>): ReactElement {
  const { tripId, action } = route.params;
  const trip = useTrip(tripId).data;
  const activity = useDriverActivity();
  const { data: isCodeCorrect, isPending, mutateAsync: submitCode } = useSubmitCode();

  // Home also opens this screen, so goBack would not always reach the trip.
  function openTrip(): void {
    navigation.popTo('TripDetail', { tripId });
  }

  function closeScreen(): void {
    if (action === 'start') openTrip();
    else navigation.popTo('Tabs');
  }

  function renderContent(): ReactElement {
    if (!trip) return <BlockedAction errorCode="not_found" onBack={openTrip} />;
    // A correct code changes the trip's status just before the submission resolves.
    const errorCode = isPending ? null : validateTripAction(trip, action, activity);
    if (errorCode === 'trip_locked') return <LockedTrip />;
    if (errorCode) return <BlockedAction errorCode={errorCode} onBack={openTrip} />;
    return <CodeForm trip={trip} action={action} onSubmit={(code) => submitCode({ tripId, action, code })} />;
  }

  return (
    <Screen isDark>
      {trip && isCodeCorrect ? (
        <SuccessConfirmation {...getConfirmationText(trip, action)} onDone={closeScreen} />
      ) : (
        <>
          <StackHeader title={TRIP_ACTION_LABELS[action]} trailing={<CallOfficeIconButton />} />
          {renderContent()}
        </>
      )}
    </Screen>
  );
}

function LockedTrip(): ReactElement {
  return (
    <Prompt
      icon="lock-closed"
      tone="error"
      title={TRIP_LOCKED_MESSAGE}
      message="The office can check the code with your passenger and unlock this trip."
    >
      <CallOfficeButton hasDoubleTapGuard />
    </Prompt>
  );
}

/** The office changed the trip or ended the duty while this screen was open. */
function BlockedAction({ errorCode, onBack }: { errorCode: ErrorCode; onBack(): void }): ReactElement {
  return (
    <Prompt
      icon="alert-circle"
      tone="warning"
      title="You can't enter a code now"
      message={ERROR_MESSAGES[errorCode]}
    >
      <Button label="Back to trip" onPress={onBack} />
    </Prompt>
  );
}
