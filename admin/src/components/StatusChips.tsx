import {
  type DriverActivity,
  DUTY_STATE_LABELS,
  type DutyState,
  EXPENSE_STATUS_LABELS,
  type ExpenseStatus,
  getFirstName,
  isTripLocked,
  TRIP_STATUS_LABELS,
  type TripStatus,
} from '@amberlane/contracts';
import type { AdminTrip, AdminVehicle } from '@amberlane/contracts/admin';
import type { ReactElement } from 'react';
import { Chip, type Tone } from './Chip';

const DUTY_TONES: Record<DutyState, Tone> = { online: 'success', break: 'warning', off_duty: 'neutral' };
const TRIP_TONES: Record<TripStatus, Tone> = {
  assigned: 'info',
  in_progress: 'primary',
  completed: 'success',
  cancelled: 'neutral',
};
const EXPENSE_TONES: Record<ExpenseStatus, Tone> = {
  submitted: 'info',
  approved: 'success',
  rejected: 'error',
};

export function DutyChip({ dutyState, hasTripInProgress }: DriverActivity): ReactElement {
  if (hasTripInProgress && dutyState === 'online') return <Chip tone="primary">On a trip</Chip>;
  return <Chip tone={DUTY_TONES[dutyState]}>{DUTY_STATE_LABELS[dutyState]}</Chip>;
}

export function TripChip({ trip }: { trip: AdminTrip }): ReactElement {
  if (isTripLocked(trip)) return <Chip tone="error">Locked</Chip>;
  return <Chip tone={TRIP_TONES[trip.status]}>{TRIP_STATUS_LABELS[trip.status]}</Chip>;
}

export function ExpenseChip({ status }: { status: ExpenseStatus }): ReactElement {
  return <Chip tone={EXPENSE_TONES[status]}>{EXPENSE_STATUS_LABELS[status]}</Chip>;
}

export function VehicleChip({ vehicle: { driverName } }: { vehicle: AdminVehicle }): ReactElement {
  return driverName ? (
    <Chip tone="success">With {getFirstName(driverName)}</Chip>
  ) : (
    <Chip tone="neutral">Free</Chip>
  );
}
