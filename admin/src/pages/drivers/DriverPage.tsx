import { formatDate } from '@amberlane/contracts';
import type { AdminDriver } from '@amberlane/contracts/admin';
import { KeyRound, Pencil, Route, UserRoundCheck, UserRoundX } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link, useParams } from 'react-router';
import { LinkButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailList } from '../../components/DetailList';
import { DialogButton } from '../../components/DialogButton';
import { PageHeader } from '../../components/PageHeader';
import { useDrivers } from '../../hooks/useDrivers';
import { useVehicles } from '../../hooks/useVehicles';
import { OverrideHistory } from '../overrides/OverrideHistory';
import { RecordView } from '../RecordView';
import { AccessDialog } from './AccessDialog';
import { DocumentsCard } from './DocumentsCard';
import { DriverChip } from './DriverChip';
import { DriverDialog } from './DriverDialog';
import { PasswordDialog } from './PasswordDialog';
import { PhotosCard } from './PhotosCard';

function AssignedVehicles({ driver }: { driver: AdminDriver }): ReactElement {
  const vehicles = useVehicles().data?.filter(({ id }) => driver.assignedVehicleIds.includes(id));
  if (driver.assignedVehicleIds.length === 0)
    return <span className="text-warning">None, so duty cannot start</span>;

  return (
    <span className="flex flex-wrap justify-end gap-x-3">
      {vehicles?.map(({ id, plate }) => (
        <Link key={id} to={`/vehicles/${id}`} className="text-link">
          {plate}
        </Link>
      ))}
    </span>
  );
}

export function DriverPage(): ReactElement {
  const { driverId } = useParams();
  const query = useDrivers();

  return (
    <RecordView query={query} id={driverId}>
      {(driver) => (
        <>
          <PageHeader
            parentPath="/drivers"
            title={driver.fullName}
            subtitle={driver.role}
            chip={<DriverChip driver={driver} />}
          >
            <LinkButton to={`/trips?driver=${driver.id}`} icon={Route}>
              See trips
            </LinkButton>
            <DialogButton icon={KeyRound} dialog={<PasswordDialog driver={driver} />}>
              Reset password
            </DialogButton>
            <DialogButton
              variant={driver.active ? 'dangerOutline' : 'primary'}
              icon={driver.active ? UserRoundX : UserRoundCheck}
              dialog={<AccessDialog driver={driver} />}
            >
              {driver.active ? 'Disable' : 'Enable'}
            </DialogButton>
          </PageHeader>
          <div className="grid grid-cols-1 gap-4 md:grid-cols-2">
            <Card
              title="Account"
              actions={
                <DialogButton size="small" icon={Pencil} dialog={<DriverDialog driver={driver} />}>
                  Edit
                </DialogButton>
              }
            >
              <DetailList
                valuesByLabel={{
                  'Staff ID': driver.staffId,
                  Phone: driver.phone,
                  Role: driver.role,
                  'Employed since': formatDate(driver.employmentStart),
                  Vehicles: <AssignedVehicles driver={driver} />,
                }}
              />
            </Card>
            <PhotosCard driver={driver} />
          </div>
          <DocumentsCard driver={driver} />
          <OverrideHistory subjectId={driver.id} />
        </>
      )}
    </RecordView>
  );
}
