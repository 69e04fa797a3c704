import type { ReactNode } from 'react';
import { useDrivers } from '../../hooks/useDrivers';

export function AssignedDrivers({ vehicleId }: { vehicleId: string }): ReactNode {
  const drivers = useDrivers().data?.filter(
    ({ active, assignedVehicleIds }) => active && assignedVehicleIds.includes(vehicleId),
  );
  if (drivers?.length === 0) return <span className="text-muted">Nobody</span>;
  return drivers?.map(({ fullName }) => fullName).join(', ');
}
