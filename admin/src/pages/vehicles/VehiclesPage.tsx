import { formatKilometres } from '@amberlane/contracts';
import type { AdminVehicle } from '@amberlane/contracts/admin';
import { CarFront, Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { DialogButton } from '../../components/DialogButton';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { ListView } from '../../components/QueryView';
import { VehicleChip } from '../../components/StatusChips';
import { type Column, Table } from '../../components/Table';
import { useVehicles } from '../../hooks/useVehicles';
import { AssignedDrivers } from './AssignedDrivers';
import { VehicleDialog } from './VehicleDialog';

const COLUMNS: Column<AdminVehicle>[] = [
  {
    header: 'Vehicle',
    renderCell: ({ id, plate, make, model }) => (
      <div className="flex items-center gap-3 py-1">
        <span className="grid size-10 shrink-0 place-items-center rounded-tile bg-raised text-muted">
          <CarFront className="size-4.5" />
        </span>
        <div className="min-w-0">
          <Link to={id} className="stretched-link">
            {plate}
          </Link>
          <p className="text-caption text-muted">
            {make} {model}
          </p>
        </div>
      </div>
    ),
  },
  {
    header: 'Odometer',
    className: 'max-md:hidden',
    renderCell: ({ lastOdometerKm }) => formatKilometres(lastOdometerKm),
  },
  {
    header: 'Assigned to',
    className: 'max-md:hidden',
    renderCell: ({ id }) => <AssignedDrivers vehicleId={id} />,
  },
  { header: 'Status', renderCell: (vehicle) => <VehicleChip vehicle={vehicle} /> },
];

export function VehiclesPage(): ReactElement {
  const query = useVehicles();

  return (
    <>
      <PageHeader title="Vehicles" subtitle="QR stickers and odometer readings">
        <DialogButton variant="primary" size="large" icon={Plus} dialog={<VehicleDialog />}>
          Add vehicle
        </DialogButton>
      </PageHeader>
      <ListView
        query={query}
        emptyState={
          <EmptyState
            icon={CarFront}
            title="No vehicles yet"
            message="Choose Add vehicle, then print the QR sticker that drivers scan to start duty."
          />
        }
      >
        {(vehicles) => (
          <Table label="Vehicles" columns={COLUMNS} rows={vehicles} getRowKey={({ id }) => id} />
        )}
      </ListView>
    </>
  );
}
