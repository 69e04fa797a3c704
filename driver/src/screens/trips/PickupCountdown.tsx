import type { Trip } from '@amberlane/contracts';
import type { ReactElement } from 'react';
import { StatusChip } from '../../components/StatusChip';
import { useClockValue } from '../../hooks/useClock';
import { formatPickupCountdown, isTripOverdue } from './tripPresentation';

/** A separate component, so that a clock tick re-renders only this chip. */
export function PickupCountdown({ trip }: { trip: Trip }): ReactElement {
  const label = useClockValue((nowMs) => formatPickupCountdown(trip, nowMs));
  const isOverdue = useClockValue((nowMs) => isTripOverdue(trip, nowMs));
  return <StatusChip icon="time" label={label} tone={isOverdue ? 'error' : 'warning'} />;
}
