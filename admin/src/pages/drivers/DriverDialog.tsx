import {
  type AdminDriver,
  type CreateDriverRequest,
  createDriverRequestSchema,
} from '@amberlane/contracts/admin';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { z } from 'zod';
import { TextField } from '../../components/Fields';
import { FormDialog } from '../../components/FormDialog';
import { ListView } from '../../components/QueryView';
import { useClock } from '../../hooks/useClock';
import { useVehicles } from '../../hooks/useVehicles';
import { createDriver, updateDriver } from '../../services/mutations';
import { dateInputSchema } from '../../utils/inputSchemas';
import { PASSWORD_FIELD_PROPS } from './PasswordDialog';

const createFormSchema = createDriverRequestSchema.extend({ employmentStart: dateInputSchema });
const editFormSchema = createFormSchema.extend({ password: z.string() });

function VehicleCheckboxes({
  vehicleIds,
  onChange,
}: {
  vehicleIds: string[];
  onChange(vehicleIds: string[]): void;
}): ReactElement {
  const query = useVehicles();

  return (
    <fieldset className="min-w-0">
      <legend className="mb-1.5 text-caption font-bold">Vehicles that they may drive</legend>
      <ListView
        query={query}
        emptyState={<p className="text-muted">There are no vehicles yet. You can assign one later.</p>}
      >
        {(vehicles) => (
          <div className="grid grid-cols-1 gap-2 sm:grid-cols-2 sm:gap-x-4">
            {vehicles.map(({ id, plate, model }) => (
              <label
                key={id}
                className="flex min-h-11 cursor-pointer items-center gap-2.5 rounded-tile border border-border px-3.5 hover:bg-raised has-checked:border-accent"
              >
                <input
                  type="checkbox"
                  className="size-4 shrink-0 accent-accent"
                  checked={vehicleIds.includes(id)}
                  onChange={({ target }) =>
                    onChange(
                      target.checked
                        ? [...vehicleIds, id]
                        : vehicleIds.filter((vehicleId) => vehicleId !== id),
                    )
                  }
                />
                <span className="truncate text-muted">
                  <strong className="text-text">{plate}</strong> · {model}
                </span>
              </label>
            ))}
          </div>
        )}
      </ListView>
    </fieldset>
  );
}

/** Edits `driver`, or creates a driver when it is omitted. */
export function DriverDialog({ driver }: { driver?: AdminDriver }): ReactElement {
  const navigate = useNavigate();
  const { today } = useClock();
  const form = useForm({
    resolver: zodResolver(driver ? editFormSchema : createFormSchema),
    defaultValues: {
      fullName: '',
      phone: '',
      staffId: '',
      role: 'Driver',
      employmentStart: today,
      assignedVehicleIds: [],
      password: '',
      ...driver,
    },
  });
  const { control } = form;

  async function saveDriver({ password, ...details }: CreateDriverRequest): Promise<void> {
    if (driver) return updateDriver(driver.id, details);
    const { id } = await createDriver({ ...details, password });
    await navigate(`/drivers/${id}`);
  }

  return (
    <FormDialog
      form={form}
      title={driver ? 'Edit driver' : 'Add driver'}
      description="The driver signs in with the phone number or the staff ID."
      submitLabel={driver ? 'Save changes' : 'Add driver'}
      successMessage={driver ? 'Driver saved' : 'Driver added'}
      onSubmit={saveDriver}
    >
      <TextField control={control} name="fullName" label="Full name" />
      <div className="grid grid-cols-1 gap-4 sm:grid-cols-2">
        <TextField control={control} name="phone" label="Phone" type="tel" />
        <TextField control={control} name="staffId" label="Staff ID" />
        <TextField control={control} name="role" label="Role" />
        <TextField control={control} name="employmentStart" label="Employed since" type="date" />
      </div>
      {!driver && <TextField control={control} name="password" label="Password" {...PASSWORD_FIELD_PROPS} />}
      <Controller
        control={control}
        name="assignedVehicleIds"
        render={({ field }) => <VehicleCheckboxes vehicleIds={field.value} onChange={field.onChange} />}
      />
    </FormDialog>
  );
}
