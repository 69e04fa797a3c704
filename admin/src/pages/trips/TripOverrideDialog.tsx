import { MAX_CODE_ATTEMPT_COUNT } from '@amberlane/contracts';
import type { AdminTrip } from '@amberlane/contracts/admin';
import type { ReactElement } from 'react';
import { OverrideDialog } from '../../components/OverrideDialog';
import { overrideTrip } from '../../services/mutations';
import { TripSummary } from './TripSummary';

const PROPS_BY_ACTION = {
  unlock: {
    title: 'Unlock this trip?',
    description: `The driver gets ${MAX_CODE_ATTEMPT_COUNT} new tries. First check that the passenger has the right codes.`,
    submitLabel: 'Unlock trip',
    successMessage: 'Trip unlocked',
    suggestedReasons: ['Spoke to the passenger', 'Driver mistyped the code'],
  },
  complete: {
    title: 'Complete this trip?',
    description: "It counts in the driver's figures without the finish code. This cannot be undone.",
    submitLabel: 'Complete trip',
    successMessage: 'Trip completed',
    suggestedReasons: ['Passenger confirmed arrival', 'Passenger lost the code'],
  },
  cancel: {
    title: 'Cancel this trip?',
    description:
      "The driver's phone shows it as cancelled. Tell the passenger yourself. This cannot be undone.",
    submitLabel: 'Cancel trip',
    successMessage: 'Trip cancelled',
    suggestedReasons: ['Appointment cancelled', 'No-show', 'Booked by mistake'],
    isDestructive: true,
  },
};

export function TripOverrideDialog({
  trip,
  action,
}: {
  trip: AdminTrip;
  action: keyof typeof PROPS_BY_ACTION;
}): ReactElement {
  return (
    <OverrideDialog
      {...PROPS_BY_ACTION[action]}
      onSubmit={(request) => overrideTrip(trip.id, action, request)}
    >
      <TripSummary trip={trip} />
    </OverrideDialog>
  );
}
