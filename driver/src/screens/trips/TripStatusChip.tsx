import { TRIP_STATUS_LABELS, type TripStatus } from '@amberlane/contracts';
import type { ReactElement } from 'react';
import { StatusChip } from '../../components/StatusChip';
import { TRIP_STATUS_TONES } from './tripPresentation';

export function TripStatusChip({ status }: { status: TripStatus }): ReactElement {
  return <StatusChip label={TRIP_STATUS_LABELS[status]} tone={TRIP_STATUS_TONES[status]} />;
}
