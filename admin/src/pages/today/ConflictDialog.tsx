import type { Alert, ConflictOutcome } from '@amberlane/contracts/admin';
import { type ReactElement, useState } from 'react';
import { OverrideDialog } from '../../components/OverrideDialog';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useClock } from '../../hooks/useClock';
import { overrideTrip } from '../../services/mutations';
import { TripSummary } from '../trips/TripSummary';

export const CONFLICT_TEXTS: Record<ConflictOutcome, string> = {
  trip_cancelled: 'the office had cancelled it',
  trip_completed: 'the office had completed it',
  trip_reassigned: 'the office had reassigned it',
  session_ended: 'the office had ended the duty',
};

const RESOLUTION_LABELS = { 'resolve-conflict': 'Leave it as it is', complete: 'Mark it completed' };

export function ConflictDialog({
  alert,
}: {
  alert: Extract<Alert, { type: 'offline_conflict' }>;
}): ReactElement {
  const { trip, driverName, action, outcome, occurredAt } = alert;
  const { formatTime } = useClock();
  const [resolution, setResolution] = useState<keyof typeof RESOLUTION_LABELS>('resolve-conflict');

  return (
    <OverrideDialog
      title="Settle this conflict"
      description={`${driverName} entered the ${action} code at ${formatTime(occurredAt)} without signal, but ${CONFLICT_TEXTS[outcome]}. Ask whether the passenger travelled.`}
      submitLabel="Settle"
      successMessage="Conflict settled"
      suggestedReasons={
        resolution === 'complete'
          ? ['Passenger travelled']
          : ['Trip did not take place', 'Spoke to the driver']
      }
      onSubmit={(request) => overrideTrip(trip.id, resolution, request)}
    >
      <TripSummary trip={trip} />
      {trip.status !== 'completed' && (
        <SegmentedControl
          label="Outcome"
          labelsByValue={RESOLUTION_LABELS}
          value={resolution}
          onChange={setResolution}
        />
      )}
      {resolution === 'complete' && <p className="text-muted">The trip will count for {trip.driverName}.</p>}
    </OverrideDialog>
  );
}
