import { formatKilometres, type Vehicle } from '@amberlane/contracts';
import type { ReactElement } from 'react';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { PlateBadge } from './PlateBadge';

export function VehicleRow({ vehicle }: { vehicle: Vehicle }): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon="car-sport" tone="primary" />}
      title={`${vehicle.make} ${vehicle.model}`}
      subtitle={`Last reading ${formatKilometres(vehicle.lastOdometerKm)}`}
      trailing={<PlateBadge plate={vehicle.plate} />}
    />
  );
}
