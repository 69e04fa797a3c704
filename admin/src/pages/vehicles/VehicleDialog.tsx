import {
  type AdminVehicle,
  type CreateVehicleRequest,
  createVehicleRequestSchema,
} from '@amberlane/contracts/admin';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { TextField } from '../../components/Fields';
import { FormDialog } from '../../components/FormDialog';
import { createVehicle, updateVehicle } from '../../services/mutations';
import { odometerInputSchema } from '../../utils/inputSchemas';

const formSchema = createVehicleRequestSchema.extend({ lastOdometerKm: odometerInputSchema });

/** Edits `vehicle`, or creates a vehicle when it is omitted. */
export function VehicleDialog({ vehicle }: { vehicle?: AdminVehicle }): ReactElement {
  const navigate = useNavigate();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      plate: '',
      make: '',
      model: '',
      ...vehicle,
      lastOdometerKm: String(vehicle?.lastOdometerKm ?? ''),
    },
  });
  const { control } = form;

  async function saveVehicle({ lastOdometerKm, ...details }: CreateVehicleRequest): Promise<void> {
    if (vehicle) return updateVehicle(vehicle.id, details);
    const { id } = await createVehicle({ ...details, lastOdometerKm });
    await navigate(`/vehicles/${id}`);
  }

  return (
    <FormDialog
      form={form}
      title={vehicle ? 'Edit vehicle' : 'Add vehicle'}
      description={vehicle ? 'Its QR sticker keeps working.' : 'Its QR sticker is made for you.'}
      submitLabel={vehicle ? 'Save changes' : 'Add vehicle'}
      successMessage={vehicle ? 'Vehicle saved' : 'Vehicle added'}
      onSubmit={saveVehicle}
    >
      <TextField control={control} name="plate" label="Plate" />
      <div className="grid grid-cols-2 gap-4">
        <TextField control={control} name="make" label="Make" />
        <TextField control={control} name="model" label="Model" />
      </div>
      {!vehicle && (
        <TextField
          control={control}
          name="lastOdometerKm"
          label="Odometer in km"
          inputMode="numeric"
          hint="The first duty cannot start below this reading."
        />
      )}
    </FormDialog>
  );
}
