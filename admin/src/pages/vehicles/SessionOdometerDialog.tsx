import { sessionOdometerRequestSchema, type VehicleSession } from '@amberlane/contracts/admin';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ReasonField, TextField } from '../../components/Fields';
import { FormDialog } from '../../components/FormDialog';
import { useClock } from '../../hooks/useClock';
import { correctSessionOdometer } from '../../services/mutations';
import { odometerInputSchema, optionalOdometerInputSchema } from '../../utils/inputSchemas';

const formSchema = sessionOdometerRequestSchema.extend({
  startOdometerKm: odometerInputSchema,
  endOdometerKm: optionalOdometerInputSchema,
});

export function SessionOdometerDialog({ session }: { session: VehicleSession }): ReactElement {
  const { formatRelativeTime } = useClock();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      startOdometerKm: String(session.startOdometerKm),
      endOdometerKm: String(session.endOdometerKm ?? ''),
      reason: '',
    },
  });

  return (
    <FormDialog
      form={form}
      title="Correct the readings"
      description={`${session.driverName} · ${formatRelativeTime(session.startedAt)}. The driver's kilometres change, and so does the vehicle's odometer unless a later duty has closed.`}
      submitLabel="Save readings"
      successMessage="Readings corrected"
      onSubmit={(request) => correctSessionOdometer(session.id, request)}
    >
      <div className="flex gap-4 *:flex-1">
        <TextField control={form.control} name="startOdometerKm" label="Start in km" inputMode="numeric" />
        {session.endedAt && (
          <TextField control={form.control} name="endOdometerKm" label="End in km" inputMode="numeric" />
        )}
      </div>
      <ReasonField
        control={form.control}
        name="reason"
        suggestions={['Driver mistyped the reading', 'Checked the dashboard']}
      />
    </FormDialog>
  );
}
