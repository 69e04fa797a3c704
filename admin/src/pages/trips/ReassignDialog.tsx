import { type AdminTrip, reassignTripRequestSchema } from '@amberlane/contracts/admin';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ReasonField, SelectField } from '../../components/Fields';
import { FormDialog } from '../../components/FormDialog';
import { reassignTrip } from '../../services/mutations';
import { driverInputSchema } from '../../utils/inputSchemas';
import { DriverOptions } from './DriverOptions';
import { OverlapWarning } from './OverlapWarning';
import { TripSummary } from './TripSummary';

const formSchema = reassignTripRequestSchema.extend({ driverId: driverInputSchema });

export function ReassignDialog({ trip }: { trip: AdminTrip }): ReactElement {
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { driverId: '', reason: '' } });
  const driverId = useWatch({ control: form.control, name: 'driverId' });

  return (
    <FormDialog
      form={form}
      title="Reassign this trip"
      description="Both drivers' phones update. The passenger's codes stay the same."
      submitLabel="Reassign trip"
      successMessage="Trip reassigned"
      onSubmit={(request) => reassignTrip(trip.id, request)}
    >
      <TripSummary trip={trip} />
      <SelectField control={form.control} name="driverId" label="New driver">
        <DriverOptions excludedDriverId={trip.driverId} />
      </SelectField>
      <OverlapWarning tripId={trip.id} driverId={driverId} scheduledAt={trip.scheduledAt} />
      <ReasonField
        control={form.control}
        name="reason"
        suggestions={['Running late', 'Driver not available', 'Closer to the pickup']}
      />
    </FormDialog>
  );
}
