import { formatKilometres, formatNumber } from '@amberlane/contracts';
import type { VehicleSession } from '@amberlane/contracts/admin';
import { Gauge, Pencil, Users } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { useParams } from 'react-router';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { DetailList } from '../../components/DetailList';
import { DialogButton } from '../../components/DialogButton';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { PageHeader } from '../../components/PageHeader';
import { ListView } from '../../components/QueryView';
import { VehicleChip } from '../../components/StatusChips';
import { type Column, Table } from '../../components/Table';
import { useClock } from '../../hooks/useClock';
import { useDrivers } from '../../hooks/useDrivers';
import { useVehicles, useVehicleSessions } from '../../hooks/useVehicles';
import { DriverDialog } from '../drivers/DriverDialog';
import { OverrideHistory } from '../overrides/OverrideHistory';
import { RecordView } from '../RecordView';
import { AssignedDrivers } from './AssignedDrivers';
import { SessionOdometerDialog } from './SessionOdometerDialog';
import { StickerCard } from './StickerCard';
import { VehicleDialog } from './VehicleDialog';
import { VehicleOdometerDialog } from './VehicleOdometerDialog';

function renderDistance({ startOdometerKm, endOdometerKm, endedAt }: VehicleSession): ReactNode {
  if (endOdometerKm !== null) return formatKilometres(endOdometerKm - startOdometerKm);
  return endedAt ? <Chip tone="warning">No reading</Chip> : <Chip tone="success">On duty</Chip>;
}

function SessionsCard({ vehicleId }: { vehicleId: string }): ReactElement {
  const query = useVehicleSessions(vehicleId);
  const { formatRelativeTime } = useClock();
  const columns: Column<VehicleSession>[] = [
    {
      header: 'Duty',
      className: 'min-w-40',
      renderCell: ({ startedAt, driverName }) => (
        <>
          <p className="font-bold">{formatRelativeTime(startedAt)}</p>
          <p className="text-caption text-muted">{driverName}</p>
        </>
      ),
    },
    {
      header: 'Start',
      className: 'numeric-cell',
      renderCell: ({ startOdometerKm }) => formatNumber(startOdometerKm),
    },
    {
      header: 'End',
      className: 'numeric-cell',
      renderCell: ({ endOdometerKm }) => formatNumber(endOdometerKm ?? '–'),
    },
    { header: 'Distance', className: 'numeric-cell', renderCell: renderDistance },
    {
      header: 'Readings',
      className: 'text-right',
      renderCell: (session) => (
        <DialogButton size="small" icon={Pencil} dialog={<SessionOdometerDialog session={session} />}>
          Correct
        </DialogButton>
      ),
    },
  ];

  return (
    <Card title="Latest duties">
      <ListView
        query={query}
        emptyState={
          <EmptyState
            icon={Gauge}
            title="No duties yet"
            message="Print the sticker and put it in the vehicle. Each duty shows here with its readings."
          />
        }
      >
        {(sessions) => <Table label="Duties" columns={columns} rows={sessions} getRowKey={({ id }) => id} />}
      </ListView>
    </Card>
  );
}

export function VehiclePage(): ReactElement {
  const { vehicleId } = useParams();
  const query = useVehicles();
  const hasNoDrivers = useDrivers().data?.length === 0;

  return (
    <RecordView query={query} id={vehicleId}>
      {(vehicle) => (
        <>
          <PageHeader
            parentPath="/vehicles"
            title={vehicle.plate}
            subtitle={`${vehicle.make} ${vehicle.model}`}
            chip={<VehicleChip vehicle={vehicle} />}
          >
            <DialogButton icon={Gauge} dialog={<VehicleOdometerDialog vehicle={vehicle} />}>
              Set odometer
            </DialogButton>
            <DialogButton icon={Pencil} dialog={<VehicleDialog vehicle={vehicle} />}>
              Edit
            </DialogButton>
          </PageHeader>
          {hasNoDrivers && (
            <Notice
              role="note"
              tone="info"
              icon={Users}
              actions={<DialogButton dialog={<DriverDialog />}>Add driver</DialogButton>}
            >
              <strong>Next, add a driver</strong> and tick this vehicle for them.
            </Notice>
          )}
          <div className="grid grid-cols-1 items-start gap-4 xl:grid-cols-[21rem_minmax(0,1fr)]">
            <div className="grid grid-cols-1 gap-4 md:max-xl:grid-cols-2">
              <Card title="Details">
                <DetailList
                  valuesByLabel={{
                    Odometer: formatKilometres(vehicle.lastOdometerKm),
                    'Assigned to': <AssignedDrivers vehicleId={vehicle.id} />,
                  }}
                />
              </Card>
              <StickerCard vehicle={vehicle} />
            </div>
            <SessionsCard vehicleId={vehicle.id} />
          </div>
          <OverrideHistory subjectId={vehicle.id} />
        </>
      )}
    </RecordView>
  );
}
