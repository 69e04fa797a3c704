import { formatKilometres, getFirstName } from '@amberlane/contracts';
import { type DriverStatus, endSessionRequestSchema } from '@amberlane/contracts/admin';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ReasonField, TextField } from '../../components/Fields';
import { FormDialog } from '../../components/FormDialog';
import { endSession } from '../../services/mutations';
import { optionalOdometerInputSchema } from '../../utils/inputSchemas';

const formSchema = endSessionRequestSchema.extend({ endOdometerKm: optionalOdometerInputSchema });

interface EndDutyDialogProps {
  driverName: string;
  session: NonNullable<DriverStatus['session']>;
}

export function EndDutyDialog({ driverName, session }: EndDutyDialogProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { endOdometerKm: '', reason: '' },
  });

  return (
    <FormDialog
      form={form}
      title={`End ${getFirstName(driverName)}'s duty?`}
      description={`The phone stops sharing its location, and ${session.plate} becomes free.`}
      submitLabel="End duty"
      successMessage="Duty ended"
      isDestructive
      onSubmit={(request) => endSession(session.id, request)}
    >
      <TextField
        control={form.control}
        name="endOdometerKm"
        label="Closing reading in km (optional)"
        inputMode="numeric"
        hint={`Started at ${formatKilometres(session.startOdometerKm)}. Without a reading, the hours count but the kilometres do not.`}
      />
      <ReasonField
        control={form.control}
        name="reason"
        suggestions={['Forgot to end duty', 'Phone lost or flat']}
      />
    </FormDialog>
  );
}
