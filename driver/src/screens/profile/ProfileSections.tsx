import { formatDate, type Profile } from '@amberlane/contracts';
import type { ReactElement } from 'react';
import { ListCard } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { VehicleRow } from '../../components/VehicleRow';
import { DocumentRow } from './DocumentRow';

export function ProfileSections({ profile }: { profile: Profile }): ReactElement {
  const { driver, documents, vehicles, salon } = profile;
  return (
    <>
      <SectionHeading title="Documents" />
      <ListCard>
        {documents.map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
        {documents.length === 0 && <Text color="muted">No documents on file. Ask the office.</Text>}
      </ListCard>

      <SectionHeading title={vehicles.length > 1 ? 'Vehicles' : 'Vehicle'} />
      <ListCard>
        {vehicles.map((vehicle) => (
          <VehicleRow key={vehicle.id} vehicle={vehicle} />
        ))}
        {vehicles.length === 0 && <Text color="muted">No vehicle assigned. Ask the office.</Text>}
      </ListCard>

      <SectionHeading title="Employment" />
      <ListCard>
        <DetailRow label="Salon" value={salon.name} />
        <DetailRow label="Role" value={driver.role} />
        <DetailRow label="Staff ID" value={driver.staffId} />
        <DetailRow label="Started" value={formatDate(driver.employmentStart)} />
      </ListCard>

      <SectionHeading title="Personal" />
      <ListCard>
        <DetailRow label="Name" value={driver.fullName} />
        <DetailRow label="Phone" value={driver.phone} />
      </ListCard>
    </>
  );
}
