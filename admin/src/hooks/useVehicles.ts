import type { AdminVehicle, VehicleSession } from '@amberlane/contracts/admin';
import { type ListQuery, useList } from './useList';

export function useVehicles(): ListQuery<AdminVehicle> {
  return useList('/vehicles');
}

export function useVehicleSessions(vehicleId: string): ListQuery<VehicleSession> {
  return useList(`/vehicles/${vehicleId}/sessions`);
}
