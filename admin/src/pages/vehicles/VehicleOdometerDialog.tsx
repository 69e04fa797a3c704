import { type AdminVehicle, vehicleOdometerRequestSchema } from '@amberlane/contracts/admin';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ReasonField, TextField } from '../../components/Fields';
import { FormDialog } from '../../components/FormDialog';
import { correctVehicleOdometer } from '../../services/mutations';
import { odometerInputSchema } from '../../utils/inputSchemas';

const formSchema = vehicleOdometerRequestSchema.extend({ lastOdometerKm: odometerInputSchema });

export function VehicleOdometerDialog({ vehicle }: { vehicle: AdminVehicle }): ReactElement {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { lastOdometerKm: String(vehicle.lastOdometerKm), reason: '' },
  });

  return (
    <FormDialog
      form={form}
      title={`Set the odometer of ${vehicle.plate}`}
      description="This changes only the vehicle. If a driver mistyped a reading, correct that duty instead, so that their kilometres are fixed too."
      submitLabel="Save reading"
      successMessage="Odometer saved"
      onSubmit={(request) => correctVehicleOdometer(vehicle.id, request)}
    >
      <TextField control={form.control} name="lastOdometerKm" label="Odometer in km" inputMode="numeric" />
      <ReasonField
        control={form.control}
        name="reason"
        suggestions={['Typo when it was added', 'Odometer replaced']}
      />
    </FormDialog>
  );
}
