import { DOCUMENT_TYPE_LABELS, formatExpiry, getDocumentValidity } from '@amberlane/contracts';
import type { AdminDriver } from '@amberlane/contracts/admin';
import { Plus, Users } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { Avatar } from '../../components/Avatar';
import { Chip } from '../../components/Chip';
import { DialogButton } from '../../components/DialogButton';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { ListView } from '../../components/QueryView';
import { type Column, Table } from '../../components/Table';
import { useClock } from '../../hooks/useClock';
import { useDrivers } from '../../hooks/useDrivers';
import { useVehicles } from '../../hooks/useVehicles';
import { DriverChip } from './DriverChip';
import { DriverDialog } from './DriverDialog';

function listWarnings(driver: AdminDriver, today: string): string[] {
  if (!driver.active) return [];
  const warnings = driver.documents.flatMap(({ type, expiry }) => {
    const { status, remainingDayCount } = getDocumentValidity(expiry, today);
    return status === 'valid' ? [] : `${DOCUMENT_TYPE_LABELS[type]} ${formatExpiry(remainingDayCount)}`;
  });
  if (driver.enrolmentPhotos.length === 0) warnings.push('No staff photo');
  if (driver.assignedVehicleIds.length === 0) warnings.push('No vehicle');
  return warnings;
}

export function DriversPage(): ReactElement {
  const query = useDrivers();
  const vehicles = useVehicles().data;
  const { today } = useClock();

  const columns: Column<AdminDriver>[] = [
    {
      header: 'Driver',
      renderCell: ({ id, fullName, staffId, role }) => (
        <div className="flex items-center gap-3 py-1">
          <Avatar fullName={fullName} />
          <div className="min-w-0">
            <Link to={id} className="stretched-link">
              {fullName}
            </Link>
            <p className="text-caption text-muted">
              {staffId} · {role}
            </p>
          </div>
        </div>
      ),
    },
    { header: 'Phone', className: 'whitespace-nowrap max-xl:hidden', renderCell: ({ phone }) => phone },
    {
      header: 'Vehicles',
      className: 'max-md:hidden',
      renderCell: ({ assignedVehicleIds }) =>
        vehicles
          ?.filter(({ id }) => assignedVehicleIds.includes(id))
          .map(({ plate }) => plate)
          .join(', '),
    },
    { header: 'Status', renderCell: (driver) => <DriverChip driver={driver} /> },
    {
      header: 'Needs attention',
      className: 'max-md:hidden',
      renderCell: (driver) => (
        <div className="flex flex-wrap gap-1">
          {listWarnings(driver, today).map((warning, index) => (
            <Chip key={index} tone="warning">
              {warning}
            </Chip>
          ))}
        </div>
      ),
    },
  ];

  return (
    <>
      <PageHeader title="Drivers" subtitle="Accounts, staff photos and documents">
        <DialogButton variant="primary" size="large" icon={Plus} dialog={<DriverDialog />}>
          Add driver
        </DialogButton>
      </PageHeader>
      <ListView
        query={query}
        emptyState={
          <EmptyState
            icon={Users}
            title="No drivers yet"
            message="Choose Add driver to create the account that they sign in with on their phone."
          />
        }
      >
        {(drivers) => <Table label="Drivers" columns={columns} rows={drivers} getRowKey={({ id }) => id} />}
      </ListView>
    </>
  );
}
