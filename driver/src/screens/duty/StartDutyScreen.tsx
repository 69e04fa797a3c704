import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { SuccessConfirmation } from '../../components/SuccessConfirmation';
import { useDutyState } from '../../hooks/useDuty';
import { type StartDutyWizard, useStartDutyWizard } from '../../hooks/useStartDutyWizard';
import type { RootScreenProps } from '../../navigation/types';
import { LocationStep } from './LocationStep';
import { OdometerStep } from './OdometerStep';
import { SelfieStep } from './SelfieStep';
import { useHapticFeedback } from './useHapticFeedback';
import { VehicleStep } from './VehicleStep';

export function StartDutyScreen({ navigation }: RootScreenProps<'StartDuty'>): ReactElement {
  const wizard = useStartDutyWizard();
  // Also true when the response was lost and a later read found the session.
  const isOnDuty = useDutyState() !== 'off_duty';
  usePreventRemove(!isOnDuty && wizard.step.name !== 'vehicle', wizard.goToPreviousStep);
  useHapticFeedback('impact', wizard.vehicleLookup.data !== undefined);
  useHapticFeedback('success', isOnDuty);

  return (
    <Screen isDark>
      {isOnDuty ? (
        <SuccessConfirmation
          title="You're on duty"
          message="Your location is shared with the office until you end duty. Drive safely."
          onDone={() => navigation.popTo('Tabs')}
        />
      ) : (
        <CurrentStep wizard={wizard} />
      )}
    </Screen>
  );
}

function CurrentStep({ wizard }: { wizard: StartDutyWizard }): ReactElement {
  const { step } = wizard;
  switch (step.name) {
    case 'vehicle':
      return (
        <VehicleStep
          lookup={wizard.vehicleLookup}
          onScan={wizard.submitQrCode}
          onContinue={wizard.confirmVehicle}
        />
      );
    case 'odometer':
      return (
        <OdometerStep
          vehicle={step.vehicle}
          initialKm={step.startOdometerKm}
          onSubmit={wizard.submitOdometer}
        />
      );
    case 'selfie':
      return <SelfieStep faceCheck={wizard.faceCheck} />;
    case 'location':
      return (
        <LocationStep
          draft={step.draft}
          startError={wizard.startError}
          onStart={() => wizard.startDuty(step.draft)}
        />
      );
  }
}
